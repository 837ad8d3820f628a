import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer({ environment: { WORKER: 'off' } });

test('a transaction whose connection dies at BEGIN returns it to the pool', async () => {
  const pool = server.db.$client;
  pool.once('acquire', client => client.connection.stream.destroy());
  await expect(server.db.transaction(async () => {})).rejects.toThrow('begin');
  expect(pool.totalCount - pool.idleCount).toBe(0);
});
