import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/ui/IconButton';
import { TabStrip } from '../../../shared/ui/TabStrip';
import { useChanges } from '../../changes/changesContext';
import { CommentFilterButton } from '../../comments/list/components/CommentFilterButton';
import { useThreadCount } from '../../comments/session/useThreadCount';
import { useCompare } from '../../compare/compareContext';
import type { PanelResize } from '../hooks/usePanelResize';
import type { PanelTab, TabLayout } from '../tabLayout';

const RESIZE_ACTIONS = {
  collapse: { icon: 'keyboard-arrow-down', nextSize: 'collapsed' },
  expand: { icon: 'keyboard-arrow-up', nextSize: 'normal' },
  enlarge: { icon: 'keyboard-arrow-up', nextSize: 'enlarged' },
  shrink: { icon: 'keyboard-arrow-down', nextSize: 'normal' },
} as const;

export interface PanelTabsProps {
  tabs: PanelTab[];
  tab: PanelTab;
  resize: PanelResize;
  layout: TabLayout;
  /** On a short screen, the button enlarges the panel instead of collapsing it. */
  isShort: boolean;
  isCollapsible: boolean;
  onTabChange: (tab: PanelTab) => void;
}

export function PanelTabs({
  tabs,
  tab,
  resize: { isDragging, size, setSize, showContent },
  layout,
  isShort,
  isCollapsible,
  onTabChange,
}: PanelTabsProps): ReactNode {
  const { t } = useTranslation('player');
  const counts: Partial<Record<PanelTab, number>> = {
    comments: useThreadCount(),
    changes: useChanges().items.length,
  };
  const returnsToCompare = useCompare() !== null && isCollapsible;
  const actionName = (
    {
      collapsed: 'expand',
      normal: isShort && !returnsToCompare ? 'enlarge' : 'collapse',
      enlarged: 'shrink',
    } as const
  )[size];
  const { icon, nextSize } = RESIZE_ACTIONS[actionName];
  return (
    <TabStrip
      dense={layout.isDense}
      tabs={tabs.map(value => ({
        value,
        label: t(`panel.${value}`),
        count: layout.hasCounts ? counts[value] : undefined,
      }))}
      value={tab}
      onChange={nextTab => {
        if (!isDragging) {
          onTabChange(nextTab);
          showContent();
        }
      }}
      trailing={
        <>
          {tab === 'comments' && layout.hasFilterButton && (
            <CommentFilterButton />
          )}
          {(isCollapsible || nextSize !== 'collapsed') && (
            <IconButton
              icon={icon}
              color="inkSoft"
              label={t(`panel.${actionName}`)}
              onPress={() => setSize(nextSize)}
            />
          )}
        </>
      }
    />
  );
}
