package storage

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"holadia/backend/internal/apperror"
	"holadia/backend/internal/identity"
)

// A cursor is "<revision>.<epoch>". The migration that creates revision_epochs explains how the
// epoch reveals a restored database.
const cursorSeparator = "."

const (
	selectLatestEpoch = `
		SELECT last_revision, epoch FROM revision_epochs
		WHERE business_id = $1 ORDER BY last_revision DESC LIMIT 1`
	selectEpochOfRevision = `
		SELECT epoch FROM revision_epochs
		WHERE business_id = $1 AND last_revision >= $2 ORDER BY last_revision LIMIT 1`
)

// errStaleCursor also covers a malformed cursor, since the remedy is the same.
var errStaleCursor = apperror.New(apperror.CodeStaleCursor, "since is not a cursor in the history of this business; pull again without it")

// GetLatestCursor returns the cursor that a pull of all the changes of a business ends with.
func (s *Store) GetLatestCursor(ctx context.Context, businessID uuid.UUID) (string, error) {
	_, cursor, err := scanLatestCursor(s.pool.QueryRow(ctx, selectLatestEpoch, businessID))
	return cursor, err
}

func scanLatestCursor(row pgx.Row) (revision int64, cursor string, err error) {
	var epoch string
	err = row.Scan(&revision, &epoch)
	if errors.Is(err, pgx.ErrNoRows) {
		return 0, "", identity.ErrNotAMember
	}
	if err != nil {
		return 0, "", fmt.Errorf("select latest epoch: %w", err)
	}
	return revision, formatCursor(revision, epoch), nil
}

// getCursorAt returns errStaleCursor when the business has not reached revision.
func getCursorAt(ctx context.Context, tx pgx.Tx, businessID uuid.UUID, revision int64) (string, error) {
	var epoch string
	err := tx.QueryRow(ctx, selectEpochOfRevision, businessID, revision).Scan(&epoch)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", errStaleCursor
	}
	if err != nil {
		return "", fmt.Errorf("select epoch of revision %d: %w", revision, err)
	}
	return formatCursor(revision, epoch), nil
}

// resolveCursor returns the revision of cursor, which is 0 for the empty cursor of a first pull.
func resolveCursor(ctx context.Context, tx pgx.Tx, businessID uuid.UUID, cursor string) (int64, error) {
	if cursor == "" {
		return 0, nil
	}
	revisionText, _, _ := strings.Cut(cursor, cursorSeparator)
	revision, err := strconv.ParseInt(revisionText, 10, 64)
	if err != nil || revision < 1 {
		return 0, errStaleCursor
	}
	expectedCursor, err := getCursorAt(ctx, tx, businessID, revision)
	if err != nil {
		return 0, err
	}
	if cursor != expectedCursor {
		return 0, errStaleCursor
	}
	return revision, nil
}

func formatCursor(revision int64, epoch string) string {
	return strconv.FormatInt(revision, 10) + cursorSeparator + epoch
}
