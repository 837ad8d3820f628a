import { hasPickedFiles } from '../src/device/browser/files/fileRegistry';

const CHECK_INTERVAL_MS = 60_000;

/** Bundle names contain a content hash, so an upgraded server no longer has this page's entry. */
async function isBuildReplaced(): Promise<boolean> {
  const entry = document.querySelector<HTMLScriptElement>('script[src]');
  const response = await fetch(entry?.src ?? '', {
    method: 'HEAD',
    cache: 'no-store',
  }).catch(() => null);
  return response?.status === 404;
}

/** The edit queue and drafts are stored. Forms, picked files and playback exist only in the page. */
function hasPageState(): boolean {
  const inputs = document.querySelectorAll<HTMLInputElement>(
    'textarea, input:not([type=checkbox])',
  );
  const players = document.querySelectorAll<HTMLMediaElement>('video, audio');
  return (
    hasPickedFiles() ||
    document.querySelector('[aria-modal=true]') !== null ||
    [...inputs].some(input => input.value !== '') ||
    [...players].some(player => player.played.length > 0)
  );
}

async function reloadIfReplaced(): Promise<void> {
  if ((await isBuildReplaced()) && !hasPageState()) {
    location.reload();
  }
}

/** Reloads the page once the server has another build, as soon as that loses nothing. */
export function reloadAfterUpgrade(): void {
  setInterval(reloadIfReplaced, CHECK_INTERVAL_MS);
  document.addEventListener('visibilitychange', reloadIfReplaced);
  addEventListener('vite:preloadError', reloadIfReplaced);
}
