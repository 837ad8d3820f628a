import type { CrashReporter } from '../../shared/device/device';

export function createCrashReporter(): CrashReporter | undefined {
  return undefined;
}
