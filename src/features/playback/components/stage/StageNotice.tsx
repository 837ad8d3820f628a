import { useContext, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { Button } from '../../../../shared/ui/Button';
import { Icon, type IconName } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { StageInsetsContext } from './stageInsets';

/** A shorter stage has no room for the icon. */
const MIN_FULL_HEIGHT = 200;

export interface NoticeAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface Props {
  /** A spinner is shown when there is no icon. */
  icon?: IconName;
  title: string;
  message?: string;
  actions?: (NoticeAction | undefined)[];
}

/** Explains why the stage shows no media. It dims a poster beneath it, and lets taps and swipes through. */
export function StageNotice({
  icon,
  title,
  message,
  actions = [],
}: Props): ReactNode {
  const { top, bottom } = useContext(StageInsetsContext);
  const [stageHeight, setStageHeight] = useState(Infinity);
  const isCompact = stageHeight - top - bottom < MIN_FULL_HEIGHT;
  return (
    <View
      style={[
        styles.notice,
        isCompact && styles.compact,
        { paddingTop: top, paddingBottom: bottom },
      ]}
      onLayout={event => setStageHeight(event.nativeEvent.layout.height)}
    >
      {icon ? (
        !isCompact && <Icon name={icon} size={32} />
      ) : (
        <ActivityIndicator aria-hidden color={MEDIA_COLORS.onOverlay} />
      )}
      <Text size={15} weight="bold" centered numberOfLines={isCompact ? 1 : 2}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text size={isCompact ? 12 : 13} centered style={styles.message}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map(
          action =>
            action && (
              <Button
                key={action.label}
                variant="outlined"
                compact
                label={action.label}
                icon={action.icon}
                onPress={() => action.onPress()}
              />
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    backgroundColor: MEDIA_COLORS.overlay,
    pointerEvents: 'box-none',
  },
  compact: { gap: 4, paddingHorizontal: SPACE.sm },
  message: { maxWidth: 340, opacity: 0.8 },
  actions: { flexDirection: 'row', gap: SPACE.sm, marginTop: 4 },
});
