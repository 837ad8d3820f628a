import { uniq } from 'es-toolkit';
import { expect } from 'vitest';
import { applyPage } from '../../../../src/sync/applyPage';
import {
  createEmptyProject,
  type ProjectState,
} from '../../../../src/sync/state';
import {
  canReadComment,
  canSeeDecisionsOf,
  canSeeProject,
  getAnswer,
  getDecision,
  getStatus,
  getVerdict,
  listNewestVisibleVersions,
  listReactions,
  listVisibleVersions,
  type Asset,
  type Model,
  type Person,
  type Version,
} from '../model';
import type { World } from '../world';

// Each viewer follows the change feed as a device does, so a missing update or tombstone shows.
const replicas = new WeakMap<Person, ProjectState>();

async function pullRecords({ actors, projectPath }: World, viewer: Person) {
  const replica = replicas.get(viewer) ?? createEmptyProject();
  const query = replica.cursor ? `?cursor=${replica.cursor}` : '';
  const page = await actors.get(viewer).get(`${projectPath}/changes${query}`);
  replicas.set(viewer, applyPage(replica, page));
  return replicas.get(viewer);
}

function getShownName(model: Model, viewer: Person, asset: Asset) {
  const newest = listNewestVisibleVersions(model, viewer).find(
    version => version.asset === asset,
  );
  return viewer.share?.entries.get(newest).formerAssetName ?? asset.name;
}

function describeComment(id: string, reactions: string[]) {
  return `comment ${id} [${reactions.toSorted()}]`;
}

/** The model's shares are public, so they have no approvers of their own. */
function describeExpectedCounts({ requests }: Version, viewer: Person) {
  if (requests.length === 0 || viewer.share) {
    return '';
  }
  const approvers = uniq(requests.flatMap(request => request.approvers)).filter(
    person => canSeeDecisionsOf(viewer, person),
  );
  const approved = approvers.filter(
    person => getAnswer(requests[0], person) === 'approved',
  );
  return `${approved.length} of ${approvers.length}`;
}

function describeCounts({ approval }) {
  return approval
    ? `${approval.approvedCount} of ${approval.approverCount}`
    : '';
}

function listExpectedFacts(model: Model, viewer: Person) {
  return listVisibleVersions(model, viewer).flatMap(version => {
    const decisions = model.people
      .filter(
        person =>
          canSeeDecisionsOf(viewer, person) && getDecision(version, person),
      )
      .map(person => `${person.name} ${getDecision(version, person)}`);
    const comments = model.comments
      .filter(
        comment =>
          comment.version === version && canReadComment(viewer, comment),
      )
      .map(comment =>
        describeComment(comment.id, listReactions(model, comment)),
      );
    const status =
      listNewestVisibleVersions(model, viewer).includes(version) &&
      (viewer.share ? 'none' : getStatus(version));
    return [
      `verdict ${getVerdict(version, viewer.share)} ${describeExpectedCounts(version, viewer)}`,
      ...(status ? [`status ${status}`] : []),
      ...decisions,
      ...comments,
    ].map(
      fact =>
        `${getShownName(model, viewer, version.asset)} v${version.number}: ${fact}`,
    );
  });
}

function listFacts({ assets, decisions, comments }: ProjectState) {
  const versions = assets.values().flatMap(asset =>
    [asset, ...asset.olderVersions].map(version => ({
      ...version,
      name: asset.name,
    })),
  );
  const labelFact = ({ versionId }, fact: string) => {
    const version = versions.find(entry => entry.versionId === versionId);
    return `${version?.name} v${version?.versionNumber}: ${fact}`;
  };
  return [
    ...versions.map(version =>
      labelFact(
        version,
        `verdict ${version.verdict} ${describeCounts(version)}`,
      ),
    ),
    ...assets.values().map(asset => labelFact(asset, `status ${asset.status}`)),
    ...decisions
      .values()
      .filter(({ state }) => state === 'standing')
      .map(decision =>
        labelFact(decision, `${decision.authorName} ${decision.status}`),
      ),
    ...comments.values().map(comment =>
      labelFact(
        comment,
        describeComment(
          comment.id,
          comment.reactions.map(
            ({ authorId, emoji }) => `${authorId} ${emoji}`,
          ),
        ),
      ),
    ),
  ];
}

export async function check(world: World) {
  const { model } = world;
  for (const viewer of model.people) {
    if (!canSeeProject(model, viewer)) {
      await expect(pullRecords(world, viewer)).rejects.toThrow('404');
      replicas.delete(viewer);
      continue;
    }
    const records = await pullRecords(world, viewer);
    expect(listFacts(records).sort(), `${viewer.name}'s records`).toEqual(
      listExpectedFacts(model, viewer).sort(),
    );

    const knownIds = model.people
      .filter(person => canSeeDecisionsOf(viewer, person))
      .map(({ id }) => id);
    expect(
      records.decisions
        .values()
        .filter(({ authorId }) => !knownIds.includes(authorId)),
      `${viewer.name}'s history`,
    ).toEqual([]);
  }
}
