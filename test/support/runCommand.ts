import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Resolves to the command's stdout, and rejects when it exits with an error. */
export async function runCommand(
  command: string,
  args: string[],
): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(command, args, {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  return stdout;
}
