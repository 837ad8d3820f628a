import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { getVersionName } from '../../../../domain/versions';
import { formatDate, formatProcessing } from '../../../shared/format';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Text } from '../../../shared/ui/Text';
import { usePerson } from '../../../sync/overviewHooks';
import { useFolders } from '../../../sync/recordHooks';
import { listMediaFacts } from '../mediaFacts';
import { usePlayer } from '../playerContext';

export function InfoList({
  asset,
  version,
}: {
  asset: Asset;
  version: Version;
}): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const { hasFields, rebuildAction } = usePlayer();
  const uploader = usePerson(version.versionUploaderId);
  const folders = useFolders(asset.projectId);
  const folderIds = [
    ...(folders.get(asset.folderId)?.path ?? []),
    asset.folderId,
  ];

  const facts = compact([
    { label: t('info.name'), value: getVersionName(asset, version) },
    version.processing && {
      label: t('info.preview'),
      value: formatProcessing(version.progress),
    },
    ...listMediaFacts(version),
    hasFields && {
      label: t('info.uploader'),
      value: uploader?.displayName ?? t('common:deletedUser'),
    },
    { label: t('info.uploaded'), value: formatDate(version.versionCreatedAt) },
    hasFields && {
      label: t('info.path'),
      value: folderIds.map(id => folders.get(id)?.name).join(' / '),
    },
  ]);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <RowGroup flat>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <Text weight="medium">{label}</Text>
            <Text selectable color="inkSoft" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </RowGroup>
      {rebuildAction && (
        <Button {...rebuildAction} variant="outlined" style={styles.rebuild} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: 12,
  },
  rebuild: { marginVertical: SPACE.md },
  value: { flex: 1, textAlign: 'right' },
});
