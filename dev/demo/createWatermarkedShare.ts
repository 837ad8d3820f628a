import type { Asset } from '../../domain/schemas/assets';
import type { Team } from './createTeam';

export async function createWatermarkedShare(
  team: Team,
  assets: Asset[],
): Promise<void> {
  await team.users.admin.actor.post('/shares', {
    projectId: assets[0]?.projectId,
    assetIds: assets.map(({ id }) => id).reverse(),
    title: 'Festival screener',
    description:
      'Under embargo until the premiere. Please keep it to yourself.',
    watermark: true,
  });
}
