import { CommonActions, useNavigation } from '@react-navigation/native';

import type { Routes } from '@/components/screen-definitions';
import type { Entity } from '@/database/entities';
import { useClientLookup } from '@/features/clients/queries';
import type { UnsentRecord } from '@/sync/outbox-items';

const editorsByEntity = {
  absence: 'AbsenceEditor',
  assignment: 'AssignmentEditor',
  calendar_item: 'CalendarItemEditor',
  documentation: 'DocumentationEditor',
  notice: 'NoticeEditor',
  task: 'TaskEditor',
  time_entry: 'TimeEntryEditor',
  vehicle: 'VehicleEditor',
  vehicle_booking: 'VehicleBookingEditor',
} as const satisfies Partial<Record<Entity, keyof Routes>>;

/** Returns the function that opens a rejected record in its editor, or undefined if it has none. */
export function useOpenEditor({ entity, id, record, isDeletion }: UnsentRecord): (() => void) | undefined {
  const { navigate, dispatch } = useNavigation();
  const findClient = useClientLookup();
  if (!record || isDeletion) return undefined;
  if ((entity === 'contact' || entity === 'documentation') && !findClient(record.clientId)) return undefined;
  if (entity === 'contact') return () => navigate('ContactEditor', { id, clientId: record.clientId });
  if (entity === 'message') return () => navigate('Thread', { id: record.threadId });
  if (!(entity in editorsByEntity)) return undefined;
  return () =>
    dispatch(CommonActions.navigate(editorsByEntity[entity as keyof typeof editorsByEntity], { id }));
}
