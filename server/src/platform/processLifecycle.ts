import { ConfigurationError } from './settings';

/** Exits the process once `main` settles, with status 1 if it rejects. */
export async function runAndExit(main: () => Promise<void>): Promise<void> {
  try {
    await main();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}

/** Runs `start`, then the function that it resolves to on SIGINT or SIGTERM. */
export function runUntilSignal(
  start: () => Promise<() => Promise<void>>,
): Promise<void> {
  return runAndExit(async () => {
    const stop = await start();
    await new Promise(resolve => {
      process.once('SIGINT', resolve).once('SIGTERM', resolve);
    });
    await stop();
  });
}
