import { getNewestVersion, isLive, type Asset, type Share } from '../model';
import type { Action } from '../world';

/** By the property of `PATCH /shares/:id` that names the asset. */
const CHANGES = {
  addedAssetIds({ entries }: Share, asset: Asset) {
    const held = entries.get(asset)?.version;
    const version = held && isLive(held) ? held : getNewestVersion(asset);
    entries.set(asset, { version, isHidden: false });
  },
  removedAssetIds({ entries }: Share, asset: Asset) {
    entries.delete(asset);
  },
  updateToLatest({ entries }: Share, asset: Asset) {
    entries.get(asset).version = getNewestVersion(asset);
  },
};

const editShare: Action = {
  getWeight: ({ isArchived }) => (isArchived ? 0 : 4),
  async run({ model, admin, pickItem, sendWrite }) {
    const share = pickItem(model.shares);
    const asset = pickItem(model.assets);
    if (asset.deletion) {
      return;
    }
    const entry = share.entries.get(asset);
    const isShown = entry && !entry.isHidden && isLive(entry.version);
    const change = isShown
      ? pickItem(['updateToLatest', 'updateToLatest', 'removedAssetIds'])
      : 'addedAssetIds';
    await sendWrite(admin, `PATCH /shares/${share.id}`, {
      [change]: [asset.id],
    });
    CHANGES[change](share, asset);
    return `Share ${model.shares.indexOf(share) + 1}: ${change} ${asset.name}`;
  },
};

export const actions = [editShare];
