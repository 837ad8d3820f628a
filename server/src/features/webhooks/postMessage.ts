import http from 'node:http';
import https from 'node:https';
import { useAgent as createFilteringAgent } from 'request-filtering-agent';
import { Webhook as WebhookSigner } from 'standardwebhooks';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { assertAddressAllowed } from './addressRule';
import { formatChatText } from './chatText';
import type { WebhookPayload } from './payload';
import type { WebhookRow } from './tables';

const RESPONSE_TIMEOUT_MS = 10_000;

interface AttemptOutcome {
  /** Null if no response arrived. */
  status: number | null;
  /** Null on success. */
  error: string | null;
}

/** Resolves to the response's status. It follows no redirect, and reads no response body. */
function postBody(
  url: string,
  body: string,
  headers: Record<string, string>,
  allowedHosts: string[],
): Promise<number> {
  // The agent calls `filter` with each address that it is about to connect to.
  const agent = createFilteringAgent(url, {
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    filter: address => {
      assertAddressAllowed(url, address, allowedHosts);
      return true;
    },
  });
  const transport = url.startsWith('https:') ? https : http;
  const signal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS);
  return new Promise((resolve, reject) => {
    transport
      .request(url, { method: 'POST', headers, agent, signal }, response => {
        resolve(response.statusCode ?? 0);
        response.destroy();
      })
      .on('error', reject)
      // A 101 response closes the request with neither a response nor an error.
      .on('close', () => reject(new Error('Request closed with no response')))
      .end(body);
  });
}

function describeStatus(status: number): string | null {
  switch (Math.floor(status / 100)) {
    case 2:
      return null;
    case 3:
      return `The address redirects (${status}). Enter the address that it leads to.`;
    default:
      return `The receiver answered ${status}.`;
  }
}

function describeError(error: unknown): string {
  if (error instanceof HttpError) {
    return error.message;
  }
  const { code = 'no answer' } = error as NodeJS.ErrnoException;
  return code === 'ABORT_ERR'
    ? `No answer within ${RESPONSE_TIMEOUT_MS / 1000} seconds.`
    : `Couldn't reach the address (${code}).`;
}

/** Makes one attempt, signed as Standard Webhooks. `messageId` stays the same across attempts. */
export async function postMessage(
  { settings, clock }: Services,
  { url, secret, format }: WebhookRow,
  messageId: string,
  payload: WebhookPayload,
): Promise<AttemptOutcome> {
  const body = JSON.stringify(
    format === 'text' ? { text: formatChatText(payload) } : payload,
  );
  const now = clock.now();
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'Circletake',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new WebhookSigner(secret).sign(messageId, now, body),
  };
  try {
    const status = await postBody(url, body, headers, settings.WEBHOOK_ALLOW);
    return { status, error: describeStatus(status) };
  } catch (error) {
    return { status: null, error: describeError(error) };
  }
}
