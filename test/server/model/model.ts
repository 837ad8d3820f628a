// The product's rules, stated without any of the code under test.

export type Choice = 'approved' | 'rejected';

export interface Person {
  id: string;
  name: string;
  role: 'admin' | 'member' | 'reviewer' | 'guest';
  share?: Share;
  /** The guest whose other device this is, until both prove their address. */
  sameAs?: Person;
  hasProvenAddress?: boolean;
  hasSentFile?: boolean;
}

export interface UndoableEdit {
  id: string;
  author: Person;
  versions: Version[];
  isUndone: boolean;
}

/** One entry of a log, whose last entry holds. */
export interface Write<Value> {
  value: Value;
  timeMs: number;
  author?: Person;
  edit?: UndoableEdit;
}

export interface Version {
  id: string;
  number: number;
  asset: Asset;
  trashedAtMs: number | null;
  /** `verdict` stands for a Status that follows the verdict. */
  statusLog: Write<string>[];
  /** Null stands for a withdrawal or a set-aside. */
  decisionLogs: Map<Person, Write<Choice | null>[]>;
  /** Without the cancelled ones. */
  requests: ApprovalRequest[];
  /** The guest who uploaded its media. */
  sender?: Person;
}

export interface ApprovalRequest {
  id: string;
  version: Version;
  requester: Person;
  rule: 'everyone' | 'anyone';
  approvers: Person[];
  /** The state after the previous step. */
  lastState: string;
}

export interface Asset {
  id: string;
  name: string;
  /** Oldest first. */
  versions: Version[];
  deletion: { id: string; timeMs: number } | null;
  isInFollowedFolder: boolean;
}

export interface Share {
  id: string;
  /** Every version that it has shown, until that is withdrawn. */
  entries: Map<Version, { isHidden: boolean; formerAssetName?: string }>;
  allowsDownload?: boolean;
  hasWatermark?: boolean;
  /** For the share that follows the folder: the versions that are in it. */
  folderVersions?: Map<Version, { isExcluded: boolean }>;
  autoUpdate?: boolean;
}

interface Comment {
  id: string;
  author: Person;
  version: Version;
  audience: 'project' | 'team' | Share;
  sittingId: string;
  /** In order of arrival. */
  reactionLog: Write<{ emoji: string; active: boolean }>[];
}

export interface Notice {
  recipient: Person;
  author: Person;
  action: string;
  versions: Version[];
  timeMs: number;
  comment?: Comment;
  /** Set for the result of this request. */
  settledRequest?: ApprovalRequest;
  edit?: UndoableEdit;
  isMailPending: boolean;
}

export interface Model {
  nowMs: number;
  isArchived: boolean;
  /** The members of a private project. Null while it is open. */
  chosenMembers: Person[] | null;
  /** The deletions and changes of access that the Activity page lists, oldest first. */
  loggedActions: string[];
  people: Person[];
  assets: Asset[];
  shares: Share[];
  comments: Comment[];
  edits: UndoableEdit[];
  notices: Notice[];
}

/** No Undo is on offer for longer. */
export const UNDO_WINDOW_MS = 30_000;

export function isTeam({ role }: Person) {
  return role === 'admin' || role === 'member';
}

export function canSeeProject({ chosenMembers }: Model, person: Person) {
  return person.role !== 'member' || (chosenMembers?.includes(person) ?? true);
}

export function listAdmittedPeople(model: Model) {
  return model.people.filter(person => canSeeProject(model, person));
}

export function isLive(version: Version) {
  return version.trashedAtMs === null && !version.asset.deletion;
}

export function getNewestVersion({ versions }: Asset) {
  return versions.findLast(version => version.trashedAtMs === null);
}

export function isNewest(version: Version) {
  return version === getNewestVersion(version.asset);
}

export function listVisibleVersions(
  model: Model,
  { share }: Pick<Person, 'share'>,
) {
  const versions = share
    ? [...share.entries.keys()].filter(
        version => !share.entries.get(version).isHidden,
      )
    : model.assets.flatMap(asset => asset.versions);
  return versions.filter(isLive);
}

export function listNewestVisibleVersions(
  model: Model,
  viewer: Pick<Person, 'share'>,
) {
  const visibleVersions = listVisibleVersions(model, viewer);
  return model.assets.flatMap(
    ({ versions }) =>
      versions.findLast(version => visibleVersions.includes(version)) ?? [],
  );
}

export function canReadComment(viewer: Person, { audience }: Comment) {
  return isTeam(viewer) || audience === (viewer.share ?? 'project');
}

/** A merged device's writes are its guest's. */
export function getPresentAuthor({ people }: Model, author: Person) {
  return people.includes(author) ? author : author.sameAs;
}

/** Each person's latest write of an emoji holds. */
export function listReactions(model: Model, { reactionLog }: Comment) {
  const states = new Map<string, boolean>();
  for (const { author, value } of reactionLog.toSorted(
    (first, second) => first.timeMs - second.timeMs,
  )) {
    const person = getPresentAuthor(model, author);
    states.set(`${person.id} ${value.emoji}`, value.active);
  }
  return [...states.keys()].filter(key => states.get(key));
}

export function canSeeDecisionsOf(viewer: Person, decider: Person) {
  return isTeam(viewer) || viewer.share === decider.share;
}

export function getDecision(version: Version, person: Person) {
  return version.decisionLogs.get(person)?.at(-1)?.value ?? null;
}

export function listRequests({ assets }: Model) {
  return assets
    .flatMap(asset => asset.versions)
    .flatMap(version => version.requests);
}

/** A guest's decision is an approver's only once they have proven the address. */
export function getAnswer({ version }: ApprovalRequest, approver: Person) {
  return !approver.share || approver.hasProvenAddress
    ? getDecision(version, approver)
    : null;
}

export function isRequestMet(request: ApprovalRequest) {
  const hasApproved = (person: Person) =>
    getAnswer(request, person) === 'approved';
  return request.rule === 'everyone'
    ? request.approvers.every(hasApproved)
    : request.approvers.some(hasApproved);
}

export function getRequestState(request: ApprovalRequest) {
  if (
    request.approvers.some(person => getAnswer(request, person) === 'rejected')
  ) {
    return 'changes_requested';
  }
  return isRequestMet(request) ? 'approved' : 'open';
}

export function getVerdict(version: Version, share?: Share) {
  const choices = [...version.decisionLogs.keys()]
    .filter(person => !share || person.share === share)
    .map(person => getDecision(version, person));
  if (choices.includes('rejected')) {
    return 'rejected';
  }
  const isApproved =
    share || version.requests.length === 0
      ? choices.includes('approved')
      : version.requests.every(isRequestMet);
  return isApproved ? 'approved' : 'waiting';
}

export function getStatus(version: Version) {
  const { value } = version.statusLog.at(-1);
  return value === 'verdict'
    ? getVerdict(version).replace('waiting', 'needs_review')
    : value;
}

/** Last write wins. An older version has no Status control, and follows its verdict. */
export function writeStatus(version: Version, write: Write<string>) {
  if (!isNewest(version)) {
    version.statusLog.push({ value: 'verdict', timeMs: write.timeMs });
  } else if (write.timeMs >= version.statusLog.at(-1).timeMs) {
    version.statusLog.push(write);
  }
}

/** Runs `change`. A version that it makes the newest brings its own Status, as a new write. */
export function changeVersions(model: Model, asset: Asset, change: () => void) {
  const previous = getNewestVersion(asset);
  change();
  const newest = getNewestVersion(asset);
  for (const version of newest === previous ? [] : [previous, newest]) {
    version.statusLog.push({ value: getStatus(version), timeMs: model.nowMs });
  }
}

export function getNextNumber({ versions }: Asset) {
  return (versions.at(-1)?.number ?? 0) + 1;
}

export function appendVersion(asset: Asset, id: string, status: string) {
  asset.versions.push({
    id,
    asset,
    number: getNextNumber(asset),
    trashedAtMs: null,
    statusLog: [{ value: status, timeMs: 0 }],
    decisionLogs: new Map(),
    requests: [],
  });
}

/** Tells everyone with an account who passes `mayKnow`, except the author. */
export function addNotices(
  model: Model,
  notice: Omit<Notice, 'recipient' | 'timeMs'>,
  mayKnow: (person: Person) => boolean,
) {
  const recipients = listAdmittedPeople(model).filter(
    person => !person.share && person !== notice.author && mayKnow(person),
  );
  model.notices.push(
    ...recipients.map(recipient => ({
      ...notice,
      recipient,
      timeMs: model.nowMs,
    })),
  );
}

export function isUndoOnOffer(model: Model, { edit, timeMs }: Notice) {
  return edit !== undefined && model.nowMs - timeMs < UNDO_WINDOW_MS;
}

/** The version that a notice of one decision is about. */
export function findDecidedVersion({ action, versions }: Notice) {
  const isDecision = [
    'approved',
    'rejected',
    'withdrawn',
    'set_aside',
    'signed_off',
  ].includes(action);
  return isDecision && versions.length === 1 ? versions[0] : null;
}

export function findNoticeVerdict(notice: Notice) {
  const version = findDecidedVersion(notice);
  return version && isLive(version) ? getVerdict(version) : null;
}
