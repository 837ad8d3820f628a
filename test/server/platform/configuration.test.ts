import { DrizzleQueryError } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { MAX_JSON_BODY_BYTES } from '../../../domain/limits';
import { connectDatabase } from '../../../server/src/platform/database';
import { createLogger } from '../../../server/src/platform/logging';
import { parseSettings } from '../../../server/src/platform/settings';
import { findFreePort } from '../../support/productionServer';
import { getMediaPath } from '../../support/mediaPaths';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createUser, TEST_PASSWORD } from '../../support/studio';

const logLines = [];
const logger = createLogger('info', { write: line => logLines.push(line) });
const server = setUpTestServer({
  environment: { WORKER: 'off' },
  services: { logger },
});

describe('settings', () => {
  test('every missing setting is named in one message', () => {
    expect(() => parseSettings({})).toThrow(
      /^Invalid settings: DATABASE_URL .*PUBLIC_URL .*SECRET .*SMTP_URL .*MAIL_FROM .*SIGNUP_ALLOW .*STORAGE_URL /,
    );
  });

  test('SIGNUP_ALLOW accepts commas, spaces and capitals', () => {
    const settings = parseSettings({
      ...server.variables,
      SIGNUP_ALLOW: ' Jo@Example.com, @studio.example ',
    });
    expect(settings.SIGNUP_ALLOW).toEqual([
      'jo@example.com',
      '@studio.example',
    ]);
  });

  test("PUBLIC_URL's trailing slash is dropped", () => {
    const settings = parseSettings({
      ...server.variables,
      PUBLIC_URL: 'https://review.example.com/',
      TRUST_PROXY: 'loopback',
    });
    expect(settings.PUBLIC_URL).toBe('https://review.example.com');
  });

  test('an https PUBLIC_URL requires TRUST_PROXY', () => {
    const PUBLIC_URL = 'https://review.example.com';
    expect(() => parseSettings({ ...server.variables, PUBLIC_URL })).toThrow(
      'TRUST_PROXY must name the TLS proxy',
    );
  });

  test('an unreachable database gives one line that says what to set', async () => {
    const url = `postgres://user:hunter2@127.0.0.1:${await findFreePort()}/circletake`;
    await expect(connectDatabase(url, logger)).rejects.toThrow(
      /^(?!.*hunter2)Cannot connect to PostgreSQL .* Set DATABASE_URL .*$/,
    );
  });
});

describe('logs', () => {
  test('requests are logged by route, without credentials or addresses', async () => {
    const { email, session } = await createUser(server);
    await server.anonymous.post('/auth/login', {
      email,
      password: TEST_PASSWORD,
    });
    const mediaPath = getMediaPath(session, `${session.user.id}/poster.jpg`);
    await server.anonymous.send('GET', mediaPath);
    const log = logLines.join('');
    expect(log).toContain('"route":"/media/:token/:mediaId/:file"');
    for (const secret of [email, TEST_PASSWORD, mediaPath]) {
      expect(log).not.toContain(secret);
    }
  });

  test("a failed query's parameters and an error's URLs are left out", () => {
    const cause = new Error(
      'could not fetch https://bucket.example/key?signature=abc',
    );
    logger.error(
      { err: new DrizzleQueryError('select $1', ['jo@example.com'], cause) },
      'request failed',
    );
    expect(logLines.at(-1)).toContain('could not fetch [url]');
    expect(logLines.at(-1)).not.toMatch(/jo@example|signature/);
  });

  test("an address in a mail server's refusal is left out", () => {
    logger.error(
      { err: new Error('550 <jo.ortiz@example.com>: no such user') },
      'job failed',
    );
    expect(logLines.at(-1)).toContain('550 <[email]>: no such user');
  });
});

describe('HTTP bodies', () => {
  const oversized = new Blob([
    JSON.stringify({ email: 'x'.repeat(MAX_JSON_BODY_BYTES) }),
  ]);

  test.each([
    ['a declared length', () => oversized],
    ['chunked encoding', () => oversized.stream()],
  ])('JSON over 1 MB with %s is refused', async (_description, createBody) => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: createBody(),
      duplex: 'half',
    });
    expect(response.status).toBe(413);
  });

  test('a large JSON reply is compressed', async () => {
    const { headers } = await server.anonymous.send('GET', '/openapi.json');
    expect(headers.get('Content-Encoding')).toBe('gzip');
  });
});
