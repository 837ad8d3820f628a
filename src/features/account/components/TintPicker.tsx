import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TINT_PREFERENCE } from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { MIN_TOUCH_SIZE } from '../../../shared/theme/metrics';
import { TINT_NAMES, TINTS } from '../../../shared/theme/palette';
import { useTheme } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';
import { Touchable } from '../../../shared/ui/Touchable';

export function TintPicker(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'display' });
  const { scheme } = useTheme();
  const [selectedName, selectTint] = usePreference(TINT_PREFERENCE);
  return (
    <View role="radiogroup" aria-label={t('tint')} style={styles.options}>
      {TINT_NAMES.map(name => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`tints.${name}`)}
          aria-checked={name === selectedName}
          onPress={() => selectTint(name)}
          style={styles.option}
        >
          <View
            style={[
              styles.swatch,
              { backgroundColor: TINTS[name][scheme].tint },
            ]}
          >
            {name === selectedName && (
              <Icon name="check" size={18} color="onTint" />
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { maxWidth: '68%', flexDirection: 'row', marginRight: -8 },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
