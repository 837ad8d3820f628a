import { isEqual, omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { coalesceByKey } from '../../../../domain/coalesce';
import type { LocalFile } from '../../../shared/device/files';
import type { RecordStore } from '../../../shared/device/recordStore';
import {
  defineStoredFormat,
  type StoredObject,
} from '../../../shared/device/storedFormat';
import { detachFromVersion } from './draftReducer';
import { EMPTY_DRAFT, type Draft } from './drafts';

/** In format 1 an edit used the draft's `pickedUserIds`. */
function migrateFormat1Draft(stored: StoredObject): StoredObject {
  const { edit, pickedUserIds } = stored;
  return edit ? { ...stored, edit: { ...edit, pickedUserIds } } : stored;
}

const DRAFT_FORMAT = defineStoredFormat<Draft>([migrateFormat1Draft]);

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

  saveDraft(versionId: string, draft: Draft): void {
    this.store.setState({ [versionId]: draft });
    // On a full disk the draft stays in memory, and sending it reports the failure.
    this.persistDraft(versionId).catch(() => {});
  }

  moveDraft(fromVersionId: string, toVersionId: string): void {
    this.saveDraft(
      toVersionId,
      detachFromVersion(this.getDraft(fromVersionId)),
    );
    this.saveDraft(fromVersionId, EMPTY_DRAFT);
  }

  async discardProjectDrafts(
    projectIds: string[],
    releaseFile: (file: LocalFile) => Promise<void>,
  ): Promise<void> {
    await this.loadDrafts();
    const entries = Object.entries(this.store.getState()).filter(
      ([, { projectId }]) => projectId && projectIds.includes(projectId),
    );
    entries.forEach(([versionId]) => this.saveDraft(versionId, EMPTY_DRAFT));
    await Promise.all(
      entries
        .flatMap(([, draft]) => draft.files)
        .map(file => releaseFile(file)),
    );
  }

  private readonly persistDraft = coalesceByKey((versionId: string) => {
    const draft = this.getDraft(versionId);
    return this.records.writeBatch(
      this.scope,
      isEqual(omit(draft, ['assetId', 'projectId']), EMPTY_DRAFT)
        ? { remove: [versionId] }
        : {
            put: [
              { key: versionId, value: DRAFT_FORMAT.serializeValue(draft) },
            ],
          },
    );
  });
}
