package merge

import (
	"encoding/json"
	"slices"
	"time"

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

// envelope is a change as the client sent it.
type envelope struct {
	ID       string        `json:"id"`
	Entity   string        `json:"entity"`
	Op       schema.Op     `json:"op"`
	Payload  schema.Values `json:"payload"`
	EditedAt string        `json:"editedAt"`
}

// DecodeChange decodes one item of a push and runs the checks that need no stored data.
// sentID is the change's id as the client wrote it, also when the change is rejected.
func DecodeChange(encodedChange []byte) (sentID string, change Change, rejection *Rejection) {
	var sent envelope
	if err := json.Unmarshal(encodedChange, &sent); err != nil {
		return sent.ID, Change{}, newMalformedRejection("change is malformed: %.200v", err)
	}
	change, rejection = parseEnvelope(sent)
	if rejection != nil || change.Op == schema.OpDelete {
		return sent.ID, change, rejection
	}
	values, fieldError := change.Entity.Fields.Parse(sent.Payload)
	if fieldError != nil {
		return sent.ID, Change{}, newFieldRejection(fieldError)
	}
	change.Values = values
	change.References = change.Entity.Fields.ListReferences(values)
	return sent.ID, change, nil
}

func parseEnvelope(sent envelope) (Change, *Rejection) {
	id, err := schema.ParseID(sent.ID)
	if err != nil {
		return Change{}, newMalformedRejection("id %v", err)
	}
	recordID, err := schema.ParseID(sent.Payload["id"])
	if err != nil {
		return Change{}, newMalformedRejection("payload.id %v", err)
	}
	editedAt, err := schema.ParseDateTime(sent.EditedAt)
	if err != nil {
		return Change{}, newMalformedRejection("editedAt %v", err)
	}
	entity, isKnown := schema.FindEntity(sent.Entity)
	if !isKnown {
		return Change{}, newMalformedRejection("entity must be a synced entity, got %.40q", sent.Entity)
	}
	if sent.Op != schema.OpCreate && sent.Op != schema.OpUpdate && sent.Op != schema.OpDelete {
		return Change{}, newMalformedRejection("op must be create, update or delete, got %.40q", sent.Op)
	}
	if slices.Contains(entity.ForbiddenOps, sent.Op) {
		return Change{}, newRejection(api.ChangeErrorCodeForbidden, "op %s is not allowed for entity %s", sent.Op, entity.Name)
	}
	return Change{ID: id, Entity: entity, Op: sent.Op, RecordID: recordID, EditedAt: editedAt}, nil
}
