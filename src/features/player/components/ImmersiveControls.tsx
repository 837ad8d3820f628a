import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, SPACE } from '../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { useCompare } from '../../compare/compareContext';
import {
  COMPARE_BAR_HEIGHT,
  CompareBar,
} from '../../compare/components/CompareBar';
import {
  CompareSwitch,
  EndComparisonButton,
} from '../../compare/components/CompareSwitch';
import { StageTheme } from '../../playback/components/StageTheme';
import { NewerVersionNotice } from '../../versions/components/VersionNotices';
import { usePlayerTitles } from '../hooks/usePlayerTitles';
import { usePlayer } from '../playerContext';
import { Concealable } from './Concealable';
import { DecisionSummary } from './DecisionSummary';
import { MediaControls } from './MediaControls';
import { PlayerMenu } from './PlayerMenu';
import { ReviewControls } from './ReviewControls';

export interface SidePanelToggle {
  isOpen: boolean;
  setIsOpen: (isOpen: boolean) => void;
}

interface Props {
  /** Null on an upright screen, which has no room for a side panel. */
  sidePanel: SidePanelToggle | null;
  onInteraction: () => void;
  onBottomHeightChange: (height: number) => void;
}

/** The header, transport and review controls, laid over a stage that fills the screen. */
export function ImmersiveControls({
  sidePanel,
  onInteraction,
  onBottomHeightChange,
}: Props): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const { asset, version, fullScreen, closePlayer } = usePlayer();
  const { title, subtitle } = usePlayerTitles();
  const compare = useCompare();
  const reviewControls = asset && <ReviewControls asset={asset} />;
  const observeTouch = (): boolean => {
    onInteraction();
    return false;
  };

  return (
    <StageTheme>
      <View style={styles.top} onStartShouldSetResponderCapture={observeTouch}>
        {compare ? (
          <EndComparisonButton compare={compare} />
        ) : (
          <IconButton
            icon="arrow-back-ios-new"
            iconSize={20}
            label={t('common:back')}
            onPress={
              fullScreen.isFullScreen
                ? fullScreen.toggleFullScreen
                : closePlayer
            }
          />
        )}
        <View style={styles.titles}>
          <Text role="heading" size={15} weight="bold" numberOfLines={1}>
            {title}
          </Text>
          <Text size={11} weight="medium" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        <Concealable
          isVisible={sidePanel?.isOpen === false}
          style={styles.upperReview}
        >
          {reviewControls}
        </Concealable>
        {sidePanel && (
          <IconButton
            icon={sidePanel.isOpen ? 'chat-bubble' : 'chat-bubble-outline'}
            color={sidePanel.isOpen ? 'tint' : 'ink'}
            label={t(sidePanel.isOpen ? 'panel.collapse' : 'panel.expand')}
            onPress={() => sidePanel.setIsOpen(!sidePanel.isOpen)}
          />
        )}
        <PlayerMenu includesShare />
      </View>
      {compare && (
        <View
          style={styles.compareRow}
          onStartShouldSetResponderCapture={observeTouch}
        >
          <CompareSwitch compare={compare} />
          {sidePanel?.isOpen === false && (
            <View style={styles.compareBar}>
              <CompareBar compare={compare} />
            </View>
          )}
        </View>
      )}
      {!sidePanel?.isOpen && (
        <View style={styles.notice}>
          <NewerVersionNotice />
        </View>
      )}
      <View
        style={styles.bottom}
        onStartShouldSetResponderCapture={observeTouch}
        onLayout={event =>
          onBottomHeightChange(event.nativeEvent.layout.height)
        }
      >
        {asset && version && !sidePanel?.isOpen && (
          <DecisionSummary
            asset={asset}
            version={version}
            style={styles.decisions}
          />
        )}
        <MediaControls />
        {compare && !sidePanel && <CompareBar compare={compare} />}
        <Concealable isVisible={!sidePanel} style={styles.lowerReview}>
          {reviewControls}
        </Concealable>
      </View>
    </StageTheme>
  );
}

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    top: 0,
    width: '100%',
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    backgroundColor: MEDIA_COLORS.overlay,
  },
  notice: { position: 'absolute', top: HEADER_HEIGHT, width: '100%' },
  compareRow: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    width: '100%',
    height: COMPARE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: SPACE.sm,
    backgroundColor: MEDIA_COLORS.overlay,
  },
  compareBar: { flex: 1 },
  titles: { flex: 1, minWidth: 108 },
  upperReview: { width: 356, flexShrink: 1, marginHorizontal: SPACE.xs },
  bottom: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    backgroundColor: MEDIA_COLORS.overlay,
  },
  decisions: {
    alignSelf: 'flex-start',
    paddingTop: 8,
    paddingHorizontal: SPACE.md,
  },
  lowerReview: { paddingHorizontal: SPACE.md },
});
