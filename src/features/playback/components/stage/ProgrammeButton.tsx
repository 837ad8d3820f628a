import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { Icon } from '../../../../shared/ui/Icon';
import { MenuSheet } from '../../../../shared/ui/MenuSheet';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import type { Playback } from '../../hooks/usePlayback';
import { useProgrammeChoice } from '../../hooks/useProgrammeChoice';
import { MAX_CONTROL_FONT_SCALE } from '../transport/transportMetrics';
import { STAGE_PILL_STYLE } from './stagePillStyle';

/** Names the sound that plays, and opens the choice. A file with one programme shows nothing. */
export function ProgrammeButton({
  playback,
  isHidden,
}: {
  playback: Playback;
  isHidden: boolean;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const choice = useProgrammeChoice(playback);
  if (!choice) {
    return null;
  }
  return (
    <>
      {!isHidden && (
        <Touchable
          aria-label={choice.label}
          onPress={() => setIsOpen(true)}
          style={styles.target}
        >
          <View style={STAGE_PILL_STYLE}>
            <Icon name="volume-up-outline" size={16} />
            <Text
              size={12}
              weight="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.name}
            >
              {choice.text}
            </Text>
            <Icon name="keyboard-arrow-down" size={16} />
          </View>
        </Touchable>
      )}
      <MenuSheet
        visible={isOpen}
        title={choice.title}
        items={choice.items}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    right: 2,
    maxWidth: '56%',
    padding: SPACE.sm,
  },
  name: { flexShrink: 1 },
});
