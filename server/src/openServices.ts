import { fileURLToPath } from 'node:url';
import { connectDatabase } from './platform/database';
import { createLogger } from './platform/logging';
import { createSmtpMailer } from './platform/mail';
import { migrateDatabase } from './platform/migrate';
import { SYSTEM_CLOCK, type Services } from './platform/services';
import type { Settings } from './platform/settings';
import { openStorage } from './platform/storage/openStorage';

// `src/` and the bundle in `dist/` are both siblings of `migrations/`.
const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

/** Builds the services that `settings` name, except those in `overrides`, and migrates the database. */
export async function openServices(
  settings: Settings,
  overrides: Partial<Omit<Services, 'db' | 'settings'>> = {},
): Promise<Services> {
  const logger = overrides.logger ?? createLogger(settings.LOG_LEVEL);
  const db = await connectDatabase(
    settings.DATABASE_URL,
    logger,
    settings.DATABASE_POOL_SIZE,
  );
  await migrateDatabase(db, MIGRATIONS_DIRECTORY);
  return {
    settings,
    logger,
    db,
    clock: overrides.clock ?? SYSTEM_CLOCK,
    storage: overrides.storage ?? (await openStorage(settings.STORAGE_URL)),
    mailer:
      overrides.mailer ??
      createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  };
}
