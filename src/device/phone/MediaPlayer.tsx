import { noop } from 'es-toolkit';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Video, {
  BufferingStrategyType,
  SelectedTrackType,
  type BufferConfig,
  type VideoRef,
} from 'react-native-video';
import type { MediaPlayerProps } from '../../shared/device/playback';
import { keepScreenAwake } from './keepScreenAwake';

const PROGRESS_INTERVAL_MS = 50;
// The app draws captions itself. iOS would add those of an original, by the system's settings.
const NO_TEXT_TRACK = { type: SelectedTrackType.DISABLED };

// Media3's default of 50 s would hold about 600 MB of a 100 Mbit/s original.
const DEFAULT_MAX_BUFFER_MS = 15_000;
const MIN_BUFFER_MS = 5000;
// A busy server answers 503. Media3's default of 3 retries gives up after 3 s, and 7 after 20 s.
const LOAD_RETRY_COUNT = 7;

interface Source extends Pick<MediaPlayerProps, 'uri' | 'maxBufferMs'> {
  /** A URI that returns needs a new player, since its old one has already reported its load. */
  loadIndex: number;
}

function createBufferConfig(maxBufferMs = DEFAULT_MAX_BUFFER_MS): BufferConfig {
  return {
    minBufferMs: Math.min(MIN_BUFFER_MS, maxBufferMs),
    maxBufferMs,
    bufferForPlaybackMs: 250,
    bufferForPlaybackAfterRebufferMs: 1500,
    maxHeapAllocationPercent: 0.3,
  };
}

function SourcePlayer({
  ref,
  uri,
  maxBufferMs,
  muted,
  volume = 1,
  skipsAudioFocus = false,
  isReplaced,
  onEvent,
}: Omit<MediaPlayerProps, 'cover'> & { isReplaced?: boolean }): ReactNode {
  const videoRef = useRef<VideoRef>(null);
  const [isPaused, setIsPaused] = useState(true);
  // iOS moves a paused frame when its rate changes, so only `play` sets it.
  const [rate, setRate] = useState(1);
  // iOS reloads on every source object that it receives.
  const source = useMemo(
    () => ({
      uri,
      bufferConfig: createBufferConfig(maxBufferMs),
      minLoadRetryCount: LOAD_RETRY_COUNT,
    }),
    [uri, maxBufferMs],
  );

  // A command acts at once and in order with seeks; the `paused` prop follows a render later.
  useImperativeHandle(
    ref,
    () => ({
      play: speed => {
        setRate(speed);
        setIsPaused(false);
        videoRef.current?.resume();
      },
      pause: () => {
        setIsPaused(true);
        videoRef.current?.pause();
      },
      seek: targetMs => videoRef.current?.seek(targetMs / 1000, 0),
      readPositionMs: async () => {
        if (!videoRef.current) {
          throw new Error('The video view is not mounted');
        }
        // The native value is a 32-bit float, which can fall just short of its millisecond.
        return Math.round((await videoRef.current.getCurrentPosition()) * 1000);
      },
    }),
    [],
  );

  const isPlaying = !isReplaced && !isPaused;
  useEffect(() => (isPlaying ? keepScreenAwake() : undefined), [isPlaying]);

  const requestPause = (): void =>
    onEvent({ type: 'systemRequest', shouldPlay: false });

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={!isPlaying}
      // Android applies this after every load and seek, also while paused.
      preventsDisplaySleepDuringVideoPlayback={false}
      rate={rate}
      muted={muted}
      // On Android, a change of `volume` overrides `muted`.
      volume={muted ? 0 : volume}
      disableFocus={skipsAudioFocus}
      selectedTextTrack={NO_TEXT_TRACK}
      resizeMode="contain"
      shutterColor="transparent"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      bufferingStrategy={BufferingStrategyType.DEPENDING_ON_MEMORY}
      // iOS only, where 0 leaves it to AVPlayer.
      preferredForwardBufferDuration={(maxBufferMs ?? 0) / 1000}
      style={StyleSheet.absoluteFill}
      onLoad={() => onEvent({ type: 'loaded' })}
      onReadyForDisplay={() => onEvent({ type: 'pictureReady' })}
      onSeek={({ seekTime }) =>
        onEvent({ type: 'seeked', targetMs: seekTime * 1000 })
      }
      onProgress={({ currentTime, playableDuration }) =>
        onEvent({
          type: 'progress',
          positionMs: currentTime * 1000,
          bufferedMs: playableDuration * 1000,
        })
      }
      onBuffer={({ isBuffering }) =>
        onEvent({ type: 'buffering', isBuffering })
      }
      onEnd={() => onEvent({ type: 'ended' })}
      onError={() => onEvent({ type: 'failed' })}
      onAudioBecomingNoisy={requestPause}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) {
          requestPause();
        }
      }}
    />
  );
}

// iOS tears a player down when its own view changes parent or order, so only this view does.
function PlayerLayer({ children }: { children: ReactNode }): ReactNode {
  return (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/**
 * A native player for each source, so that no event of one source is taken for the next one's.
 * The previous player's frame stays on screen until the next one is uncovered.
 */
export function MediaPlayer({ cover, ...props }: MediaPlayerProps): ReactNode {
  const { uri, maxBufferMs } = props;
  const [source, setSource] = useState<Source>({
    uri,
    maxBufferMs,
    loadIndex: 0,
  });
  const [shownSource, setShownSource] = useState<Source>();
  if (source.uri !== uri) {
    setSource({ uri, maxBufferMs, loadIndex: source.loadIndex + 1 });
  } else if (!cover && shownSource !== source) {
    setShownSource(source);
  }
  return (
    <>
      <PlayerLayer key={source.loadIndex}>
        <SourcePlayer {...props} />
      </PlayerLayer>
      {cover}
      {shownSource && shownSource !== source && (
        <PlayerLayer key={shownSource.loadIndex}>
          <SourcePlayer
            {...shownSource}
            ref={null}
            muted
            isReplaced
            onEvent={noop}
          />
        </PlayerLayer>
      )}
    </>
  );
}
