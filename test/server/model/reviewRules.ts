import { settleRequests } from './requestRules';
import {
  addNotices,
  canSeeDecisionsOf,
  getDecision,
  getRequestState,
  getStatus,
  isNewest,
  isTeam,
  writeStatus,
  type Choice,
  type Model,
  type Person,
  type Version,
  type Write,
} from './model';

/** Returns whether the author's standing decision changed. */
function writeDecision(version: Version, write: Write<Choice>) {
  const { author, timeMs, value } = write;
  const log = version.decisionLogs.get(author) ?? [];
  if (log.some(entry => entry.author === author && entry.timeMs > timeMs)) {
    return false;
  }
  const previous = getDecision(version, author);
  version.decisionLogs.set(author, [...log, write]);
  return previous !== value;
}

/** Returns whether anything changed that others hear of. */
function editVersion(version: Version, write: Write<string>) {
  const previousStatus = getStatus(version);
  // The decision that completes a request is still made while it is open.
  const setsStatus =
    isTeam(write.author) ||
    (write.author.role === 'reviewer' &&
      version.requests.every(
        request => getRequestState(request) === 'approved',
      ));
  const hasDecided =
    ['approved', 'rejected'].includes(write.value) &&
    writeDecision(version, write as Write<Choice>);
  if (setsStatus && isNewest(version)) {
    writeStatus(version, write);
  } else if (hasDecided) {
    writeStatus(version, { ...write, value: 'verdict' });
  }
  return hasDecided || getStatus(version) !== previousStatus;
}

export function applyStatusEdit(
  model: Model,
  versions: Version[],
  write: Write<string>,
) {
  const { author, edit, value: action } = write;
  const changed = versions.filter(version => editVersion(version, write));
  if (changed.length > 0) {
    addNotices(
      model,
      { author, action, edit, versions: changed, isMailPending: true },
      person => canSeeDecisionsOf(person, author),
    );
  }
  settleRequests(model, author, edit);
}

export function applyWithdrawal(
  model: Model,
  version: Version,
  decider: Person,
  { author, timeMs }: Pick<Write<null>, 'author' | 'timeMs'>,
) {
  const log = version.decisionLogs.get(decider);
  if (log.at(-1).timeMs > timeMs) {
    return;
  }
  log.push({ value: null, author, timeMs });
  writeStatus(version, { value: 'verdict', timeMs });
  const action = author === decider ? 'withdrawn' : 'set_aside';
  addNotices(
    model,
    { author, action, versions: [version], isMailPending: true },
    person => canSeeDecisionsOf(person, decider),
  );
  settleRequests(model, author);
}
