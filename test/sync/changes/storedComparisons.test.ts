import { beforeAll, expect, test } from 'vitest';
import { renderStill } from '../../../dev/demo/media/renderStill';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import {
  describeVersionPair,
  loadComparison,
} from '../../../src/sync/comparisons';
import { getProjectScope } from '../../../src/sync/dependencies';
import { markVersionViewed } from '../../../src/sync/viewedVersions';
import { waitForComparison } from '../../support/comparisonSteps';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio } from '../../support/studio';
import { startTransferDevice } from '../support/transferDevice';

const server = setUpTestServer();
let studio;
/** One asset, at each of its versions. */
const posters = [];

beforeAll(async () => {
  studio = await createStudio(server);
  const { admin, project } = studio;
  for (const logoSize of [0, 0.1, 0.2, 0.3]) {
    const still = await renderStill(1, { width: 320, height: 180, logoSize });
    const options = { name: 'Poster.jpg', assetId: posters[0]?.id };
    posters.push(
      await waitForProcessing(
        admin,
        await uploadFile(admin, project.rootFolderId, still, options),
      ),
    );
  }
  await waitForComparison(admin, posters[0], posters[3]);
  await waitForComparison(admin, posters[2], posters[3]);
});

function loadLatestComparison({ api, sync }, newest = posters[3]) {
  return loadComparison(
    { api, records: sync.records },
    describeVersionPair(studio.project.id, posters[2], newest),
  );
}

/** The numbers of the older versions in the stored pairs. */
async function listStoredNumbers({ sync }) {
  const records = await sync.records.readScope(
    `${getProjectScope(studio.project.id)}/comparisons`,
  );
  return posters
    .filter(({ versionId }) =>
      records.some(({ key }) => key.startsWith(versionId)),
    )
    .map(({ versionNumber }) => versionNumber);
}

test('a fetched comparison opens after a restart without a connection', async () => {
  const app = await startTransferDevice(studio.reviewer, studio.project);
  const fetched = await loadLatestComparison(app);
  app.network.isOffline = true;
  await app.restartApp();
  expect(fetched.changes).not.toEqual([]);
  expect(await loadLatestComparison(app)).toEqual(fetched);
});

test('a kept asset stores its changes since the previous and the last viewed version', async () => {
  const app = await startTransferDevice(studio.reviewer, studio.project);
  await app.sync.pullProject(studio.project.id);
  await markVersionViewed(app.sync.records, posters[0].versionId);
  await app.library.keepSources([{ ...posters[3], type: 'asset' }]);
  await expect.poll(() => listStoredNumbers(app)).toEqual([1, 3]);
});

test('signing out deletes stored comparisons', async () => {
  const app = await startTransferDevice(studio.reviewer, studio.project);
  await loadLatestComparison(app);
  await app.sync.wipeStoredData();
  expect(await listStoredNumbers(app)).toEqual([]);
});

test('a stored comparison does not answer for rebuilt previews', async () => {
  const { admin, project } = studio;
  const app = await startTransferDevice(studio.reviewer, project);
  await loadLatestComparison(app);
  const assetId = posters[3].id;
  await admin.post(`/projects/${project.id}/preview-rebuilds`, {
    targets: [{ assetId }],
  });
  const rebuilt = await waitForProcessing(admin, assetId);
  app.network.isOffline = true;
  await expect(loadLatestComparison(app, rebuilt)).rejects.toMatchObject({
    isUnreachable: true,
  });
});
