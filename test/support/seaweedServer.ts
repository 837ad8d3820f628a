import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { retry } from 'es-toolkit';
import { findFreePort } from './productionServer';

const BUCKET = 'circletake';
const CREDENTIALS = {
  accessKeyId: 'tester',
  secretAccessKey: 'secret/with+symbols',
};

/** A SeaweedFS S3 service on loopback, with one empty bucket. It needs `weed` on PATH. */
export async function startSeaweedServer() {
  const directory = await mkdtemp(join(tmpdir(), 'circletake-s3-'));
  const identity = {
    name: 'tester',
    credentials: [
      {
        accessKey: CREDENTIALS.accessKeyId,
        secretKey: CREDENTIALS.secretAccessKey,
      },
    ],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(
    join(directory, 's3.json'),
    JSON.stringify({ identities: [identity] }),
  );

  const portNames = ['s3', 'master', 'volume', 'filer'].flatMap(name => [
    `${name}.port`,
    `${name}.port.grpc`,
  ]);
  const ports = new Set<number>();
  while (ports.size < portNames.length) {
    ports.add(await findFreePort());
  }
  const [s3Port] = ports;
  const flags = {
    ...Object.fromEntries(
      [...ports].map((port, index) => [portNames[index], port]),
    ),
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 256,
    'volume.max': 64,
    filer: true,
    s3: true,
    's3.port.iceberg': 0,
    's3.config': join(directory, 's3.json'),
  };
  const weed = spawn(
    'weed',
    [
      'server',
      ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`),
    ],
    {
      cwd: directory,
      stdio: 'ignore',
    },
  );
  const exited = once(weed, 'exit');
  const stop = async () => {
    weed.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true });
  };

  const endpoint = `http://127.0.0.1:${s3Port}`;
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: CREDENTIALS,
  });
  try {
    await retry(() => client.createBucket({ Bucket: BUCKET }), {
      retries: 360,
      delay: 250,
    });
  } catch (error) {
    await stop();
    throw error;
  }
  const secret = encodeURIComponent(CREDENTIALS.secretAccessKey);
  return {
    storageUrl: `s3://${CREDENTIALS.accessKeyId}:${secret}@${BUCKET}/studio?endpoint=${endpoint}`,
    client,
    stop,
  };
}
