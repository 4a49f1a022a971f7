package httpapi

import (
	"bytes"
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/fleet"
)

func (s *Server) PutVehicle(ctx context.Context, request api.PutVehicleRequestObject) (api.PutVehicleResponseObject, error) {
	record, err := fleet.PutVehicle(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutVehicle200JSONResponse(record), err
}

func (s *Server) PutAdminVehicle(ctx context.Context, request api.PutAdminVehicleRequestObject) (api.PutAdminVehicleResponseObject, error) {
	record, err := fleet.PutVehicle(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutAdminVehicle200JSONResponse(record), err
}

func (s *Server) PutVehicleBooking(ctx context.Context, request api.PutVehicleBookingRequestObject) (api.PutVehicleBookingResponseObject, error) {
	record, err := fleet.PutBooking(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutVehicleBooking200JSONResponse(record), err
}

func (s *Server) CancelVehicleBooking(ctx context.Context, request api.CancelVehicleBookingRequestObject) (api.CancelVehicleBookingResponseObject, error) {
	record, err := fleet.CancelBooking(ctx, s.Store, getActor(ctx), request.ID)
	return api.CancelVehicleBooking200JSONResponse(record), err
}

func (s *Server) ReturnVehicleBooking(ctx context.Context, request api.ReturnVehicleBookingRequestObject) (api.ReturnVehicleBookingResponseObject, error) {
	record, err := fleet.ReturnBooking(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.ReturnVehicleBooking200JSONResponse(record), err
}

func (s *Server) GetTripLog(ctx context.Context, request api.GetTripLogRequestObject) (api.GetTripLogResponseObject, error) {
	record, err := fleet.GetTripLog(ctx, s.Store, getActor(ctx), request.ID, request.Month)
	return api.GetTripLog200JSONResponse(record), err
}

func (s *Server) ExportTripLog(ctx context.Context, request api.ExportTripLogRequestObject) (api.ExportTripLogResponseObject, error) {
	workbook, err := fleet.ExportTripLog(ctx, s.Store, getActor(ctx), request.ID, request.Month)
	return api.ExportTripLog200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body: bytes.NewReader(workbook), ContentLength: int64(len(workbook)),
	}, err
}
