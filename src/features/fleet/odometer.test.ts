import { buildBooking, buildSlot, buildVehicle } from '@/testing/fleet-builders';

import readingCases from '../../../server/testdata/rules/odometer-reading.json';
import { getOdometerBounds, getOdometerErrorCode, parseKilometres } from './odometer';

describe('getOdometerErrorCode', () => {
  it.each(readingCases)(
    'agrees with the server for $name',
    ({ odometerKm, previousKm, nextKm, expectedCode }) => {
      const bounds = { previousKm: previousKm ?? undefined, nextKm: nextKm ?? undefined };

      expect(getOdometerErrorCode(odometerKm, bounds)).toBe(expectedCode);
    },
  );
});

describe('getOdometerBounds', () => {
  const trip = buildBooking(buildSlot('10:00', '12:00'));
  const earlierTrip = buildBooking({ ...buildSlot('08:00', '09:00'), odometerKm: 48_010 });
  const laterTrip = buildBooking({ ...buildSlot('13:00', '14:00'), odometerKm: 48_090 });

  it('uses the vehicle’s reading when the cache holds no earlier trip', () => {
    expect(getOdometerBounds(buildVehicle({ odometerKm: 48_000 }), [trip], trip)).toEqual({
      previousKm: 48_000,
    });
  });

  it('prefers an unsent earlier return to the vehicle’s reading', () => {
    expect(getOdometerBounds(buildVehicle({ odometerKm: 48_000 }), [earlierTrip, trip], trip)).toEqual({
      previousKm: 48_010,
    });
  });

  it('places a late return between its neighbours', () => {
    const bounds = getOdometerBounds(
      buildVehicle({ odometerKm: 48_090 }),
      [earlierTrip, trip, laterTrip],
      trip,
    );

    expect(bounds).toEqual({ previousKm: 48_010, nextKm: 48_090 });
  });

  it('does not bound a correction by the reading that it corrects', () => {
    const returnedTrip = { ...trip, odometerKm: 48_420 };

    const bounds = getOdometerBounds(
      buildVehicle({ odometerKm: 48_420 }),
      [earlierTrip, returnedTrip],
      returnedTrip,
    );

    expect(bounds).toEqual({ previousKm: 48_010 });
  });
});

describe('parseKilometres', () => {
  it.each(['48042', '48.042', '48,042', ' 48 042 '])('reads %j', (text) => {
    expect(parseKilometres(text)).toBe(48_042);
  });

  it.each(['', '48042,5', '48.04', '-5', '1e5', '12345678'])('refuses %j', (text) => {
    expect(parseKilometres(text)).toBeUndefined();
  });
});
