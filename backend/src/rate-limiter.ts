import { createHmac } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMinutes, formatDistanceStrict } from 'date-fns';
import { ApiError } from './api-error.ts';
import { Clock } from './clock.ts';
import { dbCountAttempt } from './db/functions/rate-limits.ts';
import { Env } from './env.ts';
import { RATE_LIMITS, type RateLimitName } from './limits.ts';

export function tooMany({
  noun,
  waitMs,
}: {
  noun: string;
  waitMs: number;
}): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = formatDistanceStrict(retryAfterSeconds * 1000, 0, {
    roundingMethod: 'ceil',
  });
  return new ApiError({
    status: 429,
    code: 'rate_limited',
    message: `Too many ${noun}. Try again in ${wait}.`,
    retryAfterSeconds,
  });
}

@Injectable()
export class RateLimiter {
  constructor(
    private readonly env: Env,
    private readonly clock: Clock,
  ) {}

  /** Counts one use, or throws a 429. Call it before the action's transaction, or a rollback undoes the count. */
  async consume({
    limit,
    subject,
  }: {
    limit: RateLimitName;
    /** A user id, or an e-mail or network address. Only its keyed hash is stored. */
    subject: string;
  }): Promise<void> {
    const { max, windowMinutes, noun } = RATE_LIMITS[limit];
    const now = this.clock.now();
    const { count, resetsAt } = await dbCountAttempt({
      key: createHmac('sha256', this.env.jwtSecret)
        .update(`limit ${limit} ${subject}`)
        .digest('base64url'),
      now,
      resetsAt: addMinutes(now, windowMinutes),
    });
    if (count > max)
      throw tooMany({ noun, waitMs: resetsAt.getTime() - now.getTime() });
  }
}
