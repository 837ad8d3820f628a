import { expect } from 'vitest';
import { listWaitingAssets } from '../folderRules';
import type { World } from '../world';

export async function check({ model, studio, actors }: World) {
  const { followedFolders } = await studio.admin.get('/overview');
  expect(followedFolders).toMatchObject([
    { waitingCount: listWaitingAssets(model).length },
  ]);
  for (const guest of model.people.filter(({ share }) => share)) {
    const { items } = await actors.get(guest).get('/visit/files');
    expect(items, `${guest.name}'s files`).toHaveLength(
      guest.hasSentFile && !guest.sameAs ? 1 : 0,
    );
  }
}
