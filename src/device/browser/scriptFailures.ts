/** The returned function reloads the page if a dynamic import has failed, since `lazy` and Chromium keep the failure. */
export function createScriptRecovery(): () => void {
  let hasFailedImport = false;
  addEventListener('vite:preloadError', () => {
    hasFailedImport = true;
  });
  return () => {
    if (hasFailedImport) {
      location.reload();
    }
  };
}
