import type { StaffStatus } from '@/api/schema';
import type { Tone } from '@/theme/tokens';

export interface Situation {
  isAbsent: boolean;
  hasRunningTimer: boolean;
  hasCurrentAssignment: boolean;
  isWorkingDay: boolean;
}

export const staffStatusTones: Record<StaffStatus, Tone> = {
  working: 'primary',
  on_assignment: 'info',
  absent: 'warning',
  off: 'neutral',
};

export function getStaffStatus(situation: Situation): StaffStatus {
  if (situation.isAbsent) return 'absent';
  if (situation.hasRunningTimer || situation.hasCurrentAssignment) return 'on_assignment';
  return situation.isWorkingDay ? 'working' : 'off';
}
