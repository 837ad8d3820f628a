import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';
import type { MediaPlayerProps } from '../../shared/device/playback';
import { acquireVideoElement } from './videoElementPool';
import { VideoElementSource } from './videoElementSource';

const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  // Without an inset, a button's centred text alignment offsets the inline <video>.
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'fill',
};

function copyCurrentFrame(
  video: HTMLVideoElement,
  canvas: HTMLCanvasElement,
): void {
  if (video.readyState >= video.HAVE_CURRENT_DATA) {
    canvas.width = video.videoWidth;
    canvas.height = video.videoHeight;
    canvas.getContext('2d')?.drawImage(video, 0, 0);
  }
}

/**
 * A plain <video>. react-native-video's web component leaves full screen whenever it mounts,
 * reports a seek before it has finished, and leaves an interrupted `play()` unhandled.
 */
export function MediaPlayer({
  ref,
  uri,
  maxBufferMs,
  muted,
  volume = 1,
  cover,
  onEvent,
}: MediaPlayerProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const videoRef = useRef<HTMLVideoElement>(null);
  const lastFrameRef = useRef<HTMLCanvasElement>(null);
  const sourceRef = useRef<VideoElementSource>(null);
  const emitEvent = useEffectEvent(onEvent);
  const isCovered = Boolean(cover);

  useLayoutEffect(() => {
    const video = acquireVideoElement();
    Object.assign(video.style, FILL_STYLE);
    containerRef.current?.prepend(video);
    videoRef.current = video;
    return () => video.remove();
  }, []);

  useLayoutEffect(() => {
    const video = videoRef.current;
    const lastFrame = lastFrameRef.current;
    if (!video || !lastFrame) {
      return;
    }
    const source = new VideoElementSource(video, { uri, maxBufferMs }, event =>
      emitEvent(event),
    );
    sourceRef.current = source;
    return () => {
      copyCurrentFrame(video, lastFrame);
      source.close();
    };
  }, [uri, maxBufferMs]);

  useLayoutEffect(() => {
    if (!isCovered && lastFrameRef.current) {
      lastFrameRef.current.width = 0;
    }
  }, [isCovered]);

  useLayoutEffect(() => {
    if (videoRef.current) {
      videoRef.current.volume = volume;
      videoRef.current.muted = muted;
    }
  }, [volume, muted]);

  useImperativeHandle(
    ref,
    () => ({
      play: speed => sourceRef.current?.play(speed),
      requestPlayPermission: () => sourceRef.current?.requestPlayPermission(),
      pause: () => sourceRef.current?.pause(),
      seek: targetMs => sourceRef.current?.seek(targetMs),
      readPositionMs: async () => (videoRef.current?.currentTime ?? 0) * 1000,
    }),
    [],
  );

  return (
    <div ref={containerRef} style={FILL_STYLE}>
      {cover}
      {/* The previous source's frame stays on screen during a change of resolution. */}
      <canvas ref={lastFrameRef} hidden={!isCovered} style={FILL_STYLE} />
    </div>
  );
}
