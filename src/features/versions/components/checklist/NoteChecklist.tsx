import { countBy, sortBy, union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Asset, Version } from '../../../../../domain/schemas/assets';
import { useViewer } from '../../../../shared/api/viewerContext';
import { VirtualList } from '../../../../shared/ui/VirtualList';
import { useAssetComments } from '../../../../sync/recordHooks';
import { ChecklistHeader } from './ChecklistHeader';
import { ChecklistRow, type ChecklistEntry } from './ChecklistRow';

interface Props {
  asset: Asset;
  /** The version on screen. */
  version: Version;
  /** The checklist collapses when this changes. */
  collapseKey: unknown;
  /** That version's own comments, which the expanded checklist replaces. */
  children: ReactNode;
}

/** The open notes of earlier versions, to resolve against the cut on screen. Key it by the asset's id. */
export function NoteChecklist({
  asset,
  version,
  collapseKey,
  children,
}: Props): ReactNode {
  const { authorId } = useViewer().author;
  const comments = useAssetComments(asset.projectId, asset.id);
  const [isExpanded, setIsExpanded] = useState(false);
  // A note that was resolved here stays listed, so that a wrong tap can be reversed.
  const [toggledIds, setToggledIds] = useState<string[]>([]);

  // Sending a comment collapses the checklist, which would otherwise hide it.
  const ownCount = comments.filter(
    comment => comment.authorId === authorId,
  ).length;
  const [previous, setPrevious] = useState({ ownCount, collapseKey });
  if (ownCount !== previous.ownCount || collapseKey !== previous.collapseKey) {
    setPrevious({ ownCount, collapseKey });
    setIsExpanded(false);
  }

  const replyCounts = countBy(comments, ({ parentId }) => parentId ?? '');
  const entries = asset.olderVersions
    .filter(({ versionNumber }) => versionNumber < version.versionNumber)
    .flatMap<ChecklistEntry>(noteVersion =>
      comments
        .filter(
          ({ id, versionId, parentId, resolved }) =>
            versionId === noteVersion.versionId &&
            parentId === null &&
            (!resolved || toggledIds.includes(id)),
        )
        .map(note => ({
          note,
          noteVersion,
          replyCount: replyCounts[note.id] ?? 0,
        })),
    );
  const hasEntries = entries.length > 0;

  return (
    <>
      {hasEntries && (
        <ChecklistHeader
          entries={entries}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {hasEntries && isExpanded ? (
        <View style={styles.list}>
          <VirtualList
            data={sortBy(entries, [
              ({ note }) => note.timecodeMs ?? Infinity,
              ({ note }) => note.createdAt,
            ])}
            keyExtractor={({ note }) => note.id}
            renderItem={({ item }) => (
              <ChecklistRow
                {...item}
                projectId={asset.projectId}
                onToggle={() =>
                  setToggledIds(ids => union(ids, [item.note.id]))
                }
              />
            )}
            keyboardShouldPersistTaps="handled"
          />
        </View>
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
});
