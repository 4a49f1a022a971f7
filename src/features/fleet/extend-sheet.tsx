import { useTranslation } from 'react-i18next';

import type { VehicleBooking } from '@/api/schema';
import { Banner, ErrorBanner } from '@/components/banner';
import { ListGroup } from '@/components/card';
import { ListItem } from '@/components/list-item';
import { Sheet } from '@/components/sheet';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { formatDuration } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { addMinutes, getMinutesBetween } from '@/lib/dates';
import { useRecords } from '@/session/queries';
import { useAccount, useSession } from '@/session/session-context';

import { listExtensionMinutes } from './availability';
import { saveBooking } from './mutations';
import { useBookingTexts } from './use-booking-texts';

const MENTIONED_GAP_MINUTES = 240;

export function ExtendSheet({ booking, onClose }: { booking: VehicleBooking; onClose(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const { timeZone } = useAccount();
  const format = useFormat();
  const showToast = useToast();
  const { describeHolder } = useBookingTexts();
  const filter = { parentId: booking.vehicleId, status: 'booked', startsFrom: booking.end, limit: 1 };
  const nextBooking = useRecords('vehicle_booking', filter).data?.[0];
  const extensionMinutes = listExtensionMinutes(booking, nextBooking, timeZone);
  const extend = useAction(
    async (minutes: number) => {
      const result = await saveBooking(session, {
        ...booking,
        end: addMinutes(booking.end, minutes).toISOString(),
      });
      onClose();
      showToast({ message: t(result === 'confirmed' ? 'fleet.booking.extended' : 'fleet.editor.queued') });
    },
    { showsErrorInPlace: true },
  );
  const isNextBookingNear =
    nextBooking && getMinutesBetween(booking.end, nextBooking.start) < MENTIONED_GAP_MINUTES;

  return (
    <Sheet title={t('fleet.booking.extend')} onClose={onClose}>
      <ErrorBanner error={extend.error} />
      {extensionMinutes.length > 0 && (
        <ListGroup>
          {extensionMinutes.map((minutes) => (
            <ListItem
              key={minutes}
              title={t('fleet.booking.until', { time: format.formatTime(addMinutes(booking.end, minutes)) })}
              subtitle={t('fleet.booking.extendBy', { duration: formatDuration(minutes) })}
              onPress={() => extend.run(minutes)}
            />
          ))}
        </ListGroup>
      )}
      {(isNextBookingNear || extensionMinutes.length === 0) && (
        <Banner
          tone="neutral"
          title={t('fleet.booking.extendLimit')}
          message={isNextBookingNear ? describeHolder(nextBooking) : t('errors.booking_too_long')}
        />
      )}
    </Sheet>
  );
}
