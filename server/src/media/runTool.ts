import { availableParallelism } from 'node:os';
import { execa } from 'execa';
import { PreviewError } from './previewErrors';
import { ToolScheduler } from './toolScheduler';

const MEMORY_LIMIT_KIB = 8 * 1024 * 1024;
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
const LOGGED_STDERR_LENGTH = 1000;

// Exit codes that say nothing about the input: not runnable, or ended by SIGINT, SIGKILL or SIGTERM.
const EXTERNAL_EXIT_CODES = [126, 127, 130, 137, 143, 255];
// Nor does a limit on threads, or a package that is missing during an install.
const EXTERNAL_ERROR_PATTERN =
  /Resource temporarily unavailable|MODULE_NOT_FOUND|Could not load the "sharp" module/;
// FFmpeg may exit with 0 after this. Node prints it in lower case.
const DISK_FULL_PATTERN = /No space left on device|Disk quota exceeded/i;

// Runs `nice -n "$@"` under the memory limit, and kills it when stdin closes. The kernel closes
// stdin when the worker dies, so not even a SIGKILL of the worker leaves a transcode running.
// Each line of stdin names a signal for it.
const SUPERVISOR_SCRIPT = `
ulimit -d ${MEMORY_LIMIT_KIB} 2>/dev/null
exec 3<&0
nice -n "$@" & tool=$!
exec 2>/dev/null
{ while read -r name <&3; do kill -$name $tool; done; kill -KILL $tool; } & watcher=$!
wait $tool; status=$?
kill -KILL $watcher; wait
exit $status`;

const scheduler = new ToolScheduler(availableParallelism());

export interface ToolContext {
  /** The tool's working directory, which receives its outputs. */
  scratchDirectory: string;
  timeoutMs: number;
  /** From 0 to 19; a higher value yields more CPU to other work. */
  niceness: number;
  signal: AbortSignal;
}

interface ToolOutput {
  stdout: string;
  stderr: string;
}

/** Runs a decoder as a child process. Throws PreviewError when the input is the likely cause. */
export async function runTool(
  { scratchDirectory, timeoutMs, niceness, signal }: ToolContext,
  command: string,
  args: string[],
  onOutput?: (text: string) => void,
): Promise<ToolOutput> {
  signal.throwIfAborted();
  const subprocess = execa(
    'sh',
    ['-c', SUPERVISOR_SCRIPT, 'sh', String(niceness), command, ...args],
    // execa's `cleanup` re-raises SIGTERM, which would cut a graceful shutdown short.
    {
      cleanup: false,
      cwd: scratchDirectory,
      maxBuffer: MAX_OUTPUT_BYTES,
      reject: false,
    },
  );
  subprocess.stdout.on('data', chunk => onOutput?.(String(chunk)));
  const killTool = (): void => {
    subprocess.stdin.end();
  };
  const unregisterTool = scheduler.registerTool({
    niceness,
    sendSignal: name =>
      subprocess.stdin.writable && subprocess.stdin.write(`${name}\n`),
  });
  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
    killTool();
  }, timeoutMs);
  signal.addEventListener('abort', killTool);
  const { exitCode, stdout, stderr = '' } = await subprocess;
  signal.removeEventListener('abort', killTool);
  clearTimeout(timer);
  unregisterTool();

  signal.throwIfAborted();
  if (hasTimedOut) {
    throw new PreviewError('timeout', `${command} exceeded ${timeoutMs} ms`);
  }
  const isDiskFull = DISK_FULL_PATTERN.test(stderr);
  if (exitCode === 0 && !isDiskFull) {
    return { stdout, stderr };
  }
  const message = `${command} exited with code ${exitCode}: ${stderr.slice(-LOGGED_STDERR_LENGTH)}`;
  const isExternalFailure =
    isDiskFull ||
    exitCode === undefined ||
    EXTERNAL_EXIT_CODES.includes(exitCode) ||
    EXTERNAL_ERROR_PATTERN.test(stderr);
  throw isExternalFailure
    ? new Error(message)
    : new PreviewError('unreadable', message);
}
