import { controlShare, openShare } from '../e2e/shares/sharePage';
import {
  dragWithMouse,
  getRadio,
  openBrowser,
} from '../e2e/support/browserSteps';
import { test } from '../e2e/support/fixtures';
import { chooseFiles, holdRequests } from '../e2e/support/transferSteps';
import { createCollection } from '../support/createCollection';
import { sendNamedFile } from '../support/folderLinkSteps';
import { createFolder } from '../support/seedFolder';
import { createShare, openNamedVisit } from '../support/shareSteps';
import { seedAsset, type Studio } from '../support/studio';
import {
  captureOpenSheet,
  captureScreen,
  captureSheet,
  captureTransientState,
} from './support/captureScreen';
import { uploadStill } from './support/uploadStill';

async function createDailies(studio: Studio) {
  const dailies = await createFolder(studio, 'Dailies');
  const firstDay = await createFolder(studio, 'Day 1', dailies.id);
  const secondDay = await createFolder(
    studio,
    'Day 2, north ridge',
    dailies.id,
  );
  await Promise.all(
    [dailies, dailies, firstDay, firstDay, secondDay].map(({ id }, index) =>
      uploadStill(studio.admin, id, 12 + index, `Take ${index + 1}.jpg`),
    ),
  );
  const share = await createShare(studio, [], {
    title: 'Alpine dailies',
    folderId: dailies.id,
    uploadFolderId: dailies.id,
    allowDownload: true,
  });
  return { dailies, share };
}

const createFile = (name: string, sizeBytes: number) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.alloc(sizeBytes, 'x'),
});

test('a followed folder, for the team', async ({ server, studio, openApp }) => {
  const { dailies, share } = await createDailies(studio);
  await createFolder(studio, 'Sound');
  await uploadStill(studio.member, dailies.id, 20, 'Rough grade.jpg');
  await sendNamedFile(studio.member, dailies, 'Call sheet.docx');
  const guest = await openNamedVisit(server.anonymous, share, 'Rae Silva');
  await sendNamedFile(guest, share, 'Logo.ai');
  const page = await openBrowser(openApp, studio);
  const { getButton, getText } = controlShare(page);
  await getText(/^Shared$/)
    .first()
    .waitFor();
  await captureScreen(page, 'folder-link-mark');
  await getButton(/^Dailies/)
    .last()
    .tap();
  await getText(/^Anyone who opens/).waitFor();
  await captureScreen(page, 'folder-link-browser');
  await captureSheet(page, 'Add', 'folder-link-add');
  await captureSheet(page, 'More', 'folder-link-menu');
  await getButton(/^2 files are waiting/).tap();
  await getText('Keep them off the link').waitFor();
  await captureScreen(page, 'folder-link-waiting');
  await captureTransientState(page, 'folder-link-details', () =>
    getText('Follows a folder').evaluate(element => element.scrollIntoView()),
  );
  await getButton('Edit').tap();
  await getText('Show new versions at once').waitFor();
  await captureScreen(page, 'folder-link-editor');
  await getRadio(page, 'Upload only').tap();
  await captureScreen(page, 'folder-link-editor-upload');
  await captureSheet(page, /^Files go to/, 'folder-link-picker');
});

test('a followed folder, for a visitor', async ({ studio, openApp }) => {
  const { share } = await createDailies(studio);
  const updateShare = (body: object) =>
    studio.admin.patch(`/shares/${share.id}`, body);
  await updateShare({ uploadLimitBytes: 5_000_000 });
  const { page, getButton, getText, enterName } = await openShare(
    openApp,
    share,
  );
  await getButton(/^Day 1/).waitFor();
  await captureScreen(page, 'folder-link-gallery');
  await getButton(/^Day 1/).tap();
  await captureScreen(page, 'folder-link-subfolder');

  await getButton('All files').tap();
  await getButton(/^Send files/).tap();
  await chooseFiles(page, 'Choose files', createFile('Logo.ai', 400_000));
  await enterName('Rae Silva');
  await getText(/^Sent /).waitFor();
  const releaseChunks = await holdRequests(page, '**/chunks/*');
  await chooseFiles(page, 'Choose files', [
    createFile('Voice-over.wav', 2_000_000),
    createFile('Archive.zip', 6_000_000),
  ]);
  await getText(/^This link has no room/).waitFor();
  await captureScreen(page, 'folder-link-sending');
  releaseChunks();

  const empty = await createFolder(studio, 'Empty');
  await updateShare({
    folderId: empty.id,
    theme: 'light',
    title: 'Brand files',
  });
  await getText('Sending as Rae Silva').waitFor();
  await captureScreen(page, 'folder-link-upload-only');
  await updateShare({ uploadFolderId: null });
  await getText("This link can't take more files").waitFor();
  await captureScreen(page, 'folder-link-full');

  const other = await openShare(openApp, share);
  await other.getText('Nothing here yet').waitFor();
  await captureScreen(other.page, 'folder-link-empty');
});

test('a drop on a followed folder, and sharing a collection', async ({
  studio,
  openApp,
}) => {
  const dailies = await createFolder(studio, 'Dailies');
  await createShare(studio, [], {
    folderId: dailies.id,
    visibility: 'invite',
    invitees: ['rae@client.example', 'lee@client.example'],
  });
  await seedAsset(studio);
  await createCollection(studio, { filter: { includeSubfolders: true } });
  const page = await openBrowser(openApp, studio);
  const { getButton, getText, tapInDialog } = controlShare(page);
  await dragWithMouse(getButton(/^Clip/).first(), getButton(/^Dailies/).last());
  await page.mouse.up();
  await getText(/^The 2 people invited/).waitFor();
  await captureOpenSheet(page, 'folder-link-drop');

  await getButton(/^Circled takes/)
    .last()
    .tap();
  await captureSheet(page, 'More', 'folder-link-collection');
  await getButton('More').tap();
  await tapInDialog('Share these files');
  await getText('Assets · 1').waitFor();
  await captureScreen(page, 'folder-link-editor-assets');
});
