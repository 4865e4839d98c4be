package storage

import (
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"holadia/backend/internal/datasync/merge"
	"holadia/backend/internal/datasync/schema"
)

const lockBusiness = `SELECT last_revision FROM businesses WHERE id = $1 FOR NO KEY UPDATE`

var selectAppliedChangeIDs = buildSelectByIDs("id", "applied_changes", "business_id")

// buildReadBatch returns a batch that begins a transaction, locks the business and fills state.
func (s *Store) buildReadBatch(businessID pgtype.UUID, changes []merge.Change, state *merge.State) *pgx.Batch {
	changeIDs := make([]string, len(changes))
	recordIDs := map[string][]string{}
	targetIDs := map[string][]string{}
	for index, change := range changes {
		changeIDs[index] = change.ID
		recordIDs[change.Entity.Name] = append(recordIDs[change.Entity.Name], change.RecordID)
		for _, reference := range change.References {
			target := reference.Target
			targetIDs[target.EntityName] = append(targetIDs[target.EntityName], target.ID)
		}
	}

	batch := &pgx.Batch{}
	// At this level, the queries after the lock see what its previous holder committed.
	batch.Queue("BEGIN ISOLATION LEVEL READ COMMITTED")
	batch.Queue(useGenericPlans)
	batch.Queue(lockBusiness, businessID).QueryRow(func(row pgx.Row) error { return row.Scan(&state.LastRevision) })
	forEachID(batch.Queue(selectAppliedChangeIDs, businessID, changeIDs), func(id string) {
		state.IsChangeApplied[id] = true
	})
	for entity, statements := range s.statementsByEntity {
		if ids := removeDuplicates(recordIDs[entity.Name]); len(ids) > 0 {
			batch.Queue(statements.selectRecords, businessID, ids).Query(func(rows pgx.Rows) error {
				return scanRecords(rows, entity, state)
			})
		}
		if ids := removeDuplicates(targetIDs[entity.Name]); len(ids) > 0 {
			forEachID(batch.Queue(statements.selectIDs, businessID, ids), func(id string) {
				state.HasRecord[schema.Key{EntityName: entity.Name, ID: id}] = true
			})
		}
	}
	return batch
}

// forEachID calls handleID for each row of query when its batch runs.
func forEachID(query *pgx.QueuedQuery, handleID func(id string)) {
	query.Query(func(rows pgx.Rows) error {
		var id string
		_, err := pgx.ForEachRow(rows, []any{&id}, func() error {
			handleID(id)
			return nil
		})
		return err
	})
}

func scanRecords(rows pgx.Rows, entity *schema.Entity, state *merge.State) error {
	for rows.Next() {
		key := schema.Key{EntityName: entity.Name}
		record := &merge.Record{}
		err := rows.Scan(&key.ID, &record.Values, &record.CreatedAt, &record.EditedAt, &record.EditedBy,
			&record.FieldEditedAt, &record.DeletedAt)
		if err != nil {
			return err
		}
		state.Records[key] = record
	}
	return rows.Err()
}

func removeDuplicates(ids []string) []string {
	slices.Sort(ids)
	return slices.Compact(ids)
}
