import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

const URL_PATTERN = /\b(https?|smtps?|postgres(ql)?):\/\/\S+/g;
// A scoped package in a stack frame has a slash before its "@".
const EMAIL_PATTERN = /[^\s/<@]{1,64}@[\w.-]+/g;

/** Allow-lists error properties: drivers attach query parameters, addresses and signed URLs. */
function serializeError(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) {
    return { type: typeof cause };
  }
  return {
    type: cause.name,
    code: 'code' in cause ? cause.code : undefined,
    stack: cause.stack
      ?.replace(URL_PATTERN, '[url]')
      .replace(EMAIL_PATTERN, '[email]'),
  };
}

/** Log errors as `{ err }` together with a message; without one pino copies `err.message`. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
