import { act, render } from '@testing-library/react-native';
import { Image } from 'react-native';
import { DeviceShell } from '../../../src/app/DeviceShell';
import { inputServices } from '../../../src/device/phone/input';
import {
  createMemoryPreferenceStorage,
  createMemoryRecordStore,
  createMemoryTokenStore,
} from '../../support/memoryStores';

/** A device with in-memory storage. Pass the services that the component under test calls. */
export function createTestDevice(overrides = {}) {
  return {
    ...inputServices,
    appVersion: '1.0.0',
    defaultServerUrl: 'https://review.example.com',
    canChangeServer: true,
    tokens: createMemoryTokenStore(),
    preferences: createMemoryPreferenceStorage(),
    records: createMemoryRecordStore(),
    CachedImage: ({ uri, ...props }) => <Image source={{ uri }} {...props} />,
    preloadImages: jest.fn(),
    clearImageCache: jest.fn(),
    copyText: jest.fn(),
    watchNetwork: () => () => {},
    ...overrides,
  };
}

export async function renderInShell(element, device = createTestDevice()) {
  const result = render(element, {
    wrapper: ({ children }) => (
      <DeviceShell device={device}>{children}</DeviceShell>
    ),
  });
  // The shell renders its children once the stored state has loaded.
  await act(async () => {});
  return { ...result, device };
}
