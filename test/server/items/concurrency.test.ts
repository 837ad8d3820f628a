import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiActor } from '../../../dev/apiActor';
import { toNameKey } from '../../../domain/text';
import { assets } from '../../../server/src/features/assets/tables';
import { folders } from '../../../server/src/features/folders/tables';
import { deletions } from '../../../server/src/features/trash/tables';
import { openServices } from '../../../server/src/openServices';
import { parseSettings } from '../../../server/src/platform/settings';
import { startServer } from '../../../server/src/startServer';
import { createItemClient, listLivePaths } from '../../support/itemSteps';
import { createFolder } from '../../support/seedFolder';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, seedAsset } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
// A second API with its own write queue, so that only PostgreSQL's lock separates the two.
let secondServices;
let secondServer;

beforeAll(async () => {
  secondServices = await openServices(parseSettings(server.variables));
  secondServer = await startServer(secondServices);
});

afterAll(async () => {
  await secondServer.stop(0);
  secondServices.logger.level = 'silent';
  await secondServices.db.$client.end();
});

const indexArbitrary = fc.noBias(fc.nat(1000));
const operationArbitrary = fc.record({
  action: fc.constantFrom(
    'create',
    'rename',
    'move',
    'move',
    'copy',
    'delete',
    'restore',
  ),
  itemIndexes: fc.array(indexArbitrary, { minLength: 1, maxLength: 3 }),
  folderIndex: indexArbitrary,
  name: fc.constantFrom('A', 'a', 'B', 'A (2)'),
  keepBoth: fc.boolean(),
});
const roundsArbitrary = fc.array(
  fc.array(operationArbitrary, { minLength: 4, maxLength: 8 }),
  { minLength: 6, maxLength: 8 },
);

async function readRows({ project }) {
  const [folderRows, assetRows, deletionRows] = await Promise.all(
    [folders, assets, deletions].map(table =>
      server.db
        .select()
        .from(table)
        .where(eq(table.projectId, project.id))
        .orderBy(table.createdAt),
    ),
  );
  const itemRows = [
    ...folderRows,
    ...assetRows.map(row => ({ ...row, parentId: row.folderId })),
  ];
  return { folderRows, itemRows, deletionRows };
}

function sendOperation(
  studio,
  actor,
  rows,
  { action, itemIndexes, folderIndex, name, keepBoth },
) {
  const client = createItemClient(studio, actor);
  const pickRows = (candidates, indexes) => {
    const liveRows = candidates.filter(row => !row.deleted);
    return indexes.map(index => liveRows[index % liveRows.length]);
  };
  const items = pickRows(rows.itemRows, itemIndexes);
  const [folder] = pickRows(rows.folderRows, [folderIndex]);
  switch (action) {
    case 'create':
      return client.createFolder(name, folder.id);
    case 'rename':
      return client.rename(items[0], name);
    case 'restore':
      return client.restore(
        pickRows(rows.deletionRows, itemIndexes).flatMap(row => row?.id ?? []),
      );
    default:
      return client[action](items, folder, { keepBoth });
  }
}

function ignoreRefusal(error) {
  if (!/returned (400|404|409)/.test(error.message)) {
    throw error;
  }
}

function listViolations({ folderRows, itemRows, deletionRows }) {
  const foldersById = new Map(folderRows.map(row => [row.id, row]));
  const siblingKeys = new Set();
  return itemRows
    .filter(row => row.parentId)
    .flatMap(row => {
      const parent = foldersById.get(row.parentId);
      const siblingKey = `${row.parentId}/${toNameKey(row.name)}`;
      const violations = {
        // A path that is always its parent's plus one also rules out a cycle.
        'wrong path':
          row.path && String(row.path) !== String([...parent.path, parent.id]),
        orphan: !row.deleted && parent.deleted,
        'duplicate name': !row.deleted && siblingKeys.has(siblingKey),
        'not restorable':
          row.deleted && !deletionRows.some(({ id }) => id === row.deletionId),
      };
      if (!row.deleted) {
        siblingKeys.add(siblingKey);
      }
      return Object.keys(violations)
        .filter(key => violations[key])
        .map(key => `${key}: ${row.name}`);
    });
}

test('concurrent operations leave no cycle, orphan, wrong path, duplicate name or lost item', async () => {
  await fc.assert(
    fc.asyncProperty(roundsArbitrary, async rounds => {
      const studio = await createStudio(server);
      const actors = [
        studio.admin,
        new ApiActor(
          `http://127.0.0.1:${secondServer.port}`,
          studio.admin.token,
        ),
      ];
      for (const name of ['A', 'B']) {
        const folder = await createFolder(studio, name);
        await createFolder(studio, 'B', folder.id);
        await seedAsset(studio, { name: 'A', folderId: folder.id });
      }

      let rows = await readRows(studio);
      for (const operations of rounds) {
        await Promise.all(
          operations.map((operation, index) =>
            sendOperation(studio, actors[index % 2], rows, operation).catch(
              ignoreRefusal,
            ),
          ),
        );
        rows = await readRows(studio);
        expect(listViolations(rows)).toEqual([]);
      }

      if (rows.deletionRows.length > 0) {
        await createItemClient(studio).restore(
          rows.deletionRows.map(row => row.id),
        );
      }
      expect(listViolations(await readRows(studio))).toEqual([]);
      expect(await listLivePaths(studio)).toHaveLength(
        rows.itemRows.length - 1,
      );
    }),
    {
      seed: Number(process.env.SEED ?? 5),
      numRuns: Number(process.env.RUN_COUNT ?? 10),
      endOnFailure: true,
    },
  );
});
