import { type Ad, formatPounds } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { t } from '../../locales';
import { space } from '../../styles';
import { SectionHeading } from '../ui';
import { MutedText } from './ad-parts';
import { RentComparison } from './rent-comparison';

function CostLine({
  label,
  pence,
  isTotal = false,
}: {
  label: string;
  pence: number;
  isTotal?: boolean;
}): ReactNode {
  const variant = isTotal ? 'titleMedium' : 'bodyLarge';
  return (
    <View accessible style={styles.line}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant}>{formatPounds(pence)}</Text>
    </View>
  );
}

function explainBills({ ad, rentPcm }: { ad: Ad; rentPcm: number }): string {
  const { billsIncluded, billsCovered, billsEstimatePcm: estimate } = ad;
  if (billsIncluded) return t('ad.costs.billsAll');
  const bills = billsCovered.map((bill) => t(`labels.bill.${bill}`)).join(', ');
  const included = bills
    ? t('ad.costs.billsSome', { bills })
    : t('ad.costs.billsNone');
  if (!estimate) return included;
  const amounts = {
    estimate: formatPounds(estimate),
    total: formatPounds(rentPcm + estimate),
  };
  return `${included} ${t('ad.costs.billsEstimate', amounts)}`;
}

export function CostsSection({ ad }: { ad: Ad }): ReactNode {
  const { rentPcm, deposit } = ad;
  if (rentPcm === null || deposit === null) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title={t('ad.costs.title')} />
      <View style={styles.lines}>
        <CostLine label={t('ad.costs.firstMonth')} pence={rentPcm} />
        <CostLine label={t('ad.costs.deposit')} pence={deposit} />
        <Divider />
        <CostLine
          isTotal
          label={t('ad.costs.moveIn')}
          pence={rentPcm + deposit}
        />
      </View>
      {ad.billsIncluded !== null && (
        <MutedText>{explainBills({ ad, rentPcm })}</MutedText>
      )}
      <RentComparison ad={ad} rentPcm={rentPcm} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.sm },
  lines: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
});
