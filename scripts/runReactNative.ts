import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs a command of the React Native CLI, and returns what it printed. */
export function runReactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...flags],
    { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
  );
}
