import { expect, test } from 'vitest';
import { subscribeToProject } from '../../support/liveClient';
import { createStill } from '../../support/mediaFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio } from '../../support/studio';
import { ingestFile } from '../../support/uploadSteps';

const server = setUpTestServer();

test("upload.processed follows the worker's previews", async () => {
  const studio = await createStudio(server);
  const client = await subscribeToProject(studio.reviewer, studio.project.id);
  await ingestFile(studio, await createStill());
  expect(await client.waitForMessage('upload.processed')).toMatchObject({
    projectId: studio.project.id,
  });
});
