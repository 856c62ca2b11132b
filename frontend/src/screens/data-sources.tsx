import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import {
  type IconName,
  Screen,
  SectionPanel,
  showProblem,
  TextButton,
} from '../components/ui';
import { t } from '../locales';
import { space } from '../styles';

const LICENCE_URLS = {
  ogl: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  ccBy: 'https://creativecommons.org/licenses/by/4.0/',
  odbl: 'https://opendatacommons.org/licenses/odbl/1-0/',
  osm: 'https://www.openstreetmap.org/copyright',
};

type Licence = keyof typeof LICENCE_URLS;

const CREDITS = [
  { name: 'postcodes', icon: 'mailbox-outline', licence: 'ogl' },
  { name: 'northernIreland', icon: 'map-marker-radius-outline' },
  { name: 'places', icon: 'city-variant-outline', licence: 'ccBy' },
  { name: 'stations', icon: 'train', licence: 'odbl' },
  { name: 'maps', icon: 'map-outline', licence: 'osm' },
  { name: 'own', icon: 'playlist-edit' },
  { name: 'type', icon: 'format-font' },
] as const satisfies { name: string; icon: IconName; licence?: Licence }[];

function LicenceLink({ licence }: { licence: Licence }): ReactNode {
  return (
    <TextButton
      icon="open-in-new"
      label={t(`sources.licences.${licence}`)}
      onPress={() => Linking.openURL(LICENCE_URLS[licence]).catch(showProblem)}
      style={styles.link}
    />
  );
}

export function DataSourcesScreen(): ReactNode {
  return (
    <Screen isScrolling title={t('sources.title')}>
      <Text variant="bodyLarge">{t('sources.intro')}</Text>
      {CREDITS.map((credit) => (
        <SectionPanel
          key={credit.name}
          icon={credit.icon}
          title={t(`sources.credits.${credit.name}.title`)}
        >
          <Text variant="bodyMedium">
            {t(`sources.credits.${credit.name}.text`)}
          </Text>
          {'licence' in credit && <LicenceLink licence={credit.licence} />}
        </SectionPanel>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    marginVertical: -space.sm,
    paddingHorizontal: 0,
  },
});
