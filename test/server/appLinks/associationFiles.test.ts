import { expect, test } from 'vitest';
import { parseSettings } from '../../../server/src/platform/settings';
import { setUpTestServer } from '../../support/setUpTestServer';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

const server = setUpTestServer({ environment: { WORKER: 'off' } });

function applySettings(variables: Record<string, string>) {
  const { IOS_APP_ID, ANDROID_CERT_SHA256 } = parseSettings({
    ...server.variables,
    ...variables,
  });
  Object.assign(server.services.settings, { IOS_APP_ID, ANDROID_CERT_SHA256 });
}

test.each([APPLE_PATH, ANDROID_PATH])(
  '%s is missing until its setting is given',
  async path => {
    applySettings({});
    expect((await server.anonymous.send('GET', path)).status).toBe(404);
  },
);

test('the iOS file claims the app and share pages, and no API route', async () => {
  applySettings({ IOS_APP_ID: 'A1B2C3D4E5.com.circletake.app' });
  expect((await server.anonymous.get(APPLE_PATH)).applinks.details).toEqual([
    {
      appIDs: ['A1B2C3D4E5.com.circletake.app'],
      components: [{ '/': '/app' }, { '/': '/app/*' }, { '/': '/s/*' }],
    },
  ]);
});

test('the Android file takes fingerprints as keytool and apksigner print them', async () => {
  const repeatByte = (byte: string) => Array(32).fill(byte).join(':');
  applySettings({
    ANDROID_CERT_SHA256: `${repeatByte('AB')}, ${'0f'.repeat(32)}`,
  });
  expect(await server.anonymous.get(ANDROID_PATH)).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.circletake.app',
        sha256_cert_fingerprints: [repeatByte('AB'), repeatByte('0F')],
      },
    },
  ]);
});
