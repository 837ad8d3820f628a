import { Linking, Platform } from 'react-native';
import type { FileServices } from '../../shared/device/files';
import { saveFile, shareFile } from './files/fileExports';
import { pickFiles } from './files/filePicker';
import { downloadFile, sendFile } from './files/fileTransfers';
import { pickFolder } from './files/folderPicker';
import {
  getPreviewUri,
  hasFile,
  hashFile,
  hashText,
  releaseFile,
  retainFile,
  sliceFile,
} from './files/localFiles';
import { mediaStore } from './files/mediaStore';
import { setUploadActivity, watchSuspension } from './files/uploadActivity';
import { keepScreenAwake } from './keepScreenAwake';

// Before this level, writing to Downloads needs a storage permission; the share sheet needs none.
const SCOPED_STORAGE_API_LEVEL = 29;
const hasDownloadsCollection =
  Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL;

export const fileServices: FileServices = {
  pickFiles,
  pickFolder: Platform.OS === 'ios' ? pickFolder : undefined,
  openPermissionSettings: () => Linking.openSettings(),
  hasFile,
  retainFile,
  releaseFile,
  sliceFile,
  hashFile,
  hashText,
  sendFile,
  getPreviewUri,
  downloadFile,
  saveFile: hasDownloadsCollection ? saveFile : undefined,
  shareFile,
  mediaStore,
  setUploadActivity,
  keepScreenAwake,
  watchSuspension,
};
