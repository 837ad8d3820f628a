import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import Video, {
  BufferingStrategyType,
  type BufferConfig,
  type VideoRef,
} from 'react-native-video';
import type { MediaPlayerProps } from '../../shared/device/playback';

const PROGRESS_INTERVAL_MS = 50;

// Media3's default of 50 s would hold about 600 MB of a 100 Mbit/s original.
const BUFFER_CONFIG: BufferConfig = {
  minBufferMs: 5000,
  maxBufferMs: 15_000,
  bufferForPlaybackMs: 250,
  bufferForPlaybackAfterRebufferMs: 1500,
  maxHeapAllocationPercent: 0.3,
};

function SourcePlayer({
  ref,
  uri,
  muted,
  onEvent,
}: Omit<MediaPlayerProps, 'cover'>): ReactNode {
  const videoRef = useRef<VideoRef>(null);
  const [isPaused, setIsPaused] = useState(true);
  // iOS moves a paused frame when its rate changes, so only `play` sets it.
  const [rate, setRate] = useState(1);
  // iOS reloads on every source object that it receives.
  const source = useMemo(() => ({ uri, bufferConfig: BUFFER_CONFIG }), [uri]);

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

  const requestPause = (): void =>
    onEvent({ type: 'systemRequest', shouldPlay: false });

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      rate={rate}
      muted={muted}
      resizeMode="contain"
      shutterColor="transparent"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      bufferingStrategy={BufferingStrategyType.DEPENDING_ON_MEMORY}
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

/** A native player for each source, so that no event of one source is taken for the next one's. */
export function MediaPlayer({ cover, ...props }: MediaPlayerProps): ReactNode {
  return (
    <>
      <SourcePlayer key={props.uri} {...props} />
      {cover}
    </>
  );
}
