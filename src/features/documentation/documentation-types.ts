import type { DocumentationType } from '@/api/schema';
import type { IconName } from '@/components/icon';

export const documentationTypes: DocumentationType[] = [
  'home_visit',
  'parent_meeting',
  'assignment',
  'other',
];

export const documentationIcons: Record<DocumentationType, IconName> = {
  home_visit: 'home-outline',
  parent_meeting: 'people-outline',
  assignment: 'briefcase-outline',
  other: 'document-text-outline',
};
