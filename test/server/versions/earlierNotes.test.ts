import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { waitForProcessing } from '../../../dev/uploadFile';
import { postComment } from '../../support/comments';
import {
  uploadVersion,
  waitForComparison,
} from '../../support/comparisonSteps';
import { holdEncodes } from '../../support/heldEncodes';
import { createSound } from '../../support/mediaFixtures';
import { parseCsv, requestNotes } from '../../support/readNotes';
import { createFirstCut, createSecondCut } from '../../support/recutClips';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openNamedVisit } from '../../support/shareSteps';
import { createStudio } from '../../support/studio';

const server = setUpTestServer();
let studio;
let spot;
let share;
let guest;

async function uploadFirstCut() {
  const { id } = await uploadVersion(studio, await createFirstCut());
  return waitForProcessing(studio.admin, id);
}

beforeAll(async () => {
  studio = await createStudio(server);
  const { admin } = studio;
  const first = await uploadFirstCut();
  share = await createShare(studio, [first]);
  guest = await openNamedVisit(server.anonymous, share, 'Rae');
  await postComment(admin, first, {
    text: 'Slow',
    timecodeMs: 500,
    audience: 'team',
  });
  const cold = await postComment(guest, first, {
    text: 'Cold',
    timecodeMs: 6000,
  });
  await postComment(admin, first, { text: 'On it', parentId: cold.id });
  const fixed = await postComment(admin, first, {
    text: 'Fixed',
    timecodeMs: 2000,
  });
  await admin.patch(`/comments/${fixed.id}`, { resolved: true });

  spot = await uploadVersion(studio, await createSecondCut(), first);
  await waitForComparison(admin, first, spot);
  await postComment(admin, spot, { text: 'New', timecodeMs: 3000 });
  await admin.patch(`/shares/${share.id}`, { updateToLatest: [spot.id] });
});

async function listRows(
  actor,
  asset = spot,
  query: object = { earlier: 'open' },
) {
  const { body } = await requestNotes(actor, asset, {
    ...query,
    format: 'csv',
  });
  return parseCsv(body).map(row => `${row['Timecode in']} ${row.Text}`);
}

test('open earlier notes are exported at their new timecodes', async () => {
  expect(await listRows(studio.admin)).toEqual([
    '00:00:00:00 (from v1, cut out) Slow',
    '00:00:03:00 New',
    '00:00:05:00 (from v1) Cold',
    '00:00:05:00 On it',
  ]);
});

test('earlier notes are left out unless they are asked for', async () => {
  expect(await listRows(studio.admin, spot, {})).toEqual(['00:00:03:00 New']);
});

test("a visitor gets only their share's earlier notes", async () => {
  expect(await listRows(guest)).toEqual([
    '00:00:05:00 (from v1) Cold',
    '00:00:05:00 On it',
  ]);
});

test('a note that cannot be placed keeps its time, and says so', async () => {
  const first = await uploadFirstCut();
  await postComment(studio.admin, first, { text: 'Slow', timecodeMs: 500 });
  const sound = await uploadVersion(studio, await createSound(), first);
  await waitForProcessing(studio.admin, sound.id);
  expect(await listRows(studio.admin, sound)).toEqual([
    '00:00:00:12 (from v1, place unknown) Slow',
  ]);
});

test('the export is refused until the versions are matched', async () => {
  const first = await uploadFirstCut();
  await postComment(studio.admin, first, { timecodeMs: 500 });
  onTestFinished(await holdEncodes(server));
  const second = await uploadVersion(studio, await createSecondCut(), first);
  expect(
    await requestNotes(studio.admin, second, {
      format: 'csv',
      earlier: 'open',
    }),
  ).toMatchObject({
    status: 409,
    body: { code: 'comparison_pending' },
  });
});
