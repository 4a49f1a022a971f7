import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/api/schema';
import { Banner } from '@/components/banner';
import { HeroCard, ListGroup } from '@/components/card';
import { IconTile } from '@/components/icon';
import { DetailRow, ListItem } from '@/components/list-item';
import { Text } from '@/components/text';
import type { Cached } from '@/database/read-records';
import { useNow } from '@/device/device-context';
import { AttachmentList } from '@/features/files/attachment-list';
import { useFiles } from '@/features/files/queries';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { getBookingState } from './booking-state';
import { useBookingTexts } from './use-booking-texts';
import { describeVehicle, getVehicleName } from './vehicle-text';

export function BookingDetails({
  booking,
  vehicle,
}: {
  booking: Cached<'vehicle_booking'>;
  vehicle: Vehicle;
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user, timeZone } = useAccount();
  const format = useFormat();
  const { formatKm } = useBookingTexts();
  const getUserName = useUserName();
  const photos = useFiles({ parentId: booking.id }).data ?? [];
  const state = getBookingState(booking, useNow());
  const { cancellationReason, returnedAt, odometerKm, assignmentId, calendarItemId } = booking;
  const details = [
    {
      label: t(booking.kind === 'trip' ? 'fleet.editor.purpose' : 'fleet.editor.reason'),
      value: booking.purpose,
    },
    {
      label: t('fleet.booking.driver'),
      value: booking.userId === user.id ? undefined : getUserName(booking.userId),
    },
    { label: t('fleet.booking.returnedAt'), value: returnedAt && format.formatDateTime(returnedAt) },
    { label: t('fleet.return.odometer'), value: odometerKm === undefined ? undefined : formatKm(odometerKm) },
    { label: t('fleet.booking.damage'), value: booking.damageNote },
  ].filter(({ value }) => value);

  return (
    <>
      <HeroCard className="gap-1">
        <Text variant="overline" color="accent">
          {t(`fleet.state.${state}`)}
        </Text>
        <Text variant="subtitle" color="on-hero">
          {format.formatDateTimeRange(booking.start, booking.end)}
        </Text>
        <Text color="on-hero-muted">{joinParts(getVehicleName(vehicle), vehicle.location)}</Text>
      </HeroCard>
      {state === 'unconfirmed' && (
        <Banner
          icon="cloud-upload-outline"
          title={t('common.notSentYet')}
          message={t('fleet.booking.unconfirmedMessage')}
        />
      )}
      {cancellationReason && (
        <Banner
          title={
            state === 'cancelled'
              ? t(`fleet.booking.cancellationReasons.${cancellationReason}`)
              : t('fleet.booking.shortened')
          }
        />
      )}
      <ListGroup>
        {details.map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
        <ListItem
          leading={<IconTile icon="car-outline" tone="violet" />}
          title={vehicle.label}
          subtitle={describeVehicle(t, vehicle)}
          onPress={() => navigate('Vehicle', { id: vehicle.id, day: getDay(booking.start, timeZone) })}
        />
        {!!assignmentId && (
          <ListItem
            leading={<IconTile icon="home-outline" />}
            title={t('fleet.booking.openAssignment')}
            onPress={() => navigate('Assignment', { id: assignmentId })}
          />
        )}
        {!!calendarItemId && (
          <ListItem
            leading={<IconTile icon="calendar-outline" tone="info" />}
            title={t('fleet.booking.openAppointment')}
            onPress={() => navigate('CalendarItem', { id: calendarItemId })}
          />
        )}
      </ListGroup>
      <AttachmentList fileIds={photos.map((photo) => photo.id)} />
    </>
  );
}
