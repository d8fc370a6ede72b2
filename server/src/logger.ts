import { DrizzleQueryError } from 'drizzle-orm';
import { Logger as WorkerLogger } from 'graphile-worker';
import { pino, stdSerializers, type Logger } from 'pino';
import type { LogLevel } from './settings';

/**
 * Returns a copy of `error` with only its message and stack. Drizzle's errors
 * hold query parameters and pg's hold row values, which must not be logged.
 */
export function scrubError(error: unknown): Error {
  if (error instanceof DrizzleQueryError) {
    return scrubError(error.cause);
  }
  // A failed connection has one error for each address of the host.
  if (error instanceof AggregateError) {
    return scrubError(error.errors[0]);
  }
  if (!(error instanceof Error)) {
    return new Error(`A value of type ${typeof error} was thrown`);
  }
  const cause = error.cause ? `: ${scrubError(error.cause).message}` : '';
  const scrubbed = new Error(error.message + cause);
  scrubbed.stack = error.stack;
  return scrubbed;
}

export function createLogger(level: LogLevel): Logger {
  return pino({
    level,
    serializers: { error: (error) => stdSerializers.err(scrubError(error)) },
  });
}

/** Drops graphile-worker's metadata, which holds job payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    const isProblem = ['error', 'warning'].includes(level);
    logger[isProblem ? 'warn' : 'debug'](message);
  });
}
