import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { media } from '../../../server/src/features/media/tables';
import { seedStoredAssets } from '../../support/itemSteps';
import { readZip } from '../../support/readZip';
import { createFolder } from '../../support/seedFolder';
import { openBrowser } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { chooseItemAction } from '../support/folderSteps';
import { recordToasts } from '../support/transientTexts';

test("a folder is saved as a ZIP, and a large file goes to the browser's download manager", async ({
  server,
  studio,
  openApp,
}) => {
  const folder = await createFolder(studio, 'Día 1');
  await seedStoredAssets(studio, 2, folder.id);
  const [{ id }] = await seedStoredAssets(studio, 1);
  const { storageKey } = await studio.admin.get(`/assets/${id}`);
  await server.db
    .update(media)
    .set({ sizeBytes: 5e9 })
    .where(eq(media.storageKey, storageKey));
  const page = await openBrowser(openApp, studio);
  const listToasts = await recordToasts(page);
  const exportItem = async (name: string) => {
    const download = page.waitForEvent('download');
    await chooseItemAction(page, name, 'Export');
    return download;
  };

  const archive = await exportItem('Día 1');
  expect(archive.suggestedFilename()).toBe('Día 1.zip');
  expect(await readZip(await readFile(await archive.path()))).toEqual({
    'Día 1/': '',
    'Día 1/Take 1.mp4': 'x',
    'Día 1/Take 2.mp4': 'x',
  });

  expect((await exportItem('Take 1')).url()).toContain(
    `${server.url}/downloads/`,
  );
  await expect
    .poll(listToasts)
    .toContainEqual(
      expect.stringContaining('Follow or cancel it in your browser'),
    );
});
