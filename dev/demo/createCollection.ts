import type { Asset } from '../../domain/schemas/assets';
import type { Overview } from '../../domain/schemas/sync';
import type { Team } from './createTeam';

/** Saves the best-rated clips of the project of `assets` as a collection, grouped by shot type. */
export async function createCollection(
  team: Team,
  [asset]: Asset[],
): Promise<void> {
  const { actor } = team.users.member;
  const { projects, fields } = await actor.get<Overview>('/overview');
  const project = projects.find(({ id }) => id === asset?.projectId);
  await actor.post(`/projects/${project?.id}/collections`, {
    name: 'Circled takes',
    folderId: project?.rootFolderId,
    filter: { includeSubfolders: true, kinds: ['video'], minRating: 4 },
    view: {
      sortField: 'rating',
      sortDir: 'desc',
      groupBy: fields.find(({ type }) => type === 'select')?.id,
      visibleFields: ['rating'],
    },
  });
}
