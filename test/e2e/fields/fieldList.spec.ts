import { range } from 'es-toolkit';
import { seedFields } from '../../support/seedFields';
import { seedFolder, seedMedia } from '../../support/seedFolder';
import { getButton, getRadio } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { getTextbox } from '../support/folderSteps';

async function openFieldsTab(openApp, studio, user, custom = {}) {
  const mediaId = await seedMedia(studio, {
    kind: 'file',
    mime: 'application/pdf',
    durationMs: null,
  });
  const [assetId] = await seedFolder(studio, [
    { name: 'Brief.pdf', mediaId, custom },
  ]);
  const page = await openApp(
    user,
    `/app/projects/${studio.project.id}/assets/${assetId}`,
  );
  await page.getByRole('tab', { name: 'Fields' }).tap();
  return {
    page,
    readCustom: async () =>
      (await studio.admin.get(`/assets/${assetId}`)).custom,
  };
}

test('a member edits a field of each type in the Player', async ({
  studio,
  openApp,
}) => {
  const { scene, assignee, due, camera, notes } = await seedFields(studio);
  const { page, readCustom } = await openFieldsTab(
    openApp,
    studio,
    studio.member,
  );
  const submitText = async (name, text) => {
    await getTextbox(page, name).fill(text);
    await getButton(page, 'Save').tap();
  };

  await getButton(page, 'Scene None').tap();
  await submitText('Scene', '1,500');
  await expect(page.getByRole('alert')).toContainText('could mean 1500 or 1.5');
  await submitText('Scene', ' 1,5 ');
  await getButton(page, 'Assignee None').tap();
  await getRadio(page, 'Alex Lund').tap();
  await getButton(page, 'Due None').tap();
  await page.locator('input[type=date]').fill('2031-03-01');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Camera None').tap();
  await getRadio(page, 'Drone').tap();
  await getButton(page, 'Notes None').tap();
  await submitText('Notes', 'Check the flare');

  await expect(getButton(page, 'Due Mar 1, 2031')).toBeVisible();
  await expect.poll(readCustom).toEqual({
    [scene.id]: 1.5,
    [assignee.id]: studio.reviewer.id,
    [due.id]: '2031-03-01',
    [camera.id]: camera.optionIds[2],
    [notes.id]: 'Check the flare',
  });
  await getButton(page, 'Clear Due').tap();
  await expect.poll(readCustom).not.toHaveProperty(due.id);
});

test('a reviewer reads the fields, and may only approve or reject', async ({
  studio,
  openApp,
}) => {
  const { camera } = await seedFields(studio);
  const { page } = await openFieldsTab(openApp, studio, studio.reviewer, {
    [camera.id]: camera.optionIds[2],
  });
  await expect(page.getByText('Drone')).toBeVisible();
  await expect(getButton(page, /^(Camera|Tags) /)).toHaveCount(0);
  await getButton(page, 'Status No status').tap();
  await expect(page.getByRole('radio')).toHaveText(['Approved', 'Rejected']);
});

test('a long list of options is narrowed by typing', async ({
  studio,
  openApp,
}) => {
  const field = await studio.admin.post('/fields', {
    workspaceId: studio.workspace.id,
    name: 'Location',
    type: 'select',
    options: [...range(199).map(index => `Stage ${index}`), 'Zürich, old town'],
  });
  const { page, readCustom } = await openFieldsTab(
    openApp,
    studio,
    studio.member,
  );
  await getButton(page, 'Location None').tap();
  await getTextbox(page, 'Search').fill('town zurich');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  await getRadio(page, 'Zürich, old town').tap();
  await expect.poll(readCustom).toEqual({ [field.id]: field.optionIds.at(-1) });
});
