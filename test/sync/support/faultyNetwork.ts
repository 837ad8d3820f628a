import { setTimeout as sleep } from 'node:timers/promises';
import axios, { AxiosError } from 'axios';

const MAX_DELAY_MS = 30;

/** Loses, repeats and delays requests, replies and socket messages with probability `faultRate`. */
export class FaultyNetwork {
  isOffline = false;
  faultRate = 0;
  readonly requestedPaths: string[] = [];

  constructor(private readonly random: () => number) {}

  createAdapter(signal: AbortSignal) {
    const sendRequest = axios.getAdapter('http');
    return async config => {
      this.requestedPaths.push(config.url);
      await this.passOrFail(signal);
      if (this.shouldFault()) {
        await sendRequest(config).catch(() => {});
      }
      const response = await sendRequest(config);
      await this.passOrFail(signal);
      return response;
    };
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
