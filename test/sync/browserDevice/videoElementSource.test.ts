import { EventEmitter } from 'node:events';
import { afterEach, expect, test, vi } from 'vitest';
import { VideoElementSource } from '../../../src/device/browser/videoElementSource';

afterEach(() => vi.unstubAllGlobals());

test.each([
  ['WebKitGTK', 'loadeddata', 'X11; Linux x86_64'],
  ['Safari', 'loadedmetadata', 'Macintosh'],
])(
  'in %s, a stream accepts seeks from %s',
  async (_name, expectedEvent, userAgent) => {
    vi.stubGlobal('window', { MediaSource: class {} });
    vi.stubGlobal('navigator', { vendor: 'Apple Computer, Inc.', userAgent });
    const video = Object.assign(new EventEmitter(), {
      addEventListener: EventEmitter.prototype.on,
      removeAttribute: vi.fn(),
      load: vi.fn(),
    });
    const eventTypes = [];
    const source = new VideoElementSource(
      video,
      { uri: 'index.m3u8' },
      ({ type }) => eventTypes.push(type),
    );
    const loadingEvent = ['loadedmetadata', 'loadeddata'].find(name => {
      video.emit(name);
      return eventTypes.includes('loaded');
    });
    source.close();
    await vi.dynamicImportSettled();
    expect(loadingEvent).toBe(expectedEvent);
  },
);
