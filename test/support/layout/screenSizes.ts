import type { CDPSession, Page } from '@playwright/test';

/** The viewports that layouts must fit, each with the safe-area insets of a device of that size. */
export const SCREEN_SIZES = {
  narrow: { width: 320, height: 568, insets: { top: 20 } },
  small: { width: 360, height: 640, insets: { top: 24, bottom: 24 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  'small-tablet': { width: 768, height: 1024, insets: { top: 20 } },
  'upright-tablet': {
    width: 820,
    height: 1180,
    insets: { top: 24, bottom: 20 },
  },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  'narrow-landscape': { width: 568, height: 320, insets: {} },
  'small-landscape': { width: 667, height: 375, insets: {} },
  landscape: {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
  },
};

export type SizeName = keyof typeof SCREEN_SIZES;
export const SIZE_NAMES = Object.keys(SCREEN_SIZES) as SizeName[];
export const LANDSCAPE_PHONES = SIZE_NAMES.filter(name =>
  name.endsWith('landscape'),
);

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

// An inset override lasts as long as the DevTools session that set it.
const sessions = new WeakMap<Page, CDPSession>();

export function getInsets(sizeName: SizeName) {
  return { ...NO_INSETS, ...SCREEN_SIZES[sizeName].insets };
}

/** Waits for a few frames without a DOM change. A page that animates for ever gets 30 frames. */
export function waitForIdleLayout(page: Page) {
  return page.evaluate(async () => {
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    for (let frame = 0; frame < 30 && idleFrameCount < 4; frame += 1) {
      await new Promise(requestAnimationFrame);
      // The safe-area provider reads new insets at the end of a CSS transition.
      const isTransitioning = document
        .getAnimations()
        .some(animation => animation instanceof CSSTransition);
      idleFrameCount = isTransitioning ? 0 : idleFrameCount + 1;
    }
    observer.disconnect();
  });
}

async function resizePage(page: Page, { width, height }, insets) {
  if (!sessions.has(page)) {
    sessions.set(page, await page.context().newCDPSession(page));
  }
  await sessions
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await waitForIdleLayout(page);
}

export function setScreenSize(page: Page, sizeName: SizeName) {
  return resizePage(page, SCREEN_SIZES[sizeName], getInsets(sizeName));
}

/** Calls `visitSize` with the page at each size, then restores the viewport, without insets. */
export async function visitScreenSizes(
  page: Page,
  sizeNames: SizeName[],
  visitSize: (sizeName: SizeName) => Promise<unknown>,
) {
  const originalViewport = page.viewportSize();
  for (const sizeName of sizeNames) {
    await setScreenSize(page, sizeName);
    await visitSize(sizeName);
  }
  await resizePage(page, originalViewport, NO_INSETS);
}
