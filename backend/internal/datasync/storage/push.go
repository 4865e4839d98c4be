package storage

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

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

	state := merge.NewState()
	err = connection.SendBatch(ctx, s.buildReadBatch(businessID, changes, state)).Close()
	if errors.Is(err, pgx.ErrNoRows) {
		return identity.ErrNotAMember
	}
	if err != nil {
		return fmt.Errorf("load records: %w", err)
	}

	update(state)

	writeBatch, err := s.buildWriteBatch(businessID, state)
	if err != nil {
		return err
	}
	if err := connection.SendBatch(ctx, writeBatch).Close(); err != nil {
		return fmt.Errorf("store records: %w", err)
	}
	return nil
}
