import type { Folder } from '../../domain/schemas/folders';
import type { ChangePage } from '../../domain/schemas/sync';
import type { Team } from './createTeam';

/** A link that follows Footage, and takes visitors' files into a folder inside it. */
export async function createFolderShare(
  team: Team,
  projectId: string | undefined,
): Promise<void> {
  const admin = team.users.admin.actor;
  const { folders } = await admin.get<ChangePage>(
    `/projects/${projectId}/changes`,
  );
  const folderId = folders.find(({ name }) => name === 'Footage')?.id;
  const uploadFolder = await admin.post<Folder>('/folders', {
    parentId: folderId,
    name: 'From the agency',
  });
  await admin.post('/shares', {
    projectId,
    folderId,
    uploadFolderId: uploadFolder.id,
    title: 'Alpine dailies',
    description: "Each day's footage appears here as it comes off the cards.",
  });
}
