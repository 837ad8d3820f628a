import { Platform } from 'react-native';
import type { PlaybackServices } from '../../shared/device/playback';
import { requestStatusBar } from '../../shared/ui/statusBar';
import { MediaPlayer } from './MediaPlayer';

export const playbackServices: PlaybackServices = {
  MediaPlayer,
  // ExoPlayer shows the first frame stamped at or after the target; AVPlayer, the one that contains it.
  frameSeekPoint: Platform.OS === 'android' ? 'start' : 'middle',
  readsSegmentIndex: Platform.OS === 'android',
  canAutoplay: true,
  enterFullScreen: () => requestStatusBar({ isHidden: true }),
};
