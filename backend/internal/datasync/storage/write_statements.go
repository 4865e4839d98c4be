package storage

import (
	"fmt"
	"strings"

	"holadia/backend/internal/datasync/merge"
	"holadia/backend/internal/datasync/schema"
)

// buildUpsertRecords returns a statement that stores new and changed records. It takes one array per column.
func buildUpsertRecords(entity *schema.Entity, columns []column[*merge.Record]) string {
	if entity == schema.Business {
		return fmt.Sprintf(`UPDATE businesses SET (%s) = (SELECT %s) WHERE id = $1`,
			joinColumnNames(columns, ""), buildUnnestList(columns))
	}
	return fmt.Sprintf(`%s ON CONFLICT (business_id, id) DO UPDATE SET (%s) = (%s)`,
		buildInsertRows(entity.Table, columns), joinColumnNames(columns, ""), joinColumnNames(columns, "excluded."))
}

// buildInsertRows returns a statement that inserts any number of rows. It takes one array per column.
func buildInsertRows[Row any](table string, columns []column[Row]) string {
	return fmt.Sprintf(`INSERT INTO %s (business_id, %s) SELECT $1, %s`,
		table, joinColumnNames(columns, ""), buildUnnestList(columns))
}

// buildUnnestList returns a select list that expands the arrays from $2 onwards into rows.
func buildUnnestList[Row any](columns []column[Row]) string {
	expressions := make([]string, len(columns))
	for index, column := range columns {
		expressions[index] = fmt.Sprintf("unnest($%d::%s[])::%s", index+2, column.parameterType, column.storedType)
	}
	return strings.Join(expressions, ", ")
}

func joinColumnNames[Row any](columns []column[Row], prefix string) string {
	names := make([]string, len(columns))
	for index, column := range columns {
		names[index] = prefix + column.name
	}
	return strings.Join(names, ", ")
}
