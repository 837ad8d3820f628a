import type { LoadPolicy } from 'hls.js';

const DEFAULT_MAX_BUFFER_MS = 30_000;
const RETRY_POLICY = {
  maxNumRetry: 6,
  retryDelayMs: 500,
  maxRetryDelayMs: 4000,
};
// The server holds a request for up to 20 s while it encodes, and answers 503 when it is busy.
const LOAD_POLICY: LoadPolicy = {
  default: {
    maxTimeToFirstByteMs: 30_000,
    maxLoadTimeMs: 60_000,
    timeoutRetry: RETRY_POLICY,
    errorRetry: RETRY_POLICY,
  },
};

interface Options {
  uri: string;
  maxBufferMs: number | undefined;
  signal: AbortSignal;
  onSegmentBuffered: () => void;
  onFailure: () => void;
}

/** Feeds an HLS playlist to `video` through hls.js, until `signal` aborts. */
export async function attachPlaylist(
  video: HTMLVideoElement,
  {
    uri,
    maxBufferMs = DEFAULT_MAX_BUFFER_MS,
    signal,
    onSegmentBuffered,
    onFailure,
  }: Options,
): Promise<void> {
  const { default: Hls } = await import('hls.js');
  if (signal.aborted) {
    return;
  }
  const hls = new Hls({
    // Fragmented MP4 needs no remuxing, and the page's policy allows no blob: worker.
    enableWorker: false,
    // The lowest variant's first segment is already encoded.
    startLevel: 0,
    maxMaxBufferLength: maxBufferMs / 1000,
    // By default, a seek to just before a buffered range jumps into it and shows a later frame.
    maxBufferHole: 0,
    // By default, a seek during playback skips the last quarter of a second of a segment.
    maxFragLookUpTolerance: 0,
    manifestLoadPolicy: LOAD_POLICY,
    playlistLoadPolicy: LOAD_POLICY,
    fragLoadPolicy: LOAD_POLICY,
  });
  signal.addEventListener('abort', () => hls.destroy());
  hls.on(Hls.Events.FRAG_BUFFERED, onSegmentBuffered);
  hls.on(Hls.Events.ERROR, (_event, { fatal }) => {
    if (fatal) {
      onFailure();
    }
  });
  hls.loadSource(uri);
  hls.attachMedia(video);
}
