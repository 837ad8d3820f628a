import type { CDPSession, Page } from '@playwright/test';
import { isEqual, partition, pick } from 'es-toolkit';

/** The viewports that layouts must fit, each with the safe-area insets of a device of that size. */
const SCREEN_SIZES = {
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
      idleFrameCount += 1;
    }
    observer.disconnect();
  });
}

export async function getDevToolsSession(page: Page) {
  if (!sessions.has(page)) {
    sessions.set(page, await page.context().newCDPSession(page));
  }
  return sessions.get(page);
}

/** The safe-area provider animates its insets, which renders the whole app up to three times for one resize. */
function disableTransitions() {
  if (!document.getElementById('no-transitions')) {
    document.head.insertAdjacentHTML(
      'beforeend',
      '<style id="no-transitions">* { transition: none !important }</style>',
    );
  }
}

async function resizePage(page: Page, { width, height }, insets) {
  const session = await getDevToolsSession(page);
  await Promise.all([
    page.evaluate(disableTransitions),
    session.send('Emulation.setSafeAreaInsetsOverride', { insets }),
  ]);
  if (isEqual(page.viewportSize(), { width, height })) {
    await page.evaluate(() => dispatchEvent(new Event('resize')));
  } else {
    await page.setViewportSize({ width, height });
  }
  await waitForIdleLayout(page);
}

export function setScreenSize(page: Page, sizeName: SizeName) {
  return resizePage(page, SCREEN_SIZES[sizeName], getInsets(sizeName));
}

/** Calls `visitSize` with the page at each size, and ends at the original viewport. */
export async function visitScreenSizes(
  page: Page,
  sizeNames: SizeName[],
  visitSize: (sizeName: SizeName) => Promise<unknown>,
) {
  const originalViewport = page.viewportSize();
  // Resizing is the main cost, so the original size comes last.
  const [originalSizes, otherSizes] = partition(sizeNames, sizeName =>
    isEqual(
      pick(SCREEN_SIZES[sizeName], ['width', 'height']),
      originalViewport,
    ),
  );
  for (const sizeName of [...otherSizes, ...originalSizes]) {
    await setScreenSize(page, sizeName);
    await visitSize(sizeName);
  }
  if (!isEqual(page.viewportSize(), originalViewport)) {
    await resizePage(page, originalViewport, NO_INSETS);
  }
}
