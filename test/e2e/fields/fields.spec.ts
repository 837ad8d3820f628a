import { seedFields } from '../../support/seedFields';
import { seedAsset } from '../../support/studio';
import { getPlayerPath } from '../player/playerPage';
import { getButton, getRadio } from '../support/browserSteps';
import { dragRowDown } from '../support/dragRow';
import { expect, test } from '../support/fixtures';
import { chooseItemAction, getTextbox } from '../support/folderSteps';

test('a date field is created, reordered and filled in', async ({
  studio,
  openApp,
}) => {
  const { admin, workspace } = studio;
  await seedFields(studio);
  const asset = await seedAsset(studio);
  const page = await openApp(admin, `/app/workspaces/${workspace.id}/fields`);
  const listFieldNames = async () =>
    (await admin.get('/overview')).fields.map(({ name }) => name).join();
  const listValues = async () =>
    Object.values((await admin.get(`/assets/${asset.id}`)).custom);

  await getButton(page, 'New field').tap();
  await getTextbox(page, 'Name').fill('Airs');
  await getRadio(page, 'Date').tap();
  await getButton(page, 'Create').tap();
  await expect(getButton(page, 'Airs Date')).toBeVisible();

  await chooseItemAction(page, 'Airs', 'Move up');
  await expect
    .poll(listFieldNames)
    .toBe('Scene,Assignee,Due,Camera,Airs,Notes');
  await dragRowDown(
    page.getByTestId('drag-Scene'),
    page.getByTestId('drag-Due'),
  );
  await expect
    .poll(listFieldNames)
    .toBe('Assignee,Due,Scene,Camera,Airs,Notes');

  await page.goto(getPlayerPath(asset));
  await page.getByRole('tab', { name: 'Fields' }).tap();
  await getButton(page, 'Airs None').tap();
  await page.locator('input[type=date]').fill('2031-03-01');
  await getButton(page, 'Done').tap();
  await expect(getButton(page, 'Airs Mar 1, 2031')).toBeVisible();
  await expect.poll(listValues).toEqual(['2031-03-01']);
  await getButton(page, 'Clear Airs').tap();
  await expect.poll(listValues).toEqual([]);
});
