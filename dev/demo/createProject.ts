import { posix } from 'node:path';
import { memoize } from 'es-toolkit';
import type { Asset } from '../../domain/schemas/assets';
import type { Project } from '../../domain/schemas/projects';
import { uploadFile } from '../uploadFile';
import type { DemoProject, DemoSource } from './catalogue';
import type { BuildFieldPatch } from './createFields';
import type { Team } from './createTeam';
import { getClipPath } from './media/clips';
import { renderSound } from './media/renderSound';
import { renderStill } from './media/renderStill';
import { renderStoryboard } from './media/renderStoryboard';

/** A file's path or bytes. */
async function renderSource(source: DemoSource): Promise<string | Buffer> {
  switch (source.kind) {
    case 'clip':
      return getClipPath(source.clip);
    case 'still':
      return renderStill(source.seed, source.scene);
    case 'storyboard':
      return renderStoryboard(source.seed, source.pageCount);
    case 'sound':
      return renderSound(source.seed, source.durationSeconds);
  }
}

async function addReviewer(team: Team, projectId: string): Promise<void> {
  const { admin, reviewer } = team.users;
  const { items } = await admin.actor.get<{
    items: { id: string; userId: string | null }[];
  }>(`/workspaces/${team.workspaceId}/members`);
  const membership = items.find(({ userId }) => userId === reviewer.id);
  await admin.actor.put(
    `/projects/${projectId}/reviewers/${membership?.id}`,
    {},
  );
}

/** Creates the project and its folders, and yields each asset once it is uploaded. */
export async function* createProject(
  team: Team,
  { name, hasReviewer, isPrivate, assets }: DemoProject,
  buildFieldPatch: BuildFieldPatch,
): AsyncGenerator<Asset> {
  const admin = team.users.admin.actor;
  const uploader = isPrivate ? admin : team.users.member.actor;
  const project = await admin.post<Project>('/projects', {
    workspaceId: team.workspaceId,
    name,
    isPrivate,
  });
  if (hasReviewer) {
    await addReviewer(team, project.id);
  }

  const ensureFolder = memoize(async (path: string): Promise<string> => {
    if (path === '.') {
      return project.rootFolderId;
    }
    const folder = await uploader.post('/folders', {
      parentId: await ensureFolder(posix.dirname(path)),
      name: posix.basename(path),
    });
    return folder.id;
  });

  for (const { path, versions, fields } of assets) {
    const folderId = await ensureFolder(posix.dirname(path));
    let assetId: string | undefined;
    for (const source of versions) {
      assetId = await uploadFile(
        uploader,
        folderId,
        await renderSource(source),
        {
          name: posix.basename(path),
          assetId,
        },
      );
    }
    yield await admin.patch(`/assets/${assetId}`, {
      ...buildFieldPatch(fields),
      updatedAt: new Date().toISOString(),
    });
  }
}
