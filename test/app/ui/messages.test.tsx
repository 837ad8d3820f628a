import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StatusBar,
} from 'react-native';
import { formatAge } from '../../../src/shared/format';
import { useCurrentMinute } from '../../../src/shared/hooks/useCurrentMinute';
import { Button } from '../../../src/shared/ui/Button';
import { InlineError } from '../../../src/shared/ui/InlineError';
import { useShowToast } from '../../../src/shared/ui/Toast';
import { renderInShell } from '../support/renderInShell';

beforeEach(() => jest.useFakeTimers());

function ToastButton() {
  const showToast = useShowToast();
  return (
    <Button label="Resend" onPress={() => showToast({ message: 'Sent' })} />
  );
}

test('a toast rises by the height of the keyboard', async () => {
  await renderInShell(<ToastButton />);
  fireEvent.press(screen.getByRole('button', { name: 'Resend' }));
  await act(async () => {
    fireEvent(screen.getByText('Sent'), 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 600, height: 200 } },
    });
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 500, height: 300 },
    });
  });
  expect(
    screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View'),
  ).toHaveStyle({ paddingBottom: 300 });
});

test('VoiceOver reads an inline error', async () => {
  await renderInShell(<InlineError message="Enter your password." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter your password.',
  );
});

test('an age on screen follows the clock', () => {
  const createdAt = new Date().toISOString();
  const { result } = renderHook(() =>
    formatAge(createdAt, 'long', useCurrentMinute()),
  );
  act(() => jest.advanceTimersByTime(5 * 60_000));
  expect(result.current).toBe('5 min ago');
});

test('the light crash screen gets dark status icons on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const setBarStyle = jest.spyOn(StatusBar, 'setBarStyle').mockImplementation();
  jest.spyOn(StatusBar, 'setHidden').mockImplementation();
  const BrokenScreen = () => {
    throw new Error('Render failed');
  };
  await renderInShell(<BrokenScreen />);
  platform.restore();
  logError.mockRestore();
  expect(setBarStyle).toHaveBeenCalledWith('dark-content');
});
