import type { ApiErrorBody } from '@flatshare/contract';

/** A refusal whose message is fit to show to the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ApiErrorBody;
  readonly retryAfterSeconds: number | undefined;

  constructor({
    status,
    retryAfterSeconds,
    ...body
  }: ApiErrorBody & { status: number; retryAfterSeconds?: number }) {
    super(body.message);
    this.status = status;
    this.body = body;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** One answer for what is missing and what is someone else's. */
export function notFound(message = "We couldn't find that."): ApiError {
  return new ApiError({ status: 404, code: 'not_found', message });
}

export function notSignedIn(): ApiError {
  return new ApiError({
    status: 401,
    code: 'unauthorized',
    message: 'Please sign in.',
  });
}

type InputIssue = {
  message: string;
  path?: readonly (PropertyKey | { key: PropertyKey })[];
};

/** Keeps the first problem of each top-level field. */
export function invalidInput(issues: readonly InputIssue[]): ApiError {
  const fields = new Map<string, string>();
  for (const { path: [head] = [], message } of issues) {
    if (head === undefined) continue;
    const name = String(typeof head === 'object' ? head.key : head);
    if (!fields.has(name)) fields.set(name, message);
  }
  return new ApiError({
    status: 400,
    code: 'invalid_input',
    message: issues[0]?.message ?? 'That request is not valid.',
    fields: fields.size > 0 ? Object.fromEntries(fields) : undefined,
  });
}
