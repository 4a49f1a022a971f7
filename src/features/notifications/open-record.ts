import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import type { Routes } from '@/components/screen-definitions';
import { listRecords } from '@/database/read-records';
import type { NotificationTarget } from '@/device/notifications-types';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { saveChanges } from '@/sync/save';

export async function markAlertsRead(session: Session, recordId: string): Promise<void> {
  const alerts = await listRecords(session.database, 'alert', { parentId: recordId, status: 'unread' });
  const readAt = session.device.getNow().toISOString();
  await saveChanges(
    session,
    alerts.map((alert) => ({
      entity: 'alert',
      id: alert.id,
      record: { ...alert, readAt },
      request: { method: 'POST', path: `/alerts/${alert.id}/read` },
    })),
  );
}

/** Each of these routes takes the record's `id`. */
const routeNamesByEntity: Record<string, keyof Routes> = {
  absence: 'Absence',
  assignment: 'Assignment',
  calendar_item: 'CalendarItem',
  documentation: 'Documentation',
  month_statement: 'Statement',
  notice: 'Notice',
  task: 'TaskEditor',
  thread: 'Thread',
  vehicle_booking: 'VehicleBooking',
};

/** Returns a function that opens the record of an alert or a notification, and marks its alerts as read. */
export function useOpenRecord(): (target: NotificationTarget) => void {
  const session = useSession();
  const navigation = useNavigation();
  const { mutate: markRead } = useMutation({
    mutationFn: (recordId: string) => markAlertsRead(session, recordId),
  });

  return ({ entity, recordId }) => {
    markRead(recordId);
    const routeName = routeNamesByEntity[entity];
    if (routeName) navigation.dispatch(CommonActions.navigate(routeName, { id: recordId }));
    else if (entity === 'time_entry') navigation.navigate('TimeTracking');
  };
}
