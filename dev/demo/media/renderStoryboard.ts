import { buffer } from 'node:stream/consumers';
import { memoize, range } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import { renderStill } from './renderStill';

const COLUMN_COUNT = 3;
const PANELS_PER_PAGE = 6;
const DISTINCT_PICTURE_COUNT = 36;
const MARGIN = 32;
const PANEL = { width: 246, height: 166 };
const PANEL_STEP = { x: 266, y: 232 };
const FIRST_PANEL_TOP = 96;
const CAPTIONS = [
  'Wide. The valley wakes.',
  'Drone, high over the ridge.',
  'Push in to the horizon.',
  'Slow pan, left to right.',
  'Locked off. Let it breathe.',
  'Tilt up to the sky.',
  'Match cut on the light.',
];

/** The centre of a panel, in 0–1 coordinates of its A4 page. */
export function getPanelCenter(slot: number): { x: number; y: number } {
  const { x, y } = getPanelOrigin(slot);
  return { x: (x + PANEL.width / 2) / 842, y: (y + PANEL.height / 2) / 595 };
}

function getPanelOrigin(slot: number): { x: number; y: number } {
  return {
    x: MARGIN + (slot % COLUMN_COUNT) * PANEL_STEP.x,
    y: FIRST_PANEL_TOP + Math.floor(slot / COLUMN_COUNT) * PANEL_STEP.y,
  };
}

const renderPanel = memoize((seed: number) =>
  renderStill(seed, { width: PANEL.width * 3, height: PANEL.height * 3 }),
);

/** A storyboard as PDF bytes, with one scene of six shots on each page. */
export async function renderStoryboard(
  seed: number,
  pageCount: number,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    layout: 'landscape',
    margin: 0,
    autoFirstPage: false,
  });
  for (const shotIndex of range(pageCount * PANELS_PER_PAGE)) {
    const slot = shotIndex % PANELS_PER_PAGE;
    if (slot === 0) {
      document
        .addPage()
        .font('Helvetica-Bold', 26)
        .fillColor('#12151a')
        .text(
          `Alpine spot · Scene ${shotIndex / PANELS_PER_PAGE + 1}`,
          MARGIN,
          42,
        );
    }
    const { x, y } = getPanelOrigin(slot);
    const picture = await renderPanel(
      seed + (shotIndex % DISTINCT_PICTURE_COUNT),
    );
    document
      .image(picture, x, y, PANEL)
      .font('Helvetica', 16)
      .text(
        `${shotIndex + 1}. ${CAPTIONS[shotIndex % CAPTIONS.length]}`,
        x,
        y + PANEL.height + 12,
      );
  }
  document.end();
  return buffer(document);
}
