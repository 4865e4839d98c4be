package storage

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"holadia/backend/internal/api"
	"holadia/backend/internal/datasync/schema"
	"holadia/backend/internal/identity"
)

const (
	// A page covers a range of revisions, so its cost does not depend on the size of the business.
	// No two records share a revision, which makes this the limit on records too.
	maxPageRevisionCount = 5000
	// A page of long texts ends early, to bound the memory of the server and of the phone.
	maxPagePayloadBytes = 4 << 20
)

// Page holds changes in revision order. It can be empty while HasMore is true, when all the
// records of its range were written again later.
type Page struct {
	Changes []api.PulledChange
	Cursor  string
	HasMore bool
}

var snapshotOptions = pgx.TxOptions{BeginQuery: "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; " + useGenericPlans}

// ListChangesSince returns the next page of the changes that caller may read. cursor is empty on a first pull.
func (s *Store) ListChangesSince(ctx context.Context, caller identity.Caller, cursor string) (Page, error) {
	var page Page
	err := pgx.BeginTxFunc(ctx, s.pool, snapshotOptions, func(tx pgx.Tx) (err error) {
		page, err = s.readPage(ctx, tx, caller, cursor)
		return err
	})
	return page, err
}

func (s *Store) readPage(ctx context.Context, tx pgx.Tx, caller identity.Caller, cursor string) (Page, error) {
	latestRevision, latestCursor, err := scanLatestCursor(tx.QueryRow(ctx, selectLatestEpoch, caller.BusinessID))
	if err != nil {
		return Page{}, err
	}
	if cursor == latestCursor {
		return Page{Changes: []api.PulledChange{}, Cursor: cursor}, nil
	}
	startRevision, err := resolveCursor(ctx, tx, caller.BusinessID, cursor)
	if err != nil {
		return Page{}, err
	}
	maxRevision := min(startRevision+maxPageRevisionCount, latestRevision)
	rows, err := tx.Query(ctx, s.selectChanges, caller.BusinessID, startRevision, maxRevision, caller.UserID)
	if err != nil {
		return Page{}, fmt.Errorf("select changes: %w", err)
	}
	changes, endRevision, err := scanChanges(rows, maxRevision)
	if err != nil {
		return Page{}, fmt.Errorf("scan changes: %w", err)
	}
	endCursor, err := getCursorAt(ctx, tx, caller.BusinessID, endRevision)
	if err != nil {
		return Page{}, err
	}
	return Page{Changes: changes, Cursor: endCursor, HasMore: endRevision < latestRevision}, nil
}

// scanChanges returns the changes up to endRevision, which is maxRevision unless the page reaches
// maxPagePayloadBytes first.
func scanChanges(rows pgx.Rows, maxRevision int64) (changes []api.PulledChange, endRevision int64, err error) {
	defer rows.Close()
	changes = []api.PulledChange{}
	payloadBytes := 0
	for rows.Next() {
		var (
			change    = api.PulledChange{Op: api.PulledChangeOpUpsert}
			revision  int64
			isDeleted bool
			editedAt  time.Time
		)
		err := rows.Scan(&revision, &change.Entity, &isDeleted, &editedAt, &change.EditedBy, (*[]byte)(&change.Payload))
		if err != nil {
			return nil, 0, err
		}
		if isDeleted {
			change.Op = api.PulledChangeOpDelete
		}
		change.EditedAt = schema.FormatDateTime(editedAt)
		changes = append(changes, change)
		payloadBytes += len(change.Payload)
		if payloadBytes >= maxPagePayloadBytes {
			return changes, revision, nil
		}
	}
	return changes, maxRevision, rows.Err()
}
