import type { TFunction } from 'i18next';

export const ASSIGNMENT_KINDS = [
  'home_visit',
  'parent_meeting',
  'supervised_contact',
  'accompaniment',
  'help_plan_meeting',
  'other',
] as const;

/** The web platform can send a kind of its own, which is shown as it is. */
export function getAssignmentKindLabel(t: TFunction, kind: string): string {
  const knownKind = ASSIGNMENT_KINDS.find((candidate) => candidate === kind);
  return knownKind ? t(`calendar.assignmentKinds.${knownKind}`) : kind;
}
