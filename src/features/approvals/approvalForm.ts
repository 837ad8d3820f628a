import { compact, difference, pick, pickBy } from 'es-toolkit';
import type { Control } from 'react-hook-form';
import type {
  ApprovalRequest,
  ApprovalSettings,
  ApprovalUpdate,
  ApproverCandidate,
} from '../../../domain/schemas/approvals';
import { i18n } from '../../i18n';
import { formatNames } from './describeRequest';

export type ApprovalFormControl = Control<
  ApprovalSettings,
  unknown,
  ApprovalSettings
>;

const DEFAULT_VALUES: Omit<ApprovalSettings, 'watermark'> = {
  approvers: [],
  rule: 'everyone',
  dueAt: null,
  message: '',
};

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function buildFormValues(
  request: ApprovalRequest | undefined,
  hasWatermarkedLink = false,
): ApprovalSettings {
  return request
    ? {
        ...pick(request, ['rule', 'dueAt', 'message', 'watermark']),
        approvers: request.approvers.map(({ email }) => email),
      }
    : { ...DEFAULT_VALUES, watermark: hasWatermarkedLink };
}

/** Holds only what the form changed, so that it keeps what someone else changed meanwhile. */
export function buildApprovalUpdate(
  initial: ApprovalSettings,
  { approvers, ...settings }: ApprovalSettings,
): ApprovalUpdate {
  const changes = pickBy(settings, (value, key) => value !== initial[key]);
  return {
    ...changes,
    // The date was picked in this zone.
    ...(changes.dueAt && { timeZone: getDeviceTimeZone() }),
    addedApprovers: difference(approvers, initial.approvers),
    removedApprovers: difference(initial.approvers, approvers),
  };
}

/** An address that `candidates` lacks is outside the project. */
export function resolvePeople(
  emails: string[],
  candidates: ApproverCandidate[],
): ApproverCandidate[] {
  return emails.map(
    email =>
      candidates.find(candidate => candidate.email === email) ?? {
        email,
        name: null,
        role: null,
        canDecide: true,
      },
  );
}

/** Says who will see whose comments. */
export function describeAudience(
  people: ApproverCandidate[],
): string | undefined {
  const t = i18n.getFixedT(null, 'approvals', 'audience');
  const outsiders = people.filter(({ role }) => role === null);
  if (outsiders.length === 0) {
    return people.length > 0 ? t('project') : undefined;
  }
  return compact([
    t('outside', { count: outsiders.length, names: formatNames(outsiders) }),
    people.some(({ role }) => role === 'reviewer') && t('reviewers'),
  ]).join(' ');
}
