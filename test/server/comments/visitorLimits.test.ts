import { randomUUID } from 'node:crypto';
import { like } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { HOURLY_VISITOR_LIMITS } from '../../../server/src/features/access/visitorLimits';
import { rateLimits } from '../../../server/src/platform/tables';
import { sendComment } from '../../support/comments';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openNamedVisit } from '../../support/shareSteps';
import { createStudio, seedAsset, seedVisitor } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });

function sendAttachment(actor, asset) {
  const path = `/assets/${asset.id}/attachments/${randomUUID()}`;
  return actor.send('PUT', path, Buffer.from('Notes'));
}

test.each([
  ['comments', sendComment],
  ['attachments', sendAttachment],
])(
  "the hourly limit on %s covers all of one share's visitors, and nobody else",
  async (resource, sendRequest) => {
    const studio = await createStudio(server);
    const asset = await seedAsset(studio);
    const share = await createShare(studio, [asset]);
    const firstGuest = await openNamedVisit(server.anonymous, share, 'Rae');
    const secondGuest = await openNamedVisit(server.anonymous, share, 'Noor');
    const otherShareGuest = await seedVisitor(studio, [asset]);
    await sendRequest(firstGuest, asset);
    await server.db
      .update(rateLimits)
      .set({ points: HOURLY_VISITOR_LIMITS[resource].perShare - 1 })
      .where(like(rateLimits.key, `per-share-${resource}%`));

    const statuses = [];
    for (const actor of [
      firstGuest,
      secondGuest,
      otherShareGuest,
      studio.member,
    ]) {
      statuses.push((await sendRequest(actor, asset)).status);
    }
    expect(statuses).toEqual([200, 429, 200, 200]);
  },
);
