import '@shopify/flash-list/jestSetup';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { ListCell } from '../../../src/shared/ui/ListCell';
import { VirtualList } from '../../../src/shared/ui/VirtualList';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 44 } } };

beforeEach(() => jest.useFakeTimers());

function NameList({ names }) {
  return (
    <VirtualList
      data={names}
      keyExtractor={name => name}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

function getLastCellHandler() {
  return screen
    .UNSAFE_getAllByType(View)
    .findLast(view => view.props.index !== undefined).props.onLayout;
}

test.each([
  ['moved up', ['Lake']],
  ['been removed', ['Dusk']],
])(
  "a late layout event doesn't throw after its row has %s",
  (_change, remainingNames) => {
    render(<NameList names={['Dusk', 'Lake']} />);
    const handleLayout = getLastCellHandler();
    screen.rerender(<NameList names={remainingNames} />);
    expect(() => act(() => handleLayout(LAYOUT_EVENT))).not.toThrow();
  },
);

test("a late layout event reaches the cell's current handler", () => {
  const currentHandler = jest.fn();
  render(<ListCell index={1} onLayout={jest.fn()} />);
  const handleLayout = getLastCellHandler();
  screen.rerender(<ListCell index={0} onLayout={currentHandler} />);
  handleLayout(LAYOUT_EVENT);
  expect(currentHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});
