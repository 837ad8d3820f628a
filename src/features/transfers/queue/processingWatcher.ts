import { uniq } from 'es-toolkit';
import { coalesceByKey } from '../../../../domain/coalesce';
import type { Asset } from '../../../../domain/schemas/assets';
import { selectProjectState } from '../../../sync/selectors';
import type { SyncState } from '../../../sync/state';
import type { Sync } from '../../../sync/sync';
import type { Upload } from './upload';
import type { UploadStore } from './uploadStore';

function findResult(
  state: SyncState,
  { projectId, resultAssetId = '' }: Upload,
): Asset | undefined {
  return selectProjectState(state, projectId).assets.get(resultAssetId);
}

/** Higher rungs may take minutes more, but the asset can be reviewed before that. */
function isAwaitingPreview({
  processing,
  renditions,
  thumbKey,
}: Asset): boolean {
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
    const processed = this.listProcessing().filter(upload => {
      const asset = findResult(syncState, upload);
      return (
        this.pulledIds.has(upload.localId) &&
        !(asset && isAwaitingPreview(asset))
      );
    });
    processed.forEach(({ localId }) => this.pulledIds.delete(localId));
    this.store.saveUploads(
      processed.map(upload => ({ ...upload, state: 'done' })),
    );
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
