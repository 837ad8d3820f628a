import { expect, test } from 'vitest';
import { serverUrlSchema } from '../../../src/features/auth/serverUrl';

test.each([
  [' Review.Example.com ', 'https://review.example.com'],
  ['review.example.com:8443', 'https://review.example.com:8443'],
  ['https://review.example.com/app/inbox', 'https://review.example.com'],
  ['HTTP://192.0.2.7:3000/', 'http://192.0.2.7:3000'],
  ['<https://review.example.com>.', 'https://review.example.com'],
  ['\u202areview.example.com\u202c', 'https://review.example.com'],
  ['ｈｔｔｐｓ：／／review.example.com', 'https://review.example.com'],
  ['https:/review.example.com', 'https://review.example.com'],
  ['review.example.com/app?server=https://a', 'https://review.example.com'],
])('reduces "%s" to its origin', (address, expected) => {
  expect(serverUrlSchema.parse(address)).toBe(expected);
});

test.each([
  '',
  'not an address',
  'ftp://review.example.com',
  'mika@example.com',
  'https://review.example.com@other.example.org',
])('refuses "%s"', address => {
  expect(serverUrlSchema.safeParse(address).error.issues[0].message).toBe(
    'Enter an address such as review.example.com.',
  );
});
