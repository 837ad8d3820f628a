import { without, xor } from 'es-toolkit';
import {
  getNewestVersion,
  getStatus,
  isTeam,
  listAdmittedPeople,
  listRequests,
  type ApprovalRequest,
  type Person,
} from '../model';
import {
  changeRequests,
  notifyApprovers,
  settleRequests,
} from '../requestRules';
import type { Action } from '../world';

const MAX_REQUESTS = 3;

/** A guest is outside the project, and only the admin may share. */
function canAskPeople(author: Person, people: Person[]) {
  return (
    author.role === 'admin' ||
    (isTeam(author) && !people.some(person => person.share))
  );
}

const requestApproval: Action = {
  getWeight: model => (listRequests(model).length < MAX_REQUESTS ? 8 : 0),
  async run({ model, admin, random, pickItem, sendWrite, getEmail }) {
    const requester = pickItem([admin, admin, pickItem(model.people)]);
    const asset = pickItem(model.assets);
    const version = getNewestVersion(asset);
    const approvers = listAdmittedPeople(model).filter(
      person => !person.sameAs && random() < (person.share ? 0.2 : 0.5),
    );
    const rule = pickItem(['everyone', 'anyone'] as const);
    // Asking the same people again would supersede their request.
    const isRepeated = listRequests(model).some(
      other => xor(other.approvers, approvers).length === 0,
    );
    if (approvers.length === 0 || isRepeated) {
      return;
    }
    const reply = await sendWrite(
      requester,
      'POST /approval-requests',
      { assetIds: [asset.id], approvers: approvers.map(getEmail), rule },
      !asset.deletion && canAskPeople(requester, approvers),
    );
    if (reply) {
      const request: ApprovalRequest = {
        id: reply.id,
        version,
        requester,
        rule,
        approvers,
        lastState: 'open',
      };
      changeRequests(model, [version], requester, () =>
        version.requests.push(request),
      );
      notifyApprovers(
        model,
        request,
        approvers,
        requester,
        'approval_requested',
      );
    }
    return `${requester.name} asks ${rule} of [${approvers.map(({ name }) => name)}] to approve v${version.number} of ${asset.name}`;
  },
};

const toggleApprover: Action = {
  getWeight: model => (listRequests(model).length > 0 ? 3 : 0),
  async run({ model, pickItem, sendWrite, getEmail }) {
    const request = pickItem(listRequests(model));
    const { id, version, approvers } = request;
    const author = pickItem(model.people.filter(isTeam));
    const person = pickItem(
      listAdmittedPeople(model).filter(({ sameAs }) => !sameAs),
    );
    const isRemoval = approvers.includes(person);
    const reply = await sendWrite(
      author,
      `PATCH /approval-requests/${id}`,
      {
        [isRemoval ? 'removedApprovers' : 'addedApprovers']: [getEmail(person)],
      },
      isRemoval ? approvers.length > 1 : canAskPeople(author, [person]),
    );
    if (reply) {
      notifyApprovers(
        model,
        request,
        isRemoval ? [person] : [],
        author,
        'approval_cancelled',
      );
      changeRequests(
        model,
        [version],
        author,
        () => (request.approvers = xor(approvers, [person])),
      );
      notifyApprovers(
        model,
        request,
        isRemoval ? [] : [person],
        author,
        'approval_requested',
      );
    }
    return `${author.name} ${isRemoval ? 'removes' : 'adds'} the approver ${person.name} on v${version.number} of ${version.asset.name}`;
  },
};

const cancelRequest: Action = {
  getWeight: model => (listRequests(model).length > 1 ? 2 : 0),
  async run({ model, admin, pickItem, sendWrite }) {
    const request = pickItem(listRequests(model));
    const { id, version, approvers } = request;
    const author = pickItem([admin, pickItem(model.people)]);
    if (
      await sendWrite(
        author,
        `POST /approval-requests/${id}/cancel`,
        undefined,
        isTeam(author),
      )
    ) {
      notifyApprovers(model, request, approvers, author, 'approval_cancelled');
      const value = getStatus(version);
      version.statusLog.push({ ...version.statusLog.pop(), value });
      version.requests = without(version.requests, request);
      settleRequests(model, author);
    }
    return `${author.name} cancels a request on v${version.number} of ${version.asset.name}`;
  },
};

export const actions = [requestApproval, toggleApprover, cancelRequest];
