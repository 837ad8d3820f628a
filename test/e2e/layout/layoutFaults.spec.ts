import { expect, test } from '@playwright/test';
import { findLayoutFaults } from '../../support/layout/checkLayout';

const ELLIPSIS =
  'overflow: hidden; white-space: nowrap; text-overflow: ellipsis';

const FAULTY_PAGES: [title: string, html: string, expectedFault: RegExp][] = [
  [
    'a control past the edge of the screen',
    '<button aria-label="Full screen" style="margin-left: 300px; width: 44px; height: 44px"></button>',
    /^control "Full screen" .* is clipped from 44×44 to 20×44$/,
  ],
  [
    'a label under the status bar',
    '<div style="margin-top: -40px">Projects</div>',
    /^label "Projects" .* is clipped/,
  ],
  [
    'a rating at the edge of a table',
    '<div style="overflow: auto hidden"><svg aria-label="5 stars" style="margin-left: 270px" width="80" height="16"></svg></div>',
    /^icon "5 stars" .* is cut by the edge/,
  ],
  [
    'a label under a panel',
    '<div>00:12</div><div style="position: absolute; inset: 0; background: black"></div>',
    /^label "00:12" .* is covered$/,
  ],
  [
    'a label under a panel that takes no touches',
    '<div style="pointer-events: none"><div>00:12</div><div style="position: absolute; inset: 0; background: black"></div></div>',
    /^label "00:12" .* is covered$/,
  ],
  [
    'overlapping labels',
    '<div>Status</div><div style="margin-top: -10px">Rating</div>',
    /^label "Rating" .* overlaps label "Status"/,
  ],
  [
    'a name cut below ten characters',
    `<div style="width: 40px; ${ELLIPSIS}">Deliverables</div>`,
    /^label "Deliverables" .* is truncated/,
  ],
  [
    "one of the app's labels cut at all",
    `<div style="width: 14ch; ${ELLIPSIS}">Exit full screen</div>`,
    /^label "Exit full screen" .* is truncated/,
  ],
  [
    'a list with no room',
    '<div aria-label="Comments" style="height: 20px; overflow: auto"><div style="height: 200px"></div></div>',
    /^list "Comments" .* scrolls in only 320×20$/,
  ],
];

test.use({ viewport: { width: 320, height: 568 } });

async function findFaultsIn(page, html: string) {
  await page.setContent(
    `<!doctype html><body style="margin: 40px 0 0; font: 14px/20px monospace">${html}`,
  );
  return findLayoutFaults(page, 'narrow');
}

for (const [title, html, expectedFault] of FAULTY_PAGES) {
  test(`the layout check reports ${title}`, async ({ page }) => {
    expect(await findFaultsIn(page, html)).toEqual([
      expect.stringMatching(expectedFault),
    ]);
  });
}
