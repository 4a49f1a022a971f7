import type { Queryable } from '@/database/database';
import { listRecords } from '@/database/read-records';
import { addDays, getDay, getDayStart, type Day } from '@/lib/dates';

const MAX_DAYS_WITHOUT_CONTACT = 21;

/** Direct contact and documented visits by anyone count. Each condition belongs to one entity's index. */
const CONTACT_CONDITIONS = [
  "entity = 'time_entry' AND data ->> 'activity' = 'direct_contact'",
  "entity = 'documentation' AND data ->> 'type' <> 'other'",
];

export interface ContactGap {
  clientId: string;
  /** The day of the last contact, or the start of the first quota for a client who has had none. */
  since: Day;
}

async function listContactedClientIds(source: Queryable, from: Date): Promise<Set<string>> {
  const clientIds = new Set<string>();
  for (const condition of CONTACT_CONDITIONS) {
    const sql = `SELECT DISTINCT client_id FROM records WHERE ${condition} AND start_at >= ?`;
    for (const row of await source.query<{ client_id: string }>(sql, [from.toISOString()]))
      clientIds.add(row.client_id);
  }
  return clientIds;
}

async function findGapStart(source: Queryable, clientId: string, timeZone: string): Promise<Day | undefined> {
  const contactDays: Day[] = [];
  for (const condition of CONTACT_CONDITIONS) {
    const sql = `SELECT start_at FROM records WHERE ${condition} AND client_id = ? ORDER BY start_at DESC LIMIT 1`;
    for (const row of await source.query<{ start_at: string }>(sql, [clientId]))
      contactDays.push(getDay(row.start_at, timeZone));
  }
  return (
    contactDays.sort().at(-1) ??
    (await listRecords(source, 'service_quota', { clientId, limit: 1 }))[0]?.validFrom
  );
}

/** The clients among `clientIds` who have had no contact for three weeks, the longest gap first. */
export async function listContactGaps(
  source: Queryable,
  clientIds: string[],
  today: Day,
  timeZone: string,
): Promise<ContactGap[]> {
  const lastGapStart = addDays(today, -MAX_DAYS_WITHOUT_CONTACT);
  const contactedIds = await listContactedClientIds(source, getDayStart(addDays(lastGapStart, 1), timeZone));
  const gaps: ContactGap[] = [];
  for (const clientId of clientIds.filter((id) => !contactedIds.has(id))) {
    const since = await findGapStart(source, clientId, timeZone);
    if (since && since <= lastGapStart) gaps.push({ clientId, since });
  }
  return gaps.sort((a, b) => a.since.localeCompare(b.since));
}
