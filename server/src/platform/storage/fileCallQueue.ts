import { open, type FileHandle } from 'node:fs/promises';
import { clearTimeout, setTimeout } from 'node:timers';
import { noop, Semaphore } from 'es-toolkit';
import { StorageUnavailableError } from './storage';

// A hung call cannot be cancelled, and blocks one of libuv's threads until the mount answers.
// One thread stays free for DNS, crypto and compression, which every request needs.
const MAX_RUNNING_CALLS = Math.max(
  1,
  (Number(process.env.UV_THREADPOOL_SIZE) || 4) - 1,
);

/** Gives a deadline to file system calls on a directory that may be a hung network mount. */
export class FileCallQueue {
  private readonly semaphore = new Semaphore(MAX_RUNNING_CALLS);
  private readonly overdueCalls = new Set<Promise<unknown>>();

  constructor(private readonly timeoutMs: number) {}

  /** A call that had started by its deadline may still take effect, and then calls `onLateResult`. */
  async runCall<Result>(
    call: () => Promise<Result>,
    onLateResult: (result: Result) => void = noop,
  ): Promise<Result> {
    if (this.overdueCalls.size >= MAX_RUNNING_CALLS) {
      throw this.createTimeoutError();
    }
    const result: Promise<Result> = this.enqueueCall(() =>
      this.overdueCalls.has(result)
        ? Promise.reject(this.createTimeoutError())
        : call(),
    );
    try {
      return await this.waitUntilDeadline(result);
    } catch (error) {
      result.then(onLateResult, noop);
      throw error;
    }
  }

  /** Runs `call` however long the mount hangs, and ignores its outcome. */
  scheduleCleanup(call: () => Promise<void>): void {
    this.enqueueCall(call).catch(noop);
  }

  openFile(path: string, flags: string): Promise<FileHandle> {
    return this.runCall(
      () => open(path, flags),
      file => this.scheduleCleanup(() => file.close()),
    );
  }

  async runWithFile(
    path: string,
    flags: string,
    task: (file: FileHandle) => Promise<void>,
  ): Promise<void> {
    const file = await this.openFile(path, flags);
    try {
      await task(file);
      await this.runCall(() => file.close());
    } catch (error) {
      this.scheduleCleanup(() => file.close());
      throw error;
    }
  }

  private async enqueueCall<Result>(
    call: () => Promise<Result>,
  ): Promise<Result> {
    await this.semaphore.acquire();
    try {
      return await call();
    } finally {
      this.semaphore.release();
    }
  }

  private waitUntilDeadline<Result>(result: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        this.overdueCalls.add(result);
        reject(this.createTimeoutError());
      }, this.timeoutMs);
      result.then(resolve, reject).then(() => {
        clearTimeout(timer);
        this.overdueCalls.delete(result);
      });
    });
  }

  private createTimeoutError(): Error {
    return new StorageUnavailableError(
      `The storage directory has not answered for ${this.timeoutMs} ms`,
    );
  }
}
