import type { ReactNode } from 'react';

export function AdEditorScreen(): ReactNode {
  return null;
}
