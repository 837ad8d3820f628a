import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** Waits for a box with an area. `boundingBox` alone returns null for an element that is being replaced. */
export async function getBox(locator: Locator) {
  for (;;) {
    const box = await locator.boundingBox();
    if (box && box.width > 0 && box.height > 0) {
      return box;
    }
    await locator.waitFor();
  }
}

/** The point at the given fractions of the element's width and height. */
export async function getPointIn(
  locator: Locator,
  xFraction = 0.5,
  yFraction = 0.5,
): Promise<Point> {
  const box = await getBox(locator);
  return {
    x: box.x + box.width * xFraction,
    y: box.y + box.height * yFraction,
  };
}

/** Real touch input, with any number of fingers, through the DevTools protocol. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let fingers: Point[] = [];

  async function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ) {
    fingers = points;
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }

  const touchDown = (...points: Point[]) => dispatchTouch('touchStart', points);
  const touchUp = () => dispatchTouch('touchEnd', []);

  async function moveTo(targets: Point[], stepCount = 8) {
    const origins = fingers;
    for (let step = 1; step <= stepCount; step += 1) {
      const points = origins.map((origin, index) => {
        const target = targets[index] ?? origin;
        return {
          x: origin.x + ((target.x - origin.x) * step) / stepCount,
          y: origin.y + ((target.y - origin.y) * step) / stepCount,
        };
      });
      await dispatchTouch('touchMove', points);
    }
  }

  return {
    touchDown,
    moveTo,
    touchUp,
    async drag(from: Point, to: Point) {
      await touchDown(from);
      await moveTo([to]);
      await touchUp();
    },
    /** Two fingers, from `startGap` to `endGap` pixels apart around `center`. */
    async pinch(center: Point, startGap: number, endGap: number) {
      const placeFingers = (gap: number) =>
        [-1, 1].map(side => ({ x: center.x + (side * gap) / 2, y: center.y }));
      await touchDown(...placeFingers(startGap));
      await moveTo(placeFingers(endGap), 16);
      await touchUp();
    },
    /** The four events are sent without waiting, so a slow machine cannot stretch the gaps. */
    async doubleTap(point: Point) {
      await Promise.all([
        touchDown(point),
        touchUp(),
        touchDown(point),
        touchUp(),
      ]);
    },
  };
}

/** Two taps 250 ms apart. The page's clock is paused, so the interval is exact on a slow machine too. */
export async function doubleTapControl(control: Locator) {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y } = await getPointIn(control, 0.3);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(250);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}
