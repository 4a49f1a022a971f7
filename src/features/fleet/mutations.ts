import type {
  Vehicle,
  VehicleBooking,
  VehicleBookingInput,
  VehicleInput,
  VehicleReturnInput,
} from '@/api/schema';
import { getEpochMs } from '@/lib/dates';
import type { Session } from '@/session/session';
import { saveChanges, saveChangesAndWait } from '@/sync/save';

/** `vehicle.revision` is the revision at which the edit began. */
export function saveVehicle(session: Session, vehicle: Vehicle, replacesRejected: boolean) {
  const {
    id,
    label,
    plate,
    seats,
    active,
    location,
    equipment,
    nextInspectionOn,
    initialOdometerKm,
    revision,
  } = vehicle;
  const body: VehicleInput = {
    label,
    plate,
    seats,
    active,
    location,
    equipment,
    nextInspectionOn,
    initialOdometerKm,
    revision,
  };
  return saveChangesAndWait(session, [
    {
      entity: 'vehicle',
      id,
      record: vehicle,
      request: { method: 'PUT', path: `/vehicles/${id}`, body },
      replacesRejected,
    },
  ]);
}

/** `booking.revision` is the revision at which the edit began. */
export function saveBooking(session: Session, booking: VehicleBooking, replacesRejected = false) {
  const { id, vehicleId, kind, start, end, purpose = '', assignmentId, calendarItemId, revision } = booking;
  const body: VehicleBookingInput = {
    vehicleId,
    kind,
    start,
    end,
    purpose,
    assignmentId,
    calendarItemId,
    revision,
  };
  return saveChangesAndWait(session, [
    {
      entity: 'vehicle_booking',
      id,
      record: booking,
      request: { method: 'PUT', path: `/vehicle-bookings/${id}`, body },
      dependsOn: [vehicleId, assignmentId, calendarItemId],
      replacesRejected,
    },
  ]);
}

export function cancelBookings(session: Session, bookings: VehicleBooking[]): Promise<void> {
  return saveChanges(
    session,
    bookings.map((booking) => ({
      entity: 'vehicle_booking',
      id: booking.id,
      record: { ...booking, status: 'cancelled' },
      request: { method: 'POST', path: `/vehicle-bookings/${booking.id}/cancel` },
    })),
  );
}

/** The request carries the time, so that a return made offline frees the slot from that moment. */
export function returnBooking(
  session: Session,
  booking: VehicleBooking,
  report: Omit<VehicleReturnInput, 'returnedAt'>,
  replacesRejected: boolean,
) {
  const returnedAt = booking.returnedAt ?? session.device.getNow().toISOString();
  const body: VehicleReturnInput = { ...report, returnedAt };
  const end = getEpochMs(returnedAt) < getEpochMs(booking.end) ? returnedAt : booking.end;
  return saveChangesAndWait(session, [
    {
      entity: 'vehicle_booking',
      id: booking.id,
      record: { ...booking, ...body, end },
      request: { method: 'POST', path: `/vehicle-bookings/${booking.id}/return`, body },
      replacesRejected,
    },
  ]);
}
