import { expect, test } from 'vitest';
import { createDefaultRange } from '../../../src/features/comments/drafts/defaultRange';
import { reduceDraft } from '../../../src/features/comments/drafts/draftReducer';
import {
  buildCommentEdit,
  restoreDraft,
} from '../../../src/features/comments/drafts/draftRequest';
import { EMPTY_DRAFT } from '../../../src/features/comments/drafts/drafts';
import {
  findAttachmentError,
  findDraftError,
} from '../../../src/features/comments/drafts/draftRules';
import { DraftStore } from '../../../src/features/comments/drafts/draftStore';
import { ARROW_DRAWING } from '../../support/comments';
import { createMemoryRecordStore } from '../../support/memoryStores';

const VERSION = { versionId: 'v1', durationMs: 10_000 };
const TEAM_THREAD = {
  threadId: 'thread',
  authorName: 'Jo',
  audience: 'team',
  shareId: null,
};
const DRAFT = {
  ...EMPTY_DRAFT,
  text: 'Softer',
  time: { timecodeMs: 4000, frame: 100 },
  endTime: { timecodeMs: 6000, frame: 150 },
  crop: { aspectRatio: 1, position: 0.25 },
  anchor: { x: 0.2, y: 0.4 },
  strokes: ARROW_DRAWING.strokes,
};

function buildEdit(draft) {
  return buildCommentEdit(draft, 'asset', VERSION, []);
}

async function reloadDraft(storageScope) {
  const records = createMemoryRecordStore();
  new DraftStore(records, 'jo').saveDraft('v1', DRAFT);
  const restarted = new DraftStore(records, storageScope);
  await restarted.loadDrafts();
  return restarted.getDraft('v1');
}

test('a draft survives a restart', async () => {
  expect(await reloadDraft('jo')).toEqual(DRAFT);
});

test('another account does not get the draft', async () => {
  expect(await reloadDraft('mika')).toEqual(EMPTY_DRAFT);
});

test('a time past the duration is clamped', () => {
  const draft = {
    ...DRAFT,
    time: { timecodeMs: 10_020.4, frame: 249 },
    endTime: null,
  };
  expect(buildEdit(draft).request.timecodeMs).toBe(10_000);
});

test("a reply takes its thread's audience and no position", () => {
  expect(buildEdit({ ...DRAFT, replyTo: TEAM_THREAD }).request).toEqual({
    id: expect.any(String),
    versionId: 'v1',
    parentId: 'thread',
    text: 'Softer',
    audience: 'team',
    shareId: null,
    mentionedUserIds: [],
  });
});

test('a refused comment restores to the same draft', () => {
  const draft = {
    ...DRAFT,
    files: [{ id: 'file', name: 'Notes.txt' }],
  };
  expect(restoreDraft(buildEdit(draft))).toEqual(draft);
});

test('a refused reply restores with the audience of its thread', () => {
  const edit = buildEdit({ ...DRAFT, replyTo: TEAM_THREAD });
  expect(restoreDraft(edit)).toMatchObject({ audience: 'team', replyTo: null });
});

test("a lost project's drafts and their files are discarded, and no others", async () => {
  const records = createMemoryRecordStore();
  const earlierRun = new DraftStore(records, 'jo');
  for (const projectId of ['lost', 'kept']) {
    earlierRun.saveDraft(projectId, {
      ...DRAFT,
      projectId,
      files: [{ name: projectId }],
    });
  }
  const releasedFiles = [];
  await new DraftStore(records, 'jo').discardProjectDrafts(
    ['lost'],
    async file => {
      releasedFiles.push(file);
    },
  );
  expect(await records.readScope('jo/commentDrafts')).toMatchObject([
    { key: 'kept' },
  ]);
  expect(releasedFiles).toEqual([{ name: 'lost' }]);
});

test('a draft that was moved to another version is discarded with its project', async () => {
  const drafts = new DraftStore(createMemoryRecordStore(), 'jo');
  drafts.saveDraft('v2', { ...DRAFT, projectId: 'lost' });
  drafts.moveDraft('v2', 'v1');
  await drafts.discardProjectDrafts(['lost'], async () => {});
  expect(drafts.getDraft('v1').text).toBe('');
});

test('an edit stored in format 1 keeps its picked people', async () => {
  const records = createMemoryRecordStore();
  const stored = { pickedUserIds: ['sam'], edit: { text: '@Sam' } };
  await records.writeBatch('jo/commentDrafts', {
    put: [{ key: 'v1', value: JSON.stringify(stored) }],
  });
  const drafts = new DraftStore(records, 'jo');
  await drafts.loadDrafts();
  expect(drafts.getDraft('v1').edit.pickedUserIds).toEqual(['sam']);
});

test.each([
  [25_000_000, null],
  [25_000_001, '“A.mov” is too large. An attachment can be up to 25 MB.'],
])('an attachment of %i bytes has the error %s', (sizeBytes, expectedError) => {
  expect(findAttachmentError({ name: 'A.mov', sizeBytes }, 0)).toBe(
    expectedError,
  );
});

test('a stored draft names a file that is over the limit', () => {
  const files = [{ name: 'A.mov', sizeBytes: 26_200_000 }];
  expect(findDraftError({ ...DRAFT, files })).toMatch(/“A.mov” is too large/);
});

test.each([
  ['inside a clip', { timecodeMs: 4000, frame: 100 }, [4000, 6000]],
  ['near its end', { timecodeMs: 9000, frame: 225 }, [9000, 10_000]],
  ['on its last frame', { timecodeMs: 9960, frame: 249 }, [7960, 10_000]],
  [
    'at the end of a sound',
    { timecodeMs: 10_000, frame: null },
    [8000, 10_000],
  ],
])('a range added %s is sent', (_name, time, [timecodeMs, endTimecodeMs]) => {
  const version = { ...VERSION, frameTiming: { frameCount: 250 } };
  const draft = { ...DRAFT, ...createDefaultRange(time, version) };
  expect(buildEdit(draft).request).toMatchObject({ timecodeMs, endTimecodeMs });
});

test('a comment that could not be sent returns ahead of what was written since', () => {
  const laterDraft = { ...EMPTY_DRAFT, text: 'Warmer', files: [{ id: 'a' }] };
  expect(reduceDraft(laterDraft, { type: 'restore', draft: DRAFT })).toEqual({
    ...DRAFT,
    text: 'Softer\nWarmer',
    files: [{ id: 'a' }],
  });
});

test('a comment that returns does not widen the audience of what was written since', () => {
  const laterDraft = { ...EMPTY_DRAFT, text: 'Over budget', audience: 'team' };
  expect(
    reduceDraft(laterDraft, { type: 'restore', draft: DRAFT }).audience,
  ).toBe('team');
});
