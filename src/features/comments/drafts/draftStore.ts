import { isEqual, omit, pick } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { coalesceByKey } from '../../../../domain/coalesce';
import type { RecordStore } from '../../../shared/device/recordStore';
import { defineStoredFormat } from '../../../shared/device/storedFormat';
import { cancelReply, EMPTY_DRAFT, isDraftEmpty, type Draft } from './drafts';

const DRAFT_FORMAT = defineStoredFormat<Draft>([]);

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
        { ...EMPTY_DRAFT, ...DRAFT_FORMAT.deserializeValue(value) },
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

  /** Moves the text, files and audience. The time and the marks refer to the old version's picture. */
  moveDraft(fromVersionId: string, toVersionId: string): void {
    const draft = this.getDraft(fromVersionId);
    this.updateDraft(toVersionId, {
      ...EMPTY_DRAFT,
      ...pick(draft, [
        'assetId',
        'text',
        'pickedUserIds',
        'files',
        'audience',
        'shareId',
      ]),
      ...cancelReply(draft),
      isTimed: false,
    });
    this.updateDraft(fromVersionId, EMPTY_DRAFT);
  }

  private readonly persistDraft = coalesceByKey((versionId: string) => {
    const draft = this.getDraft(versionId);
    return this.records.writeBatch(
      this.scope,
      isEqual(omit(draft, ['assetId']), EMPTY_DRAFT)
        ? { remove: [versionId] }
        : {
            put: [
              { key: versionId, value: DRAFT_FORMAT.serializeValue(draft) },
            ],
          },
    );
  });
}
