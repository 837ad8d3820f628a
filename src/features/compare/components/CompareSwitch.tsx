import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/ui/IconButton';
import { Segments } from '../../../shared/ui/Segments';
import type { CompareSession } from '../compareContext';

/** Both, Wipe or Flip. */
export function CompareSwitch({
  compare,
}: {
  compare: CompareSession;
}): ReactNode {
  const { t } = useTranslation('compare');
  return (
    <Segments
      label={t('viewLabel')}
      value={compare.view}
      onChange={compare.setView}
      options={compare.views.map(value => ({
        value,
        label: t(`views.${value}`),
      }))}
    />
  );
}

export function EndComparisonButton({
  compare,
}: {
  compare: CompareSession;
}): ReactNode {
  const { t } = useTranslation('compare');
  return (
    <IconButton icon="close" label={t('end')} onPress={compare.endComparison} />
  );
}
