import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { Text } from './Text';

interface Props {
  title?: string;
  footnote?: string;
  /** Omits the card around the rows, as inside a sheet. */
  flat?: boolean;
  children: ReactNode;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      size={11}
      weight="semibold"
      color="inkSoft"
      style={styles.title}
    >
      {children}
    </Text>
  );
}

/** Rows with a hairline between each two. */
export function RowGroup({
  title,
  footnote,
  flat,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={!flat && styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.divided}>
              {row}
            </View>
          ))}
      </View>
      {Boolean(footnote) && (
        <Text size={12} color="inkSoft">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  group: { gap: SPACE.xs },
  title: {
    textTransform: 'uppercase',
    letterSpacing: 0.4,
    marginTop: SPACE.xs,
  },
  card: {
    paddingHorizontal: 14,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  divided: { borderTopWidth: 1, borderColor: colors.line },
}));
