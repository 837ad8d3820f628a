import { DEMO_PASSWORD, DEMO_USERS } from '../demo/demoUsers';
import styles from './frames.css?inline';

const FRAME_LABELS = {
  phone: 'Phone',
  'phone-landscape': 'Phone, landscape',
  tablet: 'Tablet',
  'tablet-portrait': 'Tablet, portrait',
  window: 'No frame',
};
const STORAGE_KEY = 'circletake.dev.frame';
const ADDRESS_SYNC_INTERVAL_MS = 200;

/** False on phones and tablets, real or emulated, and inside the frame itself. */
export function isWideDesktopWindow(): boolean {
  return (
    window.self === window.top &&
    matchMedia('(pointer: fine) and (min-width: 1200px)').matches
  );
}

function renderSidebar(selectedFrame: string): string {
  const choices = Object.entries(FRAME_LABELS).map(
    ([frame, label]) =>
      `<label><input type="radio" name="frame" value="${frame}" ${frame === selectedFrame ? 'checked' : ''}>${label}</label>`,
  );
  const logins = Object.entries(DEMO_USERS).map(
    ([role, { email }]) => `<dt>${role}</dt><dd>${email}</dd>`,
  );
  return `<aside>
    <h1><img src="/app/icon.svg" alt="">Circletake</h1>
    <fieldset><legend>Frame</legend>${choices.join('')}</fieldset>
    <h2>Test logins</h2>
    <dl>${logins.join('')}<dt>password</dt><dd>${DEMO_PASSWORD}</dd></dl>
    <a href="/dev/mailbox" target="_blank">Open the mailbox</a>
  </aside>`;
}

/** Shows this same address in an iframe the size of a phone or tablet. */
export function renderFrames(): void {
  const selectedFrame = localStorage.getItem(STORAGE_KEY) ?? 'phone';
  const iframe = document.createElement('iframe');
  iframe.title = 'Circletake';
  iframe.allow = 'autoplay; clipboard-write; fullscreen';
  iframe.className = selectedFrame;
  iframe.src = location.href;

  document.body.innerHTML = `<style>${styles}</style>${renderSidebar(selectedFrame)}`;
  document.body.appendChild(document.createElement('main')).append(iframe);
  document.body.addEventListener('change', ({ target }) => {
    if (target instanceof HTMLInputElement) {
      iframe.className = target.value;
      localStorage.setItem(STORAGE_KEY, target.value);
    }
  });

  // Keeps reloads and copied links on the framed screen. `pushState` fires no event to listen for.
  setInterval(() => {
    const page = iframe.contentDocument;
    if (page?.location.origin === location.origin) {
      document.title = page.title;
      if (page.location.href !== location.href) {
        history.replaceState(null, '', page.location.href);
      }
    }
  }, ADDRESS_SYNC_INTERVAL_MS);
}
