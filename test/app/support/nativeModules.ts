import { DeviceEventEmitter } from 'react-native';

// The native halves of libraries, in memory. Assign one to `NativeModules` before the library loads.

export function createKeychainModule() {
  const entries = new Map<string, object>();
  return {
    entries,
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, username, password) => {
        // iOS deletes the old entry before it inserts the new one.
        entries.delete(service);
        await new Promise(resolve => setImmediate(resolve));
        entries.set(service, { service, username, password });
        return { service, storage: 'keychain' };
      },
    ),
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => entries.get(service) ?? false,
    ),
    resetGenericPasswordForOptions: async ({ service }) => {
      entries.delete(service);
      return true;
    },
  };
}

export function createAsyncStorageModule() {
  const databases = new Map<string, Map<string, string>>();
  const openDatabase = name =>
    databases.get(name) ?? databases.set(name, new Map()).get(name);
  return {
    databases,
    getKeys: async name => [...openDatabase(name).keys()],
    getValues: async (name, keys) =>
      keys.map(key => ({ key, value: openDatabase(name).get(key) ?? null })),
    setValues: jest.fn(async (name, entries) => {
      entries.forEach(({ key, value }) => openDatabase(name).set(key, value));
      return entries;
    }),
    removeValues: async (name, keys) =>
      keys.forEach(key => openDatabase(name).delete(key)),
  };
}

export function createNetInfoModule() {
  let state: object = { type: 'wifi', isConnected: true, details: {} };
  return {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => state,
    emitState(nextState: object) {
      state = nextState;
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    },
  };
}

export function createFastImageModule() {
  return {
    clearMemoryCache: jest.fn(async () => {}),
    clearDiskCache: jest.fn(async () => {}),
  };
}

export function createNotifeeModule() {
  return {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    cancelDisplayedNotifications: async () => {},
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
    stopForegroundService: jest.fn(async () => {}),
  };
}
