import { act, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { waitForScreen } from '../../entry/support/launchApp';

const listVideos = () => screen.UNSAFE_queryAllByType('RCTVideo');
const getTag = video => video.parent.instance._nativeTag;

/** Until the test ends, each player has a clock, and answers seeks as `RCTVideo.swift` does. */
export function replayNativePlayers() {
  const secondsByTag = new Map();
  const readSeconds = tag => secondsByTag.get(tag) ?? 0;
  const originalCommands = {};

  beforeEach(() => {
    Object.assign(originalCommands, NativeModules.VideoManager);
    Object.assign(NativeModules.VideoManager, {
      getCurrentPosition: async tag => readSeconds(tag),
      seekCmd(tag, seekTime) {
        const currentTime = Math.fround(seekTime);
        if (currentTime !== readSeconds(tag)) {
          secondsByTag.set(tag, currentTime);
          const video = listVideos().find(view => getTag(view) === tag);
          const { onVideoSeek } = video.props;
          setImmediate(onVideoSeek, { nativeEvent: { seekTime, currentTime } });
        }
      },
    });
  });

  afterEach(() => {
    Object.assign(NativeModules.VideoManager, originalCommands);
  });

  return {
    listPlayers: () =>
      listVideos().map(video => ({
        isPaused: video.props.paused,
        positionMs: Math.round(readSeconds(getTag(video)) * 1000),
      })),

    async loadPlayers(playerCount: number) {
      await waitForScreen(() => expect(listVideos().length).toBe(playerCount));
      for (const { props } of listVideos()) {
        await act(async () => {
          props.onVideoLoad({ nativeEvent: { duration: 4, currentTime: 0 } });
          props.onReadyForDisplay({ nativeEvent: {} });
        });
      }
    },

    /** Moves the clock of each player that is playing. */
    advancePlayers(seconds: number) {
      const currentTime = Math.fround(seconds);
      for (const video of listVideos().filter(({ props }) => !props.paused)) {
        secondsByTag.set(getTag(video), currentTime);
        act(() =>
          video.props.onVideoProgress({
            nativeEvent: { currentTime, playableDuration: 4 },
          }),
        );
      }
    },
  };
}
