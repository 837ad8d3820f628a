import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { EMPTY_PREVIEWS } from '../../domain/schemas/media';
import { postComment } from '../support/comments';
import { setUpStudio, setUpTestServer } from '../support/setUpTestServer';
import { seedAsset, TEST_PASSWORD } from '../support/studio';
import { listApiBreaks } from './apiContract';
import { recording } from './recording';
import { FIXTURES_DIRECTORY } from './releaseServer';

const EXAMPLES_DIRECTORY = resolve(
  FIXTURES_DIRECTORY,
  '1.0.0-f34e0d1/examples',
);

/** Each has its row in CHANGELOG.md. */
const ANNOUNCED_BREAKS = [
  /renditions\.\[\]\.label: unknown value stream$/,
  /field-edits request\.body(\.undoneStatus: removed|: additionalProperties changed)$/,
  /\/notes\S* request\S*\.rate: default changed$/,
  /\/notifications\S* 200\S*\.(type|action): unknown value (approval_\w+|signed_off|withdrawn|set_aside)$/,
  /\.deletedTarget: unknown value version$/,
  /\.permissions\.\[\]: unknown value upload$/,
  /\.removed\.\[\]\.type: unknown value collections$/,
];

const SCHEMA_ONLY_DIFFERENCES = [
  // Only for a request that asks for comments.
  /^GET \/search 200\.items\.\[\]\.type: unknown value comment$/,
  // The app drops the strokes of tools that it doesn't know. The server stores at least one.
  / 200\S*\.annotation\.strokes: minItems changed$/,
];

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);

describe("against version 1.0's OpenAPI document", () => {
  const patterns = [...ANNOUNCED_BREAKS, ...SCHEMA_ONLY_DIFFERENCES];
  let breaks: string[];

  beforeAll(async () => {
    const document = await server.anonymous.get('/openapi.json');
    breaks = listApiBreaks(recording.openApi, document);
  });

  test('every break is announced', () => {
    expect(
      breaks.filter(entry => !patterns.some(pattern => pattern.test(entry))),
    ).toEqual([]);
  });

  test('every announced break exists', () => {
    expect(
      patterns.filter(pattern => !breaks.some(entry => pattern.test(entry))),
    ).toEqual([]);
  });
});

describe('listApiBreaks', () => {
  const getBody = ({ paths }) =>
    paths['/folders'].post.requestBody.content['application/json'].schema;

  test.each([
    ['POST /folders: removed', ({ paths }) => delete paths['/folders']],
    [
      'POST /folders request.body: color may be missing',
      document => getBody(document).required.push('color'),
    ],
    [
      'POST /folders request.body.name: maxLength changed',
      document => (getBody(document).properties.name.maxLength = 10),
    ],
    [
      'POST /folders 200.name: unknown type null',
      ({ components }) =>
        (components.schemas.Folder.properties.name.type = ['string', 'null']),
    ],
  ])('reports "%s"', (expected, changeDocument) => {
    const document = structuredClone(recording.openApi);
    changeDocument(document);
    expect(listApiBreaks(recording.openApi, document)).toContain(expected);
  });
});

describe("version 1.0's documented example", () => {
  async function runExample(name: string, variables: Record<string, string>) {
    const directory = await mkdtemp(join(tmpdir(), 'circletake-examples-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(join(directory, 'clip.mp4'), 'Not a video');
    const { stdout } = await promisify(execFile)(
      'bash',
      ['-e', '-o', 'pipefail', join(EXAMPLES_DIRECTORY, name)],
      {
        cwd: directory,
        env: { ...variables, SERVER: server.url, PATH: process.env.PATH },
      },
    );
    return { directory, stdout };
  }

  test('uploads and approves a clip', async () => {
    const { stdout } = await runExample('upload.sh', {
      EMAIL: studio.member.email,
      PASSWORD: TEST_PASSWORD,
    });
    // The chunk's reply comes first.
    expect(JSON.parse(stdout.slice('{}'.length))).toMatchObject({
      name: 'clip.mp4',
      status: 'approved',
    });
  });

  test('exports notes as an EDL', async () => {
    const frameTiming = {
      rateNumerator: 25,
      rateDenominator: 1,
      frameCount: 1500,
      firstFrameMs: 0,
      frameTimesKey: null,
      startTimecode: null,
      dropFrame: false,
    };
    const asset = await seedAsset(studio, {
      name: 'Cut.mp4',
      media: { previews: { ...EMPTY_PREVIEWS, frameTiming } },
    });
    await postComment(studio.member, asset, { timecodeMs: 2000 });
    const { directory } = await runExample('notes.sh', {
      TOKEN: studio.member.token,
      ASSET: asset.id,
    });
    expect(
      await readFile(join(directory, 'Cut v1 notes.edl'), 'utf8'),
    ).toContain('01:00:02:00');
  });

  test('posts a comment', async () => {
    const { id } = await seedAsset(studio, { name: 'Flare.mp4' });
    const request = JSON.parse(
      await readFile(join(EXAMPLES_DIRECTORY, 'comment.json'), 'utf8'),
    );
    await studio.member.put(
      `/assets/${id}/attachments/${request.attachments[0].key}`,
      Buffer.from('Reference'),
    );
    expect(
      await studio.member.post(`/assets/${id}/comments`, request),
    ).toMatchObject(request);
  });

  test('receives live events', async () => {
    const { member, project } = studio;
    const asset = await seedAsset(studio, { name: 'Live.mp4' });
    const { cursor } = await member.get(`/projects/${project.id}/changes`);
    const socket = new WebSocket(`${server.url}/live`);
    onTestFinished(() => socket.terminate());
    const messages = [];
    socket.on('message', data => messages.push(JSON.parse(String(data))));
    const sendMessage = message => socket.send(JSON.stringify(message));
    const waitForMessage = expected =>
      expect
        .poll(() => messages.find(({ type }) => type === expected.type))
        .toMatchObject(expected);

    await once(socket, 'open');
    sendMessage({ type: 'authenticate', token: member.token });
    await waitForMessage({ type: 'ready' });
    sendMessage({ type: 'subscribe', projectId: project.id, cursor });
    sendMessage({ type: 'ping' });
    await waitForMessage({ type: 'pong' });
    const { id } = await postComment(member, asset);
    await waitForMessage({
      type: 'comment.created',
      projectId: project.id,
      revision: expect.any(Number),
      changes: { fromCursor: cursor, page: { comments: [{ id }] } },
    });
  });
});
