import { range } from 'es-toolkit';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { WATERMARK_RETENTION_DAYS } from '../../../domain/limits';
import { deleteMarkedCopies } from '../../../server/src/features/media/watermark/markedCopies';
import { renderMarkedPicture } from '../../../server/src/media/watermark/renderWatermark';
import { postComment, uploadAttachment } from '../../support/comments';
import { proveEmail } from '../../support/guestSteps';
import {
  getMediaPath,
  MAX_REVOCATION_DELAY_MS,
} from '../../support/mediaPaths';
import { SCRIPT_NAMES } from '../../support/scriptNames';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { openVisit } from '../../support/shareSteps';
import {
  countMarkedPixels,
  createFlatImage,
  openMarkedVisit,
  requestMedia,
  seedStoredAsset,
} from '../../support/watermarkSteps';

const DAY_MS = 24 * 3_600_000;
const WATERMARK = { label: 'Rae Silva', isVerified: false, date: '2031-05-04' };

const server = setUpTestServer();
const studio = setUpStudio(server, setUp =>
  beforeAll(() => {
    server.clock.now = () =>
      new Date(
        Date.parse(`${WATERMARK.date}T23:59:00Z`) + server.clock.offsetMs,
      );
    return setUp();
  }),
);

let asset;
let guest;

beforeEach(async () => {
  asset = await seedStoredAsset(studio);
  guest = await openMarkedVisit(studio, [asset], WATERMARK.label);
});

async function expectPoster(visitor, watermark: object) {
  const { body } = await requestMedia(visitor, asset.thumbKey);
  const expected = await renderMarkedPicture(
    { ...WATERMARK, ...watermark },
    await createFlatImage(),
  );
  expect(expected.equals(body)).toBe(true);
}

const renameGuest = async (guestName: string) =>
  Object.assign(guest, await guest.patch('/visit', { guestName }));

const listMarkedKeys = async () =>
  (await server.services.storage.listKeys(asset.thumbKey.split('/')[0])).filter(
    key => key.includes('/marked-'),
  );

test('a guest with no name gets no picture', async () => {
  const unnamed = await openVisit(server.anonymous, guest.share);
  expect(unnamed.watermark).toEqual({ identity: null });
  expect((await requestMedia(unnamed, asset.thumbKey)).status).toBe(404);
});

test("a poster has the guest's name and the date", async () => {
  await expectPoster(guest, {});
});

test('a new name shows at once, at a new address', async () => {
  const earlierPath = getMediaPath(guest, asset.thumbKey);
  await requestMedia(guest, asset.thumbKey);
  await renameGuest('Lee Park');
  expect(getMediaPath(guest, asset.thumbKey)).not.toBe(earlierPath);
  await expectPoster(guest, { label: 'Lee Park' });
});

test('a proven address replaces the name', async () => {
  Object.assign(guest, await proveEmail(server, guest, 'rae@example.com'));
  await expectPoster(guest, { label: 'rae@example.com', isVerified: true });
});

test('an address typed as a name is not shown as verified', async () => {
  await renameGuest('ceo@example.com');
  await expectPoster(guest, { label: 'ceo@example.com', isVerified: false });
});

test("a signed-in visitor's pictures have the account's address", async () => {
  await expectPoster(await openVisit(studio.admin, guest.share), {
    label: studio.admin.email,
    isVerified: true,
  });
});

test('after midnight the same address has the new date', async () => {
  await requestMedia(guest, asset.thumbKey);
  server.clock.offsetMs = 60_000;
  await expectPoster(guest, { date: '2031-05-05' });
});

test('the pictures are clean again once the switch is off', async () => {
  await studio.admin.patch(`/shares/${guest.share.id}`, { watermark: false });
  server.clock.offsetMs = MAX_REVOCATION_DELAY_MS;
  const { body } = await requestMedia(guest, asset.thumbKey);
  expect(await countMarkedPixels(body)).toEqual([0]);
});

test("a guest's sixth name in an hour is refused", async () => {
  for (const index of range(4)) {
    await renameGuest(`Name ${index}`);
  }
  const { status } = await guest.send('PATCH', '/visit', {
    guestName: 'Sixth',
  });
  expect(status).toBe(429);
});

test('a screen of posters that is requested at once is served', async () => {
  const assets = await Promise.all(
    range(12).map(() => seedStoredAsset(studio)),
  );
  const visitor = await openMarkedVisit(studio, assets);
  const replies = await Promise.all(
    assets.map(({ thumbKey }) => requestMedia(visitor, thumbKey)),
  );
  expect(replies.map(({ status }) => status)).toEqual(assets.map(() => 200));
});

test('a guest can download their own attachment', async () => {
  const attachment = await uploadAttachment(guest, asset);
  await postComment(guest, asset, { attachments: [attachment] });
  const { url } = await guest.post(
    `/attachments/${attachment.key}/download-link`,
  );
  expect(String(await server.anonymous.get(url))).toBe('Some notes');
});

test.each([
  { ageDays: WATERMARK_RETENTION_DAYS - 0.1, expectedCount: 1 },
  { ageDays: WATERMARK_RETENTION_DAYS + 0.1, expectedCount: 0 },
])(
  'after $ageDays days the sweep leaves $expectedCount copies',
  async ({ ageDays, expectedCount }) => {
    await requestMedia(guest, asset.thumbKey);
    server.clock.offsetMs = ageDays * DAY_MS;
    await deleteMarkedCopies(server.services);
    expect(await listMarkedKeys()).toHaveLength(expectedCount);
  },
);

test.each([
  SCRIPT_NAMES.Arabic,
  SCRIPT_NAMES.Japanese,
  '</g></svg><!-- & "',
  "a':enable=0,[x];%{pts}\\",
  'W'.repeat(80),
])('the name %s is drawn', async label => {
  const countFor = async (text: string) =>
    (
      await countMarkedPixels(
        await renderMarkedPicture(
          { ...WATERMARK, label: text },
          await createFlatImage(),
        ),
      )
    )[0];
  expect(await countFor(label)).toBeGreaterThan((await countFor('.')) + 50);
});

test.each([
  ['#000000', 640, 360],
  ['#ffffff', 640, 360],
  ['#808080', 180, 640],
  ['#808080', 640, 24],
])('a %s picture of %i × %i shows the mark', async (color, width, height) => {
  const marked = await renderMarkedPicture(
    WATERMARK,
    await createFlatImage(color, { width, height }),
  );
  expect((await countMarkedPixels(marked))[0]).toBeGreaterThan(100);
});

test('a picture of one pixel can be marked', async () => {
  const pixel = await createFlatImage('#808080', { width: 1, height: 1 });
  expect(await renderMarkedPicture(WATERMARK, pixel)).toBeInstanceOf(Buffer);
});
