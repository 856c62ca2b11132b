import { setTimeout } from 'node:timers/promises';
import type { Notice, NoticeKind } from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import {
  dbGetNoticeToggles,
  dbUpsertNotices,
  type NewNotice,
  type NoticeRow,
  type NoticeToggles,
} from '../db/functions/notices.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';

export type { NewNotice };

/** Keeps a statement well under PostgreSQL's limit on parameters. */
const BATCH_SIZE = 1000;

const NOTICES_PER_SECOND = 500;

const TOGGLE_FOR_KIND = {
  ad_expiring: 'notifyStaleAds',
  ad_paused: 'notifyStaleAds',
  saved_search_match: 'notifySavedSearches',
} satisfies Record<NoticeKind, keyof NoticeToggles>;

export function toNotice(row: NoticeRow): Notice {
  return {
    id: row.id,
    kind: row.kind,
    subjectId: row.subjectId,
    subjectLabel: row.subjectLabel,
    count: row.count,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Notices reach other servers by the same relay as chat, which a job at full speed would swamp. */
export function restAfterNotices(count: number): Promise<void> {
  return setTimeout((count * 1000) / NOTICES_PER_SECOND);
}

/** One upsert cannot touch a row twice. */
function mergeRepeats(notices: NewNotice[]): NewNotice[] {
  const merged = new Map<string, NewNotice>();
  for (const notice of notices) {
    const key = `${notice.userId} ${notice.kind} ${notice.subjectId}`;
    const count = notice.count + (merged.get(key)?.count ?? 0);
    merged.set(key, { ...notice, count });
  }
  return [...merged.values()];
}

@Injectable()
export class NoticesService {
  constructor(
    private readonly clock: Clock,
    private readonly realtime: RealtimeService,
  ) {}

  /** Stores the notices that their users want, adding to any not yet shown, and tells connected apps. */
  async send(notices: NewNotice[]): Promise<void> {
    const merged = mergeRepeats(notices);
    for (let start = 0; start < merged.length; start += BATCH_SIZE)
      await this.sendBatch(merged.slice(start, start + BATCH_SIZE));
  }

  private async sendBatch(notices: NewNotice[]): Promise<void> {
    const toggles = await dbGetNoticeToggles(notices.map((n) => n.userId));
    const togglesByUser = new Map(toggles.map((user) => [user.id, user]));
    const wanted = notices.filter(
      ({ userId, kind }) => togglesByUser.get(userId)?.[TOGGLE_FOR_KIND[kind]],
    );
    if (wanted.length === 0) return;

    const now = this.clock.now();
    for (const row of await dbUpsertNotices({ notices: wanted, now }))
      this.realtime.emit({
        userIds: [row.userId],
        event: 'notice.new',
        payload: toNotice(row),
      });
  }
}
