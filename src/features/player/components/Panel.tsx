import { compact } from 'es-toolkit';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DerivedValue } from 'react-native-reanimated';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Banner } from '../../../shared/ui/Banner';
import { AskAgainRow } from '../../approvals/components/AskAgainRow';
import { useCaptions } from '../../captions/captionsContext';
import { CaptionNotices } from '../../captions/components/CaptionNotices';
import { CueList } from '../../captions/components/CueList';
import { useChanges } from '../../changes/changesContext';
import { ChangeList } from '../../changes/components/ChangeList';
import { CommentComposer } from '../../comments/composer/components/CommentComposer';
import { useIsComposing } from '../../comments/composer/hooks/useIsComposing';
import { useRefusedEdit } from '../../comments/composer/hooks/useRefusedEdit';
import { CommentList } from '../../comments/list/components/CommentList';
import { OtherDraftNotice } from '../../comments/composer/components/OtherDraftNotice';
import { useCompare } from '../../compare/compareContext';
import { CompareNoteRow } from '../../compare/components/CompareNoteRow';
import { FieldList } from '../../fields/components/FieldList';
import { VersionNotices } from '../../versions/components/VersionNotices';
import { useVersionSession } from '../../versions/sessionContext';
import type { PanelArea } from '../hooks/useTypingArea';
import type { PanelHeights } from '../layoutRules';
import { usePlayer } from '../playerContext';
import { AUTOPLAY_PREFERENCE } from '../preferences';
import { chooseTabLayout, type PanelTab } from '../tabLayout';
import { DecisionSummary } from './DecisionSummary';
import { InfoList } from './InfoList';
import { PanelResizeButton } from './PanelResizeButton';
import { PanelTabs, type PanelTabsProps } from './PanelTabs';
import { Retractable } from './Retractable';
import { ReviewControls } from './ReviewControls';

/** The least room for a field that is being edited above the keyboard. */
const MIN_EDITING_HEIGHT = 190;

interface Props extends Omit<PanelTabsProps, 'tabs' | 'layout'> {
  width: number;
  reviewBarRetraction: DerivedValue<number>;
  hasCompactInput: boolean;
  typingArea: PanelArea | null;
  onFocusChange: (area: PanelArea | null) => void;
  onHeightsChange: (heights: PanelHeights) => void;
}

/** The review bar, the tabs and the composer. Above a keyboard, only the part being typed in stays. */
export function Panel({
  tab: requestedTab,
  width,
  reviewBarRetraction,
  hasCompactInput,
  typingArea,
  onFocusChange,
  onHeightsChange,
  ...tabsProps
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const {
    asset,
    version,
    hasFields,
    isSubstituteVersion,
    selectVersion,
    teamNavigation,
  } = usePlayer();
  const compare = useCompare();
  const { startComparison } = useVersionSession();
  const hasChanges =
    useChanges().earlierVersions.length > 0 && !version?.pageCount;
  const { fontScale } = useWindowDimensions();
  const tabs = compact<PanelTab | false>([
    'comments',
    hasChanges && 'changes',
    hasFields && 'fields',
    'info',
  ]);
  const tab = tabs.includes(requestedTab) ? requestedTab : 'comments';
  const tabLayout = chooseTabLayout(tabs, width, fontScale);
  const { resize, isShort, onTabChange } = tabsProps;
  const showsCues =
    useCaptions().listRequest !== null && resize.size !== 'collapsed';
  const content = showsCues ? 'cues' : tab;
  const [playsAutomatically] = usePreference(AUTOPLAY_PREFERENCE);
  const hasTagBar = playsAutomatically && !isShort && !compare;
  const [reviewBarHeight, setReviewBarHeight] = useState(0);
  const [tabsHeight, setTabsHeight] = useState(0);
  const [cueHeaderHeight, setCueHeaderHeight] = useState(0);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const [composerHeight, setComposerHeight] = useState(0);

  const headerHeight = showsCues ? cueHeaderHeight : tabsHeight;
  const collapsedHeight =
    (typingArea === null ? reviewBarHeight + headerHeight : 0) +
    (typingArea === 'content' ? MIN_EDITING_HEIGHT : composerHeight);
  const isComposing = useIsComposing();
  const refusedEdit = useRefusedEdit();
  const draftHeight = isComposing || refusedEdit ? composerHeight : 0;
  useLayoutEffect(
    () =>
      onHeightsChange({
        collapsed: collapsedHeight,
        reviewBar: reviewBarHeight,
        notices: noticesHeight,
        draft: draftHeight,
      }),
    [
      collapsedHeight,
      reviewBarHeight,
      noticesHeight,
      draftHeight,
      onHeightsChange,
    ],
  );

  if (!asset || !version) {
    return null;
  }
  return (
    <>
      {typingArea === null && (
        <GestureDetector gesture={resize.gesture}>
          <View collapsable={false}>
            <Retractable
              fraction={reviewBarRetraction}
              onHeightChange={setReviewBarHeight}
            >
              <View style={styles.reviewBar}>
                <ReviewControls
                  asset={asset}
                  showsRecentTags={hasTagBar}
                  ignoresPresses={resize.isDragging}
                />
                <DecisionSummary
                  asset={asset}
                  version={version}
                  isCompact={isShort}
                />
                {teamNavigation && version.versionId === asset.versionId && (
                  <AskAgainRow
                    asset={asset}
                    onOpenRequest={teamNavigation.openApprovalRequest}
                  />
                )}
              </View>
            </Retractable>
            <View
              onLayout={event => setTabsHeight(event.nativeEvent.layout.height)}
            >
              {compare && resize.size === 'collapsed' ? (
                <CompareNoteRow
                  compare={compare}
                  ignoresPresses={resize.isDragging}
                  onExpand={resize.showContent}
                />
              ) : (
                !showsCues && (
                  <PanelTabs
                    {...tabsProps}
                    tabs={tabs}
                    tab={tab}
                    layout={tabLayout}
                  />
                )
              )}
            </View>
          </View>
        </GestureDetector>
      )}
      <View
        role={showsCues ? undefined : 'tabpanel'}
        style={styles.content}
        onFocus={() => {
          onFocusChange('content');
          resize.showContent();
        }}
        onBlur={() => onFocusChange(null)}
      >
        <View
          onLayout={event => setNoticesHeight(event.nativeEvent.layout.height)}
        >
          {isSubstituteVersion && (
            <Banner
              icon="history"
              message={t('substituteVersion', {
                number: version.versionNumber,
              })}
            />
          )}
          <VersionNotices />
          <CaptionNotices />
          <OtherDraftNotice onSelectVersion={selectVersion} />
        </View>
        {content === 'cues' && (
          <CueList
            onHeaderHeightChange={setCueHeaderHeight}
            headerAction={isShort && <PanelResizeButton {...tabsProps} />}
          />
        )}
        {content === 'comments' && (
          <CommentList
            hasFilterButton={!tabLayout.hasFilterButton}
            onCompare={startComparison}
          />
        )}
        {content === 'changes' && (
          <ChangeList
            asset={asset}
            version={compare?.playbacks.to.version ?? version}
            onCompare={startComparison}
          />
        )}
        {content === 'fields' && (
          <FieldList
            key={asset.id}
            asset={asset}
            versionId={version.versionId}
            showsRecentTags={!hasTagBar}
          />
        )}
        {content === 'info' && <InfoList asset={asset} version={version} />}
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
          <CommentComposer
            versionNumber={compare ? version.versionNumber : undefined}
            hasCompactInput={hasCompactInput}
          />
        </View>
      )}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  reviewBar: { paddingHorizontal: SPACE.md, backgroundColor: colors.panel },
  content: { flex: 1, overflow: 'hidden' },
}));
