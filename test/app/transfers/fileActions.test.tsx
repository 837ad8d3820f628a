import { act, fireEvent, screen } from '@testing-library/react-native';
import { FileActionsProvider } from '../../../src/features/transfers/FileActionsProvider';
import { useExport } from '../../../src/features/transfers/hooks/useExport';
import { usePickFiles } from '../../../src/features/transfers/hooks/usePickFiles';
import { ApiClient } from '../../../src/shared/api/apiClient';
import { ViewerContext } from '../../../src/shared/api/viewerContext';
import { Button } from '../../../src/shared/ui/Button';
import { createTestDevice, renderInShell } from '../support/renderInShell';

const LINK = {
  url: '/downloads/1',
  fileName: 'Cut.mov',
  sizeBytes: 6,
  mime: 'video/quicktime',
};
const FILE = {
  id: 'file-1',
  name: 'Cut.mov',
  sizeBytes: 6,
  mime: 'video/quicktime',
};
const viewer = { api: new ApiClient('https://review.example.com') };

beforeEach(() => jest.useFakeTimers());

function Actions() {
  const pickFiles = usePickFiles();
  const startExport = useExport();
  return (
    <>
      <Button label="Camera" onPress={() => pickFiles('photoCamera')} />
      <Button
        label="Start export"
        onPress={() => startExport(async () => LINK)}
      />
    </>
  );
}

async function renderActions(services) {
  const device = createTestDevice({ releaseFile: jest.fn(), ...services });
  await renderInShell(
    <ViewerContext value={viewer}>
      <FileActionsProvider>
        <Actions />
      </FileActionsProvider>
    </ViewerContext>,
    device,
  );
  return device;
}

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
const downloadSlowly = () =>
  new Promise(resolve => setTimeout(resolve, 1000, FILE));

async function finishClosingSheet() {
  await advanceTime(200);
  await advanceTime(600);
}

test('a denied camera explains why it is needed and links to Settings', async () => {
  const device = await renderActions({
    pickFiles: async () => ({ files: [], problem: 'cameraDenied' }),
    openPermissionSettings: jest.fn(),
  });
  await pressButton('Camera');
  expect(screen.getByText(/needs the camera to shoot/)).toBeOnTheScreen();
  await pressButton('Open Settings');
  expect(device.openPermissionSettings).toHaveBeenCalled();
});

test('the share sheet opens only after the progress sheet is gone', async () => {
  const device = await renderActions({
    downloadFile: downloadSlowly,
    shareFile: jest.fn(async () => {}),
  });
  await pressButton('Start export');
  await advanceTime(1000);
  expect(device.shareFile).not.toHaveBeenCalled();
  await finishClosingSheet();
  expect(device.shareFile.mock.calls).toEqual([[FILE]]);
});

test('an export that finishes before its sheet opens is still shared', async () => {
  const device = await renderActions({
    downloadFile: async () => FILE,
    shareFile: jest.fn(async () => {}),
  });
  await pressButton('Start export');
  await finishClosingSheet();
  expect(device.shareFile.mock.calls).toEqual([[FILE]]);
});

test('a device with Downloads and a share sheet lets the user choose', async () => {
  const device = await renderActions({
    downloadFile: downloadSlowly,
    shareFile: jest.fn(async () => {}),
    saveFile: jest.fn(async () => {}),
  });
  await pressButton('Start export');
  await advanceTime(1000);
  await pressButton('Save to Downloads');
  await finishClosingSheet();
  expect(screen.getByText('Saved Cut.mov to Downloads')).toBeOnTheScreen();
  expect(device.shareFile).not.toHaveBeenCalled();
  expect(device.releaseFile).toHaveBeenCalledWith(FILE);
});

test('the screen stays awake only while an export downloads', async () => {
  const releaseScreen = jest.fn();
  const device = await renderActions({
    downloadFile: downloadSlowly,
    shareFile: jest.fn(async () => {}),
    keepScreenAwake: jest.fn(() => releaseScreen),
  });
  await pressButton('Start export');
  expect(device.keepScreenAwake).toHaveBeenCalledTimes(1);
  expect(releaseScreen).not.toHaveBeenCalled();
  await advanceTime(1000);
  expect(releaseScreen).toHaveBeenCalledTimes(1);
});
