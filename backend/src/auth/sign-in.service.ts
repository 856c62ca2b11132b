import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { CodeRequest, TokenRequest } from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { ApiError } from '../api-error.ts';
import { Clock } from '../clock.ts';
import { dbFindOrCreateProfile } from '../db/functions/profiles.ts';
import {
  dbDeleteSignInCode,
  dbStoreSignInCode,
  dbTakeSignInTry,
} from '../db/functions/sign-in.ts';
import { inTransaction } from '../db/index.ts';
import { Env } from '../env.ts';
import { SIGN_IN_CODE_MINUTES, SIGN_IN_CODE_TRIES } from '../limits.ts';
import { Mailer } from '../mail/mailer.ts';
import { RateLimiter } from '../rate-limiter.ts';
import { SessionsService } from './sessions.service.ts';

const WRONG_CODE =
  "That code isn't right, or has expired. Check it, or ask for a new one.";

type FromAddress = { networkAddress: string };

@Injectable()
export class SignInService {
  constructor(
    private readonly env: Env,
    private readonly clock: Clock,
    private readonly limiter: RateLimiter,
    private readonly mailer: Mailer,
    private readonly sessions: SessionsService,
  ) {}

  async sendCode({
    email,
    networkAddress,
  }: CodeRequest & FromAddress): Promise<void> {
    await this.limiter.consume({
      limit: 'codesForAddress',
      subject: networkAddress,
    });
    await this.limiter.consume({ limit: 'codesForEmail', subject: email });
    await this.limiter.consume({ limit: 'dailyCodesForEmail', subject: email });

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await dbStoreSignInCode({
      email,
      codeHash: this.hashCode({ email, code }),
      expiresAt: addMinutes(this.clock.now(), SIGN_IN_CODE_MINUTES),
    });
    await this.mailer.send({
      to: email,
      subject: 'Your Flatshare Finding sign-in code',
      text: [
        `Your sign-in code is ${code}`,
        '',
        `It works once, for the next ${SIGN_IN_CODE_MINUTES} minutes.`,
        "If you didn't ask for it, you can ignore this e-mail.",
      ].join('\n'),
    });
  }

  /** Returns a token, and makes the account on a first sign-in. */
  async redeemCode({
    email,
    code,
    networkAddress,
  }: TokenRequest & FromAddress): Promise<string> {
    await this.limiter.consume({
      limit: 'triesForAddress',
      subject: networkAddress,
    });
    const now = this.clock.now();
    // A wrong code returns, and is refused below, so that the spent try is committed.
    const token = await inTransaction(async () => {
      const codeHash = await dbTakeSignInTry({
        email,
        maxTries: SIGN_IN_CODE_TRIES,
        now,
      });
      if (!codeHash || !this.matches({ email, code, codeHash })) return;
      await dbDeleteSignInCode(email);
      const profile = await dbFindOrCreateProfile({ email, now });
      return this.sessions.start(profile.id);
    });
    if (token) return token;
    throw new ApiError({
      status: 400,
      code: 'invalid_code',
      message: WRONG_CODE,
      fields: { code: WRONG_CODE },
    });
  }

  private matches({
    codeHash,
    ...attempt
  }: TokenRequest & { codeHash: string }): boolean {
    return timingSafeEqual(
      Buffer.from(codeHash),
      Buffer.from(this.hashCode(attempt)),
    );
  }

  /** Keyed, since a plain hash of six digits is reversed in a moment. */
  private hashCode({ email, code }: TokenRequest): string {
    return createHmac('sha256', this.env.jwtSecret)
      .update(`code ${email} ${code}`)
      .digest('hex');
  }
}
