import { type DynamicModule, Module } from '@nestjs/common';
import { Clock } from './clock.ts';
import { Env } from './env.ts';
import { HealthController } from './http/health.controller.ts';
import { RateLimiter } from './rate-limiter.ts';

/** What any provider may ask for without importing a module. */
@Module({ controllers: [HealthController] })
export class CoreModule {
  static register({ env, clock }: { env: Env; clock: Clock }): DynamicModule {
    return {
      module: CoreModule,
      global: true,
      providers: [
        { provide: Env, useValue: env },
        { provide: Clock, useValue: clock },
        RateLimiter,
      ],
      exports: [Env, Clock, RateLimiter],
    };
  }
}
