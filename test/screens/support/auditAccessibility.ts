import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { uniq } from 'es-toolkit';
import { getDevToolsSession } from '../../support/layout/screenSizes';

const AXE_URL = new URL(import.meta.resolve('axe-core/axe.min.js'));

/** Runs in the page. An open sheet is audited alone. */
async function runAxe(): Promise<string[]> {
  const { violations } = await globalThis.axe.run(
    [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document,
    {
      reporter: 'no-passes',
      selectors: false,
      // Slow, and its findings are only moderate.
      rules: { region: { enabled: false } },
    },
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export async function listSeriousViolations(page: Page) {
  if (await page.evaluate(() => !globalThis.axe)) {
    const session = await getDevToolsSession(page);
    await session.send('Runtime.evaluate', {
      expression: await readFile(AXE_URL, 'utf8'),
    });
  }
  return uniq(
    (await page.evaluate(runAxe)).map(violation =>
      violation.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200),
    ),
  );
}
