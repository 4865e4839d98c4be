package merge

import (
	"maps"
	"time"

	"holadia/backend/internal/api"
	"holadia/backend/internal/datasync/schema"
)

// Editor is the user who pushes a change.
type Editor struct {
	UserID string
	Email  string
}

// ApplyChange merges change into the state. A rejected change leaves the state as it was.
func (s *State) ApplyChange(change Change, editor Editor, serverTime time.Time) *Rejection {
	if s.IsChangeApplied[change.ID] {
		return nil
	}
	record := s.Records[change.RecordKey()]
	change.EditedAt = clampEditTime(change.EditedAt, serverTime, record)
	if rejection := s.applyToRecord(record, change, editor); rejection != nil {
		return rejection
	}
	s.IsChangeApplied[change.ID] = true
	s.NewChangeIDs = append(s.NewChangeIDs, change.ID)
	return nil
}

// clampEditTime keeps a device whose clock is ahead from winning against later edits. The limit is
// never before the record's latest edit, which a server instance with a faster clock may have stored.
func clampEditTime(editedAt, serverTime time.Time, record *Record) time.Time {
	limit := serverTime.Truncate(time.Millisecond)
	if record != nil && record.EditedAt.After(limit) {
		limit = record.EditedAt
	}
	if editedAt.After(limit) {
		return limit
	}
	return editedAt
}

// applyToRecord takes a nil record when none exists.
func (s *State) applyToRecord(record *Record, change Change, editor Editor) *Rejection {
	entity := change.Entity
	switch {
	case record == nil && change.Op == schema.OpCreate:
		return s.createRecord(change, editor)
	case record == nil:
		return newRejection(api.ChangeErrorCodeNotFound, "%s %s does not exist", entity.Name, change.RecordID)
	case entity.IsPrivate && record.Values[entity.CreatorField] != editor.UserID:
		return newRejection(api.ChangeErrorCodeForbidden, "%s %s belongs to another user", entity.Name, change.RecordID)
	case record.DeletedAt != nil:
		// A tombstone is terminal. The change counts as applied, since the user has nothing to correct.
		return nil
	case change.Op == schema.OpDelete:
		record.DeletedAt = new(change.EditedAt)
		s.markChanged(record, change, editor)
		return nil
	default:
		return s.updateRecord(record, change, editor)
	}
}

func (s *State) createRecord(change Change, editor Editor) *Rejection {
	values := maps.Clone(change.Values)
	for _, field := range change.Entity.Fields {
		if field.Default != nil && values[field.Name] == nil {
			values[field.Name] = field.Default
		}
	}
	if creatorField := change.Entity.CreatorField; creatorField != "" {
		values[creatorField] = editor.UserID
	}
	if rejection := s.checkResult(change, values); rejection != nil {
		return rejection
	}
	record := &Record{Values: values, CreatedAt: change.EditedAt, IsNew: true}
	s.Records[change.RecordKey()] = record
	s.HasRecord[change.RecordKey()] = true
	s.markChanged(record, change, editor)
	return nil
}

func (s *State) updateRecord(record *Record, change Change, editor Editor) *Rejection {
	winningValues := record.selectWinningValues(change.Values, change.EditedAt)
	if len(winningValues) == 0 {
		return nil
	}
	mergedValues := maps.Clone(record.Values)
	maps.Copy(mergedValues, winningValues)
	if rejection := s.checkResult(change, mergedValues); rejection != nil {
		return rejection
	}
	record.setValues(winningValues, change.EditedAt)
	s.markChanged(record, change, editor)
	return nil
}

// checkResult checks values, the whole record as it would be after change.
func (s *State) checkResult(change Change, values schema.Values) *Rejection {
	if fieldError := change.Entity.CheckRecord(values); fieldError != nil {
		return newFieldRejection(fieldError)
	}
	for _, reference := range change.References {
		if !s.HasRecord[reference.Target] {
			return newReferenceRejection(reference)
		}
	}
	return nil
}

// markChanged gives record one revision per push, however many of its changes write it.
func (s *State) markChanged(record *Record, change Change, editor Editor) {
	if !change.EditedAt.Before(record.EditedAt) {
		record.EditedAt = change.EditedAt
		record.EditedBy = editor.Email
	}
	if record.Revision == 0 {
		s.LastRevision++
		record.Revision = s.LastRevision
		s.ChangedRecords[change.Entity] = append(s.ChangedRecords[change.Entity], record)
	}
}
