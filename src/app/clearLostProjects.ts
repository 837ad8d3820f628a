import type { DraftStore } from '../features/comments/drafts/draftStore';
import { getRecentTagsKey } from '../features/fields/hooks/useRecentTags';
import type { UploadQueue } from '../features/transfers/queue/uploadQueue';
import type { Device } from '../shared/device/device';
import type { PreferenceStore } from '../shared/preferences/preferenceStore';

interface AccountStores {
  device: Pick<Device, 'notifier' | 'releaseFile'>;
  storageScope: string;
  preferences: PreferenceStore;
  drafts: DraftStore;
  uploadQueue: UploadQueue;
}

/** One store's failure does not stop the others. */
export async function clearLostProjects(
  { device, storageScope, preferences, drafts, uploadQueue }: AccountStores,
  projectIds: string[],
): Promise<void> {
  await Promise.allSettled([
    device.notifier.clearNotifications(),
    drafts.discardProjectDrafts(projectIds, file => device.releaseFile(file)),
    uploadQueue.clearAcceptedUploads(projectIds),
    ...projectIds.map(id =>
      preferences.writeValue(getRecentTagsKey(storageScope, id), null),
    ),
  ]);
}
