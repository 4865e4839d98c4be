package merge

import (
	"slices"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"holadia/backend/internal/api"
	"holadia/backend/internal/datasync/schema"
)

// Change is a pushed change whose values are each valid.
type Change struct {
	// ID is the idempotency key.
	ID       string
	Entity   *schema.Entity
	Op       schema.Op
	RecordID string
	// Values and References are empty for a delete.
	Values     schema.Values
	References []schema.Reference
	EditedAt   time.Time
}

// RecordKey identifies the record that the change writes.
func (c Change) RecordKey() schema.Key {
	return schema.Key{EntityName: c.Entity.Name, ID: c.RecordID}
}

// DecodeChange decodes one item of a push and runs the checks that need no stored data.
// sentID is the change's id as the client wrote it, also when the change is rejected.
func DecodeChange(encodedChange []byte) (sentID string, change Change, rejection *Rejection) {
	var sent schema.Values
	// Half of a surrogate pair, as left by a truncated emoji, becomes U+FFFD instead of failing the change.
	if err := json.Unmarshal(encodedChange, &sent, jsontext.AllowInvalidUTF8(true)); err != nil {
		return getString(sent, "id"), Change{}, newMalformedRejection("change is malformed: %.200v", err)
	}
	change, rejection = parseChange(sent)
	return getString(sent, "id"), change, rejection
}

func parseChange(sent schema.Values) (Change, *Rejection) {
	entity, op, rejection := parseOperation(getString(sent, "entity"), getString(sent, "op"))
	if rejection != nil {
		return Change{}, rejection
	}
	id, err := schema.ParseID(sent["id"])
	if err != nil {
		return Change{}, newMalformedRejection("id %v", err)
	}
	editedAt, err := schema.ParseDateTime(sent["editedAt"])
	if err != nil {
		return Change{}, newMalformedRejection("editedAt %v", err)
	}
	payload, isObject := sent["payload"].(schema.Values)
	if !isObject {
		return Change{}, newMalformedRejection("payload must be an object")
	}
	recordID, err := schema.ParseID(payload["id"])
	if err != nil {
		return Change{}, newMalformedRejection("payload.id %v", err)
	}

	change := Change{ID: id, Entity: entity, Op: op, RecordID: recordID, EditedAt: editedAt}
	if op == schema.OpDelete {
		return change, nil
	}
	values, fieldError := entity.Fields.Parse(payload)
	if fieldError != nil {
		return Change{}, newFieldRejection(fieldError)
	}
	change.Values = values
	change.References = entity.Fields.ListReferences(values)
	return change, nil
}

func parseOperation(entityName, opName string) (*schema.Entity, schema.Op, *Rejection) {
	entity, isKnown := schema.FindEntity(entityName)
	if !isKnown {
		return nil, "", newMalformedRejection("entity must be a synced entity, got %.40q", entityName)
	}
	op := schema.Op(opName)
	if op != schema.OpCreate && op != schema.OpUpdate && op != schema.OpDelete {
		return nil, "", newMalformedRejection("op must be create, update or delete, got %.40q", op)
	}
	if slices.Contains(entity.ForbiddenOps, op) {
		return nil, "", newRejection(api.ChangeErrorCodeForbidden, "op %s is not allowed for entity %s", op, entity.Name)
	}
	return entity, op, nil
}

// getString returns "" when the property is missing or is not a string.
func getString(object schema.Values, name string) string {
	text, _ := object[name].(string)
	return text
}
