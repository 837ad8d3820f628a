import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { IconButton } from '../../../../shared/ui/IconButton';
import { Segments } from '../../../../shared/ui/Segments';
import type { ComparisonView } from '../../hooks/useComparison';
import { useVersionSession } from '../../sessionContext';

/** The A/B switch, with the wipe between its two sides. Empty outside a comparison. */
export function CompareSwitch(): ReactNode {
  const { t } = useTranslation('versions');
  const { comparison } = useVersionSession();
  if (!comparison) {
    return null;
  }
  const views: ComparisonView[] = comparison.canWipe
    ? ['older', 'wipe', 'newer']
    : ['older', 'newer'];
  return (
    <Segments
      label={t('compare.label')}
      value={comparison.view}
      onChange={comparison.setView}
      options={views.map(view => ({
        value: view,
        label:
          view === 'wipe'
            ? t('compare.wipe')
            : t('label', { number: comparison[view].versionNumber }),
      }))}
    />
  );
}

export function EndComparisonButton(): ReactNode {
  const { t } = useTranslation('versions');
  const { comparison } = useVersionSession();
  return (
    <IconButton
      icon="close"
      label={t('compare.end')}
      onPress={comparison?.endComparison}
    />
  );
}

/** For a stage that fills the screen, and so has no header to hold the switch. */
export function FloatingCompareBar({ top }: { top: number }): ReactNode {
  const { comparison } = useVersionSession();
  return (
    comparison && (
      <View style={[styles.floatingBar, { top: top + SPACE.xs }]}>
        <CompareSwitch />
        <EndComparisonButton />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  floatingBar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: MEDIA_COLORS.overlay,
  },
});
