import { uniq } from 'es-toolkit';
import { coalesceByKey } from '../../../../domain/coalesce';
import type { Version } from '../../../../domain/schemas/assets';
import { findVersion } from '../../../../domain/versions';
import { selectProjectState } from '../../../sync/selectors';
import type { SyncState } from '../../../sync/state';
import type { Sync } from '../../../sync/sync';
import type { Upload } from './upload';
import type { UploadStore } from './uploadStore';

function findResult(
  state: SyncState,
  { projectId, resultAssetId = '', resultVersionId }: Upload,
): Version | undefined {
  const asset = selectProjectState(state, projectId).assets.get(resultAssetId);
  return asset && findVersion(asset, resultVersionId);
}

/** The stored renditions may take minutes more, but the asset can be reviewed before that. */
function isAwaitingPreview({
  processing,
  renditions,
  thumbKey,
}: Version): boolean {
  return processing && (renditions.length === 0 || thumbKey === null);
}

/** Moves uploads from `processing` to `done` once their asset can be reviewed, or is gone. */
export class ProcessingWatcher {
  /** Uploads whose project was pulled after they completed, so that its records include them. */
  private readonly pulledIds = new Set<string>();

  constructor(
    private readonly store: UploadStore,
    private readonly sync: Sync,
  ) {}

  listProjectIds(): string[] {
    return this.listProcessing().map(({ projectId }) => projectId);
  }

  pullResults(): void {
    const unpulled = this.listProcessing().filter(
      ({ localId }) => !this.pulledIds.has(localId),
    );
    uniq(unpulled.map(({ projectId }) => projectId)).forEach(projectId =>
      this.pullProject(projectId),
    );
  }

  finishProcessedUploads(): void {
    const syncState = this.sync.store.getState();
    const changed = this.store.listUploads().flatMap((upload): Upload[] => {
      const version = findResult(syncState, upload);
      const previewError = version?.previewError ?? undefined;
      const isProcessed =
        this.pulledIds.has(upload.localId) &&
        !(version && isAwaitingPreview(version));
      // A transcode can still fail after the original has become playable.
      const isOutdated =
        upload.state === 'done' &&
        version !== undefined &&
        upload.previewError !== previewError;
      return isProcessed || isOutdated
        ? [{ ...upload, state: 'done', previewError }]
        : [];
    });
    changed.forEach(({ localId }) => this.pulledIds.delete(localId));
    this.store.saveUploads(changed);
  }

  private listProcessing(): Upload[] {
    return this.store
      .listUploads()
      .filter(({ state }) => state === 'processing');
  }

  private readonly pullProject = coalesceByKey(async (projectId: string) => {
    const uploads = this.listProcessing().filter(
      upload => upload.projectId === projectId,
    );
    await this.sync.pullProject(projectId);
    const { error } = selectProjectState(this.sync.store.getState(), projectId);
    if (!error || error.isRefusal) {
      uploads.forEach(({ localId }) => this.pulledIds.add(localId));
      this.finishProcessedUploads();
    }
  });
}
