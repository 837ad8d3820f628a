// Notifee's own JavaScript and validators run here; only its native module is replaced.
import { createNotifeeModule } from '../support/nativeModules';

const CONTENT = {
  id: 'notification-1',
  title: 'Mika <b> commented',
  body: 'Less <i> & more',
};
const PRESS_EVENT = {
  type: 1,
  detail: {
    notification: { id: CONTENT.id, data: { notificationId: CONTENT.id } },
    pressAction: { id: 'default' },
  },
};

function loadNotifier(platform: 'android' | 'ios', initialNotification = null) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  const nativeModule = createNotifeeModule();
  nativeModule.getInitialNotification.mockResolvedValue(initialNotification);
  NativeModules.NotifeeApiModule = nativeModule;
  const headlessTasks = {};
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name: string, provideTask) => {
      headlessTasks[name] = provideTask;
    });
  return {
    nativeModule,
    notifier: require('../../../src/device/phone/notifications')
      .notificationServices.notifier,
    emitForegroundEvent: event =>
      DeviceEventEmitter.emit('app.notifee.notification-event', event),
    runHeadlessTask: event =>
      headlessTasks['app.notifee.notification-event']()(event),
  };
}

async function subscribeToPresses(notifier) {
  const handler = jest.fn();
  notifier.onPress(handler);
  await new Promise(setImmediate);
  return handler;
}

test("on Android, users' text is escaped and shown on a channel that exists", async () => {
  const { notifier, nativeModule } = loadNotifier('android');
  await notifier.showNotification(CONTENT);
  expect(nativeModule.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'activity' }),
  );
  expect(nativeModule.displayNotification.mock.lastCall).toMatchObject([
    {
      title: 'Mika &lt;b&gt; commented',
      body: 'Less &lt;i&gt; &amp; more',
      android: {
        channelId: 'activity',
        pressAction: { launchActivity: 'default' },
      },
    },
  ]);
});

test("on iOS, users' text is shown as it is", async () => {
  const { notifier, nativeModule } = loadNotifier('ios');
  await notifier.showNotification(CONTENT);
  expect(nativeModule.displayNotification.mock.lastCall).toMatchObject([
    CONTENT,
  ]);
});

test('a press while the app is open is reported', async () => {
  const { notifier, emitForegroundEvent } = loadNotifier('ios');
  const handler = await subscribeToPresses(notifier);
  emitForegroundEvent(PRESS_EVENT);
  expect(handler.mock.calls).toEqual([[CONTENT.id]]);
});

test('a press before the account has loaded is held until then', async () => {
  const { notifier, emitForegroundEvent } = loadNotifier('ios');
  emitForegroundEvent(PRESS_EVENT);
  expect((await subscribeToPresses(notifier)).mock.calls).toEqual([
    [CONTENT.id],
  ]);
});

test('a cold start that delivers the press twice reports it once', async () => {
  const { notifier, runHeadlessTask } = loadNotifier(
    'android',
    PRESS_EVENT.detail,
  );
  await runHeadlessTask(PRESS_EVENT);
  expect((await subscribeToPresses(notifier)).mock.calls).toEqual([
    [CONTENT.id],
  ]);
});

test('a press on the upload notification is ignored', async () => {
  const { notifier } = loadNotifier('android', {
    notification: { id: 'uploads', data: {} },
  });
  expect(await subscribeToPresses(notifier)).not.toHaveBeenCalled();
});

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])(
  'authorization status %d counts as granted: %s',
  async (authorizationStatus, expected) => {
    const { notifier, nativeModule } = loadNotifier('ios');
    nativeModule.requestPermission.mockResolvedValue({
      authorizationStatus,
      ios: {},
    });
    expect(await notifier.permission.requestPermission()).toBe(expected);
  },
);
