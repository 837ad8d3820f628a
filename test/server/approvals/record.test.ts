import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { MAX_PDF_COMMENTS } from '../../../domain/limits';
import { purgeTrash } from '../../../server/src/features/trash/purgeTrash';
import { openRequestShare, requestApproval } from '../../support/approvalSteps';
import { postComment, seedComments } from '../../support/comments';
import { createItemClient } from '../../support/itemSteps';
import { readPdfText } from '../../support/readPdf';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createUser, seedAsset, seedVisitor } from '../../support/studio';
import {
  deleteAsset,
  setStatus,
  withdrawDecision,
} from '../../support/teamSteps';
import { seedVersion } from '../../support/versions';

const CHECKSUM = '0123456789abcdef'.repeat(4);
const TIME = String.raw`\d+ \w+ \d{4}, \d\d:\d\d`;

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);
let asset, request;

beforeEach(async () => {
  asset = await seedAsset(studio, { media: { checksum: CHECKSUM } });
});

const readRecord = async ({ id } = request) =>
  readPdfText(await studio.member.get(`/approval-requests/${id}/record`));

async function purgeAsset({ id }) {
  await deleteAsset(studio, id);
  server.clock.offsetMs = 31 * 24 * 3_600_000;
  await purgeTrash(server.services);
  server.clock.offsetMs = 0;
}

describe('the record of an outside approver', () => {
  let client, visitor;
  beforeEach(async () => {
    client = await createUser(server, 'Rae Silva');
    request = await requestApproval(studio.admin, [asset], [client]);
    visitor = await openRequestShare(studio, request, client);
    await setStatus(visitor, asset.id, 'approved');
  });

  test('names the project, and the file with its version and checksum', async () => {
    const text = await readRecord();
    expect(text).toContain('Alpine spot ✓ Approved');
    expect(text).toContain(`${asset.name} Version 1`);
    expect(text).toContain(CHECKSUM);
  });

  test('lists changed and withdrawn decisions with their address and times', async () => {
    await setStatus(visitor, asset.id, 'rejected');
    await withdrawDecision(visitor, asset);
    const person = `Rae Silva ${client.email} · verified`;
    expect(await readRecord()).toMatch(
      new RegExp(
        `${person} ✓ Approved Changed, ${TIME} ${TIME} ${person} ✗ Changes requested Withdrawn, ${TIME} ${TIME}`,
      ),
    );
  });

  test('omits the decisions of everyone else', async () => {
    await setStatus(studio.reviewer, asset.id, 'rejected');
    expect(await readRecord()).not.toMatch(/Alex Lund|Changes requested/);
  });

  test("holds only the open threads of the request's share", async () => {
    const { admin } = studio;
    await postComment(visitor, asset, { text: 'Note: open' });
    const { id } = await postComment(visitor, asset, { text: 'Note: done' });
    await admin.patch(`/comments/${id}`, { resolved: true });
    await postComment(admin, asset, { text: 'Note: project' });
    await postComment(admin, asset, { text: 'Note: team', audience: 'team' });
    const otherClient = await seedVisitor(studio, [asset]);
    await postComment(otherClient, asset, { text: 'Note: elsewhere' });
    expect((await readRecord()).match(/Note: \w+/g)).toEqual(['Note: open']);
  });

  test('of a second round holds the notes still open on the first', async () => {
    await postComment(visitor, asset, { text: 'Too cold' });
    await seedVersion(studio, asset);
    const nextRequest = await studio.admin.post(
      `/approval-requests/${request.id}/ask-again`,
    );
    expect(await readRecord(nextRequest)).toContain('On version 1 Too cold');
  });

  test('keeps the decision and address of a deleted account', async () => {
    await client.delete('/me');
    const text = await readRecord();
    expect(text).toContain(
      `Deleted account ${client.email} · verified ✓ Approved`,
    );
    expect(text).not.toContain('Rae Silva');
  });

  test('keeps the name under which the file was approved', async () => {
    await createItemClient(studio).rename(asset, 'Master.mp4');
    const text = await readRecord();
    expect(text).toContain(`${asset.name} Version 1`);
    expect(text).toContain('Now version 1 of Master.mp4');
  });

  test('does not name the asset that the file was stacked on', async () => {
    const other = await seedAsset(studio, { name: 'Rival pitch.mp4' });
    await studio.admin.post(`/projects/${asset.projectId}/stacks`, {
      assetIds: [other.id, asset.id],
    });
    const text = await readRecord();
    expect(text).toContain(`${asset.name} Version 1`);
    expect(text).not.toContain('Rival');
  });

  test('keeps the notes and decisions of a file in the Trash', async () => {
    await postComment(visitor, asset, { text: 'Too cold' });
    await deleteAsset(studio, asset.id);
    expect(await readRecord()).toMatch(/In the Trash.*verified.*Too cold/);
  });

  test('ends once the file is deleted for good', async () => {
    await purgeAsset(asset);
    await expect(readRecord()).rejects.toThrow('404');
  });

  test('says that one of its files was deleted for good', async () => {
    const files = [asset, await seedAsset(studio)];
    const pair = await requestApproval(studio.admin, files, [client]);
    await purgeAsset(files[1]);
    expect(await readRecord(pair)).toContain('1 file deleted for good.');
  });

  test('says that an objector was removed, without naming them', async () => {
    await setStatus(visitor, asset.id, 'rejected');
    await studio.admin.patch(`/approval-requests/${request.id}`, {
      approvers: [studio.member.email],
    });
    const text = await readRecord();
    expect(text).toContain('1 removed approver had requested changes.');
    expect(text).not.toContain(client.email);
  });

  test('holds no notes once a reviewer is an approver too', async () => {
    await postComment(visitor, asset, { text: 'Note: share' });
    await postComment(studio.reviewer, asset, { text: 'Note: project' });
    await studio.admin.patch(`/approval-requests/${request.id}`, {
      addedApprovers: [studio.reviewer.email],
    });
    expect(await readRecord()).not.toContain('Note:');
  });
});

describe('the record of a team member', () => {
  beforeEach(async () => {
    request = await requestApproval(studio.admin, [asset], [studio.member]);
  });

  test('never holds a team-only thread', async () => {
    const { admin } = studio;
    await postComment(admin, asset, { text: 'Note: project' });
    await postComment(admin, asset, { text: 'Note: team', audience: 'team' });
    expect((await readRecord()).match(/Note: \w+/g)).toEqual(['Note: project']);
  });

  test('has text in other scripts that can be copied', async () => {
    const text = 'Олена 渡邊さくら 김민준 (Tj) \\ <41> 🎬';
    await postComment(studio.admin, asset, { text });
    expect(await readRecord()).toContain(text);
  });

  test('counts the open comments past the limit', async () => {
    await seedComments(studio, asset, MAX_PDF_COMMENTS + 2);
    expect(await readRecord()).toContain('no room for 2 more open comments');
  });

  test('downloads from a link with no bearer token', async () => {
    const { url } = await studio.member.post(
      `/approval-requests/${request.id}/record-link`,
    );
    expect(await readPdfText(await server.anonymous.get(url))).toContain(
      request.id,
    );
  });
});
