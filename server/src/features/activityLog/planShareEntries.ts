import { compact } from 'es-toolkit';
import { formatEmail } from '../../../../domain/emailDomain';
import { DEFAULT_SHARE_SETTINGS } from '../../../../domain/schemas/shares';
import type { Executor } from '../../platform/database';
import type { ActivityOf } from '../activity/events';
import {
  describeLink,
  listVersionSubjects,
  type PlannedEntry,
  type Subject,
} from './subjects';

const SWITCH_LABELS = [
  ['hasPasscode', 'Passcode'],
  ['watermark', 'Watermark'],
  ['allowDownload', 'Downloads'],
  ['allowComments', 'Comments'],
  ['allowApprove', 'Approving'],
  ['allowUpload', 'Uploads'],
  ['followsFolder', 'Following a folder'],
  ['autoUpdate', 'Automatic new versions'],
] as const;

const VISIBILITY_LABELS = {
  public: 'Anyone with the link',
  invite: 'Invitees only',
};

/** For a new share it omits the switches that are at their defaults. */
function describeSettings({ change, settings }: ActivityOf<'share'>): string[] {
  const { visibility, expiresAt } = settings;
  const isNew = change === 'created';
  const defaults = {
    ...DEFAULT_SHARE_SETTINGS,
    hasPasscode: false,
    followsFolder: false,
    allowUpload: false,
  };
  return compact([
    visibility && VISIBILITY_LABELS[visibility],
    ...SWITCH_LABELS.map(
      ([key, label]) =>
        settings[key] !== undefined &&
        !(isNew && settings[key] === defaults[key]) &&
        `${label} ${settings[key] ? 'on' : 'off'}`,
    ),
    expiresAt && `Expires ${expiresAt.slice(0, 16).replace('T', ' ')} UTC`,
    expiresAt === null && !isNew && 'No expiry',
  ]);
}

function toAddressSubject(email: string): Subject {
  return { name: formatEmail(email) };
}

export async function planShareEntries(
  tx: Executor,
  activity: ActivityOf<'share'>,
): Promise<PlannedEntry[]> {
  const detail = await describeLink(tx, activity.shareId);
  const settingTexts = describeSettings(activity);
  const settingsDetail = [detail, ...settingTexts].join(' · ');
  const addedFiles = await listVersionSubjects(tx, activity.addedVersionIds);
  const invitation: PlannedEntry = {
    action: 'invited',
    subjects: activity.addedInvitees.map(toAddressSubject),
    detail,
  };

  if (activity.change === 'created') {
    return [
      addedFiles.length > 0
        ? { action: 'shared', subjects: addedFiles, detail: settingsDetail }
        : { action: 'link_created', detail: settingsDetail },
      invitation,
    ];
  }
  return compact<PlannedEntry | false>([
    settingTexts.length > 0 && {
      action: 'link_changed',
      detail: settingsDetail,
    },
    { action: 'shared', subjects: addedFiles, detail },
    {
      action: 'unshared',
      subjects: await listVersionSubjects(tx, activity.removedVersionIds),
      detail,
    },
    invitation,
    {
      action: 'uninvited',
      subjects: activity.removedInvitees.map(toAddressSubject),
      detail,
    },
  ]);
}
