import { keyBy } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { MAX_CAPTION_BYTES } from '../../../domain/limits';
import { ingestCaptions } from '../../support/captions';
import { createItemClient } from '../../support/itemSteps';
import { createClip } from '../../support/mediaFixtures';
import {
  getMediaPath,
  MAX_REVOCATION_DELAY_MS,
} from '../../support/mediaPaths';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit } from '../../support/shareSteps';
import { createStudio, seedAsset, seedVisitor } from '../../support/studio';
import { ingestFile, openUpload } from '../../support/uploadSteps';
import { seedVersion } from '../../support/versions';

const server = setUpTestServer();
const studio = setUpStudio(server);

let video;
let items;
beforeEach(async () => {
  video = await seedAsset(studio, { name: 'Spot.mov' });
  items = createItemClient(studio);
});

const listTracks = async (asset = video, actor = studio.admin) =>
  (await actor.get(`/assets/${asset.id}`)).captionTracks ?? [];
const replaceCaptions = file =>
  ingestCaptions(studio, file.name, [[0, 1000, 'Corrected']], {
    assetId: file.id,
  });
const addTrack = file =>
  studio.member.send('POST', `/versions/${video.versionId}/caption-tracks`, {
    assetId: file.id,
  });
const requestKey = (visitor, key) =>
  fetch(server.url + getMediaPath(visitor, key));
const readChanges = (cursor?: string) =>
  studio.admin.get(
    `/projects/${studio.project.id}/changes?${new URLSearchParams(cursor && { cursor })}`,
  );

describe('a caption file', () => {
  test('keeps the kind file, and has a cue count', async () => {
    expect(await ingestCaptions(studio, 'Other.srt')).toMatchObject({
      kind: 'file',
      cueCount: 1,
      previewError: null,
    });
  });

  test('past the size limit is refused', async () => {
    const file = await ingestFile(
      studio,
      Buffer.alloc(MAX_CAPTION_BYTES + 1, 'a'),
      { name: 'Large.vtt' },
    );
    expect(file.previewError).toBe('A caption file can be up to 5 MB.');
  });

  test('that cannot be parsed shows its error on the video', async () => {
    await ingestFile(studio, Buffer.from('1\nsoon --> later\nHello'), {
      name: 'Spot.srt',
    });
    expect(await listTracks()).toMatchObject([
      { cuesKey: null, error: expect.stringMatching(/^Line 2/) },
    ]);
  });
});

describe('joining by name', () => {
  test('a file joins the video that is already there', async () => {
    const { cuesKey } = await ingestCaptions(studio, 'spot.de.srt');
    expect(await listTracks(video, studio.reviewer)).toMatchObject([
      { language: 'German', cuesKey, shareState: 'shared' },
    ]);
  });

  test('a file joins the video that is uploaded later', async () => {
    await ingestCaptions(studio, 'Clip.srt');
    expect(
      await listTracks(await ingestFile(studio, await createClip())),
    ).toHaveLength(1);
  });

  test('a file of another name does not join', async () => {
    await ingestCaptions(studio, 'Spot 2.srt');
    expect(await listTracks()).toEqual([]);
  });

  test('a file joins once it is renamed', async () => {
    await items.rename(await ingestCaptions(studio, 'Export.srt'), 'Spot.srt');
    expect(await listTracks()).toHaveLength(1);
  });

  test('a file does not join by a name that the same bulk rename removes', async () => {
    await seedVersion(studio, video);
    const file = await ingestCaptions(studio, 'Teaser.srt');
    await items.renameAll([
      [video, 'Archive.mov'],
      [file, 'Spot.srt'],
    ]);
    expect(await listTracks()).toEqual([]);
  });

  test('a file stays with its version, also after both are moved', async () => {
    const file = await ingestCaptions(studio, 'Spot.srt');
    await seedVersion(studio, video);
    await items.move([video, file], await items.createFolder('Cuts'));
    const { captionTracks, olderVersions } = await studio.admin.get(
      `/assets/${video.id}`,
    );
    expect([captionTracks, olderVersions[0].captionTracks.length]).toEqual([
      undefined,
      1,
    ]);
  });

  test('copies of a video and its file join each other', async () => {
    const file = await ingestCaptions(studio, 'Spot.srt');
    const folder = await items.createFolder('Delivery');
    await items.copy([video, file], folder);
    const copies = keyBy(
      (await readChanges()).assets.filter(
        asset => asset.folderId === folder.id,
      ),
      asset => asset.kind,
    );
    expect(copies.video.captionTracks).toMatchObject([
      { assetId: copies.file.id },
    ]);
  });

  test('a removed file does not join again', async () => {
    await ingestCaptions(studio, 'Spot.srt');
    await studio.member.delete(`/caption-tracks/${(await listTracks())[0].id}`);
    await items.rename(video, 'Spot.mp4');
    expect(await listTracks()).toEqual([]);
  });
});

describe('adding a file of any name', () => {
  test('an upload joins the version that it names', async () => {
    const upload = await openUpload(
      studio.member,
      video.folderId,
      Buffer.from('WEBVTT'),
      {
        name: 'Export.vtt',
        captionedVersionId: video.versionId,
      },
    );
    await upload.sendChunk(0);
    await upload.complete();
    expect(await listTracks()).toMatchObject([{ name: 'Export.vtt' }]);
  });

  test("the file's next version replaces it", async () => {
    const file = await ingestCaptions(studio, 'Export.srt');
    await addTrack(file);
    const { cuesKey } = await replaceCaptions(file);
    expect(await listTracks()).toMatchObject([{ cuesKey }]);
  });

  test("another project's file is refused", async () => {
    const file = await ingestCaptions(await createStudio(server), 'Spot.srt');
    expect((await addTrack(file)).status).toBe(400);
  });
});

test('deleting the file sends the video to devices without its track', async () => {
  const file = await ingestCaptions(studio, 'Spot.srt');
  const { cursor } = await readChanges();
  await items.delete([file]);
  const { assets } = await readChanges(cursor);
  expect(assets.map(asset => [asset.id, asset.captionTracks])).toEqual([
    [video.id, undefined],
  ]);
});

describe('a version that is shared with its captions', () => {
  let file;
  let visitor;
  beforeEach(async () => {
    file = await ingestCaptions(studio, 'Spot.srt');
    visitor = await seedVisitor(studio, [video], { allowDownload: true });
  });

  test('a visitor reads the cues', async () => {
    const [{ cuesKey }] = await listTracks(video, visitor);
    expect(await (await requestKey(visitor, cuesKey)).json()).toEqual([
      { startMs: 0, endMs: 1000, text: 'Hello' },
    ]);
  });

  test('a visitor does not get the file itself', async () => {
    expect((await visitor.send('GET', `/assets/${file.id}`)).status).toBe(404);
  });

  test('a visitor keeps the earlier cues when the file is replaced', async () => {
    await replaceCaptions(file);
    expect(await listTracks(video, visitor)).toMatchObject([
      { cuesKey: file.cuesKey },
    ]);
  });

  test.each(['file', 'video'])(
    'deleting the %s ends access to the cues',
    async name => {
      await items.delete([{ file, video }[name]]);
      server.clock.offsetMs += MAX_REVOCATION_DELAY_MS;
      expect((await requestKey(visitor, file.cuesKey)).status).toBe(404);
    },
  );

  test.each([
    [0, 'shared'],
    [120_000, 'pending'],
  ])('a file restored after %i ms is %s', async (delayMs, shareState) => {
    const { deletionIds } = await items.delete([file]);
    server.clock.offsetMs += delayMs;
    await items.restore(deletionIds);
    expect(await listTracks()).toMatchObject([{ shareState }]);
  });
});

test('removing a version of the file does not reveal one that was never shared', async () => {
  const { versionId } = await replaceCaptions(
    await ingestCaptions(studio, 'Spot.srt'),
  );
  const visitor = await seedVisitor(studio, [video]);
  await studio.admin.delete(`/versions/${versionId}`);
  expect(await listTracks(video, visitor)).toEqual([]);
});

test('a visitor cannot read the cues of a version that the share skips', async () => {
  const { cuesKey } = await ingestCaptions(studio, 'Spot.srt');
  const visitor = await seedVisitor(studio, [await seedVersion(studio, video)]);
  expect((await requestKey(visitor, cuesKey)).status).toBe(404);
});

describe('a file that joins a shared version', () => {
  let track;
  let visitor;
  beforeEach(async () => {
    visitor = await seedVisitor(studio, [video]);
    await ingestCaptions(studio, 'Spot.srt');
    [track] = await listTracks();
  });
  const sendAnswer = (actor, isShared) =>
    actor.send('PATCH', `/caption-tracks/${track.id}`, { isShared });

  test('is pending, and hidden from visitors', async () => {
    expect(track.shareState).toBe('pending');
    expect(await listTracks(video, visitor)).toEqual([]);
    expect((await requestKey(visitor, track.cuesKey)).status).toBe(404);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('after isShared %s, visitors have %i tracks', async (isShared, count) => {
    await sendAnswer(studio.admin, isShared);
    expect(await listTracks(video, visitor)).toHaveLength(count);
  });

  test('cannot be shared by a member who may not share', async () => {
    expect((await sendAnswer(studio.member, true)).status).toBe(403);
  });
});

describe('a caption file that is hidden on a following link', () => {
  let file, share, guest;
  beforeEach(async () => {
    file = await ingestCaptions(studio, 'Spot.srt');
    share = await createShare(studio, [], { folderId: video.folderId });
    await studio.admin.patch(`/shares/${share.id}`, {
      removedAssetIds: [file.id],
    });
    guest = await openVisit(server.anonymous, share);
  });

  test('leaves its video on that link only', async () => {
    expect(await listTracks(video, guest)).toEqual([]);
    expect((await requestKey(guest, file.cuesKey)).status).toBe(404);
    expect(
      await listTracks(video, await seedVisitor(studio, [video])),
    ).toHaveLength(1);
  });

  test('returns to its video once it is shown', async () => {
    await studio.admin.patch(`/shares/${share.id}`, {
      addedAssetIds: [file.id],
    });
    expect(await listTracks(video, guest)).toHaveLength(1);
  });
});
