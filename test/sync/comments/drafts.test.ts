import { expect, test } from 'vitest';
import {
  buildCommentEdit,
  getDraftAfterSending,
  restoreDraft,
} from '../../../src/features/comments/drafts/draftRequest';
import {
  cancelReply,
  EMPTY_DRAFT,
} from '../../../src/features/comments/drafts/drafts';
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
  anchor: { x: 0.2, y: 0.4 },
  strokes: ARROW_DRAWING.strokes,
};

function buildEdit(draft, people = []) {
  return buildCommentEdit(draft, 'asset', VERSION, people);
}

async function reloadDraft(storageScope) {
  const records = createMemoryRecordStore();
  new DraftStore(records, 'jo').updateDraft('v1', DRAFT);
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

test('emptying a draft releases its frame', () => {
  const drafts = new DraftStore(createMemoryRecordStore(), 'jo');
  drafts.updateDraft('v1', { text: 'a', time: DRAFT.time });
  drafts.updateDraft('v1', { text: '' });
  expect(drafts.getDraft('v1').time).toBeNull();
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

test('sending a reply keeps the unsent drawing', () => {
  expect(getDraftAfterSending({ ...DRAFT, replyTo: TEAM_THREAD })).toEqual({
    ...DRAFT,
    text: '',
  });
});

test('the text of a cancelled team-only reply stays team only', () => {
  expect(cancelReply({ ...DRAFT, replyTo: TEAM_THREAD }).audience).toBe('team');
});

test('of two people with one name, the picked one is mentioned', () => {
  const people = ['first', 'second'].map(id => ({ id, displayName: 'Sam' }));
  const draft = { ...DRAFT, text: '@Sam', pickedUserIds: ['second'] };
  expect(buildEdit(draft, people).request.mentionedUserIds).toEqual(['second']);
});

test('a refused comment restores to the same draft', () => {
  const draft = {
    ...DRAFT,
    files: [{ id: 'file', name: 'Notes.txt' }],
  };
  expect(restoreDraft(buildEdit(draft))).toEqual(draft);
});
