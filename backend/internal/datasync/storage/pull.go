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

// ChangeHandler receives the changes of a page in revision order. An error ends the pull.
type ChangeHandler func(api.PulledChange) error

// Page describes where a page ends. A page can be empty while HasMore is true, when all the
// records of its range were written again later.
type Page struct {
	Cursor  string
	HasMore bool
}

var snapshotOptions = pgx.TxOptions{BeginQuery: "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; " + useGenericPlans}

// ReadChangesSince calls handleChange for the next page of the changes that caller may read.
// cursor is empty on a first pull.
func (s *Store) ReadChangesSince(ctx context.Context, caller identity.Caller, cursor string, handleChange ChangeHandler) (Page, error) {
	var page Page
	err := pgx.BeginTxFunc(ctx, s.pool, snapshotOptions, func(tx pgx.Tx) (err error) {
		page, err = s.readPage(ctx, tx, caller, cursor, handleChange)
		return err
	})
	return page, err
}

func (s *Store) readPage(ctx context.Context, tx pgx.Tx, caller identity.Caller, cursor string, handleChange ChangeHandler) (Page, error) {
	latestRevision, latestCursor, err := scanLatestCursor(tx.QueryRow(ctx, selectLatestEpoch, caller.BusinessID))
	if err != nil {
		return Page{}, err
	}
	if cursor == latestCursor {
		return Page{Cursor: cursor}, nil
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
	endRevision, err := scanChanges(rows, maxRevision, handleChange)
	if err != nil {
		return Page{}, fmt.Errorf("scan changes: %w", err)
	}
	endCursor, err := getCursorAt(ctx, tx, caller.BusinessID, endRevision)
	if err != nil {
		return Page{}, err
	}
	return Page{Cursor: endCursor, HasMore: endRevision < latestRevision}, nil
}

// scanChanges calls handleChange for the changes up to endRevision, which is maxRevision unless
// the page reaches maxPagePayloadBytes first.
func scanChanges(rows pgx.Rows, maxRevision int64, handleChange ChangeHandler) (endRevision int64, err error) {
	defer rows.Close()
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
			return 0, err
		}
		if isDeleted {
			change.Op = api.PulledChangeOpDelete
		}
		change.EditedAt = schema.FormatDateTime(editedAt)
		if err := handleChange(change); err != nil {
			return 0, err
		}
		payloadBytes += len(change.Payload)
		if payloadBytes >= maxPagePayloadBytes {
			return revision, nil
		}
	}
	return maxRevision, rows.Err()
}
