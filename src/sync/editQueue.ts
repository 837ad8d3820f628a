import { partition, sortBy } from 'es-toolkit';
import { coalesceByKey } from '../../domain/coalesce';
import { listEditFiles } from './commentEdits';
import { isCommentQueued, listObsoleteEdits } from './commentOverlay';
import { QUEUE_SCOPE, type SyncDependencies } from './dependencies';
import type { EditOutcome, EditSender } from './editSender';
import type { ProjectSync } from './projectSync';
import {
  applyRewording,
  extractRefusedPart,
  listRewordings,
} from './refusedEdits';
import type { QueuedEdit } from './state';
import { deserializeEdit, serializeEdit } from './storeFormat';

/** Stores edits and sends them in order. An edit leaves only once its result has been pulled. */
export class EditQueue {
  private readonly outcomeListeners = new Map<
    string,
    (outcome: EditOutcome) => void
  >();

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly projects: ProjectSync,
    private readonly sender: EditSender,
  ) {}

  async loadStoredEdits(): Promise<void> {
    const stored = await this.dependencies.records.readScope(QUEUE_SCOPE);
    const edits = sortBy(
      stored.map(record => deserializeEdit(record)),
      ['sequence'],
    );
    const [refusedEdits, queue] = partition(
      edits,
      edit => edit.refusal !== undefined,
    );
    this.dependencies.store.setState({
      queue,
      // `sequence` restarts whenever the queue empties.
      refusedEdits: sortBy(refusedEdits, ['createdAt']),
    });
  }

  /** Shows `edit` at once, and resolves when it is stored, or else sent. Rejects, undoing it, if both fail. */
  async addEdit(
    edit: QueuedEdit,
    onOutcome?: (outcome: EditOutcome) => void,
  ): Promise<void> {
    if (onOutcome) {
      this.outcomeListeners.set(edit.id, onOutcome);
    }
    return edit.type === 'deleteComment'
      ? this.appendDeletion(edit)
      : this.appendEdit(edit);
  }

  async discardRefusedEdit(
    edit: QueuedEdit,
    keepFiles: boolean,
  ): Promise<void> {
    const { store, records } = this.dependencies;
    await records.writeBatch(QUEUE_SCOPE, { remove: [edit.id] });
    store.setState(({ refusedEdits }) => ({
      refusedEdits: refusedEdits.filter(({ id }) => id !== edit.id),
    }));
    if (!keepFiles) {
      await this.releaseFiles([edit]);
    }
  }

  releaseAllFiles(): Promise<void> {
    const { queue, refusedEdits } = this.dependencies.store.getState();
    return this.releaseFiles([...queue, ...refusedEdits]);
  }

  /** Sends what it can. Never rejects: edits that must wait stay in the queue. */
  readonly flushQueue = coalesceByKey<void>(async () => {
    if (this.dependencies.store.getState().overviewError?.isProtocolMismatch) {
      return;
    }
    await this.sendUnsentEdits().catch(() => {});
    await this.retireAcceptedEdits().catch(() => {});
  });

  private findNextEdit(): QueuedEdit | undefined {
    const { queue, acceptedEditIds } = this.dependencies.store.getState();
    return queue.find(({ id }) => !acceptedEditIds.has(id));
  }

  private async sendUnsentEdits(): Promise<void> {
    for (let edit = this.findNextEdit(); edit; edit = this.findNextEdit()) {
      const outcome = await this.sender.sendEdit(edit);
      // The edit may have become obsolete while it was in flight.
      if (edit === this.findNextEdit()) {
        await this.recordOutcome(edit, outcome);
      }
      this.outcomeListeners.get(edit.id)?.(outcome);
      this.outcomeListeners.delete(edit.id);
      const nextEdit = this.findNextEdit();
      // Accepted edits would otherwise show as pending until the upload ends.
      if (nextEdit && listEditFiles(nextEdit).length > 0) {
        await this.retireAcceptedEdits();
      }
    }
  }

  private async recordOutcome(
    edit: QueuedEdit,
    outcome: EditOutcome,
  ): Promise<void> {
    const refusedPart = extractRefusedPart(edit, outcome);
    if (refusedPart) {
      await this.recordRefusal(refusedPart);
    } else {
      this.dependencies.store.setState(({ acceptedEditIds }) => ({
        acceptedEditIds: new Set([...acceptedEditIds, edit.id]),
      }));
    }
  }

  private async recordRefusal(edit: QueuedEdit): Promise<void> {
    const { store, records } = this.dependencies;
    // Brings in the accepted part before its overlay goes.
    await this.projects.pullProject(edit.projectId);
    const rewordings = listRewordings(store.getState(), edit);
    const rewordingIds = rewordings.map(({ id }) => id);
    const refusedEdit = applyRewording(edit, rewordings.at(-1));
    // A failed write must not block the queue. The stored edit is then refused again after a restart.
    await records
      .writeBatch(QUEUE_SCOPE, {
        put: [serializeEdit(refusedEdit)],
        remove: rewordingIds,
      })
      .catch(() => {});
    store.setState(({ refusedEdits }) => ({
      refusedEdits: [...refusedEdits, refusedEdit],
    }));
    this.removeFromMemory([edit.id, ...rewordingIds]);
  }

  private async retireAcceptedEdits(): Promise<void> {
    const { queue, acceptedEditIds } = this.dependencies.store.getState();
    const acceptedEdits = queue.filter(edit => acceptedEditIds.has(edit.id));
    for (const projectId of new Set(
      acceptedEdits.map(edit => edit.projectId),
    )) {
      await this.projects.pullProject(projectId);
      const { error } = this.projects.getProject(projectId);
      if (!error || error.isRefusal) {
        await this.deleteEdits(
          acceptedEdits.filter(edit => edit.projectId === projectId),
        );
      }
    }
  }

  private async appendEdit(edit: QueuedEdit): Promise<void> {
    const { store, records } = this.dependencies;
    store.setState(({ queue }) => ({ queue: [...queue, edit] }));
    try {
      await records.writeBatch(QUEUE_SCOPE, { put: [serializeEdit(edit)] });
    } catch (error) {
      // Storage can be full, or in Safari lost until a reload. An accepted edit needs none.
      await this.flushQueue();
      const { queue, acceptedEditIds } = store.getState();
      if (
        queue.some(({ id }) => id === edit.id) &&
        !acceptedEditIds.has(edit.id)
      ) {
        this.removeFromMemory([edit.id]);
        throw error;
      }
    }
  }

  private async appendDeletion(
    edit: Extract<QueuedEdit, { type: 'deleteComment' }>,
  ): Promise<void> {
    const { queue } = this.dependencies.store.getState();
    const obsoleteEdits = listObsoleteEdits([...queue, edit]);
    await this.appendEdit({
      ...edit,
      wasQueued: isCommentQueued(queue, edit.commentId),
    });
    const nextEdit = this.findNextEdit();
    if (nextEdit && obsoleteEdits.includes(nextEdit)) {
      this.sender.uploader.abortUpload();
    }
    if (obsoleteEdits.length > 0) {
      await this.deleteEdits(obsoleteEdits);
    }
  }

  private async deleteEdits(edits: QueuedEdit[]): Promise<void> {
    const editIds = edits.map(edit => edit.id);
    this.removeFromMemory(editIds);
    await this.dependencies.records.writeBatch(QUEUE_SCOPE, {
      remove: editIds,
    });
    await this.releaseFiles(edits);
  }

  private async releaseFiles(edits: QueuedEdit[]): Promise<void> {
    const { files } = this.dependencies;
    await Promise.all(
      edits.flatMap(listEditFiles).map(file => files.releaseFile(file)),
    );
  }

  private removeFromMemory(editIds: string[]): void {
    this.dependencies.store.setState(({ queue, acceptedEditIds }) => ({
      queue: queue.filter(edit => !editIds.includes(edit.id)),
      acceptedEditIds: new Set(
        [...acceptedEditIds].filter(id => !editIds.includes(id)),
      ),
    }));
  }
}
