import type { ReactNode } from 'react';
import type { ButtonProps } from '../../../shared/components/Button';

export function useRollCallAction(): { action: ButtonProps | null; dialog: ReactNode } {
  return { action: null, dialog: null };
}
