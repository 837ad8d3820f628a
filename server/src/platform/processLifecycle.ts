import { ConfigurationError } from './settings';

/** Runs `start`, then the function that it resolves to on SIGINT or SIGTERM. */
export async function runUntilSignal(
  start: () => Promise<() => Promise<void>>,
): Promise<void> {
  try {
    const stop = await start();
    await new Promise(resolve => {
      process.once('SIGINT', resolve).once('SIGTERM', resolve);
    });
    await stop();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}
