import { isIPv6 } from 'node:net';
import { pathToFileURL } from 'node:url';
import { pickBy } from 'es-toolkit';
import {
  parseSettings,
  type Settings,
} from '../../server/src/platform/settings';
import type { DevData } from './devData';

const DEFAULT_VARIABLES = {
  PUBLIC_URL: 'http://localhost',
  // Required by the settings, but unused: mail goes to the mailbox page.
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Circletake <circletake@example.com>',
  LOG_LEVEL: 'warn',
};

const LOCALHOST_ADDRESSES = ['127.0.0.1', '0.0.0.0', '::'];

export function createDevSettings(data: DevData): Settings {
  return parseSettings({
    ...DEFAULT_VARIABLES,
    ...pickBy(process.env, value => Boolean(value)),
    DATABASE_URL: data.databaseUrl,
    SECRET: data.secret,
    SIGNUP_ALLOW: '*',
    STORAGE_URL: pathToFileURL(data.storageDirectory).href,
  });
}

/** PUBLIC_URL if the environment sets it, otherwise the address that the server listens on. */
export function getPublicUrl(
  { HOST, PUBLIC_URL }: Settings,
  port: number,
): string {
  if (process.env.PUBLIC_URL) {
    return PUBLIC_URL;
  }
  if (LOCALHOST_ADDRESSES.includes(HOST)) {
    return `http://localhost:${port}`;
  }
  return `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`;
}
