import { waitForScreen } from '../../entry/support/launchApp';
import { MemoryRealm } from '../../entry/support/MemoryRealm';
import {
  goOffline,
  openApp,
  openBrowser,
  restartApp,
  seedTakes,
} from '../support/appSteps';
import {
  failRequest,
  interceptRequests,
  setOnline,
} from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectNoText,
  expectState,
  expectText,
  press,
  scrollToText,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

describe('notifications', () => {
  test('the Inbox counts unread items live, says what was deleted, and marks all read', async () => {
    const asset = await server.seedAsset(studio);
    await openApp(studio.admin, '/app/inbox');
    await expectText("You're all caught up");

    await server.postComment(studio.member, asset);
    await expectText('Inbox, 1 unread');
    await server.deleteAsset(studio, asset.id);
    await expectText(/^Unread Mika Kim commented.*This file was deleted\./m);
    await press('Mark all read');
    await expectNoText('1 unread');
  });

  test('scrolling the Inbox loads older items', async () => {
    for (const [index, id] of (await seedTakes(32)).entries()) {
      await server.postComment(
        studio.member,
        { id },
        { text: `Note ${index + 1}` },
      );
    }
    await openApp(studio.admin, '/app/inbox');
    await expectText('Note 32');
    await scrollToText(/^Note 1$/m);
  });

  test('a switch that cannot be saved moves back, and says why', async () => {
    await openApp(studio.admin, '/app/account/notifications');
    interceptRequests(/mute/, failRequest);
    await press('Mute Alpine spot');
    await expectText("Can't reach the server");
    await expectState('Mute Alpine spot', 'checked', false);
  });

  test('a project is muted', async () => {
    await openApp(studio.admin, '/app/account/notifications');
    await press('Mute Alpine spot');
    await expectEventually(() => studio.admin.get('/notification-prefs'), {
      mutedProjectIds: [studio.project.id],
    });
  });

  test('an approval of an older version opens that version', async () => {
    const clip = await server.seedAsset(studio);
    const guest = await server.seedVisitor(studio, [clip]);
    await server.seedVersion(studio, clip);
    await server.setStatus(guest, clip.id, 'approved');
    await openApp(studio.admin, '/app/inbox');
    await press(/^Unread.*approved v1 of Clip\.mp4/);
    await expectText('Versions, showing v1');
  });

  test("a new version's notification opens it, although the cache has only the old one", async () => {
    const clip = await server.seedAsset(studio);
    await openBrowser({ user: studio.reviewer });
    await goOffline();
    await server.uploadNamedFile(studio, 'Cut.txt', clip);
    restartApp('/app/inbox');
    setOnline(true);
    await press(/^Unread.*added a new version/);
    await expectText('Versions, showing v2');
  });

  test('the Inbox can be read after a cold start offline, without having been opened', async () => {
    await server.postComment(studio.member, await server.seedAsset(studio), {
      text: 'Seen before',
    });
    await openApp(studio.admin);
    await waitForScreen(() =>
      expect(JSON.stringify([...MemoryRealm.storedRecords])).toContain(
        'Seen before',
      ),
    );
    await goOffline();

    restartApp('/app/inbox');
    await expectText('Seen before');
    await expectText('Inbox, 1 unread');
  });
});
