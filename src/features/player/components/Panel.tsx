import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { IconButton } from '../../../shared/ui/IconButton';
import { TabStrip } from '../../../shared/ui/TabStrip';
import { usePermissions } from '../../../sync/overviewHooks';
import { CommentComposer } from '../../comments/components/CommentComposer';
import { CommentFilterButton } from '../../comments/components/CommentFilterButton';
import { CommentList } from '../../comments/components/CommentList';
import { useThreadCount } from '../../comments/hooks/useThreadCount';
import { FieldList } from '../../fields/components/FieldList';
import { NoteChecklist } from '../../versions/components/checklist/NoteChecklist';
import { VersionNotices } from '../../versions/components/VersionNotices';
import type { PanelCollapse } from '../hooks/usePanelCollapse';
import type { PanelArea } from '../hooks/useTypingArea';
import { usePlayer } from '../playerContext';
import { DecisionSummary } from './DecisionSummary';
import { InfoList } from './InfoList';
import { ReviewControls } from './ReviewControls';

/** The least room for a field that is being edited above the keyboard. */
const MIN_EDITING_HEIGHT = 190;

export type PanelTab = 'comments' | 'fields' | 'info';

interface TabsProps {
  tab: PanelTab;
  collapse: PanelCollapse;
  isCollapsible: boolean;
  onTabChange: (tab: PanelTab) => void;
}

function PanelTabs({
  tab,
  collapse: { isDragging, isCollapsed, setIsCollapsed },
  isCollapsible,
  onTabChange,
}: TabsProps): ReactNode {
  const { t } = useTranslation('player');
  const { projectId } = usePlayer();
  const hasFields = usePermissions(projectId).includes('viewFields');
  const threadCount = useThreadCount();
  const tabs: PanelTab[] = hasFields
    ? ['comments', 'fields', 'info']
    : ['comments', 'info'];
  return (
    <TabStrip
      tabs={tabs.map(value => ({
        value,
        label: t(`panel.${value}`),
        count: value === 'comments' ? threadCount : undefined,
      }))}
      value={tab}
      onChange={nextTab => {
        if (!isDragging) {
          onTabChange(nextTab);
          setIsCollapsed(false);
        }
      }}
      trailing={
        <>
          {tab === 'comments' && <CommentFilterButton />}
          {isCollapsible && (
            <IconButton
              icon={isCollapsed ? 'keyboard-arrow-up' : 'keyboard-arrow-down'}
              color="inkSoft"
              label={t(isCollapsed ? 'panel.expand' : 'panel.collapse')}
              onPress={() => setIsCollapsed(!isCollapsed)}
            />
          )}
        </>
      }
    />
  );
}

interface Props extends TabsProps {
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
  const { asset, version } = usePlayer();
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
                version={version}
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
        <VersionNotices />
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
