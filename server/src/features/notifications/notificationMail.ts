import { formatDueDate } from '../../../../domain/dueDates';
import { buildAssetLink } from '../../../../domain/links';
import type { Verdict } from '../../../../domain/schemas/assets';
import {
  asksForDecision,
  type Notification,
  type NotificationAction,
  type NotificationType,
} from '../../../../domain/schemas/notifications';
import { buildShareLink } from '../../../../domain/shareRules';
import { formatClock } from '../../../../domain/timeFormat';
import { formatVersionTitle } from '../../../../domain/versionNames';
import type { Letterhead } from '../../platform/letterhead';
import type { Mail } from '../../platform/mail';
import {
  composeMail,
  type MailBlock,
  type MailLink,
} from '../../platform/mailLayout';

export const PREDICATES: Record<
  NotificationAction,
  (target: string) => string
> = {
  comment: target => `commented on ${target}`,
  reply: target => `replied on ${target}`,
  mention: target => `mentioned you on ${target}`,
  upload: target => `uploaded ${target}`,
  version: target => `added a new version of ${target}`,
  share_view: target => `opened ${target}`,
  none: target => `cleared the Status of ${target}`,
  in_progress: target => `set ${target} to In progress`,
  needs_review: target => `set ${target} to Needs review`,
  approved: target => `approved ${target}`,
  rejected: target => `requested changes on ${target}`,
  withdrawn: target => `withdrew their decision on ${target}`,
  set_aside: target => `set aside a decision on ${target}`,
  approval_requested: target => `asked you to approve ${target}`,
  approval_cancelled: target => `no longer needs your approval of ${target}`,
  approval_due: target => `needs your decision on ${target} soon`,
  approval_late: target => `is still waiting for your decision on ${target}`,
  approval_reminded: target => `reminded you to review ${target}`,
  signed_off: target => `completed the sign-off of ${target}`,
};

const VERDICT_SENTENCES: Record<Verdict, string> = {
  approved: 'This version is approved.',
  rejected: 'Changes are requested on this version.',
  waiting: "This version isn't signed off yet.",
};

const DIGEST_NOUNS: Record<NotificationType, string> = {
  approval_request: 'approval requests',
  approval_reminder: 'approval reminders',
  approval_result: 'approval results',
  comment: 'new comments',
  mention: 'mentions',
  upload: 'uploads',
  status: 'Status changes',
  share_view: 'share views',
};

function describeTarget({
  action,
  count,
  targetName,
  olderVersion,
}: Notification): string {
  if (count > 1 && action !== 'share_view') {
    const files = `${count.toLocaleString('en')} files`;
    return olderVersion ? `older versions of ${files}` : files;
  }
  const name = targetName ?? 'a file';
  return olderVersion
    ? formatVersionTitle(name, olderVersion.versionNumber)
    : name;
}

function describeNotification(notification: Notification): string {
  const { authorName, authorIsGuest, action } = notification;
  const author =
    authorName && authorIsGuest ? `${authorName} (guest)` : authorName;
  return `${author || 'Someone'} ${PREDICATES[action](describeTarget(notification))}`;
}

function buildTargetLink(
  publicUrl: string,
  to: string,
  notification: Notification,
): MailLink {
  const { assetId, commentId, shareId, shareToken, timecodeMs } = notification;
  const { type, count, approvalRequest } = notification;
  if (approvalRequest && type === 'approval_result') {
    return {
      label: 'See the request',
      url: `${publicUrl}/app/approvals/${approvalRequest.id}`,
    };
  }
  if (approvalRequest && count > 1) {
    return {
      label: 'See what is waiting',
      url: `${publicUrl}/app/inbox?tab=waiting`,
    };
  }
  if (!assetId) {
    return {
      label: "See the share's activity",
      url: `${publicUrl}/app/shares/${shareId}`,
    };
  }
  return {
    label:
      timecodeMs === null
        ? 'Open in Circletake'
        : `Open at ${formatClock(timecodeMs)}`,
    url: shareToken
      ? buildShareLink(
          publicUrl,
          shareToken,
          {
            assetId,
            commentId: commentId ?? undefined,
          },
          to,
        )
      : buildAssetLink(publicUrl, {
          ...notification,
          assetId,
          versionId: notification.olderVersion?.versionId,
        }),
  };
}

export function describeDueDate(
  { dueAt, timeZone }: { dueAt: Date | string | null; timeZone: string },
  now: Date,
): MailBlock[] {
  if (!dueAt) {
    return [];
  }
  const dueDate = new Date(dueAt);
  const verb = dueDate < now ? 'was' : 'is';
  const text = `Your decision ${verb} due ${formatDueDate(dueDate, timeZone)}.`;
  return [{ type: 'paragraph', text }];
}

function listDetailBlocks(notification: Notification): MailBlock[] {
  const { action, excerpt, verdict, approvalRequest, createdAt } = notification;
  if (verdict) {
    return [{ type: 'paragraph', text: VERDICT_SENTENCES[verdict] }];
  }
  const quotes: MailBlock[] = excerpt ? [{ type: 'quote', text: excerpt }] : [];
  return approvalRequest && asksForDecision(action)
    ? [...quotes, ...describeDueDate(approvalRequest, new Date(createdAt))]
    : quotes;
}

/** One mail for notifications of the same project and type, oldest first. */
export function composeNotificationMail(
  publicUrl: string,
  to: string,
  notifications: [Notification, ...Notification[]],
  letterhead: Letterhead,
): Mail {
  const [first] = notifications;
  const footer: MailBlock[] = [
    {
      type: 'footnote',
      text: 'You can choose which emails you get, or mute a project.',
    },
    {
      type: 'link',
      label: 'Notification settings',
      url: `${publicUrl}/app/account/notifications`,
    },
  ];
  if (notifications.length === 1) {
    return composeMail(
      to,
      describeNotification(first),
      [
        { type: 'paragraph', text: `In ${first.projectName}` },
        ...listDetailBlocks(first),
        { type: 'button', ...buildTargetLink(publicUrl, to, first) },
        ...footer,
      ],
      letterhead,
    );
  }
  return composeMail(
    to,
    `${notifications.length} ${DIGEST_NOUNS[first.type]} in ${first.projectName}`,
    [
      ...notifications.flatMap((notification): MailBlock[] => [
        { type: 'heading', text: describeNotification(notification) },
        ...listDetailBlocks(notification),
        { type: 'link', ...buildTargetLink(publicUrl, to, notification) },
      ]),
      ...footer,
    ],
    letterhead,
  );
}
