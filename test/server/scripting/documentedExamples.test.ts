import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../../support/runCommand';
import { startReceiver } from '../../support/scriptingSteps';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { TEST_PASSWORD } from '../../support/studio';

const server = setUpTestServer({ environment: { WEBHOOK_ALLOW: '127.0.0.1' } });
const studio = setUpStudio(server);

async function readExamples(language: string) {
  const page = await readFile('docs/server/api.md', 'utf8');
  return [...page.matchAll(/^```(\w+)\n(.*?)^```/gms)]
    .filter(match => match[1] === language)
    .map(match => match[2])
    .join('\n');
}

test("the API page's examples run in order", async () => {
  const receiver = await startReceiver();
  const directory = await mkdtemp(join(tmpdir(), 'circletake-examples-'));
  onTestFinished(async () => {
    await receiver.stop();
    await rm(directory, { recursive: true });
  });
  await writeFile(join(directory, 'clip.mp4'), 'Not a video');

  const { stdout } = await promisify(execFile)(
    'bash',
    ['-e', '-o', 'pipefail', '-c', await readExamples('sh')],
    {
      cwd: directory,
      env: {
        SERVER: server.url,
        EMAIL: studio.admin.email,
        PASSWORD: TEST_PASSWORD,
        RECEIVER: receiver.url,
        PATH: process.env.PATH,
      },
    },
  );
  const [secret, ...states] = stdout.trim().split('\n');
  expect(states).toEqual(['delivered', 'approved', 'open', 'done']);

  await expect
    .poll(() =>
      receiver.requests.map(({ body }) => JSON.parse(body).type).sort(),
    )
    .toEqual([
      'decision.created',
      'upload.processed',
      'upload.processed',
      'webhook.test',
    ]);

  const [{ body, headers }] = receiver.requests;
  const callArguments = JSON.stringify([secret, body, headers]);
  const verification = await runCommand('node', [
    '--input-type=module',
    '--eval',
    `${await readExamples('js')}\nconsole.log(readEvent(...${callArguments}).type);`,
  ]);
  expect(String(verification)).toBe('webhook.test\n');
});
