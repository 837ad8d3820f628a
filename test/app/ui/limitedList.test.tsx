import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { useLimitedList } from '../../../src/shared/hooks/useLimitedList';
import { Row } from '../../../src/shared/ui/Row';
import { RowGroup } from '../../../src/shared/ui/RowGroup';
import { renderInShell } from '../support/renderInShell';

function NumberedRows({ rowCount }) {
  const { visibleItems, moreButton } = useLimitedList(range(rowCount));
  return (
    <RowGroup>
      {visibleItems.map(index => (
        <Row key={index} label={`Row ${index}`} />
      ))}
      {moreButton}
    </RowGroup>
  );
}

test('a long list renders only its first rows', async () => {
  await renderInShell(<NumberedRows rowCount={2000} />);
  expect(screen.getAllByText(/^Row/)).toHaveLength(20);
  expect(screen.getByText('Show more (1,980)')).toBeVisible();
});

test('Show more reveals the remaining rows', async () => {
  await renderInShell(<NumberedRows rowCount={30} />);
  fireEvent.press(screen.getByText('Show more (10)'));
  expect(screen.getAllByText(/^Row/)).toHaveLength(30);
  expect(screen.queryByText(/^Show more/)).toBeNull();
});
