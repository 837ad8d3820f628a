import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { mapPosition } from '../../../src/features/changes/mapPosition';
import { createPlayhead } from '../../../src/features/player/createPlayhead';
import { RECUT } from '../../support/recut';
import {
  advanceTime,
  createConstantClip,
  openClip,
} from '../playback/simulatedPlayer';

const OLDER_CLIP = createConstantClip(25, 1, 1000);
const NEWER_CLIP = createConstantClip(25, 1, 950);

async function switchToNewerAt(frame: number) {
  const { controller, getState } = await openClip('web', OLDER_CLIP);
  controller.transfer.setClip(OLDER_CLIP, 'v1');
  controller.showPosition({ positionMs: 0, frame });
  controller.transfer.setClip(NEWER_CLIP, 'v2');
  const receiveComparison = () =>
    controller.transfer.correctPosition('v2', origin =>
      mapPosition(RECUT, 'from', origin),
    );
  return { controller, getState, receiveComparison };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('a switch of version keeps the shot', async () => {
  const { getState, receiveComparison } = await switchToNewerAt(400);
  receiveComparison();
  expect(getState()).toMatchObject({ frame: 300, originVersionId: 'v1' });
});

test("a frame beyond the newer version's length is kept too", async () => {
  const { getState, receiveComparison } = await switchToNewerAt(980);
  receiveComparison();
  expect(getState().frame).toBe(930);
});

test('a refreshed record does not undo the correction', async () => {
  const { controller, getState, receiveComparison } =
    await switchToNewerAt(400);
  receiveComparison();
  controller.transfer.setClip({ ...NEWER_CLIP }, 'v2');
  expect(getState().frame).toBe(300);
});

test('switching back restores a frame that was cut out', async () => {
  const { controller, getState, receiveComparison } = await switchToNewerAt(60);
  receiveComparison();
  controller.transfer.setClip(OLDER_CLIP, 'v1');
  expect(getState().frame).toBe(60);
});

test('a late comparison leaves a playhead that the user has moved', async () => {
  const { controller, getState, receiveComparison } =
    await switchToNewerAt(400);
  controller.skipTime(1000);
  receiveComparison();
  expect(getState().frame).toBe(425);
});

test('a late comparison leaves the frame that a comment has taken', async () => {
  const { controller, getState, receiveComparison } =
    await switchToNewerAt(400);
  await createPlayhead(controller).pauseAtFrame();
  receiveComparison();
  expect(getState().frame).toBe(400);
});

test('a late comparison does not interrupt playback', async () => {
  const { controller, getState, receiveComparison } =
    await switchToNewerAt(400);
  controller.play();
  await advanceTime(5000);
  const { positionMs } = getState();
  receiveComparison();
  expect(getState().positionMs).toBe(positionMs);
});
