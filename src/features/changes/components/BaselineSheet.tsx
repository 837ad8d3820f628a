import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../shared/format';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { useChanges } from '../changesContext';

export function BaselineSheet(props: {
  visible: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('changes');
  const { earlierVersions, baseline, lastSeenVersion, selectBaseline } =
    useChanges();
  const items = earlierVersions.map(version => {
    const date = formatDate(version.versionCreatedAt);
    return {
      label: t('baseline.version', { number: version.versionNumber }),
      description:
        version === lastSeenVersion ? t('baseline.lastSeen', { date }) : date,
      selected: version === baseline,
      onSelect: () => selectBaseline(version),
    };
  });
  return <MenuSheet {...props} title={t('baseline.title')} items={items} />;
}
