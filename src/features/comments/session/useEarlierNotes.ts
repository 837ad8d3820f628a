import { useStore } from 'zustand';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { listEarlierVersions } from '../../../../domain/versions';
import type { CommentView } from '../../../sync/commentEdits';
import { useNoteMappings } from '../../changes/hooks/useCutMapping';
import { placeComment } from './earlierNotes';
import type { NoteSection, SessionStore } from './sessionContext';
import type { PlacedComment } from './threads';

/** Those of `comments` that are on earlier versions, at their places in `version`. */
export function useEarlierNotes(
  asset: Asset | undefined,
  version: Version | undefined,
  comments: CommentView[],
  store: SessionStore,
): { sections: NoteSection[]; earlierComments: PlacedComment[] } {
  const sectionExpansion = useStore(store, state => state.sectionExpansion);
  const sections = (asset && version ? listEarlierVersions(asset, version) : [])
    .map(earlier => ({
      version: earlier,
      comments: comments.filter(
        ({ versionId }) => versionId === earlier.versionId,
      ),
    }))
    .filter(section => section.comments.length > 0)
    .map((section, index) => ({
      ...section,
      isExpanded:
        sectionExpansion[section.version.versionId] ??
        (index === 0 ||
          section.comments.some(note => !note.parentId && !note.resolved)),
    }));
  // Each pair costs the server a match, so a collapsed section asks for none.
  const expandedSections = sections.filter(({ isExpanded }) => isExpanded);
  const mappings = useNoteMappings(
    asset?.projectId ?? '',
    expandedSections.map(section => section.version),
    version,
  );

  const earlierComments = sections.flatMap(section => {
    const source = mappings[expandedSections.indexOf(section)] ?? {
      version: section.version,
      comparisonState: 'pending',
      mapping: null,
    };
    return section.comments.map(comment =>
      placeComment(comment, version?.durationMs ?? null, source),
    );
  });
  return { sections, earlierComments };
}
