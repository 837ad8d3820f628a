import type { Page } from '@playwright/test';
import type { Mailbox } from '../../../dev/mailbox';
import { takeSignInMail } from '../../support/teamSteps';

/** Passes the gate of a link that was mailed to `email`. */
export async function signInAsInvitee(
  page: Page,
  mailbox: Mailbox,
  email: string,
) {
  await page.getByRole('button', { name: 'Email me a code' }).tap();
  const { code } = await takeSignInMail(mailbox, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
}
