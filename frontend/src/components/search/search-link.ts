import {
  criteriaSchema,
  sortSchema,
  toQueryParams,
} from '@flatshare/contract';
import { z } from 'zod';
import type { NewSearch } from '../../stores/search';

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
