import { beforeAll, describe, expect, test } from 'vitest';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import {
  ARROW_DRAWING,
  postComment,
  seedComments,
} from '../../support/comments';
import { generateMedia } from '../../support/mediaFixtures';
import { parseCsv, parseXml, requestNotes } from '../../support/readNotes';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

/** A two-hour video record. */
function seedClip(rate = '25/1', timing = {}, name = 'Spot A.mov') {
  const [rateNumerator, rateDenominator] = rate.split('/').map(Number);
  const frameTiming = {
    rateNumerator,
    rateDenominator,
    frameCount: Math.floor((7200 * rateNumerator) / rateDenominator),
    firstFrameMs: 0,
    frameTimesKey: null,
    startTimecode: null,
    dropFrame: false,
    ...timing,
  };
  const previews = { ...EMPTY_PREVIEWS, frameTiming };
  return seedAsset(studio, {
    name,
    media: { durationMs: 7_200_000, previews },
  });
}

const readText = (node, tagName) =>
  node.getElementsByTagName(tagName)[0].textContent;

const readAttributes = (document, tagName) =>
  [...document.getElementsByTagName(tagName)].map(element =>
    Object.fromEntries(
      [...element.attributes].map(({ name, value }) => [name, value]),
    ),
  );

async function readAllFormats(asset, query = {}) {
  const readFormat = async format => {
    const reply = await requestNotes(studio.admin, asset, { ...query, format });
    expect(reply.status).toBe(200);
    return reply.body;
  };
  return {
    edl: String(await readFormat('edl')).split('\r\n'),
    premiere: parseXml(await readFormat('premiere')),
    fcpxml: parseXml(await readFormat('fcpxml')),
    avid: String(await readFormat('avid'))
      .split('\r\n')
      .slice(0, -1)
      .map(line => line.split('\t')),
    csv: parseCsv(await readFormat('csv')),
  };
}

async function readCsvRows(asset, query = {}) {
  const reply = await requestNotes(studio.admin, asset, {
    ...query,
    format: 'csv',
  });
  return parseCsv(reply.body);
}

describe('timecode', () => {
  test.each([
    ['24000/1001', '00:00:00:00', 0, 129_607, '01:30:00:07'],
    ['25/1', '00:00:00:00', 0, 135_024, '01:30:00:24'],
    ['30000/1001', '00:00:00:00', 0, 161_838, '01:29:54:18'],
    ['30000/1001', '00:00:00;00', 0, 161_838, '01:30:00;00'],
    ['30000/1001', '00:00:00;00', 0, 163_638, '01:31:00;02'],
    ['60000/1001', '00:00:00:00', 0, 324_059, '01:30:00:59'],
    ['60000/1001', '00:00:00;00', 0, 327_276, '01:31:00;04'],
    ['30000/1001', '01:00:00;00', 107_892, 161_838, '02:30:00;00'],
    ['30000/1001', '15:44:35:10', 1_700_260, 162_025, '17:14:36:05'],
    ['25/1', '23:00:00:00', 2_070_000, 135_000, '00:30:00:00'],
  ])(
    'at %s from %s (frame %i), frame %i is %s in every format',
    async (rate, startTimecode, startFrame, frame, expectedTimecode) => {
      const [numerator, denominator] = rate.split('/').map(Number);
      const dropFrame = startTimecode.includes(';');
      const clip = await seedClip(rate, { startTimecode, dropFrame });
      const timecodeMs = Math.round((frame * denominator * 1000) / numerator);
      await postComment(studio.admin, clip, { timecodeMs });

      const { edl, premiere, fcpxml, avid, csv } = await readAllFormats(clip);

      expect(edl[1]).toBe(`FCM: ${dropFrame ? '' : 'NON-'}DROP FRAME`);
      expect(edl[3].split(/ +/)[6]).toBe(expectedTimecode.replace(';', ':'));
      expect(
        ['in', 'frame', 'string', 'timebase', 'ntsc', 'displayformat'].map(
          tagName => readText(premiere, tagName),
        ),
      ).toEqual([
        String(frame),
        String(startFrame),
        startTimecode,
        String(Math.round(numerator / denominator)),
        denominator === 1001 ? 'TRUE' : 'FALSE',
        dropFrame ? 'DF' : 'NDF',
      ]);
      expect(readAttributes(fcpxml, 'sequence')[0]).toMatchObject({
        tcStart: `${startFrame * denominator}/${numerator}s`,
        tcFormat: dropFrame ? 'DF' : 'NDF',
      });
      expect(readAttributes(fcpxml, 'marker')[0].start).toBe(
        `${(startFrame + frame) * denominator}/${numerator}s`,
      );
      expect(avid[0][1]).toBe(expectedTimecode);
      expect(csv[0]).toMatchObject({
        'Timecode in': expectedTimecode,
        Frame: String(frame),
      });
    },
  );

  test("counts from an uploaded file's timecode track", async () => {
    const { admin, project } = studio;
    const path = await generateMedia(
      'Camera.mp4',
      '-f lavfi -i testsrc2=s=160x90:r=30000/1001:d=1 -c:v libx264 -preset veryfast -pix_fmt yuv420p -timecode 15:44:35:10',
    );
    const clip = await waitForProcessing(
      admin,
      await uploadFile(admin, project.rootFolderId, path),
    );
    await postComment(admin, clip, { timecodeMs: 835 });

    expect((await readCsvRows(clip))[0]['Timecode in']).toBe('15:44:36:05');
  });

  test.each([
    [{ start: '01:00:00:00' }, '01:01:00:00'],
    [{ start: ' 1:00:00:00 ' }, '01:01:00:00'],
    [{ start: '01000000' }, '01:01:00:00'],
    [{ start: '01.00.00.00' }, '01:01:00:00'],
    [{ start: '01;00;00;00' }, '01:01:00;02'],
    [{ start: '01:00:00:00', counting: 'drop' }, '01:01:00;02'],
    [{ start: '' }, '10:01:00:00'],
  ])('the override %o gives %s', async (query, expectedTimecode) => {
    const clip = await seedClip('30000/1001', { startTimecode: '10:00:00:00' });
    await postComment(studio.admin, clip, { timecodeMs: 60_060 });

    const [row] = await readCsvRows(clip, query);

    expect(row['Timecode in']).toBe(expectedTimecode);
  });

  test.each([
    ['25/1', '01:00:00', /hours, minutes, seconds and frames/],
    ['25/1', '01:00:00:25', /doesn't exist in 25 fps/],
    ['25/1', '01:00:00;00', /only at 29.97, 59.94 and 119.88/],
    ['30000/1001', '00:01:00;00', /doesn't exist in 30 fps drop-frame/],
  ])('at %s, refuses the start %s', async (rate, start, expectedMessage) => {
    const reply = await requestNotes(studio.admin, await seedClip(rate), {
      format: 'edl',
      start,
    });

    expect(reply.status).toBe(400);
    expect(reply.body.message).toMatch(expectedMessage);
  });

  test('places the notes of a variable-rate clip by time', async () => {
    const clip = await seedClip('30/1', { frameTimesKey: 'frames.json' });
    await postComment(studio.admin, clip, { timecodeMs: 10_000, frame: 212 });

    expect((await readCsvRows(clip))[0]['Timecode in']).toBe('00:00:10:00');
  });

  test('counts a variable-rate clip at its nominal rate by default', async () => {
    const clip = await seedClip('20/1', { frameTimesKey: 'frames.json' });
    await postComment(studio.admin, clip, { timecodeMs: 3395, frame: 33 });

    const [row] = await readCsvRows(clip);

    expect(row['Timecode in']).toBe('00:00:03:07');
  });

  test('places the notes of a variable-rate clip at the requested rate', async () => {
    const clip = await seedClip('17/1', { frameTimesKey: 'frames.json' });
    await postComment(studio.admin, clip, { timecodeMs: 10_800, frame: 150 });

    const [row] = await readCsvRows(clip, { rate: '50' });

    expect(row['Timecode in']).toBe('00:00:10:40');
  });

  test.each([
    ['24', '01:00:00:23'],
    ['59.94', '01:00:00;58'],
  ])(
    'rescales the start timecode to the requested rate %s',
    async (rate, expected) => {
      const clip = await seedClip('30000/1001', {
        frameTimesKey: 'frames.json',
        startTimecode: '01:00:00;29',
        dropFrame: true,
      });
      await postComment(studio.admin, clip, { timecodeMs: 0, frame: 0 });

      const [row] = await readCsvRows(clip, { rate });

      expect(row['Timecode in']).toBe(expected);
    },
  );

  test('keeps the rate of a constant-rate clip', async () => {
    const clip = await seedClip('25/1');
    await postComment(studio.admin, clip, { timecodeMs: 10_800 });

    const [row] = await readCsvRows(clip, { rate: '50' });

    expect(row['Timecode in']).toBe('00:00:10:20');
  });

  test('places the notes of a sound at the requested rate', async () => {
    const sound = await seedAsset(studio, { media: { kind: 'audio' } });
    await postComment(studio.admin, sound, { timecodeMs: 50_050 });

    const { avid } = await readAllFormats(sound, { rate: '23.976' });

    expect(avid[0][1]).toBe('00:00:50:00');
  });
});

describe('markers', () => {
  test('a range keeps its length', async () => {
    const clip = await seedClip(
      '24/1',
      { startTimecode: '01:00:00:00' },
      'Range.mov',
    );
    await postComment(studio.reviewer, clip, {
      text: 'Logo is late',
      timecodeMs: 12_000,
      endTimecodeMs: 12_959,
    });

    const { edl, premiere, fcpxml, avid, csv } = await readAllFormats(clip);

    expect(edl).toEqual([
      'TITLE: Range v1',
      'FCM: NON-DROP FRAME',
      '',
      '001  001      V     C        01:00:12:00 01:00:12:01 01:00:12:00 01:00:12:01  ',
      'Logo is late |C:ResolveColorBlue |M:Alex Lund |D:24',
      '',
      '',
    ]);
    expect(readText(premiere, 'out')).toBe('312');
    expect(readAttributes(fcpxml, 'marker')[0].duration).toBe('24/24s');
    expect(avid).toEqual([
      ['Alex Lund', '01:00:12:00', 'V1', 'blue', 'Logo is late', '24'],
    ]);
    expect(csv[0]['Timecode out']).toBe('01:00:12:23');
  });

  test('notes on one frame merge, with their replies', async () => {
    const { admin, member, reviewer } = studio;
    const clip = await seedClip();
    const root = await postComment(reviewer, clip, {
      text: 'Too dark',
      timecodeMs: 1000,
    });
    await postComment(member, clip, { text: 'Will lift', parentId: root.id });
    await postComment(admin, clip, {
      text: '',
      timecodeMs: 1020,
      annotation: ARROW_DRAWING,
    });

    const { fcpxml, csv } = await readAllFormats(clip);

    expect(readAttributes(fcpxml, 'marker')).toMatchObject([
      {
        note: 'Alex Lund, Jo Ortiz',
        value:
          'Alex Lund: Too dark\n> Mika Kim: Will lift\nJo Ortiz: (drawing)',
      },
    ]);
    expect(csv.map(row => [row.Note, row['Reply to'], row.Frame])).toEqual([
      ['1', '', '25'],
      ['2', '1', '25'],
      ['3', '', '25'],
    ]);
  });

  test('a deleted note still holds its replies', async () => {
    const clip = await seedClip();
    const root = await postComment(studio.admin, clip, { timecodeMs: 0 });
    await postComment(studio.member, clip, { text: 'Done', parentId: root.id });
    await studio.admin.delete(`/comments/${root.id}`);

    const rows = await readCsvRows(clip);

    expect(rows.map(row => row.Text)).toEqual(['(deleted)', 'Done']);
  });

  test('an EDL past 999 events is complete and carries a warning', async () => {
    const clip = await seedClip();
    await seedComments(studio, clip, 1000);

    const reply = await requestNotes(studio.admin, clip, { format: 'edl' });

    expect(String(reply.body).match(/\|D:1\r/g)).toHaveLength(1000);
    expect(reply.headers.get('Export-Warning')).toMatch(/1000 events/);
  });
});

describe("users' text", () => {
  async function exportText(text) {
    const clip = await seedClip('25/1', {}, '=A&B <"cut">.mov');
    await postComment(studio.admin, clip, { text, timecodeMs: 0 });
    return readAllFormats(clip);
  }

  test.each([
    '=SUM(A1) 🎬 |C:ResolveColorRed\tx\n"two", <b>&amp;</b> ]]> it\'s 字幕',
    'one\ntwo',
    'true',
  ])('XML and CSV parsers read back %j', async text => {
    const { premiere, fcpxml, csv } = await exportText(text);

    expect(readText(premiere, 'comment')).toBe(text);
    expect(readAttributes(fcpxml, 'marker')[0].value).toBe(text);
    expect(csv.map(row => row.Text)).toEqual([text.replace(/^=/, "'=")]);
  });

  test('adds no field or line to an EDL or an Avid list', async () => {
    const { edl, avid } = await exportText('002 🎬 |D:9\ta\nb');

    expect(edl[4]).toBe(
      'Note: 002 □ ¦D:9 a b |C:ResolveColorBlue |M:Jo Ortiz |D:1',
    );
    expect(avid).toEqual([
      ['Jo Ortiz', '00:00:00:00', 'V1', 'blue', '002 🎬 |D:9 a b', '1'],
    ]);
  });

  test('a word that only starts like an EDL statement is prefixed too', async () => {
    const { edl } = await exportText('M25 shot');

    expect(edl[4]).toMatch(/^Note: M25 shot /);
  });

  test.each(['+1', '-2 dB', '@Jo look'])('%s is no formula', async text => {
    const { csv } = await exportText(text);

    expect(csv[0]).toMatchObject({
      Text: `'${text}`,
      File: expect.stringMatching(/^'=/),
    });
  });

  test('characters that XML forbids become spaces', async () => {
    const { premiere } = await exportText('a\u000bb\uffffc');

    expect(readText(premiere, 'comment')).toBe('a b c');
  });
});
