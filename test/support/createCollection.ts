import type { Collection } from '../../domain/schemas/collections';
import type { Studio } from './studio';

/** By default, the project's five-star assets. */
export function createCollection(
  { admin, project }: Pick<Studio, 'admin' | 'project'>,
  values = {},
) {
  return admin.post<Collection>(`/projects/${project.id}/collections`, {
    name: 'Circled takes',
    folderId: project.rootFolderId,
    filter: { includeSubfolders: true, minRating: 5 },
    view: {},
    ...values,
  });
}
