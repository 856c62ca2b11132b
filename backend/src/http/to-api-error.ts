import { ApiError, notFound } from '../api-error.ts';
import { MAX_JSON_BYTES } from '../limits.ts';
import { logger } from '../logger.ts';

type Failure = {
  code?: unknown;
  message?: unknown;
  cause?: unknown;
  /** Nest and Fastify name it differently. */
  status?: unknown;
  statusCode?: unknown;
};

/** Network faults, then PostgreSQL's classes for lost connections, shutdown and overload. */
const DATABASE_AWAY_CODE =
  /^(ECONN(REFUSED|RESET|ABORTED)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08(?!P01)...|57P0[1-5]|53[23]00|55000|25006)$/;
/** The pg driver gives these no code. */
const DATABASE_AWAY_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client (has encountered a connection error|was closed)|The database is not open)/;
const DISK_FULL_CODE = /^(ENOSPC|EDQUOT|EFBIG|53100)$/;
/** A deadlock or a clash of transactions: nothing was stored, and a second try will do. */
const CLASH_CODE = /^(40001|40P01)$/;

function listCauses(error: unknown): Failure[] {
  const causes: Failure[] = [];
  let cause = error;
  while (typeof cause === 'object' && cause && !causes.includes(cause)) {
    causes.push(cause);
    cause = (cause as Failure).cause;
  }
  return causes;
}

function explainOutage(causes: Failure[]): ApiError | undefined {
  function hasCode(pattern: RegExp): boolean {
    return causes.some(({ code }) => pattern.test(String(code)));
  }
  if (hasCode(DISK_FULL_CODE))
    return new ApiError({
      status: 507,
      code: 'storage_full',
      message:
        "Our storage is full, so that wasn't saved. Please try again later.",
    });
  const isAway =
    hasCode(DATABASE_AWAY_CODE) ||
    hasCode(CLASH_CODE) ||
    causes.some(({ message }) => DATABASE_AWAY_MESSAGE.test(String(message)));
  if (!isAway) return undefined;
  return new ApiError({
    status: 503,
    code: 'unavailable',
    message: 'The service is unavailable just now. Try again in a moment.',
    retryAfterSeconds: 2,
  });
}

/** What the framework refuses before a route runs. Its own wording can echo the request. */
function explainRefusal({ status, statusCode, message }: Failure = {}):
  ApiError | undefined {
  const refusal = Number(statusCode ?? status);
  if (!(refusal >= 400 && refusal < 500)) return undefined;
  if (refusal === 404) return notFound();
  if (refusal === 413)
    return new ApiError({
      status: 413,
      code: 'too_large',
      message: `That is too large. JSON may be up to ${MAX_JSON_BYTES / 1024} kB, and an upload is one photo of up to 10 MB.`,
    });
  if (refusal === 431)
    return new ApiError({
      status: 431,
      code: 'too_large',
      message: 'The URL and headers together may be up to 16 kB.',
    });
  if (refusal === 415 || refusal === 406)
    return new ApiError({
      status: 415,
      code: 'unsupported_media_type',
      message: 'Send JSON as application/json, or a photo as a multipart form.',
    });
  return new ApiError({
    status: refusal,
    code: 'bad_request',
    message: /JSON/i.test(String(message))
      ? 'The request body is not valid JSON.'
      : "We couldn't read that request.",
  });
}

/** Turns anything thrown into what the caller is told, and logs it if the fault is ours. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const causes = listCauses(error);
  const refusal = explainRefusal(causes[0]);
  if (refusal) return refusal;
  const outage = explainOutage(causes);
  if (outage) {
    // Every request fails alike, so a stack for each would only flood the log.
    logger.error({ cause: causes.at(-1)?.code }, outage.body.code);
    return outage;
  }
  logger.error({ error }, 'request failed');
  return new ApiError({
    status: 500,
    code: 'internal_error',
    message: 'Something went wrong on our side. Please try again.',
  });
}
