import { without } from 'es-toolkit';
import { followFolder } from '../folderRules';
import {
  changeVersions,
  getNextNumber,
  getStatus,
  isLive,
  type Asset,
  type Model,
  type Version,
} from '../model';
import type { Action } from '../world';

/** Moving a version ends the Undo of its edits, so these actions wait until none is on offer. */
function getWeight({ notices }: Model) {
  return notices.some(notice => notice.isMailPending) ? 0 : 10;
}

function moveVersion(model: Model, version: Version, target: Asset) {
  const source = version.asset;
  for (const entry of model.shares.flatMap(
    share => share.entries.get(version) ?? [],
  )) {
    entry.formerAssetName ??= source.name;
  }
  version.statusLog.push({ value: getStatus(version), timeMs: model.nowMs });
  source.versions = without(source.versions, version);
  target.versions.push(
    Object.assign(version, { asset: target, number: getNextNumber(target) }),
  );
  model.edits = [];
}

const stackAssets: Action = {
  getWeight,
  async run({ model, admin, projectPath, pickItem, sendWrite }) {
    const liveAssets = model.assets.filter(asset => !asset.deletion);
    const stack = pickItem(liveAssets);
    const added = pickItem(without(liveAssets, stack));
    if (!added) {
      return;
    }
    if (
      await sendWrite(admin, `POST ${projectPath}/stacks`, {
        assetIds: [stack.id, added.id],
      })
    ) {
      changeVersions(model, stack, () =>
        added.versions.forEach(version => moveVersion(model, version, stack)),
      );
      model.assets = without(model.assets, added);
      followFolder(model, admin);
    }
    return `${added.name} is stacked on ${stack.name}`;
  },
};

const unstackVersion: Action = {
  getWeight,
  async run({ model, admin, pickItem, sendWrite }) {
    const stack = pickItem(model.assets);
    const liveVersions = stack.versions.filter(isLive);
    if (liveVersions.length < 2) {
      return;
    }
    const version = pickItem(liveVersions);
    const description = `v${version.number} is taken out of ${stack.name}`;
    const reply = await sendWrite(
      admin,
      `POST /versions/${version.id}/unstack`,
    );
    if (reply) {
      const asset = {
        id: reply.id,
        name: reply.name,
        versions: [],
        deletion: null,
        isInFollowedFolder: stack.isInFollowedFolder,
      };
      changeVersions(model, stack, () => moveVersion(model, version, asset));
      model.assets.push(asset);
    }
    return description;
  },
};

export const actions = [stackAssets, unstackVersion];
