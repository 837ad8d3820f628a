import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { connectDatabase } from '../../server/src/platform/database';
import { createLogger } from '../../server/src/platform/logging';
import { migrateDatabase } from '../../server/src/platform/migrate';

/** A global setup: migrates one database, which each test server clones. Resolves to the teardown. */
export default async function createTemplateDatabase() {
  const name = `circletake_template_${randomUUID().replaceAll('-', '')}`;
  const db = await connectDatabase(
    await ensureDatabase(name),
    createLogger('error'),
  );
  await migrateDatabase(db, 'server/migrations');
  await db.$client.end();
  process.env.TEST_TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}
