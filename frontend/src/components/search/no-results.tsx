import type { Criteria } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlternatives } from '../../fetch/search';
import { t } from '../../locales';
import { useSearchStore } from '../../stores/search';
import { space } from '../../styles';
import { EmptyState, ListRow, SectionPanel, Tag } from '../ui';
import { describeAlternative } from './alternative-text';
import { SaveSearchOffer } from './save-search-button';
import { toTotalOptions } from './search-text';

export function NoResults({ criteria }: { criteria: Criteria }): ReactNode {
  const { rentPeriod, setCriteria } = useSearchStore();
  const { data: alternatives = [] } = useAlternatives(criteria);
  const hasAlternatives = alternatives.length > 0;

  return (
    <View style={styles.content}>
      <EmptyState
        icon="home-search-outline"
        title={t('search.none.title')}
        message={t(
          hasAlternatives ? 'search.none.hint' : 'search.none.noAlternatives',
        )}
      />
      {hasAlternatives && (
        <SectionPanel style={styles.alternatives}>
          {alternatives.map((alternative, index) => (
            <ListRow
              key={index}
              title={describeAlternative({ alternative, criteria, rentPeriod })}
              trailing={
                <View>
                  <Tag
                    tone="accent"
                    label={t('search.total', toTotalOptions(alternative.total))}
                  />
                </View>
              }
              onPress={() => setCriteria(alternative.criteria)}
            />
          ))}
        </SectionPanel>
      )}
      <SaveSearchOffer criteria={criteria} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg },
  alternatives: { gap: 0, paddingVertical: space.xs },
});
