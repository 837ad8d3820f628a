import { useEffect, useState } from 'react';
import { useDevice } from '../../../shared/device/device';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';

export interface FullScreen {
  isFullScreen: boolean;
  toggleFullScreen: () => void;
}

/** Full screen ends when `isActive` turns false, so that another screen gets its bars back. */
export function useFullScreen(isActive: boolean): FullScreen {
  const { enterFullScreen } = useDevice();
  const [isFullScreen, setIsFullScreen] = useState(false);
  if (isFullScreen && !isActive) {
    setIsFullScreen(false);
  }

  useEffect(() => {
    if (isFullScreen) {
      return enterFullScreen(() => setIsFullScreen(false));
    }
  }, [isFullScreen, enterFullScreen]);
  useHardwareBack(isFullScreen, () => setIsFullScreen(false));

  return {
    isFullScreen,
    toggleFullScreen: () => setIsFullScreen(!isFullScreen),
  };
}
