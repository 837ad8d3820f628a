import { randomUUID } from 'node:crypto';
import { inArray } from 'drizzle-orm';
import { renderSound } from '../../dev/demo/media/renderSound';
import { renderStill } from '../../dev/demo/media/renderStill';
import { media } from '../../server/src/features/media/tables';
import {
  changeView,
  getButton,
  groupBy,
  openBrowser,
  selectTiles,
  showFields,
  WIDE_TABLE_LAYOUT,
} from '../e2e/support/browserSteps';
import { test } from '../e2e/support/fixtures';
import {
  createFolder,
  seedFolder,
  seedMedia,
  uploadMedia,
} from '../support/seedFolder';
import { createStudio, type Studio } from '../support/studio';
import { captureScreen, captureSheet } from './support/captureScreen';

const NAMES = [
  'A004_C012_0108XK ridge sunrise, second unit, graded v12.mov',
  'Dusk pan.mov',
  'Forest edge.heic',
  'Glacier drone.mp4',
  'Golden hour.mov',
  ...Array.from({ length: 22 }, (_, index) => `IMG_${2040 + index}.jpg`),
];
const STATUS_CYCLE = [
  'needs_review',
  'in_progress',
  'approved',
  'needs_review',
  'none',
  'rejected',
  'approved',
] as const;

/** A nested folder with long names, portrait media, every tile state and many fields. */
async function seedShoot(studio: Studio) {
  const { admin, member, workspace, server } = studio;
  const library = await createStudio(server);
  const mediaIds = await Promise.all(
    Array.from({ length: 9 }, async (_, seed) => {
      const size =
        seed % 3 === 2
          ? { width: 720, height: 1280 }
          : { width: 1280, height: 720 };
      return uploadMedia(library, await renderStill(seed, size));
    }),
  );
  // Tiles show only a poster and a duration, so stills stand in for clips.
  await server.services.db
    .update(media)
    .set({ kind: 'video', durationMs: 68_000 })
    .where(
      inArray(
        media.id,
        [0, 1, 3, 4].map(index => mediaIds[index]),
      ),
    );

  const createField = (name, type, options?) =>
    admin.post('/fields', { workspaceId: workspace.id, name, type, options });
  const scene = await createField('Scene', 'number');
  const due = await createField('Due', 'date');
  const shot = await createField('Shot', 'select', ['Wide', 'Close-up']);
  const editor = await createField('Editor', 'user');

  const footage = await createFolder(studio, 'Footage');
  await createFolder(studio, 'Deliverables');
  await createFolder(studio, 'Day 1', footage.id);
  const { id: folderId } = await createFolder(studio, 'Day 2', footage.id);
  await createFolder(studio, 'B-roll', folderId);
  await createFolder(studio, 'Location sound and wild tracks 02', folderId);

  const assetIds = await seedFolder(
    studio,
    [
      ...NAMES.map((name, index) => ({
        name,
        mediaId: mediaIds[index % mediaIds.length],
        status: STATUS_CYCLE[index % STATUS_CYCLE.length],
        rating: (index * 5 + 4) % 6,
        versionNumber: index % 8 === 0 ? 3 : 1,
        tags: ['aerial', 'hero'].slice(index % 3),
        custom: {
          [scene.id]: (index % 7) + 1,
          [shot.id]: shot.optionIds[index % 2],
          ...(index % 2 === 0 && {
            [due.id]: '2027-01-12',
            [editor.id]: member.id,
          }),
        },
      })),
      {
        name: 'Glacier wind.wav',
        mediaId: await uploadMedia(library, renderSound(1, 2)),
      },
      {
        name: 'Hut interior.mov',
        mediaId: await seedMedia(studio, { processing: true }),
      },
      {
        name: 'Hut raw.braw',
        mediaId: await seedMedia(studio, {
          kind: 'file',
          durationMs: null,
          previewError: "This kind of file can't be previewed.",
        }),
      },
    ],
    folderId,
  );
  for (const index of [0, 0, 0, 2, 3]) {
    await admin.post(`/assets/${assetIds[index]}/comments`, {
      id: randomUUID(),
      text: 'Warmer',
    });
  }
  return folderId;
}

test('browser: the 18 views', async ({ studio, openApp }) => {
  const folderId = await seedShoot(studio);
  const page = await openBrowser(openApp, studio, { folderId });
  await showFields(page, ['Scene', 'Due']);
  for (const layout of ['Grid', 'List']) {
    for (const aspect of ['16:9', '1:1', '9:16']) {
      for (const size of ['S', 'M', 'L']) {
        await changeView(page, layout, aspect, size);
        const name = `${layout}-${aspect.replace(':', 'x')}-${size}`;
        await captureScreen(page, `browser-view-${name.toLowerCase()}`);
      }
    }
  }
});

test('browser: sheets, groups and multi-select', async ({
  studio,
  openApp,
}) => {
  const folderId = await seedShoot(studio);
  const page = await openBrowser(openApp, studio, { folderId });
  await groupBy(page, 'Status');
  await captureScreen(page, 'browser-grouped');
  for (const [name, buttonName] of Object.entries({
    view: 'View',
    sort: /^Sort:/,
    group: /^Group:/,
    filter: 'Filter',
    add: 'Add',
    folder: 'More',
    item: 'Actions for Dusk pan.mov',
  })) {
    await captureSheet(page, buttonName, `browser-sheet-${name}`);
  }

  for (const [name, choices] of Object.entries({
    grid: ['S', '1:1'],
    list: ['List', 'M', '16:9'],
  })) {
    await changeView(page, ...choices);
    await selectTiles(page, 'Dusk pan.mov', 'IMG_2043.jpg', 'B-roll');
    await captureScreen(page, `browser-select-${name}`);
    await getButton(page, 'Cancel').tap();
  }

  await selectTiles(page, 'Dusk pan.mov', 'IMG_2043.jpg');
  await captureSheet(page, 'Status', 'browser-bulk-status');
  await captureSheet(page, 'Rating', 'browser-bulk-rating');
  await getButton(page, 'Cancel').tap();

  await groupBy(page, 'None');
  await showFields(page, [
    'Scene',
    'Due',
    'Shot',
    'Editor',
    'Tags',
    'File size',
  ]);
  await captureScreen(page, 'browser-fields-list', WIDE_TABLE_LAYOUT);
  await changeView(page, 'Grid', 'Fit');
  await captureScreen(page, 'browser-fields-grid');
});
