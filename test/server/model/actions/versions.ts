import { seedVersion } from '../../../support/versions';
import { followFolder } from '../folderRules';
import { appendVersion, changeVersions, getNewestVersion } from '../model';
import type { Action } from '../world';

const addVersion: Action = {
  getWeight: ({ isArchived }) => (isArchived ? 0 : 2),
  async run({ model, studio, admin, pickItem }) {
    const asset = pickItem(model.assets);
    if (asset.deletion) {
      return;
    }
    const { versionId } = await seedVersion(
      studio,
      await studio.admin.get(`/assets/${asset.id}`),
    );
    // The seeded version has the media of the newest one.
    const { sender } = getNewestVersion(asset);
    changeVersions(model, asset, () =>
      appendVersion(asset, versionId, 'needs_review'),
    );
    getNewestVersion(asset).sender = sender;
    followFolder(model, admin);
    return `${asset.name} gets v${getNewestVersion(asset).number}`;
  },
};

export const actions = [addVersion];
