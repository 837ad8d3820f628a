import { createHmac } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildMediaUrl,
  formatMediaGrant,
  getSignatureScope,
  isExpiryValid,
  isThumbnailKey,
} from '../../domain/mediaUrl';

const HOUR_MS = 3_600_000;
const NOON_MS = Date.parse('2027-03-01T12:00Z');
const GRANT = formatMediaGrant('user_1', 'signing-secret');

const buildPath = (key, timeMs = NOON_MS, grant = GRANT) =>
  buildMediaUrl('', grant, key, timeMs);

test.each(['first-secret', 'second-secret'])(
  'a URL holds the HMAC-SHA256 of expiry and key under "%s"',
  secret => {
    const signature = createHmac('sha256', secret)
      .update('0/m/thumb-320.jpg')
      .digest('hex')
      .slice(0, 32);
    expect(
      buildPath('m/thumb-320.jpg', NOON_MS, formatMediaGrant('user_1', secret)),
    ).toBe(`/media/user_1.0.${signature}/m/thumb-320.jpg`);
  },
);

test("a rendition's URL is stable for a period of six hours", () => {
  expect(buildPath('m/720p.mp4', NOON_MS + 6 * HOUR_MS - 1)).toBe(
    buildPath('m/720p.mp4'),
  );
});

test('a URL is valid from 4 hours before it is built until 14 hours after, and never for a day', () => {
  fc.assert(
    fc.property(fc.nat(48 * HOUR_MS), offsetMs => {
      const builtAtMs = NOON_MS + offsetMs;
      const expirySeconds = Number(
        buildPath('m/720p.mp4', builtAtMs).split('.')[1],
      );
      expect(
        [-4, 0, 14, 24].map(hours =>
          isExpiryValid(
            'm/720p.mp4',
            expirySeconds,
            builtAtMs + hours * HOUR_MS,
          ),
        ),
      ).toEqual([true, true, true, false]);
    }),
  );
});

test.each([
  ['m/stream-720p/index.m3u8', 'm/stream-720p/'],
  ['m/stream/12.m4s', 'm/stream/'],
  ['m/720p.mp4', 'm/720p.mp4'],
  ['m/stream.mp4', 'm/stream.mp4'],
  ['m/stream/..', 'm/stream/..'],
  ['m/stream/../original.mp4', 'm/stream/../original.mp4'],
  ['attachments/a/screen', 'attachments/a/screen'],
])('the signature of %s covers %s', (key, expected) => {
  expect(getSignatureScope(key)).toBe(expected);
});

test.each([
  ['m/thumb-1280.jpg', true],
  ['attachments/a/thumbnail', true],
  ['attachments/a/screen', false],
  ['m/scrub.jpg', false],
  ['m/stream/thumb.m4s', false],
])('%s is a thumbnail: %s', (key, expected) => {
  expect(isThumbnailKey(key)).toBe(expected);
});
