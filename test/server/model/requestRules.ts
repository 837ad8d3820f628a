import {
  addNotices,
  getAnswer,
  getRequestState,
  getVerdict,
  isLive,
  isNewest,
  isRequestMet,
  listRequests,
  writeStatus,
  type ApprovalRequest,
  type Model,
  type Person,
  type UndoableEdit,
  type Version,
} from './model';

const RESULT_ACTIONS = {
  approved: 'signed_off',
  changes_requested: 'rejected',
};

/** Tells each requester of a new result, in place of the decision that caused it. */
export function settleRequests(
  model: Model,
  author: Person,
  edit?: UndoableEdit,
) {
  for (const request of listRequests(model)) {
    const { version, requester, lastState } = request;
    request.lastState = getRequestState(request);
    const action = RESULT_ACTIONS[request.lastState];
    const previous = model.notices.findLast(
      notice => notice.settledRequest === request,
    );
    if (
      !action ||
      request.lastState === lastState ||
      previous?.action === action
    ) {
      continue;
    }
    model.notices = model.notices.filter(
      notice =>
        notice.settledRequest ||
        notice.recipient !== requester ||
        notice.timeMs !== model.nowMs ||
        notice.action.startsWith('approval_') ||
        notice.versions.some(other => other !== version),
    );
    addNotices(
      model,
      {
        author,
        action,
        edit,
        settledRequest: request,
        versions: [version],
        isMailPending: true,
      },
      person => person === requester,
    );
  }
}

/** Runs `change`, which alters what `versions` need. Only an older version's Status is written. */
export function changeRequests(
  model: Model,
  versions: Version[],
  author: Person,
  change: () => void,
) {
  const previousVerdicts = versions.map(version => getVerdict(version));
  change();
  versions
    .filter(
      (version, index) =>
        !isNewest(version) && getVerdict(version) !== previousVerdicts[index],
    )
    .forEach(version =>
      writeStatus(version, { value: 'verdict', timeMs: model.nowMs }),
    );
  settleRequests(model, author);
}

/** Tells those of `people` whom the request waits for. */
export function notifyApprovers(
  model: Model,
  request: ApprovalRequest,
  people: Person[],
  author: Person,
  action: 'approval_requested' | 'approval_cancelled',
) {
  const awaitedAnswers =
    action === 'approval_requested' ? [null, 'rejected'] : [null];
  if (isLive(request.version) && !isRequestMet(request)) {
    addNotices(
      model,
      { author, action, versions: [request.version], isMailPending: true },
      person =>
        people.includes(person) &&
        awaitedAnswers.includes(getAnswer(request, person)),
    );
  }
}
