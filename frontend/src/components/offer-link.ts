import { shareLink } from '../device/share';
import { toServerUrl } from '../fetch/client';
import { t } from '../locales';
import { showToast } from '../utils/toast';

/** Shares a link to a page of the app, and says so if it was only copied, or failed. */
export async function offerLink({
  title,
  path,
}: {
  title: string;
  path: string;
}): Promise<void> {
  try {
    const outcome = await shareLink({ title, url: toServerUrl(path) });
    if (outcome === 'copied') showToast({ message: t('search.link.copied') });
  } catch {
    showToast({ message: t('search.link.failed') });
  }
}
