import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { HttpError } from '../../platform/http/errors';
import { createRouter, describeReply } from '../../platform/http/router';
import { NO_TOKEN } from '../access/routeRules';

const ANDROID_PACKAGE_NAME = 'com.circletake.app';
// AndroidManifest.xml lists the same paths.
const LINK_PATHS = ['/app', '/app/*', '/s/*'];

/** Android expects `AB:CD:…`, while `apksigner` prints `abcd…`. */
function formatFingerprint(fingerprint: string): string {
  return fingerprint
    .replaceAll(':', '')
    .toUpperCase()
    .replace(/..(?!$)/g, '$&:');
}

export const appLinkRoutes = createRouter();

appLinkRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: "Let the iOS app open this server's links",
    responses: describeReply(z.object({ applinks: z.looseObject({}) })),
  }),
  context => {
    const { IOS_APP_ID } = context.var.services.settings;
    if (!IOS_APP_ID) {
      throw new HttpError(404, 'not_found', 'IOS_APP_ID is not set.');
    }
    const components = LINK_PATHS.map(path => ({ '/': path }));
    return context.json(
      { applinks: { details: [{ appIDs: [IOS_APP_ID], components }] } },
      200,
    );
  },
);

appLinkRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: "Let the Android app open this server's links",
    responses: describeReply(z.array(z.looseObject({}))),
  }),
  context => {
    const { ANDROID_CERT_SHA256 } = context.var.services.settings;
    if (ANDROID_CERT_SHA256.length === 0) {
      throw new HttpError(404, 'not_found', 'ANDROID_CERT_SHA256 is not set.');
    }
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256.map(formatFingerprint),
      },
    };
    return context.json([statement], 200);
  },
);
