import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '../../../shared/ui/IconButton';
import { TabStrip } from '../../../shared/ui/TabStrip';
import { CommentFilterButton } from '../../comments/list/components/CommentFilterButton';
import { useThreadCount } from '../../comments/session/useThreadCount';
import type { PanelCollapse } from '../hooks/usePanelCollapse';
import { usePlayer } from '../playerContext';

/** The least window width, at 100% text size, that holds three tabs and two full-size buttons. */
const MIN_FULL_WIDTH = 340;

export type PanelTab = 'comments' | 'fields' | 'info';

export interface PanelTabsProps {
  tab: PanelTab;
  collapse: PanelCollapse;
  isCollapsible: boolean;
  onTabChange: (tab: PanelTab) => void;
}

export function PanelTabs({
  tab,
  collapse: { isDragging, isCollapsed, setIsCollapsed },
  isCollapsible,
  onTabChange,
}: PanelTabsProps): ReactNode {
  const { t } = useTranslation('player');
  const { hasFields } = usePlayer();
  const { width, fontScale } = useWindowDimensions();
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
              style={width / fontScale < MIN_FULL_WIDTH && styles.narrowButton}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  narrowButton: { marginLeft: -14 },
});
