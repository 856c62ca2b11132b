import type { AdDetail } from '@flatshare/contract';
import { useAdDetail } from '../../fetch/ads';
import type { Editor } from './editor-context';

/** Only the server knows the public point, so there is none until it has this postcode. */
export function useLocatedAd({
  draft,
  reading,
}: Pick<Editor, 'draft' | 'reading'>): AdDetail | undefined {
  const stored = useAdDetail(draft.server ? draft.id : undefined).data;
  return stored?.postcode === reading.fields.postcode ? stored : undefined;
}
