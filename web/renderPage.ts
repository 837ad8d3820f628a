import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { z } from 'zod';
import { fitPageAboveKeyboard } from './fitPageAboveKeyboard';
import { preventGestureFlings } from './preventGestureFlings';
import { reloadAfterUpgrade } from './reloadAfterUpgrade';
import './page.css';

export function renderPage(content: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no #root element');
  }
  // Zod otherwise probes for `eval`, which violates the Content Security Policy.
  z.config({ jitless: true });
  fitPageAboveKeyboard();
  preventGestureFlings();
  reloadAfterUpgrade();
  createRoot(container).render(content);
}
