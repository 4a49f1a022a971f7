import type { VehicleBooking } from '@/api/schema';
import type { ScreenDefinitions } from '@/components/screen-definitions';
import type { Day } from '@/lib/dates';

import { BookingEditorScreen } from './booking-editor-screen';
import { BookingScreen } from './booking-screen';
import { FleetScreen } from './fleet-screen';
import { ReturnScreen } from './return-screen';
import { TripLogScreen } from './trip-log-screen';
import { VehicleEditorScreen } from './vehicle-editor-screen';
import { VehicleScreen } from './vehicle-screen';
import { VehiclesScreen } from './vehicles-screen';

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
  VehicleReturn: { id: string };
  Vehicle: { id: string; day?: Day };
  Vehicles: undefined;
  VehicleEditor: { id?: string } | undefined;
  TripLog: { vehicleId: string };
};

export const fleetScreens: ScreenDefinitions<FleetRoutes> = {
  Fleet: { component: FleetScreen },
  VehicleBooking: { component: BookingScreen },
  VehicleBookingEditor: { component: BookingEditorScreen, presentation: 'form' },
  VehicleReturn: { component: ReturnScreen, presentation: 'form' },
  Vehicle: { component: VehicleScreen },
  Vehicles: { component: VehiclesScreen, minimumRole: 'coordinator' },
  VehicleEditor: { component: VehicleEditorScreen, presentation: 'form', minimumRole: 'coordinator' },
  TripLog: { component: TripLogScreen, minimumRole: 'coordinator' },
};
