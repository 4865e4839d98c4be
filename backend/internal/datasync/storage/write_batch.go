package storage

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"holadia/backend/internal/datasync/merge"
	"holadia/backend/internal/datasync/schema"
)

const (
	deleteSaleLines        = `DELETE FROM sale_lines WHERE business_id = $1 AND sale_id = ANY($2)`
	insertAppliedChangeIDs = `INSERT INTO applied_changes (business_id, id) SELECT $1, unnest($2::uuid[])`
	updateLastRevision     = `UPDATE businesses SET last_revision = $2 WHERE id = $1`
	notifyListeners        = `SELECT pg_notify('business_changes', $1)`
)

// buildWriteBatch returns a batch that stores the changes in state, commits, and notifies the listeners.
func (s *Store) buildWriteBatch(businessID uuid.UUID, state *merge.State) *pgx.Batch {
	batch := &pgx.Batch{}
	batch.Queue(insertAppliedChangeIDs, businessID, state.NewChangeIDs)
	if len(state.ChangedRecords) == 0 {
		batch.Queue("COMMIT")
		return batch
	}
	for _, entity := range schema.Entities {
		if records := state.ChangedRecords[entity]; len(records) > 0 {
			batch.Queue(s.statementsByEntity[entity].upsertRecords, businessID, records)
		}
	}
	s.queueSaleLineWrites(batch, businessID, state.ChangedRecords[schema.Sale])
	batch.Queue(updateLastRevision, businessID, state.LastRevision)
	batch.Queue("COMMIT")
	// A transaction that notifies holds a cluster-wide lock until its commit is on disk, so notifying
	// before COMMIT would make the pushes of all businesses wait for each other.
	batch.Queue(notifyListeners, fmt.Sprintf("%s:%d", businessID, state.LastRevision))
	return batch
}

func (s *Store) queueSaleLineWrites(batch *pgx.Batch, businessID uuid.UUID, sales []*merge.Record) {
	var storedSaleIDs []any
	for _, sale := range sales {
		if !sale.IsNew {
			storedSaleIDs = append(storedSaleIDs, sale.Values["id"])
		}
	}
	if len(storedSaleIDs) > 0 {
		batch.Queue(deleteSaleLines, businessID, storedSaleIDs)
	}
	if len(sales) > 0 {
		batch.Queue(s.insertSaleLines, businessID, sales)
	}
}
