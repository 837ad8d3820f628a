import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import { MenuSheet, type MenuItem } from '../../../../shared/ui/MenuSheet';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from './transportMetrics';

interface Props {
  title: string;
  /** Read by screen readers. */
  label: string;
  text: string;
  caption?: string;
  items: MenuItem[];
}

/** A transport button that shows a setting and opens its options. */
export function ChoiceButton({
  title,
  label,
  text,
  caption,
  items,
}: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text
          size={13}
          weight="semibold"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {text}
        </Text>
        {caption !== undefined && (
          <Text
            size={11}
            color="inkSoft"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.caption}
          >
            {caption}
          </Text>
        )}
      </Touchable>
      <MenuSheet
        visible={isOpen}
        title={title}
        items={items}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { marginTop: -3 },
});
