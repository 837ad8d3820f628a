import { setExcluded } from '../folderRules';
import {
  getNewestVersion,
  isLive,
  listVisibleVersions,
  type Asset,
  type Share,
} from '../model';
import type { Action } from '../world';

/** By the property of `PATCH /shares/:id` that names the asset. */
const CHANGES = {
  addedAssetIds({ entries }: Share, asset: Asset) {
    const held = asset.versions.filter(
      version => entries.has(version) && isLive(version),
    );
    for (const version of held.length > 0 ? held : [getNewestVersion(asset)]) {
      entries.set(version, { ...entries.get(version), isHidden: false });
    }
  },
  removedAssetIds({ entries, folderVersions }: Share, asset: Asset) {
    for (const version of asset.versions.filter(held => entries.has(held))) {
      if (folderVersions) {
        entries.get(version).isHidden = true;
      } else {
        entries.delete(version);
      }
    }
  },
  updateToLatest({ entries }: Share, asset: Asset) {
    const version = getNewestVersion(asset);
    entries.set(version, { ...entries.get(version), isHidden: false });
  },
};

const editShare: Action = {
  getWeight: ({ isArchived }) => (isArchived ? 0 : 5),
  async run({ model, admin, pickItem, sendWrite }) {
    const share = pickItem(model.shares);
    const asset = pickItem(model.assets);
    if (asset.deletion) {
      return;
    }
    const isShown = listVisibleVersions(model, { share }).some(
      version => version.asset === asset,
    );
    const change = isShown
      ? pickItem([
          'updateToLatest',
          'updateToLatest',
          'updateToLatest',
          'removedAssetIds',
        ])
      : 'addedAssetIds';
    const isAllowed = !share.folderVersions || asset.isInFollowedFolder;
    const body = { [change]: [asset.id] };
    if (await sendWrite(admin, `PATCH /shares/${share.id}`, body, isAllowed)) {
      CHANGES[change](share, asset);
      if (change !== 'updateToLatest') {
        setExcluded(share, asset.versions, change === 'removedAssetIds');
      }
    }
    return `Share ${model.shares.indexOf(share) + 1}: ${change} ${asset.name}`;
  },
};

const editSharedVersion: Action = {
  getWeight: ({ isArchived }) => (isArchived ? 0 : 1),
  async run({ model, admin, pickItem, sendWrite }) {
    const share = pickItem(model.shares);
    const version = pickItem([...share.entries.keys()].filter(isLive));
    if (!version) {
      return;
    }
    const { isHidden } = share.entries.get(version);
    const change = isHidden ? 'unhiddenVersionIds' : 'withdrawnVersionIds';
    await sendWrite(admin, `PATCH /shares/${share.id}`, {
      [change]: [version.id],
    });
    if (isHidden) {
      share.entries.get(version).isHidden = false;
    } else {
      share.entries.delete(version);
      setExcluded(share, [version], true);
    }
    return `Share ${model.shares.indexOf(share) + 1}: ${change} v${version.number} of ${version.asset.name}`;
  },
};

export const actions = [editShare, editSharedVersion];
