import type { FlashListRef } from '@shopify/flash-list';
import { range } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPageKey } from '../../../../../domain/documentPages';
import type { Version } from '../../../../../domain/schemas/assets';
import { VirtualList } from '../../../../shared/ui/VirtualList';
import type { DocumentPaging } from '../../documentPaging';
import { usePagePicture } from '../../hooks/usePagePicture';
import { CONTROL_ROW_HEIGHT } from '../transport/transportMetrics';
import { PageThumbnail } from './PageThumbnail';

interface Props {
  version: Version;
  paging: DocumentPaging;
  commentedPages: ReadonlySet<number>;
}

/** A thumbnail for each page. It keeps the current one in view. */
export function PageStrip({
  version,
  paging,
  commentedPages,
}: Props): ReactNode {
  const { t } = useTranslation('playback');
  const { page: currentPage, pageCount, selectPage } = paging;
  const listRef = useRef<FlashListRef<number>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  // A request for a later thumbnail would render its page, and delay the one on the stage.
  const renderedCount = version.processing
    ? (version.progress ?? 0) * pageCount
    : pageCount;
  const { picture } = usePagePicture(version, currentPage);

  useEffect(() => {
    if (isLoaded) {
      listRef.current?.scrollToIndex({
        index: currentPage - 1,
        viewPosition: 0.5,
      });
    }
  }, [currentPage, isLoaded]);

  return (
    <View role="radiogroup" aria-label={t('pages.strip')} style={styles.strip}>
      <VirtualList
        ref={listRef}
        horizontal
        data={range(1, pageCount + 1)}
        keyExtractor={page => String(page)}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => setIsLoaded(true)}
        renderItem={({ item: page }) => (
          <PageThumbnail
            page={page}
            thumbKey={
              page <= renderedCount || (page === currentPage && picture)
                ? getPageKey(version, page, 'thumb')
                : null
            }
            isCurrent={page === currentPage}
            hasComments={commentedPages.has(page)}
            onPress={() => selectPage(page)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, height: CONTROL_ROW_HEIGHT, marginLeft: 8 },
});
