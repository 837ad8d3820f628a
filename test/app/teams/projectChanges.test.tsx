import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccountProvider } from '../../../src/app/AccountProvider';
import { ProjectSettingsForm } from '../../../src/features/projects/components/ProjectSettingsForm';
import { ApiClient } from '../../../src/shared/api/apiClient';
import { getAccountScope } from '../../../src/shared/api/sessionManager';
import { CACHE_PREFIX } from '../../../src/sync/dependencies';
import { useSync } from '../../../src/sync/syncContext';
import { createTestDevice, renderInShell } from '../support/renderInShell';

const ACCOUNT = {
  serverUrl: 'https://review.example.com',
  mediaGrant: '',
  user: { id: 'jo', displayName: 'Jo' },
};
const TEAM_PERMISSIONS = ['view', 'viewTeamThreads'];
const [ALPINE, HARBOUR] = ['Alpine', 'Harbour'].map(name => ({
  id: name,
  name,
  workspaceId: 'studio',
  permissions: TEAM_PERMISSIONS,
}));

class IdleWebSocket extends EventTarget {
  static CLOSING = 2;
  close() {}
}

// React Query's garbage collection timers would keep Jest running for five minutes.
jest.useFakeTimers({ advanceTimers: true });

let device, sync, projects, inboxItems;

function SyncProbe() {
  sync = useSync();
  return null;
}

function getReply(path) {
  if (path === '/overview') {
    return {
      serverTime: new Date().toISOString(),
      workspaces: [],
      fields: [],
      people: [],
      projects,
    };
  }
  return {
    count: 0,
    items: path === '/notifications' ? inboxItems : [],
    nextCursor: null,
  };
}

async function changeProjects(nextProjects) {
  projects = nextProjects;
  await act(() => sync.refreshOverview());
}

async function readSavedInboxItems() {
  const [record] = await device.records.readScope(
    `${getAccountScope(ACCOUNT)}/${CACHE_PREFIX}inbox`,
  );
  return JSON.parse(record.value).firstPage.items;
}

beforeEach(async () => {
  projects = [ALPINE, HARBOUR];
  inboxItems = [{ projectId: HARBOUR.id, read: true }];
  globalThis.WebSocket = IdleWebSocket;
  jest
    .spyOn(ApiClient.prototype, 'request')
    .mockImplementation(async (_method, path) => getReply(path));
  device = createTestDevice({
    setUploadActivity: jest.fn(),
    mediaStore: { listMedia: async () => [] },
    notifier: { onPress: () => () => {}, clearNotifications: jest.fn() },
  });
  await renderInShell(
    <NavigationContainer>
      <AccountProvider account={ACCOUNT}>
        <SyncProbe />
        <ProjectSettingsForm savedProject={ALPINE} />
      </AccountProvider>
    </NavigationContainer>,
    device,
  );
  await waitFor(async () =>
    expect(await readSavedInboxItems()).toHaveLength(1),
  );
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a lost project', [ALPINE], 1],
  [
    'a demotion to reviewer',
    [ALPINE, { ...HARBOUR, permissions: ['view'] }],
    1,
  ],
  ['a renamed project', [ALPINE, { ...HARBOUR, name: 'Port' }], 0],
])('the image cache after %s', async (_change, nextProjects, clearCount) => {
  await changeProjects(nextProjects);
  expect(device.clearImageCache).toHaveBeenCalledTimes(clearCount);
});

test("the saved Inbox drops a lost project's read items", async () => {
  inboxItems = [];
  await changeProjects([ALPINE]);
  await waitFor(async () => expect(await readSavedInboxItems()).toEqual([]));
});

test.each([
  [' harbour', 1],
  ['Alpine', 0],
])(
  'renaming Alpine to "%s" shows %i duplicate-name warning',
  async (name, warningCount) => {
    fireEvent.press(screen.getByText('Alpine'));
    fireEvent.changeText(await screen.findByDisplayValue('Alpine'), name);
    expect(screen.queryAllByRole('alert')).toHaveLength(warningCount);
  },
);
