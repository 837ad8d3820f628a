import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { ApiActor } from '../../../dev/apiActor';
import { uploadFile } from '../../../dev/uploadFile';
import { runCommand } from '../../support/runCommand';
import { createStudio, seedAsset } from '../../support/studio';
import {
  createTestEnvironment,
  startTestServer,
} from '../../support/testServer';
import { downloadOriginal } from '../../support/uploadSteps';

const hasDumpTools = which.sync('pg_dump', { nothrow: true }) !== null;

test.skipIf(!hasDumpTools)(
  'a restored backup serves its files, and makes newer devices reload',
  async () => {
    const original = await startTestServer({ environment: { WORKER: 'off' } });
    onTestFinished(original.stop);
    const studio = await createStudio(original);
    const bytes = Buffer.from('Voice-over script');
    const assetId = await uploadFile(
      studio.admin,
      studio.project.rootFolderId,
      bytes,
    );

    const target = await createTestEnvironment({ isEmpty: true });
    onTestFinished(target.remove);
    const dumpPath = join(target.storageDirectory, 'circletake.dump');
    await runCommand('pg_dump', [
      '--format=custom',
      `--file=${dumpPath}`,
      original.variables.DATABASE_URL,
    ]);
    await cp(original.storageDirectory, target.storageDirectory, {
      recursive: true,
    });

    await seedAsset(studio, { name: 'After the backup.mov' });
    const changesPath = `/projects/${studio.project.id}/changes`;
    const { cursor } = await studio.admin.get(changesPath);

    await runCommand('pg_restore', [
      '--no-owner',
      `--dbname=${target.variables.DATABASE_URL}`,
      dumpPath,
    ]);
    const restored = await startTestServer({
      environment: {
        ...target.variables,
        SECRET: original.variables.SECRET,
        WORKER: 'off',
      },
    });
    onTestFinished(restored.stop);

    const admin = new ApiActor(restored.url, studio.admin.token);
    expect(await downloadOriginal(admin, assetId)).toEqual(bytes);
    expect(await admin.get(`${changesPath}?cursor=${cursor}`)).toMatchObject({
      reset: true,
      assets: [{ id: assetId }],
    });
  },
);
