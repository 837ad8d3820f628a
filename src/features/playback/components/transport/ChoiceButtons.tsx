import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import { IconButton } from '../../../../shared/ui/IconButton';
import { MenuSheet, type MenuItem } from '../../../../shared/ui/MenuSheet';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from './transportMetrics';

export interface Choice {
  title: string;
  /** Read by screen readers. */
  label: string;
  text: string;
  caption?: string;
  items: MenuItem[];
}

function ChoiceButton({
  choice: { label, text, caption },
  onPress,
}: {
  choice: Choice;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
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
  );
}

/** A button for each setting, which shows it and opens its options. `isMerged` puts them behind one button. */
export function ChoiceButtons({
  choices,
  isMerged,
}: {
  choices: Choice[];
  isMerged: boolean;
}): ReactNode {
  const { t } = useTranslation('playback');
  const [openTitle, setOpenTitle] = useState<string | null>(null);
  const overview = {
    title: t('settings'),
    items: choices.map(({ title, text }) => ({
      label: title,
      value: text,
      chevron: true,
      onSelect: () => setOpenTitle(title),
    })),
  };
  return (
    <>
      {isMerged && choices.length > 1 ? (
        <IconButton
          icon="tune"
          label={overview.title}
          onPress={() => setOpenTitle(overview.title)}
        />
      ) : (
        choices.map(choice => (
          <ChoiceButton
            key={choice.title}
            choice={choice}
            onPress={() => setOpenTitle(choice.title)}
          />
        ))
      )}
      {[overview, ...choices].map(({ title, items }) => (
        <MenuSheet
          key={title}
          visible={title === openTitle}
          title={title}
          items={items}
          onClose={() => setOpenTitle(null)}
        />
      ))}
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
