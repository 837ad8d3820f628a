import { setTimeout as sleep } from 'node:timers/promises';
import axios, { AxiosError } from 'axios';

const MAX_DELAY_MS = 30;
const MAX_FAULTY_UPLOAD_ATTEMPTS = 2;

/** Loses, repeats and delays requests, replies and socket messages with probability `faultRate`. */
export class FaultyNetwork {
  isOffline = false;
  faultRate = 0;
  readonly requestedPaths: string[] = [];
  private readonly uploadAttemptCounts = new Map<string, number>();

  constructor(private readonly random: () => number) {}

  createAdapter(signal: AbortSignal) {
    const sendRequest = axios.getAdapter('http');
    return config => {
      this.requestedPaths.push(config.url);
      return this.transmitRequest(() => sendRequest(config), signal);
    };
  }

  /** Only the first attempts at `url` can fault, since the app gives up on a file that keeps failing. */
  async transmitUpload(url: string, sendRequest, signal: AbortSignal) {
    signal.throwIfAborted();
    const attemptCount =
      (this.uploadAttemptCounts.get(url) ?? 0) + Number(!this.isOffline);
    this.uploadAttemptCounts.set(url, attemptCount);
    return attemptCount <= MAX_FAULTY_UPLOAD_ATTEMPTS
      ? this.transmitRequest(sendRequest, signal)
      : sendRequest();
  }

  wrapSocketClass(SocketClass) {
    const deliverMessage = deliver => this.deliverMessage(deliver);
    return class extends SocketClass {
      emit(eventName, ...parameters) {
        // `ws` throws on an error with no listener, as when a connecting socket is closed.
        if (eventName === 'error' && this.listenerCount('error') === 0) {
          return false;
        }
        const deliver = () => super.emit(eventName, ...parameters);
        return eventName === 'message' ? deliverMessage(deliver) : deliver();
      }
    };
  }

  private async transmitRequest(sendRequest, signal: AbortSignal) {
    await this.passOrFail(signal);
    if (this.shouldFault()) {
      await sendRequest().catch(() => {});
    }
    const response = await sendRequest();
    await this.passOrFail(signal);
    return response;
  }

  private deliverMessage(deliver: () => void) {
    if (this.isOffline) {
      return;
    }
    if (this.shouldFault()) {
      setTimeout(deliver, this.random() * MAX_DELAY_MS);
    }
    if (!this.shouldFault()) {
      deliver();
    }
  }

  private async passOrFail(signal: AbortSignal) {
    if (this.shouldFault()) {
      await sleep(this.random() * MAX_DELAY_MS);
    }
    if (signal.aborted || this.isOffline || this.shouldFault()) {
      throw new AxiosError('Network Error', 'ERR_NETWORK');
    }
  }

  private shouldFault(): boolean {
    return this.random() < this.faultRate;
  }
}
