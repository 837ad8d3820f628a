import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Device } from '../shared/device/device';
import { AdaptivePanel } from '../shared/ui/AdaptivePanel';
import { SheetPanelContext } from '../shared/ui/Sheet';
import { DeviceProviders } from './DeviceProviders';

/** Adds gestures and the sheets' panel, which the share page loads after its first script. */
export function DeviceShell({
  device,
  children,
}: {
  device: Device;
  children: ReactNode;
}): ReactNode {
  return (
    <GestureHandlerRootView>
      <SheetPanelContext value={{ Panel: AdaptivePanel }}>
        <DeviceProviders device={device}>{children}</DeviceProviders>
      </SheetPanelContext>
    </GestureHandlerRootView>
  );
}
