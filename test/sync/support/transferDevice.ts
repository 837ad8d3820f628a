import { onTestFinished } from 'vitest';
import { OfflineLibrary } from '../../../src/features/transfers/offline/offlineLibrary';
import { UploadQueue } from '../../../src/features/transfers/queue/uploadQueue';
import { startTestDevice } from './testDevice';

/** Resolves with the first truthy result of `select`. It uses no timer, so it works on a fake clock. */
export function waitForState(store, select) {
  return new Promise<any>(resolve => {
    const checkState = () => {
      const result = select(store.getState());
      if (result) {
        unsubscribe();
        resolve(result);
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** A test device with the real upload queue and offline library. Uploads go to the root of `project`. */
export async function startTransferDevice(user, project) {
  const device = await startTestDevice(user);

  async function launchTransfers() {
    const dependencies = { ...device };
    const queue = new UploadQueue(dependencies);
    const library = new OfflineLibrary(dependencies);
    await Promise.all([queue.start(), library.start(user.session.mediaGrant)]);
    return { queue, library };
  }

  const app = Object.assign(device, await launchTransfers(), {
    listUploads: () => [...app.queue.state.getState().uploads.values()],
    listLocalIds: () => [...app.queue.state.getState().uploads.keys()],
    waitForUpload: isExpected =>
      waitForState(app.queue.state, () => app.listUploads().find(isExpected)),
    enqueueFiles: (contents: Buffer[], destination = {}) =>
      app.queue.enqueueUploads(
        contents.map((bytes, index) => ({
          file: device.files.addFile(`Take ${index + 1}.bin`, bytes),
          projectId: project.id,
          folderId: project.rootFolderId,
          ...destination,
        })),
      ),
    stopTransfers() {
      app.queue.stop();
      app.library.stop();
    },
    async restartApp() {
      app.stopTransfers();
      await device.restart();
      Object.assign(app, await launchTransfers());
    },
  });
  onTestFinished(() => app.stopTransfers());
  return app;
}

export const isDone = ({ state }) => state === 'done';
export const isFailed = ({ state }) => state === 'failed';
