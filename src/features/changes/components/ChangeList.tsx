import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { groupToMap } from '../../../../domain/groupToMap';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { SPACE } from '../../../shared/theme/metrics';
import { Text } from '../../../shared/ui/Text';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { useAssetComments } from '../../../sync/recordHooks';
import type { ChangeItem } from '../changeItems';
import { useChanges, useCurrentChange } from '../changesContext';
import { getNotePlacement } from '../placementCache';
import { BaselineSheet } from './BaselineSheet';
import { ChangeRow } from './ChangeRow';
import { ChangeSummary } from './ChangeSummary';

interface Props {
  asset: Asset;
  version: Version;
  onCompare: (otherVersion: Version) => void;
}

/** Says why no change is listed. */
function EmptyListHint(): ReactNode {
  const { t } = useTranslation('changes');
  const { status } = useChanges();
  return (
    <Text color="inkSoft" style={styles.hint}>
      {status.state === 'unavailable'
        ? t(`unavailable.${status.reason}`)
        : t(status.result ? 'noneHint' : 'pendingHint')}
    </Text>
  );
}

function FirstSoundHint(): ReactNode {
  const { t } = useTranslation('changes');
  const { status, baseline, playback } = useChanges();
  const hasOtherSounds = [baseline, playback.version].some(
    version => (version?.programmes?.length ?? 0) > 1,
  );
  return (
    status.result &&
    hasOtherSounds && (
      <Text size={12} color="inkSoft" style={styles.hint}>
        {t('firstSoundHint')}
      </Text>
    )
  );
}

/** Returns the ref of a list that scrolls to each change as "Play changes" reaches it. */
function useFollowingList(): Ref<FlashListRef<ChangeItem>> {
  const { items, navigator } = useChanges();
  const listRef = useRef<FlashListRef<ChangeItem>>(null);
  const isPlaying = useStore(navigator.store, state => state.isPlaying);
  const index = useCurrentChange(item =>
    isPlaying && item ? items.indexOf(item) : -1,
  );
  useEffect(() => {
    // The first change is on screen together with the button that was just pressed.
    if (index > 0) {
      listRef.current?.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: true,
      });
    }
  }, [index]);
  return listRef;
}

/** The Changes tab. */
export function ChangeList({ asset, version, onCompare }: Props): ReactNode {
  const { t } = useTranslation('changes');
  const { baseline, mapping, items, navigator } = useChanges();
  const comments = useAssetComments(asset.projectId, asset.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listRef = useFollowingList();

  useEffect(() => {
    navigator.store.setState({ isListOpen: true });
    return () => navigator.store.setState({ isListOpen: false });
  }, [navigator]);

  if (!baseline) {
    return null;
  }
  const notedChanges = comments
    .filter(note => note.versionId === baseline.versionId && !note.parentId)
    .flatMap(
      note => (mapping && getNotePlacement(mapping, note)?.changes) ?? [],
    );
  const notesByChange = groupToMap(notedChanges, change => change);

  return (
    <View role="region" aria-label={t('listLabel')} style={styles.container}>
      <VirtualList
        key={`${baseline.versionId} ${version.versionId}`}
        ref={listRef}
        data={items}
        ListHeaderComponent={
          <ChangeSummary
            version={version}
            baseline={baseline}
            onChooseBaseline={() => setIsSheetOpen(true)}
            onCompare={() => onCompare(baseline)}
          />
        }
        ListEmptyComponent={EmptyListHint}
        ListFooterComponent={FirstSoundHint}
        renderItem={({ item }) => (
          <ChangeRow
            item={item}
            version={version}
            baseline={baseline}
            noteCount={notesByChange.get(item.change)?.length ?? 0}
          />
        )}
        keyboardShouldPersistTaps="handled"
      />
      <BaselineSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  hint: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
