import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import which from 'which';
import { runCommand } from './runCommand';

export const HAS_OPENSSL = which.sync('openssl', { nothrow: true }) !== null;

/** A certificate for 127.0.0.1 and its key, as PEM. It needs `openssl` on PATH. */
export async function createSelfSignedCertificate(directory: string) {
  const keyPath = join(directory, 'key.pem');
  const certificatePath = join(directory, 'certificate.pem');
  await runCommand('openssl', [
    ...'req -x509 -newkey ed25519 -nodes -subj /CN=localhost'.split(' '),
    ...['-addext', 'subjectAltName=IP:127.0.0.1'],
    ...['-keyout', keyPath, '-out', certificatePath],
  ]);
  return {
    key: await readFile(keyPath, 'utf8'),
    cert: await readFile(certificatePath, 'utf8'),
  };
}
