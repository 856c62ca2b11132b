import type { LoggerService } from '@nestjs/common';
import { destination, pino } from 'pino';

type LoggedError = {
  name: string;
  code?: unknown;
  message?: string;
  frames?: string[];
  cause?: LoggedError;
};

const MAX_CAUSE_DEPTH = 4;

/** Database and mail errors quote what they were given, so their wording stays out of the log. */
function mayQuotePersonalData(error: object): boolean {
  return ['params', 'severity', 'response', 'rejected'].some(
    (field) => field in error,
  );
}

export function describeError(error: unknown, depth = 0): LoggedError {
  if (typeof error !== 'object' || error === null)
    return { name: typeof error };
  const { message, stack, cause, code } = error as NodeJS.ErrnoException;
  return {
    name: error.constructor?.name,
    code,
    message: mayQuotePersonalData(error) ? undefined : message,
    frames: stack
      ?.replace(message, '')
      .split('\n')
      .slice(1)
      .map((frame) => frame.trim()),
    cause:
      cause && depth < MAX_CAUSE_DEPTH
        ? describeError(cause, depth + 1)
        : undefined,
  };
}

/** JSON lines. Pass errors as `{ error }`, and never an address, URL, token, code or message. */
export const logger = pino(
  {
    level: 'warn',
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    serializers: { error: (error) => describeError(error) },
  },
  destination({ sync: false }),
);

/** Nest's own faults, such as a failed scheduled job. Its account of each start is dropped. */
export const nestLogger: LoggerService = {
  log() {},
  warn: (message: unknown) => logger.warn(String(message)),
  // Nest follows a message with its stack, which may quote a query's values.
  error: (problem: unknown) =>
    typeof problem === 'string'
      ? logger.error(problem.split('\n', 1)[0])
      : logger.error({ error: problem }, 'unhandled failure'),
};
