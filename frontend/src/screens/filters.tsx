import type { ReactNode } from 'react';

export function FiltersScreen(): ReactNode {
  return null;
}
