import { launchFileServices } from './launchFileServices';

const ACTIVITY = { title: 'Uploading 3 of 6', percent: 40, isPaused: false };
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());

function launchInForeground(os) {
  const phone = launchFileServices({ os });
  const onSuspensionChange = jest.fn();
  phone.files.watchSuspension(onSuspensionChange);
  return {
    ...phone,
    onSuspensionChange,
    notifee: phone.native.NotifeeApiModule,
    async setActivity(activity) {
      phone.files.setUploadActivity(activity);
      await jest.advanceTimersByTimeAsync(1000);
    },
    async setAppState(appState) {
      phone.AppState.currentState = appState;
      phone.AppState.addEventListener.mock.calls.at(-1)[1](appState);
      await jest.advanceTimersByTimeAsync(1000);
    },
  };
}

describe('on Android', () => {
  test('uploads run under a dataSync foreground service, which stops with them', async () => {
    const { setActivity, notifee } = launchInForeground('android');
    await setActivity(ACTIVITY);
    expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
      title: 'Uploading 3 of 6',
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [1],
        progress: { current: 40, max: 100 },
      },
    });
    await setActivity(null);
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('a wake lock is held from the start of the service to its end', async () => {
    const { setActivity, native } = launchInForeground('android');
    const { acquireLock, releaseLock } = native.UploadWakeLock;
    await setActivity(ACTIVITY);
    expect(acquireLock).toHaveBeenLastCalledWith(5.5 * HOUR_MS);
    expect(releaseLock).not.toHaveBeenCalled();
    await setActivity(null);
    expect(releaseLock).toHaveBeenCalledTimes(1);
  });

  test('the wake lock of paused uploads has a timeout of ten minutes', async () => {
    const { setActivity, native } = launchInForeground('android');
    await setActivity(ACTIVITY);
    await setActivity({ ...ACTIVITY, isPaused: true });
    expect(native.UploadWakeLock.acquireLock).toHaveBeenLastCalledWith(600_000);
  });

  test('no wake lock is held if the system refuses the service', async () => {
    const { setActivity, notifee, native } = launchInForeground('android');
    notifee.displayNotification.mockRejectedValue(new Error('not allowed'));
    await setActivity(ACTIVITY);
    expect(native.UploadWakeLock.acquireLock).not.toHaveBeenCalled();
  });

  test('the app is not suspended in the background while the service runs', async () => {
    const { setActivity, setAppState, onSuspensionChange } =
      launchInForeground('android');
    await setActivity(ACTIVITY);
    await setAppState('background');
    expect(onSuspensionChange).toHaveBeenLastCalledWith(false);
  });

  test('the service starts only from the foreground', async () => {
    const { setActivity, setAppState, notifee } = launchInForeground('android');
    await setAppState('background');
    await setActivity(ACTIVITY);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
    await setAppState('active');
    expect(notifee.displayNotification).toHaveBeenCalled();
  });

  test('the service stops, and uploads pause, before six hours in the background', async () => {
    const { setActivity, setAppState, notifee, onSuspensionChange } =
      launchInForeground('android');
    await setActivity(ACTIVITY);
    await setAppState('background');
    await jest.advanceTimersByTimeAsync(5.9 * HOUR_MS);
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
    expect(onSuspensionChange).toHaveBeenLastCalledWith(true);
  });

  test('a service that timed out starts again when the app is opened', async () => {
    const { setActivity, setAppState, notifee } = launchInForeground('android');
    await setActivity(ACTIVITY);
    await setAppState('background');
    await jest.advanceTimersByTimeAsync(6 * HOUR_MS);
    notifee.displayNotification.mockClear();
    await setAppState('active');
    expect(notifee.displayNotification).toHaveBeenCalled();
  });

  test('if the system refuses the service, the background counts as suspended', async () => {
    const { setActivity, setAppState, notifee, onSuspensionChange } =
      launchInForeground('android');
    notifee.displayNotification.mockRejectedValue(
      new Error('startForegroundService() not allowed'),
    );
    await setActivity(ACTIVITY);
    await setAppState('background');
    expect(onSuspensionChange).toHaveBeenLastCalledWith(true);
  });
});

describe('on iOS', () => {
  test('the screen stays awake while uploads run, and not while they are paused', async () => {
    const { setActivity, native } = launchInForeground('ios');
    const { activate, deactivate } = native.ReactNativeKCKeepAwake;
    await setActivity(ACTIVITY);
    expect([activate.mock.calls.length, deactivate.mock.calls.length]).toEqual([
      1, 0,
    ]);
    await setActivity({ ...ACTIVITY, isPaused: true });
    expect(deactivate).toHaveBeenCalledTimes(1);
  });

  test('the screen stays awake until both an upload and a download have ended', async () => {
    const { files, setActivity, native } = launchInForeground('ios');
    const { deactivate } = native.ReactNativeKCKeepAwake;
    const releaseScreen = files.keepScreenAwake();
    await setActivity(ACTIVITY);
    await setActivity({ ...ACTIVITY, percent: 80 });
    await setActivity(null);
    expect(deactivate).not.toHaveBeenCalled();
    releaseScreen();
    expect(deactivate).toHaveBeenCalledTimes(1);
  });

  test('the app is suspended in the background, but not under Control Centre', async () => {
    const { setAppState, onSuspensionChange } = launchInForeground('ios');
    for (const appState of ['inactive', 'background', 'active']) {
      await setAppState(appState);
    }
    expect(onSuspensionChange.mock.calls).toEqual([[false], [true], [false]]);
  });
});
