import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACE,
} from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { useCollections } from '../../../../sync/recordHooks';
import { useIsSelecting } from '../../browserStore';
import { CollectionIcon } from './CollectionIcon';

const MAX_CARD_WIDTH = 240;

interface Props {
  projectId: string;
  onOpen: (collectionId: string) => void;
}

/** The project's collections, on one line above the items of its root. */
export function CollectionStrip({ projectId, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('browser');
  const collections = useCollections(projectId);
  const isSelecting = useIsSelecting();
  if (collections.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={t('collection.heading')}>
      <ScrollView
        horizontal
        nestedScrollEnabled
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {collections.map(collection => (
          <Touchable
            key={collection.id}
            aria-label={collection.name}
            disabled={isSelecting}
            onPress={() => onOpen(collection.id)}
            style={styles.card}
          >
            <CollectionIcon collection={collection} />
            <Text
              size={13}
              weight="semibold"
              numberOfLines={1}
              style={styles.name}
            >
              {collection.name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  content: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm / 2,
  },
  card: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: MAX_CARD_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  name: { flexShrink: 1 },
}));
