import { sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { MAX_PDF_COMMENTS } from '../../../domain/limits';
import { JOBS } from '../../../server/src/features/registry';
import { requestNotesLink } from '../../../src/features/versions/api/versionApi';
import { ApiClient } from '../../../src/shared/api/apiClient';
import { postComment, seedComments } from '../../support/comments';
import { createPdf } from '../../support/documents';
import { createStill } from '../../support/mediaFixtures';
import { BIT_COUNT, createNumberedClip } from '../../support/numberedClips';
import { seedProcessedAsset } from '../../support/processedMedia';
import {
  countGreenPixels,
  listPdfJpegs,
  readPdfText,
} from '../../support/readPdf';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor } from '../../support/studio';
import { ingestFile } from '../../support/uploadSteps';

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

const exportPdf = (actor, { id }) =>
  actor.get(`/assets/${id}/notes?format=pdf`);

async function readFrameNumber(jpeg: Buffer) {
  const bars = await sharp(jpeg)
    .resize(BIT_COUNT, 1, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  return sumBy([...bars.entries()], ([bit, luma]) =>
    luma > 128 ? 2 ** bit : 0,
  );
}

describe("a video's notes", () => {
  const seedClip = async () =>
    seedProcessedAsset(studio, await createNumberedClip());
  const postAtFrame = (actor, clip, frame) =>
    postComment(actor, clip, { frame, timecodeMs: frame * 40, text: 'Warmer' });

  test('each show their exact frame', async () => {
    const clip = await seedClip();
    for (const frame of [0, 17, 49]) {
      await postAtFrame(studio.admin, clip, frame);
    }
    const jpegs = listPdfJpegs(await exportPdf(studio.admin, clip));
    expect(await Promise.all(jpegs.map(readFrameNumber))).toEqual([0, 17, 49]);
  });

  test('notes a few frames apart each show their exact frame', async () => {
    const clip = await seedClip();
    const frames = [1, 2, 9, 24, 26, 33];
    for (const frame of frames) {
      await postAtFrame(studio.admin, clip, frame);
    }
    const jpegs = listPdfJpegs(await exportPdf(studio.admin, clip));
    expect(await Promise.all(jpegs.map(readFrameNumber))).toEqual(frames);
  });

  test('have no pictures on a watermarked link', async () => {
    const clip = await seedClip();
    const visitor = await seedVisitor(studio, [clip], { watermark: true });
    await postAtFrame(visitor, clip, 17);
    const pdf = await exportPdf(visitor, clip);
    expect(await readPdfText(pdf)).toContain('00:00:00:17 Warmer');
    expect(listPdfJpegs(pdf)).toEqual([]);
  });

  test("hold nothing of the project for a share's visitor", async () => {
    const clip = await seedClip();
    await postAtFrame(studio.admin, clip, 17);
    const pdf = await exportPdf(await seedVisitor(studio, [clip]), clip);
    expect(await readPdfText(pdf)).not.toMatch(/Alpine spot|Warmer/);
  });

  test('are requested again by the app while the workers are busy', async () => {
    const clip = await seedClip();
    await postAtFrame(studio.admin, clip, 30);
    await server.restartWorker(JOBS.filter(job => job.pool === 'codeMail'));
    const api = new ApiClient(server.url, {
      getToken: () => studio.admin.token,
      renewToken: async () => {},
    });
    const requestSpy = vi.spyOn(api, 'request');
    const options = { format: 'pdf', scope: 'all' } as const;
    const { signal } = new AbortController();
    const link = requestNotesLink(api, clip.id, options, signal);
    await vi.waitUntil(
      () => {
        server.clock.offsetMs += 2000;
        return requestSpy.mock.calls.length > 1;
      },
      { timeout: 20_000 },
    );
    server.clock.offsetMs = 0;
    await server.restartWorker();
    const pdf = await server.anonymous.get((await link).url);
    expect(listPdfJpegs(pdf)).toHaveLength(1);
  });
});

test("a note's drawing is drawn on its still", async () => {
  const still = await seedProcessedAsset(studio, await createStill());
  const exportStrokeColor = async (color: string) => {
    const points = [
      [0.2, 0.2],
      [0.8, 0.8],
    ];
    const { id } = await postComment(studio.admin, still, {
      annotation: { strokes: [{ tool: 'rectangle', color, points }] },
    });
    const pdf = await exportPdf(studio.admin, still);
    await studio.admin.delete(`/comments/${id}`);
    return countGreenPixels(pdf);
  };
  expect(await exportStrokeColor('#00ff00')).toBeGreaterThan(
    (await exportStrokeColor('#ff0000')) + 1000,
  );
});

test("a document's note shows its page", async () => {
  const pages = [{ color: '#ff0000' }, { color: '#0000ff' }];
  const document = await ingestFile(studio, await createPdf(pages), {
    name: 'Boards.pdf',
  });
  await postComment(studio.admin, document, { page: 2 });
  const [jpeg] = listPdfJpegs(await exportPdf(studio.admin, document));
  const { dominant } = await sharp(jpeg).stats();
  expect(dominant.b - dominant.r).toBeGreaterThan(200);
});

test('more comments than the limit are refused', async () => {
  const asset = await seedAsset(studio);
  await seedComments(studio, asset, MAX_PDF_COMMENTS + 1);
  await expect(exportPdf(studio.admin, asset)).rejects.toThrow(
    'A PDF can have up to 500 comments.',
  );
});
