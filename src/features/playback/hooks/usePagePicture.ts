import { useEffect, useEffectEvent } from 'react';
import { getPageKey } from '../../../../domain/documentPages';
import { pageSizeSchema } from '../../../../domain/schemas/media';
import type { Version } from '../../../../domain/schemas/assets';
import { useMediaJson } from '../../../shared/api/useMediaJson';
import { useIsOnline } from '../../../shared/api/viewerContext';

// The server answers 503 while a viewer awaits too many pages.
const RETRY_COUNT = 2;

interface PagePicture {
  /** Undefined until the page's size has loaded, and if the version has no such page or it is damaged. */
  picture: Version | undefined;
  hasFailed: boolean;
  isDamaged: boolean;
  reloadPage: () => void;
}

function describePage(
  version: Version,
  page: number,
  { width, height }: Pick<Version, 'width' | 'height'>,
): Version {
  const longSide = Math.max(width ?? 1, height ?? 1);
  return {
    ...version,
    kind: 'image',
    width,
    height,
    thumbKey:
      page === 1 ? version.thumbKey : getPageKey(version, page, 'thumb'),
    // Every page's renditions have the same long sides.
    renditions: version.renditions.map(rendition => {
      const scale =
        Math.max(rendition.width ?? 1, rendition.height ?? 1) / longSide;
      return {
        ...rendition,
        key: getPageKey(
          version,
          page,
          rendition.label === 'zoom' ? 'zoom' : 'screen',
        ),
        width: width && Math.round(width * scale),
        height: height && Math.round(height * scale),
      };
    }),
  };
}

/** One page of a document as a still, so that whatever shows stills can show it. */
export function usePagePicture(
  version: Version | undefined,
  page: number | null | undefined,
): PagePicture {
  const isOnline = useIsOnline();
  const target =
    version?.pageCount && page && page <= version.pageCount
      ? { version, page }
      : null;
  const { data, isError, failureCount, refetch } = useMediaJson(
    target && target.page > 1
      ? getPageKey(target.version, target.page, 'size')
      : null,
    pageSizeSchema,
    RETRY_COUNT,
  );
  const size = page === 1 ? version?.renditions.at(-1) : data;
  const isDamaged = data?.isDamaged ?? false;

  const reloadAfterFailure = useEffectEvent(() => {
    if (isError) {
      refetch({ cancelRefetch: false });
    }
  });
  useEffect(() => {
    if (isOnline) {
      reloadAfterFailure();
    }
  }, [isOnline]);

  return {
    picture:
      target && size && !isDamaged
        ? describePage(target.version, target.page, size)
        : undefined,
    hasFailed: isError || (!isOnline && failureCount > 0),
    isDamaged,
    reloadPage: () => {
      refetch();
    },
  };
}
