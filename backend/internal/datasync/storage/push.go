package storage

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"holadia/backend/internal/datasync/merge"
	"holadia/backend/internal/identity"
)

// UpdateState locks the business, loads the state that changes need, calls update and stores the result.
//
// It takes two round trips for any number of changes, because BEGIN and COMMIT travel in the same
// batches as the reads and the writes.
func (s *Store) UpdateState(ctx context.Context, businessID uuid.UUID, changes []merge.Change, update func(*merge.State)) error {
	connection, err := s.pool.Acquire(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	// The pool closes a connection that is released inside a transaction, which rolls the transaction back.
	defer connection.Release()

	// pgx encodes a pgtype.UUID directly, and a uuid.UUID only by formatting and parsing its string.
	businessIDParameter := pgtype.UUID{Bytes: businessID, Valid: true}
	state := merge.NewState()
	err = connection.SendBatch(ctx, s.buildReadBatch(businessIDParameter, changes, state)).Close()
	if errors.Is(err, pgx.ErrNoRows) {
		return identity.ErrNotAMember
	}
	if err != nil {
		return fmt.Errorf("load records: %w", err)
	}

	update(state)

	if err := connection.SendBatch(ctx, s.buildWriteBatch(businessIDParameter, state)).Close(); err != nil {
		return fmt.Errorf("store records: %w", err)
	}
	return nil
}
