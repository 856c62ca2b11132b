import type { Created, NewFeedback, NewReport } from '@flatshare/contract';
import Constants from 'expo-constants';
import { api, postPhoto } from './client';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

/** The text is safe once this resolves, so a lost screenshot is reported and not thrown. */
export async function sendFeedback({
  feedback,
  screenshot,
}: {
  feedback: NewFeedback;
  screenshot: string | undefined;
}): Promise<{ isScreenshotLost: boolean }> {
  const { data } = await api.post<Created>('feedback', {
    ...feedback,
    appVersion: APP_VERSION,
  });
  if (!screenshot) return { isScreenshotLost: false };
  return postPhoto({
    path: `feedback/${data.id}/screenshot`,
    uri: screenshot,
  }).then(
    () => ({ isScreenshotLost: false }),
    () => ({ isScreenshotLost: true }),
  );
}

export async function reportAd({
  adId,
  report,
}: {
  adId: string;
  report: NewReport;
}): Promise<void> {
  await api.post(`ads/${encodeURIComponent(adId)}/reports`, report);
}
