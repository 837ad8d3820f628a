import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { CHUNK_BYTES } from '../../../domain/limits';
import { press } from '../flows/support/screenSteps';
import { defineBackTests } from './backTests';
import { defineNotificationTests } from './notificationTests';
import { failOnConsoleErrors } from './support/failOnConsoleErrors';
import {
  launchApp,
  loadEntry,
  TABLET,
  waitForScreen,
  waitForText,
} from './support/launchApp';

// A link to each screen, and a text that shows once it has loaded.
const SCREENS = [
  ['app', 'Alpine spot'],
  ['app/search', 'Assets'],
  ['app/inbox', /A note on Still/],
  ['app/inbox?tab=waiting', /from Mika Kim/],
  ['app/approvals/:request', /Asked by Mika Kim/],
  ['app/projects/:project/request-approval?requestId=:request', 'Needs'],
  ['app/account', 'Jo Ortiz'],
  ['app/account/notifications', 'Alpine spot'],
  ['app/account/offline', 'Offline storage'],
  ['app/uploads', 'Uploads'],
  ['app/projects/:project', /^Still/],
  ['app/projects/:project/trash', 'Trash'],
  ['app/projects/:project/settings', 'Alex Lund'],
  ['app/projects/:project/activity', 'Export CSV'],
  ['app/projects/:project/assets/:video', /A note on Clip/],
  ['app/projects/:project/assets/:image', /A note on Still/],
  ['app/projects/:project/assets/:audio', /A note on Sound/],
  ['app/workspaces/:workspace/fields', 'Due'],
  ['app/workspaces/:workspace/members', 'Mika Kim'],
  ['app/workspaces/:workspace/storage', 'Old versions'],
  ['app/shares', 'Round 1'],
  ['app/shares/:share', 'Round 1'],
  ['app/projects/:project/share?shareId=:share', 'Description'],
  ['s/:shareToken?server=:server', /^Still/],
  ['app/verify?token=abc&server=:server', 'Sign in to Circletake'],
];

const TABLET_SCREENS = [
  ['app/projects/:project', /^Still/],
  ['app/projects/:project/assets/:video', /A note on Clip/],
];

/** The real entry, adapters and server, on Hermes's globals, with only native code replaced. */
export function definePhoneTests(platform: 'ios' | 'android') {
  let serverProcess;
  let studio;

  const getButton = name => screen.getByRole('button', { name });

  function openLink(
    path,
    { origin = 'circletake://', size, isSignedIn = true } = {},
  ) {
    const values = { ...studio.ids, server: encodeURIComponent(studio.url) };
    return launchApp({
      account: isSignedIn && { ...studio.session, serverUrl: studio.url },
      link: origin + path.replace(/:(\w+)/g, (_match, name) => values[name]),
      size,
    });
  }

  async function requestAs(token, method, path, body) {
    const response = await global.hostNetwork.fetch(studio.url + path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    return response.json();
  }

  const requestAsMember = (...request) =>
    requestAs(studio.memberToken, ...request);

  beforeAll(async () => {
    serverProcess = fork(require.resolve('./support/serveStudio.ts'), {
      execArgv: ['--import', 'tsx'],
    });
    const ready = once(serverProcess, 'message');
    expect(Platform.OS).toBe(platform);
    loadEntry();
    [studio] = await ready;
  }, 600_000);

  afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  });

  failOnConsoleErrors();

  test.each(SCREENS)('%s opens on a phone', async (path, text) => {
    await openLink(path);
    expect(await waitForText(text)).toBeOnTheScreen();
  });

  test.each(TABLET_SCREENS)(
    '%s opens on a tablet, by https',
    async (path, text) => {
      await openLink(path, {
        origin: 'https://review.example.com/',
        size: TABLET,
      });
      expect(await waitForText(text)).toBeOnTheScreen();
    },
  );

  test('a first launch asks for the server, signs in, and fills the keychain', async () => {
    await launchApp({});
    fireEvent.press(await waitForText('Choose a server'));
    await waitForText('Server address');
    fireEvent.changeText(screen.getByLabelText('Server address'), studio.url);
    fireEvent.press(getButton('Connect'));

    await waitForText('Password');
    fireEvent.changeText(screen.getByLabelText('Email'), studio.email);
    fireEvent.changeText(screen.getByLabelText('Password'), studio.password);
    fireEvent.press(getButton('Sign in'));

    await waitForText('Alpine spot');
    const [entry] = NativeModules.RNKeychainManager.entries.values();
    expect(JSON.parse(entry.password).user.email).toBe(studio.email);
  });

  test('a comment reaches the server', async () => {
    await openLink('app/projects/:project/assets/:image');
    await waitForText(/A note on Still/);
    fireEvent.changeText(
      screen.getByPlaceholderText('Add a comment'),
      'Warmer 🔥',
    );
    fireEvent.press(await waitForScreen(() => getButton('Send')));

    await waitForScreen(async () => {
      const path = `/assets/${studio.ids.image}/comments`;
      const { items } = await requestAsMember('GET', path);
      expect(items.map(({ text }) => text)).toContain('Warmer 🔥');
    });
  });

  test("a teammate's comment arrives over the socket", async () => {
    await openLink('app/projects/:project/assets/:video');
    await waitForText(/A note on Clip/);
    await requestAsMember('POST', `/assets/${studio.ids.video}/comments`, {
      id: require('node:crypto').randomUUID(),
      text: 'Sent live',
    });
    expect(await waitForText(/Sent live/)).toBeOnTheScreen();
  });

  test("a guest's reply reaches its thread", async () => {
    await openLink('s/:shareToken?server=:server&assetId=:image', {
      isSignedIn: false,
    });
    fireEvent.press(await waitForScreen(() => getButton('Reply')));
    fireEvent.changeText(screen.getByPlaceholderText('Add a reply'), 'It does');
    fireEvent.press(await waitForScreen(() => getButton('Send')));
    fireEvent.changeText(await waitForText('Your name'), 'Rae');
    fireEvent.press(getButton('Continue'));

    await waitForScreen(async () => {
      const path = `/assets/${studio.ids.image}/comments`;
      const { items } = await requestAsMember('GET', path);
      expect(items.filter(({ parentId }) => parentId)).toMatchObject([
        { text: 'It does', authorName: 'Rae' },
      ]);
    });
  });

  test("an invitee's link takes one tap and the mailed code", async () => {
    await openLink(
      's/:inviteToken?server=:server&email=rae%2Bads%40client.example',
      { isSignedIn: false },
    );
    await waitForText('North Studio invited you');
    const mail = once(serverProcess, 'message');
    fireEvent.press(getButton('Email me a code'));
    await waitForText('Check your email');
    const [{ code }] = await mail;
    fireEvent.changeText(screen.getByLabelText('Code'), code);

    expect(await waitForText('Legal review')).toBeOnTheScreen();
  });

  test('a file from the library is uploaded, and passes the checksum', async () => {
    const { ImagePicker, ReactNativeBlobUtil } = NativeModules;
    ReactNativeBlobUtil.disk.set('/tmp/picked', Buffer.alloc(CHUNK_BYTES + 1));
    ImagePicker.launchImageLibrary.mockImplementationOnce(
      (_options, callback) =>
        callback({
          assets: [{ uri: 'file:///tmp/picked', fileName: 'Take.mov' }],
        }),
    );
    await openLink('app/projects/:project');
    fireEvent.press(await waitForScreen(() => getButton('Add')));
    fireEvent.press(await waitForText('Upload media'));

    expect(await waitForText('Actions for Take.mov')).toBeOnTheScreen();
  });

  defineNotificationTests({
    launchSignedIn: () =>
      launchApp({ account: { ...studio.session, serverUrl: studio.url } }),
    findNotification: assetName =>
      waitFor(
        async () => {
          const { items } = await requestAs(
            studio.adminToken,
            'GET',
            '/notifications',
          );
          const notification = items.findLast(
            ({ assetId }) => assetId === studio.ids[assetName],
          );
          expect(notification).toBeDefined();
          return notification;
        },
        { timeout: 30_000 },
      ),
  });

  if (platform === 'android') {
    defineBackTests(openLink);

    test("the date dialog's local instant is saved as that day", async () => {
      NativeModules.RNCDatePicker.open.mockResolvedValueOnce({
        action: 'dateSetAction',
        timestamp: new Date(2031, 11, 31).getTime(),
        utcOffset: -new Date(2031, 11, 31).getTimezoneOffset(),
      });
      await openLink('app/projects/:project/assets/:audio');
      await press('Fields', 'Due None');
      await waitForScreen(async () => {
        const path = `/assets/${studio.ids.audio}`;
        const { custom } = await requestAsMember('GET', path);
        expect(Object.values(custom)).toEqual(['2031-12-31']);
      });
    });
  } else {
    test('Draw opens the drawing area', async () => {
      await openLink('app/projects/:project/assets/:image');
      fireEvent.press(await waitForScreen(() => getButton('Draw')));
      expect(
        await waitForScreen(() => screen.getByLabelText('Drawing area')),
      ).toBeOnTheScreen();
    });
  }
}
