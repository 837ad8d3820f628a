import type { ComponentType } from 'react';
import type { View } from 'react-native';
import { createRequiredContext } from '../createRequiredContext';
import type { CommentServices } from './comments';
import type { DateServices } from './dates';
import type { FileServices } from './files';
import type { InputServices } from './input';
import type { PreferenceStorage, TokenStore } from './keyValueStores';
import type { NotificationServices } from './notifications';
import type { PlaybackServices } from './playback';
import type { RecordStore } from './recordStore';
import type { SharingServices } from './sharing';

export interface CachedImageProps {
  uri: string;
  resizeMode: 'cover' | 'contain' | 'stretch';
  onLoad?: () => void;
  onError?: () => void;
}

export interface ImageServices {
  /** Fills its parent. Never shows the previous `uri` while the next one loads. */
  CachedImage: ComponentType<CachedImageProps>;
  clearImageCache(): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Everything that differs between a phone and a browser. Each entry point builds one. */
export interface Device
  extends
    ImageServices,
    CommentServices,
    DateServices,
    FileServices,
    InputServices,
    NotificationServices,
    PlaybackServices,
    SharingServices {
  appVersion: string;
  /** Empty when the build names no server. */
  defaultServerUrl: string;
  canChangeServer: boolean;
  tokens: TokenStore;
  preferences: PreferenceStorage;
  records: RecordStore;
  crashReporter?: CrashReporter;
  /** Stops touch scrolling inside `view` while `isBlocked`. On a phone an active gesture does this itself. */
  blockTouchScroll?(view: View, isBlocked: () => boolean): () => void;
  /** Loads the server's current build. Absent where the app is installed. */
  reloadPage?(): void;
  /** Reloads the page if one of its scripts failed to load. Absent where the app is installed. */
  recoverFailedScripts?(): void;
  copyText(text: string): Promise<void>;
  /** Reports changes of the network link, not of the server. Returns the unsubscribe function. */
  watchNetwork(listener: (isConnected: boolean) => void): () => void;
}

export const [DeviceContext, useDevice] =
  createRequiredContext<Device>('DeviceContext');
