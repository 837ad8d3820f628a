import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import type { ApprovalRequest } from '../../domain/schemas/approvals';
import type { Asset, Decision } from '../../domain/schemas/assets';
import { ApiActor } from '../apiActor';
import type { Mailbox } from '../mailbox';
import { signUp, type Team } from './createTeam';
import { DEMO_CLIENTS, DEMO_USERS } from './demoUsers';

const PEOPLE = { ...DEMO_USERS, ...DEMO_CLIENTS };

type PersonName = keyof typeof PEOPLE;
type Accounts = Record<PersonName, { actor: ApiActor }>;

interface DemoRequest {
  assetName: string;
  requester: 'admin' | 'member';
  /** Each approver, with their decision if they have made one. */
  answers: [name: PersonName, status?: Decision['status'], note?: string][];
  dueInDays: number;
  message?: string;
  isCancelled?: boolean;
}

const DEMO_REQUESTS: DemoRequest[] = [
  {
    assetName: 'Lake wide.mp4',
    requester: 'admin',
    answers: [['reviewer']],
    dueInDays: 1,
    isCancelled: true,
  },
  {
    assetName: 'Glacier drone.mp4',
    requester: 'member',
    answers: [['admin'], ['reviewer']],
    dueInDays: 0,
    message: 'Stabilised, and the horizon is level now.',
  },
  {
    assetName: 'Night sky.mp4',
    requester: 'member',
    answers: [['admin']],
    dueInDays: 3,
  },
  {
    assetName: 'Key art.jpg',
    requester: 'admin',
    answers: [
      ['rae', 'approved'],
      ['lee', 'approved'],
    ],
    dueInDays: 2,
  },
  {
    assetName: 'Dusk pan.mp4',
    requester: 'admin',
    answers: [
      ['rae', 'rejected', 'The pan is too quick for the title.'],
      ['lee'],
    ],
    dueInDays: 4,
  },
  {
    assetName: 'Ridge sunrise.mp4',
    requester: 'admin',
    answers: [['reviewer', 'approved'], ['rae', 'approved'], ['lee']],
    dueInDays: -1,
    message: 'The warmer grade is in.',
  },
];

/** A client decides as a visitor of the request's share. */
async function resolveDecider(
  accounts: Accounts,
  name: PersonName,
  { shareId }: ApprovalRequest,
): Promise<ApiActor> {
  const { actor } = accounts[name];
  if (!(name in DEMO_CLIENTS)) {
    return actor;
  }
  const { token } = await accounts.admin.actor.get(`/shares/${shareId}`);
  const { visitToken } = await actor.post(`/share-links/${token}/visits`, {});
  return new ApiActor(actor.serverUrl, visitToken);
}

async function answerRequest(
  accounts: Accounts,
  request: ApprovalRequest,
  { answers, isCancelled }: DemoRequest,
): Promise<void> {
  const assetPath = `/assets/${request.versions[0]?.assetId}`;
  for (const [name, status, text] of answers.filter(([, answer]) => answer)) {
    const decider = await resolveDecider(accounts, name, request);
    if (text) {
      await decider.post(`${assetPath}/comments`, {
        id: randomUUID(),
        text,
        timecodeMs: 1000,
      });
    }
    await decider.patch(assetPath, { status, updatedAt: new Date() });
  }
  if (isCancelled) {
    await accounts.admin.actor.post(`/approval-requests/${request.id}/cancel`);
  }
}

/** Approval requests in each state, on `assets` of several projects. */
export async function createApprovals(
  { users }: Team,
  mailbox: Mailbox,
  assets: Asset[],
): Promise<void> {
  const requests = new Map<DemoRequest, ApprovalRequest>();
  for (const demoRequest of DEMO_REQUESTS) {
    const { assetName, requester, answers, dueInDays, message } = demoRequest;
    const request = await users[requester].actor.post('/approval-requests', {
      assetIds: [assets.find(({ name }) => name === assetName)?.id],
      approvers: answers.map(([name]) => PEOPLE[name].email),
      dueAt: endOfDay(addDays(new Date(), dueInDays)),
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      message,
    });
    requests.set(demoRequest, request);
  }

  // The clients sign up once they are invited, so that they get no workspace of their own.
  const anonymous = new ApiActor(users.admin.actor.serverUrl);
  const accounts = {
    ...users,
    rae: await signUp(anonymous, mailbox, DEMO_CLIENTS.rae),
    lee: await signUp(anonymous, mailbox, DEMO_CLIENTS.lee),
  };
  for (const [demoRequest, request] of requests) {
    await answerRequest(accounts, request, demoRequest);
  }
}
