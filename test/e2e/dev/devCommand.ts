import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import which from 'which';
import { dropDatabase } from '../../../dev/databases';

export type DevCommand = ReturnType<typeof spawnDevCommand>;

/** A data directory, with a `bin` that holds what the worker needs except FFmpeg. */
export async function createDataDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'circletake-dev-'));
  await mkdir(join(directory, 'bin'));
  for (const name of ['sh', 'nice']) {
    await symlink(which.sync(name), join(directory, 'bin', name));
  }
  return directory;
}

export async function removeDataDirectory(directory: string) {
  const identity = await readFile(join(directory, 'identity.json'), 'utf8');
  await dropDatabase(JSON.parse(identity).databaseName);
  await rm(directory, { recursive: true, maxRetries: 5 });
}

/** Runs what `npm run dev` runs, on a free port and without FFmpeg. */
export function spawnDevCommand(
  dataDirectory: string,
  variables: Record<string, string> = {},
) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: {
      ...process.env,
      // Playwright sets FORCE_COLOR, and Node prints a warning when NO_COLOR is set too.
      FORCE_COLOR: undefined,
      PATH: join(dataDirectory, 'bin'),
      PORT: '0',
      DEV_DATA_DIRECTORY: dataDirectory,
      ...variables,
    },
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }

  return {
    closed,
    getOutput: () => output,
    async waitForUrl() {
      await expect
        .poll(() => output, { timeout: 150_000 })
        .toContain('Test logins');
      return /running at (\S+)\/app/.exec(output)![1]!;
    },
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}
