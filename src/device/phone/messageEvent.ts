// partysocket copies each socket message into a MessageEvent, which React Native does not expose.

declare const Event: new (type: string) => object;

class MessageEvent extends Event {
  readonly data: unknown;

  constructor(type: string, init: { data?: unknown } = {}) {
    super(type);
    this.data = init.data ?? null;
  }
}

Object.assign(globalThis, { MessageEvent });

export {};
