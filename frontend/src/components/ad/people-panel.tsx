import type { AdDetail } from '@flatshare/contract';
import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { useProfile } from '../../fetch/profile';
import { t } from '../../locales';
import { radius, space, useAppTheme } from '../../styles';
import { findHouseholdFit } from '../../utils/household-fit';
import { describePerson } from '../account/person-text';
import { Avatar, SectionPanel } from '../ui';
import { FactGrid, IconLine, MutedText, TwoColumns } from './ad-parts';
import { listPeopleFacts } from './ad-text';

const WELCOMES = ['couples', 'students', 'pets', 'smokers'] as const;

function Advertiser({ ad }: { ad: AdDetail }): ReactNode {
  const { advertiser, advertiserType } = ad;
  const role = advertiserType
    ? t(`labels.advertiserType.${advertiserType}`)
    : t('ad.people.advertiser');
  const date = format(advertiser.createdAt, 'MMM yyyy');
  return (
    <>
      <View style={styles.advertiser}>
        <Avatar
          name={advertiser.displayName}
          photoUrl={advertiser.photoUrl}
          size={56}
        />
        <View style={styles.fill}>
          <Text variant="titleMedium">{advertiser.displayName}</Text>
          <MutedText>{t('ad.people.memberSince', { role, date })}</MutedText>
          <MutedText>{describePerson(advertiser)}</MutedText>
        </View>
      </View>
      {advertiser.about ? (
        <Text variant="bodyMedium">{advertiser.about}</Text>
      ) : null}
    </>
  );
}

function HouseholdFit({ ad }: { ad: AdDetail }): ReactNode {
  const { colors } = useAppTheme();
  const viewer = useProfile().data;
  const points = viewer && !ad.isOwn ? findHouseholdFit({ ad, viewer }) : [];
  if (points.length === 0) return null;
  return (
    <View style={[styles.fit, { backgroundColor: colors.card }]}>
      <Text variant="titleSmall">{t('ad.fit.title')}</Text>
      {points.map(({ kind, isMatch }) => (
        <IconLine
          key={kind}
          icon={isMatch ? 'check-circle' : 'information-outline'}
          color={isMatch ? colors.success : colors.warning}
        >
          {t(`ad.fit.${kind}`)}
        </IconLine>
      ))}
    </View>
  );
}

export function PeoplePanel({ ad }: { ad: AdDetail }): ReactNode {
  const { colors } = useAppTheme();
  const facts = listPeopleFacts(ad);
  const stated = WELCOMES.filter((who) => ad[`${who}Welcome`] !== null);
  return (
    <SectionPanel icon="account-group-outline" title={t('ad.people.title')}>
      <Advertiser ad={ad} />
      {facts.length > 0 && <Divider />}
      <FactGrid facts={facts} />
      {ad.householdNotes ? (
        <Text
          variant="bodyMedium"
          style={[styles.notes, { borderColor: colors.accent }]}
        >
          {ad.householdNotes}
        </Text>
      ) : null}
      {stated.length > 0 && <Divider />}
      <TwoColumns>
        {stated.map((who) => {
          const isWelcome = ad[`${who}Welcome`];
          const label = t(`labels.welcome.${who}`);
          return (
            <IconLine
              key={who}
              icon={isWelcome ? 'check' : 'close'}
              color={isWelcome ? colors.success : undefined}
            >
              {isWelcome
                ? t('ad.people.isWelcome', { who: label })
                : t('ad.people.isUnwelcome', { who: label.toLowerCase() })}
            </IconLine>
          );
        })}
      </TwoColumns>
      <HouseholdFit ad={ad} />
    </SectionPanel>
  );
}

const styles = StyleSheet.create({
  advertiser: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  notes: { paddingLeft: space.md, borderLeftWidth: 3 },
  fit: { gap: space.sm, padding: space.md, borderRadius: radius.panel },
});
