import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { setUploadActivity } from '../../../src/device/browser/files/uploadActivity';

const UPLOAD = { title: 'Uploading', percent: 10, isPaused: false };
let heldLocks;

const countLocks = () => heldLocks.size;

async function requestLock() {
  if (document.hidden) {
    throw new DOMException('The page is hidden', 'NotAllowedError');
  }
  const lock = { release: async () => heldLocks.delete(lock) };
  heldLocks.add(lock);
  return lock;
}

function setPageHidden(isHidden) {
  document.hidden = isHidden;
  heldLocks.clear();
  document.dispatchEvent(new Event('visibilitychange'));
}

beforeEach(() => {
  heldLocks = new Set();
  vi.stubGlobal('document', new EventTarget());
  vi.stubGlobal('navigator', { wakeLock: { request: requestLock } });
  vi.stubGlobal('addEventListener', vi.fn());
  vi.stubGlobal('removeEventListener', vi.fn());
  setUploadActivity(UPLOAD);
});

afterEach(() => {
  setUploadActivity(null);
  vi.unstubAllGlobals();
});

test('an upload holds one wake lock as it progresses', () => {
  setUploadActivity({ ...UPLOAD, percent: 20 });
  expect(countLocks()).toBe(1);
});

test('the lock is requested again when the page returns', () => {
  setPageHidden(true);
  setPageHidden(false);
  expect(countLocks()).toBe(1);
});

test('a paused upload releases the lock', async () => {
  setUploadActivity({ ...UPLOAD, isPaused: true });
  await expect.poll(countLocks).toBe(0);
});

test('a page that returns after the upload requests no lock', () => {
  setPageHidden(true);
  setUploadActivity(null);
  setPageHidden(false);
  expect(countLocks()).toBe(0);
});
