import type { Notice, Notices } from '@flatshare/contract';
import type { PushNotification } from '../device/push-service';
import { t } from '../locales';
import { adKeys } from './ads';
import { api } from './client';
import { queryClient } from './query-client';
import { savedSearchKeys } from './saved-searches';

function toNotification({
  kind,
  subjectId,
  subjectLabel,
  count,
}: Notice): PushNotification {
  return {
    title: t(`messages.notice.${kind}.title`, { count }),
    body: t(`messages.notice.${kind}.body`, { subject: subjectLabel }),
    target: {
      kind: kind === 'saved_search_match' ? 'saved_search' : 'own_ad',
      id: subjectId,
    },
  };
}

type Notify = (notification: PushNotification) => Promise<void>;

async function showWaitingNotices(notify: Notify): Promise<void> {
  const { notices } = (await api.get<Notices>('notices')).data;
  if (notices.length === 0) return;
  void queryClient.invalidateQueries({ queryKey: savedSearchKeys.all });
  void queryClient.invalidateQueries({ queryKey: adKeys.mine });
  for (const notice of notices) await notify(toNotification(notice));
  await api.post('notices/shown', { ids: notices.map(({ id }) => id) });
}

let lastRun = Promise.resolve();

/** Runs one at a time, so that no notice shows twice. After a failure they wait on the server. */
export function catchUpOnNotices(notify: Notify): Promise<void> {
  lastRun = lastRun
    .then(() => showWaitingNotices(notify))
    .catch(() => undefined);
  return lastRun;
}
