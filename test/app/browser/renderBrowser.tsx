import '@shopify/flash-list/jestSetup';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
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
  people: [],
};
const FOLDERS = [
  { id: 'root', projectId, parentId: null, path: [], name: 'Alpine spot' },
  { id: 'day', projectId, parentId: 'root', path: ['root'], name: 'Day 2' },
];

function ProjectsScreen() {
  return <Text>Projects</Text>;
}

/** Opens the folder Day 2 with no parent on the stack, as a link does. */
export async function renderBrowser(
  assetNames: string[],
  {
    permissions = ['view', 'decide'],
    valuesByName = {},
    fields = [],
    collections = [],
    params = { folderId: 'day' },
    deviceServices = {},
  } = {},
) {
  const overview = {
    ...OVERVIEW,
    fields,
    projects: [{ id: projectId, rootFolderId: 'root', permissions }],
  };
  const device = createTestDevice({
    ...deviceServices,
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
            buildAsset(name, {
              projectId,
              folderId: 'day',
              sizeBytes: 1,
              ...valuesByName[name],
            }),
          ),
          collections,
          comments: [],
          decisions: [],
          removed: [],
        }
      : overview;
  const viewer = { api, storageScope: 'account', mediaGrant: '', author: {} };
  const sync = new Sync({ ...viewer, records: device.records });
  const routes = [
    { name: 'Projects' },
    { name: 'Browser', params: { projectId, ...params } },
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
  return api;
}
