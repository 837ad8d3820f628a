import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/ui/IconButton';
import { useCompare } from '../../compare/compareContext';
import type { PanelResize } from '../hooks/usePanelResize';

const RESIZE_ACTIONS = {
  collapse: { icon: 'keyboard-arrow-down', nextSize: 'collapsed' },
  expand: { icon: 'keyboard-arrow-up', nextSize: 'normal' },
  enlarge: { icon: 'keyboard-arrow-up', nextSize: 'enlarged' },
  shrink: { icon: 'keyboard-arrow-down', nextSize: 'normal' },
} as const;

export interface PanelResizeProps {
  resize: PanelResize;
  /** On a short screen, the button enlarges the panel instead of collapsing it. */
  isShort: boolean;
  isCollapsible: boolean;
}

export function PanelResizeButton({
  resize: { size, setSize },
  isShort,
  isCollapsible,
}: PanelResizeProps): ReactNode {
  const { t } = useTranslation('player');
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
    (isCollapsible || nextSize !== 'collapsed') && (
      <IconButton
        icon={icon}
        color="inkSoft"
        label={t(`panel.${actionName}`)}
        onPress={() => setSize(nextSize)}
      />
    )
  );
}
