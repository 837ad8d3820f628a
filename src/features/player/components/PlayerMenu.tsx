import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeferredAction } from '../../../shared/hooks/useDeferredAction';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Row';
import { Sheet } from '../../../shared/ui/Sheet';
import { ToggleRow } from '../../../shared/ui/Toggle';
import { usePermissions } from '../../../sync/overviewHooks';
import { CaptionRows } from '../../captions/components/CaptionRows';
import { useCompare } from '../../compare/compareContext';
import { CompareOptions } from '../../compare/components/CompareOptions';
import { VolumeRow } from '../../playback/components/VolumeRow';
import { isPlayable } from '../../playback/mediaKinds';
import { LOOP_PREFERENCE, MUTE_PREFERENCE } from '../../playback/preferences';
import {
  useKeepOffline,
  useKeepStatus,
} from '../../transfers/hooks/useKeepOffline';
import { getKeepAppearance } from '../../transfers/keepAppearance';
import { useVersionCommands } from '../../versions/hooks/useVersionCommands';
import { useThumbnailAction } from '../hooks/useThumbnailAction';
import { usePlayer } from '../playerContext';
import { AUTO_ADVANCE_PREFERENCE, AUTOPLAY_PREFERENCE } from '../preferences';
import { GestureButtons } from './GestureButtons';

function MenuToggles(): ReactNode {
  const { t } = useTranslation(['player', 'playback']);
  const { projectId, asset, version } = usePlayer();
  const canReview = usePermissions(projectId).includes('decide');
  const offline = useKeepOffline(asset ? [asset] : []);
  const keepStatus = useKeepStatus(asset);
  const [isLooping, setIsLooping] = usePreference(LOOP_PREFERENCE);
  const [isMuted, setIsMuted] = usePreference(MUTE_PREFERENCE);
  const [autoplays, setAutoplays] = usePreference(AUTOPLAY_PREFERENCE);
  const [advances, setAdvances] = usePreference(AUTO_ADVANCE_PREFERENCE);
  return (
    <>
      {offline.isAvailable && asset && asset.renditions.length > 0 && (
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
      )}
      {isPlayable(version) && (
        <>
          <ToggleRow
            icon="repeat"
            label={t('playback:loop')}
            checked={isLooping}
            onChange={setIsLooping}
          />
          <ToggleRow
            icon="play-arrow"
            label={t('autoplay')}
            description={t('autoplayHint')}
            checked={autoplays}
            onChange={setAutoplays}
          />
          <ToggleRow
            icon="volume-off-outline"
            label={t('playback:mute')}
            checked={isMuted}
            onChange={setIsMuted}
          />
          <VolumeRow />
        </>
      )}
      {canReview && (
        <ToggleRow
          icon="skip-next-outline"
          label={t('autoAdvance')}
          description={t('autoAdvanceHint')}
          checked={advances}
          onChange={setAdvances}
        />
      )}
    </>
  );
}

/** The "…" button and its sheet. `includesShare` is for a layout with no Share button. */
export function PlayerMenu({
  includesShare,
}: {
  includesShare?: boolean;
}): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const { asset, shareAsset, exportAction } = usePlayer();
  const [isOpen, setIsOpen] = useState(false);
  const compare = useCompare();
  const versionCommands = useVersionCommands();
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
        title={asset?.name ?? t('missing.header')}
        onClose={() => setIsOpen(false)}
        onClosed={runDeferredAction}
      >
        <GestureButtons />
        {compare && <CompareOptions compare={compare} />}
        {includesShare && shareAsset && (
          <Row
            icon="ios-share"
            label={t('share')}
            onPress={() => runAfterClosing(shareAsset)}
          />
        )}
        {compact([exportAction, thumbnailAction]).map(action => (
          <Row
            key={action.label}
            {...action}
            onPress={() => runAfterClosing(action.onPress)}
          />
        ))}
        {versionCommands.map(({ icon, label, onSelect }) => (
          <Row
            key={label}
            icon={icon}
            label={label}
            onPress={() => runAfterClosing(onSelect)}
          />
        ))}
        <CaptionRows onClose={() => setIsOpen(false)} />
        <MenuToggles />
      </Sheet>
    </>
  );
}
