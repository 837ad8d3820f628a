import type { Page } from '@playwright/test';
import { getButton } from '../support/browserSteps';

export async function openCaptionMenu(page: Page) {
  await getButton(page, 'More').tap();
  await getButton(page, 'Display').tap();
  await getButton(page, /^Captions/).tap();
}
