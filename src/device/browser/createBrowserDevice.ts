import { Clipboard } from 'react-native';
import { version } from '../../../package.json';
import type { Device } from '../../shared/device/device';
import { commentServices } from './comments';
import { dateServices } from './dates';
import { fileServices } from './files';
import { createImageServices } from './images';
import { createIndexedDbRecordStore } from './indexedDbRecordStore';
import { createInputServices } from './input';
import { notificationServices } from './notifications';
import { playbackServices } from './playback';
import { createScriptRecovery } from './scriptFailures';
import { sharingServices } from './sharing';
import { sitePreferenceStorage, siteTokenStore } from './siteStorage';
import { blockTouchScroll } from './touchScroll';
import { fillVideoPoolOnGesture } from './videoElementPool';

function watchNetwork(listener: (isConnected: boolean) => void): () => void {
  const subscription = new AbortController();
  const { signal } = subscription;
  addEventListener('online', () => listener(true), { signal });
  addEventListener('offline', () => listener(false), { signal });
  return () => subscription.abort();
}

export function createBrowserDevice(): Device {
  fillVideoPoolOnGesture();
  return {
    ...commentServices,
    ...dateServices,
    ...fileServices,
    ...createImageServices(),
    ...createInputServices(),
    ...notificationServices,
    ...playbackServices,
    ...sharingServices,
    appVersion: version,
    defaultServerUrl: location.origin,
    canChangeServer: false,
    tokens: siteTokenStore,
    preferences: sitePreferenceStorage,
    records: createIndexedDbRecordStore(),
    // Unlike navigator.clipboard, react-native-web's Clipboard also works over plain HTTP.
    copyText: async text => Clipboard.setString(text),
    reloadPage: () => location.reload(),
    recoverFailedScripts: createScriptRecovery(),
    watchNetwork,
    blockTouchScroll,
  };
}
