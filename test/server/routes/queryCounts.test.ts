import { range } from 'es-toolkit';
import pg from 'pg';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { defineDispatchJob } from '../../../server/src/features/activity/dispatchActivities';
import { getUserRow } from '../../../server/src/features/users/records';
import { acceptAllInvitations } from '../../../server/src/features/members/receivedInvitations';
import { notifyOfActivities } from '../../../server/src/features/notifications/notifyOfActivities';
import { createItemClient } from '../../support/itemSteps';
import { seedFolder, seedMedia } from '../../support/seedFolder';
import {
  getMediaPath,
  MAX_REVOCATION_DELAY_MS,
} from '../../support/mediaPaths';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare } from '../../support/shareSteps';
import {
  addMember,
  createEmail,
  createUser,
  seedAsset,
} from '../../support/studio';
import { setStatus } from '../../support/teamSteps';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let asset;

beforeEach(async () => {
  asset = await seedAsset(studio);
});

async function countQueries(task: () => Promise<unknown>) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await task();
  // The LISTEN connection's ping can occur during any task.
  const queries = querySpy.mock.calls.filter(([query]) => query !== 'select 1');
  querySpy.mockRestore();
  return queries.length;
}

/** A new user with an invitation to each of `workspaceCount` new workspaces. */
async function createInvitedUser(workspaceCount: number) {
  const user = await createUser(server);
  for (const index of range(workspaceCount)) {
    const { id } = await studio.admin.post('/workspaces', {
      name: `Client ${index}`,
    });
    await studio.admin.post(`/workspaces/${id}/members`, {
      emails: [user.email],
      role: 'member',
    });
  }
  return user;
}

/** A new user who has joined `workspaceCount` workspaces, and owns as many others. */
async function createUserWithWorkspaces(workspaceCount: number) {
  const user = await createInvitedUser(workspaceCount);
  await acceptAllInvitations(server.db, await getUserRow(server.db, user.id));
  for (const index of range(workspaceCount)) {
    await user.post('/workspaces', { name: `Private ${index}` });
  }
  return user;
}

describe('the number of queries does not grow with', () => {
  test('the addresses invited to a workspace', async () => {
    const countForAddresses = (count: number) =>
      countQueries(() =>
        studio.admin.post(`/workspaces/${studio.workspace.id}/members`, {
          emails: range(count).map(createEmail),
          role: 'member',
        }),
      );
    expect(await countForAddresses(5)).toBe(await countForAddresses(1));
  });

  test("a share's invitees", async () => {
    const countForInvitees = (count: number) =>
      countQueries(() =>
        createShare(studio, [asset], {
          invitees: range(count).map(createEmail),
        }),
      );
    expect(await countForInvitees(5)).toBe(await countForInvitees(1));
  });

  test('the recipients of a notification', async () => {
    const countForApproval = async () => {
      const { id } = await seedAsset(studio);
      await setStatus(studio.admin, id, 'approved');
      return countQueries(() =>
        defineDispatchJob([notifyOfActivities]).run(server.services, {
          projectId: studio.project.id,
        }),
      );
    };
    const queryCount = await countForApproval();
    await addMember(server, studio.project, 'member');
    // Past the digest delay, so that both approvals are mailed in the same way.
    server.clock.offsetMs = 6 * 60_000;
    expect(await countForApproval()).toBe(queryCount);
  });

  test("a new account's invitations", async () => {
    const countForInvitations = async (count: number) => {
      const { id } = await createInvitedUser(count);
      const user = await getUserRow(server.db, id);
      return countQueries(() => acceptAllInvitations(server.db, user));
    };
    expect(await countForInvitations(3)).toBe(await countForInvitations(1));
  });

  test("a renamed account's workspaces", async () => {
    const countForWorkspaces = async (count: number) => {
      const user = await createUserWithWorkspaces(count);
      return countQueries(() => user.patch('/me', { displayName: 'Noor' }));
    };
    expect(await countForWorkspaces(3)).toBe(await countForWorkspaces(1));
  });

  test("a deleted account's workspaces", async () => {
    const countForWorkspaces = async (count: number) => {
      const user = await createUserWithWorkspaces(count);
      return countQueries(() => user.delete('/me'));
    };
    expect(await countForWorkspaces(3)).toBe(await countForWorkspaces(1));
  });

  test('the projects that hold a copy of the requested media', async () => {
    const { admin, workspace } = studio;
    const mediaId = await seedMedia(studio);
    const [id] = await seedFolder(studio, [{ name: 'Logo.mp4', mediaId }]);
    const path = getMediaPath(admin.session, `${mediaId}/360p.mp4`);
    const countForRequest = () => {
      server.clock.offsetMs += MAX_REVOCATION_DELAY_MS;
      return countQueries(() => admin.send('GET', path));
    };
    const queryCount = await countForRequest();
    const project = await admin.post('/projects', {
      workspaceId: workspace.id,
      name: 'Showreel',
    });
    await createItemClient(studio).copy([{ id }], { id: project.rootFolderId });
    expect(await countForRequest()).toBe(queryCount);
  });
});
