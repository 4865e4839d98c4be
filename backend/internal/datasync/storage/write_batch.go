package storage

import (
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"holadia/backend/internal/database"
	"holadia/backend/internal/datasync/merge"
	"holadia/backend/internal/datasync/schema"
)

const (
	deleteSaleLines        = `DELETE FROM sale_lines WHERE business_id = $1 AND sale_id = $2`
	insertAppliedChangeIDs = `INSERT INTO applied_changes (business_id, id) SELECT $1, unnest($2::text[])::uuid`
	updateLastRevision     = `UPDATE businesses SET last_revision = $2 WHERE id = $1`
)

var insertSaleLines = buildInsertRows("sale_lines", saleLineColumns)

// buildWriteBatch returns a batch that stores the changes in state, commits, and notifies the listeners.
func (s *Store) buildWriteBatch(businessID pgtype.UUID, state *merge.State) *pgx.Batch {
	batch := &pgx.Batch{}
	batch.Queue(insertAppliedChangeIDs, businessID, state.NewChangeIDs)
	if len(state.ChangedRecords) == 0 {
		batch.Queue("COMMIT")
		return batch
	}
	for _, entity := range schema.Entities {
		if records := state.ChangedRecords[entity]; len(records) > 0 {
			statements := s.statementsByEntity[entity]
			batch.Queue(statements.upsertRecords, buildArguments(businessID, statements.upsertColumns, records)...)
		}
	}
	if sales := state.ChangedRecords[schema.Sale]; len(sales) > 0 {
		queueSaleLineWrites(batch, businessID, sales)
	}
	batch.Queue(updateLastRevision, businessID, state.LastRevision)
	batch.Queue("COMMIT")
	// A transaction that notifies holds a cluster-wide lock until its commit is on disk, so notifying
	// before COMMIT would make the pushes of all businesses wait for each other.
	database.QueueBusinessChange(batch, businessID.Bytes, state.LastRevision)
	return batch
}

// queueSaleLineWrites replaces all the lines of sales.
func queueSaleLineWrites(batch *pgx.Batch, businessID pgtype.UUID, sales []*merge.Record) {
	var lines []saleLine
	for _, sale := range sales {
		saleID := sale.Values["id"]
		if !sale.IsNew {
			batch.Queue(deleteSaleLines, businessID, saleID)
		}
		for index, line := range sale.Values["lines"].([]any) {
			lines = append(lines, saleLine{saleID: saleID, lineNumber: index + 1, values: line.(schema.Values)})
		}
	}
	batch.Queue(insertSaleLines, buildArguments(businessID, saleLineColumns, lines)...)
}
