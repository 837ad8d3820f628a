import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../../../../shared/api/viewerContext';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { fitStagePicture } from '../../documentPaging';
import { usePagePicture } from '../../hooks/usePagePicture';
import { ImagePage } from './ImagePage';
import { LoadFailureNotice } from './LoadFailureNotice';
import type { MediaPageProps } from './pageProps';
import { StageNotice } from './StageNotice';
import { StagePage } from './StagePage';

function DocumentPage({
  page,
  ...props
}: MediaPageProps & { page: number }): ReactNode {
  const { t } = useTranslation('playback');
  const isOnline = useIsOnline();
  const { picture, hasFailed, isDamaged, reloadPage } = usePagePicture(
    props.version,
    page,
  );
  const { stage } = props.geometry;
  if (picture) {
    return (
      <ImagePage
        {...props}
        version={picture}
        geometry={{ stage, picture: fitStagePicture(picture, stage) }}
      />
    );
  }
  if (isDamaged) {
    return (
      <StageNotice
        icon="error-outline"
        title={t('pages.damaged', { page })}
        actions={props.isCurrent ? [props.exportAction] : []}
      />
    );
  }
  if (!hasFailed) {
    return (
      <ActivityIndicator
        aria-label={t('pages.loading', { page })}
        color={MEDIA_COLORS.onOverlay}
      />
    );
  }
  if (!isOnline) {
    return (
      <StageNotice
        icon="cloud-off-outline"
        title={t('states.offlineTitle')}
        message={t('pages.offline', { page })}
      />
    );
  }
  return (
    props.isCurrent && (
      <LoadFailureNotice
        title={t('pages.failedTitle', { page })}
        message={t('pages.failedMessage')}
        onRetry={reloadPage}
        exportAction={props.exportAction}
        rebuildAction={props.rebuildAction}
      />
    )
  );
}

/** A document's page between its two neighbours, which load before they are swiped in. */
export function DocumentPages(props: MediaPageProps): ReactNode {
  const { page: currentPage, pagerPosition, pageHeight } = props.documentView;
  const pages = (props.isCurrent ? [-1, 0, 1] : [0])
    .map(offset => currentPage + offset)
    .filter(page => page >= 1 && page <= (props.version.pageCount ?? 0));
  return pages.map(page => (
    <StagePage
      key={page}
      isVertical
      index={page - 1}
      isCurrent={page === currentPage}
      pagerPosition={pagerPosition}
      pageLength={pageHeight}
    >
      <DocumentPage
        {...props}
        page={page}
        isCurrent={props.isCurrent && page === currentPage}
        overlay={page === currentPage && props.overlay}
      />
    </StagePage>
  ));
}
