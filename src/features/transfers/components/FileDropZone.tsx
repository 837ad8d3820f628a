import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../../shared/device/device';
import type {
  LocalFile,
  LocalFolder,
  PickResult,
} from '../../../shared/device/files';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { useShowToast } from '../../../shared/ui/Toast';

interface Props {
  onFiles: (files: LocalFile[], folders?: LocalFolder[]) => void;
  disabled?: boolean;
  children: ReactNode;
}

/** Fills its parent, and takes files and folders that are dropped on it where the device supports that. */
export function FileDropZone({
  onFiles,
  disabled,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('transfers');
  const { watchFileDrops } = useDevice();
  const showToast = useShowToast();
  const zoneRef = useRef<ComponentRef<typeof View>>(null);
  const [isDraggingOver, setIsDraggingOver] = useState(false);

  const handleDrop = useEffectEvent(
    ({ files, folders, problem }: PickResult) => {
      if (problem) {
        showToast({ message: t('pick.unreadable') });
      }
      onFiles(files, folders);
    },
  );

  useEffect(() => {
    if (zoneRef.current && !disabled) {
      return watchFileDrops?.(zoneRef.current, {
        onDragChange: setIsDraggingOver,
        onDrop: result => handleDrop(result),
      });
    }
  }, [watchFileDrops, disabled]);

  return (
    <View ref={zoneRef} testID="file-drop-zone" style={styles.zone}>
      {children}
      {isDraggingOver && !disabled && (
        <View style={styles.overlay}>
          <Icon name="upload" size={32} color="tint" />
          <Text size={16} weight="bold" color="tint">
            {t('pick.dropHere')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  zone: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.tint,
    backgroundColor: colors.tintWash,
    pointerEvents: 'none',
  },
}));
