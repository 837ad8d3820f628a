import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/Button';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { useIsFrameShown } from '../../overlay/hooks/useIsFrameShown';
import { usePictureMarking } from '../../overlay/hooks/usePictureMarking';

const PICTURE_CENTER = { x: 0.5, y: 0.5 };

/** Replaces the composer while the user places a pin. */
export function AnchorHint(): ReactNode {
  const { t } = useTranslation(['comments', 'common']);
  const { saveAnchor, cancelAnchoring } = usePictureMarking();
  const isFrameShown = useIsFrameShown();
  return (
    <View style={styles.bar}>
      <Icon name="location-on-outline" color="tint" />
      <Text role="status" aria-live="polite" size={13} style={styles.hint}>
        {t(isFrameShown ? 'composer.pinHint' : 'composer.pinWait')}
      </Text>
      <Button
        variant="plain"
        label={t('composer.pinCenter')}
        disabled={!isFrameShown}
        onPress={() => saveAnchor(PICTURE_CENTER)}
      />
      <Button
        variant="quiet"
        label={t('common:cancel')}
        onPress={cancelAnchoring}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 78,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: 4,
  },
  hint: { flex: 1, paddingLeft: SPACE.sm },
});
