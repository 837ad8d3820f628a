import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { Icon } from '../../../../shared/ui/Icon';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Text } from '../../../../shared/ui/Text';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import type { ShareFormControl } from '../../shareForm';

const CAVEAT_STYLES = {
  seenBefore: { icon: 'visibility-outline', color: 'needsReview' },
  typedName: { icon: 'account-circle-outline', color: 'needsReview' },
  sound: { icon: 'volume-up-outline', color: 'inkSoft' },
  quality: { icon: 'download', color: 'inkSoft' },
} as const;

interface Props {
  control: ShareFormControl;
  /** The saved share has been viewed, and has no watermark. */
  hasCleanViews: boolean;
}

export function WatermarkSection({ control, hasCleanViews }: Props): ReactNode {
  const { t } = useTranslation('shares', { keyPrefix: 'watermark' });
  const { field } = useController({ control, name: 'watermark' });
  const visibility = useWatch({ control, name: 'visibility' });
  const caveats = compact([
    hasCleanViews && 'seenBefore',
    visibility === 'public' && 'typedName',
    'sound',
    'quality',
  ] as const);
  return (
    <RowGroup>
      <ToggleRow
        icon="branding-watermark-outline"
        label={t('label')}
        description={t('description')}
        checked={field.value}
        onChange={field.onChange}
      />
      {field.value && (
        <View style={styles.caveats}>
          {caveats.map(name => {
            const { icon, color } = CAVEAT_STYLES[name];
            return (
              <View key={name} style={styles.caveat}>
                <Icon name={icon} size={18} color={color} />
                <Text size={12} color={color} style={styles.text}>
                  {t(`caveats.${name}`)}
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  caveats: { paddingVertical: 12, paddingLeft: 2, gap: SPACE.sm },
  caveat: { flexDirection: 'row', gap: 14 },
  text: { flex: 1 },
});
