import { useTranslation } from 'react-i18next';

import type { VehicleBooking } from '@/api/schema';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import type { Slot } from './slot';

export function useBookingTexts() {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const format = useFormat();
  const getUserName = useUserName();
  const getHolderName = (booking: VehicleBooking) =>
    booking.kind === 'maintenance' ? t('fleet.state.maintenance') : getUserName(booking.userId);
  return {
    getHolderName,
    /** "Aylin Demir · Today, 10:00–12:00" */
    describeHolder: (booking: VehicleBooking) =>
      joinParts(getHolderName(booking), format.formatDateTimeRange(booking.start, booking.end)),
    /** The start of `slot`, with its day only if `requestedSlot` starts on another. */
    formatStart: (slot: Slot, requestedSlot: Slot) =>
      getDay(slot.start, timeZone) === getDay(requestedSlot.start, timeZone)
        ? format.formatTime(slot.start)
        : format.formatDateTime(slot.start),
    formatKm: (km: number) => t('fleet.km', { value: format.formatNumber(km) }),
  };
}
