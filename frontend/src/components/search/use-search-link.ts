import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import type { ScreenProps } from '../../route-params';
import { useSearchStore } from '../../stores/search';
import { parseLinkParams, toLinkParams, toLinkQuery } from './search-link';

/** Opens the search in a link, and then keeps the route, and so the browser's address, in step with it. */
export function useSearchLink({
  route: { params },
  navigation,
}: ScreenProps<'Search'>): { isDamaged: boolean; dismissDamage: () => void } {
  const isFocused = useIsFocused();
  const query = useSearchStore((search) => toLinkQuery(toLinkParams(search)));
  const writtenQuery = useRef('');
  const [isDamaged, setIsDamaged] = useState(false);
  if (!isDamaged && params && !parseLinkParams(params)) setIsDamaged(true);

  useLayoutEffect(() => {
    const linkedQuery = toLinkQuery(params ?? {});
    if (!params || ['', writtenQuery.current].includes(linkedQuery)) return;
    const linked = parseLinkParams(params);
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

  return { isDamaged, dismissDamage: () => setIsDamaged(false) };
}
