import { cloneDeep, isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_JSON_BODY_BYTES } from '../../../domain/limits';
import { setUpTestServer } from '../../support/setUpTestServer';
import { readDatabaseFingerprint } from './databaseFingerprint';
import { ROUTE_CASES } from './routeCases';
import { buildRoutePath, callRoute, createScene } from './scene';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const RUNS_PER_ROUTE = Number(process.env.FUZZ_RUNS ?? 15);

const malformedValue = fc.oneof(
  fc.constantFrom(
    null,
    undefined,
    '',
    ' ',
    '\0',
    'a\ud800',
    '%',
    "'; --",
    'x'.repeat(3000),
    '🎬'.repeat(300),
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e300,
    true,
    [],
    [null],
    {},
    { constructor: 1 },
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30T00:00:00Z',
    '00000000-0000-0000-0000-000000000000',
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

const MALFORMED_BODIES = [
  '',
  '{"name":',
  '[]',
  'null',
  JSON.stringify({ text: 'x'.repeat(MAX_JSON_BODY_BYTES) }),
];

function listValuePaths(value, prefix = []) {
  const entries =
    isPlainObject(value) || Array.isArray(value) ? Object.entries(value) : [];
  return entries
    .filter(([, child]) => child !== undefined)
    .flatMap(([key, child]) => [
      [...prefix, key],
      ...listValuePaths(child, [...prefix, key]),
    ]);
}

async function expectCleanRefusal({ status, body }, fingerprint) {
  expect(Math.floor(status / 100)).toBe(4);
  expect(body).toEqual({
    code: expect.stringMatching(/^[a-z_]+$/),
    message: expect.stringMatching(/\w/),
  });
  expect(await readDatabaseFingerprint(server)).toEqual(fingerprint);
}

const casesWithInput = Object.entries(ROUTE_CASES).filter(
  ([, [, buildRequest]]) => buildRequest.name !== 'buildEmptyRequest',
);

describe.each(casesWithInput)('%s', (route, [, buildRequest]) => {
  test('a corrupted request either is still valid, or is refused and changes nothing', async () => {
    const scene = await createScene(server);
    const validRequest = await buildRequest(scene, scene.admin);
    const paths = listValuePaths(validRequest).filter(
      path => path.join() !== 'query',
    );

    if (isPlainObject(validRequest.body)) {
      const fingerprint = await readDatabaseFingerprint(server);
      for (const text of MALFORMED_BODIES) {
        const reply = await scene.admin.send(
          route.split(' ')[0],
          buildRoutePath(route, validRequest),
          Buffer.from(text),
          {
            'Content-Type': 'application/json',
          },
        );
        await expectCleanRefusal(reply, fingerprint);
      }
    }

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...paths),
        malformedValue,
        async (path, value) => {
          const fingerprint = await readDatabaseFingerprint(server);
          const replacement =
            path[0] === 'body' || typeof value === 'string'
              ? value
              : JSON.stringify(value);
          const reply = await callRoute(
            scene.admin,
            route,
            set(cloneDeep(validRequest), path, replacement),
          );
          if (reply.status !== 200) {
            await expectCleanRefusal(reply, fingerprint);
          }
        },
      ),
      { seed: 20270108, numRuns: RUNS_PER_ROUTE, endOnFailure: true },
    );
  });
});
