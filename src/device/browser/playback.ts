import type { KeyPress, PlaybackServices } from '../../shared/device/playback';
import { MediaPlayer } from './MediaPlayer';

const WHEEL_LINE_PIXELS = 30;
const WHEEL_ZOOM_PER_PIXEL = 0.002;
// A trackpad pinch arrives as Ctrl+wheel, with much smaller deltas.
const PINCH_ZOOM_PER_PIXEL = 0.01;

function watchKeys(listener: (keyPress: KeyPress) => boolean): () => void {
  const subscription = new AbortController();
  const options = { signal: subscription.signal, capture: true };
  // Space activates a control reached with Tab, but not one that a click left focused.
  let isFocusFromTab = false;

  const handleKeyDown = (event: KeyboardEvent): void => {
    isFocusFromTab ||= event.key === 'Tab';
    const isReserved =
      event.ctrlKey ||
      event.metaKey ||
      event.altKey ||
      (event.key === ' ' && isFocusFromTab) ||
      document.activeElement?.matches('input, textarea') ||
      document.querySelector('[aria-modal=true]');
    if (
      !isReserved &&
      listener({ key: event.key.toLowerCase(), hasShift: event.shiftKey })
    ) {
      event.preventDefault();
      event.stopPropagation();
    }
  };

  addEventListener('keydown', handleKeyDown, options);
  addEventListener('pointerdown', () => (isFocusFromTab = false), options);
  return () => subscription.abort();
}

const watchWheel: PlaybackServices['watchWheel'] = (view, listener) => {
  // In react-native-web, a View's ref is its DOM element.
  const element = view as unknown as HTMLElement;
  const handleWheel = (event: WheelEvent): void => {
    event.preventDefault();
    const bounds = element.getBoundingClientRect();
    const deltaPixels =
      event.deltaMode === WheelEvent.DOM_DELTA_PIXEL
        ? event.deltaY
        : event.deltaY * WHEEL_LINE_PIXELS;
    const zoomPerPixel = event.ctrlKey
      ? PINCH_ZOOM_PER_PIXEL
      : WHEEL_ZOOM_PER_PIXEL;
    listener({
      scaleChange: Math.exp(-deltaPixels * zoomPerPixel),
      x: event.clientX - bounds.left,
      y: event.clientY - bounds.top,
    });
  };
  element.addEventListener('wheel', handleWheel, { passive: false });
  return () => element.removeEventListener('wheel', handleWheel);
};

function enterFullScreen(onExit: () => void): () => void {
  const handleChange = (): void => {
    if (!document.fullscreenElement) {
      onExit();
    }
  };
  document.addEventListener('fullscreenchange', handleChange);
  // Where a page cannot go full screen, as on an iPhone, the Player still fills the window.
  if (document.fullscreenEnabled) {
    document.documentElement.requestFullscreen().catch(() => {});
  }
  return () => {
    document.removeEventListener('fullscreenchange', handleChange);
    if (document.fullscreenElement) {
      document.exitFullscreen();
    }
  };
}

export const playbackServices: PlaybackServices = {
  MediaPlayer,
  frameSeekPoint: 'middle',
  readsSegmentIndex: navigator.userAgent.includes('Chrome/'),
  // WebKit allows sound for each element separately.
  canAutoplay: /Chrome\/|Firefox\//.test(navigator.userAgent),
  isVolumeLocked:
    CSS.supports('selector(:volume-locked)') &&
    document.createElement('video').matches(':volume-locked'),
  enterFullScreen,
  watchKeys,
  watchWheel,
};
