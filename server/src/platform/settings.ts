import proxyAddress from 'proxy-addr';
import { z } from 'zod';
import { encodeEmailDomain } from '../../../domain/emailDomain';
import { CHUNK_BYTES, GIGABYTE } from '../../../domain/limits';

const MAX_S3_PARTS = 10_000;
const MAX_S3_FILE_GB = Math.floor((MAX_S3_PARTS * CHUNK_BYTES) / GIGABYTE);

function splitList(value: string): string[] {
  return value
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
}

function isProxyList(addresses: string[]): boolean {
  try {
    proxyAddress.compile(addresses);
    return true;
  } catch {
    return false;
  }
}

// A "/", "?" or "#" before the "@" ends the host early, so the user name would be taken for it.
const UNENCODED_PASSWORD_PATTERN = /^\w+:\/\/[^/?#]*[/?#][^=]*@/;

const SMTP_URL_MESSAGE =
  'must be an smtp(s):// address, with its user name and password percent-encoded';
const SIGNUP_ALLOW_MESSAGE = 'must list addresses and @domains, or be *';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('must be a postgres:// address')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  // A worker holds one of these connections for LISTEN.
  DATABASE_POOL_SIZE: z.coerce
    .number('must be a number')
    .int('must be a whole number')
    .min(4, 'must be at least 4')
    .default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be an http(s):// address',
      abort: true,
    })
    .refine(url => new URL(url).pathname === '/', 'must have no path')
    .transform(url => new URL(url).origin),
  SECRET: z.string('is required').min(32, 'must have at least 32 characters'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: SMTP_URL_MESSAGE, abort: true })
    .refine(url => !UNENCODED_PASSWORD_PATTERN.test(url), SMTP_URL_MESSAGE),
  MAIL_FROM: z
    .string('is required')
    .includes('@', 'must hold an email address'),
  SIGNUP_ALLOW: z
    .string(SIGNUP_ALLOW_MESSAGE)
    .transform(value => splitList(value).map(encodeEmailDomain))
    .refine(
      entries =>
        entries.length > 0 &&
        entries.every(entry => entry === '*' || entry.includes('@')),
      SIGNUP_ALLOW_MESSAGE,
    ),
  /** If set, nobody else can start a session. For the review after a restore. */
  SIGNIN_ONLY: z
    .string()
    .transform(value => splitList(value).map(encodeEmailDomain))
    .refine(
      emails => emails.length > 0 && emails.every(email => /.@./.test(email)),
      'must list email addresses',
    )
    .optional(),
  STORAGE_URL: z.url({
    protocol: /^(file|s3)$/,
    error: 'must be a file:/// or s3:// address',
  }),
  TRUST_PROXY: z
    .string()
    .transform(splitList)
    .refine(
      isProxyList,
      'must list proxy addresses, subnets, "loopback" or "uniquelocal"',
    )
    .default([]),
  WEBHOOK_ALLOW: z
    .string()
    .transform(splitList)
    .refine(
      hosts => hosts.every(host => /^[\w.:[\]-]+$/.test(host)),
      'must list host names or IP addresses, with no scheme, path or wildcard',
    )
    .default([]),
  WORKER: z.enum(['on', 'off'], 'must be on or off').default('on'),
  MAX_FILE_GB: z.coerce.number('must be a number').positive().default(64),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  /** `TEAMID.com.circletake.app`; enables iOS universal links. */
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be TEAMID.bundle.id')
    .optional(),
  /** SHA-256 fingerprints of the signing certificates; enables Android app links. */
  ANDROID_CERT_SHA256: z
    .string()
    .transform(splitList)
    .refine(
      list => list.every(entry => /^([\da-f]{2}:?){32}$/.test(entry)),
      'must list SHA-256 fingerprints',
    )
    .default([]),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A startup failure that the operator can fix; it is printed without a stack trace. */
export class ConfigurationError extends Error {}

function listConflicts(settings: Settings): string[] {
  const conflicts: string[] = [];
  if (
    settings.PUBLIC_URL.startsWith('https:') &&
    settings.TRUST_PROXY.length === 0
  ) {
    conflicts.push(
      'TRUST_PROXY must name the TLS proxy when PUBLIC_URL is https, such as "loopback" for one on this machine',
    );
  }
  if (
    settings.STORAGE_URL.startsWith('s3:') &&
    settings.MAX_FILE_GB > MAX_S3_FILE_GB
  ) {
    conflicts.push(`MAX_FILE_GB must be at most ${MAX_S3_FILE_GB} on S3`);
  }
  return conflicts;
}

export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  const problems = result.success
    ? listConflicts(result.data)
    : result.error.issues.map(
        issue => `${issue.path.join('.')} ${issue.message}`,
      );
  if (!result.success || problems.length > 0) {
    throw new ConfigurationError(`Invalid settings: ${problems.join('; ')}.`);
  }
  return result.data;
}
