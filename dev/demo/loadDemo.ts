import type { Asset } from '../../domain/schemas/assets';
import type { Services } from '../../server/src/platform/services';
import { startServer } from '../../server/src/startServer';
import { ApiActor } from '../apiActor';
import type { Mailbox } from '../mailbox';
import { DEMO_PROJECTS } from './catalogue';
import { createApprovals } from './createApprovals';
import { createCollection } from './createCollection';
import { createComments } from './createComments';
import { createFields } from './createFields';
import { createFolderShare } from './createFolderShare';
import { createProject } from './createProject';
import { createShare } from './createShare';
import { createTeam, type Team } from './createTeam';
import { createWatermarkedShare } from './createWatermarkedShare';

/**
 * Comments on each asset, and shares those tagged "hero". The first of these gets its second cut
 * before any later upload, so that it is encoded and matched first.
 */
async function addReviews(
  team: Team,
  uploads: AsyncIterable<Asset>,
): Promise<Asset[]> {
  const assets: Asset[] = [];
  let shareId: string | undefined;
  for await (const asset of uploads) {
    assets.push(asset);
    await createComments(team, asset);
    if (!asset.tags.includes('hero')) {
      continue;
    }
    if (shareId) {
      await team.users.admin.actor.patch(`/shares/${shareId}`, {
        addedAssetIds: [asset.id],
      });
    } else {
      shareId = await createShare(team, asset);
    }
  }
  return assets;
}

/**
 * Fills an empty database through the real API, on a temporary loopback port. It needs a running
 * worker, which goes on processing the media afterwards.
 */
export async function loadDemo(
  services: Services,
  mailbox: Mailbox,
): Promise<void> {
  const server = await startServer({
    ...services,
    settings: { ...services.settings, HOST: '127.0.0.1', PORT: 0 },
  });
  try {
    const anonymous = new ApiActor(`http://127.0.0.1:${server.port}`);
    const team = await createTeam(anonymous, mailbox);
    const buildFieldPatch = await createFields(team);
    const allAssets: Asset[] = [];
    for (const project of DEMO_PROJECTS) {
      const assets = await addReviews(
        team,
        createProject(team, project, buildFieldPatch),
      );
      if (project === DEMO_PROJECTS[0]) {
        await createCollection(team, assets);
        await createFolderShare(team, assets[0]?.projectId);
      } else if (project === DEMO_PROJECTS[1]) {
        await createWatermarkedShare(team, assets);
      }
      allAssets.push(...assets);
    }
    await createApprovals(team, mailbox, allAssets);
  } finally {
    await server.stop(0);
  }
  // These mails hold used codes, and links made before the server's address was known.
  mailbox.mails.length = 0;
}
