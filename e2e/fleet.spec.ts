import { randomUUID } from 'node:crypto';

import { addDays } from '@/lib/dates';

import { createRotatedPhoto, pickFile } from './support/files';
import { expect, getTimestamp, getToday, queryServerDatabase, test, withId } from './support/fixtures';
import { createBooking, createVehicle, getRunningSlot, openFleet, pickSlotStart } from './support/fleet';

const tomorrow = addDays(getToday(), 1);

function listServerBookings(vehicleId: string) {
  return queryServerDatabase('SELECT user_id, start_at, end_at FROM vehicle_bookings WHERE vehicle_id = $1', [
    vehicleId,
  ]);
}

test('acceptance check 9: vehicle double booking', async ({ organisation, openPhone }) => {
  const holder = await organisation.createUser('caseworker', { displayName: 'Aylin Demir' });
  const vehicleId = await createVehicle(organisation);
  await createVehicle(organisation, { label: 'Bus', plate: 'KS-LH 310', seats: 9 });
  const phone = await openPhone(await organisation.createUser());
  await openFleet(phone);
  await pickSlotStart(phone, tomorrow, '11:00');
  await phone.tap('Book Polo');
  await phone.fill('Purpose', 'Outing');
  await createBooking(holder, {
    vehicleId,
    start: getTimestamp(tomorrow, '10:00'),
    end: getTimestamp(tomorrow, '12:00'),
  });

  await phone.tap('Book Polo');

  await expect(phone.getText('This vehicle is already booked at that time.')).toBeVisible();
  await expect(phone.getText('Aylin Demir · Tomorrow, 10:00–12:00')).toBeVisible();
  await expect(phone.getButton(/Polo, next free time.*12:00–14:00/)).toBeVisible();
  await expect(phone.getButton(/Bus · KS-LH 310/)).toBeVisible();
  expect(await listServerBookings(vehicleId)).toMatchObject([{ user_id: holder.id }]);
});

test('books a free vehicle from an assignment in at most 3 taps', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  const client = await organisation.createClient([user]);
  const vehicleId = await createVehicle(organisation);
  await (
    await user.getApi()
  ).PUT('/assignments/{id}', {
    ...withId(randomUUID()),
    body: {
      clientId: client.id,
      kind: 'home_visit',
      start: getTimestamp(tomorrow, '10:00'),
      end: getTimestamp(tomorrow, '11:30'),
    },
  });
  const phone = await openPhone(user);
  await phone.tap(/Mia Özdemir/);
  phone.tapCount = 0;

  await phone.tap(/^Book a vehicle/);
  await phone.tap('Book Polo');

  await expect(phone.getText('Polo is booked')).toBeVisible();
  expect(phone.tapCount).toBeLessThanOrEqual(3);
  expect(await listServerBookings(vehicleId)).toMatchObject([
    {
      start_at: new Date(getTimestamp(tomorrow, '09:30')),
      end_at: new Date(getTimestamp(tomorrow, '12:00')),
    },
  ]);
});

test('shows an offline booking as not confirmed until the server accepts it', async ({
  organisation,
  openPhone,
}) => {
  const vehicleId = await createVehicle(organisation);
  const phone = await openPhone(await organisation.createUser());
  await openFleet(phone);
  await phone.setOffline(true);
  await phone.tap('Book Polo');
  await phone.tap('Outing');
  await phone.tap('Book Polo');
  await phone.tapTab(/^My bookings/);
  await expect(phone.getText('Not confirmed')).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getText('Not confirmed')).toBeHidden();
  expect(await listServerBookings(vehicleId)).toHaveLength(1);
});

test('turns a damage report with a photo into a task for the coordinator', async ({
  organisation,
  openPhone,
}) => {
  const driver = await organisation.createUser();
  const coordinator = await organisation.createUser('coordinator', { language: 'en' });
  await createBooking(driver, { vehicleId: await createVehicle(organisation), ...getRunningSlot() });
  const [phone, coordinatorPhone] = await Promise.all([openPhone(driver), openPhone(coordinator)]);
  await openFleet(phone);
  await phone.tapTab(/^My bookings/);
  await phone.tap(/^Polo/);
  await phone.tap('Return vehicle');

  await phone.fill('Odometer reading', '48042');
  await phone.tap(phone.page.getByRole('switch', { name: 'Report damage' }));
  await phone.fill('What is damaged?', 'Scratch on the rear door');
  await phone.tap('File');
  await pickFile(phone, 'Choose photos', 'door.jpg', await createRotatedPhoto(phone.page, 400, 300));
  await expect(phone.getText('door.jpg')).toBeVisible();
  await phone.tap('Return vehicle');

  await expect(phone.getText('48,042 km')).toBeVisible();
  await coordinatorPhone.tapTab('More');
  await coordinatorPhone.tap(/^Tasks/);
  await coordinatorPhone.tap(/^Check damage: Polo · KS-LH 204/);
  await coordinatorPhone.tap('Trip and damage report');
  await expect(coordinatorPhone.getText('door.jpg')).toBeVisible();
});
