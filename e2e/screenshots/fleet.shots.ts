import { addDays, addMinutes } from '@/lib/dates';

import { expect, getTimestamp, getToday, test } from '../support/fixtures';
import { createBooking, createVehicle, getRunningSlot, openFleet, pickSlotStart } from '../support/fleet';
import { captureScreen, getEmptyLogin, getSeedLogin } from '../support/screenshots';

const tomorrow = addDays(getToday(), 1);

test('find and book', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await openFleet(phone);
  await phone.pickDateTime('Start time', '12:00');
  await captureScreen(phone, 'fleet-find');
  await phone.tap('Electric');
  await phone.tap('Child seat');
  await captureScreen(phone, 'fleet-find-no-match');
  await phone.tap('Clear filters');
  await phone.pickDateTime('End date', addDays(getToday(), 3));
  await captureScreen(phone, 'fleet-find-several-days');
  await phone.pickDateTime('End date', addDays(getToday(), 9));
  await captureScreen(phone, 'fleet-find-too-long');
  await phone.pickDateTime('End date', getToday());
  await phone.tap('Week of Polo');
  await captureScreen(phone, 'fleet-vehicle');
  await phone.tap('Book Polo');
  await captureScreen(phone, 'fleet-booking-editor');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tapTab(/^My bookings/);
  await captureScreen(phone, 'fleet-bookings');
});

test('refusal and offline booking', async ({ organisation, openPhone }) => {
  const holder = await organisation.createUser('caseworker', { displayName: 'Aylin Demir' });
  const vehicleId = await createVehicle(organisation, { equipment: ['child_seat'], location: 'Hof' });
  await createVehicle(organisation, { label: 'Bus', plate: 'KS-LH 310', seats: 9 });
  const phone = await openPhone(await organisation.createUser());
  await openFleet(phone);
  await pickSlotStart(phone, tomorrow, '11:00');
  await phone.tap('Book Polo');
  await phone.tap('Home visit');
  await createBooking(holder, {
    vehicleId,
    start: getTimestamp(tomorrow, '10:00'),
    end: getTimestamp(tomorrow, '12:00'),
  });
  await phone.tap('Book Polo');
  await expect(phone.getText('This vehicle is already booked at that time.')).toBeVisible();
  await captureScreen(phone, 'fleet-refusal');
  await phone.tap(/next free time/);
  await phone.setOffline(true);
  await captureScreen(phone, 'fleet-booking-editor-offline');
  await phone.tap('Book Polo');
  await phone.tapTab(/^My bookings/);
  await captureScreen(phone, 'fleet-bookings-offline');
  await phone.tap(/^Polo/);
  await captureScreen(phone, 'fleet-booking-unconfirmed');
});

test('trip and return', async ({ organisation, openPhone }) => {
  const driver = await organisation.createUser();
  const coordinator = await organisation.createUser('coordinator', { displayName: 'Marek Hoffmann' });
  const vehicleId = await createVehicle(organisation, { location: 'Hof' });
  const slot = getRunningSlot();
  const laterSlot = {
    start: getTimestamp(addDays(tomorrow, 1), '10:00'),
    end: getTimestamp(addDays(tomorrow, 1), '12:00'),
  };
  await createBooking(driver, { vehicleId, ...slot });
  await createBooking(coordinator, {
    vehicleId,
    start: addMinutes(slot.end, 90).toISOString(),
    end: addMinutes(slot.end, 150).toISOString(),
  });
  await createBooking(driver, { vehicleId, ...laterSlot });
  await createBooking(coordinator, { vehicleId, kind: 'maintenance', ...laterSlot });
  const phone = await openPhone(driver);
  await openFleet(phone);
  await phone.tapTab(/^My bookings/);
  await phone.tap(/Cancelled/);
  await captureScreen(phone, 'fleet-booking-cancelled');
  await phone.tap('Back');
  await phone.tap(/On the road/);
  await captureScreen(phone, 'fleet-booking-running');
  await phone.tap('Extend');
  await captureScreen(phone, 'fleet-extend');
  await phone.tap(/^Until/);
  await phone.tap('Return vehicle');
  await phone.fill('Odometer reading', '4804');
  await phone.tap('Return vehicle');
  await captureScreen(phone, 'fleet-return-error');
  await phone.fill('Odometer reading', '48042');
  await phone.tap(phone.page.getByRole('switch', { name: 'Report damage' }));
  await phone.fill('What is damaged?', 'Kratzer an der Tür hinten rechts');
  await captureScreen(phone, 'fleet-return-damage');
  await phone.tap('Return vehicle');
  await expect(phone.getText('48,042 km')).toBeVisible();
  await captureScreen(phone, 'fleet-booking-returned');
});

test('coordinator', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('marek'));
  await openFleet(phone);
  await phone.tap('Manage vehicles');
  await captureScreen(phone, 'fleet-vehicles');
  await phone.tap(/^Polo/);
  await captureScreen(phone, 'fleet-vehicle-coordinator');
  await phone.tap('Edit vehicle');
  await captureScreen(phone, 'fleet-vehicle-editor');
  await phone.tap('Close');
  await phone.tap('Trips and kilometres');
  await phone.tap('Previous month');
  await captureScreen(phone, 'fleet-trips');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Export for Excel');
  expect((await download).suggestedFilename()).toMatch(/^Fahrten_.*\.xlsx$/);
  await phone.setOffline(true);
  await phone.tap('Previous month');
  await captureScreen(phone, 'fleet-trips-offline');
  await phone.setOffline(false);
  await phone.tap('Back');
  await phone.tap('Block for maintenance');
  await phone.pickDateTime('End date', addDays(getToday(), 4));
  await captureScreen(phone, 'fleet-maintenance');
});

test('empty fleet', async ({ openPhone }) => {
  const phone = await openPhone(getEmptyLogin('jana'));
  await openFleet(phone);
  await captureScreen(phone, 'fleet-empty');
  await phone.tapTab('My bookings');
  await captureScreen(phone, 'fleet-bookings-empty');
  const coordinatorPhone = await openPhone(getEmptyLogin('marek'));
  await openFleet(coordinatorPhone);
  await captureScreen(coordinatorPhone, 'fleet-empty-coordinator');
});
