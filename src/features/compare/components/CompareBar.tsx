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
import { PagePairStepper } from './PagePairStepper';

export const COMPARE_BAR_HEIGHT = MIN_TOUCH_SIZE;
const BAR_PADDING = 4;

function BarContent({ compare }: { compare: CompareSession }): ReactNode {
  const { t } = useTranslation(['compare', 'changes']);
  const { status, items } = useChanges();
  const { isLinked, offsetFrames, setOffsetFrames } = compare;
  const { from, to } = compare.playbacks;
  if (from.paging && to.paging) {
    const pagings = { from: from.paging, to: to.paging };
    return <PagePairStepper compare={compare} pagings={pagings} />;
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

/** Steps from change to change, sets the manual offset, pairs pages, or says that there is no match to follow. */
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
    paddingHorizontal: BAR_PADDING,
  },
  offsetButton: { marginRight: SPACE.md - BAR_PADDING },
});
