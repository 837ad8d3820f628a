import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../../../domain/schemas/projects';
import type { SharePage } from '../../../../domain/schemas/visits';
import { useViewer } from '../../../shared/api/viewerContext';
import { GalleryHeader } from '../../../shared/ui/gallery/GalleryHeader';
import { SendFilesScreen } from '../uploads/SendFilesScreen';
import { useVisitUploads } from '../uploads/VisitUploadsProvider';
import { NoticePage } from './NoticePage';
import { VisitorMenu } from './VisitorMenu';

interface Props {
  page: SharePage;
  project: Project;
  header: ReactNode;
}

/** A share with no assets: it only takes files, its folder is empty, or its assets were removed. */
export function EmptyShare({ page, project, header }: Props): ReactNode {
  const { t } = useTranslation('shareViewer');
  const { authorName } = useViewer().author;
  const { queue } = useVisitUploads();
  // Once the link stops taking files, a sender still needs to see which ones arrived.
  if (project.permissions.includes('upload') || queue) {
    return (
      <SendFilesScreen
        page={page}
        bar={header}
        header={<GalleryHeader page={page} hasItems={false} />}
        footer={authorName && <VisitorMenu name={authorName} isSending />}
      />
    );
  }
  const reason = page.followsFolder ? 'emptyFolder' : 'emptied';
  const notice = project.archived ? 'closed' : reason;
  return (
    <NoticePage
      title={t(`${notice}.title`)}
      message={t(`${notice}.message`, {
        studioName: page.studioName,
        title: page.title,
      })}
    />
  );
}
