import type { ReactNode } from 'react';

export function MyAdsScreen(): ReactNode {
  return null;
}
