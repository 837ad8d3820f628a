import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { preventGestureFlings } from './preventGestureFlings';
import { reloadAfterUpgrade } from './reloadAfterUpgrade';
import './page.css';

export function renderPage(content: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no #root element');
  }
  preventGestureFlings();
  reloadAfterUpgrade();
  createRoot(container).render(content);
}
