import type { ReactNode } from 'react';

export function AdScreen(): ReactNode {
  return null;
}
