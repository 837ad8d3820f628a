import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/schemas/assets';
import type { CaptionTrack } from '../../../../domain/schemas/captions';
import {
  groupMenuItems,
  MenuSheet,
  type MenuItem,
} from '../../../shared/ui/MenuSheet';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { usePermissions } from '../../../sync/overviewHooks';
import { isPlayable } from '../../playback/mediaKinds';
import { useCaptions } from '../captionsContext';
import { useTrackCommands } from '../hooks/useTrackCommands';
import { AddCaptionsSheet } from './AddCaptionsSheet';

interface Props {
  /** Closes the sheet that holds the rows. */
  onClose: () => void;
}

function useChoiceItems(): MenuItem[] {
  const { t } = useTranslation('captions');
  const { choices, track, isShown, selectTrack } = useCaptions();
  return [
    { label: t('off'), selected: !isShown, onSelect: () => selectTrack(null) },
    ...choices.map(choice => ({
      label: choice.label,
      description: choice.description,
      selected: isShown && choice === track,
      color: choice.file?.error ? ('rejected' as const) : undefined,
      onSelect: () => choice.cuesKey && selectTrack(choice),
    })),
  ];
}

function VideoCaptionRows({
  asset,
  versionId,
  onClose,
}: Props & { asset: Asset; versionId: string }): ReactNode {
  const { t } = useTranslation('captions');
  const { choices, track, isShown, openList } = useCaptions();
  const permissions = usePermissions(asset.projectId);
  const { removeTrack, setTracksShared } = useTrackCommands(asset.projectId);
  const choiceItems = useChoiceItems();
  const [openSheet, setOpenSheet] = useState<'tracks' | 'add' | null>(null);
  const canEdit = permissions.includes('organize');
  const canAdd = canEdit && versionId === asset.versionId;
  if (choices.length === 0 && !canAdd) {
    return null;
  }

  const createSharingItem = (file: CaptionTrack): MenuItem => {
    const isShared = file.shareState === 'shared';
    return {
      icon: isShared ? 'link-off' : 'link',
      label: t(isShared ? 'sharing.withhold' : 'sharing.share'),
      description: file.name,
      onSelect: () => {
        onClose();
        setTracksShared([file], !isShared);
      },
    };
  };
  const createRemovalItem = (file: CaptionTrack): MenuItem => ({
    icon: 'close',
    label: t('remove.action', { name: file.name }),
    description: t('remove.hint'),
    onSelect: () => {
      onClose();
      removeTrack(versionId, file);
    },
  });
  const shownFile = isShown ? track?.file : undefined;
  const removableFiles = choices.flatMap(({ file }) =>
    canEdit && file && (file === shownFile || file.error) ? file : [],
  );
  const actionItems = groupMenuItems([
    canAdd && {
      icon: 'add',
      label: t('add.title'),
      onSelect: () => setOpenSheet('add'),
    },
    permissions.includes('manageShares') &&
      shownFile &&
      createSharingItem(shownFile),
    ...removableFiles.map(createRemovalItem),
  ]);
  const hasChoices = choices.length > 0;

  return (
    <>
      <RowGroup flat>
        <Row
          chevron
          icon="closed-caption-outline"
          label={t('title')}
          value={isShown ? track?.label : t(hasChoices ? 'off' : 'none')}
          onPress={() => setOpenSheet(hasChoices ? 'tracks' : 'add')}
        />
        {track && (
          <Row
            chevron
            icon="list"
            label={t('list.title')}
            onPress={() => {
              onClose();
              openList();
            }}
          />
        )}
      </RowGroup>
      <MenuSheet
        visible={openSheet === 'tracks'}
        title={t('title')}
        items={[...choiceItems, ...actionItems]}
        onClose={() => setOpenSheet(null)}
      />
      {canAdd && (
        <AddCaptionsSheet
          visible={openSheet === 'add'}
          video={asset}
          onFileChosen={onClose}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

/** The choice of captions and the way to their list, for a sheet. Null unless a video is on screen. */
export function CaptionRows(props: Props): ReactNode {
  const { asset, playback } = useCaptions();
  const { version } = playback;
  return asset && version?.kind === 'video' && isPlayable(version) ? (
    <VideoCaptionRows {...props} asset={asset} versionId={version.versionId} />
  ) : null;
}
