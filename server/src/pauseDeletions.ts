import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { JOBS } from './features/registry';
import { runWithDeletionsPaused } from './platform/backupLock';
import { connectDatabase } from './platform/database';
import { createLogger } from './platform/logging';
import { runAndExit } from './platform/processLifecycle';
import { ConfigurationError, parseSettings } from './platform/settings';

await runAndExit(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) {
    throw new ConfigurationError(
      'Usage: npm run pause-deletions -- COMMAND [ARGUMENT...]',
    );
  }
  const { DATABASE_URL, LOG_LEVEL } = parseSettings(process.env);
  const db = await connectDatabase(DATABASE_URL, createLogger(LOG_LEVEL));
  await runWithDeletionsPaused(db, JOBS, async () => {
    const child = spawn(command, args, { stdio: 'inherit' });
    const [status, signal] = await once(child, 'exit');
    if (status !== 0) {
      throw new ConfigurationError(
        `${command} exited with ${status ?? signal}.`,
      );
    }
  });
});
