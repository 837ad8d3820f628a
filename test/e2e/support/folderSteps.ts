import type { Page } from '@playwright/test';
import { getButton } from './browserSteps';

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Chooses `action` from the "…" menu of the row named `name`. */
export async function chooseItemAction(
  page: Page,
  name: string,
  action: string,
) {
  await getButton(page, `Actions for ${name}`).tap();
  await getButton(page, action).tap();
}

export async function submitName(page: Page, name: string) {
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Name').press('Enter');
}
