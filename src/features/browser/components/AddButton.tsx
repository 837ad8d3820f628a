import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Folder } from '../../../../domain/schemas/folders';
import type { PickSource } from '../../../shared/device/files';
import { SPACE, TABLET_MIN_WIDTH } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import type { IconName } from '../../../shared/ui/Icon';
import { IconButton } from '../../../shared/ui/IconButton';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { useRaiseToasts } from '../../../shared/ui/toastClearance';
import { AudienceNotice } from '../../../sync/AudienceNotice';
import { useBrowserState, useSheetProps } from '../browserStore';

const BUTTON_SIZE = 56;
/** The padding that keeps the end of a list clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACE.md;

const SOURCES: { source: PickSource; icon: IconName }[] = [
  { source: 'library', icon: 'photo-library-outline' },
  { source: 'documents', icon: 'draft-outline' },
  { source: 'photoCamera', icon: 'photo-camera-outline' },
  { source: 'videoCamera', icon: 'videocam-outline' },
];

interface Props {
  folder: Folder;
  onUpload: (source: PickSource) => void;
  onUploadFolder: (() => void) | undefined;
  onCreateFolder: () => void;
}

export function AddButton({
  folder,
  onUpload,
  onUploadFolder,
  onCreateFolder,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('browser');
  const openSheet = useBrowserState(state => state.openSheet);
  const sheetProps = useSheetProps('add');
  const isFocused = useIsFocused();
  // In a wider window, the widest toast ends before the button.
  const isNarrow = useWindowDimensions().width < TABLET_MIN_WIDTH;
  useRaiseToasts(isFocused && isNarrow ? BUTTON_SIZE + SPACE.md : 0);

  return (
    <>
      <IconButton
        icon="add"
        iconSize={28}
        color="onTint"
        label={t('add.button')}
        onPress={() => openSheet('add')}
        style={styles.button}
      />
      <MenuSheet
        {...sheetProps}
        title={t('add.title', { name: folder.name })}
        header={<AudienceNotice folder={folder} />}
        items={[
          ...SOURCES.map(({ source, icon }) => ({
            icon,
            label: t(`add.${source}`),
            onSelect: () => onUpload(source),
          })),
          onUploadFolder && {
            icon: 'drive-folder-upload-outline',
            label: t('add.tree'),
            onSelect: onUploadFolder,
          },
          {
            icon: 'create-new-folder-outline',
            label: t('add.folder'),
            onSelect: onCreateFolder,
          },
        ]}
      />
    </>
  );
}

const useStyles = defineStyles(colors => ({
  button: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: colors.tint,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.3)',
  },
}));
