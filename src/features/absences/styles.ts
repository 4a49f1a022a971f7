import type { AbsenceKind, AbsenceStatus } from '@/api/schema';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme/tokens';

export const kindStyles: Record<AbsenceKind, { icon: IconName; tone: Tone }> = {
  vacation: { icon: 'sunny-outline', tone: 'warning' },
  sick: { icon: 'medkit-outline', tone: 'info' },
  other: { icon: 'school-outline', tone: 'violet' },
};

export const statusTones: Record<AbsenceStatus, Tone> = {
  requested: 'warning',
  approved: 'primary',
  rejected: 'danger',
  cancelled: 'neutral',
};
