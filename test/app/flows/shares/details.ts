import { range } from 'es-toolkit';
import { SHARE_PAGE_SIZE } from '../../../../domain/schemas/shares';
import { openApp, readAsset } from '../support/appSteps';
import { interceptRequests, setOnline } from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectNoText,
  expectText,
  press,
  scrollToText,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

async function openShareDetails(settings = {}) {
  const hero = await server.seedAsset(studio, { name: 'Hero.mp4' });
  const teaser = await server.seedAsset(studio, { name: 'Teaser.mp4' });
  const share = await server.createShare(studio, [hero, teaser], settings);
  await openApp(studio.admin, '/app/shares');
  await press(/^Round 1/);
  await expectText(/^Edit$/m);
  return { hero, teaser, share };
}

describe("a share's details", () => {
  test('an expired share is extended', async () => {
    await openShareDetails({ expiresAt: '2020-01-01T12:00:00Z' });
    await expectText(/^Expired/m);
    await press('Extend', /^7 more days/);
    await expectText(/^Live$/m);
  });

  test("a guest's approval arrives live", async () => {
    const { hero, share } = await openShareDetails();
    await server.setStatus(
      await server.openNamedVisit(share, 'Rae'),
      hero.id,
      'approved',
    );
    await expectText('1 view · 1 of 2 approved');
    await expectText(/^Rae · Guest$/m);
  });

  test('an asset in the Trash is listed, and can be removed from the share', async () => {
    const { hero, teaser, share } = await openShareDetails();
    await server.deleteAsset(studio, hero.id);
    await expectText(/^Hero.*In the Trash/m);
    await expectText('0 of 1 approved');
    await press('Edit');
    await expectText('Add assets');
    await press(/^Hero.*In the Trash/, 'Remove from share', 'Save');
    await expectEventually(() => studio.admin.get(`/shares/${share.id}`), {
      assetIds: [teaser.id],
    });
    await expectNoText('Add assets');
    await expectNoText('Hidden from recipients');
  });

  test('an asset that was restored late is shown again from the editor', async () => {
    const { teaser } = await openShareDetails();
    const { deletionIds } = await server.deleteAsset(studio, teaser.id);
    await server.setClockOffset(60_000);
    await studio.admin.post(`/projects/${studio.project.id}/trash/restore`, {
      deletionIds,
    });
    await expectText(/^Teaser.*Restored/m);
    await press('Edit');
    await expectText('Add assets');
    await press(/^Teaser.*Restored/, /^Show again/);
    await expectText('Actions for Teaser');
    await press('Save');
    await expectText('0 of 2 approved');
  });

  test("a waiting file's new version is shown only by a second press", async () => {
    const folder = await server.createFolder(studio, 'Dailies');
    const share = await server.createShare(studio, [], { folderId: folder.id });
    const { id } = await server.sendNamedFile(
      studio.member,
      folder,
      'Take.txt',
    );
    const readShare = () => studio.admin.get(`/shares/${share.id}`);
    await openApp(studio.admin, `/app/shares/${share.id}`);
    await expectText('Show 1 file on the link');
    await server.seedVersion(studio, await readAsset(id), studio.member);
    await press('Show 1 file on the link');
    await expectText('is now at v2.');
    expect((await readShare()).assets).toEqual([]);
    await press('Show 1 file on the link');
    await expectEventually(readShare, { assets: [{ versionNumber: 2 }] });
  });

  test('a revoked share offers no link', async () => {
    await openShareDetails();
    await press('Revoke link', 'Revoke link');
    await expectText(/^Revoked$/m);
    await expectNoText('Copy link');
    await press('Back');
    await expectText(/Round 1.*Revoked/);
  });

  test("a lost project's shares leave a Shares tab that is not on screen", async () => {
    const { admin, project } = studio;
    const { workspaceId } = project;
    await admin.post('/projects', { workspaceId, name: 'Other job' });
    await server.createShare(studio, [await server.seedAsset(studio)]);
    await openApp(admin, '/app/shares');
    await expectText('Round 1');
    await press(/^Projects/);
    await expectText('Other job');
    await admin.delete(`/projects/${project.id}`);
    await expectNoText('Alpine spot');
    setOnline(false);
    await press(/^Shares/);
    await expectText('Shared with me');
    await expectNoText('Round 1');
  });

  test('the Shares tab loads its second page on request', async () => {
    await server.seedShares(studio, [
      { title: 'First draft', revokedAt: new Date() },
      ...range(SHARE_PAGE_SIZE).map(() => ({ title: 'Live round' })),
    ]);
    const sendPageRequest = jest.fn(sendRequest => sendRequest());
    interceptRequests(/\/shares\?.*cursor=/, sendPageRequest);
    await openApp(studio.admin, '/app/shares');
    await expectText('Live round');
    expect(sendPageRequest).not.toHaveBeenCalled();
    await scrollToText('First draft');
  });
});
