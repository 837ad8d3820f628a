import { act, render, screen } from '@testing-library/react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { TouchSurface } from '../../../src/features/annotations/components/TouchSurface';

jest.useFakeTimers();

/** Replays `[callbackName, ...touches]` events on a 400 × 200 picture at 400%. */
async function replayTouches(events) {
  const onComplete = jest.fn();
  render(
    <TouchSurface
      width={400}
      height={200}
      scale={makeMutable(4)}
      label="Drawing area"
      mode="path"
      livePoints={makeMutable([])}
      onComplete={onComplete}
    />,
    { wrapper: GestureHandlerRootView },
  );
  const { config } = screen.UNSAFE_getByType(GestureDetector).props.gesture;
  for (const [callbackName, ...touches] of events) {
    config[callbackName]({ allTouches: touches, changedTouches: touches });
  }
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return onComplete.mock.calls.map(([points]) => points);
}

const START = { x: 100, y: 100 };
const END = { x: 200, y: 150 };

test("a phone's touches are in the picture's own coordinates at any zoom", async () => {
  const strokes = await replayTouches([
    ['onTouchesDown', START],
    ['onTouchesMove', END],
    ['onTouchesUp', END],
    ['onFinalize'],
  ]);
  expect(strokes).toEqual([
    [
      [0.25, 0.5],
      [0.5, 0.75],
    ],
  ]);
});

test('a finger that leaves the picture is clamped to its edge', async () => {
  const [points] = await replayTouches([
    ['onTouchesDown', START],
    ['onTouchesMove', { x: 450, y: -30 }],
    ['onTouchesUp'],
  ]);
  expect(points.at(-1)).toEqual([1, 0]);
});

test.each([
  ['a second finger', ['onTouchesDown', START, END]],
  ['a cancellation', ['onFinalize']],
])('%s discards the stroke', async (_name, interruption) => {
  const strokes = await replayTouches([
    ['onTouchesDown', START],
    interruption,
    ['onTouchesMove', END],
    ['onTouchesUp', END],
  ]);
  expect(strokes).toEqual([]);
});
