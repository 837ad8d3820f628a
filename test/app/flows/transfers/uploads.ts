import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Linking, NativeModules } from 'react-native';
import { CHUNK_BYTES } from '../../../../domain/limits';
import { waitForScreen } from '../../entry/support/launchApp';
import {
  expectTiles,
  getSharePath,
  goOffline,
  killAndRestartApp,
  openBrowser,
  openShare,
  restartApp,
} from '../support/appSteps';
import { pickFiles, uploadFiles } from '../support/fileSteps';
import {
  holdRequests,
  interceptRequests,
  replyWith,
} from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectNoText,
  expectText,
  fillField,
  press,
  readScreen,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

const UPLOAD_BAR = /^Uploads:/;

async function listVersions() {
  const { assets } = await studio.admin.get(
    `/projects/${studio.project.id}/changes`,
  );
  return assets.map(asset => `${asset.name} v${asset.versionNumber}`).sort();
}

describe('a denied permission', () => {
  test('for the camera is explained, and leads to Settings', async () => {
    NativeModules.RNPermissions.request.mockResolvedValueOnce('blocked');
    await openBrowser();
    await press('Add', /photo$/i);
    await expectText('Allow camera access');
    await press('Open Settings');
    await waitForScreen(() => expect(Linking.openSettings).toHaveBeenCalled());
  });

  test('for the library is explained', async () => {
    NativeModules.ImagePicker.launchImageLibrary.mockImplementationOnce(
      (_options, callback) => callback({ errorCode: 'permission' }),
    );
    await openBrowser();
    await press('Add', /^Upload media/);
    await expectText('Allow photo access');
  });
});

describe('the upload queue', () => {
  test('after the app is killed, an upload resumes at its first unsent chunk', async () => {
    const { fetchBlob } = NativeModules.ReactNativeBlobUtil;
    const listSentChunks = () =>
      fetchBlob.mock.calls.map(([, , , url]) => url.split('/chunks/')[1]);
    const bytes = randomBytes(CHUNK_BYTES + 1);
    await openBrowser();
    fetchBlob.mockClear();
    const endStall = interceptRequests(
      /\/chunks\/1$/,
      () => new Promise(() => {}),
    );
    await uploadFiles(['Take.bin'], { 'Take.bin': bytes });
    await expectEventually(listSentChunks, ['0', '1']);

    endStall();
    killAndRestartApp('/app');
    await expectEventually(listVersions, ['Take.bin v1']);
    expect(listSentChunks()).toEqual(['0', '1', '1']);
  });

  test('files wait while offline, and can be cancelled and cleared', async () => {
    await openBrowser();
    await goOffline();
    await uploadFiles(range(100).map(index => `Note ${index}.txt`));
    await expectText('100 uploads paused');
    await press(UPLOAD_BAR, 'Cancel Note 0.txt');
    await expectText('99 paused');
    expect(readScreen().match(/^Cancel Note/gm).length).toBeLessThan(50);

    await press(
      'More',
      'Cancel all',
      'Cancel uploads',
      'More',
      'Clear finished',
    );
    await expectText('No uploads');
  });

  test('Retry all sends every failed upload, and they finish while another tab is open', async () => {
    await openBrowser();
    const releaseChunks = holdRequests(/\/chunks\//);
    const endRefusal = interceptRequests(/\/chunks\//, replyWith(413));
    await uploadFiles(['A.txt', 'B.txt']);
    await expectText('2 uploads failed');
    endRefusal();

    await press(UPLOAD_BAR, 'More', 'Retry all', 'Back', 'Account');
    releaseChunks();
    await expectText('2 files uploaded');
  });

  test("an upload whose folder was deleted can go to the project's top folder", async () => {
    const folder = await server.createFolder(studio, 'Day 1');
    await openBrowser({ folderId: folder.id });
    const releaseChunks = holdRequests(/\/chunks\//);
    await uploadFiles(['Notes.txt']);
    await press(UPLOAD_BAR);
    await server.deleteItems(studio, [folder]);
    releaseChunks();
    await press(/Tap to upload to Alpine spot/);
    await expectEventually(() => server.listLivePaths(studio), ['Notes.txt']);
  });

  describe('while encodes wait', () => {
    beforeEach(() => server.holdEncodes());
    afterEach(() => server.releaseEncodes());

    test("the upload's row and a guest's gallery follow the encode's progress", async () => {
      await openBrowser();
      const releaseChunks = holdRequests(/\/chunks\//);
      await uploadFiles(['Clip.mp4'], {
        'Clip.mp4': await readFile(await server.createClip()),
      });
      await press(UPLOAD_BAR);
      releaseChunks();
      await expectText('Done · Processing 0%');

      const { assets } = await studio.admin.get(
        `/projects/${studio.project.id}/changes`,
      );
      await server.setClockOffset(4000);
      await server.publishProgress(assets[0], 0.5);
      await expectText('Processing 49%');

      restartApp(getSharePath(await server.createShare(studio, assets)));
      await expectText('Processing 49%');
      await server.releaseEncodes();
      await expectNoText('Processing');
    });
  });
});

describe('uploading a version', () => {
  test('a batch with taken names asks once, and can become new versions', async () => {
    await server.seedFolder(studio, [
      { name: 'Brief.txt' },
      { name: 'Script.txt' },
    ]);
    await openBrowser();
    for (const answer of ['Cancel', 'New version']) {
      await uploadFiles(['Brief.txt', 'SCRIPT.txt', 'Terms.txt']);
      await expectText('2 names are already here');
      await press(answer);
    }
    await expectEventually(listVersions, [
      'Brief.txt v2',
      'Script.txt v2',
      'Terms.txt v1',
    ]);
  });

  test('Keep both numbers a file whose name is taken', async () => {
    await server.seedAsset(studio, { name: 'Brief.txt' });
    await openBrowser();
    await uploadFiles(['Brief.txt']);
    await press('Keep both');
    await expectEventually(listVersions, ['Brief (2).txt v1', 'Brief.txt v1']);
  });

  test('the row menu uploads a new version, which the tile shows', async () => {
    await server.seedAsset(studio, { name: 'Brief.txt' });
    await openBrowser();
    await pickFiles(
      ['Actions for Brief.txt', 'Upload new version', 'Choose from Files'],
      ['Final.txt'],
    );
    await expectText(/^v2$/m);
    await expectTiles(['Brief.txt']);
  });

  test('a file named like a version is offered for the link, and mailed to a guest who confirmed an address', async () => {
    const email = await server.createEmail();
    const share = await server.createShare(studio, [
      await server.uploadNamedFile(studio, 'Script_v1.txt'),
    ]);
    await openShare(share);
    await press('Get updates by email');
    await fillField('Email', email);
    await press('Send code');
    await fillField('Code', await server.takeGuestCode(email));
    await press('Confirm');
    await expectNoText(/^Confirm$/m);
    screen.unmount();

    await openBrowser();
    await uploadFiles(['Script_v2.txt']);
    await press('New version');
    await expectText('Put v2 on the link?');
    restartApp(`/app/projects/${studio.project.id}`);
    await press('Put v2 on the link?', 'Update link');
    await expectText('1 email is on its way.');
    await expectNoText('Put v2 on the link?');
    expect((await server.takeMail(email)).text).toMatch(/^Script_v2\.txt$/m);
  });
});
