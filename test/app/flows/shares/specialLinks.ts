import { listNativeViews } from '../../entry/support/nativeViews';
import { getSharePath, openShare, restartApp } from '../support/appSteps';
import { pickFiles } from '../support/fileSteps';
import { interceptRequests } from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectText,
  fillField,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

async function enterName() {
  await fillField('Your name', 'Rae Silva');
  await press('Continue');
}

/** Picks a file on an upload link whose chunks never arrive. */
async function startStalledUpload(user = null) {
  const share = await server.createShare(studio, [], {
    uploadFolderId: studio.project.rootFolderId,
  });
  await openShare(share, user);
  const endInterception = interceptRequests(
    /\/chunks\//,
    () => new Promise(() => {}),
  );
  await pickFiles(['Choose files'], ['Logo.txt']);
  if (!user) {
    await enterName();
  }
  await expectText('Uploading');
  return { share, endInterception };
}

describe('upload and watermarked links', () => {
  test("a guest's upload resumes after a restart", async () => {
    const { admin, project } = studio;
    const { share, endInterception } = await startStalledUpload();
    restartApp(getSharePath(share));
    endInterception();
    await expectEventually(() => admin.get(`/projects/${project.id}/changes`), {
      assets: [{ name: 'Logo.txt', sizeBytes: 8 }],
    });
  });

  test("a guest's Sign out warns of an unfinished upload", async () => {
    await startStalledUpload();
    await press(/^Sending as/, 'Sign out');
    await expectText("1 upload hasn't finished");
  });

  test("the account's Sign out warns of an unfinished upload in a link", async () => {
    await startStalledUpload(studio.reviewer);
    restartApp('/app/account');
    await press('Sign out');
    await expectText("1 upload hasn't finished");
  });

  test("the native player gets a watermarked link's stream, not a stored rendition", async () => {
    const clip = await server.seedProcessedAsset(
      studio,
      await server.createClip(),
      'Cut.mp4',
    );
    await openShare(
      await server.createShare(studio, [clip], { watermark: true }),
    );
    await enterName();
    await press('Open Cut');
    await expectEventually(
      () =>
        listNativeViews()
          .filter(({ type }) => type === 'RCTVideo')
          .map(({ props }) => props.src.uri),
      [expect.stringMatching(/index\.m3u8$/)],
    );
  });
});
