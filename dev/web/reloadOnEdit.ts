const POLL_INTERVAL_MS = 1500;

/** The page names its scripts by content hash, so its text changes with every edit. */
async function fetchPageSource(): Promise<string | null> {
  try {
    const response = await fetch(location.pathname);
    return response.ok ? await response.text() : null;
  } catch {
    // The server is restarting.
    return null;
  }
}

export async function reloadOnEdit(): Promise<void> {
  let loadedSource = await fetchPageSource();
  const poll = async (): Promise<void> => {
    const source =
      navigator.onLine && !document.hidden ? await fetchPageSource() : null;
    loadedSource ??= source;
    if (source && source !== loadedSource) {
      location.reload();
    } else {
      setTimeout(poll, POLL_INTERVAL_MS);
    }
  };
  setTimeout(poll, POLL_INTERVAL_MS);
}
