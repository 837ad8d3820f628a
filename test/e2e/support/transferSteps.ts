import type { FileChooser, Page } from '@playwright/test';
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
