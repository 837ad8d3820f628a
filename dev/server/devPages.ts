import { Hono } from 'hono';
import { createStaticPages } from '../../server/src/features/pages/staticPages';
import type { HttpEnvironment } from '../../server/src/platform/http/router';
import type { Mailbox } from '../mailbox';
import { createMailboxPages } from './mailboxPages';
import type { PageBuilder } from './pageBuilder';

/** The production page routes over the watched build, and the mailbox. */
export function createDevPages(
  pageBuilder: PageBuilder,
  mailbox: Mailbox,
): Hono<HttpEnvironment> {
  return new Hono<HttpEnvironment>()
    .route('/dev/mailbox', createMailboxPages(mailbox))
    .on('GET', ['/app/*', '/s/*'], async (_context, next) => {
      await pageBuilder.waitForBuild();
      await next();
    })
    .route('/', createStaticPages(pageBuilder.outputDirectory));
}
