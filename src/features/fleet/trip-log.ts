import { useQuery } from '@tanstack/react-query';

import { downloadBytes, getData } from '@/api/client';
import type { TripLog } from '@/api/schema';
import { mimeTypes } from '@/features/statements/exports';
import type { Month } from '@/lib/dates';
import type { Session } from '@/session/session';
import { useIsOnline, useSession } from '@/session/session-context';

/** From the server, because the cache omits older bookings. It loads again after a change or a reconnect. */
export function useTripLog(vehicleId: string, month: Month) {
  const { api } = useSession();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['tripLog', vehicleId, month],
    meta: { topics: ['vehicle_booking'] },
    enabled: (query) => isOnline || query.state.status !== 'error',
    queryFn: () =>
      getData(api.GET('/vehicles/{id}/trips/{month}', { params: { path: { id: vehicleId, month } } })),
  });
}

export async function shareTripLog(session: Session, { vehicle, month }: TripLog): Promise<void> {
  const bytes = await downloadBytes(session.send, `/vehicles/${vehicle.id}/trips/${month}/export`);
  await session.device.shareFile({
    name: `Fahrten_${month}_${vehicle.plate}.xlsx`,
    mimeType: mimeTypes.xlsx,
    bytes,
  });
}
