import { PREVIEW_ERRORS } from '../../../../server/src/media/previewErrors';
import { waitForScreen } from '../../entry/support/launchApp';
import { openPlayer, readAsset } from '../support/appSteps';
import { exportFile } from '../support/fileSteps';
import { server } from '../support/remoteServer';
import { expectText, press } from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

describe("an asset that the Player can't show", () => {
  test.each([
    [{ processing: true }, 'Preparing a preview'],
    [{ previewError: PREVIEW_ERRORS.incomplete }, PREVIEW_ERRORS.incomplete],
  ])('media with %j says why', async (media, expectedText) => {
    await openPlayer(studio.member, await server.seedAsset(studio, { media }));
    await expectText(expectedText);
  });

  test('another kind of file can be exported', async () => {
    await openPlayer(
      studio.member,
      await server.uploadNamedFile(studio, 'Notes.txt'),
    );
    expect((await exportFile('Export')).name).toBe('Notes.txt');
  });

  test('an asset deleted meanwhile says so', async () => {
    const asset = await server.seedAsset(studio);
    await openPlayer(studio.member, asset);
    await server.deleteAsset(studio, asset.id);
    await expectText('This asset is no longer here');
  });

  test('an asset of a project to which access is lost says so', async () => {
    const { admin, reviewer, project } = studio;
    await openPlayer(reviewer, await server.seedAsset(studio));
    const memberId = await server.getMemberId(studio, reviewer);
    await admin.delete(`/projects/${project.id}/reviewers/${memberId}`);
    await expectText('This asset is no longer here');
  });

  test('Info rebuilds a preview', async () => {
    const still = await server.ingestFile(studio, await server.createStill());
    await openPlayer(studio.admin, still);
    await press('Info', 'Rebuild preview');
    await waitForScreen(async () =>
      expect((await readAsset(still.id)).thumbKey).not.toBe(still.thumbKey),
    );
  });
});
