// Package fleet keeps an organisation's vehicles and their bookings.
package fleet

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
)

// Module syncs all vehicles and bookings of the organisation.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityVehicle, "readable_vehicles", listVehiclesByIDs,
		func(record api.Vehicle) uuid.UUID { return record.ID }),
	feed.NewEntity(api.EntityVehicleBooking, "readable_vehicle_bookings", listBookingsByIDs,
		func(record api.VehicleBooking) uuid.UUID { return record.ID }),
}}
