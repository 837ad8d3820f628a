import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { runCommand } from '../support/runCommand';
import type { TestServer } from '../support/testServer';

/** Replaces `directory` with the server's storage and database, without the job queue. */
export async function dumpServer(server: TestServer, directory: string) {
  const dump = await runCommand('pg_dump', [
    '--inserts',
    '--no-owner',
    '--no-comments',
    '--exclude-schema=graphile_worker',
    server.variables.DATABASE_URL,
  ]);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  await cp(server.storageDirectory, `${directory}/storage`, {
    recursive: true,
  });
  // Without comments and psql's own commands, the dump runs as one query.
  await writeFile(
    `${directory}/database.sql`,
    String(dump).replace(/^(--.*|\\.*)?\n/gm, ''),
  );
}
