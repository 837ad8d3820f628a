import { useStore } from 'zustand';
import {
  createComparisonTimeline,
  createCutMapping,
} from '../../../../domain/notePlacement';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { listEarlierVersions } from '../../../../domain/versions';
import type { CommentView } from '../../../sync/commentEdits';
import {
  createVersionPair,
  PENDING_STATUS,
  useVersionComparisons,
} from '../../../sync/comparisonHooks';
import { useComparisonTimeline } from '../../changes/hooks/useCutMapping';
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
  const timeline = useComparisonTimeline(version);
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
  const statuses = useVersionComparisons(
    expandedSections.flatMap(
      section =>
        createVersionPair(asset?.projectId ?? '', section.version, version) ??
        [],
    ),
  );

  const earlierComments = sections.flatMap(section => {
    const { state, result } =
      (timeline !== undefined && statuses[expandedSections.indexOf(section)]) ||
      PENDING_STATUS;
    const source = {
      version: section.version,
      comparisonState: state,
      mapping:
        result &&
        createCutMapping(
          result,
          createComparisonTimeline(section.version),
          timeline ?? null,
        ),
    };
    return section.comments.map(comment =>
      placeComment(comment, version?.durationMs ?? null, source),
    );
  });
  return { sections, earlierComments };
}
