import { act } from '@testing-library/react-native';
import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { expectEventually, expectText } from '../flows/support/screenSteps';
import { getAccessibleName, listNativeViews } from './support/nativeViews';

const EVENT_NAME = 'app.notifee.notification-event';
const PRESS_TYPE = 1;

function buildPressEvent({ id }) {
  return {
    type: PRESS_TYPE,
    detail: {
      notification: { id, data: { notificationId: id } },
      pressAction: { id: 'default' },
    },
  };
}

/**
 * Before any screen mounts, Android runs a headless task and also keeps the initial notification.
 * iOS only replays the event: with scenes, the launch options name no notification.
 */
function deliverLaunchPress(event) {
  if (Platform.OS === 'android') {
    AppRegistry.startHeadlessTask(1, EVENT_NAME, { ...event, headless: true });
    NativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValueOnce(
      event.detail,
    );
  } else {
    DeviceEventEmitter.emit(EVENT_NAME, event);
  }
}

function expectSelectedComment(text: string) {
  return expectEventually(
    () =>
      listNativeViews()
        .filter(
          ({ props }) => props.role === 'article' && props['aria-current'],
        )
        .map(getAccessibleName),
    [expect.stringContaining(text)],
  );
}

/** `findNotification` returns the oldest notification of an asset, which is for its first comment. */
export function defineNotificationTests({ launchSignedIn, findNotification }) {
  describe('a pressed notification', () => {
    test('opens its comment while the app runs', async () => {
      const notification = await findNotification('image');
      await launchSignedIn();
      await expectText('Alpine spot');
      act(() =>
        DeviceEventEmitter.emit(EVENT_NAME, buildPressEvent(notification)),
      );
      await expectSelectedComment('A note on Still');
    });

    test('opens its comment on a cold start', async () => {
      const notification = await findNotification('audio');
      deliverLaunchPress(buildPressEvent(notification));
      await launchSignedIn();
      await expectSelectedComment('A note on Sound');
    });
  });
}
