// Package datasync serves POST /sync/push and GET /sync/pull.
//
// Package schema declares the entities, package merge holds the rules that apply a change to a
// record, and package storage holds the SQL.
package datasync

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"holadia/backend/internal/api"
	"holadia/backend/internal/datasync/merge"
	"holadia/backend/internal/datasync/storage"
	"holadia/backend/internal/identity"
)

// Service synchronizes the records of businesses with their members' devices.
type Service struct {
	store   *storage.Store
	getTime func() time.Time
}

// NewService returns a Service that stores records through pool and reads the server's clock from getTime.
func NewService(pool *pgxpool.Pool, getTime func() time.Time) *Service {
	return &Service{store: storage.NewStore(pool), getTime: getTime}
}

// ApplyChanges applies the valid changes in order, in one transaction, and returns a result for each change.
// Invalid data is reported in the results, never as an error.
func (s *Service) ApplyChanges(ctx context.Context, caller identity.Caller, encodedChanges []json.RawMessage) ([]api.ChangeResult, error) {
	results := make([]api.ChangeResult, len(encodedChanges))
	var changes []merge.Change
	var resultIndexes []int
	for index, encodedChange := range encodedChanges {
		sentID, change, rejection := merge.DecodeChange(encodedChange)
		results[index] = newChangeResult(sentID, rejection)
		if rejection == nil {
			changes = append(changes, change)
			resultIndexes = append(resultIndexes, index)
		}
	}

	editor := merge.Editor{UserID: caller.UserID.String(), Email: caller.Email}
	err := s.store.UpdateState(ctx, caller.BusinessID, changes, func(state *merge.State) {
		serverTime := s.getTime()
		for index, change := range changes {
			result := &results[resultIndexes[index]]
			*result = newChangeResult(result.ID, state.ApplyChange(change, editor, serverTime))
		}
	})
	if err != nil {
		return nil, err
	}
	return results, nil
}

// ReadChangesSince calls handleChange for each change of the page that follows cursor, which is empty on a first pull.
func (s *Service) ReadChangesSince(
	ctx context.Context, caller identity.Caller, cursor string, handleChange storage.ChangeHandler,
) (storage.Page, error) {
	return s.store.ReadChangesSince(ctx, caller, cursor, handleChange)
}

// GetCursor returns the cursor of a device that has pulled every change of the business.
func (s *Service) GetCursor(ctx context.Context, businessID uuid.UUID) (string, error) {
	return s.store.GetLatestCursor(ctx, businessID)
}

func newChangeResult(id string, rejection *merge.Rejection) api.ChangeResult {
	if rejection != nil {
		return api.ChangeResult{ID: id, Status: api.ChangeResultStatusRejected, Error: rejection}
	}
	return api.ChangeResult{ID: id, Status: api.ChangeResultStatusApplied}
}
