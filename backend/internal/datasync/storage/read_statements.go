package storage

import (
	"fmt"
	"strings"

	"holadia/backend/internal/datasync/schema"
)

// buildSelectIDs returns a query for those of the ids in $2 that exist.
func buildSelectIDs(entity *schema.Entity) string {
	return buildSelectByIDs("id", entity.Table, getBusinessIDColumn(entity))
}

// buildSelectRecords returns a query for the records whose ids are in $2, in the form that scanRecords reads.
func buildSelectRecords(entity *schema.Entity) string {
	selectList := fmt.Sprintf(
		`id, %s, date_trunc('milliseconds', created_at), date_trunc('milliseconds', edited_at),
		edited_by, field_edited_at, %s`,
		buildPayloadExpression(entity), getDeletedAtExpression(entity))
	return buildSelectByIDs(selectList, entity.Table, getBusinessIDColumn(entity))
}

// buildSelectByIDs looks up each id in $2 separately; LIMIT keeps the planner from flattening that into
// a join. For a join or "id = ANY($2)" it may read all the rows of the business instead.
func buildSelectByIDs(selectList, table, businessIDColumn string) string {
	return fmt.Sprintf(`
		SELECT found.* FROM unnest($2::text[]) AS requested_id,
		LATERAL (SELECT %s FROM %s WHERE %s = $1 AND id = requested_id::uuid LIMIT 1) AS found`,
		selectList, table, businessIDColumn)
}

// buildSelectChanges returns a query for the records with $2 < revision <= $3 that the user $4 may read.
// "revision > 0" is the predicate of the revision indexes. Ordering each branch lets PostgreSQL merge
// them and send rows at once, instead of sorting the whole page first.
func buildSelectChanges() string {
	branches := make([]string, len(schema.Entities))
	for index, entity := range schema.Entities {
		branches[index] = fmt.Sprintf(`
			SELECT revision, '%[1]s', %[2]s IS NOT NULL, edited_at, edited_by,
				CASE WHEN %[2]s IS NULL THEN %[3]s ELSE json_build_object('id', id) END
			FROM %[4]s WHERE %[5]s = $1 AND revision > 0 AND revision > $2 AND revision <= $3`,
			entity.Name, getDeletedAtExpression(entity), buildPayloadExpression(entity), entity.Table, getBusinessIDColumn(entity))
		if creatorField, hasCreator := entity.Fields.Find(entity.CreatorField); hasCreator && entity.IsPrivate {
			branches[index] += " AND " + creatorField.Column + " = $4"
		}
		branches[index] = "(" + branches[index] + " ORDER BY revision)"
	}
	return strings.Join(branches, " UNION ALL ") + " ORDER BY revision"
}

// buildPayloadExpression returns an expression that encodes a row of entity.Table as the API's JSON.
func buildPayloadExpression(entity *schema.Entity) string {
	return fmt.Sprintf(`(SELECT row_to_json(payload) FROM (SELECT %s, %s AS "createdAt") AS payload)`,
		buildPropertyList(entity.Fields), buildDateTimeExpression("created_at"))
}

func buildPropertyList(fields schema.Fields) string {
	properties := make([]string, len(fields))
	for index, field := range fields {
		properties[index] = fmt.Sprintf("%s AS %q", buildValueExpression(field), field.Name)
	}
	return strings.Join(properties, ", ")
}

func buildValueExpression(field schema.Field) string {
	switch {
	case field.Column == "":
		return buildSaleLinesExpression()
	case field.Type.SQLName == "numeric":
		return field.Column + "::text"
	case field.Type.SQLName == "timestamptz":
		return buildDateTimeExpression(field.Column)
	default:
		return field.Column
	}
}

func buildSaleLinesExpression() string {
	return fmt.Sprintf(`ARRAY(
		SELECT row_to_json(line) FROM sale_lines, LATERAL (SELECT %s) AS line
		WHERE business_id = sales.business_id AND sale_id = sales.id ORDER BY line_number)`,
		buildPropertyList(schema.SaleLineFields))
}

// buildDateTimeExpression formats column like schema.FormatDateTime.
func buildDateTimeExpression(column string) string {
	return fmt.Sprintf(`to_char(%s AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`, column)
}

func getBusinessIDColumn(entity *schema.Entity) string {
	if entity == schema.Business {
		return "id"
	}
	return "business_id"
}

func getDeletedAtExpression(entity *schema.Entity) string {
	if entity == schema.Business {
		return "NULL::timestamptz"
	}
	return "deleted_at"
}
