import { range } from 'es-toolkit';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { listComments, postComment } from '../../support/comments';
import { parseCsv } from '../../support/readNotes';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);
let asset;

beforeEach(async () => {
  asset = await seedAsset(studio);
});

function postPin(actor, fields = {}) {
  const position = { timecodeMs: 0, anchor: { x: 0.5, y: 0.5 } };
  return postComment(actor, asset, { ...position, ...fields });
}

async function listPinNumbers(actor) {
  return (await listComments(actor, asset)).map(({ pinNumber }) => pinNumber);
}

test('only a comment with a pin takes a number', async () => {
  await postPin(studio.member);
  await postComment(studio.member, asset);
  await postPin(studio.reviewer);
  expect(await listPinNumbers(studio.member)).toEqual([1, null, 2]);
});

test('each audience and each share has its own series', async () => {
  await postPin(studio.member);
  await postPin(studio.member, { audience: 'team' });
  await postPin(await seedVisitor(studio, [asset]));
  await postPin(await seedVisitor(studio, [asset]));
  expect(await listPinNumbers(studio.member)).toEqual([1, 1, 1, 1]);
});

test("a visitor and the team continue one share's series", async () => {
  const visitor = await seedVisitor(studio, [asset]);
  await postPin(visitor);
  await postPin(studio.member, { shareId: visitor.shareId });
  expect(await listPinNumbers(visitor)).toEqual([1, 2]);
});

test('deleting pins neither shifts nor frees a number', async () => {
  const first = await postPin(studio.member);
  await postPin(studio.member);
  const third = await postPin(studio.member);
  await studio.member.delete(`/comments/${first.id}`);
  await studio.member.delete(`/comments/${third.id}`);
  await postPin(studio.member);
  expect(await listPinNumbers(studio.member)).toEqual([2, 4]);
});

test('concurrent pins get distinct numbers', async () => {
  await Promise.all(range(4).map(() => postPin(studio.member)));
  expect((await listPinNumbers(studio.member)).sort()).toEqual([1, 2, 3, 4]);
});

async function listExportedTexts(actor) {
  const csv = await actor.get(
    `/assets/${asset.id}/notes?format=csv&pins=numbered`,
  );
  return parseCsv(String(csv)).map(row => row.Text);
}

test('an export names each pin with its series', async () => {
  await postPin(studio.member);
  await postPin(studio.member, { audience: 'team' });
  await postPin(await seedVisitor(studio, [asset], { title: 'Agency' }));
  expect(await listExportedTexts(studio.member)).toEqual([
    'A note (pin 1)',
    'A note (team pin 1)',
    'A note (share pin 1 in "Agency")',
  ]);
});

test.each([
  ['numbered', 'A note (pin 1)'],
  [undefined, 'A note'],
])("with pins %s, a selection's export reads %s", async (pins, expected) => {
  await postPin(studio.member);
  const { url } = await studio.member.post(
    `/projects/${studio.project.id}/notes-link`,
    { items: [{ type: 'asset', id: asset.id }], pins },
  );
  expect(parseCsv(await server.anonymous.get(url))).toMatchObject([
    { Text: expected },
  ]);
});

describe('with two shares of one title', () => {
  let visitor;

  beforeEach(async () => {
    await seedVisitor(studio, [asset], { title: 'Agency' });
    visitor = await seedVisitor(studio, [asset], { title: 'Agency' });
    await postPin(visitor);
  });

  test("the team's export numbers the share", async () => {
    expect(await listExportedTexts(studio.member)).toEqual([
      'A note (share pin 1 in "Agency (2)")',
    ]);
  });

  test("a visitor's export does not reveal the other share", async () => {
    expect(await listExportedTexts(visitor)).toEqual(['A note (share pin 1)']);
  });
});
