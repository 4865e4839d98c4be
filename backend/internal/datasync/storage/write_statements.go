package storage

import (
	"fmt"
	"strings"

	"holadia/backend/internal/datasync/schema"
)

// recordsetSource expands $2, a JSON array of merge.Record, into rows named record.
const recordsetSource = `jsonb_to_recordset($2) AS record(
	"Values" jsonb, "CreatedAt" timestamptz, "EditedAt" timestamptz, "EditedBy" text,
	"FieldEditedAt" jsonb, "DeletedAt" timestamptz, "Revision" bigint)`

// buildUpsertRecords returns a statement that stores the records in $2, without their sale lines.
func buildUpsertRecords(entity *schema.Entity) string {
	columns, definitions := listFieldColumns(entity.Fields)
	columns = append(columns, "created_at", "edited_at", "edited_by", "field_edited_at", "revision")
	selectList := `field.*, "CreatedAt", "EditedAt", "EditedBy", "FieldEditedAt", "Revision"`
	if entity != schema.Business {
		columns = append(columns, "business_id", "deleted_at")
		selectList += `, $1, "DeletedAt"`
	}
	return fmt.Sprintf(`
		INSERT INTO %[1]s (%[2]s)
		SELECT %[3]s FROM %[4]s, jsonb_to_record("Values") AS field(%[5]s)
		ON CONFLICT ON CONSTRAINT %[1]s_pkey DO UPDATE SET (%[2]s) = (excluded.%[6]s)
		WHERE %[1]s.%[7]s = $1`,
		entity.Table, strings.Join(columns, ", "), selectList, recordsetSource, strings.Join(definitions, ", "),
		strings.Join(columns, ", excluded."), getBusinessIDColumn(entity))
}

// buildInsertSaleLines returns a statement that stores the lines of the sales in $2.
func buildInsertSaleLines() string {
	columns, definitions := listFieldColumns(schema.SaleLineFields)
	return fmt.Sprintf(`
		INSERT INTO sale_lines (business_id, sale_id, line_number, %s)
		SELECT $1, ("Values" ->> 'id')::uuid, line.ordinality, field.*
		FROM %s,
			jsonb_array_elements("Values" -> 'lines') WITH ORDINALITY AS line,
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
