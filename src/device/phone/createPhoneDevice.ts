import Clipboard from '@react-native-clipboard/clipboard';
import { getBuildNumber, getVersion, isTablet } from 'react-native-device-info';
import type Realm from 'realm';
import { defaultServerUrl } from '../../../app.json';
import type { Device } from '../../shared/device/device';
import { commentServices } from './comments';
import { createCrashReporter } from './crashReporter';
import { dateServices } from './dates';
import { fileServices } from './files';
import { watchKeys } from './hardwareKeys';
import { imageServices } from './images';
import { inputServices } from './input';
import { createKeychainTokenStore } from './keychainTokenStore';
import { watchNetwork } from './network';
import { notificationServices } from './notifications';
import { playbackServices } from './playback';
import { createPreferenceStorage } from './preferenceStorage';
import { createRealmRecordStore } from './realmRecordStore';
import { sharingServices } from './sharing';
import { TabletMultilineInput } from './TabletMultilineInput';

// It wraps the global error handler, and Android mounts the app again for each new activity.
const crashReporter = createCrashReporter();

export function createPhoneDevice(realm: Realm): Device {
  return {
    ...commentServices,
    ...dateServices,
    ...fileServices,
    ...imageServices,
    ...inputServices,
    ...notificationServices,
    ...playbackServices,
    ...sharingServices,
    MultilineInput: isTablet() ? TabletMultilineInput : undefined,
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    defaultServerUrl,
    canChangeServer: true,
    tokens: createKeychainTokenStore(),
    preferences: createPreferenceStorage(),
    records: createRealmRecordStore(realm),
    crashReporter,
    copyText: async text => Clipboard.setString(text),
    watchKeys,
    watchNetwork,
  };
}
