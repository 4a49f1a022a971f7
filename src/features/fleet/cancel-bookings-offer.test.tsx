import { fireEvent, screen } from '@testing-library/react-native';

import type { VehicleBooking } from '@/api/schema';
import { listOutboxItems } from '@/sync/outbox-items';
import { buildBooking, buildSlot, buildVehicle } from '@/testing/fleet-builders';
import { renderWithSession } from '@/testing/render';
import { createTestSession } from '@/testing/test-session';

import { CancelBookingsOffer, type BookingScope } from './cancel-bookings-offer';

/** Returns the ids of the bookings that the offer cancelled. */
async function acceptOffer(bookings: VehicleBooking[], scope: BookingScope): Promise<string[]> {
  const session = await createTestSession({
    records: { vehicle: [buildVehicle()], vehicle_booking: bookings },
  });
  renderWithSession(session, <CancelBookingsOffer {...scope} />);
  fireEvent.press(await screen.findByText('Cancel booking'));
  await screen.findByText('Booking cancelled');
  return (await listOutboxItems(session.database)).map((item) => item.id);
}

describe('CancelBookingsOffer', () => {
  it('cancels only the booking of the assignment', async () => {
    const linked = buildBooking({ assignmentId: 'assignment' });

    const cancelledIds = await acceptOffer([linked, buildBooking(buildSlot('13:00', '14:00'))], {
      assignmentId: 'assignment',
    });

    expect(cancelledIds).toEqual([linked.id]);
  });

  it('cancels only the user’s upcoming trips in the range', async () => {
    const own = buildBooking();
    const others = [
      buildBooking({ userId: 'colleague' }),
      buildBooking({ kind: 'maintenance' }),
      buildBooking(buildSlot('00:00', '23:00', '2027-01-14')),
      buildBooking(buildSlot('10:00', '12:00', '2027-01-16')),
    ];

    const cancelledIds = await acceptOffer([own, ...others], {
      from: '2027-01-13T23:00:00Z',
      until: '2027-01-15T23:00:00Z',
    });

    expect(cancelledIds).toEqual([own.id]);
  });
});
