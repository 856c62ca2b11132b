import {
  type Criteria,
  criteriaSchema,
  sortSchema,
  toQueryParams,
} from '@flatshare/contract';
import { z } from 'zod';
import { type NewSearch, tidyCriteria } from '../../stores/search';

const displaySchema = z.object({
  sort: sortSchema.optional(),
  view: z.enum(['list', 'map']).optional(),
});

/** A link never holds "My place": it is someone's workplace, and links get passed on. */
export function toLinkParams({
  criteria,
  sort = 'newest',
  view = 'list',
}: NewSearch): Record<string, string> {
  return toQueryParams({ ...criteria, sort, view });
}

export function parseLinkParams(params: object): NewSearch | undefined {
  const criteria = criteriaSchema.safeParse(params);
  const display = displaySchema.safeParse(params);
  if (!criteria.success || !display.success) return undefined;
  return { criteria: criteria.data, ...display.data };
}

/** Equal for equal searches, whatever the order of their fields. */
export function toLinkQuery(params: Record<string, string>): string {
  return Object.entries(params)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .sort()
    .join('&');
}

export function isSameCriteria(one: Criteria, other: Criteria): boolean {
  // Parsing puts the fields of each area in one order, too.
  const [oneText, otherText] = [one, other].map((criteria) =>
    JSON.stringify(criteriaSchema.safeParse(tidyCriteria(criteria)).data),
  );
  return oneText === otherText;
}
