import { expect, test } from 'vitest';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import { createItemClient } from '../../support/itemSteps';
import { parseCsv, parseXml } from '../../support/readNotes';
import { seedFields } from '../../support/seedFields';
import { createFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';
import { uploadNamedFile } from '../../support/versions';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);

const PAL_TIMING = {
  rateNumerator: 25,
  rateDenominator: 1,
  frameCount: 100,
  firstFrameMs: 0,
  frameTimesKey: null,
  startTimecode: '10:00:00:00',
  dropFrame: false,
};
const DROP_FRAME_TIMING = {
  ...PAL_TIMING,
  rateNumerator: 30000,
  rateDenominator: 1001,
  frameCount: 300,
  startTimecode: '01:00:00;00',
  dropFrame: true,
};

function seedClip(name, frameTiming = PAL_TIMING, folderId?) {
  const previews = { ...EMPTY_PREVIEWS, frameTiming, hasAudio: true };
  return seedAsset(studio, {
    name,
    folderId,
    media: { uploadedName: name, width: 1920, height: 1080, previews },
  });
}

async function exportList(records, format, actor = studio.admin) {
  const { url } = await createItemClient(studio, actor).exportList(records, {
    format,
  });
  return server.anonymous.get(url);
}

/** Two 25 fps clips, the first of them renamed, around one at 29.97. */
async function exportTimeline(format) {
  const folder = await createFolder(studio, 'Day #1');
  const clips = [
    await seedClip('C0002.mp4', PAL_TIMING, folder.id),
    await seedClip('DJI.mp4', DROP_FRAME_TIMING),
    await seedClip('C0001.mp4'),
  ];
  await createItemClient(studio).rename(clips[0], 'Wide & close.mp4');
  return parseXml(await exportList(clips, format));
}

const listElements = (parent, tagName): any[] => [
  ...parent.getElementsByTagName(tagName),
];
const readAttributes = (document, tagName, names) =>
  listElements(document, tagName).map(element =>
    names.map(name => element.getAttribute(name)),
  );
const readChildren = (element, names) =>
  names.map(name => listElements(element, name)[0].textContent);

test('the CSV has every field as people read it', async () => {
  const { scene, assignee, due, camera, notes } = await seedFields(studio);
  const clip = await seedClip('C0001.mp4');
  await studio.admin.patch(`/assets/${clip.id}`, {
    status: 'needs_review',
    rating: 4,
    addTags: ['hero', 'wide'],
    custom: {
      [scene.id]: -2,
      [assignee.id]: studio.member.id,
      [due.id]: '2027-01-15',
      [camera.id]: camera.optionIds[2],
      [notes.id]: '=1+1',
    },
    updatedAt: new Date(),
  });
  expect(parseCsv(await exportList([clip], 'csv'))).toMatchObject([
    {
      Name: 'C0001.mp4',
      Status: 'Needs review',
      Rating: '4',
      Tags: 'hero, wide',
      Scene: '-2',
      Assignee: 'Mika Kim',
      Due: '2027-01-15',
      Camera: 'Drone',
      Notes: "'=1+1",
      'Timecode in': '10:00:00:00',
      'Timecode out': '10:00:03:24',
      Uploader: 'Jo Ortiz',
    },
  ]);
});

test("rows follow the request, with a folder's assets by name and none twice", async () => {
  const folder = await createFolder(studio, 'Day 1');
  const nested = await seedClip('Take 10', PAL_TIMING, folder.id);
  await seedClip('Take 9', PAL_TIMING, folder.id);
  const rows = parseCsv(
    await exportList([await seedClip('Zoom'), folder, nested], 'csv'),
  );
  expect(rows.map(row => `${row.Folder}/${row.Name}`)).toEqual([
    '/Zoom',
    'Day 1/Take 9',
    'Day 1/Take 10',
  ]);
});

test('only the team gets the name that a renamed file was uploaded with', async () => {
  const asset = await uploadNamedFile(studio, 'Rough.txt');
  await createItemClient(studio).rename(asset, 'Script.txt');
  const readFileName = async actor =>
    parseCsv(await exportList([asset], 'csv', actor))[0].File;
  expect(await readFileName(studio.member)).toBe('Rough.txt');
  expect(await readFileName(studio.reviewer)).toBe('Script.txt');
});

test('a copy has its uploaded name only for those who see the source project', async () => {
  const asset = await uploadNamedFile(studio, 'Client.txt');
  const project = await studio.admin.post('/projects', {
    workspaceId: studio.workspace.id,
    name: 'Showreel',
  });
  await createItemClient(studio).rename(asset, 'Script.txt');
  await createItemClient(studio).copy([asset], { id: project.rootFolderId });
  await studio.admin.patch(`/projects/${studio.project.id}`, {
    isPrivate: true,
  });
  const { assets } = await studio.admin.get(`/projects/${project.id}/changes`);
  const readFileName = async actor => {
    const { url } = await createItemClient(
      { ...studio, project },
      actor,
    ).exportList(assets, { format: 'csv' });
    return parseCsv(await server.anonymous.get(url))[0].File;
  };
  expect(await readFileName(studio.admin)).toBe('Client.txt');
  expect(await readFileName(studio.member)).toBe('Script.txt');
});

test('FCPXML names the camera files and their timecode, end to end', async () => {
  const document = await exportTimeline('fcpxml');
  expect(readAttributes(document, 'media-rep', ['src']).flat()).toEqual([
    'file:///Day%20%231/C0002.mp4',
    'file:///DJI.mp4',
    'file:///C0001.mp4',
  ]);
  expect(
    readAttributes(document, 'asset-clip', [
      'name',
      'offset',
      'start',
      'duration',
      'tcFormat',
    ]),
  ).toEqual([
    ['Wide & close.mp4', '90000/25s', '900000/25s', '100/25s', 'NDF'],
    ['DJI.mp4', '90100/25s', '107999892/30000s', '250/25s', 'DF'],
    ['C0001.mp4', '90350/25s', '900000/25s', '100/25s', 'NDF'],
  ]);
});

test('Premiere XML names the camera files and their timecode, end to end', async () => {
  const [videoTrack] = listElements(await exportTimeline('premiere'), 'track');
  expect(
    listElements(videoTrack, 'clipitem').map(item =>
      readChildren(item, ['pathurl', 'start', 'end', 'string', 'frame']),
    ),
  ).toEqual([
    ['file:///Day%20%231/C0002.mp4', '0', '100', '10:00:00:00', '900000'],
    ['file:///DJI.mp4', '100', '350', '01:00:00;00', '107892'],
    ['file:///C0001.mp4', '350', '450', '10:00:00:00', '900000'],
  ]);
});

test("a sound file is laid at the video's rate, on the sound tracks only", async () => {
  const sound = await seedAsset(studio, {
    name: 'Wild.wav',
    media: {
      kind: 'audio',
      durationMs: 2000,
      previews: { ...EMPTY_PREVIEWS, hasAudio: true },
    },
  });
  const document = parseXml(
    await exportList([sound, await seedClip('A.mp4')], 'premiere'),
  );
  expect(
    listElements(document, 'track').map(track =>
      listElements(track, 'end').map(end => end.textContent),
    ),
  ).toEqual([['150'], ['50', '150'], ['50', '150']]);
});

test('a timeline counts the files that it leaves out', async () => {
  const records = [
    await seedClip('A.mp4'),
    await seedAsset(studio, { media: { kind: 'image' } }),
  ];
  expect(
    await createItemClient(studio).exportList(records, {
      format: 'fcpxml',
      title: 'Circled: A/B',
    }),
  ).toMatchObject({ omittedCount: 1, fileName: 'Circled_ A_B.fcpxml' });
});

test('a timeline without clips is refused', async () => {
  const still = await seedAsset(studio, { media: { kind: 'image' } });
  await expect(exportList([still], 'premiere')).rejects.toThrow('no_clips');
});

test('equal camera files that were moved into one folder keep distinct URLs', async () => {
  const card = await createFolder(studio, 'B cam');
  const clips = [
    await seedClip('C0001.mp4'),
    await seedClip('C0001.mp4', PAL_TIMING, card.id),
  ];
  await studio.admin.post(`/projects/${studio.project.id}/items/move`, {
    items: [{ type: 'asset', id: clips[1].id }],
    folderId: studio.project.rootFolderId,
    keepBoth: true,
  });
  const document = parseXml(await exportList(clips, 'fcpxml'));
  expect(readAttributes(document, 'media-rep', ['src']).flat()).toEqual([
    'file:///C0001.mp4/C0001.mp4',
    'file:///C0001%20(2).mp4/C0001.mp4',
  ]);
});
