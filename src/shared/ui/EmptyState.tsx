import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** In less height, such as a small phone's comment panel, the icon would push the text out of view. */
const MIN_HEIGHT_WITH_ICON = 180;

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Scrolls with the rest, at full width. */
  header?: ReactNode;
  /** The next step. */
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({
  icon,
  title,
  message,
  header,
  action,
}: Props): ReactNode {
  const styles = useStyles();
  const [isShort, setIsShort] = useState(false);
  return (
    <ScrollView
      // Lets a keyboard scroll it when it has no button to focus.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isShort && styles.short]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen has no height.
        if (layout.height > 0) {
          setIsShort(layout.height < MIN_HEIGHT_WITH_ICON);
        }
      }}
    >
      {header && <View style={styles.header}>{header}</View>}
      {!isShort && (
        <View style={styles.iconDisc}>
          <Icon name={icon} size={28} color="tint" />
        </View>
      )}
      <Text role="heading" size={16} weight="bold" centered>
        {title}
      </Text>
      {Boolean(message) && (
        <Text
          size={isShort ? 12 : 14}
          color="inkSoft"
          centered
          style={styles.message}
        >
          {message}
        </Text>
      )}
      {action && (
        <Button
          compact={isShort}
          label={action.label}
          icon={action.icon}
          onPress={() => action.onPress()}
          style={!isShort && styles.action}
        />
      )}
    </ScrollView>
  );
}

const useStyles = defineStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    gap: SPACE.xs,
  },
  short: { paddingVertical: SPACE.xs, gap: 4 },
  header: {
    alignSelf: 'stretch',
    marginHorizontal: -SPACE.lg,
    marginBottom: SPACE.md,
  },
  iconDisc: {
    width: 56,
    height: 56,
    borderRadius: 28,
    marginBottom: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tintWash,
  },
  message: { maxWidth: 320 },
  action: { marginTop: SPACE.sm },
}));
