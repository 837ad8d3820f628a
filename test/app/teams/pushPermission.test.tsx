import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { PushNotice } from '../../../src/features/notifications/components/PushNotice';
import { useIsTargetOnScreen } from '../../../src/features/notifications/hooks/useIsTargetOnScreen';
import { showPushMessages } from '../../../src/features/notifications/showPushMessages';
import { createTestDevice, renderInShell } from '../support/renderInShell';

const MESSAGE = {
  id: 'notification-1',
  authorName: 'Mika Kim',
  action: 'approved',
  count: 1,
  targetName: 'Hero.mp4',
  projectName: 'Alpine spot',
  excerpt: null,
};

function createNotifier({ userAllows }) {
  let isGranted = false;
  return {
    showNotification: jest.fn(async () => {}),
    permission: {
      isGranted: async () => isGranted,
      requestPermission: jest.fn(async () => (isGranted = userAllows)),
      openSettings: jest.fn(),
    },
  };
}

async function deliverMessages(
  notifier,
  messages,
  isTargetOnScreen = () => false,
) {
  const gateway = { onMessage: jest.fn() };
  showPushMessages(gateway, notifier, isTargetOnScreen, jest.fn());
  await Promise.all(messages.map(gateway.onMessage.mock.lastCall[0]));
}

describe('showPushMessages', () => {
  test('asks for no permission before the first message', async () => {
    const notifier = createNotifier({ userAllows: true });
    await deliverMessages(notifier, []);
    expect(notifier.permission.requestPermission).not.toHaveBeenCalled();
  });

  test('shows the message that caused the prompt', async () => {
    const notifier = createNotifier({ userAllows: true });
    await deliverMessages(notifier, [MESSAGE]);
    expect(notifier.showNotification).toHaveBeenCalledWith({
      id: MESSAGE.id,
      title: 'Mika Kim approved Hero.mp4',
      body: 'Alpine spot',
    });
  });

  test('skips a message whose target is on screen', async () => {
    const notifier = createNotifier({ userAllows: true });
    await deliverMessages(notifier, [MESSAGE], () => true);
    expect(notifier.showNotification).not.toHaveBeenCalled();
  });

  test('after a refusal, neither asks again nor shows anything', async () => {
    const notifier = createNotifier({ userAllows: false });
    await deliverMessages(notifier, [MESSAGE, MESSAGE]);
    expect(notifier.permission.requestPermission).toHaveBeenCalledTimes(1);
    expect(notifier.showNotification).not.toHaveBeenCalled();
  });
});

test.each([
  ['the open asset', 'active', { assetId: 'open', count: 1 }, true],
  ['another asset', 'active', { assetId: 'other', count: 1 }, false],
  ['a batch', 'active', { assetId: 'open', count: 3 }, false],
  ['the open asset', 'background', { assetId: 'open', count: 1 }, false],
])(
  'useIsTargetOnScreen judges %s in the app state %s',
  (_name, appState, notification, expected) => {
    AppState.currentState = appState;
    const navigationRoot = {
      getCurrentRoute: () => ({ name: 'Player', params: { assetId: 'open' } }),
    };
    const { result } = renderHook(useIsTargetOnScreen, {
      wrapper: props => (
        <NavigationContainerRefContext value={navigationRoot} {...props} />
      ),
    });
    expect(result.current(notification)).toBe(expected);
  },
);

describe('PushNotice', () => {
  async function pressPermissionNotice(notifier) {
    await renderInShell(
      <PushNotice />,
      createTestDevice({ notifier, pushGateway: {} }),
    );
    const notice = await screen.findByRole('button', {
      name: /Notifications are off/,
    });
    await act(async () => fireEvent.press(notice));
  }

  test('says so when the build has no push gateway', async () => {
    await renderInShell(<PushNotice />);
    expect(screen.getByText(/has no push service/)).toBeOnTheScreen();
  });

  test('disappears once permission is granted', async () => {
    await pressPermissionNotice(createNotifier({ userAllows: true }));
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test("opens the system's settings when permission is refused", async () => {
    const notifier = createNotifier({ userAllows: false });
    await pressPermissionNotice(notifier);
    expect(notifier.permission.openSettings).toHaveBeenCalled();
  });
});
