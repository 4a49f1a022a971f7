import { clsx, type ClassValue } from 'clsx';

import type { Tone } from '@/theme/tokens';

/** Joins conditional class names. Of two classes for one property neither is sure to win, so pass only one. */
export function joinClasses(...classes: ClassValue[]): string {
  return clsx(classes);
}

export const toneBackgroundClasses: Record<Tone, string> = {
  primary: 'bg-primary-soft',
  info: 'bg-info-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  violet: 'bg-violet-soft',
  neutral: 'bg-surface-muted',
};
