import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAge } from '../../../shared/format';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { Text } from '../../../shared/ui/Text';
import { listEditFiles } from '../../../sync/commentEdits';
import {
  useProjectFields,
  useProjectPeople,
} from '../../../sync/overviewHooks';
import { useAsset } from '../../../sync/recordHooks';
import { listEditAssetIds, type QueuedEdit } from '../../../sync/state';
import { useSync } from '../../../sync/syncContext';
import { LocalFileTile } from '../../comments/attachments/LocalFileTile';
import { describeEdit, describeSubject } from '../describeEdit';
import { CopyTextButton } from './CopyTextButton';

const MAX_LINE_COUNT = 8;

export function RefusedEditRow({ edit }: { edit: QueuedEdit }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['connection', 'common']);
  const sync = useSync();
  const { projectId } = edit;
  const asset = useAsset(projectId, listEditAssetIds(edit)[0]);
  const description = describeEdit(
    edit,
    useProjectFields(projectId),
    useProjectPeople(projectId),
  );
  const files = listEditFiles(edit);
  const retry = useMutation({ mutationFn: () => sync.retryRefusedEdit(edit) });

  // The asset's name is in a project that may not have been opened since the app started.
  useEffect(() => {
    sync.loadCachedProjects();
  }, [sync]);

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <MediaThumbnail
          thumbKey={asset?.thumbKey ?? null}
          kind={asset?.kind ?? 'file'}
          style={styles.thumbnail}
        />
        <View style={styles.titles}>
          <Text size={13} weight="bold" numberOfLines={1}>
            {describeSubject(edit, asset?.name)}
          </Text>
          <Text size={12} color="inkSoft">
            {formatAge(edit.createdAt, 'long')}
          </Text>
        </View>
      </View>
      <View style={styles.content}>
        <Text selectable numberOfLines={MAX_LINE_COUNT}>
          {description}
        </Text>
        {files.length > 0 && (
          <View style={styles.files}>
            {files.map(file => (
              <LocalFileTile key={file.id} file={file} />
            ))}
          </View>
        )}
      </View>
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
        <CopyTextButton compact text={description} />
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

const useStyles = defineStyles(colors => ({
  row: { paddingVertical: 12, gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  thumbnail: { width: 56, height: 36 },
  titles: { flex: 1 },
  content: {
    gap: SPACE.xs,
    paddingLeft: SPACE.sm,
    borderLeftWidth: 2,
    borderColor: colors.inkFaint,
  },
  files: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
}));
