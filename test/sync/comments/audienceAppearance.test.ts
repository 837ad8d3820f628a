import { expect, test } from 'vitest';
import {
  describeShareOrigin,
  formatShareName,
  getAudienceAppearance,
} from '../../../src/features/comments/audience/audienceAppearance';

const SHARE = {
  shareId: 'first',
  title: 'Round 1',
  versionId: 'v1',
  isLive: true,
  createdAt: new Date(2025, 0, 3, 9, 30).toISOString(),
  creatorName: 'Jo',
};
const LATER_SHARE = {
  ...SHARE,
  shareId: 'second',
  createdAt: new Date(2025, 0, 4).toISOString(),
};

test.each([
  ['live', [SHARE], 'Visible to the team and “Round 1” visitors'],
  [
    'revoked',
    [{ ...SHARE, isLive: false }],
    "Visitors can't read this now: “Round 1” has ended",
  ],
  [
    'on another version',
    [{ ...SHARE, versionId: 'v2' }],
    "Visitors can't read this now: they see another version",
  ],
  [
    'without the asset',
    [],
    "Visitors can't read this now: it is no longer shared",
  ],
  [
    'not loaded',
    undefined,
    'Visible to the team and, if still shared, visitors',
  ],
])('the readers of a thread whose share is %s', (_name, shares, expected) => {
  const thread = { audience: 'share', shareId: 'first' };
  expect(getAudienceAppearance(thread, 'v1', shares).description).toBe(
    expected,
  );
});

test('shares with one title are numbered from the oldest', () => {
  const shares = [LATER_SHARE, SHARE];
  expect(shares.map(({ shareId }) => formatShareName(shareId, shares))).toEqual(
    ['Round 1 (2)', 'Round 1 (1)'],
  );
});

test('shares with one title say who made them, and when', () => {
  expect(describeShareOrigin(SHARE, [LATER_SHARE, SHARE])).toBe(
    'Shared by Jo on Jan 3, 2025, 9:30 AM',
  );
});
