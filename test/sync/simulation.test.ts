import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { countBy, range, sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { isDecisionStatus } from '../../domain/permissions';
import { STATUSES } from '../../domain/schemas/assets';
import { RECORD_TYPES } from '../../domain/schemas/sync';
import { comments } from '../../server/src/features/comments/tables';
import { decisions } from '../../server/src/features/decisions/tables';
import { createSeededRandom, pickRandomItem } from '../support/seededRandom';
import { setUpTestServer } from '../support/setUpTestServer';
import { addMember, createStudio, seedAsset } from '../support/studio';
import {
  queueComment,
  queueFieldEdit,
  startTestDevice,
} from './support/testDevice';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const STEP_COUNT = 120;
const DAY_MS = 86_400_000;

/** The user's comments, with their attachments, in the order of their commits, and their decisions' counts. */
async function listCommittedWrites(user) {
  const selectRows = table =>
    server.db.select().from(table).where(eq(table.authorUserId, user.id));
  return {
    notes: sortBy(await selectRows(comments), ['revision']).map(
      ({ text, attachments }) => ({
        text,
        fileNames: attachments.map(({ name }) => name),
      }),
    ),
    decisionCounts: countBy(await selectRows(decisions), row => row.status),
  };
}

test.each([1, 2, 3])(
  'three devices converge with nothing lost, doubled or reordered (seed %i)',
  async seed => {
    const random = createSeededRandom(seed);
    const pickItem = items => pickRandomItem(random, items);
    const studio = await createStudio(server);
    const projectId = studio.project.id;
    const assets = [
      await seedAsset(studio),
      await seedAsset(studio),
      await seedAsset(studio),
    ];
    const users = [
      studio.admin,
      studio.member,
      await addMember(server, studio.project, 'member'),
    ];
    const devices = await Promise.all(
      users.map((user, index) =>
        startTestDevice(user, {
          clockSkewMs: (index - 1) * 3 * DAY_MS,
          random: createSeededRandom(`${seed}/${index}`),
        }),
      ),
    );
    for (const device of devices) {
      await device.sync.pullProject(projectId);
      device.network.faultRate = 0.15;
    }

    const expectedWrites = new Map(
      devices.map(device => [device, { notes: [], decisionCounts: {} }]),
    );
    const standingStatuses = new Map();
    const queueNote = (device, step, fileCount) => {
      const text = `note ${step}`;
      const fileNames = range(fileCount).map(index => `${step}-${index}.txt`);
      expectedWrites.get(device).notes.push({ text, fileNames });
      return queueComment(device, pickItem(assets), text, { fileNames });
    };
    const actions = [
      (device, step) => queueNote(device, step, 0),
      (device, step) => queueNote(device, step, pickItem([1, 2])),
      device => {
        const status = pickItem(STATUSES);
        const asset = pickItem(assets);
        const key = `${device.storageScope} ${asset.id}`;
        if (isDecisionStatus(status) && standingStatuses.get(key) !== status) {
          standingStatuses.set(key, status);
          const { decisionCounts } = expectedWrites.get(device);
          decisionCounts[status] = (decisionCounts[status] ?? 0) + 1;
        }
        return queueFieldEdit(device, asset, { status });
      },
      device =>
        queueFieldEdit(device, pickItem(assets), {
          rating: pickItem([0, 1, 2, 3, 4, 5]),
        }),
      device =>
        queueFieldEdit(device, pickItem(assets), {
          [pickItem(['addTags', 'removeTags'])]: [pickItem(['hero', 'wide'])],
        }),
      (device, step) =>
        studio.admin.post('/folders', {
          parentId: studio.project.rootFolderId,
          name: `Folder ${step}`,
        }),
      device => {
        device.network.isOffline = random() < 0.4;
      },
      async device => {
        await device.restart();
        await device.sync.pullProject(projectId);
      },
    ];
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await pickItem(actions)(pickItem(devices), step);
      await sleep(random() * 5);
    }

    for (const device of devices) {
      Object.assign(device.network, { isOffline: false, faultRate: 0 });
      await device.sync.refreshAll();
    }
    expect(await Promise.all(users.map(listCommittedWrites))).toEqual([
      ...expectedWrites.values(),
    ]);

    const expected = await studio.admin.get(`/projects/${projectId}/changes`);
    for (const device of devices) {
      await device.sync.refreshAll();
      // What the device stored must be as complete as what it held in memory.
      device.network.isOffline = true;
      await device.restart();
      await device.sync.pullProject(projectId);
      const { queue, refusedEdits, projects } = device.getState();
      expect([...queue, ...refusedEdits]).toEqual([]);
      expect(device.files.bytesById.size).toBe(0);
      for (const type of RECORD_TYPES) {
        expect(sortBy([...projects[projectId][type].values()], ['id'])).toEqual(
          sortBy(expected[type], ['id']),
        );
      }
    }
  },
);
