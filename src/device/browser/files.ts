import type { FileServices, UploadActivity } from '../../shared/device/files';
import { watchFileDrops } from './files/fileDrops';
import { pickFiles, pickFolder } from './files/filePicker';
import { getPreviewUri } from './files/filePreviews';
import {
  hasFile,
  hashFile,
  hashText,
  releaseFile,
  sliceFile,
} from './files/fileRegistry';
import {
  delegateDownload,
  downloadFile,
  saveFile,
  sendFile,
} from './files/fileTransfers';
import { mediaStore } from './files/mediaStore';

function confirmUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

function setUploadActivity(activity: UploadActivity | null): void {
  if (activity) {
    addEventListener('beforeunload', confirmUnload);
  } else {
    removeEventListener('beforeunload', confirmUnload);
  }
}

export const fileServices: FileServices = {
  pickFiles,
  pickFolder,
  watchFileDrops,
  hasFile,
  // A page keeps a file only by copying it, so the queue asks for it again after a reload.
  retainFile: async file => file,
  releaseFile,
  sliceFile,
  hashFile,
  hashText,
  sendFile,
  getPreviewUri,
  downloadFile,
  delegateDownload,
  saveFile,
  mediaStore,
  setUploadActivity,
};
