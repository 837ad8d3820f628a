import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/ui/IconButton';
import { TabStrip } from '../../../shared/ui/TabStrip';
import { useCaptions } from '../../captions/captionsContext';
import { useChanges } from '../../changes/changesContext';
import { CommentFilterButton } from '../../comments/list/components/CommentFilterButton';
import { useThreadCount } from '../../comments/session/useThreadCount';
import type { PanelTab, TabLayout } from '../tabLayout';
import { PanelResizeButton, type PanelResizeProps } from './PanelResizeButton';

export interface PanelTabsProps extends PanelResizeProps {
  tabs: PanelTab[];
  tab: PanelTab;
  layout: TabLayout;
  onTabChange: (tab: PanelTab) => void;
}

export function PanelTabs({
  tabs,
  tab,
  layout,
  onTabChange,
  ...resizeProps
}: PanelTabsProps): ReactNode {
  const { t } = useTranslation(['player', 'captions']);
  const { isDragging, showContent } = resizeProps.resize;
  const captions = useCaptions();
  const counts: Partial<Record<PanelTab, number>> = {
    comments: useThreadCount(),
    changes: useChanges().items.length,
  };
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
          captions.closeList();
          onTabChange(nextTab);
          showContent();
        }
      }}
      trailing={
        <>
          {tab === 'comments' && layout.hasFilterButton && (
            <CommentFilterButton />
          )}
          {captions.track && layout.hasCaptionButton && (
            <IconButton
              icon="closed-caption-outline"
              color="inkSoft"
              label={t('captions:list.title')}
              onPress={captions.openList}
            />
          )}
          <PanelResizeButton {...resizeProps} />
        </>
      }
    />
  );
}
