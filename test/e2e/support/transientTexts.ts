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

/**
 * Timers with one of `durationsMs` that the page starts from now on never fire, so the state that
 * they end stays. Returns the function that lets later timers fire again.
 */
export async function dropTimers(page: Page, ...durationsMs: number[]) {
  const original = await page.evaluateHandle(droppedDelaysMs => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (
        callback: TimerHandler,
        delayMs: number,
        ...args: unknown[]
      ) =>
        droppedDelaysMs.includes(delayMs)
          ? 0
          : startTimer(callback, delayMs, ...args),
    });
    return startTimer;
  }, durationsMs);
  return () =>
    original.evaluate(startTimer => {
      window.setTimeout = startTimer;
    });
}
