import { createLogger, type Logger } from '../../server/src/platform/logging';

/** Prints warnings as plain lines. Other levels are there for their fields, so they stay JSON. */
export function createConsoleLogger(level: string): Logger {
  return createLogger(level, {
    write: line => {
      const { msg, err } = JSON.parse(line);
      console.log(
        level === 'warn'
          ? [msg, err?.stack].filter(Boolean).join(': ')
          : line.trimEnd(),
      );
    },
  });
}
