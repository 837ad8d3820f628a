import { sql } from 'drizzle-orm';
import { cloneDeepWith, mapValues, omit, uniq } from 'es-toolkit';
import { escapeLiteral } from 'pg';
import { beforeAll, describe, expect, test } from 'vitest';
import { ApiActor } from '../../dev/apiActor';
import { getVisitPreference } from '../../src/features/share-viewer/storedVisit';
import { parseCsv } from '../support/readNotes';
import { runQueuedJobs } from '../support/runQueuedJobs';
import { downloadOriginal } from '../support/uploadSteps';
import { startTestDevice } from '../sync/support/testDevice';
import { BUSY_FIXTURE, recording } from './recording';
import { startReleaseServer } from './releaseServer';

const { assetId, projectId, sessions, links, pending } = recording;

const COPY_TABLES_SQL = `
  create schema released;
  do $$ declare name text; begin
    for name in select tablename from pg_tables where schemaname = 'public' loop
      execute format('create table released.%1$I as table public.%1$I', name);
    end loop;
  end $$;`;
const QUEUE_JOBS_SQL = `
  select graphile_worker.add_job(identifier, payload, job_key => key)
  from json_to_recordset(${escapeLiteral(JSON.stringify(recording.jobs))})
    as jobs (identifier text, payload json, key text);`;

/** The columns that migrations drop or rewrite in every row. */
const MIGRATED_COLUMNS = {
  decisions: ['withdrawn', 'previous_status'],
  deletions: ['sequence'],
  folders: ['search_key'],
  media: ['packet_span_ms'],
  notifications: ['required_permission'],
  revisions: ['nonce'],
};

function isReissued(value: unknown, key: unknown) {
  return (
    ['mediaGrant', 'cursor', 'serverTime'].includes(String(key)) ||
    (typeof value === 'string' && value.includes('/media/'))
  );
}

/** The `upload` permission, and the Trash entries of removed versions. */
function removeAnnouncedAdditions(reply) {
  return JSON.parse(JSON.stringify(reply), (_key, value) =>
    Array.isArray(value)
      ? value.filter(item => item !== 'upload' && !item.version?.number)
      : value,
  );
}

let server;
let actors;

beforeAll(async () => {
  const started = await startReleaseServer(
    BUSY_FIXTURE,
    COPY_TABLES_SQL + QUEUE_JOBS_SQL,
    { SECRET: recording.secret },
  );
  server = started.server;
  server.services.settings.PUBLIC_URL = new URL(links.avatar).origin;
  server.clock.offsetMs = recording.recordedAtMs - Date.now();
  const tokens = {
    ...mapValues(sessions, session => session.accessToken),
    guest: recording.visitToken,
  };
  actors = mapValues(tokens, token => new ApiActor(server.url, token));
  return started.stopServer;
});

const listComments = async () =>
  (await actors.admin.get(`/assets/${assetId}/comments`)).items;

describe('straight after the upgrade', () => {
  test('every table keeps every value', async () => {
    const { rows: tables } = await server.db.execute(
      sql`select tablename from pg_tables where schemaname = 'released'`,
    );
    for (const { tablename } of tables) {
      const readRows = async (schema: string) =>
        (await server.db.$client.query(`table ${schema}.${tablename}`)).rows;
      const expectedRows = (await readRows('released')).map(row =>
        expect.objectContaining(omit(row, MIGRATED_COLUMNS[tablename] ?? [])),
      );
      expect.soft(expectedRows, tablename).not.toEqual([]);
      expect
        .soft(await readRows('public'), tablename)
        .toEqual(expect.arrayContaining(expectedRows));
    }
  });

  test.each<any>(recording.replies)(
    'the $role reads the same from $path',
    async ({ role, path, body }) => {
      const expected = cloneDeepWith(body, (value, key) =>
        isReissued(value, key) ? expect.any(String) : undefined,
      );
      const reply = await actors[role].get(path);
      expect(removeAnnouncedAdditions(reply)).toMatchObject(expected);
    },
  );

  test('a CSV of notes keeps its cells', async () => {
    expect(parseCsv(await server.anonymous.get(links.notes))).toMatchObject(
      parseCsv(recording.notesCsv),
    );
  });

  test.each(Object.keys(links))('the %s link opens', async name => {
    const { pathname } = new URL(links[name], server.url);
    const { status, body } = await server.anonymous.send('GET', pathname);
    expect(status).toBe(200);
    expect(body.length).toBeGreaterThan(0);
  });
});

describe('the queued jobs', () => {
  beforeAll(async () => {
    const names = uniq<string>(recording.jobs.map(job => job.identifier));
    await runQueuedJobs(server, ...names, 'send_notification_mail');
  });

  const listMailTexts = (address: string) =>
    server.mailbox.mails
      .filter(mail => mail.to === address)
      .map(mail => mail.text)
      .join('\n');

  test.each([
    ['an invitation', 'editor@studio.example', 'North Studio'],
    ['a share', 'client@agency.example', '/s/'],
    ['a mention', sessions.reviewer.user.email, 'Your turn'],
    ['a gathered comment', sessions.admin.user.email, 'Brighter'],
  ])('mail %s', (_description, address, expected) => {
    expect(listMailTexts(address)).toContain(expected);
  });

  test('mail a code that signs in', async () => {
    const { id, email } = sessions.member.user;
    const [code] = /(?<=\s)\d{6}(?=\s)/.exec(listMailTexts(email));
    expect(
      await server.anonymous.post('/auth/verify', { email, code }),
    ).toMatchObject({ user: { id } });
  });

  test('preview an upload', async () => {
    expect(await actors.admin.get(`/assets/${pending.assetId}`)).toMatchObject({
      processing: false,
      thumbKey: expect.any(String),
    });
  });

  test('preview an attachment', async () => {
    expect(
      await actors.admin.get(`/attachments/${pending.attachmentKey}/preview`),
    ).toMatchObject({ urls: { thumbnail: expect.any(String) } });
  });

  test('finish a profile photo', async () => {
    expect((await actors.member.get('/me')).avatarUrl).toMatch('/avatars/');
  });
});

test('a session renews', async () => {
  const { refreshToken, user } = sessions.reviewer;
  expect(
    await server.anonymous.post('/auth/refresh', { refreshToken }),
  ).toMatchObject({ user });
});

const openShare = body =>
  server.anonymous.post(`/share-links/${recording.share.token}/visits`, body);

test('a guest returns as the same person, without the passcode', async () => {
  const { author } = await openShare({ visitToken: recording.visitToken });
  expect(author.authorName).toBe('Rae');
});

test("a guest's stored visit is read whole", () => {
  const { body } = recording.replies.find(({ path }) => path === '/visit');
  const stored = {
    visitToken: recording.visitToken,
    lastVisit: body,
    guestName: 'Rae',
    isNameSent: true,
  };
  expect(getVisitPreference('guest').schema.parse(stored)).toMatchObject(
    stored,
  );
});

test('a passcode with a curly quote opens its share', async () => {
  const { page } = await openShare({ passcode: recording.share.passcode });
  expect(page.title).toBe('Round 1');
});

test('an upload completes from its stored chunk', async () => {
  const { id, checksum, text } = recording.upload;
  const result = await actors.admin.post(`/uploads/${id}/complete`, {
    checksum,
  });
  expect(String(await downloadOriginal(actors.admin, result.assetId))).toBe(
    text,
  );
});

test('a deleted folder and a removed version leave the Trash', async () => {
  const path = `/projects/${projectId}`;
  const { items } = await actors.admin.get(`${path}/trash`);
  await actors.admin.post(`${path}/trash/restore`, {
    deletionIds: items.map(({ id }) => id),
  });
  const { assets, comments } = await actors.admin.get(`${path}/changes`);
  expect(assets.map(({ name }) => name)).toContain('Log.txt');
  expect(comments.map(({ text }) => text)).toContain('On the third version');
});

test("a device's queued edit of each type is sent", async () => {
  const session = sessions.admin;
  const device = await startTestDevice(
    Object.assign(actors.admin, { id: session.user.id, session }),
  );
  device.killProcess();
  for (const { scope, records } of recording.deviceStore) {
    await device.records.writeBatch(`${device.storageScope}/${scope}`, {
      clear: true,
      put: records,
    });
  }
  await device.restart();

  expect(await actors.admin.get(`/assets/${assetId}`)).toMatchObject({
    tags: ['final'],
    custom: { [recording.fieldId]: 'Valley' },
  });
  const comments = await listComments();
  const texts = comments.map(({ text }) => text);
  expect(comments).toContainEqual(
    expect.objectContaining({ text: 'Edited', resolved: true }),
  );
  expect(texts).toContain('Unsent reply');
  expect(texts).not.toContain('To delete');
});
