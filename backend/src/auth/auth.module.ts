import { createSecretKey } from 'node:crypto';
import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { Env } from '../env.ts';
import { SESSION_DAYS } from '../limits.ts';
import { Mailer } from '../mail/mailer.ts';
import { AuthController } from './auth.controller.ts';
import { AuthGuard } from './auth.guard.ts';
import { RequestThrottle } from './request-throttle.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';

@Global()
@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [Env],
      useFactory: (env: Env) => ({
        // A string would be turned into a key again on every request.
        secret: createSecretKey(Buffer.from(env.jwtSecret)),
        signOptions: { algorithm: 'HS256', expiresIn: `${SESSION_DAYS}d` },
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  controllers: [AuthController],
  providers: [
    Mailer,
    RequestThrottle,
    SessionsService,
    SignInService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [RequestThrottle, SessionsService],
})
export class AuthModule {}
