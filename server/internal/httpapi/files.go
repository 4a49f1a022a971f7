package httpapi

import (
	"context"
	"mime"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/file"
)

func (s *Server) UploadFile(ctx context.Context, request api.UploadFileRequestObject) (api.UploadFileResponseObject, error) {
	record, err := file.Upload(ctx, s.Store, file.NewStorage(s.Config), getActor(ctx), request.Body)
	return api.UploadFile200JSONResponse(record), err
}

func (s *Server) DownloadFile(ctx context.Context, request api.DownloadFileRequestObject) (api.DownloadFileResponseObject, error) {
	record, content, err := file.Download(ctx, s.Store, file.NewStorage(s.Config), getActor(ctx), request.ID)
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": file.GetSafeName(record)})
	return api.DownloadFile200AsteriskResponse{
		Body: content, ContentType: record.Mime, ContentLength: int64(record.SizeBytes),
		Headers: api.DownloadFile200ResponseHeaders{ContentDisposition: disposition},
	}, err
}

func (s *Server) DeleteFile(ctx context.Context, request api.DeleteFileRequestObject) (api.DeleteFileResponseObject, error) {
	return api.DeleteFile204Response{}, file.Delete(ctx, s.Store, getActor(ctx), request.ID)
}

func (s *Server) ListClientFiles(ctx context.Context, request api.ListClientFilesRequestObject) (api.ListClientFilesResponseObject, error) {
	list, err := file.ListByClient(ctx, s.Store, getActor(ctx), request.ID, request.Params)
	return api.ListClientFiles200JSONResponse(list), err
}
