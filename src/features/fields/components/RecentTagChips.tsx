import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_TAGS_PER_ASSET } from '../../../../domain/limits';
import {
  TOO_MANY_TAGS_MESSAGE,
  type FieldPatch,
} from '../../../../domain/schemas/assets';
import { toNameKey } from '../../../../domain/text';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme/metrics';
import { Chip } from '../../../shared/ui/Chip';
import { useShowToast } from '../../../shared/ui/Toast';

interface Props {
  recentTags: string[];
  assetTags: readonly string[];
  /** Where the chips sit while they all fit. */
  alignment?: 'flex-start' | 'flex-end';
  onChange: (patch: FieldPatch) => void;
}

/** A tap adds or removes a tag. It never reorders the chips, so each keeps its position from asset to asset. */
export function RecentTagChips({
  recentTags,
  assetTags,
  alignment,
  onChange,
}: Props): ReactNode {
  const showToast = useShowToast();
  const assetKeys = new Set(assetTags.map(tag => toNameKey(tag)));

  const toggleTag = (tag: string, isApplied: boolean): void => {
    if (isApplied) {
      onChange({ removeTags: [tag] });
    } else if (assetTags.length < MAX_TAGS_PER_ASSET) {
      onChange({ addTags: [tag] });
    } else {
      showToast({ message: TOO_MANY_TAGS_MESSAGE });
    }
  };

  return (
    <ScrollView
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.chips, { justifyContent: alignment }]}
    >
      {recentTags.map(tag => {
        const isApplied = assetKeys.has(toNameKey(tag));
        return (
          <Chip
            key={tag}
            role="checkbox"
            aria-checked={isApplied}
            label={tag}
            active={isApplied}
            onPress={() => toggleTag(tag, isApplied)}
            style={styles.chip}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  chips: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: SPACE.xs,
  },
  chip: { minWidth: MIN_TOUCH_SIZE, maxWidth: 160, justifyContent: 'center' },
});
