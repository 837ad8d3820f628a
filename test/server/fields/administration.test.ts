import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { MAX_CUSTOM_FIELDS } from '../../../domain/limits';
import { assets } from '../../../server/src/features/assets/tables';
import { fieldDefinitions } from '../../../server/src/features/fields/tables';
import { createItemClient } from '../../support/itemSteps';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createUser, seedAsset } from '../../support/studio';

const JOB_WAIT = { timeout: 30_000 };
const server = setUpTestServer();
const studio = setUpStudio(server);

const createField = (name, type = 'text', options) =>
  studio.admin.post('/fields', {
    workspaceId: studio.workspace.id,
    name,
    type,
    options,
  });

async function seedAssetWith(patch) {
  const { id } = await seedAsset(studio);
  return studio.admin.patch(`/assets/${id}`, {
    ...patch,
    updatedAt: new Date().toISOString(),
  });
}

async function readAssetRow({ id }) {
  const [row] = await server.db.select().from(assets).where(eq(assets.id, id));
  return row;
}

test.each([
  ['scene', 'text', undefined, 'already a field named'],
  ['Status', 'text', undefined, 'built-in field'],
  ['Camera', 'select', [], 'Add at least one option.'],
  ['Camera', 'select', ['A', ' a'], 'already an option named'],
  ['Camera', 'text', ['A'], 'Only a select field has options.'],
])(
  'creating %s as %s with options %j is refused',
  async (name, type, options, message) => {
    await createField('Scene');
    await expect(createField(name, type, options)).rejects.toThrow(message);
  },
);

test('a field past the limit is refused', async () => {
  await server.db.insert(fieldDefinitions).values(
    Array.from({ length: MAX_CUSTOM_FIELDS }, (_, order) => ({
      workspaceId: studio.workspace.id,
      name: `Field ${order}`,
      type: 'text',
      order,
    })),
  );
  await expect(createField('Extra')).rejects.toThrow('up to 100 custom fields');
});

test.each([
  ['member', 403],
  ['reviewer', 403],
  ['outsider', 404],
])('every route answers a %s with %i', async (role, status) => {
  const actor = studio[role] ?? (await createUser(server));
  const { id, workspaceId } = await createField('Scene');
  const replies = await Promise.all([
    actor.send('POST', '/fields', { workspaceId, name: 'Due', type: 'date' }),
    actor.send('PATCH', `/fields/${id}`, { name: 'Shot' }),
    actor.send('GET', `/fields/${id}/usage`),
    actor.send('PUT', `/workspaces/${workspaceId}/field-order`, {
      fieldIds: [id],
    }),
    actor.send('DELETE', `/fields/${id}`),
  ]);
  expect(replies.map(reply => reply.status)).toEqual(Array(5).fill(status));
});

test('reordering puts unlisted fields last', async () => {
  const [first, , third] = [
    await createField('A'),
    await createField('B'),
    await createField('C'),
  ];
  await studio.admin.put(`/workspaces/${studio.workspace.id}/field-order`, {
    fieldIds: [third.id, first.id],
  });
  const { fields } = await studio.member.get('/overview');
  expect(fields.map(field => field.name)).toEqual(['C', 'A', 'B']);
});

test('a renamed option keeps its id, and an unlisted option stays', async () => {
  const { id, optionIds } = await createField('Camera', 'select', ['A', 'B']);
  expect(
    await studio.admin.patch(`/fields/${id}`, {
      options: [{ id: optionIds[1], label: 'Drone' }],
    }),
  ).toMatchObject({
    options: ['Drone', 'A'],
    optionIds: [optionIds[1], optionIds[0]],
  });
});

test('usage counts the assets of each option', async () => {
  const { id, optionIds } = await createField('Camera', 'select', [
    'A',
    'B',
    'C',
  ]);
  for (const optionId of [optionIds[0], optionIds[0], optionIds[1]]) {
    await seedAssetWith({ custom: { [id]: optionId } });
  }
  expect(await studio.admin.get(`/fields/${id}/usage`)).toEqual({
    assetCount: 3,
    assetCountsByOptionId: { [optionIds[0]]: 2, [optionIds[1]]: 1 },
  });
});

test('removing an option clears it, and no other, from assets', async () => {
  const { id, optionIds } = await createField('Camera', 'select', ['A', 'B']);
  const cleared = await seedAssetWith({ custom: { [id]: optionIds[0] } });
  const kept = await seedAssetWith({ custom: { [id]: optionIds[1] } });
  await studio.admin.patch(`/fields/${id}`, {
    removedOptionIds: [optionIds[0]],
  });
  await expect
    .poll(async () => (await readAssetRow(cleared)).custom, JOB_WAIT)
    .toEqual({});
  expect((await readAssetRow(kept)).custom).toEqual({ [id]: optionIds[1] });
});

test('deleting a field clears its values and search keys, in the Trash too', async () => {
  const { id } = await createField('Client');
  const asset = await seedAssetWith({
    addTags: ['hero'],
    custom: { [id]: 'Acme' },
  });
  await createItemClient(studio).delete([asset]);
  await studio.admin.delete(`/fields/${id}`);
  await expect
    .poll(async () => (await readAssetRow(asset)).custom, JOB_WAIT)
    .toEqual({});
  expect((await readAssetRow(asset)).fieldSearchKey).toBe('hero');
});
