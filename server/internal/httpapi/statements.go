package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/statement"
	"fallbuch/server/internal/yearmonth"
)

func (s *Server) GetStatementOverview(ctx context.Context, request api.GetStatementOverviewRequestObject) (api.GetStatementOverviewResponseObject, error) {
	list, err := statement.GetOverview(ctx, s.Store, getActor(ctx), yearmonth.MustParse(request.Params.Month))
	return api.GetStatementOverview200JSONResponse(list), err
}

func (s *Server) GetStatement(ctx context.Context, request api.GetStatementRequestObject) (api.GetStatementResponseObject, error) {
	detail, err := statement.GetDetail(ctx, s.Store, getActor(ctx), request.UserID, yearmonth.MustParse(request.Month))
	return api.GetStatement200JSONResponse(detail), err
}

func (s *Server) SubmitStatement(ctx context.Context, request api.SubmitStatementRequestObject) (api.SubmitStatementResponseObject, error) {
	record, err := statement.Submit(ctx, s.Store, getActor(ctx), request.UserID, yearmonth.MustParse(request.Month))
	return api.SubmitStatement200JSONResponse(record), err
}

func (s *Server) ReopenStatement(ctx context.Context, request api.ReopenStatementRequestObject) (api.ReopenStatementResponseObject, error) {
	record, err := statement.Reopen(ctx, s.Store, getActor(ctx), request.UserID, yearmonth.MustParse(request.Month), request.Body.Reason)
	return api.ReopenStatement200JSONResponse(record), err
}

func (s *Server) LockStatement(ctx context.Context, request api.LockStatementRequestObject) (api.LockStatementResponseObject, error) {
	record, err := statement.Lock(ctx, s.Store, getActor(ctx), request.UserID, yearmonth.MustParse(request.Month))
	return api.LockStatement200JSONResponse(record), err
}

func (s *Server) LockSubmittedStatements(ctx context.Context, request api.LockSubmittedStatementsRequestObject) (api.LockSubmittedStatementsResponseObject, error) {
	list, err := statement.LockAllSubmitted(ctx, s.Store, getActor(ctx), yearmonth.MustParse(request.Body.Month), request.Body.UserIds)
	return api.LockSubmittedStatements200JSONResponse(list), err
}

func (s *Server) ExportTimeEntries(ctx context.Context, request api.ExportTimeEntriesRequestObject) (api.ExportTimeEntriesResponseObject, error) {
	export := statement.ExportXLSX
	if acceptsMediaType(request.Params.Accept, "text/csv") {
		export = statement.ExportCSV
	}
	file, err := export(ctx, s.Store, getActor(ctx), yearmonth.MustParse(request.Month), request.Params.UserID)
	return s.newDownloadResponse(file), err
}
