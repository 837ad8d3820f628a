import { act, screen } from '@testing-library/react-native';
import { MAX_UNDO_OFFER_MS } from '../../../domain/limits';
import { ReportSheet } from '../../../src/features/folders/components/ReportSheet';
import { renderInShell } from '../support/renderInShell';

jest.useFakeTimers();

test('a report offers Undo until MAX_UNDO_OFFER_MS', async () => {
  const input = {
    doneCount: 2,
    totalCount: 5,
    failures: [],
    notice: null,
    canUndo: true,
  };
  await renderInShell(
    <ReportSheet visible input={input} onAnswer={jest.fn()} />,
  );
  expect(screen.getByText('Undo')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(MAX_UNDO_OFFER_MS));
  expect(screen.queryByText('Undo')).toBeNull();
});
