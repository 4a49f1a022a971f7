import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme/tokens';

export const looksByKind = {
  concerns: { icon: 'shield-outline', tone: 'danger' },
  poolStartingSoon: { icon: 'swap-horizontal', tone: 'danger' },
  sickReports: { icon: 'medkit-outline', tone: 'warning' },
  approvals: { icon: 'checkmark-done-outline', tone: 'warning' },
  undocumented: { icon: 'document-text-outline', tone: 'warning' },
  unbooked: { icon: 'timer-outline', tone: 'warning' },
  drafts: { icon: 'create-outline', tone: 'warning' },
  coverRequests: { icon: 'swap-horizontal', tone: 'info' },
  absenceDecisions: { icon: 'sunny-outline', tone: 'info' },
  cancelledBookings: { icon: 'car-outline', tone: 'violet' },
  newAssignments: { icon: 'calendar-outline', tone: 'primary' },
  quotas: { icon: 'speedometer-outline', tone: 'warning' },
  contactGaps: { icon: 'people-outline', tone: 'info' },
  dueStatements: { icon: 'receipt-outline', tone: 'violet' },
  statementsToLock: { icon: 'lock-closed-outline', tone: 'violet' },
  absentToday: { icon: 'sunny-outline', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export type AttentionKind = keyof typeof looksByKind;

/** The order of "Needs attention". Concerns and rejected changes stand above the hero card instead. */
export const kindsByUrgency: AttentionKind[] = [
  'poolStartingSoon',
  'sickReports',
  'approvals',
  'undocumented',
  'unbooked',
  'drafts',
  'coverRequests',
  'absenceDecisions',
  'cancelledBookings',
  'newAssignments',
  'quotas',
  'contactGaps',
  'dueStatements',
];

/** One record, as the dashboard names and opens it. */
export interface AttentionItem {
  id: string;
  title: string;
  detail: string;
  open(): void;
}

/** A kind is undefined while its query loads. */
export type ItemsByKind = Partial<Record<AttentionKind, AttentionItem[]>>;
