import type { Documentation } from '@/api/schema';
import { listRecords } from '@/database/read-records';
import type { Session } from '@/session/session';

import { buildHashInput } from '../rules/content-hash';

export type HashVerdict = 'unchanged' | 'altered' | 'unchecked';

/** There is no verdict while the phone lacks the text or one of the signatures. */
export async function verifyContentHash(
  { database, device }: Session,
  entry: Documentation,
): Promise<HashVerdict> {
  const signatures = await listRecords(database, 'signature', { ids: entry.signatureIds });
  if (entry.bodyHtml === undefined || signatures.length < entry.signatureIds.length) return 'unchecked';
  const hash = await device.hashText(buildHashInput(entry.bodyHtml, signatures, entry.occurredAt));
  return hash === entry.contentHash ? 'unchanged' : 'altered';
}
