/** Holds a screen wake lock until the returned function is called. */
export function keepScreenAwake(): () => void {
  let pendingLock: Promise<WakeLockSentinel | null> | undefined;

  const releaseLock = (): void => {
    pendingLock?.then(lock => lock?.release());
  };
  // Pages served over plain HTTP lack the API. A hidden page or a low battery gets a refusal.
  const requestLock = (): void => {
    releaseLock();
    pendingLock = navigator.wakeLock?.request('screen').catch(() => null);
  };

  requestLock();
  // The browser releases the lock whenever the page is hidden.
  document.addEventListener('visibilitychange', requestLock);
  return () => {
    document.removeEventListener('visibilitychange', requestLock);
    releaseLock();
  };
}
