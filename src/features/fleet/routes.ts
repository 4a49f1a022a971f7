import type { VehicleBooking } from '@/api/schema';
import type { ScreenDefinitions } from '@/components/screen-definitions';

/** With `id` it opens that booking. The other parameters prefill a new one. */
export type BookingEditorParams = Partial<
  Pick<
    VehicleBooking,
    'id' | 'kind' | 'vehicleId' | 'start' | 'end' | 'purpose' | 'assignmentId' | 'calendarItemId'
  >
> & { hasTravelTime?: boolean };

export type FleetRoutes = {
  Fleet: undefined;
  VehicleBooking: { id: string };
  VehicleBookingEditor: BookingEditorParams | undefined;
};

export const fleetScreens: ScreenDefinitions<FleetRoutes> = {};
