import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '@/api/schema';
import { useClientLookup } from '@/features/clients/queries';

/** Returns a lookup for the client's name, the file number of a lost client, or the activity. */
export function useEntryTitle(): (
  entry: Pick<TimeEntry, 'clientId' | 'clientFileNumber' | 'activity'>,
) => string {
  const { t } = useTranslation();
  const getClient = useClientLookup();
  return ({ clientId, clientFileNumber, activity }) =>
    getClient(clientId)?.name ??
    (clientFileNumber
      ? t('time.fileNumber', { fileNumber: clientFileNumber })
      : t(`time.activities.${activity}`));
}
