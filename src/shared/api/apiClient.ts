import axios, { type AxiosInstance } from 'axios';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  findProtocolMismatch,
  PROTOCOL,
  PROTOCOL_HEADER,
  PROTOCOL_MISMATCH_MESSAGES,
  PROTOCOL_MISMATCH_STATUS,
} from '../../../domain/protocol';
import { healthSchema } from '../../../domain/schemas/health';
import { i18n } from '../../i18n';
import { BandwidthMeter } from './bandwidthMeter';
import { RequestError, toRequestError } from './requestError';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface Credentials {
  getToken(): string;
  /** Replaces `rejectedToken`, or rejects: with status 401 if the session or visit is over. */
  renewToken(rejectedToken: string): Promise<void>;
}

interface RequestOptions {
  body?: unknown;
  params?: Record<string, string | number | boolean | undefined>;
  signal?: AbortSignal;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export function validateReply<Schema extends z.ZodType>(
  data: unknown,
  replySchema: Schema,
): z.infer<Schema> {
  const reply = replySchema.safeParse(data);
  if (!reply.success) {
    throw new RequestError(
      null,
      'invalid_reply',
      i18n.t('errors.invalidReply'),
    );
  }
  return reply.data;
}

/** One server, as one viewer. Every reply is checked against a schema. */
export class ApiClient {
  /** Follows the outcome of the latest request. */
  readonly connectivity = createStore(() => ({ isOnline: true }));
  readonly bandwidth = new BandwidthMeter();
  readonly http: AxiosInstance;

  constructor(
    readonly serverUrl: string,
    readonly credentials?: Credentials,
  ) {
    this.http = axios.create({
      baseURL: serverUrl,
      timeout: REQUEST_TIMEOUT_MS,
      headers: { [PROTOCOL_HEADER]: String(PROTOCOL) },
      transitional: { clarifyTimeoutError: true },
    });
  }

  async request<Schema extends z.ZodType>(
    method: Method,
    path: string,
    replySchema: Schema,
    options: RequestOptions = {},
  ): Promise<z.infer<Schema>> {
    const data = await this.runWithToken(token =>
      this.sendOnce(method, path, options, token),
    );
    try {
      return validateReply(data, replySchema);
    } catch (error) {
      // A server of protocol 1 ignores PROTOCOL_HEADER, and answers in its own shapes.
      await this.checkProtocol();
      throw error;
    }
  }

  /** Rejects unless the server is reachable and speaks this app's protocol. */
  async checkProtocol(): Promise<void> {
    const data = await this.sendOnce('GET', '/health', {}, undefined);
    const { protocol } = validateReply(data, healthSchema);
    const mismatch = findProtocolMismatch(PROTOCOL, protocol);
    if (mismatch) {
      throw new RequestError(
        PROTOCOL_MISMATCH_STATUS,
        mismatch,
        PROTOCOL_MISMATCH_MESSAGES[mismatch],
      );
    }
  }

  /** Runs `send`; if it throws a 401 `RequestError`, renews the token and runs it once more. */
  async runWithToken<Result>(
    send: (token: string | undefined) => Promise<Result>,
  ): Promise<Result> {
    if (!this.credentials) {
      return send(undefined);
    }
    const token = this.credentials.getToken();
    try {
      return await send(token);
    } catch (error) {
      if (toRequestError(error).status !== 401) {
        throw error;
      }
      await this.credentials.renewToken(token);
      return send(this.credentials.getToken());
    }
  }

  setOnline(isOnline: boolean): void {
    if (this.connectivity.getState().isOnline !== isOnline) {
      this.connectivity.setState({ isOnline });
    }
  }

  private async sendOnce(
    method: Method,
    url: string,
    { body, params, signal }: RequestOptions,
    token: string | undefined,
  ): Promise<unknown> {
    try {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const response = await this.http.request({
        method,
        url,
        data: body,
        params,
        signal,
        headers,
      });
      this.setOnline(true);
      return response.data;
    } catch (cause) {
      const error = toRequestError(cause);
      if (error.isUnreachable || error.status !== null) {
        this.setOnline(!error.isUnreachable);
      }
      throw error;
    }
  }
}
