import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  accentSchema,
  SHARE_LAYOUTS,
  SHARE_THEMES,
} from '../../../../../domain/schemas/shares';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { defineStyles } from '../../../../shared/theme/theme';
import { FormField } from '../../../../shared/ui/FormField';
import { Icon } from '../../../../shared/ui/Icon';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Segments } from '../../../../shared/ui/Segments';
import { Touchable } from '../../../../shared/ui/Touchable';
import type { ShareFormControl } from '../../shareForm';

const ACCENT_PRESETS = [
  ['blue', '#0b63ce'],
  ['teal', '#086f6a'],
  ['green', '#3d7a1f'],
  ['rust', '#a8431c'],
  ['rose', '#b81d5b'],
  ['violet', '#5b3fd1'],
] as const;

export function AppearanceSection({
  control,
}: {
  control: ShareFormControl;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('shares', { keyPrefix: 'appearance' });
  const { field: theme } = useController({ control, name: 'theme' });
  const { field: layout } = useController({ control, name: 'layout' });
  const { field: accent } = useController({ control, name: 'accent' });
  const accentColor = accentSchema.safeParse(accent.value).data;
  return (
    <RowGroup title={t('title')}>
      <Row
        label={t('theme')}
        trailing={
          <Segments
            label={t('theme')}
            options={SHARE_THEMES.map(value => ({
              value,
              label: t(`themes.${value}`),
            }))}
            value={theme.value}
            onChange={theme.onChange}
            style={styles.segments}
          />
        }
      />
      <Row
        label={t('layout')}
        trailing={
          <Segments
            label={t('layout')}
            options={SHARE_LAYOUTS.map(value => ({
              value,
              label: t(`layouts.${value}`),
            }))}
            value={layout.value}
            onChange={layout.onChange}
            style={styles.segments}
          />
        }
      />
      <View style={styles.accent}>
        <FormField
          control={control}
          name="accent"
          label={t('accent')}
          hint={t('accentHint')}
          leading={
            <View style={[styles.sample, { backgroundColor: accentColor }]} />
          }
          autoCapitalize="none"
          autoCorrect={false}
        />
        <View role="radiogroup" aria-label={t('accent')} style={styles.presets}>
          {ACCENT_PRESETS.map(([name, color]) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`accents.${name}`)}
              aria-checked={color === accentColor}
              onPress={() => accent.onChange(color)}
              style={styles.preset}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === accentColor && (
                  <Icon name="check" size={18} fill={MEDIA_COLORS.onOverlay} />
                )}
              </View>
            </Touchable>
          ))}
        </View>
      </View>
    </RowGroup>
  );
}

const useStyles = defineStyles(colors => ({
  segments: { minWidth: 170 },
  accent: { paddingTop: 12, paddingBottom: SPACE.xs, gap: 4 },
  sample: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: colors.line,
  },
  presets: { flexDirection: 'row', marginLeft: -7 },
  preset: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
