import { Fragment, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Collection } from '../../../../../domain/schemas/collections';
import type { Folder } from '../../../../../domain/schemas/folders';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { useFolders } from '../../../../sync/recordHooks';
import { DropTarget } from '../drag/DropTarget';

const MAX_SEGMENT_WIDTH = 200;

interface Props {
  folder: Folder;
  /** Follows `folder`, which it looks in. */
  collection: Collection | undefined;
  onOpen: (folderId: string) => void;
}

/** The full path. A deep one scrolls sideways, and starts at its end. */
export function Breadcrumbs({ folder, collection, onOpen }: Props): ReactNode {
  const { t } = useTranslation('browser');
  const folders = useFolders(folder.projectId);
  const frameRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const ancestorIds = collection ? [...folder.path, folder.id] : folder.path;
  const scrollToEnd = (): void =>
    scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <View
      ref={frameRef}
      role="navigation"
      aria-label={t('path')}
      style={styles.frame}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.path}
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
      >
        {ancestorIds.map(ancestorId => (
          <Fragment key={ancestorId}>
            <DropTarget
              folderId={ancestorId}
              clipRef={frameRef}
              highlightStyle={styles.dropHighlight}
            >
              <Touchable
                hitSlop={SPACE.sm}
                onPress={() => onOpen(ancestorId)}
                style={styles.segment}
              >
                <Text
                  size={13}
                  weight="medium"
                  color="inkSoft"
                  numberOfLines={1}
                  style={styles.name}
                >
                  {folders.get(ancestorId)?.name}
                </Text>
              </Touchable>
            </DropTarget>
            <Icon name="chevron-right" size={16} color="inkSoft" />
          </Fragment>
        ))}
        {collection && <Icon name="bookmark-outline" size={16} color="tint" />}
        <Text size={13} weight="semibold" numberOfLines={1} style={styles.name}>
          {(collection ?? folder).name}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  path: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.md,
  },
  segment: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  dropHighlight: { marginVertical: SPACE.xs, marginHorizontal: -SPACE.xs },
  name: { maxWidth: MAX_SEGMENT_WIDTH },
});
