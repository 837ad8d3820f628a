import { createBlobUtilModule } from '../support/blobUtilModule';
import { createNotifeeModule } from '../support/nativeModules';

/** A new launch of the phone's file adapters, over the libraries' real JavaScript and replayed native modules. */
export function launchFileServices({
  os = 'ios',
  version = 34,
  disk = undefined,
} = {}) {
  jest.resetModules();
  const {
    NativeModules,
    Platform,
    DeviceEventEmitter,
    AppState,
  } = require('react-native');
  Platform.OS = os;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  AppState.currentState = 'active';
  const native = {
    ReactNativeBlobUtil: createBlobUtilModule(disk),
    ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
    RNDocumentPicker: {
      pick: jest.fn(),
      keepLocalCopy: jest.fn(),
      pickDirectory: jest.fn(),
      releaseSecureAccess: jest.fn(),
    },
    RNPermissions: { request: jest.fn(async () => 'granted') },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: jest.fn(async () => ({ success: true, message: '' })),
    },
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    NotifeeApiModule: createNotifeeModule(),
    UploadWakeLock: { acquireLock: jest.fn(), releaseLock: jest.fn() },
  };
  Object.assign(NativeModules, native);
  const files = require('../../../src/device/phone/files').fileServices;
  const blobUtil = native.ReactNativeBlobUtil;

  const replyFromLibrary = response =>
    native.ImagePicker.launchImageLibrary.mockImplementationOnce(
      (_options, callback) => callback(response),
    );

  return {
    files,
    native,
    blobUtil,
    disk: blobUtil.disk,
    AppState,
    replyFromLibrary,
    emitEvent: (name, event) => DeviceEventEmitter.emit(name, event),
    /** Picks a video with these contents from the library. */
    async pickVideo(contents = 'frames', fileName = 'Cut.mov') {
      blobUtil.disk.set(`/container/tmp/${fileName}`, Buffer.from(contents));
      const uri = `file:///container/tmp/${encodeURIComponent(fileName)}`;
      replyFromLibrary({
        assets: [{ uri, fileName, type: 'video/quicktime' }],
      });
      return (await files.pickFiles('library', {})).files[0];
    },
  };
}
