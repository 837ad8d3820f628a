import { eq } from 'drizzle-orm';
import { versions } from '../../../../server/src/features/assets/tables';
import { media } from '../../../../server/src/features/media/tables';
import { sendNamedFile } from '../../../support/folderLinkSteps';
import { storeFlatPreviews } from '../../../support/watermarkSteps';
import { followFolder, getFollowingShare } from '../folderRules';
import { addNotices, appendVersion, isTeam, type Asset } from '../model';
import type { Action, World } from '../world';

const moveAsset: Action = {
  getWeight: ({ assets }) =>
    assets.every(asset => asset.isInFollowedFolder) ? 4 : 12,
  async run(world) {
    const { model, studio, followedFolder, pickItem, sendWrite } = world;
    const author = pickItem(model.people.filter(isTeam));
    const asset =
      model.assets.find(entry => !entry.isInFollowedFolder) ??
      pickItem(model.assets);
    const folderId = asset.isInFollowedFolder
      ? studio.project.rootFolderId
      : followedFolder.id;
    const description = `${author.name} moves ${asset.name} ${asset.isInFollowedFolder ? 'out' : 'in'}`;
    if (
      await sendWrite(
        author,
        `POST ${world.projectPath}/items/move`,
        { items: [{ type: 'asset', id: asset.id }], folderId, keepBoth: true },
        !asset.deletion,
      )
    ) {
      asset.isInFollowedFolder = !asset.isInFollowedFolder;
      asset.name = (await studio.admin.get(`/assets/${asset.id}`)).name;
      followFolder(model, author);
    }
    return description;
  },
};

const toggleAutoUpdate: Action = {
  getWeight: ({ isArchived }) => (isArchived ? 0 : 2),
  async run({ model, admin, sendWrite }) {
    const share = getFollowingShare(model);
    share.autoUpdate = !share.autoUpdate;
    await sendWrite(admin, `PATCH /shares/${share.id}`, {
      autoUpdate: share.autoUpdate,
    });
    return `autoUpdate is ${share.autoUpdate}`;
  },
};

/** Does the worker's part, so that the other actions can treat the upload as any video. */
async function convertToVideo({ server, studio }: World, assetId: string) {
  const [version] = await server.db
    .select()
    .from(versions)
    .where(eq(versions.assetId, assetId));
  const previews = await storeFlatPreviews(studio, version.mediaId);
  await server.db
    .update(media)
    .set({ ...previews, kind: 'video', durationMs: 60_000, processing: false })
    .where(eq(media.id, version.mediaId));
  return version.id;
}

const sendFile: Action = {
  getWeight: ({ isArchived }) => (isArchived ? 0 : 4),
  async run(world) {
    const { model, actors, pickItem } = world;
    const guest = pickItem(model.people.filter(({ share }) => share));
    // A second file would merge into the first one's notification.
    if (guest.sameAs || guest.hasSentFile) {
      return;
    }
    const name = `Upload ${model.people.indexOf(guest)}.mp4`;
    const { id } = await sendNamedFile(actors.get(guest), guest.share, name);
    const asset: Asset = {
      id,
      name,
      versions: [],
      deletion: null,
      isInFollowedFolder: true,
    };
    appendVersion(asset, await convertToVideo(world, id), 'none');
    asset.versions[0].sender = guest;
    guest.hasSentFile = true;
    model.assets.push(asset);
    followFolder(model, guest);
    addNotices(
      model,
      {
        author: guest,
        action: 'upload',
        versions: [...asset.versions],
        isMailPending: false,
      },
      isTeam,
    );
    return `${guest.name} sends ${name}`;
  },
};

export const actions = [moveAsset, toggleAutoUpdate, sendFile];
