import {
  type Criteria,
  formatPounds,
  parseTypedMoney,
  penceSchema,
  type RentPeriod,
  type SearchSummary,
  toMonthlyPence,
  toWeeklyPence,
} from '@flatshare/contract';
import { t } from '../../../locales';
import { roundToPounds } from '../../cards/card-text';

export type RentLimits = Pick<Criteria, 'rentMin' | 'rentMax'>;
export type TypedLimits = Partial<Record<keyof RentLimits, string>>;

type Limit = { pcm: number; period: RentPeriod };

function toPeriodPence({ pcm, period }: Limit): number {
  return period === 'month'
    ? pcm
    : toWeeklyPence({ pence: pcm, period: 'month' });
}

export function formatLimit(limit: Limit): string {
  return formatPounds(toPeriodPence(limit));
}

/** To the pound: converting between weeks and months leaves pence that nobody chose. */
function formatRoughLimit(limit: Limit): string {
  return formatPounds(roundToPounds(toPeriodPence(limit)));
}

/** Monthly pence, from an amount in the chosen period or in the one that it names ("150pw"). */
function readLimit({ typed, period }: { typed: string; period: RentPeriod }): {
  pcm?: number;
  problem?: string;
} {
  if (typed.trim() === '') return {};
  const money = parseTypedMoney(typed);
  if ('problem' in money) return money;
  const { data, error } = penceSchema.safeParse(
    toMonthlyPence({ pence: money.pence, period: money.period ?? period }),
  );
  return error ? { problem: error.issues[0]?.message } : { pcm: data };
}

/** Lays typed amounts over the limits. One that cannot be used sets no limit, and never a different one. */
export function readLimits({
  typed,
  limits,
  period,
}: {
  typed: TypedLimits;
  limits: RentLimits;
  period: RentPeriod;
}): { limits: RentLimits; problems: TypedLimits } {
  function read(limit: keyof RentLimits): ReturnType<typeof readLimit> {
    const text = typed[limit];
    return text === undefined
      ? { pcm: limits[limit] }
      : readLimit({ typed: text, period });
  }
  const min = read('rentMin');
  const max = read('rentMax');
  const reading = {
    limits: { rentMin: min.pcm, rentMax: max.pcm },
    problems: { rentMin: min.problem, rentMax: max.problem },
  };
  if ((min.pcm ?? 0) > (max.pcm ?? Infinity)) {
    const culprit = typed.rentMax === undefined ? 'rentMin' : 'rentMax';
    reading.limits[culprit] = undefined;
    reading.problems[culprit] = t('filters.rent.minOverMax');
  }
  return reading;
}

export function describeRentLimits({
  rentMin,
  rentMax,
  period,
}: RentLimits & { period: RentPeriod }): string | undefined {
  const [min, max] = [rentMin, rentMax].map((pcm) =>
    pcm === undefined ? undefined : formatRoughLimit({ pcm, period }),
  );
  if (!min && !max) return undefined;
  const shape = min && max ? 'between' : min ? 'from' : 'upTo';
  return t(`filters.rent.${shape}`, {
    min: min ?? '',
    max: max ?? '',
    period: t(`labels.rentPeriod.${period}`),
  });
}

type Slider = { histogram: SearchSummary['histogram']; limits: RentLimits };

/** Where the two handles stand, in bars from the left. */
export function getLimitStops({
  histogram: { stepPence, counts },
  limits: { rentMin = 0, rentMax = Infinity },
}: Slider): { low: number; high: number } {
  return {
    low: Math.min(counts.length, rentMin / stepPence),
    high: Math.min(counts.length, rentMax / stepPence),
  };
}

/** A handle snaps to a bar's edge, in whole pounds, and stops short of the other. At the far end it sets no limit. */
export function moveLimit({
  limit,
  stop,
  period,
  ...slider
}: Slider & {
  limit: keyof RentLimits;
  stop: number;
  period: RentPeriod;
}): RentLimits {
  const { stepPence, counts } = slider.histogram;
  const { rentMin = 0, rentMax = Infinity } = slider.limits;
  const edge = Math.max(
    limit === 'rentMin' ? 0 : 1,
    Math.min(Math.round(stop), counts.length),
  );
  if (edge === (limit === 'rentMin' ? 0 : counts.length)) {
    return { ...slider.limits, [limit]: undefined };
  }
  const pence = roundToPounds(toPeriodPence({ pcm: edge * stepPence, period }));
  const pcm = toMonthlyPence({ pence, period });
  const isCrossing = limit === 'rentMin' ? pcm >= rentMax : pcm <= rentMin;
  return isCrossing ? slider.limits : { ...slider.limits, [limit]: pcm };
}
