import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useDevice } from '../../../../shared/device/device';
import { useIsTablet } from '../../../../shared/hooks/useIsTablet';
import { usePreference } from '../../../../shared/preferences/preferenceStore';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import { IconButton } from '../../../../shared/ui/IconButton';
import { isAtEnd } from '../../engine/clip';
import type { PlaybackController } from '../../engine/playbackController';
import { SPEEDS } from '../../engine/playbackState';
import type { FullScreen } from '../../hooks/useFullScreen';
import type { Playback } from '../../hooks/usePlayback';
import { useResolutionChoice } from '../../hooks/useResolutionChoice';
import type { MarkerTrack } from '../../markers';
import { LOOP_PREFERENCE, MUTE_PREFERENCE } from '../../preferences';
import { ChoiceButtons, type Choice } from './ChoiceButtons';
import { Clock } from './Clock';
import { FrameStepButton } from './FrameStepButton';
import { FullScreenButton } from './FullScreenButton';
import { ScrubBar } from './ScrubBar';
import { SkipButtons } from './SkipButtons';
import { CONTROL_ROW_HEIGHT } from './transportMetrics';
import { VOLUME_SLIDER_WIDTH, VolumeSlider } from './VolumeSlider';

// Buttons give way below these widths, so that the clock always has room for a timecode.
// The Player's menu also has Loop, Mute and Volume.
const MIN_WIDTH_FOR_TOGGLES = 520;
const MIN_WIDTH_FOR_VOLUME = MIN_WIDTH_FOR_TOGGLES + VOLUME_SLIDER_WIDTH;
const MIN_WIDTH_FOR_TWO_SETTINGS = 344;
const MIN_WIDTH_FOR_ONE_SETTING = 296;
const PLAY_ICONS = {
  play: 'play-arrow',
  pause: 'pause',
  replay: 'replay',
} as const;

function PlayButton({
  controller,
}: {
  controller: PlaybackController;
}): ReactNode {
  const { t } = useTranslation('playback');
  const action = useStore(controller.store, state => {
    if (state.isPlaying) {
      return 'pause';
    }
    return isAtEnd(state.clip, state) ? 'replay' : 'play';
  });
  return (
    <IconButton
      icon={PLAY_ICONS[action]}
      iconSize={action === 'replay' ? 22 : 26}
      label={t(action)}
      onPress={() => controller.togglePlayback()}
    />
  );
}

function PlaybackToggles({ showsLoop }: { showsLoop: boolean }): ReactNode {
  const { t } = useTranslation('playback');
  const [isLooping, setIsLooping] = usePreference(LOOP_PREFERENCE);
  const [isMuted, setIsMuted] = usePreference(MUTE_PREFERENCE);
  return (
    <>
      {showsLoop && (
        <IconButton
          role="switch"
          aria-checked={isLooping}
          icon="repeat"
          color={isLooping ? 'tint' : 'ink'}
          label={t('loop')}
          onPress={() => setIsLooping(!isLooping)}
        />
      )}
      <IconButton
        role="switch"
        aria-checked={isMuted}
        icon={isMuted ? 'volume-off-outline' : 'volume-up-outline'}
        color={isMuted ? 'tint' : 'ink'}
        label={t('mute')}
        onPress={() => setIsMuted(!isMuted)}
      />
    </>
  );
}

interface Props {
  playback: Playback;
  markerTrack: MarkerTrack;
  fullScreen: FullScreen;
}

/** The scrub bar and the controls of a video or a sound. */
export function Transport({
  playback,
  markerTrack,
  fullScreen,
}: Props): ReactNode {
  const { t } = useTranslation('playback');
  const { controller, version, speed, setSpeed } = playback;
  const [isMuted] = usePreference(MUTE_PREFERENCE);
  const [width, setWidth] = useState(MIN_WIDTH_FOR_TWO_SETTINGS);
  const isTablet = useIsTablet();
  const { isVolumeLocked } = useDevice();
  const isVideo = version?.kind === 'video';
  const isWide = width >= MIN_WIDTH_FOR_TOGGLES;
  // Mute is stored, so while it is on, a narrow transport shows why there is no sound.
  const showsMute = isWide || (isMuted && width >= MIN_WIDTH_FOR_TWO_SETTINGS);
  const widthBesideMute = showsMute ? width - MIN_TOUCH_SIZE : width;

  const resolutionChoice = useResolutionChoice(playback);
  const speedChoice: Choice = {
    title: t('speed.title'),
    label: t('speed.label', { speed }),
    text: t('speed.value', { speed }),
    items: SPEEDS.map(option => ({
      label: t('speed.value', { speed: option }),
      selected: option === speed,
      onSelect: () => setSpeed(option),
    })),
  };

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ScrubBar playback={playback} markerTrack={markerTrack} />
      <View style={styles.controls}>
        <PlayButton controller={controller} />
        {isVideo ? (
          <>
            <FrameStepButton controller={controller} direction={-1} />
            <FrameStepButton controller={controller} direction={1} />
          </>
        ) : (
          <SkipButtons controller={controller} />
        )}
        <Clock controller={controller} />
        {showsMute && <PlaybackToggles showsLoop={isWide} />}
        {isTablet && !isVolumeLocked && width >= MIN_WIDTH_FOR_VOLUME && (
          <VolumeSlider />
        )}
        {width >= MIN_WIDTH_FOR_ONE_SETTING && (
          <ChoiceButtons
            choices={compact([speedChoice, resolutionChoice])}
            isMerged={widthBesideMute < MIN_WIDTH_FOR_TWO_SETTINGS}
          />
        )}
        <FullScreenButton {...fullScreen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    height: CONTROL_ROW_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: 2,
  },
});
