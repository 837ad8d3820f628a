import { beforeAll, expect, test } from 'vitest';
import { apiKeys } from '../../../server/src/features/apiKeys/tables';
import { createKey } from '../../support/scriptingSteps';
import { setUpTestServer } from '../../support/setUpTestServer';
import { readDatabaseFingerprint } from './databaseFingerprint';
import { ROUTE_CASES } from './routeCases';
import { callRoute, createScene } from './scene';

const server = setUpTestServer({ environment: { WORKER: 'off' } });

/** They name no project, so they answer a key of any scope. */
const UNSCOPED_ROUTES = [
  'GET /me',
  'GET /overview',
  'GET /projects',
  'GET /search',
  'GET /shares',
  'GET /workspaces',
  'DELETE /uploads/:id',
];

const BEARER_CASES = Object.entries(ROUTE_CASES).filter(
  ([, [names]]) => names.length > 0 && !names.includes('nobody'),
);

let scene, readOnlyKey, foreignKeys;

// One scene serves every route, since none of these keys may change it.
beforeAll(async () => {
  scene = await createScene(server);
  const { admin, workspace } = scene;
  const otherProject = await admin.post('/projects', {
    workspaceId: workspace.id,
    name: 'Showreel',
  });
  const otherWorkspace = await admin.post('/workspaces', { name: 'South' });
  readOnlyKey = await createKey(scene, { readOnly: true });
  foreignKeys = [
    await createKey(scene, { projectId: otherProject.id }),
    await createKey({ admin, workspace: otherWorkspace }),
  ];
  // Otherwise recording a use would count as a change.
  await server.db.update(apiKeys).set({ lastUsedAt: new Date('2100-01-01') });
});

test.each(BEARER_CASES)(
  "%s stays within a key's scope",
  async (route, [, buildRequest]) => {
    const request = await buildRequest(scene, scene.admin);
    const fingerprint = await readDatabaseFingerprint(server);

    const readOnlyReply = await callRoute(readOnlyKey, route, request);
    expect(readOnlyReply.status).toBeOneOf([200, 403, 404]);
    for (const key of foreignKeys) {
      const { status, body } = await callRoute(key, route, request);
      expect(status).toBeOneOf(
        UNSCOPED_ROUTES.includes(route) ? [200] : [403, 404],
      );
      expect(JSON.stringify(body)).not.toContain(scene.project.id);
    }
    expect(await readDatabaseFingerprint(server)).toEqual(fingerprint);
  },
);
