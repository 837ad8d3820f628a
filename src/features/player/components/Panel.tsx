import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Banner } from '../../../shared/ui/Banner';
import { CommentComposer } from '../../comments/composer/components/CommentComposer';
import { CommentList } from '../../comments/list/components/CommentList';
import { OtherDraftNotice } from '../../comments/composer/components/OtherDraftNotice';
import { FieldList } from '../../fields/components/FieldList';
import { NoteChecklist } from '../../versions/components/checklist/NoteChecklist';
import { VersionNotices } from '../../versions/components/VersionNotices';
import type { PanelArea } from '../hooks/useTypingArea';
import { usePlayer } from '../playerContext';
import { DecisionSummary } from './DecisionSummary';
import { InfoList } from './InfoList';
import { PanelTabs, type PanelTabsProps } from './PanelTabs';
import { ReviewControls } from './ReviewControls';

/** The least room for a field that is being edited above the keyboard. */
const MIN_EDITING_HEIGHT = 190;

interface Props extends PanelTabsProps {
  typingArea: PanelArea | null;
  onFocusChange: (area: PanelArea | null) => void;
  /** The height of the parts that stay when the panel is collapsed. */
  onMinHeightChange: (height: number) => void;
}

/** The review bar, the tabs and the composer. Above a keyboard, only the part being typed in stays. */
export function Panel({
  typingArea,
  onFocusChange,
  onMinHeightChange,
  ...tabsProps
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const { asset, version, isSubstituteVersion, selectVersion } = usePlayer();
  const { tab, collapse, onTabChange } = tabsProps;
  const [barsHeight, setBarsHeight] = useState(0);
  const [composerHeight, setComposerHeight] = useState(0);

  const minHeight =
    (typingArea === null ? barsHeight : 0) +
    (typingArea === 'content' ? MIN_EDITING_HEIGHT : composerHeight);
  useLayoutEffect(
    () => onMinHeightChange(minHeight),
    [minHeight, onMinHeightChange],
  );

  if (!asset || !version) {
    return null;
  }
  return (
    <>
      {typingArea === null && (
        <GestureDetector gesture={collapse.gesture}>
          <View
            collapsable={false}
            onLayout={event => setBarsHeight(event.nativeEvent.layout.height)}
          >
            <View style={styles.reviewBar}>
              <ReviewControls
                asset={asset}
                ignoresPresses={collapse.isDragging}
              />
              <DecisionSummary asset={asset} version={version} />
            </View>
            <PanelTabs {...tabsProps} />
          </View>
        </GestureDetector>
      )}
      <View
        role="tabpanel"
        style={styles.content}
        onFocus={() => {
          onFocusChange('content');
          collapse.setIsCollapsed(false);
        }}
        onBlur={() => onFocusChange(null)}
      >
        {isSubstituteVersion && (
          <Banner
            icon="history"
            message={t('substituteVersion', { number: version.versionNumber })}
          />
        )}
        <VersionNotices />
        <OtherDraftNotice onSelectVersion={selectVersion} />
        {tab === 'comments' && (
          <NoteChecklist key={asset.id} asset={asset} version={version}>
            <CommentList />
          </NoteChecklist>
        )}
        {tab === 'fields' && (
          <FieldList
            key={asset.id}
            asset={asset}
            versionId={version.versionId}
          />
        )}
        {tab === 'info' && <InfoList asset={asset} version={version} />}
      </View>
      {typingArea !== 'content' && (
        <View
          onLayout={event => setComposerHeight(event.nativeEvent.layout.height)}
          onFocus={() => {
            onFocusChange('composer');
            onTabChange('comments');
          }}
          onBlur={() => onFocusChange(null)}
        >
          <CommentComposer />
        </View>
      )}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  reviewBar: { paddingHorizontal: SPACE.md, backgroundColor: colors.panel },
  content: { flex: 1, overflow: 'hidden' },
}));
