import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { shares } from '../../../server/src/features/shares/tables';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedShares } from '../../support/shareSteps';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
const PAST_DATE = new Date('2020-01-01');

async function listTitles(query: string) {
  const { items } = await studio.admin.get(`/shares${query}`);
  return items.map(share => share.title);
}

function seedShareOfEachState() {
  return seedShares(studio, [
    { title: 'Revoked', revokedAt: PAST_DATE, expiresAt: PAST_DATE },
    { title: 'Expired', expiresAt: PAST_DATE },
    { title: 'Newer' },
    { title: 'Older' },
  ]);
}

test('shares are listed newest first by default', async () => {
  await seedShareOfEachState();
  expect(await listTitles('')).toEqual([
    'Revoked',
    'Expired',
    'Newer',
    'Older',
  ]);
});

test('fromState orders shares by state, then newest first', async () => {
  await seedShareOfEachState();
  expect(await listTitles('?fromState=live')).toEqual([
    'Newer',
    'Older',
    'Expired',
    'Revoked',
  ]);
});

test("the next page skips no share after the cursor's share has expired", async () => {
  await seedShares(studio, [{ title: 'Cursor' }, { title: 'Second page' }]);
  const { nextCursor } = await studio.admin.get(
    '/shares?fromState=live&limit=1',
  );
  await server.db
    .update(shares)
    .set({ expiresAt: PAST_DATE })
    .where(eq(shares.id, nextCursor));
  expect(await listTitles(`?fromState=live&cursor=${nextCursor}`)).toEqual([
    'Second page',
    'Cursor',
  ]);
});
