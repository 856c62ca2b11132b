import { Injectable } from '@nestjs/common';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { Env } from '../env.ts';
import { USERS_PER_ADDRESS } from '../limits.ts';
import { tooMany } from '../rate-limiter.ts';

function createCounter(perMinute: number): RateLimiterMemory | undefined {
  if (perMinute === 0) return undefined;
  return new RateLimiterMemory({ points: perMinute, duration: 60 });
}

function refuse({ msBeforeNext }: RateLimiterRes): never {
  throw tooMany({ noun: 'requests', waitMs: msBeforeNext });
}

/** The limit on all requests. It is counted in this server's memory, so a search pays no query for it. */
@Injectable()
export class RequestThrottle {
  private readonly users: RateLimiterMemory | undefined;
  private readonly addresses: RateLimiterMemory | undefined;

  constructor({ requestsPerMinute }: Env) {
    this.users = createCounter(requestsPerMinute);
    this.addresses = createCounter(requestsPerMinute * USERS_PER_ADDRESS);
  }

  async countForUser(userId: string): Promise<void> {
    await this.users?.consume(userId).catch(refuse);
  }

  async countForAddress(address: string): Promise<void> {
    await this.addresses?.consume(address).catch(refuse);
  }
}
