import '@shopify/flash-list/jestSetup';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  BackHandler,
  Modal,
  Platform,
  RefreshControl,
  Text,
} from 'react-native';
import { BrowserScreen } from '../../../src/features/browser/screens/BrowserScreen';
import { TransfersProvider } from '../../../src/features/transfers/TransfersProvider';
import { ApiClient } from '../../../src/shared/api/apiClient';
import { ViewerContext } from '../../../src/shared/api/viewerContext';
import { Sync } from '../../../src/sync/sync';
import { SyncContext } from '../../../src/sync/syncContext';
import { buildAsset } from '../../support/browserRecords';
import { createTestDevice, renderInShell } from '../support/renderInShell';

const Stack = createNativeStackNavigator();
const projectId = 'project';
const OVERVIEW = {
  serverTime: new Date().toISOString(),
  workspaces: [],
  fields: [],
  people: [],
  projects: [
    { id: projectId, rootFolderId: 'root', permissions: ['view', 'decide'] },
  ],
};
const FOLDERS = [
  { id: 'root', projectId, parentId: null, path: [], name: 'Alpine spot' },
  { id: 'day', projectId, parentId: 'root', path: ['root'], name: 'Day 2' },
];

function ProjectsScreen() {
  return <Text>Projects</Text>;
}

/** Opens the folder Day 2 with no parent on the stack, as a link does. */
async function renderBrowser(assetNames: string[]) {
  const device = createTestDevice({
    setUploadActivity: jest.fn(),
    mediaStore: { listMedia: async () => [] },
  });
  const api = new ApiClient(device.defaultServerUrl);
  api.request = async (_method, path) =>
    path.endsWith('/changes')
      ? {
          cursor: String(assetNames.length),
          folders: FOLDERS,
          assets: assetNames.map(name =>
            buildAsset(name, { projectId, folderId: 'day', sizeBytes: 1 }),
          ),
          comments: [],
          decisions: [],
          removed: [],
        }
      : OVERVIEW;
  const viewer = { api, storageScope: 'account', mediaGrant: '', author: {} };
  const sync = new Sync({ ...viewer, records: device.records });
  const routes = [
    { name: 'Projects' },
    { name: 'Browser', params: { projectId, folderId: 'day' } },
  ];
  await sync.refreshOverview();
  await renderInShell(
    <ViewerContext value={viewer}>
      <SyncContext value={sync}>
        <TransfersProvider>
          <NavigationContainer initialState={{ routes }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Projects" component={ProjectsScreen} />
              <Stack.Screen name="Browser" component={BrowserScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </TransfersProvider>
      </SyncContext>
    </ViewerContext>,
    device,
  );
  await screen.findByRole('button', { name: assetNames[0] });
}

afterEach(() => jest.restoreAllMocks());

test('pulling the list fetches new assets', async () => {
  const assetNames = ['Take 1'];
  await renderBrowser(assetNames);
  assetNames.push('Take 2');

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(
    await screen.findByRole('button', { name: 'Take 2' }),
  ).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test("Android's Back closes a sheet, then leaves multi-select, then goes up", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listeners = new Set<() => boolean>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  // Android sends Back to an open modal, and otherwise to the listeners, newest first.
  const pressBack = () =>
    act(async () => {
      const modal = screen.UNSAFE_queryByType(Modal);
      if (modal) {
        modal.props.onRequestClose();
      } else {
        [...listeners].reverse().some(listener => listener());
      }
    });

  await renderBrowser(['Take 1']);
  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Select' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Take 1' }));
  fireEvent.press(screen.getByRole('button', { name: 'Status' }));
  await screen.findByRole('radio', { name: 'Approved' });

  await pressBack();
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0),
  );
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByRole('heading', { name: 'Day 2' })).toBeOnTheScreen();
  await pressBack();
  expect(
    screen.getByRole('heading', { name: 'Alpine spot' }),
  ).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByText('Projects')).toBeOnTheScreen();
});
