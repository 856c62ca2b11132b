import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { type IconName, Screen, SectionPanel } from '../components/ui';
import { t } from '../locales';

const CREDITS = [
  { name: 'postcodes', icon: 'mailbox-outline' },
  { name: 'northernIreland', icon: 'map-marker-radius-outline' },
  { name: 'places', icon: 'city-variant-outline' },
  { name: 'stations', icon: 'train' },
  { name: 'maps', icon: 'map-outline' },
  { name: 'own', icon: 'playlist-edit' },
  { name: 'type', icon: 'format-font' },
] as const satisfies { name: string; icon: IconName }[];

export function DataSourcesScreen(): ReactNode {
  return (
    <Screen isScrolling title={t('sources.title')}>
      <Text variant="bodyLarge">{t('sources.intro')}</Text>
      {CREDITS.map(({ name, icon }) => (
        <SectionPanel
          key={name}
          icon={icon}
          title={t(`sources.credits.${name}.title`)}
        >
          <Text variant="bodyMedium">{t(`sources.credits.${name}.text`)}</Text>
        </SectionPanel>
      ))}
    </Screen>
  );
}
