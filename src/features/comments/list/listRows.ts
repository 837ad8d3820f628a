import type { NoteSection } from '../session/sessionContext';
import {
  flattenThreads,
  type Thread,
  type ThreadEntry,
} from '../session/threads';

export type ListRow = { key: string } & (
  | { type: 'section'; section: NoteSection }
  | ({ type: 'root' | 'reply' | 'earlierRoot' } & ThreadEntry)
);

/** The threads of the version on screen, then each earlier version's under its header. */
export function buildListRows(
  threads: Thread[],
  sections: NoteSection[],
  expandedThreadIds: string[],
): ListRow[] {
  const listThreadRows = (section?: NoteSection): ListRow[] =>
    flattenThreads(
      threads.filter(
        ({ root }) =>
          root.origin?.version.versionId === section?.version.versionId,
      ),
      ({ root }) => expandedThreadIds.includes(root.id),
    ).map(entry => {
      const { id, parentId, origin } = entry.comment;
      const rootType = origin ? 'earlierRoot' : 'root';
      return { ...entry, key: id, type: parentId ? 'reply' : rootType };
    });

  const sectionRows = sections.flatMap<ListRow>(section => {
    const rows = listThreadRows(section);
    const header = {
      key: section.version.versionId,
      type: 'section',
      section,
    } as const;
    return rows.length === 0
      ? []
      : [header, ...(section.isExpanded ? rows : [])];
  });
  return [...listThreadRows(), ...sectionRows];
}
