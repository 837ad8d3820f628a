import { screen } from '@testing-library/react-native';
import { ExportNotesForm } from '../../../src/features/versions/components/notes/ExportNotesForm';
import { createEmptyProject, createSyncStore } from '../../../src/sync/state';
import { SyncContext } from '../../../src/sync/syncContext';
import { renderInShell } from '../support/renderInShell';

const TARGET = { projectId: 'project', assetId: 'asset', versionId: 'v1' };
const STILL = { ...TARGET, id: 'asset', kind: 'image', durationMs: null };
const POSTED_NOTE = { ...TARGET, id: 'posted', parentId: null };

test('Export notes does not count a pending comment, and says so', async () => {
  const store = createSyncStore();
  store.setState({
    projects: {
      project: {
        ...createEmptyProject(),
        cursor: '1',
        comments: createEmptyProject().comments.withChanges([POSTED_NOTE]),
      },
    },
    queue: [
      {
        ...TARGET,
        type: 'createComment',
        request: { id: 'pending', versionId: 'v1' },
      },
    ],
  });
  await renderInShell(
    <SyncContext value={{ store }}>
      <ExportNotesForm asset={STILL} version={STILL} onSubmit={jest.fn()} />
    </SyncContext>,
  );
  expect(screen.getByRole('button', { name: 'Export 1 note' })).toBeTruthy();
  expect(screen.getByText(/still pending/)).toBeTruthy();
});
