import { sortBy } from 'es-toolkit';
import type { LocalFile } from '../../shared/device/files';
import type { RecordStore } from '../../shared/device/recordStore';
import { listEditFiles } from '../../sync/commentEdits';
import { QUEUE_SCOPE } from '../../sync/dependencies';
import { deserializeEdit } from '../../sync/storeFormat';
import { getInputText, isComposerInUse } from '../comments/drafts/drafts';
import { DraftStore } from '../comments/drafts/draftStore';
import { describeEdit } from './describeEdit';

export interface UnsentItem {
  /** Empty for a draft that has only marks or files. */
  text: string;
  files: LocalFile[];
}

/** The stored edits and drafts of a viewer that has no `Sync` running, such as a closed share's visitor. */
export async function readUnsentItems(
  records: RecordStore,
  storageScope: string,
): Promise<UnsentItem[]> {
  const drafts = new DraftStore(records, storageScope);
  const [editRecords] = await Promise.all([
    records.readScope(`${storageScope}/${QUEUE_SCOPE}`),
    drafts.loadDrafts(),
  ]);
  const edits = editRecords.map(record => deserializeEdit(record));
  return [
    ...sortBy(edits, ['createdAt', 'sequence']).map(edit => ({
      text: describeEdit(edit, [], []),
      files: listEditFiles(edit),
    })),
    ...Object.values(drafts.store.getState())
      .filter(isComposerInUse)
      .map(draft => ({ text: getInputText(draft), files: draft.files })),
  ];
}
