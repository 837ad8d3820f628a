import { getBuildNumber, getVersion } from 'react-native-device-info';
import type { CrashReporter } from '../../shared/device/device';

type CrashlyticsApi = typeof import('@react-native-firebase/crashlytics');

interface RejectionTracking {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

const STACK_FRAME_LINE = /^\s+at .*(:\d+:\d+|native)\)?$/;

/** Keeps the error's type and stack frames. A message can hold a name, address, token or link. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown ${typeof error}`);
  }
  const messageLines = error.message.split('\n');
  const frameLines = (error.stack ?? '')
    .split('\n')
    .filter(
      line => STACK_FRAME_LINE.test(line) && !messageLines.includes(line),
    );
  const redactedError = new Error(error.name);
  redactedError.stack = [`Error: ${error.name}`, ...frameLines].join('\n');
  return redactedError;
}

function loadCrashlytics(): CrashlyticsApi | null {
  try {
    return require('@react-native-firebase/app').getApps().length > 0
      ? require('@react-native-firebase/crashlytics')
      : null;
  } catch {
    // A build without Firebase's configuration file does not link its native modules.
    return null;
  }
}

/** Undefined in a build without Firebase, and in debug builds, where collection is off. */
export function createCrashReporter(): CrashReporter | undefined {
  const api = loadCrashlytics();
  const crashlytics = api?.getCrashlytics();
  if (!api || !crashlytics?.isCrashlyticsCollectionEnabled) {
    return undefined;
  }
  api.setAttributes(crashlytics, {
    version: getVersion(),
    build: getBuildNumber(),
  });

  // `getCrashlytics` has installed a handler that uploads messages as they are.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(redactError(error), isFatal),
  );

  const reportError = (error: unknown): void =>
    api.recordError(crashlytics, redactError(error));
  // Crashlytics tracks only the `promise` package, which Hermes does not use.
  (HermesInternal as RejectionTracking).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error),
  });
  return { reportError };
}
