import { difference, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createApi } from '../../../server/src/createApi';
import { setUpTestServer } from '../../support/setUpTestServer';
import { EVERYONE, ROUTE_CASES } from './routeCases';
import { callRoute, createScene, readDatabaseFingerprint } from './scene';

const server = setUpTestServer({
  environment: {
    WORKER: 'off',
    IOS_APP_ID: 'ABCDE12345.com.circletake.app',
    ANDROID_CERT_SHA256: 'ab'.repeat(32),
  },
});

test('every route has a rule', () => {
  const routes = createApi(server.services)
    .routes.filter(({ method }) => method !== 'ALL')
    .map(({ method, path }) => `${method} ${path}`);
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(uniq(routes).sort());
});

test.each(Object.entries(ROUTE_CASES))(
  '%s admits exactly its callers',
  async (route, [allowedNames, buildRequest]) => {
    const scene = await createScene(server);

    const refusedNames = difference(EVERYONE, allowedNames);
    // A watermark takes back all that "Allow download" gives.
    if (refusedNames.includes('visitor')) {
      refusedNames.push('markedVisitor');
    }
    for (const name of refusedNames) {
      const request = await buildRequest(scene, scene.callers[name]);
      const fingerprint = await readDatabaseFingerprint(server);
      const { status } = await callRoute(scene.callers[name], route, request);
      // A wrong credential in the request body is a 400; anything else must be an access refusal.
      expect(
        allowedNames.length > 0 ? [401, 403, 404] : [400, 401, 403, 404, 410],
        name,
      ).toContain(status);
      expect(await readDatabaseFingerprint(server), name).toEqual(fingerprint);
    }

    for (const name of allowedNames) {
      const caller = scene.callers[name];
      const { status, body } = await callRoute(
        caller,
        route,
        await buildRequest(scene, caller),
      );
      expect(status, `${name}: ${body.message}`).toBe(200);
    }
  },
);
