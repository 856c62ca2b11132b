import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { t } from '../../locales';
import type { ScreenProps } from '../../route-params';
import { useSearchStore } from '../../stores/search';
import { showToast } from '../../utils/toast';
import { parseLinkParams, toLinkParams, toLinkQuery } from './search-link';

/** Opens the search in a link, and then keeps the route, and so the browser's address, in step with it. */
export function useSearchLink({
  route: { params },
  navigation,
}: ScreenProps<'Search'>): void {
  const isFocused = useIsFocused();
  const query = useSearchStore((search) => toLinkQuery(toLinkParams(search)));
  const writtenQuery = useRef('');

  useLayoutEffect(() => {
    const linkedQuery = toLinkQuery(params ?? {});
    if (!params || ['', writtenQuery.current].includes(linkedQuery)) return;
    const linked = parseLinkParams(params);
    if (!linked) showToast({ message: t('search.link.damaged') });
    useSearchStore.getState().startSearch(linked ?? { criteria: {} });
  }, [params]);

  useLayoutEffect(() => {
    if (!isFocused) return;
    const current = toLinkParams(useSearchStore.getState());
    writtenQuery.current = toLinkQuery(current);
    if (writtenQuery.current !== toLinkQuery(params ?? {})) {
      navigation.replaceParams(current);
    }
  }, [query, params, isFocused, navigation]);
}
