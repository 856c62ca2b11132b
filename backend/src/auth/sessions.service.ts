import { isRunning } from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { notSignedIn } from '../api-error.ts';
import { Clock } from '../clock.ts';
import { dbFindSessionUser, dbInsertSession } from '../db/functions/sign-in.ts';
import type { Viewer } from './viewer.ts';

type Claims = { sid: string };

/** A token names a session row, so deleting the row ends the token on every server. */
@Injectable()
export class SessionsService {
  constructor(
    private readonly jwt: JwtService,
    private readonly clock: Clock,
  ) {}

  /** Returns the token. */
  async start(userId: string): Promise<string> {
    const sid = await dbInsertSession({ userId, now: this.clock.now() });
    return this.jwt.sign<Claims>({ sid });
  }

  /** Throws a 401 unless the token is ours and its session still runs. */
  async identify(token: string): Promise<Viewer> {
    return this.resume(this.readSessionId(token));
  }

  async resume(sessionId: string): Promise<Viewer> {
    const user = await dbFindSessionUser(sessionId);
    if (!user) throw notSignedIn();
    return {
      id: user.id,
      sessionId,
      isPremium: isRunning({ until: user.premiumUntil, now: this.clock.now() }),
    };
  }

  private readSessionId(token: string): string {
    try {
      return this.jwt.verify<Claims>(token).sid;
    } catch {
      throw notSignedIn();
    }
  }
}
