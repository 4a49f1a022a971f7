import type { ScreenDefinitions } from '@/components/screen-definitions';

export type FleetRoutes = {
  Fleet: undefined;
  VehicleBooking: { id: string };
  VehicleBookingEditor: { id?: string } | undefined;
};

export const fleetScreens: ScreenDefinitions<FleetRoutes> = {};
