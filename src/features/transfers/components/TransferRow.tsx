import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIST_COLUMN, SPACE } from '../../../shared/theme/metrics';
import type { ColorName } from '../../../shared/theme/palette';
import { defineStyles } from '../../../shared/theme/theme';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';

export const transferStyles = StyleSheet.create({
  column: LIST_COLUMN,
  thumbnail: { width: 56, height: 56 },
});

interface Props {
  name: string;
  status: string;
  statusColor?: ColorName;
  /** From 0 to 1. Without it the row has no progress bar. */
  fraction?: number;
  thumbnail: ReactNode;
  /** Controls at the right. */
  children: ReactNode;
  onOpen?: () => void;
}

/** A row of the upload queue or of the offline library. */
export function TransferRow({
  name,
  status,
  statusColor = 'inkSoft',
  fraction,
  thumbnail,
  children,
  onOpen,
}: Props): ReactNode {
  const styles = useStyles();
  const summary = (
    <>
      {thumbnail}
      <View style={styles.details}>
        <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text size={12} color={statusColor} tabular={fraction !== undefined}>
          {status}
        </Text>
        {fraction !== undefined && (
          <ProgressBar
            fraction={fraction}
            label={name}
            style={styles.progress}
          />
        )}
      </View>
    </>
  );
  return (
    <View testID="transfer-row" style={[transferStyles.column, styles.row]}>
      {onOpen ? (
        <Touchable onPress={onOpen} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {children}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SPACE.md,
    paddingVertical: 9,
  },
  details: { flex: 1, paddingRight: SPACE.xs },
  progress: { marginTop: SPACE.xs },
}));
