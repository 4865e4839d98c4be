package storage

import (
	"github.com/jackc/pgx/v5/pgtype"

	"holadia/backend/internal/datasync/merge"
	"holadia/backend/internal/datasync/schema"
)

// column is a table column that a push writes.
type column[Row any] struct {
	name string
	// The result of getValue is sent as parameterType, and PostgreSQL casts it to storedType.
	parameterType string
	storedType    string
	getValue      func(Row) any
}

// saleLine is a row of sale_lines.
type saleLine struct {
	saleID     any
	lineNumber int
	values     schema.Values
}

var saleLineColumns = append(
	listFieldColumns(schema.SaleLineFields, func(line saleLine) schema.Values { return line.values }),
	column[saleLine]{name: "sale_id", parameterType: "text", storedType: "uuid", getValue: func(line saleLine) any { return line.saleID }},
	newColumn("line_number", "integer", func(line saleLine) any { return line.lineNumber }),
)

func listRecordColumns(entity *schema.Entity) []column[*merge.Record] {
	columns := append(
		listFieldColumns(entity.Fields, func(r *merge.Record) schema.Values { return r.Values }),
		newColumn("created_at", "timestamptz", func(r *merge.Record) any { return r.CreatedAt }),
		newColumn("edited_at", "timestamptz", func(r *merge.Record) any { return r.EditedAt }),
		newColumn("edited_by", "text", func(r *merge.Record) any { return r.EditedBy }),
		newColumn("field_edited_at", "jsonb", func(r *merge.Record) any { return r.FieldEditedAt }),
		newColumn("revision", "bigint", func(r *merge.Record) any { return r.Revision }),
	)
	if entity == schema.Business {
		return columns
	}
	return append(columns, newColumn("deleted_at", "timestamptz", func(r *merge.Record) any { return r.DeletedAt }))
}

func listFieldColumns[Row any](fields schema.Fields, getValues func(Row) schema.Values) []column[Row] {
	var columns []column[Row]
	for _, field := range fields {
		if field.Column != "" {
			columns = append(columns, column[Row]{
				name:          field.Column,
				parameterType: getParameterType(field),
				storedType:    field.Type.SQLName,
				getValue:      func(row Row) any { return getValues(row)[field.Name] },
			})
		}
	}
	return columns
}

func newColumn[Row any](name, sqlType string, getValue func(Row) any) column[Row] {
	return column[Row]{name: name, parameterType: sqlType, storedType: sqlType, getValue: getValue}
}

// getParameterType returns "text" for a field whose JSON value is a string, such as an id, a date or a decimal.
func getParameterType(field schema.Field) string {
	switch field.Type.SQLName {
	case "boolean", "integer", "json":
		return field.Type.SQLName
	default:
		return "text"
	}
}

// buildArguments returns businessID, followed by one array per column with the values of rows.
func buildArguments[Row any](businessID pgtype.UUID, columns []column[Row], rows []Row) []any {
	arguments := []any{businessID}
	for _, column := range columns {
		values := make(pgtype.FlatArray[any], len(rows))
		for index, row := range rows {
			values[index] = column.getValue(row)
		}
		arguments = append(arguments, values)
	}
	return arguments
}
