import { createBrowserDevice } from '../../../src/device/browser/createBrowserDevice';
import type { Device } from '../../../src/shared/device/device';
import { SampleWebPage } from './SampleWebPage';

const { notifier, pickFiles, records, tokens } = createBrowserDevice();

/** Parts of a phone's Device, for the states that a browser's never reaches. */
export const STAND_INS = {
  noDefaultServer: { canChangeServer: true, defaultServerUrl: '' },
  deniedPickers: {
    pickFiles: async source => ({
      files: [],
      problem: source === 'library' ? 'libraryDenied' : 'cameraDenied',
    }),
    openPermissionSettings: async () => {},
  },
  camera: {
    pickFiles: async (source, options) => {
      const { files } = await pickFiles(source, options);
      return { files: files.map(file => ({ ...file, isOnlyCopy: true })) };
    },
  },
  shareSheet: { shareFile: async () => {}, shareLink: async () => {} },
  webView: { linkViewer: { kind: 'embedded', WebPage: SampleWebPage } },
  noPushGateway: { pushGateway: undefined },
  deniedNotifications: {
    notifier: {
      ...notifier,
      permission: {
        isGranted: async () => false,
        requestPermission: async () => false,
        openSettings: async () => {},
      },
    },
  },
  lockedKeychain: {
    tokens: {
      ...tokens,
      readTokens: () => Promise.reject(new Error('The keychain is locked')),
    },
  },
  stalledRecordStore: {
    records: { ...records, readScope: () => new Promise(() => {}) },
  },
} satisfies Record<string, Partial<Device>>;

export type StandInName = keyof typeof STAND_INS;
