import type { ComponentType, ReactNode, Ref } from 'react';
import type { View } from 'react-native';

/** Commands reach the native player in the order of the calls. */
export interface MediaHandle {
  play(speed: number): void;
  /** Called inside the user's gesture, since `play` may follow only after a load or a seek. */
  requestPlayPermission?(): void;
  pause(): void;
  seek(targetMs: number): void;
  /** May reject, or never settle. */
  readPositionMs(): Promise<number>;
}

export type MediaEvent =
  /** The source accepts seeks. */
  | { type: 'loaded' }
  | { type: 'pictureReady' }
  /** `targetMs` is the time that was asked for. Some seeks are never reported. */
  | { type: 'seeked'; targetMs: number }
  | { type: 'progress'; positionMs: number; bufferedMs: number }
  | { type: 'buffering'; isBuffering: boolean }
  | { type: 'ended' }
  /** A media key, lost audio focus or unplugged headphones. */
  | { type: 'systemRequest'; shouldPlay: boolean }
  /** The system's media controls have moved the playhead. */
  | { type: 'systemSeek'; positionMs: number }
  /** The browser requires a user gesture for this `play`. */
  | { type: 'playRefused' }
  | { type: 'failed' };

export interface MediaPlayerProps {
  ref: Ref<MediaHandle>;
  /** A media file, or an HLS playlist that ends in `.m3u8`. Each starts paused at time 0. */
  uri: string;
  /** How far past the playhead a playlist may load. Without it, the adapter decides. */
  maxBufferMs?: number;
  muted: boolean;
  /** From 0 to 1, the default. */
  volume?: number;
  /** For the second of two players. On Android, one that takes the audio focus pauses the other, even if muted. */
  skipsAudioFocus?: boolean;
  /** Hides the player while a source loads; null once it shows the right frame. */
  cover: ReactNode;
  onEvent: (event: MediaEvent) => void;
}

/** Where in a frame a seek must aim for the player to show that frame. */
export type FrameSeekPoint = 'start' | 'middle';

export interface KeyPress {
  /** As `KeyboardEvent.key`, in lower case. */
  key: string;
  hasShift: boolean;
}

interface WheelZoom {
  scaleChange: number;
  /** The pointer's position in the watched view. */
  x: number;
  y: number;
}

/** Each `watch…` and `enter…` function returns the function that undoes it. */
export interface PlaybackServices {
  MediaPlayer: ComponentType<MediaPlayerProps>;
  frameSeekPoint: FrameSeekPoint;
  /** False if the player ignores a fragmented MP4's `sidx`, and reads every fragment header first. */
  readsSegmentIndex: boolean;
  /** Whether a new player may start with sound and no tap, once the user has started another. */
  canAutoplay: boolean;
  /** The player ignores `volume`, as in the browsers of iOS. */
  isVolumeLocked?: boolean;
  /** Hides the system's bars. `onExit` is called if the user leaves through the system. */
  enterFullScreen(onExit: () => void): () => void;
  /** Keys pressed outside text fields and sheets. `listener` returns whether it used the key. */
  watchKeys?(listener: (keyPress: KeyPress) => boolean): () => void;
  watchWheel?(view: View, listener: (zoom: WheelZoom) => void): () => void;
}
