import { buildEntry } from '../../e2e/support/buildPages';

/** Playwright's global setup for the captures. */
export default function buildScreenPages() {
  return buildEntry('test/screens/entry');
}
