import { describe, expect, test } from 'vitest';
import { countDaysBetween, formatDueDate } from '../../../domain/dueDates';
import {
  buildApprovalUpdate,
  buildFormValues,
} from '../../../src/features/approvals/approvalForm';
import {
  describeDueDate,
  describeRequestStatus,
} from '../../../src/features/approvals/describeRequest';
import { describeVersionApproval } from '../../../src/features/approvals/versionApproval';
import { locateVersions } from '../../../src/features/approvals/waitingRows';
import { describeProgress } from '../../../src/shared/ui/gallery/galleryProgress';

// A Wednesday, in the device's time zone.
const NOW = new Date('2027-01-13T12:00');
const toInstant = (localTime: string) =>
  new Date(`2027-01-${localTime}`).toISOString();

test.each([
  ['13T23:59', 'Due today'],
  ['14T23:59', 'Due tomorrow'],
  ['18T23:59', 'Due Monday'],
  ['20T23:59', 'Due Jan 20'],
  ['16T07:59', 'Due Saturday, 07:59'],
  ['13T09:00', 'Overdue'],
  ['12T23:59', '1 day late'],
])('a due date of %s reads "%s"', (localTime, expected) => {
  expect(describeDueDate(toInstant(localTime), NOW).text).toBe(expected);
});

test('a mail gives the time and zone of a due date within a day', () => {
  expect(formatDueDate(new Date('2027-01-15T05:00Z'), 'America/New_York')).toBe(
    'Friday 15 January, 00:00 (America/New York)',
  );
});

test('a day of 25 hours counts as one', () => {
  const [start, end] = ['2027-10-30T22:00Z', '2027-10-31T22:59Z'].map(
    text => new Date(text),
  );
  expect(countDaysBetween(start, end, 'Europe/Oslo')).toBe(0);
});

describe('an open request names', () => {
  const rae = { name: 'Rae Silva', pendingCount: 0, canDecide: true };
  const lee = { name: 'Lee Park', pendingCount: 1, canDecide: true };
  const describeWith = approvers =>
    describeRequestStatus(
      { state: 'open', approvers, dueAt: toInstant('12T23:59') },
      NOW,
    ).text;

  test('who is late', () => {
    expect(describeWith([rae, lee])).toBe('Lee Park · 1 day late');
  });

  test('who has lost access', () => {
    expect(describeWith([rae, { ...lee, canDecide: false }])).toBe(
      "Lee Park can't approve any more",
    );
  });
});

test('a reviewer sees no count that leaves approvers out', () => {
  const approval = {
    approvedCount: 1,
    approverCount: 1,
    requests: [{ hasHiddenApprovers: true, dueAt: null }],
  };
  expect(
    describeVersionApproval({ verdict: 'waiting', approval }, NOW).text,
  ).toBe('Approval requested');
});

test('a gallery that counts people on its cards says that its total counts files', () => {
  const item = {
    verdict: 'waiting',
    approval: { approvedCount: 1, approverCount: 2 },
  };
  expect(describeProgress([item, item]).text).toBe('0 of 2 files approved');
});

test('an update holds only what the form changed', () => {
  const initial = {
    ...buildFormValues(undefined),
    approvers: ['a@x.io', 'b@x.io'],
  };
  expect(
    buildApprovalUpdate(initial, {
      ...initial,
      rule: 'anyone',
      approvers: ['b@x.io', 'c@x.io'],
    }),
  ).toEqual({
    rule: 'anyone',
    addedApprovers: ['c@x.io'],
    removedApprovers: ['a@x.io'],
  });
});

test('of two waiting versions of an asset, the Player opens the one that was tapped', () => {
  const versions = ['first', 'second'].map(versionId => ({
    assetId: 'asset',
    projectId: 'project',
    shareToken: null,
    versionId,
  }));
  expect(locateVersions(versions, versions[0])).toEqual({
    asset: { projectId: 'project', versionId: 'first' },
  });
});
