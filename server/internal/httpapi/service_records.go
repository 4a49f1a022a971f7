package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/servicerecord"
	"fallbuch/server/internal/yearmonth"
)

func (s *Server) GetServiceRecord(ctx context.Context, request api.GetServiceRecordRequestObject) (api.GetServiceRecordResponseObject, error) {
	actor, month := getActor(ctx), yearmonth.MustParse(request.Month)
	switch {
	case acceptsMediaType(request.Params.Accept, "application/pdf"):
		file, err := servicerecord.ExportPDF(ctx, s.Store, actor, request.ID, month)
		return s.newDownloadResponse(file), err
	case acceptsMediaType(request.Params.Accept, "text/csv"):
		file, err := servicerecord.ExportCSV(ctx, s.Store, actor, request.ID, month)
		return s.newDownloadResponse(file), err
	default:
		record, err := servicerecord.Get(ctx, s.Store, actor, request.ID, month)
		return api.GetServiceRecord200JSONResponse(record), err
	}
}

func (s *Server) ListServiceRecords(ctx context.Context, request api.ListServiceRecordsRequestObject) (api.ListServiceRecordsResponseObject, error) {
	list, err := servicerecord.ListSummaries(ctx, s.Store, getActor(ctx), yearmonth.MustParse(request.Month))
	return api.ListServiceRecords200JSONResponse(list), err
}

func (s *Server) ExportServiceRecords(ctx context.Context, request api.ExportServiceRecordsRequestObject) (api.ExportServiceRecordsResponseObject, error) {
	file, err := servicerecord.ExportArchive(ctx, s.Store, getActor(ctx), yearmonth.MustParse(request.Month))
	return s.newDownloadResponse(file), err
}
