import { createRoot } from 'react-dom/client';
import { Circletake } from '../src/app/Circletake';
import type { Device } from '../src/shared/device/device';
import './page.css';

export function renderApp(device: Device): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no #root element');
  }
  createRoot(container).render(<Circletake device={device} />);
}
