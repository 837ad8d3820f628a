import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../shared/ui/Chip';
import { useVersionSession } from '../sessionContext';

/** Names the version on screen and opens the list. Hidden while there is only one. */
export function VersionButton(): ReactNode {
  const { t } = useTranslation('versions');
  const { asset, version, openSheet } = useVersionSession();
  if (!asset || !version || asset.olderVersions.length === 0) {
    return null;
  }
  const number = version.versionNumber;
  return (
    <Chip
      label={t('label', { number })}
      aria-label={t('list.open', { number })}
      trailingIcon="keyboard-arrow-down"
      color={version.versionId === asset.versionId ? 'ink' : 'needsReview'}
      onPress={() => openSheet('list')}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { gap: 0, paddingLeft: 8, paddingRight: 4 },
});
