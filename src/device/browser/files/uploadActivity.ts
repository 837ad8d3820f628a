import type { UploadActivity } from '../../../shared/device/files';
import { keepScreenAwake } from './keepScreenAwake';

let releaseScreen: (() => void) | undefined;

function confirmUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

export function setUploadActivity(activity: UploadActivity | null): void {
  if (activity) {
    addEventListener('beforeunload', confirmUnload);
  } else {
    removeEventListener('beforeunload', confirmUnload);
  }
  if (activity && !activity.isPaused) {
    // A phone suspends the page when its screen locks.
    releaseScreen ??= keepScreenAwake();
  } else {
    releaseScreen?.();
    releaseScreen = undefined;
  }
}
