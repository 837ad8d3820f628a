import type { PlaybackServices } from '../../shared/device/playback';

export const playbackServices: PlaybackServices = {};
