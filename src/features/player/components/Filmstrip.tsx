import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { Touchable } from '../../../shared/ui/Touchable';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { StatusLabel } from '../../fields/components/StatusLabel';
import { useListedAsset, type ListScope } from '../hooks/useListedAsset';
import { FILMSTRIP_HEIGHT } from '../layoutRules';
import { usePlayer } from '../playerContext';

const THUMBNAIL_SIZE = { width: 108, height: 61 };

interface ItemProps extends ListScope {
  assetId: string;
  isCurrent: boolean;
  onPress: () => void;
}

function FilmstripItem({
  assetId,
  isCurrent,
  onPress,
  ...scope
}: ItemProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const { asset, version } = useListedAsset(scope, assetId);
  return (
    <Touchable
      role="radio"
      aria-checked={isCurrent}
      aria-label={asset?.name ?? t('missing.header')}
      onPress={onPress}
      style={[styles.item, isCurrent && styles.currentItem]}
    >
      <MediaThumbnail
        thumbKey={version?.thumbnails[0]?.key ?? null}
        kind={version?.kind ?? 'file'}
        style={THUMBNAIL_SIZE}
      >
        {asset && asset.status !== 'none' && (
          <View style={styles.status}>
            <StatusLabel asset={asset} iconOnly />
          </View>
        )}
      </MediaThumbnail>
    </Touchable>
  );
}

export function Filmstrip(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const {
    projectId,
    locations,
    assetIds,
    index: currentIndex,
    selectIndex,
  } = usePlayer();
  const listRef = useRef<FlashListRef<string>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded) {
      listRef.current?.scrollToIndex({
        index: currentIndex,
        viewPosition: 0.5,
      });
    }
  }, [currentIndex, isLoaded]);

  return (
    <View role="radiogroup" aria-label={t('filmstrip')} style={styles.strip}>
      <VirtualList
        ref={listRef}
        horizontal
        data={assetIds}
        keyExtractor={assetId => assetId}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onLoad={() => setIsLoaded(true)}
        renderItem={({ item: assetId, index }) => (
          <FilmstripItem
            projectId={projectId}
            locations={locations}
            assetId={assetId}
            isCurrent={index === currentIndex}
            onPress={() => selectIndex(index)}
          />
        )}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  strip: {
    height: FILMSTRIP_HEIGHT,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  content: { paddingHorizontal: 12 },
  item: {
    marginTop: 10,
    marginHorizontal: 2,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  currentItem: { borderColor: colors.tint },
  status: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 2,
    borderRadius: 10,
    backgroundColor: colors.panel,
  },
}));
