import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { listComments } from '../support/comments';
import { seedShortClip } from '../e2e/support/sharedMedia';
import { createStill } from '../support/mediaFixtures';
import { createShare } from '../support/shareSteps';
import { ENGINES } from './drivers';
import { expect, test } from './fixtures';

/** Runs in the page. */
function countVisiblePosters() {
  return [...document.querySelectorAll('[data-testid=picture] img')].filter(
    image => image.checkVisibility({ opacityProperty: true }),
  ).length;
}

for (const engineName of Object.keys(ENGINES)) {
  test.describe(engineName, () => {
    test.use({ engineName });

    test('a guest comments on a frame with an attachment, and approves', async ({
      server,
      studio,
      guest,
    }) => {
      const asset = await seedShortClip(studio, 'Spot.mp4');
      const { token } = await createShare(studio, [asset]);
      let frame: number;

      await test.step('the link opens on the first frame', async () => {
        await guest.driver.get(`${server.url}/s/${token}`);
        await guest.pressButton('Open Spot');
        await guest.showFrameNumbers();
        await expect.poll(guest.readShownFrame).toBe(0);
      });

      await test.step('a pause shows the frame that the clock names', async () => {
        await guest.pressButton('Play');
        await expect.poll(guest.readClockFrame).toBeGreaterThan(2);
        await guest.pressButton('Pause');
        await expect(async () => {
          frame = await guest.readClockFrame();
          expect(await guest.readShownFrame()).toBe(frame);
          expect(await guest.readClockFrame()).toBe(frame);
        }).toPass({ timeout: 30_000 });
      });

      await test.step('no poster lies under the video', async () => {
        await expect
          .poll(() => guest.driver.executeScript(countVisiblePosters))
          .toBe(0);
      });

      await test.step('a step shows the next frame', async () => {
        await guest.pressButton('Next frame');
        frame += 1;
        await expect.poll(guest.readShownFrame).toBe(frame);
      });

      await test.step('the comment reaches the server', async () => {
        const path = resolve(await createStill({ name: 'Look.png' }));
        await guest.pressButton('Attach');
        await guest.chooseFile('Files', path);
        await guest.waitForLabel('Remove Look.png');
        await guest.typeText('Comment', 'Warmer');
        await guest.pressButton('Send');
        await guest.typeText('Your name', 'Rae');
        await guest.pressButton('Continue');
        const { size } = await stat(path);
        await expect
          .poll(() => listComments(studio.admin, asset))
          .toMatchObject([
            {
              authorName: 'Rae',
              text: 'Warmer',
              frame,
              attachments: [{ name: 'Look.png', size }],
            },
          ]);
      });

      await test.step('the approval reaches the server', async () => {
        await guest.pressButton('Approve');
        await expect
          .poll(() => studio.admin.get(`/assets/${asset.id}`))
          .toMatchObject({ status: 'approved' });
      });
    });
  });
}
