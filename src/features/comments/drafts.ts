import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { coalesceByKey } from '../../../domain/coalesce';
import type { Stroke } from '../../../domain/schemas/annotations';
import type {
  Anchor,
  Attachment,
  Comment,
} from '../../../domain/schemas/comments';
import type { LocalFile } from '../../shared/device/files';
import type { RecordStore } from '../../shared/device/recordStore';
import type { ClipTime } from './playhead';

export type ThreadAudience = Pick<Comment, 'audience' | 'shareId'>;

/** The composer's state for one version, as the device stores it. */
export interface Draft extends ThreadAudience {
  text: string;
  /** Chosen from the suggestions; it decides between people who have the same name. */
  pickedUserIds: string[];
  files: LocalFile[];
  /** Already on the server, from a send that it refused. */
  uploadedAttachments: Attachment[];
  /** The anchor toggle of video and audio. */
  isTimed: boolean;
  /** The held frame. Null while the draft is empty, when the composer follows the playhead. */
  time: ClipTime | null;
  endTime: ClipTime | null;
  anchor: Anchor | null;
  strokes: Stroke[];
  /** A reply sends only text and attachments; the other fields wait for the next new thread. */
  replyTo: (ThreadAudience & { threadId: string; authorName: string }) | null;
  /** An edit of a posted comment hides the rest of the draft until it ends. */
  edit: (ThreadAudience & { commentId: string; text: string }) | null;
}

export const EMPTY_DRAFT: Draft = {
  audience: 'project',
  shareId: null,
  text: '',
  pickedUserIds: [],
  files: [],
  uploadedAttachments: [],
  isTimed: true,
  time: null,
  endTime: null,
  anchor: null,
  strokes: [],
  replyTo: null,
  edit: null,
};

/** Whether the draft has a pin, a region or a drawing, which bind it to its frame. */
export function marksPicture(draft: Draft): boolean {
  return draft.anchor !== null || draft.strokes.length > 0;
}

export function countAttachments(draft: Draft): number {
  return draft.files.length + draft.uploadedAttachments.length;
}

export function isDraftEmpty(draft: Draft): boolean {
  return (
    draft.text === '' &&
    countAttachments(draft) === 0 &&
    draft.endTime === null &&
    !marksPicture(draft)
  );
}

export function startsThread(draft: Draft): boolean {
  return draft.replyTo === null && draft.edit === null;
}

/** Content written for a restricted thread keeps that audience when it becomes a new thread. */
export function cancelReply(draft: Draft): Partial<Draft> {
  const { replyTo, text } = draft;
  const hasContent = text !== '' || countAttachments(draft) > 0;
  return replyTo && replyTo.audience !== 'project' && hasContent
    ? { replyTo: null, audience: replyTo.audience, shareId: replyTo.shareId }
    : { replyTo: null };
}

/** One viewer's drafts by version id, written through to the device. */
export class DraftStore {
  readonly store = createStore<Record<string, Draft>>(() => ({}));
  private readonly scope: string;

  constructor(
    private readonly records: RecordStore,
    storageScope: string,
  ) {
    this.scope = `${storageScope}/commentDrafts`;
  }

  async loadDrafts(): Promise<void> {
    const stored = await this.records.readScope(this.scope);
    const drafts: Record<string, Draft> = Object.fromEntries(
      stored.map(({ key, value }) => [
        key,
        { ...EMPTY_DRAFT, ...JSON.parse(value) },
      ]),
    );
    this.store.setState(current => ({ ...drafts, ...current }));
  }

  getDraft(versionId: string): Draft {
    return this.store.getState()[versionId] ?? EMPTY_DRAFT;
  }

  updateDraft(versionId: string, changes: Partial<Draft>): void {
    const draft = { ...this.getDraft(versionId), ...changes };
    this.store.setState({
      [versionId]: isDraftEmpty(draft) ? { ...draft, time: null } : draft,
    });
    // On a full disk the draft stays in memory, and sending it reports the failure.
    this.persistDraft(versionId).catch(() => {});
  }

  private readonly persistDraft = coalesceByKey((versionId: string) => {
    const draft = this.getDraft(versionId);
    return this.records.writeBatch(
      this.scope,
      isEqual(draft, EMPTY_DRAFT)
        ? { remove: [versionId] }
        : { put: [{ key: versionId, value: JSON.stringify(draft) }] },
    );
  });
}
