import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../../shared/ui/IconButton';
import { TabStrip } from '../../../shared/ui/TabStrip';
import { CommentFilterButton } from '../../comments/list/components/CommentFilterButton';
import { useThreadCount } from '../../comments/session/useThreadCount';
import type { PanelResize } from '../hooks/usePanelResize';
import { usePlayer } from '../playerContext';

/** The least width, at 100% text size, that holds two buttons and three tabs at their usual spacing. */
const MIN_FULL_WIDTH = 340;

const RESIZE_ACTIONS = {
  collapse: { icon: 'keyboard-arrow-down', nextSize: 'collapsed' },
  expand: { icon: 'keyboard-arrow-up', nextSize: 'normal' },
  enlarge: { icon: 'keyboard-arrow-up', nextSize: 'enlarged' },
  shrink: { icon: 'keyboard-arrow-down', nextSize: 'normal' },
} as const;

export type PanelTab = 'comments' | 'fields' | 'info';

export interface PanelTabsProps {
  tab: PanelTab;
  resize: PanelResize;
  width: number;
  /** On a short screen, the button enlarges the panel instead of collapsing it. */
  isShort: boolean;
  isCollapsible: boolean;
  onTabChange: (tab: PanelTab) => void;
}

export function PanelTabs({
  tab,
  resize: { isDragging, size, setSize, showContent },
  width,
  isShort,
  isCollapsible,
  onTabChange,
}: PanelTabsProps): ReactNode {
  const { t } = useTranslation('player');
  const { hasFields } = usePlayer();
  const { fontScale } = useWindowDimensions();
  const threadCount = useThreadCount();
  const tabs: PanelTab[] = hasFields
    ? ['comments', 'fields', 'info']
    : ['comments', 'info'];
  const actionName = (
    {
      collapsed: 'expand',
      normal: isShort ? 'enlarge' : 'collapse',
      enlarged: 'shrink',
    } as const
  )[size];
  const { icon, nextSize } = RESIZE_ACTIONS[actionName];
  return (
    <TabStrip
      dense={width / fontScale < MIN_FULL_WIDTH}
      tabs={tabs.map(value => ({
        value,
        label: t(`panel.${value}`),
        count: value === 'comments' ? threadCount : undefined,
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
          {tab === 'comments' && <CommentFilterButton />}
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
