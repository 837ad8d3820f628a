import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';

export interface BuildState {
  isBuilding: boolean;
}

export interface PageBuilder {
  outputDirectory: string;
  /** Resolves once no build is writing to `outputDirectory`. */
  waitForBuild(): Promise<void>;
  stop(): void;
}

/** Builds the dev pages now and after each edit. A child process keeps Babel off the API's thread. */
export function startPageBuilder(outputDirectory: string): PageBuilder {
  mkdirSync(outputDirectory, { recursive: true });
  const child = fork(
    new URL('./watchPages.ts', import.meta.url),
    [outputDirectory],
    {
      // Babel allocates heavily, and a larger young generation saves much of its collection time.
      execArgv: [...process.execArgv, '--max-semi-space-size=64'],
    },
  ).setMaxListeners(0);
  let state: BuildState = { isBuilding: true };
  child.on('message', (message: BuildState) => {
    state = message;
  });
  child.on('exit', exitCode => {
    // The child has printed its error. After a signal, `exitCode` is null.
    if (exitCode) {
      process.exit(exitCode);
    }
  });

  return {
    outputDirectory,
    waitForBuild: async () => {
      while (state.isBuilding) {
        await once(child, 'message');
      }
    },
    stop: () => child.kill(),
  };
}
