import { partition, sortBy } from 'es-toolkit';
import { coalesceByKey } from '../../domain/coalesce';
import type { ItemResult } from '../../domain/schemas/common';
import { toRequestError } from '../shared/api/requestError';
import { sendCommentEdit } from './commentEdits';
import { QUEUE_SCOPE, type SyncDependencies } from './dependencies';
import { sendFieldEdit } from './fieldEdits';
import type { ProjectSync } from './projectSync';
import { listEditAssetIds, type QueuedEdit } from './state';
import { deserializeEdit, serializeEdit } from './storeFormat';

/** One result per asset of a field edit, or a single result for a comment edit. */
export type EditOutcome = ItemResult[];

/** The part of `edit` that the server refused, or null if it accepted all of it. */
function extractRefusedPart(
  edit: QueuedEdit,
  outcome: EditOutcome,
): QueuedEdit | null {
  const failures = outcome.filter(result => result.error);
  const refusal = failures[0]?.error?.message;
  if (refusal === undefined) {
    return null;
  }
  if (edit.type !== 'fields') {
    return { ...edit, refusal };
  }
  const failedIds = new Set(failures.map(result => result.id));
  return {
    ...edit,
    refusal,
    targets: edit.targets.filter(target => failedIds.has(target.assetId)),
  };
}

/** Stores edits and sends them in order. An edit leaves only once its result has been pulled. */
export class EditQueue {
  private readonly outcomeListeners = new Map<
    string,
    (outcome: EditOutcome) => void
  >();

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly projects: ProjectSync,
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
    this.dependencies.store.setState({ queue, refusedEdits });
  }

  /** Shows `edit` at once, and resolves when it is stored. Rejects, undoing it, if it cannot be. */
  async addEdit(
    edit: QueuedEdit,
    onOutcome?: (outcome: EditOutcome) => void,
  ): Promise<void> {
    const { store, records } = this.dependencies;
    if (onOutcome) {
      this.outcomeListeners.set(edit.id, onOutcome);
    }
    store.setState(({ queue }) => ({ queue: [...queue, edit] }));
    try {
      await records.writeBatch(QUEUE_SCOPE, { put: [serializeEdit(edit)] });
    } catch (error) {
      this.removeFromMemory([edit.id]);
      throw error;
    }
  }

  async discardRefusedEdit(editId: string): Promise<void> {
    const { store, records } = this.dependencies;
    await records.writeBatch(QUEUE_SCOPE, { remove: [editId] });
    store.setState(({ refusedEdits }) => ({
      refusedEdits: refusedEdits.filter(edit => edit.id !== editId),
    }));
  }

  /** Sends what it can. Never rejects: edits that must wait stay in the queue. */
  readonly flushQueue = coalesceByKey<void>(async () => {
    await this.sendUnsentEdits().catch(() => {});
    await this.retireAcceptedEdits().catch(() => {});
  });

  private async sendUnsentEdits(): Promise<void> {
    const { queue, acceptedEditIds } = this.dependencies.store.getState();
    for (const edit of queue.filter(({ id }) => !acceptedEditIds.has(id))) {
      const outcome = await this.sendEdit(edit);
      await this.recordOutcome(edit, outcome);
      this.outcomeListeners.get(edit.id)?.(outcome);
      this.outcomeListeners.delete(edit.id);
    }
  }

  /** Rejects only for failures that are worth retrying. */
  private async sendEdit(edit: QueuedEdit): Promise<EditOutcome> {
    const { api } = this.dependencies;
    try {
      if (edit.type === 'fields') {
        return await sendFieldEdit(api, edit);
      }
      await sendCommentEdit(api, edit);
      return [{ id: edit.assetId, error: null }];
    } catch (cause) {
      const { isRefusal, code, message } = toRequestError(cause);
      if (!isRefusal) {
        throw cause;
      }
      const error = (await this.isAlreadyPosted(edit))
        ? null
        : { code, message };
      return listEditAssetIds(edit).map(id => ({ id, error }));
    }
  }

  /** After a lost reply, the repeat of a posted comment is refused if the permission has gone since. */
  private async isAlreadyPosted(edit: QueuedEdit): Promise<boolean> {
    if (edit.type !== 'createComment') {
      return false;
    }
    await this.projects.pullProject(edit.projectId);
    const { comments } = this.projects.getProject(edit.projectId);
    return comments.has(edit.request.id);
  }

  private async recordOutcome(
    edit: QueuedEdit,
    outcome: EditOutcome,
  ): Promise<void> {
    const { store, records } = this.dependencies;
    const refusedPart = extractRefusedPart(edit, outcome);
    if (refusedPart) {
      await records.writeBatch(QUEUE_SCOPE, {
        put: [serializeEdit(refusedPart)],
      });
      // Brings in the accepted part before its overlay goes.
      await this.projects.pullProject(edit.projectId);
      store.setState(({ refusedEdits }) => ({
        refusedEdits: [...refusedEdits, refusedPart],
      }));
      this.removeFromMemory([edit.id]);
    } else {
      store.setState(({ acceptedEditIds }) => ({
        acceptedEditIds: new Set([...acceptedEditIds, edit.id]),
      }));
    }
  }

  private async retireAcceptedEdits(): Promise<void> {
    const { store, records } = this.dependencies;
    const { queue, acceptedEditIds } = store.getState();
    const acceptedEdits = queue.filter(edit => acceptedEditIds.has(edit.id));
    for (const projectId of new Set(
      acceptedEdits.map(edit => edit.projectId),
    )) {
      await this.projects.pullProject(projectId);
      const { error } = this.projects.getProject(projectId);
      if (!error || error.isRefusal) {
        const editIds = acceptedEdits
          .filter(edit => edit.projectId === projectId)
          .map(edit => edit.id);
        this.removeFromMemory(editIds);
        await records.writeBatch(QUEUE_SCOPE, { remove: editIds });
      }
    }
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
