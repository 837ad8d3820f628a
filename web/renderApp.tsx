import { Circletake } from '../src/app/Circletake';
import type { Device } from '../src/shared/device/device';
import { renderPage } from './renderPage';

export function renderApp(device: Device): void {
  renderPage(<Circletake device={device} />);
}
