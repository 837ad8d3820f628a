import { expect } from '@playwright/test';
import { By, type WebDriver } from 'selenium-webdriver';
import sharp from 'sharp';
import { decodeFrameNumber } from '../support/numberedClips';

const ACTION_RETRY = { intervals: [100, 250], timeout: 30_000 };

/** Runs in the page. Whether the element is enabled and still, and would get a click at its centre. */
async function isClickable(element: Element) {
  const readBounds = () => JSON.stringify(element.getBoundingClientRect());
  const previousBounds = readBounds();
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  const { x, y, width, height } = element.getBoundingClientRect();
  return (
    readBounds() === previousBounds &&
    element.ariaDisabled !== 'true' &&
    element.contains(document.elementFromPoint(x + width / 2, y + height / 2))
  );
}

/** Runs in the page. No driver can operate the system's file dialog. */
function suppressFileDialog() {
  addEventListener('click', event => {
    if (event.target.matches('input[type=file]')) {
      event.preventDefault();
    }
  });
}

/** Steps on the page that `driver` shows. Actions wait for their element, as Playwright's do. */
export function controlPage(driver: WebDriver) {
  const findElement = (selector: string) =>
    driver.findElement(By.css(selector));
  const clickElement = (locator: By) =>
    expect(async () => {
      const element = await driver.findElement(locator);
      expect(
        await driver.executeScript(isClickable, element),
        `${locator} is clickable`,
      ).toBe(true);
      await element.click();
    }).toPass(ACTION_RETRY);
  const pressButton = (name: string) =>
    clickElement(
      By.xpath(
        `(//*[@role="button" or @role="tab"][@aria-label="${name}" or .//text()="${name}"])[last()]`,
      ),
    );
  const readClock = () =>
    findElement('[data-testid=clock]').getProperty('textContent');

  return {
    driver,
    pressButton,
    waitForLabel: (label: string) =>
      expect(() => findElement(`[aria-label="${label}"]`)).toPass(ACTION_RETRY),
    readErrors: () => driver.executeScript(() => globalThis.pageErrors),
    async typeText(label: string, text: string) {
      const selector = `:is(input, textarea)[aria-label="${label}"]`;
      await clickElement(By.css(selector));
      await findElement(selector).sendKeys(text);
    },
    async chooseFile(buttonName: string, path: string) {
      await driver.executeScript(suppressFileDialog);
      await pressButton(buttonName);
      await expect(() => findElement('input[type=file]').sendKeys(path)).toPass(
        ACTION_RETRY,
      );
    },
    async showFrameNumbers() {
      for (const expectedFormat of [/^\d\d:\d\d:\d\d[:;]\d\d/, /^F /]) {
        await clickElement(By.css('[data-testid=clock]'));
        await expect.poll(readClock).toMatch(expectedFormat);
      }
    },
    readClockFrame: async () =>
      Number((await readClock()).match(/^F (\d+)/)?.[1]),
    /** The number of the frame on screen, from a screenshot. */
    async readShownFrame() {
      const { x, y, width, height } = await driver.executeScript(() =>
        document
          .querySelector('[data-testid=picture]')
          .getBoundingClientRect()
          .toJSON(),
      );
      const screenshot = Buffer.from(await driver.takeScreenshot(), 'base64');
      return decodeFrameNumber(
        sharp(screenshot).extract({
          left: Math.ceil(x),
          top: Math.round(y + 0.35 * height),
          width: Math.floor(width) - 1,
          height: 1,
        }),
      );
    },
  };
}
