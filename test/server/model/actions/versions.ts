import { seedVersion } from '../../../support/versions';
import { appendVersion, changeVersions, getNewestVersion } from '../model';
import type { Action } from '../world';

const addVersion: Action = {
  getWeight: ({ isArchived }) => (isArchived ? 0 : 2),
  async run({ model, studio, pickItem }) {
    const asset = pickItem(model.assets);
    if (asset.deletion) {
      return;
    }
    const { versionId } = await seedVersion(
      studio,
      await studio.admin.get(`/assets/${asset.id}`),
    );
    changeVersions(model, asset, () =>
      appendVersion(asset, versionId, 'needs_review'),
    );
    return `${asset.name} gets v${getNewestVersion(asset).number}`;
  },
};

export const actions = [addVersion];
