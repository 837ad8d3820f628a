import {
  getDecision,
  isLive,
  isNewest,
  isTeam,
  listVisibleVersions,
  type Version,
} from '../model';
import type { Action, World } from '../world';
import { applyStatusEdit, applyWithdrawal } from '../reviewRules';

const CHOICES = ['approved', 'rejected'];
const MAX_EDIT_AGES_MS = [0, 0, 0, 2000, 60_000];

/** Some edits arrive late, as from a device that was offline or from Retry. */
function pickEditTime({ model, pickItem, random }: World) {
  const ageMs = Math.floor(random() * pickItem(MAX_EDIT_AGES_MS));
  const timeMs = model.nowMs - ageMs;
  return { ageMs, timeMs, updatedAt: new Date(timeMs) };
}

export function toTarget({ id, asset }: Version) {
  return { assetId: asset.id, versionId: id };
}

const setStatus: Action = {
  getWeight: () => 10,
  async run(world) {
    const { model, pickItem, sendWrite } = world;
    const author = pickItem(model.people);
    const visibleVersions = listVisibleVersions(model, author);
    const anyVersion = pickItem(pickItem(model.assets).versions);
    const version = pickItem([...visibleVersions, anyVersion]);
    const status = pickItem([
      ...CHOICES,
      ...CHOICES,
      pickItem(['none', 'in_progress']),
    ]);
    const { ageMs, timeMs, updatedAt } = pickEditTime(world);
    const isAllowed =
      visibleVersions.includes(version) &&
      (CHOICES.includes(status) || (isTeam(author) && isNewest(version)));
    const body = { status, updatedAt, versionId: version.id };
    if (
      await sendWrite(
        author,
        `PATCH /assets/${version.asset.id}`,
        body,
        isAllowed,
      )
    ) {
      applyStatusEdit(model, [version], { value: status, author, timeMs });
    }
    return `${author.name} sets v${version.number} of ${version.asset.name} to ${status}, ${ageMs} ms late`;
  },
};

const withdrawDecision: Action = {
  getWeight: () => 4,
  async run(world) {
    const { model, admin, projectPath, pickItem, sendWrite } = world;
    const version = pickItem(pickItem(model.assets).versions);
    const decider = pickItem(
      model.people.filter(person => getDecision(version, person)),
    );
    if (!decider || !isLive(version)) {
      return;
    }
    const author = pickItem([decider, admin, pickItem(model.people)]);
    const { ageMs, timeMs, updatedAt } = pickEditTime(world);
    const isAllowed =
      listVisibleVersions(model, author).includes(version) &&
      (author === decider || isTeam(author));
    const body = {
      targets: [toTarget(version)],
      authorId: decider.id,
      updatedAt,
    };
    if (
      await sendWrite(
        author,
        `POST ${projectPath}/decisions/withdraw`,
        body,
        isAllowed,
      )
    ) {
      applyWithdrawal(model, version, decider, { author, timeMs });
    }
    return `${author.name} ends ${decider.name}'s decision on v${version.number} of ${version.asset.name}, ${ageMs} ms late`;
  },
};

export const actions = [setStatus, withdrawDecision];
