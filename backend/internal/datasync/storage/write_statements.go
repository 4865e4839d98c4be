package storage

import (
	"fmt"
	"strings"

	"holadia/backend/internal/datasync/schema"
)

// recordsetSource expands $2, a JSON array of merge.Record, into rows.
const recordsetSource = `jsonb_to_recordset($2) AS record(
	payload jsonb, created_at timestamptz, edited_at timestamptz, edited_by text,
	field_edited_at jsonb, deleted_at timestamptz, revision bigint)`

// buildUpsertRecords returns a statement that stores the records in $2. A sale's earlier lines must be deleted first.
func buildUpsertRecords(entity *schema.Entity) string {
	if entity == schema.Sale {
		return fmt.Sprintf("WITH upserted_sales AS (%s) %s", buildUpsertRows(entity), buildInsertSaleLines())
	}
	return buildUpsertRows(entity)
}

func buildUpsertRows(entity *schema.Entity) string {
	columns, definitions := listFieldColumns(entity.Fields)
	columns = append(columns, "created_at", "edited_at", "edited_by", "field_edited_at", "revision")
	selectList := "field.*, created_at, edited_at, edited_by, field_edited_at, revision"
	if entity != schema.Business {
		columns = append(columns, "business_id", "deleted_at")
		selectList += ", $1, deleted_at"
	}
	return fmt.Sprintf(`
		INSERT INTO %[1]s (%[2]s)
		SELECT %[3]s FROM %[4]s, jsonb_to_record(payload) AS field(%[5]s)
		ON CONFLICT ON CONSTRAINT %[1]s_pkey DO UPDATE SET (%[2]s) = (excluded.%[6]s)
		WHERE %[1]s.%[7]s = $1`,
		entity.Table, strings.Join(columns, ", "), selectList, recordsetSource, strings.Join(definitions, ", "),
		strings.Join(columns, ", excluded."), getBusinessIDColumn(entity))
}

func buildInsertSaleLines() string {
	columns, definitions := listFieldColumns(schema.SaleLineFields)
	return fmt.Sprintf(`
		INSERT INTO sale_lines (business_id, sale_id, line_number, %s)
		SELECT $1, (payload ->> 'id')::uuid, line.ordinality, field.*
		FROM %s,
			jsonb_array_elements(payload -> 'lines') WITH ORDINALITY AS line,
			jsonb_to_record(line.value) AS field(%s)`,
		strings.Join(columns, ", "), recordsetSource, strings.Join(definitions, ", "))
}

// listFieldColumns returns the column of each stored field, and the definition that reads the field from JSON.
func listFieldColumns(fields schema.Fields) (columns, definitions []string) {
	for _, field := range fields {
		if field.Column != "" {
			columns = append(columns, field.Column)
			definitions = append(definitions, fmt.Sprintf("%q %s", field.Name, field.Type.SQLName))
		}
	}
	return columns, definitions
}
