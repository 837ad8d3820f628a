import type { Asset } from '../../domain/schemas/assets';
import { ApiActor } from '../apiActor';
import { createSecondRound } from './createSecondRound';
import type { Team } from './createTeam';

/** A public share of any assets tagged "hero", whose first asset goes through two rounds with a guest. */
export async function createShare(team: Team, assets: Asset[]): Promise<void> {
  const admin = team.users.admin.actor;
  const sharedAssets = assets.filter(({ tags }) => tags.includes('hero'));
  const [firstAsset] = sharedAssets;
  if (!firstAsset) {
    return;
  }
  const { id: shareId, token } = await admin.post('/shares', {
    projectId: firstAsset.projectId,
    assetIds: sharedAssets.map(({ id }) => id),
    title: 'Alpine spot, round 2',
    description:
      'The new opening and the warmer grade. Notes by Friday, please.',
    theme: 'light',
    layout: 'reel',
    accent: '#a8431c',
    allowDownload: true,
  });

  const { visitToken } = await new ApiActor(admin.serverUrl).post(
    `/share-links/${token}/visits`,
    {},
  );
  const guest = new ApiActor(admin.serverUrl, visitToken);
  await guest.patch('/visit', { guestName: 'Rae Silva' });
  await createSecondRound(
    { admin, editor: team.users.member.actor, guest },
    shareId,
    firstAsset,
  );
}
