package merge

import (
	"maps"
	"time"

	"holadia/backend/internal/datasync/schema"
)

// Record is a synced record with the metadata that merging needs.
type Record struct {
	Values    schema.Values
	CreatedAt time.Time
	// EditedAt and EditedBy describe the edit with the latest time, which need not be the last to arrive.
	EditedAt time.Time
	EditedBy string
	// FieldEditedAt holds the edit time of each field written after creation. Other fields date from CreatedAt.
	FieldEditedAt map[string]time.Time
	// DeletedAt is set on a tombstone.
	DeletedAt *time.Time
	// Revision is zero until the current push changes the record.
	Revision int64
	// IsNew reports whether the current push created the record.
	IsNew bool
}

// selectWinningValues returns the values whose field has no edit later than editedAt.
// A tie therefore goes to the later arrival.
func (r *Record) selectWinningValues(values schema.Values, editedAt time.Time) schema.Values {
	winningValues := make(schema.Values, len(values))
	for name, value := range values {
		if name != "id" && !editedAt.Before(r.getFieldEditTime(name)) {
			winningValues[name] = value
		}
	}
	return winningValues
}

func (r *Record) getFieldEditTime(name string) time.Time {
	if editedAt, isEdited := r.FieldEditedAt[name]; isEdited {
		return editedAt
	}
	return r.CreatedAt
}

func (r *Record) setValues(values schema.Values, editedAt time.Time) {
	maps.Copy(r.Values, values)
	if r.FieldEditedAt == nil {
		r.FieldEditedAt = make(map[string]time.Time, len(values))
	}
	for name := range values {
		r.FieldEditedAt[name] = editedAt
	}
}
