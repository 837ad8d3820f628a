import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/schemas/assets';
import { useDeferredAction } from '../../../shared/hooks/useDeferredAction';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Row';
import { Sheet } from '../../../shared/ui/Sheet';
import { ToggleRow } from '../../../shared/ui/Toggle';
import {
  useKeepOffline,
  useKeepStatus,
} from '../../transfers/hooks/useKeepOffline';
import { getKeepAppearance } from '../../transfers/keepAppearance';
import { useVersionCommands } from '../../versions/hooks/useVersionCommands';
import { useApprovalAction } from '../hooks/useApprovalAction';
import { usePlayerTitles } from '../hooks/usePlayerTitles';
import { useThumbnailAction } from '../hooks/useThumbnailAction';
import { usePlayer } from '../playerContext';
import { GestureButtons } from './GestureButtons';

function KeepOfflineRow({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation('player');
  const offline = useKeepOffline([asset]);
  const keepStatus = useKeepStatus(asset);
  return (
    offline.isAvailable &&
    asset.renditions.length > 0 && (
      <ToggleRow
        icon="download-for-offline-outline"
        label={t('keepOffline')}
        description={
          keepStatus ? getKeepAppearance(keepStatus).label : undefined
        }
        checked={offline.isRequested}
        onChange={
          offline.isRequested ? offline.releaseItems : offline.keepItems
        }
      />
    )
  );
}

/** The "…" button and its sheet. `includesShare` is for a layout with no Share button. */
export function PlayerMenu({
  includesShare,
}: {
  includesShare?: boolean;
}): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const { asset, version, shareAsset, exportAction, setIsDisplayOpen } =
    usePlayer();
  const { title } = usePlayerTitles();
  const [isOpen, setIsOpen] = useState(false);
  const versionCommands = useVersionCommands();
  const approvalAction = useApprovalAction();
  const thumbnailAction = useThumbnailAction();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const runAfterClosing = (command: () => void): void => {
    deferAction(command);
    setIsOpen(false);
  };

  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t('common:more')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isMenu
        visible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        onClosed={runDeferredAction}
      >
        <GestureButtons />
        {version && (
          <Row
            chevron
            icon="tune"
            label={t('display.title')}
            onPress={() => {
              setIsOpen(false);
              setIsDisplayOpen(true);
            }}
          />
        )}
        {includesShare && shareAsset && (
          <Row
            icon="ios-share"
            label={t('share')}
            onPress={() => runAfterClosing(shareAsset)}
          />
        )}
        {compact([approvalAction, exportAction, thumbnailAction]).map(
          action => (
            <Row
              key={action.label}
              {...action}
              onPress={() => runAfterClosing(action.onPress)}
            />
          ),
        )}
        {versionCommands.map(({ icon, label, onSelect }) => (
          <Row
            key={label}
            icon={icon}
            label={label}
            onPress={() => runAfterClosing(onSelect)}
          />
        ))}
        {asset && <KeepOfflineRow asset={asset} />}
      </Sheet>
    </>
  );
}
