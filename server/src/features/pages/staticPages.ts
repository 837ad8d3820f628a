import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';
import type { HttpEnvironment } from '../../platform/http/router';
import { renderSharePage } from './sharePage';

const PAGE_POLICY = [
  "default-src 'self'",
  // Skia and the hash library are WebAssembly; react-native-web writes its styles at run time.
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "media-src 'self' blob:",
  "connect-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'self'",
].join('; ');

const setPageHeaders = createMiddleware(async (context, next) => {
  context.header('Content-Security-Policy', PAGE_POLICY);
  context.header('Cache-Control', 'no-cache');
  await next();
});

// Bundle file names contain a content hash.
const setImmutableCaching = createMiddleware(async (context, next) => {
  await next();
  if (context.res.ok) {
    context.header('Cache-Control', 'public, max-age=31536000, immutable');
  }
});

/** Serves the browser build in `root`: the app under `/app`, and the share page. */
export function createStaticPages(root: string): Hono<HttpEnvironment> {
  const serveBundleFile = serveStatic({
    root,
    rewriteRequestPath: path => path.slice('/app'.length),
    precompressed: true,
  });
  return new Hono<HttpEnvironment>()
    .get('/', context => context.redirect('/app'))
    .get('/app/static/*', setImmutableCaching, serveBundleFile, context =>
      context.notFound(),
    )
    .get(
      '/app/*',
      setPageHeaders,
      serveBundleFile,
      serveStatic({ root, path: 'index.html' }),
    )
    .on('GET', ['/s/:token', '/s/:token/'], setPageHeaders, async context => {
      const template = await readFile(join(root, 'share.html'), 'utf8');
      const token = context.req.param('token');
      return context.html(
        await renderSharePage(context.var.services, template, token),
      );
    });
}
