import { difference, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createApi } from '../../../server/src/createApi';
import { deleteProject } from '../../support/projectSteps';
import { setUpTestServer } from '../../support/setUpTestServer';
import { readDatabaseFingerprint } from './databaseFingerprint';
import { EVERYONE, ROUTE_CASES } from './routeCases';
import { callRoute, createScene } from './scene';

const server = setUpTestServer({
  environment: {
    WORKER: 'off',
    IOS_APP_ID: 'ABCDE12345.com.circletake.app',
    ANDROID_CERT_SHA256: 'ab'.repeat(32),
  },
});

/** Routes for members that read nothing of a project. */
const WORKSPACE_ROUTES = [
  'POST /workspaces/:id/leave',
  'GET /uploads/:id',
  'PATCH /uploads/:id',
];
/** What an admin can still do with a deleted project. */
const DELETED_PROJECT_ROUTES = [
  'DELETE /projects/:id',
  'POST /projects/:id/restore',
  'POST /projects/:id/purge',
  'GET /projects/:id/purge-preview',
  'GET /projects/:id/share-counts',
];

function isProjectRoute(route: string, allowedNames: string[]) {
  return (
    !allowedNames.includes('outsider') &&
    !WORKSPACE_ROUTES.includes(route) &&
    (allowedNames.includes('member') || / \/(projects|shares)\/:id/.test(route))
  );
}

/** Builds each caller's request, sends it while the project is deleted, and restores the project. */
async function listStatusesWhileDeleted(
  scene,
  route: string,
  names: string[],
  buildRequest,
) {
  const requests = [];
  for (const name of names) {
    requests.push(await buildRequest(scene, scene.callers[name]));
  }
  await deleteProject(scene);
  const replies = await Promise.all(
    names.map((name, index) =>
      callRoute(scene.callers[name], route, requests[index]),
    ),
  );
  await scene.admin.post(`/projects/${scene.project.id}/restore`, {
    restoreShares: true,
  });
  return replies.map(({ status }) => status);
}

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
    // A watermark takes back all that "Allow download" gives, and uploads give nothing else.
    if (refusedNames.includes('visitor')) {
      refusedNames.push(
        ...difference(['markedVisitor', 'sender'], allowedNames),
      );
    }
    if (isProjectRoute(route, allowedNames)) {
      refusedNames.push('excludedMember');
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

    if (
      isProjectRoute(route, allowedNames) &&
      !DELETED_PROJECT_ROUTES.includes(route)
    ) {
      expect(
        await listStatusesWhileDeleted(
          scene,
          route,
          allowedNames,
          buildRequest,
        ),
      ).toEqual(allowedNames.map(() => expect.toBeOneOf([401, 404])));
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
