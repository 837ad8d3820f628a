import type { FileChooser, Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import { getBox } from '../../support/touch';
import { getButton } from './browserSteps';

type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

/** Taps the button `name`, and answers the file dialog that it opens. */
export async function chooseFiles(
  page: Page,
  name: string | RegExp,
  files: ChosenFiles,
) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, name).tap();
  await (await chooser).setFiles(files);
}

export async function uploadFromBrowser(page: Page, files: ChosenFiles) {
  await getButton(page, 'Add').tap();
  await chooseFiles(page, /^Upload from Files/, files);
}

export function getUploadBar(page: Page) {
  return getButton(page, /^Uploads:/);
}

export function getTransferRows(page: Page, text: string | RegExp = '') {
  return page
    .getByTestId('transfer-row')
    .filter({ hasText: text, visible: true });
}

/** Holds the matching requests in the browser. Returns the function that lets them through. */
export async function holdRequests(page: Page, urlPattern: string) {
  let releaseRequests: () => void;
  const released = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await page.route(urlPattern, async route => {
    await released;
    await route.continue();
  });
  return releaseRequests;
}

/** Drops files and directories of this machine on the open folder. */
export async function dropPaths(page: Page, files: string[]) {
  const { x, y } = await getBox(page.getByTestId('file-drop-zone'));
  const session = await page.context().newCDPSession(page);
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await session.send('Input.dispatchDragEvent', {
      type,
      x: x + 50,
      y: y + 50,
      data: { items: [], files, dragOperationsMask: 1 },
    });
  }
}

/** A shoot day whose two cards repeat a name and size, with an empty folder and system files. */
export async function writeShootDay(directory: string) {
  for (const camera of ['A cam', 'B cam']) {
    await mkdir(`${directory}/${camera}`, { recursive: true });
    await writeFile(`${directory}/${camera}/C0001.txt`, camera);
    await writeFile(`${directory}/${camera}/.DS_Store`, 'Finder');
  }
  await mkdir(`${directory}/Sound`);
  await writeFile(`${directory}/Thumbs.db`, 'Explorer');
  return directory;
}
