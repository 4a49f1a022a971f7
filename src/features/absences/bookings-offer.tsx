import type { Absence } from '@/api/schema';
import { CancelBookingsOffer } from '@/features/fleet/cancel-bookings-offer';
import { useAccount } from '@/session/session-context';

import { getAbsenceRange } from './rules';

/** Offers the owner of an approved absence to cancel their vehicle bookings in it. */
export function BookingsOffer({ absence }: { absence: Absence }) {
  const { user, timeZone } = useAccount();
  if (absence.userId !== user.id || absence.status !== 'approved') return null;
  const { start, end } = getAbsenceRange(absence, timeZone);
  return <CancelBookingsOffer from={start} until={end} />;
}
