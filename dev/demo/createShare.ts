import type { Asset } from '../../domain/schemas/assets';
import { ApiActor } from '../apiActor';
import { createSecondRound } from './createSecondRound';
import type { Team } from './createTeam';

/** A public share on which `asset` goes through two rounds with a guest. Returns its id. */
export async function createShare(team: Team, asset: Asset): Promise<string> {
  const admin = team.users.admin.actor;
  const { id: shareId, token } = await admin.post('/shares', {
    projectId: asset.projectId,
    assetIds: [asset.id],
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
    asset,
  );
  return shareId;
}
