import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createStudio } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);

describe.each(['project', 'workspace'])('creating a %s', recordName => {
  const path = `/${recordName}s`;
  const createRecord = (id: string, name: string) =>
    studio.admin.post(path, { id, name, workspaceId: studio.workspace.id });

  test('twice with one id makes one, with the later name', async () => {
    const id = randomUUID();
    await createRecord(id, 'Spot A');
    await createRecord(id, 'Spot B');
    const { items } = await studio.admin.get(path);
    expect(items.filter(({ name }) => name.startsWith('Spot'))).toMatchObject([
      { id, name: 'Spot B' },
    ]);
  });

  test("with the id of another team's is refused", async () => {
    const otherStudio = await createStudio(server);
    await expect(
      createRecord(otherStudio[recordName].id, 'Spot A'),
    ).rejects.toThrow('duplicate_id');
  });
});
