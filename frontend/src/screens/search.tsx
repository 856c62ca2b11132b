import type { AdCard } from '@flatshare/contract';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect } from 'react';
import { SearchMap } from '../components/map/search-map';
import { offerLink } from '../components/offer-link';
import { FilterBar } from '../components/search/filter-bar';
import { ResultsBar } from '../components/search/results-bar';
import { ResultsList } from '../components/search/results-list';
import { SaveSearchAction } from '../components/search/save-search-button';
import { toLinkParams, toLinkQuery } from '../components/search/search-link';
import { describeWhere } from '../components/search/search-text';
import { useSearchLink } from '../components/search/use-search-link';
import { WhereButton } from '../components/search/where-button';
import { Callout, IconAction, Screen, TopBar } from '../components/ui';
import { t } from '../locales';
import type { ScreenProps } from '../route-params';
import { recordSearch } from '../stores/recents';
import { useSearchStore } from '../stores/search';

export function SearchScreen(props: ScreenProps<'Search'>): ReactNode {
  const { navigation } = props;
  const { isDamaged, dismissDamage } = useSearchLink(props);
  const isFocused = useIsFocused();
  const { criteria, sort, view, myPlace, newSince } = useSearchStore();
  const request = {
    criteria,
    sort,
    from: sort === 'distance' ? myPlace : null,
  };

  useEffect(() => {
    // On a link's first render, the store is already ahead of these values.
    const isCurrent = criteria === useSearchStore.getState().criteria;
    if (isFocused && isCurrent && Object.keys(criteria).length > 0) {
      recordSearch({ criteria, sort });
    }
  }, [criteria, sort, isFocused]);

  const openAd = useCallback(
    (adId: string) => navigation.navigate('Ad', { adId }),
    [navigation],
  );
  const openCard = useCallback(({ id }: AdCard) => openAd(id), [openAd]);

  function share(): void {
    const query = toLinkQuery(toLinkParams({ criteria, sort, view }));
    void offerLink({
      title: t('search.shareTitle', { place: describeWhere(criteria) }),
      path: `/search?${query}`,
    });
  }

  return (
    <Screen
      header={
        <>
          <TopBar
            actions={
              <>
                <SaveSearchAction criteria={criteria} />
                <IconAction
                  icon="share-variant-outline"
                  label={t('search.share')}
                  onPress={share}
                />
              </>
            }
          >
            <WhereButton
              criteria={criteria}
              onPress={() =>
                navigation.navigate('PlacePicker', { purpose: 'edit-search' })
              }
            />
          </TopBar>
          <FilterBar onOpenFilters={() => navigation.navigate('Filters')} />
          <ResultsBar />
        </>
      }
    >
      {isDamaged && (
        <Callout
          tone="warning"
          message={t('search.link.damaged')}
          action={{ label: t('common.close'), onPress: dismissDamage }}
        />
      )}
      <ResultsList
        key={JSON.stringify(request)}
        request={request}
        isShown={view === 'list'}
        newSince={newSince}
        onOpenAd={openCard}
      />
      {view === 'map' && <SearchMap onOpenAd={openAd} />}
    </Screen>
  );
}
