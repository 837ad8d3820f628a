import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  createItemClient,
  listErrorCodes,
  seedStoredAssets,
} from '../../support/itemSteps';
import { createFolder } from '../../support/seedFolder';
import { readZip } from '../../support/readZip';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor, updateProjectRow } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let client;

beforeEach(async () => {
  client = createItemClient(studio);
});

afterEach(() => vi.restoreAllMocks());

/** An asset whose original holds its own name. */
async function storeAsset(name, folder, media = {}) {
  const storageKey = `${randomUUID()}/original`;
  const bytes = Buffer.from(name);
  await server.services.storage.writeObject(storageKey, Readable.from([bytes]));
  return seedAsset(studio, {
    name,
    folderId: folder?.id,
    media: { storageKey, sizeBytes: bytes.length, ...media },
  });
}

const downloadZip = async link => readZip(await server.anonymous.get(link.url));

test('a ZIP keeps the folders, empty ones included', async () => {
  const folder = await createFolder(studio, 'Día 1');
  await createFolder(studio, 'Empty', folder.id);
  await storeAsset('山.mov', await createFolder(studio, 'Drone', folder.id));
  await client.delete([await storeAsset('Deleted.mov', folder)]);
  const link = await client.export([folder]);
  expect(link.fileName).toBe('Día 1.zip');
  expect(await downloadZip(link)).toEqual({
    'Día 1/': '',
    'Día 1/Empty/': '',
    'Día 1/Drone/': '',
    'Día 1/Drone/山.mov': '山.mov',
  });
});

async function storeCardAssets() {
  const day = await createFolder(studio, 'Day 1');
  return [
    await storeAsset('C1.mov', await createFolder(studio, 'A', day.id)),
    await storeAsset('C1.mov', await createFolder(studio, 'B', day.id)),
  ];
}

test('assets of several folders keep their paths below the common one', async () => {
  const link = await client.export(await storeCardAssets());
  expect(Object.keys(await downloadZip(link)).sort()).toEqual([
    'A/',
    'A/C1.mov',
    'B/',
    'B/C1.mov',
  ]);
});

test("a visitor's assets of several folders have no paths", async () => {
  const assets = await storeCardAssets();
  const visitor = await seedVisitor(studio, assets, { allowDownload: true });
  const link = await createItemClient(studio, visitor).export(assets);
  expect(Object.keys(await downloadZip(link)).sort()).toEqual([
    'C1 (2).mov',
    'C1.mov',
  ]);
});

test('entry names cannot leave the archive or clash when unpacked', async () => {
  const folder = await createFolder(studio, '..');
  for (const name of ['..\\up.txt', 'a:b.mov', 'a?b.mov', 'CON.txt']) {
    await storeAsset(name, folder);
  }
  const paths = Object.keys(await downloadZip(await client.export([folder])));
  expect(paths.sort()).toEqual([
    '._/',
    '._/.._up.txt',
    '._/CON_.txt',
    '._/a_b (2).mov',
    '._/a_b.mov',
  ]);
});

test('names past 255 bytes are shortened in a ZIP, and stay distinct', async () => {
  const stem = '山'.repeat(90);
  const folder = await createFolder(studio, stem);
  await storeAsset(`${stem}A.mov`, folder);
  await storeAsset(`${stem}B.mov`, folder);
  const link = await client.export([folder]);
  const directory = `${'山'.repeat(85)}/`;
  expect(link.fileName).toBe(`${'山'.repeat(83)}.zip`);
  expect(await downloadZip(link)).toEqual({
    [directory]: '',
    [`${directory}${'山'.repeat(83)}.mov`]: `${stem}A.mov`,
    [`${directory}${'山'.repeat(82)} (2).mov`]: `${stem}B.mov`,
  });
});

test("an original's name past 255 bytes is shortened", async () => {
  const { id } = await storeAsset(`${'山'.repeat(90)}.mov`);
  const link = await studio.admin.post(`/assets/${id}/download-link`, {});
  expect(link.fileName).toBe(`${'山'.repeat(83)}.mov`);
});

test('a renamed asset gets its extension back', async () => {
  const link = await client.export([
    await storeAsset('Hero', undefined, { fileExtension: '.mov' }),
  ]);
  expect(await downloadZip(link)).toEqual({ 'Hero.mov': 'Hero' });
});

test('Content-Length is exact when the central directory passes 64 KiB', async () => {
  const folder = await createFolder(studio, '山'.repeat(120));
  await seedStoredAssets(studio, 160, folder.id);
  const { headers, body } = await server.anonymous.send(
    'GET',
    (await client.export([folder])).url,
  );
  expect(Number(headers.get('Content-Length'))).toBe(body.length);
  expect(Object.keys(await readZip(body))).toHaveLength(161);
});

test('a visitor gets only shared assets, without their folders', async () => {
  const folder = await createFolder(studio, 'Secret');
  const shared = await storeAsset('Shared.mov', folder);
  const visitor = await seedVisitor(studio, [shared], { allowDownload: true });
  const link = await createItemClient(studio, visitor).export([
    shared,
    folder,
    await storeAsset('Other.mov', folder),
  ]);
  expect(listErrorCodes(link)).toEqual([null, 'not_found', 'not_found']);
  expect(link.fileName).toBe('Round 1.zip');
  expect(await downloadZip(link)).toEqual({ 'Shared.mov': 'Shared.mov' });
});

test('a link stops working when downloads are turned off', async () => {
  await updateProjectRow(studio, { reviewersCanDownload: true });
  const link = await createItemClient(studio, studio.reviewer).export([
    await storeAsset('Cut.mov'),
  ]);
  await updateProjectRow(studio, { reviewersCanDownload: false });
  expect((await server.anonymous.send('GET', link.url)).status).toBe(403);
});

test('a ZIP streams, and cancelling it closes the open original', async () => {
  const endlessSource = new Readable({
    read() {
      this.push(Buffer.alloc(65_536));
    },
  });
  const readObject = vi
    .spyOn(server.services.storage, 'readObject')
    .mockResolvedValue(endlessSource);
  const media = { sizeBytes: 50_000_000_000 };
  const link = await client.export([
    await seedAsset(studio, { media }),
    await seedAsset(studio, { media }),
  ]);
  const reader = (await fetch(server.url + link.url)).body.getReader();
  await reader.read();
  await reader.cancel();
  await vi.waitFor(() => expect(endlessSource.destroyed).toBe(true), 20_000);
  expect(readObject).toHaveBeenCalledTimes(1);
});

test('a missing original fails the download instead of shortening the ZIP', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const link = await client.export([
    await storeAsset('A.mov'),
    await seedAsset(studio),
  ]);
  await expect(server.anonymous.get(link.url)).rejects.toThrow(
    /terminated|fetch failed/,
  );
});
