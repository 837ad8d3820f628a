import { compact } from 'es-toolkit';
import { expect } from 'vitest';
import {
  canSeeProject,
  findDecidedVersion,
  findNoticeVerdict,
  isLive,
  isNewest,
  isUndoOnOffer,
  type Notice,
} from '../model';
import type { World } from '../world';

const PHRASES = {
  mention: 'mentioned you on %s',
  none: 'cleared the Status of %s',
  in_progress: 'set %s to In progress',
  approved: 'approved %s',
  rejected: 'requested changes on %s',
  withdrawn: 'withdrew their decision on %s',
  set_aside: 'set aside a decision on %s',
  approval_requested: 'asked you to approve %s',
  approval_cancelled: 'no longer needs your approval of %s',
  signed_off: 'completed the sign-off of %s',
};

const VERDICT_LINES = {
  approved: 'This version is approved.',
  rejected: 'Changes are requested on this version.',
  waiting: "This version isn't signed off yet.",
};

function describeTarget(notice: Notice) {
  const { action, versions } = notice;
  const named = action.startsWith('approval_')
    ? versions[0]
    : findDecidedVersion(notice);
  if (named && !isNewest(named)) {
    return `v${named.number} of ${named.asset.name}`;
  }
  return versions.length > 1
    ? `${versions.length} files`
    : versions[0].asset.name;
}

function listExpectedLines(notice: Notice) {
  const { name, share } = notice.author;
  const phrase = PHRASES[notice.action].replace('%s', describeTarget(notice));
  return compact([
    `${name}${share ? ' (guest)' : ''} ${phrase}`,
    VERDICT_LINES[findNoticeVerdict(notice)],
  ]);
}

/** Compares the mail sent since the last step with the notices that have become due. */
export async function check({ model, server, studio }: World) {
  const mails = server.mailbox.mails.splice(0);
  const dueNotices = model.notices.filter(
    notice => notice.isMailPending && !isUndoOnOffer(model, notice),
  );
  dueNotices.forEach(notice => (notice.isMailPending = false));
  const isContentLine = (line: string) =>
    model.people.some(({ name }) => line.includes(name)) ||
    Object.values(VERDICT_LINES).includes(line);

  for (const person of model.people.filter(({ share }) => !share)) {
    const lines = mails
      .filter(({ to }) => to === studio[person.role].email)
      .flatMap(({ subject, text }) => [subject, ...text.split('\n')])
      .filter(isContentLine);
    const expected = dueNotices
      .filter(
        ({ recipient, versions }) =>
          recipient === person &&
          canSeeProject(model, person) &&
          versions.some(isLive),
      )
      .flatMap(listExpectedLines);
    expect(lines.sort(), `${person.name}'s mail`).toEqual(expected.sort());
  }
}
