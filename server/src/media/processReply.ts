import { PreviewError, type PreviewErrorReason } from './previewErrors';

/** Carries a result or a PreviewError from a child process to the worker. */
type ProcessReply<Result> =
  { result: Result } | { reason: PreviewErrorReason; message: string };

export async function printReply<Result>(task: Promise<Result>): Promise<void> {
  const reply = await task.then(
    result => ({ result }),
    (error): ProcessReply<Result> => {
      if (error instanceof PreviewError) {
        return { reason: error.reason, message: error.message };
      }
      throw error;
    },
  );
  console.log(JSON.stringify(reply));
}

export function unwrapReply<Result>(reply: ProcessReply<Result>): Result {
  if ('reason' in reply) {
    throw new PreviewError(reply.reason, reply.message);
  }
  return reply.result;
}
