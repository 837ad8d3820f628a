import { eq } from 'drizzle-orm';
import { without } from 'es-toolkit';
import { deletions } from '../../../../server/src/features/trash/tables';
import { changeVersions, isLive, UNDO_WINDOW_MS, type Model } from '../model';
import type { Action } from '../world';

/** What stays in the Trash past its Undo does not rejoin a share by itself. */
function hideTrashedEntries({ shares, nowMs }: Model) {
  for (const [version, entry] of shares.flatMap(share => [...share.entries])) {
    const { trashedAtMs, asset } = version;
    const sinceMs = Math.min(
      trashedAtMs ?? nowMs,
      asset.deletion?.timeMs ?? nowMs,
    );
    entry.isHidden ||= nowMs - sinceMs > UNDO_WINDOW_MS;
  }
}

const trashAsset: Action = {
  getWeight: ({ assets }) => (assets.some(asset => asset.deletion) ? 0 : 1),
  async run({ model, admin, projectPath, pickItem, sendWrite }) {
    const asset = pickItem(model.assets);
    const reply = await sendWrite(admin, `POST ${projectPath}/items/delete`, {
      items: [{ type: 'asset', id: asset.id }],
    });
    if (reply) {
      asset.deletion = { id: reply.deletionIds[0], timeMs: model.nowMs };
      model.loggedActions.push('deleted');
    }
    return `${asset.name} is deleted`;
  },
};

const restoreAsset: Action = {
  getWeight: ({ assets }) => (assets.some(asset => asset.deletion) ? 4 : 0),
  async run({ model, studio, admin, projectPath, sendWrite }) {
    const asset = model.assets.find(({ deletion }) => deletion);
    if (
      await sendWrite(admin, `POST ${projectPath}/trash/restore`, {
        deletionIds: [asset.deletion.id],
      })
    ) {
      hideTrashedEntries(model);
      model.loggedActions.push('restored');
      asset.deletion = null;
      // A version that was taken out meanwhile may have its name.
      asset.name = (await studio.admin.get(`/assets/${asset.id}`)).name;
    }
    return `${asset.name} is restored`;
  },
};

const trashVersion: Action = {
  getWeight: () => 2,
  async run({ model, admin, pickItem, sendWrite }) {
    const asset = pickItem(model.assets);
    const liveVersions = asset.versions.filter(isLive);
    if (liveVersions.length < 2) {
      return;
    }
    const version = pickItem(liveVersions);
    if (await sendWrite(admin, `DELETE /versions/${version.id}`)) {
      changeVersions(model, asset, () => (version.trashedAtMs = model.nowMs));
      model.loggedActions.push('deleted');
    }
    return `v${version.number} of ${asset.name} is removed`;
  },
};

const restoreVersion: Action = {
  getWeight: () => 3,
  async run({ model, admin, pickItem, sendWrite }) {
    const asset = pickItem(model.assets);
    const version = pickItem(
      asset.versions.filter(({ trashedAtMs }) => trashedAtMs),
    );
    if (!version) {
      return;
    }
    if (
      await sendWrite(
        admin,
        `POST /versions/${version.id}/restore`,
        undefined,
        !asset.deletion,
      )
    ) {
      hideTrashedEntries(model);
      model.loggedActions.push('restored');
      changeVersions(model, asset, () => (version.trashedAtMs = null));
    }
    return `v${version.number} of ${asset.name} is restored`;
  },
};

/** Also in the archive. */
const purgeVersion: Action = {
  getWeight: () => 3,
  async run({ model, studio, projectPath, pickItem }) {
    const version = pickItem(
      model.assets
        .flatMap(asset => asset.versions)
        .filter(({ trashedAtMs }) => trashedAtMs),
    );
    if (!version) {
      return;
    }
    const { asset, number } = version;
    const [deletion] = await studio.server.services.db
      .select()
      .from(deletions)
      .where(eq(deletions.itemId, version.id));
    await studio.admin.post(`${projectPath}/trash/purge`, {
      deletionIds: [deletion.id],
    });
    asset.versions = without(asset.versions, version);
    model.shares.forEach(share => share.entries.delete(version));
    model.loggedActions.push('purged');
    return `v${number} of ${asset.name} is deleted for good`;
  },
};

export const actions = [
  purgeVersion,
  trashAsset,
  restoreAsset,
  trashVersion,
  restoreVersion,
];
