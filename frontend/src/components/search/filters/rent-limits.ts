import {
  type Criteria,
  formatPounds,
  parseTypedMoney,
  penceSchema,
  type RentPeriod,
  toMonthlyPence,
  toWeeklyPence,
} from '@flatshare/contract';
import { t } from '../../../locales';

export type RentLimits = Pick<Criteria, 'rentMin' | 'rentMax'>;

export function formatLimit({
  pcm,
  period,
}: {
  pcm: number;
  period: RentPeriod;
}): string {
  return formatPounds(
    period === 'month' ? pcm : toWeeklyPence({ pence: pcm, period: 'month' }),
  );
}

/** Monthly pence, from an amount in the chosen period or in the one that it names ("150pw"). */
export function readLimit({
  typed,
  period,
}: {
  typed: string;
  period: RentPeriod;
}): { pcm?: number; problem?: string } {
  if (typed.trim() === '') return {};
  const money = parseTypedMoney(typed);
  if ('problem' in money) return money;
  const { data, error } = penceSchema.safeParse(
    toMonthlyPence({ pence: money.pence, period: money.period ?? period }),
  );
  return error ? { problem: error.issues[0]?.message } : { pcm: data };
}

export function describeRentLimits({
  rentMin,
  rentMax,
  period,
}: RentLimits & { period: RentPeriod }): string | undefined {
  const [min, max] = [rentMin, rentMax].map((pcm) =>
    pcm === undefined ? undefined : formatLimit({ pcm, period }),
  );
  if (!min && !max) return undefined;
  const shape = min && max ? 'between' : min ? 'from' : 'upTo';
  return t(`filters.rent.${shape}`, {
    min: min ?? '',
    max: max ?? '',
    period: t(`labels.rentPeriod.${period}`),
  });
}
