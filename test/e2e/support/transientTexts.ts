import type { Page } from '@playwright/test';

/**
 * For toasts and banners, which hide on a timer. The returned function lists every text that
 * `selector` has shown since this call.
 */
export async function recordTexts(page: Page, selector: string) {
  const recording = await page.evaluateHandle(watchedSelector => {
    const texts = new Set<string>();
    new MutationObserver(() =>
      document
        .querySelectorAll(watchedSelector)
        .forEach(element => texts.add(element.textContent)),
    ).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  }, selector);
  return () => recording.evaluate(texts => [...texts]);
}

export function recordToasts(page: Page) {
  return recordTexts(page, '[role=status]');
}

/** Timers of `durationMs` that the page starts from now on never fire, so the state that they end stays. */
export async function dropTimers(page: Page, durationMs: number) {
  await page.evaluate(droppedDelayMs => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback, delayMs, ...args) =>
        delayMs === droppedDelayMs ? 0 : startTimer(callback, delayMs, ...args),
    });
  }, durationMs);
}
