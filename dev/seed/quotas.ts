import { randomUUID } from 'node:crypto';

import type { ServiceQuotaInput } from '@/api/schema';
import { addDays, addMonths, getLastDayOfMonth, getMonthOfDay, type Day } from '@/lib/dates';

import { withId } from './api';
import type { SeedContext } from './context';
import { listClientDefinitions, type ClientKey } from './people';

const HOUR = 60;

/** Most quotas leave room for the weekly visits. Amir's is nearly used, Noah's is over and Lina's is about to end. */
function getTermsByClient({
  visits,
  clients,
  today,
}: SeedContext): Partial<Record<ClientKey, Partial<ServiceQuotaInput>>> {
  const getVisitMinutes = (key: ClientKey) =>
    visits
      .filter((visit) => visit.isPast && visit.client.id === clients[key].id)
      .reduce((sum, visit) => sum + (visit.end.getTime() - visit.start.getTime()) / 60_000, 0);
  const recentStart: Day = addDays(visits[0]!.day, -1);
  const youthSupport = '§ 30 SGB VIII Erziehungsbeistandschaft';
  return {
    mia: { quotaMinutes: 24 * HOUR },
    leon: { quotaMinutes: 5 * HOUR, quotaPeriod: 'week', legalBasis: youthSupport },
    emilia: {
      quotaMinutes: 28 * HOUR,
      billableActivities: ['direct_contact', 'travel', 'no_show'],
      roundingMinutes: 15,
    },
    amir: {
      quotaMinutes: getVisitMinutes('amir') + 75,
      quotaPeriod: 'total',
      validFrom: recentStart,
      legalBasis: youthSupport,
    },
    noah: { quotaMinutes: getVisitMinutes('noah') - 45, quotaPeriod: 'total', validFrom: recentStart },
    lina: { quotaMinutes: 10 * HOUR, validUntil: addDays(today, 20) },
    ben: { validUntil: clients.ben.closedOn, legalBasis: youthSupport },
  };
}

export async function seedQuotas(context: SeedContext): Promise<void> {
  const termsByClient = getTermsByClient(context);
  const month = getMonthOfDay(context.today);
  for (const [index, [key, { town }]] of listClientDefinitions().entries()) {
    const body: ServiceQuotaInput = {
      clientId: context.clients[key].id,
      payerName: town === 'Kassel' ? 'Jugendamt Stadt Kassel' : 'Jugendamt Landkreis Kassel',
      payerReference: `51.3-${4711 + index * 37}`,
      legalBasis: '§ 31 SGB VIII Familienhilfe',
      // Early enough to cover the most recent March.
      validFrom: `${addMonths(month, -13)}-01`,
      validUntil: getLastDayOfMonth(addMonths(month, 3 + (index % 4))),
      quotaMinutes: 20 * HOUR,
      quotaPeriod: 'month',
      ...termsByClient[key],
    };
    await context.platform.PUT('/admin/service-quotas/{id}', { ...withId(randomUUID()), body });
  }
}
