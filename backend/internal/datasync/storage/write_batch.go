package storage

import (
	"fmt"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"holadia/backend/internal/database"
	"holadia/backend/internal/datasync/merge"
	"holadia/backend/internal/datasync/schema"
)

const (
	deleteSaleLines        = `DELETE FROM sale_lines WHERE business_id = $1 AND sale_id = $2`
	insertAppliedChangeIDs = `INSERT INTO applied_changes (business_id, id) SELECT $1, unnest($2::text[])::uuid`
	updateLastRevision     = `UPDATE businesses SET last_revision = $2 WHERE id = $1`
)

// buildWriteBatch returns a batch that stores the changes in state, commits, and notifies the listeners.
func (s *Store) buildWriteBatch(businessID uuid.UUID, state *merge.State) (*pgx.Batch, error) {
	batch := &pgx.Batch{}
	batch.Queue(insertAppliedChangeIDs, businessID, state.NewChangeIDs)
	if len(state.ChangedRecords) == 0 {
		batch.Queue("COMMIT")
		return batch, nil
	}
	if err := s.queueRecordWrites(batch, businessID, state.ChangedRecords); err != nil {
		return nil, err
	}
	batch.Queue(updateLastRevision, businessID, state.LastRevision)
	batch.Queue("COMMIT")
	// A transaction that notifies holds a cluster-wide lock until its commit is on disk, so notifying
	// before COMMIT would make the pushes of all businesses wait for each other.
	database.QueueBusinessChange(batch, businessID, state.LastRevision)
	return batch, nil
}

func (s *Store) queueRecordWrites(batch *pgx.Batch, businessID uuid.UUID, recordsByEntity map[*schema.Entity][]*merge.Record) error {
	for _, sale := range recordsByEntity[schema.Sale] {
		if !sale.IsNew {
			batch.Queue(deleteSaleLines, businessID, sale.Values["id"])
		}
	}
	for _, entity := range schema.Entities {
		records, hasRecords := recordsByEntity[entity]
		if !hasRecords {
			continue
		}
		encodedRecords, err := json.Marshal(records)
		if err != nil {
			return fmt.Errorf("encode %s records: %w", entity.Name, err)
		}
		batch.Queue(s.statementsByEntity[entity].upsertRecords, businessID, encodedRecords)
	}
	return nil
}
