import { getHeading } from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';
import { selectStandIn } from './support/standInSteps';

// Not `openApp`, which fails on the error that React logs for the boundary.
test('the crash screen', async ({ server, page }) => {
  await selectStandIn(page, 'lockedKeychain');
  await page.goto(`${server.url}/app`);
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');
});
