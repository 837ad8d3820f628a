import type { ReactNode } from 'react';
import type { Device } from '../shared/device/device';
import { DeviceShell } from './DeviceShell';
import { EntryStack } from './navigation/EntryStack';

export function Circletake({ device }: { device: Device }): ReactNode {
  return (
    <DeviceShell device={device}>
      <EntryStack />
    </DeviceShell>
  );
}
