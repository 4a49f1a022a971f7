import type { Cached } from '@/database/read-records';
import { getEpochMs, HOUR_MS } from '@/lib/dates';
import type { Tone } from '@/theme/tokens';

export const tonesByState = {
  cancelled: 'danger',
  returned: 'neutral',
  unconfirmed: 'warning',
  maintenance: 'warning',
  upcoming: 'primary',
  running: 'info',
  returnDue: 'warning',
} satisfies Record<string, Tone>;

export type BookingState = keyof typeof tonesByState;

export function getBookingState(booking: Cached<'vehicle_booking'>, now: Date): BookingState {
  if (booking.status === 'cancelled') return 'cancelled';
  if (booking.returnedAt) return 'returned';
  if (booking.isPending) return 'unconfirmed';
  if (booking.kind === 'maintenance') return 'maintenance';
  if (now.getTime() < getEpochMs(booking.start)) return 'upcoming';
  return now.getTime() < getEpochMs(booking.end) ? 'running' : 'returnDue';
}

/** True for a booking that still holds its vehicle, now or later. */
export function isOpenBooking(booking: Cached<'vehicle_booking'>, now: Date): boolean {
  return booking.status === 'booked' && !booking.returnedAt && getEpochMs(booking.end) > now.getTime();
}

/** What the user may do with a booking, by the server's rules. */
export function getBookingActions(
  booking: Cached<'vehicle_booking'>,
  account: { user: { id: string }; isCoordinator: boolean },
  now: Date,
) {
  const isOwner = booking.userId === account.user.id;
  const isTrip = booking.kind === 'trip';
  const canManage = booking.status === 'booked' && (isOwner || account.isCoordinator);
  const canCancel = canManage && !booking.returnedAt;
  return {
    canCancel,
    canChange: canCancel && (isTrip ? isOwner : account.isCoordinator),
    canReturn: canManage && isTrip && getEpochMs(booking.start) <= now.getTime(),
    canRebook: isOwner && isTrip && booking.status === 'cancelled' && getEpochMs(booking.end) > now.getTime(),
  };
}

/** The assignment or appointment that a trip is for. */
export interface BookingLink {
  assignmentId?: string;
  calendarItemId?: string;
}

export function isLinkedTo(booking: BookingLink, { assignmentId, calendarItemId }: BookingLink): boolean {
  return (
    (!!assignmentId && booking.assignmentId === assignmentId) ||
    (!!calendarItemId && booking.calendarItemId === calendarItemId)
  );
}

/** After this, a trip without a return no longer asks for one. */
const RETURN_REMINDER_MS = 7 * 24 * HOUR_MS;

/** A booking that somebody else cancelled stays among the upcoming ones, so that its owner notices. */
export function getBookingSection(booking: Cached<'vehicle_booking'>, now: Date) {
  const nowMs = now.getTime();
  if (booking.status === 'cancelled')
    return booking.cancellationReason && getEpochMs(booking.end) > nowMs ? 'upcoming' : 'past';
  if (booking.returnedAt || getEpochMs(booking.end) + RETURN_REMINDER_MS < nowMs) return 'past';
  return getEpochMs(booking.start) <= nowMs ? 'current' : 'upcoming';
}
