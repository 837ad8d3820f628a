import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { prioritizeUsers } from '../../../server/src/features/access/prioritizeUsers';
import {
  createAccessToken,
  createMediaGrant,
  createVisitToken,
} from '../../../server/src/features/access/tokens';
import { SYSTEM_CLOCK } from '../../../server/src/platform/services';
import { getMediaPath } from '../../support/mediaPaths';

const services = { settings: { SECRET: 'secret' }, clock: SYSTEM_CLOCK };

/** Sends the requests at once, and returns their indices in the order in which they were handled. */
async function listHandlingOrder(requests) {
  const indices = [];
  const app = new Hono().use(prioritizeUsers).get('*', context => {
    indices.push(Number(context.req.query('index')));
    return context.body(null);
  });
  await Promise.all(
    requests.map(({ path = '/overview', token }, index) =>
      app.request(`${path}?index=${index}`, {
        headers: token && { Authorization: `Bearer ${token}` },
      }),
    ),
  );
  return indices;
}

test("a user's API request overtakes those of guests", async () => {
  const guest = { token: createVisitToken(services, 'visit') };
  const user = { token: await createAccessToken(services, 'session') };
  expect(await listHandlingOrder([guest, guest, user])).toEqual([2, 0, 1]);
});

test("a user's media request overtakes those of guests", async () => {
  const [guest, user] = ['visitor', 'user'].map(kind => ({
    path: getMediaPath(
      { mediaGrant: createMediaGrant(services, { kind, id: '1' }) },
      'm/360p.mp4',
    ),
  }));
  expect(await listHandlingOrder([guest, guest, user])).toEqual([2, 0, 1]);
});
