import { fireEvent, screen } from '@testing-library/react-native';
import { ExportNotesForm } from '../../../src/features/versions/components/notes/ExportNotesForm';
import { createEmptyProject, createSyncStore } from '../../../src/sync/state';
import { SyncContext } from '../../../src/sync/syncContext';
import { renderInShell } from '../support/renderInShell';

const TARGET = { projectId: 'project', assetId: 'asset', versionId: 'v1' };
const STILL = {
  ...TARGET,
  id: 'asset',
  kind: 'image',
  durationMs: null,
  olderVersions: [],
};
const POSTED_NOTE = { ...TARGET, id: 'posted', parentId: null };

function createClip(rateNumerator: number, frameTimesKey: string | null) {
  const frameTiming = {
    rateNumerator,
    rateDenominator: 1,
    frameCount: 50,
    firstFrameMs: 0,
    frameTimesKey,
    startTimecode: null,
    dropFrame: false,
  };
  return { ...STILL, kind: 'video', durationMs: 3000, frameTiming };
}

async function renderForm(asset, queue = []) {
  const onSubmit = jest.fn();
  const store = createSyncStore();
  store.setState({
    projects: {
      project: {
        ...createEmptyProject(),
        cursor: '1',
        comments: createEmptyProject().comments.withChanges([POSTED_NOTE]),
      },
    },
    queue,
  });
  await renderInShell(
    <SyncContext value={{ store }}>
      <ExportNotesForm asset={asset} version={asset} onSubmit={onSubmit} />
    </SyncContext>,
  );
  return onSubmit;
}

test.each([
  [17, 'As in the Player (17)'],
  [120, '120'],
])('a variable rate of about %d preselects %s', async (rate, expected) => {
  await renderForm(createClip(rate, 'frames.json'));
  expect(screen.getByRole('radio', { name: expected })).toBeChecked();
});

test('a variable-rate clip is exported at the chosen rate', async () => {
  const onSubmit = await renderForm(createClip(17, 'frames.json'));
  fireEvent.press(screen.getByRole('radio', { name: '25' }));
  fireEvent.press(screen.getByRole('button', { name: 'Export 1 note' }));
  expect(onSubmit).toHaveBeenCalledWith(
    expect.objectContaining({ rate: '25' }),
  );
});

test('a constant-rate clip has no choice of rate', async () => {
  await renderForm(createClip(25, null));
  expect(screen.queryByText('Timeline frame rate')).toBeNull();
});

test('Export notes does not count a pending comment, and says so', async () => {
  const request = { id: 'pending', versionId: 'v1' };
  await renderForm(STILL, [{ ...TARGET, type: 'createComment', request }]);
  expect(screen.getByRole('button', { name: 'Export 1 note' })).toBeTruthy();
  expect(screen.getByText(/still pending/)).toBeTruthy();
});

test("an earlier version's open note can be added to the export", async () => {
  const olderVersions = [{ versionId: 'v1', versionNumber: 1 }];
  const onSubmit = await renderForm({
    ...STILL,
    versionId: 'v2',
    versionNumber: 2,
    olderVersions,
  });
  fireEvent.press(screen.getByRole('switch', { name: /^Add 1 open note/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Export 1 note' }));
  expect(onSubmit).toHaveBeenCalledWith(
    expect.objectContaining({ earlier: 'open' }),
  );
});
