import { useEffect } from 'react';
import { useDevice } from '../../../shared/device/device';

/** A download cannot resume, so a locked screen would make it start again. */
export function useKeepScreenAwake(isActive: boolean): void {
  const { keepScreenAwake } = useDevice();
  useEffect(() => {
    if (isActive) {
      return keepScreenAwake?.();
    }
  }, [isActive, keepScreenAwake]);
}
