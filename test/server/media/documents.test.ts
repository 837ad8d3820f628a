import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import { getPageKey } from '../../../domain/documentPages';
import { MAX_DOCUMENT_BYTES, MAX_DOCUMENT_PAGES } from '../../../domain/limits';
import { parsePageKey } from '../../../server/src/features/media/pages/pageKeys';
import { prepareDocument } from '../../../server/src/features/media/pages/prepareDocument';
import { MIN_BATCH_PAGES } from '../../../server/src/features/media/pages/renderPageBatch';
import { cleanUpBuild } from '../../../server/src/features/media/sweeps';
import { runDocumentProcess } from '../../../server/src/media/document/runDocumentProcess';
import { listRequiredMedia } from '../../../src/features/transfers/offline/requiredMedia';
import { createPdf } from '../../support/documents';
import { holdEncodes } from '../../support/heldEncodes';
import { getMediaPath } from '../../support/mediaPaths';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createUser, seedVisitor } from '../../support/studio';
import { downloadOriginal, ingestFile } from '../../support/uploadSteps';
import { expectColor, getStoredPath, readColor } from './inspection';

const GREEN = [48, 192, 80];
const WHITE = [255, 255, 255];

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

function requestMedia(key, viewer = studio.admin.session) {
  return fetch(server.url + getMediaPath(viewer, key));
}

function requestPage(asset, page, viewer) {
  return requestMedia(getPageKey(asset, page, 'screen'), viewer);
}

async function readPageColor(asset, page, x, y) {
  const response = await requestPage(asset, page);
  return readColor(Buffer.from(await response.arrayBuffer()), x, y);
}

async function readStoredSize(asset, page, label) {
  const path = getStoredPath(server, getPageKey(asset, page, label));
  const { width, height } = await sharp(path).metadata();
  return [width, height];
}

describe('a PDF with mixed and rotated pages', () => {
  let asset;
  beforeAll(async () => {
    asset = await ingestFile(
      studio,
      await createPdf([
        { size: [400, 100] },
        { size: [50, 400], color: '#d02010' },
        { size: [400, 100], rotation: 90 },
      ]),
    );
  });

  test('stays a file, with a page count and a thumbnail', () => {
    expect(asset).toMatchObject({
      kind: 'file',
      pageCount: 3,
      previewError: null,
      thumbUrl: expect.stringContaining('thumb-640'),
    });
  });

  test.each([
    [1, [4096, 1024]],
    [2, [512, 4096]],
    [3, [1024, 4096]],
  ])('page %i has its own upright size', async (page, expectedSize) => {
    expect(await readStoredSize(asset, page, 'zoom')).toEqual(expectedSize);
  });

  test('a page keeps its colours', async () => {
    expectColor(await readPageColor(asset, 2, 0.25, 0.5), [208, 32, 16]);
  });

  test('a rotated page is turned clockwise', async () => {
    expectColor(await readPageColor(asset, 3, 0.5, 0.25), GREEN);
    expectColor(await readPageColor(asset, 3, 0.5, 0.75), WHITE);
  });

  test("the first page's address opens the other pages", async () => {
    const url = new URL('zoom-3.jpg', asset.renditions[0].url);
    expect((await fetch(url)).status).toBe(200);
  });

  test.each([0, 4])('page %i is not found', async page => {
    expect((await requestPage(asset, page)).status).toBe(404);
  });

  test('a visitor without download gets pages but not the PDF', async () => {
    const visitor = await seedVisitor(studio, [asset], {
      allowDownload: false,
    });
    const original = await fetch(
      server.url + getMediaPath(visitor, asset.storageKey),
    );
    expect((await requestPage(asset, 2, visitor)).status).toBe(200);
    expect(original.status).toBe(404);
  });

  test('a user outside the project gets no page', async () => {
    const { session } = await createUser(server);
    expect((await requestPage(asset, 2, session)).status).toBe(404);
  });

  test("the build's cleanup keeps every page", async () => {
    await cleanUpBuild(server.services, parsePageKey(asset.renditions[0].key));
    expect(await readStoredSize(asset, 3, 'thumb')).toEqual([80, 320]);
  });
});

test('pages past the first batch are rendered', async () => {
  const pageCount = MIN_BATCH_PAGES + 1;
  const asset = await ingestFile(studio, await createPdf(pageCount));
  expect(await readStoredSize(asset, pageCount, 'thumb')).toEqual([320, 16]);
});

test('rendering ends with the page that exceeds the time budget', async ({
  signal,
}) => {
  const scratchDirectory = await mkdtemp(join(tmpdir(), 'pages-'));
  onTestFinished(() => rm(scratchDirectory, { recursive: true }));
  const path = join(scratchDirectory, 'original');
  await writeFile(path, await createPdf(3));
  const { pages } = await runDocumentProcess(
    { scratchDirectory, signal, timeoutMs: 60_000, niceness: 0 },
    { path, pages: [2, 3], timeBudgetMs: 0 },
  );
  expect(pages).toMatchObject([{ page: 2 }]);
});

test('the last of 500 pages is rendered on request, ahead of the others', async () => {
  const { member, project } = studio;
  const releaseEncodes = await holdEncodes(server);
  const asset = await waitForProcessing(
    member,
    await uploadFile(member, project.rootFolderId, await createPdf(500)),
    ({ pageCount }) => pageCount === 500,
  );
  onTestFinished(async () => {
    await server.services.db.execute('delete from media_builds');
    await releaseEncodes();
  });
  expectColor(await readPageColor(asset, 500, 0.25, 0.5), GREEN);
});

describe('a PDF with one damaged page', () => {
  let asset;
  beforeAll(async () => {
    const source = (await createPdf(3)).toString('latin1');
    const damaged = source.replace(/(\/Kids \[\d+ 0 R )\d+/, '$199');
    asset = await ingestFile(studio, Buffer.from(damaged, 'latin1'));
  });

  test('keeps its other pages', async () => {
    expectColor(await readPageColor(asset, 3, 0.25, 0.5), GREEN);
  });

  test.each([
    [2, true],
    [3, false],
  ])('page %i has isDamaged %s', async (page, isDamaged) => {
    const response = await requestMedia(getPageKey(asset, page, 'size'));
    expect(await response.json()).toMatchObject({ isDamaged });
  });

  test('serves every file that Keep offline downloads', async () => {
    for (const { key } of listRequiredMedia(asset)) {
      expect((await requestMedia(key)).status, key).toBe(200);
    }
  });
});

test('a PDF that only restricts editing needs no password', async () => {
  const bytes = await createPdf(1, { ownerPassword: 'owner' });
  expect((await ingestFile(studio, bytes)).pageCount).toBe(1);
});

test.each([
  ['needs a password', () => createPdf(1, { userPassword: 'secret' })],
  ['is incomplete', async () => (await createPdf(3)).subarray(0, 900)],
  ['is damaged', () => Buffer.from('%PDF-1.4\nnot a document\n%%EOF\n')],
  ['up to 1,000 pages', () => createPdf(MAX_DOCUMENT_PAGES + 1)],
])(
  'a PDF with the error "%s" can still be downloaded',
  async (error, create) => {
    const bytes = await create();
    const asset = await ingestFile(studio, bytes);
    expect(asset.previewError).toContain(error);
    expect(bytes.equals(await downloadOriginal(studio.admin, asset.id))).toBe(
      true,
    );
  },
);

test('a PDF past the size limit is refused before it is read', async () => {
  await expect(
    prepareDocument({ row: { sizeBytes: MAX_DOCUMENT_BYTES + 1 } }),
  ).rejects.toMatchObject({ reason: 'documentTooLarge' });
});

test('two versions of a PDF are not matched', async () => {
  const first = await ingestFile(studio, await createPdf(1));
  const second = await ingestFile(studio, await createPdf([{ color: 'red' }]), {
    assetId: first.id,
  });
  expect(
    await studio.admin.get(
      `/versions/${second.versionId}/changes?from=${first.versionId}`,
    ),
  ).toMatchObject({ state: 'unavailable', reason: 'documents' });
});
