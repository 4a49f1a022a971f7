package clientexport

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/assignment"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/calendar"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/contact"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/docentry"
	"fallbuch/server/internal/file"
	"fallbuch/server/internal/organisation"
	"fallbuch/server/internal/quota"
	"fallbuch/server/internal/task"
	"fallbuch/server/internal/timeentry"
)

var exportedEntities = slices.Concat(
	assignment.Module.SyncEntities, calendar.Module.SyncEntities, contact.Module.SyncEntities, docentry.Module.SyncEntities,
	file.Module.SyncEntities, quota.Module.SyncEntities, task.Module.SyncEntities, timeentry.Module.SyncEntities,
)

// clientFile is the content of the archive's JSON file.
type clientFile struct {
	ExportedAt       time.Time  `json:"exportedAt"`
	Checkpoint       string     `json:"checkpoint"`
	OrganisationName string     `json:"organisationName"`
	Client           api.Client `json:"client"`
	// Records holds the API's records by entity, oldest first.
	Records           map[api.Entity][]any `json:"records"`
	OmittedDraftCount int                  `json:"omittedDraftCount"`

	displayNames map[uuid.UUID]string
}

func listRecords[Record any](content clientFile, entity api.Entity) []Record {
	return api.MapSlice(content.Records[entity], func(record any) Record { return record.(Record) })
}

func loadClientFile(ctx context.Context, q *queries.Queries, actor access.Actor, clientID uuid.UUID, now time.Time) (clientFile, error) {
	content := clientFile{ExportedAt: now.In(actor.Location), displayNames: map[uuid.UUID]string{}}
	checkpoint, err := audit.GetCheckpoint(ctx, q, actor.OrgID)
	if err != nil {
		return content, err
	}
	provider, err := organisation.Get(ctx, q, actor)
	if err != nil {
		return content, err
	}
	content.Checkpoint, content.OrganisationName = checkpoint.String(), provider.Name
	if content.Client, err = client.Get(ctx, q, actor, clientID); err != nil {
		return content, err
	}
	if content.Records, err = loadRecords(ctx, q, actor, clientID); err != nil {
		return content, err
	}
	if content.OmittedDraftCount, err = q.CountClientDrafts(ctx, clientID); err != nil {
		return content, fmt.Errorf("count drafts: %w", err)
	}
	users, err := q.ListUserDisplayNames(ctx, actor.OrgID)
	for _, user := range users {
		content.displayNames[user.ID] = user.DisplayName
	}
	return content, err
}

func loadRecords(ctx context.Context, q *queries.Queries, actor access.Actor, clientID uuid.UUID) (map[api.Entity][]any, error) {
	rows, err := q.ListClientRecordIDs(ctx, clientID)
	if err != nil {
		return nil, fmt.Errorf("list record ids: %w", err)
	}
	idsByEntity, indexByID := map[string][]uuid.UUID{}, map[uuid.UUID]int{}
	for index, row := range rows {
		idsByEntity[row.Entity] = append(idsByEntity[row.Entity], row.ID)
		indexByID[row.ID] = index
	}
	records := map[api.Entity][]any{}
	for _, entity := range exportedEntities {
		changes, err := entity.Load(ctx, q, actor, idsByEntity[string(entity.Name)])
		if err != nil {
			return nil, err
		}
		slices.SortFunc(changes, func(first, second api.Change) int { return indexByID[first.ID] - indexByID[second.ID] })
		records[entity.Name] = api.MapSlice(changes, func(change api.Change) any { return change.Record })
	}
	return records, nil
}
