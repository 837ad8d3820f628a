import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const runProgram = promisify(execFile);

/** Runs a command of the React Native CLI, and returns what it printed. */
export async function runReactNative(
  command: string,
  options: Record<string, string> = {},
): Promise<string> {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  const { stdout } = await runProgram(process.execPath, [
    // Babel allocates heavily, and a larger young generation saves much of its collection time.
    '--max-semi-space-size=128',
    'node_modules/react-native/cli.js',
    command,
    ...flags,
  ]);
  return stdout;
}
