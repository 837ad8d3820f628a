import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SentFile } from '../../../../domain/schemas/receivedFiles';
import type { SharePage } from '../../../../domain/schemas/visits';
import { useEnsureAuthor } from '../../../shared/api/ensureAuthor';
import { useDevice } from '../../../shared/device/device';
import type { LocalFile, LocalFolder } from '../../../shared/device/files';
import { formatBytes, formatDate } from '../../../shared/format';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme/metrics';
import { Icon } from '../../../shared/ui/Icon';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { Row } from '../../../shared/ui/Row';
import { SectionTitle } from '../../../shared/ui/RowGroup';
import { Text } from '../../../shared/ui/Text';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { useProject } from '../../../sync/overviewHooks';
import {
  TransferRow,
  transferStyles,
} from '../../transfers/components/TransferRow';
import { FileDropZone } from '../../transfers/components/FileDropZone';
import { UploadRow } from '../../transfers/components/UploadRow';
import { useReattachFiles } from '../../transfers/hooks/useReattachFiles';
import { isActive, type Upload } from '../../transfers/queue/upload';
import { sortByState } from '../../transfers/queue/uploadOrder';
import {
  useUploadQueue,
  useUploadQueueState,
} from '../../transfers/transfersContext';
import { FileChooser } from './FileChooser';
import { useSentFiles } from './useSentFiles';

function SentFileRow({ file }: { file: SentFile }): ReactNode {
  const { t } = useTranslation('shareViewer');
  return (
    <TransferRow
      name={file.name}
      status={t('uploads.sent', {
        date: formatDate(file.createdAt),
        size: formatBytes(file.sizeBytes),
      })}
      thumbnail={
        <MediaThumbnail
          thumbKey={null}
          kind={file.kind}
          style={transferStyles.thumbnail}
        />
      }
    >
      <View style={styles.outcome}>
        <Icon name="check-circle" color="approved" />
      </View>
    </TransferRow>
  );
}

export interface SendFilesProps {
  page: SharePage;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The chooser, then the visitor's running uploads, then what they have sent. */
export function SentFileList({
  page: { projectId, studioName },
  header,
  footer,
}: SendFilesProps): ReactNode {
  const { t } = useTranslation(['shareViewer', 'common']);
  const { releaseFile } = useDevice();
  const ensureAuthor = useEnsureAuthor();
  const queue = useUploadQueue();
  const reattachFiles = useReattachFiles();
  const folderId = useProject(projectId)?.rootFolderId;
  const uploads = sortByState(useUploadQueueState(state => state.uploads));
  const { data, error, refetch } = useSentFiles(uploads);
  const listedIds = new Set(data?.listedUploadIds);
  const rows = [
    ...uploads.filter(({ localId }) => !listedIds.has(localId)),
    ...(data?.items ?? []),
  ];

  const sendFiles = async (
    looseFiles: LocalFile[],
    folders: LocalFolder[] = [],
  ): Promise<void> => {
    const files = [...looseFiles, ...folders.flatMap(folder => folder.files)];
    if (folderId && files.length > 0 && (await ensureAuthor())) {
      await queue.enqueueUploads(
        files.map(file => ({ file, projectId, folderId })),
      );
    } else {
      files.forEach(file => releaseFile(file));
    }
  };
  const renderRow = ({ item }: { item: Upload | SentFile }): ReactElement =>
    'localId' in item ? (
      <UploadRow
        upload={item}
        onCancel={({ localId }) => queue.cancelUploads([localId])}
        onClear={({ localId }) => queue.clearUploads([localId])}
        onChooseFiles={reattachFiles}
      />
    ) : (
      <SentFileRow file={item} />
    );

  return (
    <FileDropZone disabled={data?.remainingBytes === 0} onFiles={sendFiles}>
      <VirtualList<Upload | SentFile>
        data={rows}
        keyExtractor={(item, index) =>
          'localId' in item ? item.localId : String(rows.length - index)
        }
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={[transferStyles.column, styles.header]}>
            {header}
            <FileChooser
              studioName={studioName}
              remainingBytes={data?.remainingBytes}
              onFiles={sendFiles}
            />
            {rows.length > 0 && (
              <SectionTitle>{t('uploads.listTitle')}</SectionTitle>
            )}
            {uploads.some(isActive) && (
              <Text size={12} color="inkSoft" style={styles.hint}>
                {t('uploads.keepOpen')}
              </Text>
            )}
            {error && (
              <Row
                icon="refresh"
                label={t('common:retry')}
                description={t('uploads.loadFailed')}
                onPress={() => refetch()}
              />
            )}
          </View>
        }
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      />
    </FileDropZone>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.md },
  hint: { marginTop: SPACE.xs },
  footer: { paddingVertical: SPACE.md },
  outcome: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
