import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isListedInGallery } from '../../../../../domain/captionFiles';
import { allowsDownload } from '../../../../../domain/permissions';
import type { Asset } from '../../../../../domain/schemas/assets';
import type { Project } from '../../../../../domain/schemas/projects';
import {
  accentSchema,
  DEFAULT_SHARE_SETTINGS,
} from '../../../../../domain/schemas/shares';
import { buildShareFolders } from '../../../../../domain/shareFolders';
import { Gallery } from '../../../../shared/ui/gallery/Gallery';
import { GalleryTheme } from '../../../../shared/ui/gallery/GalleryTheme';
import { SendFilesCard } from '../../../../shared/ui/gallery/SendFilesCard';
import { Header } from '../../../../shared/ui/Header';
import { Screen } from '../../../../shared/ui/Screen';
import { useShowToast } from '../../../../shared/ui/Toast';
import { useFolders } from '../../../../sync/recordHooks';
import { useSyncState } from '../../../../sync/syncContext';
import type { ShareFormValues } from '../../shareForm';

const UNREVIEWED = {
  threadCount: 0,
  verdict: 'waiting' as const,
  isApprovedByViewer: false,
  isPending: false,
};

interface Props {
  project: Project;
  values: ShareFormValues;
  assets: Asset[];
  onClose: () => void;
}

/** The recipients' gallery, drawn from the unsaved form. */
export function SharePreview({
  project: { id: projectId, workspaceId },
  values,
  assets,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('shares');
  const showToast = useShowToast();
  const workspace = useSyncState(state =>
    state.overview?.workspaces.find(({ id }) => id === workspaceId),
  );
  const folders = useFolders(projectId);
  const [folderId, setFolderId] = useState<string | null>(null);
  const page = {
    ...values,
    folders:
      values.content === 'folder' && values.folderId
        ? buildShareFolders(values.folderId, folders, assets)
        : [],
    studioName: workspace?.name ?? '',
    studioLogo: workspace?.logo ?? null,
    title: values.title.trim() || t('preview.untitled'),
    description: values.description.trim(),
    accent: accentSchema
      .catch(DEFAULT_SHARE_SETTINGS.accent)
      .parse(values.accent),
  };
  const explainPreview = (): void =>
    showToast({ message: t('preview.inactive') });
  return (
    <GalleryTheme page={page}>
      <Screen>
        <Header
          title={t('editor.preview')}
          subtitle={t('preview.subtitle')}
          onBack={onClose}
        />
        <Gallery
          page={page}
          items={assets
            .filter(asset => isListedInGallery(asset, allowsDownload(values)))
            .map(asset => ({ ...UNREVIEWED, asset }))}
          folderId={folderId}
          onOpenFolder={setFolderId}
          intro={
            values.allowUpload &&
            !folderId && <SendFilesCard onPress={explainPreview} />
          }
          actions={{
            onOpen: explainPreview,
            onComment: values.allowComments ? explainPreview : undefined,
            onApprove: values.allowApprove ? explainPreview : undefined,
            onDownload: allowsDownload(values) ? explainPreview : undefined,
          }}
        />
      </Screen>
    </GalleryTheme>
  );
}
