import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { ListGroup } from '@/components/card';
import { DetailRow } from '@/components/list-item';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { useClientLookup } from '@/features/clients/queries';
import { BookVehicleAction } from '@/features/fleet/book-vehicle-action';
import { useRecord } from '@/session/queries';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { CancelEntryButton } from './cancel-entry-button';
import { canEditEntry, type Entry } from './entry';
import { ClientSection, EditEntryButton, EntryHero, VisitButtons } from './entry-details';

export function CalendarItemScreen({ route }: RouteProps<'CalendarItem'>) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const getUserName = useUserName();
  const query = useRecord('calendar_item', route.params.id);
  const item = query.data;
  const client = useClientLookup()(item?.clientId);
  if (!item) {
    return (
      <Screen title={t('navigation.calendar')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const entry: Entry = { entity: 'calendar_item', record: item };
  const isOwn = item.userId === user.id;
  const kindLabel = t(`calendar.kinds.${item.kind}`);
  return (
    <Screen
      title={kindLabel}
      actions={<EditEntryButton entry={entry} />}
      footer={isOwn && client && <VisitButtons clientId={client.id} />}
    >
      <EntryHero entry={entry} overline={kindLabel} title={item.title} />
      {client && <ClientSection client={client} />}
      {(!isOwn || item.plannedBy) && (
        <ListGroup>
          {!isOwn && <DetailRow label={t('calendar.staffMember')} value={getUserName(item.userId)} />}
          {!!item.plannedBy && (
            <DetailRow label={t('calendar.plannedBy')} value={getUserName(item.plannedBy)} />
          )}
        </ListGroup>
      )}
      {isOwn && item.kind !== 'shift' && (
        <BookVehicleAction start={item.start} end={item.end} purpose={item.title} calendarItemId={item.id} />
      )}
      {!canEditEntry(entry, user) && (
        <Banner tone="neutral" icon="lock-closed-outline" title={t('calendar.plannedShiftHint')} />
      )}
      <CancelEntryButton entry={entry} />
    </Screen>
  );
}
