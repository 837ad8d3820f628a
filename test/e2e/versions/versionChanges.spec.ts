import { uploadFile } from '../../../dev/uploadFile';
import { seedAsset } from '../../support/studio';
import { seedVersion } from '../../support/versions';
import { openComments } from '../comments/commentPage';
import { getButton, openBrowser } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

async function removeShownVersion(openApp, studio, draftText = '') {
  const firstCut = await seedAsset(studio);
  const secondCut = await seedVersion(studio, firstCut);
  const view = await openComments(openApp, studio.reviewer, secondCut);
  await view.input.fill(draftText);
  await studio.admin.delete(`/versions/${secondCut.versionId}`);
  await expect(
    view.page.getByText('The version you opened is gone. This is v1.'),
  ).toBeVisible();
  return { view, firstCut };
}

test('a Player that has lost its version stays on the substitute', async ({
  openApp,
  studio,
}) => {
  const { view, firstCut } = await removeShownVersion(openApp, studio);
  await seedVersion(studio, firstCut);
  await expect(view.getButton("You're viewing v1. Open v3")).toBeVisible();
});

test('a draft on a removed version can be brought to the one on screen', async ({
  openApp,
  studio,
}) => {
  const { view } = await removeShownVersion(openApp, studio, 'Too warm');
  await view.getButton(/^Your draft is on a version that is gone/).tap();
  await expect(view.input).toHaveValue('Too warm');
});

test('a banner leads to a draft on an older version', async ({
  openApp,
  studio,
}) => {
  const clip = await seedAsset(studio);
  const view = await openComments(openApp, studio.reviewer, clip);
  await view.input.fill('Too warm');
  await seedVersion(studio, clip);
  await view.getButton("You're viewing v1. Open v2").tap();
  await view.getButton(/^You have a draft on v1/).tap();
  await expect(view.input).toHaveValue('Too warm');
});

test('an open Player and its draft follow a version that is stacked', async ({
  openApp,
  studio,
}) => {
  const [stack, clip] = [await seedAsset(studio), await seedAsset(studio)];
  const view = await openComments(openApp, studio.reviewer, clip);
  await view.input.fill('Too warm');
  await studio.admin.post(`/projects/${clip.projectId}/stacks`, {
    assetIds: [stack.id, clip.id],
  });
  await expect(view.getButton('Versions, showing v2')).toBeVisible();
  await expect(view.input).toHaveValue('Too warm');
});

test("a new version's notification opens it, although the cache has only the old one", async ({
  openApp,
  studio,
}) => {
  const { admin, reviewer, project } = studio;
  const { id: assetId } = await seedAsset(studio);
  const page = await openBrowser(openApp, studio, { user: reviewer });
  await page.goto('/health');
  await uploadFile(admin, project.rootFolderId, Buffer.from('second cut'), {
    name: 'Cut.txt',
    assetId,
  });
  await page.goto('/app/inbox');
  await getButton(page, /^Unread.*added a new version/).tap();
  await expect(getButton(page, 'Versions, showing v2')).toBeVisible();
});
