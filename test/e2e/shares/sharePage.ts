import { expect, type Page } from '@playwright/test';

/** Locators and steps for the share screens that `page` shows. */
export function controlShare(page: Page) {
  const dialog = page.getByRole('dialog');
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
  const getField = (name: string) =>
    page.getByRole('textbox', { name, exact: true });
  const tapInDialog = async (name: string | RegExp) => {
    await dialog.getByRole('button', { name }).tap();
    await expect(dialog).toHaveCount(0);
  };
  return {
    page,
    dialog,
    getButton,
    getField,
    tapInDialog,
    getHeading: (name: string) =>
      page.getByRole('heading', { name, exact: true }),
    getText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }),
    async enterName(name: string) {
      await getField('Your name').fill(name);
      await tapInDialog('Continue');
    },
    async enterPasscode(passcode: string) {
      await getField('Passcode').fill(passcode);
      await Promise.all([
        page.waitForResponse(/visits$/),
        getButton('Open').tap(),
      ]);
    },
  };
}

export async function openShare(openApp, { token }, user = null, options = {}) {
  return controlShare(await openApp(user, `/s/${token}`, options));
}
