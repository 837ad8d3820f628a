import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalFile, PickSource } from '../../../shared/device/files';
import { formatBytes } from '../../../shared/format';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { useFileActions } from '../../transfers/fileActionsContext';
import { usePickFiles } from '../../transfers/hooks/usePickFiles';

interface Props {
  studioName: string;
  /** Undefined until the server has answered. */
  remainingBytes: number | undefined;
  onFiles: (files: LocalFile[]) => void;
}

export function FileChooser({
  studioName,
  remainingBytes,
  onFiles,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('shareViewer', { keyPrefix: 'uploads' });
  const { isPicking } = useFileActions();
  const pickFiles = usePickFiles();
  const isFull = remainingBytes === 0;
  const chooseFiles = async (source: PickSource): Promise<void> =>
    onFiles(await pickFiles(source));
  return (
    <View style={styles.card}>
      <Icon name="upload" size={32} color={isFull ? 'inkSoft' : 'tint'} />
      <Text size={16} weight="bold" centered>
        {t(isFull ? 'full' : 'heading', { studioName })}
      </Text>
      <Text size={13} color="inkSoft" centered>
        {t(isFull ? 'fullMessage' : 'privacy', { studioName })}
      </Text>
      {!isFull && (
        <View style={styles.buttons}>
          <Button
            icon="draft-outline"
            label={t('chooseFiles')}
            busy={isPicking}
            onPress={() => chooseFiles('documents')}
            style={styles.button}
          />
          <Button
            variant="outlined"
            icon="photo-library-outline"
            label={t('chooseMedia')}
            onPress={() => chooseFiles('library')}
            style={styles.button}
          />
        </View>
      )}
      {remainingBytes !== undefined && !isFull && (
        <Text size={12} color="inkSoft" centered>
          {t('room', { size: formatBytes(remainingBytes) })}
        </Text>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  card: {
    alignItems: 'center',
    gap: SPACE.xs,
    marginVertical: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inkFaint,
    backgroundColor: colors.panel,
  },
  buttons: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginVertical: SPACE.xs,
  },
  button: { flexGrow: 1, flexBasis: 190 },
}));
