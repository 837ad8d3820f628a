import { getClipPath } from '../../../dev/demo/media/clips';
import { renderStill } from '../../../dev/demo/media/renderStill';
import { uploadAsset } from '../../e2e/player/playerPage';
import { postComment } from '../../support/comments';
import {
  createShare,
  openNamedVisit,
  openVisit,
} from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';
import { deleteAsset, setStatus } from '../../support/teamSteps';

/** One share in each state that a link can have. */
export async function seedShares(server, studio) {
  const assets = await Promise.all([
    uploadAsset(studio, getClipPath('dusk-pan'), 'Hero cut.mp4'),
    uploadAsset(studio, await renderStill(2), 'Key art.jpg'),
    uploadAsset(
      studio,
      await renderStill(3, { width: 800, height: 1200 }),
      'Poster.jpg',
    ),
    uploadAsset(studio, await renderStill(4), 'Billboard.jpg'),
  ]);
  const reel = await createShare(studio, assets.slice(0, 3), {
    title: 'Alpine spot, round 3',
    description: 'New grade and a shorter end card. Notes by Friday, please.',
    theme: 'light',
    layout: 'reel',
    accent: '#a8431c',
    allowDownload: true,
    expiresAt: new Date(Date.now() + 7 * 86_400_000).toISOString(),
  });
  const guest = await openNamedVisit(server.anonymous, reel, 'Rae Soto');
  await postComment(guest, assets[0], { timecodeMs: 2000 });
  await setStatus(guest, assets[1].id, 'approved');
  await setStatus(guest, assets[2].id, 'rejected');
  await openVisit(server.anonymous, reel);
  const revoked = await createShare(studio, assets.slice(2), {
    title: 'Poster, first draft',
  });
  await studio.admin.post(`/shares/${revoked.id}/revoke`);
  const deletedAsset = await seedAsset(studio);
  const emptied = await createShare(studio, [deletedAsset], {
    title: 'Animatic',
  });
  await deleteAsset(studio, deletedAsset.id);

  return {
    reel,
    revoked,
    emptied,
    unknown: { token: 'unknown' },
    grid: await createShare(studio, assets, {
      title: 'Print selects',
      accent: '#086f6a',
    }),
    locked: await createShare(studio, assets.slice(1), {
      title: 'Legal review',
      passcode: 'alpine',
    }),
    invited: await createShare(studio, assets.slice(3), {
      title: 'Billboard sign-off',
      visibility: 'invite',
      invitees: [studio.admin.email],
    }),
    expired: await createShare(studio, assets, {
      expiresAt: '2026-03-01T12:00:00Z',
    }),
  };
}
