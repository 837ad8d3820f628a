import type { FileServices } from '../../shared/device/files';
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
import { keepScreenAwake } from './files/keepScreenAwake';
import { mediaStore } from './files/mediaStore';
import { setUploadActivity } from './files/uploadActivity';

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
  keepScreenAwake,
};
