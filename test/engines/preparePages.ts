import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

export const PAGES_DIRECTORY = resolve('node_modules/.cache/engine-pages');
const RECORDER_PATH = 'static/recordPageErrors.js';

/** Runs in the page, before its own scripts. */
function recordPageErrors() {
  const errors = (globalThis.pageErrors = []);
  addEventListener('error', event => errors.push(event.message));
  addEventListener('unhandledrejection', event =>
    errors.push(`Unhandled rejection: ${event.reason}`),
  );
  addEventListener('securitypolicyviolation', event =>
    errors.push(`${event.effectiveDirective} blocked ${event.blockedURI}`),
  );
  console.error = (...values) => errors.push(values.join(' '));
}

/**
 * A global setup: copies the release build, and adds an error recorder to its share page. WebKit's
 * driver has no console log and no init scripts.
 */
export default async function preparePages() {
  if (!process.env.SKIP_BUILD) {
    const { build } = await import('vite');
    await build({ logLevel: 'warn' });
  }
  await rm(PAGES_DIRECTORY, { recursive: true, force: true });
  await cp('dist/web', PAGES_DIRECTORY, { recursive: true });
  await writeFile(
    join(PAGES_DIRECTORY, RECORDER_PATH),
    `(${recordPageErrors})()`,
  );
  const pagePath = join(PAGES_DIRECTORY, 'share.html');
  await writeFile(
    pagePath,
    (await readFile(pagePath, 'utf8')).replace(
      '<script',
      `<script src="/app/${RECORDER_PATH}"></script><script`,
    ),
  );
}
