import type { ReactNode } from 'react';

export function PlacePickerScreen(): ReactNode {
  return null;
}
