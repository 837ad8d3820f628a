import { expect, test } from 'vitest';
import {
  assertAddressAllowed,
  assertUrlAllowed,
} from '../../../server/src/features/webhooks/addressRule';

// These functions are pure: no test here resolves a name or opens a connection.
const HOOK_URL = 'https://hooks.invalid:8443/in';

test.each([
  '0.0.0.0',
  '10.1.2.3',
  '100.64.0.1',
  '127.0.0.2',
  '169.254.1.1',
  '172.31.255.255',
  '192.168.0.1',
  '224.0.0.1',
  '255.255.255.255',
  '::',
  '::1',
  '::ffff:10.0.0.1',
  '64:ff9b::a00:1',
  '2002:a00:1::',
  'fd12::1',
  'fe80::1',
])('a host that resolves to %s is refused', address => {
  expect(() => assertAddressAllowed(HOOK_URL, address, [])).toThrow('private');
});

test.each(['11.0.0.1', '172.32.0.1', '2a00::1'])(
  'a host that resolves to %s is allowed',
  address => {
    expect(() => assertAddressAllowed(HOOK_URL, address, [])).not.toThrow();
  },
);

test.each([
  'http://localhost/',
  'http://app.localhost./',
  'http://2130706433/',
  'http://0x7f.1/',
  'http://[::ffff:127.0.0.1]/',
  'http://hooks.invalid@10.0.0.1/',
])('%s is refused without a lookup', url => {
  expect(() => assertUrlAllowed(url, ['hooks.invalid'])).toThrow('private');
});

test.each(['hooks.invalid', 'hooks.invalid:8443'])(
  'WEBHOOK_ALLOW=%s admits the host',
  host => {
    expect(() =>
      assertAddressAllowed(HOOK_URL, '10.0.0.1', [host]),
    ).not.toThrow();
  },
);

test.each(['invalid', 'hooks.invalid:80'])(
  'WEBHOOK_ALLOW=%s does not admit the host',
  host => {
    expect(() => assertAddressAllowed(HOOK_URL, '10.0.0.1', [host])).toThrow(
      'private',
    );
  },
);
