import { isRunning } from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { LRUCache } from 'lru-cache';
import { notSignedIn } from '../api-error.ts';
import { Clock } from '../clock.ts';
import {
  dbFindSessionSearcher,
  dbFindSessionUser,
  dbInsertSession,
  type SessionUser,
} from '../db/functions/sign-in.ts';
import type { Searcher, Viewer } from './viewer.ts';

type Claims = { sid: string };
/** `exp` is in seconds. */
type SignedClaims = Claims & { exp: number };

const MOST_TOKENS_KEPT = 20_000;

/** A token names a session row, so deleting the row ends the token on every server. */
@Injectable()
export class SessionsService {
  /** Spares checking a signature twice. The expiry and the session are still checked every time. */
  private readonly verified = new LRUCache<string, SignedClaims>({
    max: MOST_TOKENS_KEPT,
    memoMethod: (token) => this.verify(token),
  });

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

  async identifySearcher(token: string): Promise<Searcher> {
    const user = await dbFindSessionSearcher(this.readSessionId(token));
    if (!user) throw notSignedIn();
    const { changeNumber, unwantedIds } = user;
    return Object.assign(this.toViewer(user), { changeNumber, unwantedIds });
  }

  async resume(sessionId: string): Promise<Viewer> {
    const user = await dbFindSessionUser(sessionId);
    if (!user) throw notSignedIn();
    return this.toViewer(user);
  }

  private toViewer({ id, sessionId, premiumUntil }: SessionUser): Viewer {
    const isPremium = isRunning({ until: premiumUntil, now: this.clock.now() });
    return { id, sessionId, isPremium };
  }

  private readSessionId(token: string): string {
    const { sid, exp } = this.verified.memo(token);
    if (Date.now() >= exp * 1000) throw notSignedIn();
    return sid;
  }

  private verify(token: string): SignedClaims {
    try {
      return this.jwt.verify<SignedClaims>(token);
    } catch {
      throw notSignedIn();
    }
  }
}
