import type { ItemResult } from '../../domain/schemas/common';
import { toRequestError } from '../shared/api/requestError';
import { AttachmentUploader } from './attachmentUploader';
import { sendCommentEdit } from './commentEdits';
import type { SyncDependencies } from './dependencies';
import { sendAssetEdit } from './fieldEdits';
import type { ProjectSync } from './projectSync';
import { isCommentEdit, listEditAssetIds, type QueuedEdit } from './state';

/** One result per asset of a field edit, or a single result for a comment edit. */
export type EditOutcome = ItemResult[];

/** Sends one edit, and tells the server's refusal from a failure to reach it. */
export class EditSender {
  readonly uploader: AttachmentUploader;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly projects: ProjectSync,
  ) {
    this.uploader = new AttachmentUploader(dependencies);
  }

  /** Rejects only for failures that are worth retrying. */
  async sendEdit(edit: QueuedEdit): Promise<EditOutcome> {
    const { api } = this.dependencies;
    try {
      if (!isCommentEdit(edit)) {
        return await sendAssetEdit(api, edit);
      }
      if (edit.type === 'createComment') {
        await this.uploader.uploadAttachments(edit);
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
    const { comments, error } = this.projects.getProject(edit.projectId);
    if (error && !error.isRefusal) {
      throw error;
    }
    return comments.has(edit.request.id);
  }
}
