import { randomUUID } from 'node:crypto';
import type { Asset } from '../../domain/schemas/assets';
import { ApiActor } from '../apiActor';
import type { Team } from './createTeam';

/** A public share of the assets tagged "hero", with one guest's comment on the first. */
export async function createShare(team: Team, assets: Asset[]): Promise<void> {
  const admin = team.users.admin.actor;
  const sharedAssets = assets.filter(({ tags }) => tags.includes('hero'));
  const [firstAsset] = sharedAssets;
  const { token } = await admin.post('/shares', {
    projectId: firstAsset?.projectId,
    assetIds: sharedAssets.map(({ id }) => id),
    title: 'Alpine spot, round 3',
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
  await guest.post(`/assets/${firstAsset?.id}/comments`, {
    id: randomUUID(),
    timecodeMs: 40_000,
    text: 'Beautiful. Could we see a version without music too?',
  });
}
