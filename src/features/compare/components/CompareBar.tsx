import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { useChanges } from '../../changes/changesContext';
import type { CompareSession } from '../compareContext';
import { BarCaption } from './BarCaption';
import { ChangeStepper } from './ChangeStepper';
import { OffsetStepper } from './OffsetStepper';

export const COMPARE_BAR_HEIGHT = MIN_TOUCH_SIZE;

function BarContent({ compare }: { compare: CompareSession }): ReactNode {
  const { t } = useTranslation(['compare', 'changes']);
  const { status, items } = useChanges();
  const { isLinked, offsetFrames, setOffsetFrames } = compare;
  if (compare.playbacks.from.paging && compare.playbacks.to.paging) {
    return <BarCaption title={t('pageByPage')} />;
  }
  if (offsetFrames !== null) {
    return <OffsetStepper compare={compare} offsetFrames={offsetFrames} />;
  }
  if (items.length > 0) {
    return <ChangeStepper compare={compare} />;
  }
  if (status.state === 'ready') {
    return <BarCaption title={t('changes:summary.none')} />;
  }
  return (
    <>
      <BarCaption
        title={t(`changes:summary.${status.state}`)}
        subtitle={isLinked ? t(`unmatched.${status.state}`) : undefined}
      />
      {isLinked && status.state === 'unavailable' && (
        <Button
          compact
          variant="outlined"
          label={t('offset.start')}
          onPress={() => setOffsetFrames(0)}
          style={styles.offsetButton}
        />
      )}
    </>
  );
}

/** Steps from change to change, sets the manual offset, or says that there is no match to follow. */
export function CompareBar({
  compare,
}: {
  compare: CompareSession;
}): ReactNode {
  return (
    <View style={styles.bar}>
      <BarContent compare={compare} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: COMPARE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  offsetButton: { marginRight: SPACE.sm },
});
