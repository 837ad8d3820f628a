import type { Page } from '@playwright/test';
import { getButton, waitForSheetToClose } from '../support/browserSteps';

/** In the request form: ticks the project's people `names`, and types `emails`. */
export async function addApprovers(
  page: Page,
  names: string[],
  emails: string[],
) {
  await getButton(page, 'Add a person or an email address').tap();
  for (const name of names) {
    await page.getByRole('checkbox', { name }).tap();
  }
  await page
    .getByRole('textbox', { name: 'Name or email address' })
    .fill(emails.join(', '));
  await getButton(page, 'Done').tap();
  await waitForSheetToClose(page);
}
