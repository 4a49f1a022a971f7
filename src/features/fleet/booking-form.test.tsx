import { fireEvent, screen } from '@testing-library/react-native';

import { listOutboxItems } from '@/sync/outbox-items';
import { buildBooking, buildVehicle } from '@/testing/fleet-builders';
import { renderWithSession } from '@/testing/render';
import { createTestSession } from '@/testing/test-session';

import { BookingForm } from './booking-form';

async function renderNewBooking(vehicleId: string) {
  const session = await createTestSession({
    isOnline: false,
    records: {
      vehicle: [buildVehicle(), buildVehicle({ id: 'bus', label: 'Bus', seats: 9 })],
      vehicle_booking: [buildBooking()],
    },
  });
  renderWithSession(session, <BookingForm isNew booking={buildBooking({ vehicleId, revision: 0 })} />);
  return session;
}

describe('BookingForm', () => {
  it('preselects a free vehicle', async () => {
    await renderNewBooking('');

    expect(await screen.findByRole('button', { name: 'Book Bus' })).toBeOnTheScreen();
  });

  it('refuses a known overlap offline instead of queueing it', async () => {
    const session = await renderNewBooking(buildVehicle().id);

    fireEvent.press(await screen.findByRole('button', { name: 'Book Polo' }));

    expect(await screen.findByText('This vehicle is already booked at that time.')).toBeOnTheScreen();
    expect(await listOutboxItems(session.database)).toEqual([]);
  });
});
