import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';
import { useKeepStatus } from '../hooks/useKeepOffline';
import { getKeepAppearance } from '../keepAppearance';
import type { KeepableItem } from '../offline/keptSource';

const MARK_SIZE = 14;

/** Sits on the corner of its parent, a folder's or collection's icon, so it takes no room from the name. */
export function KeepMark({
  item,
}: {
  item: KeepableItem | undefined;
}): ReactNode {
  const styles = useStyles();
  const status = useKeepStatus(item);
  if (!status) {
    return null;
  }
  const { icon, color, label } = getKeepAppearance(status);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="icon-badge"
      style={styles.mark}
    >
      <Icon name={icon} size={MARK_SIZE} color={color} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  mark: {
    position: 'absolute',
    right: -5,
    bottom: -3,
    borderRadius: MARK_SIZE / 2,
    backgroundColor: colors.panel,
  },
}));
