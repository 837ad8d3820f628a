import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../shared/device/device';
import { formatAge } from '../../../shared/format';
import { SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import {
  useProjectFields,
  useProjectPeople,
} from '../../../sync/overviewHooks';
import { useAsset } from '../../../sync/recordHooks';
import { listEditAssetIds, type QueuedEdit } from '../../../sync/state';
import { useSync } from '../../../sync/syncContext';
import { describeEdit } from '../describeEdit';

export function RefusedEditRow({ edit }: { edit: QueuedEdit }): ReactNode {
  const { t } = useTranslation(['connection', 'common']);
  const sync = useSync();
  const { copyText } = useDevice();
  const { projectId } = edit;
  const assetIds = listEditAssetIds(edit);
  const asset = useAsset(projectId, assetIds[0]);
  const description = describeEdit(
    edit,
    useProjectFields(projectId),
    useProjectPeople(projectId),
  );
  const [isCopied, setIsCopied] = useState(false);
  const retry = useMutation({ mutationFn: () => sync.retryRefusedEdit(edit) });

  // The asset's name is in a project that may not have been opened since the app started.
  useEffect(() => {
    sync.loadCachedProjects();
  }, [sync]);

  const subject =
    assetIds.length > 1
      ? t('notSent.assetCount', { count: assetIds.length })
      : (asset?.name ?? t('notSent.missingAsset'));
  return (
    <View style={styles.row}>
      <Text
        size={12}
        color="inkSoft"
        numberOfLines={2}
      >{`${subject} · ${formatAge(edit.createdAt, 'long')}`}</Text>
      <Text selectable>{description}</Text>
      <Text size={13} color="rejected">
        {retry.isError ? t('common:errors.storeFailed') : edit.refusal}
      </Text>
      <View style={styles.actions}>
        <Button
          compact
          variant="outlined"
          icon="refresh"
          label={t('common:retry')}
          busy={retry.isPending}
          onPress={() => retry.mutate()}
        />
        <Button
          compact
          variant="outlined"
          icon={isCopied ? 'check' : 'content-copy-outline'}
          label={t(isCopied ? 'notSent.copied' : 'notSent.copyText')}
          onPress={() => copyText(description).then(() => setIsCopied(true))}
        />
        <Button
          compact
          variant="quiet"
          label={t('common:discard')}
          onPress={() => sync.discardRefusedEdit(edit)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, gap: 4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    marginTop: SPACE.xs,
  },
});
