import type { SignerRole } from '@/api/schema';

export function parseParticipants(participants: string): string[] {
  const names = participants.split(',').map((name) => name.trim());
  return [...new Set(names.filter(Boolean))];
}

export function formatParticipants(names: string[]): string {
  return parseParticipants(names.join(',')).join(', ');
}

/** Suggests a role from a contact's free-text relation. Grandparents, step-parents and foster parents are `other`. */
export function suggestSignerRole(relation: string): SignerRole {
  if (/vormund|pfleger|guardian/i.test(relation)) return 'guardian';
  return /^(kinds?|kindes)?(mutter|vater|eltern|mother|father|parent)/i.test(relation.trim())
    ? 'parent'
    : 'other';
}
