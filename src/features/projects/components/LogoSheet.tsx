import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { emptySchema } from '../../../../domain/schemas/common';
import type { Workspace } from '../../../../domain/schemas/projects';
import { putPicture } from '../../../shared/api/putPicture';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import type { LocalFile, PickSource } from '../../../shared/device/files';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { InlineError } from '../../../shared/ui/InlineError';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { Spinner } from '../../../shared/ui/Skeleton';
import { StudioLogo } from '../../../shared/ui/StudioLogo';
import { Text } from '../../../shared/ui/Text';
import { useSync } from '../../../sync/syncContext';
import { usePickFiles } from '../../transfers/hooks/usePickFiles';
import { getLogoPath, removeLogo } from '../api/projectsApi';

interface Props {
  visible: boolean;
  workspace: Workspace;
  /** The sheet closes for the system's picker, and opens again to show the result. */
  onOpen: () => void;
  onClose: () => void;
}

export function LogoSheet({
  visible,
  workspace: { id, logo, isLogoProcessing, hasLogoFailed },
  onOpen,
  onClose,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('projects', { keyPrefix: 'logo' });
  const api = useApi();
  const device = useDevice();
  const sync = useSync();
  const pickFiles = usePickFiles();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: async (file: LocalFile | null) => {
      await (file
        ? putPicture(api, device, file, getLogoPath(id), emptySchema)
        : removeLogo(api, id));
      await sync.refreshOverview();
    },
    onMutate: onOpen,
  });
  const pickLogo = async (source: PickSource): Promise<void> => {
    const [file] = await pickFiles(source, { imagesOnly: true, limit: 1 });
    if (file) {
      mutate(file);
    }
  };
  // The server keeps its last failure; it is news only after an upload from this sheet.
  const processingError = isSuccess && hasLogoFailed ? t('failed') : null;

  const renderPreview = (): ReactNode => {
    if (isPending || isLogoProcessing) {
      return <Spinner />;
    }
    return logo ? (
      <StudioLogo serverUrl={api.serverUrl} logo={logo} size={56} />
    ) : (
      <Text color="inkSoft">{t('none')}</Text>
    );
  };
  return (
    <MenuSheet
      visible={visible}
      title={t('title')}
      header={
        <View style={styles.header}>
          <View style={styles.preview}>{renderPreview()}</View>
          <InlineError
            message={error ? getErrorMessage(error) : processingError}
          />
          <Text size={12} color="inkSoft">
            {t('hint')}
          </Text>
        </View>
      }
      items={[
        {
          label: t('choosePhoto'),
          icon: 'image-outline',
          onSelect: () => pickLogo('library'),
        },
        {
          label: t('chooseFile'),
          icon: 'folder-outline',
          onSelect: () => pickLogo('documents'),
        },
        (Boolean(logo) || isLogoProcessing) && {
          label: t('remove'),
          icon: 'delete-outline',
          color: 'rejected',
          onSelect: () => mutate(null),
        },
      ]}
      onClose={onClose}
    />
  );
}

const useStyles = defineStyles(colors => ({
  header: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  preview: {
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.well,
  },
}));
