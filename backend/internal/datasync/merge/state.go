// Package merge decodes pushed changes and applies them to records in memory. It does no I/O.
package merge

import "holadia/backend/internal/datasync/schema"

// State is the part of a business that one push reads and writes.
type State struct {
	LastRevision int64
	// Records holds the records that the push addresses, if they exist.
	Records map[schema.Key]*Record
	// HasRecord is true for each reference target that exists, as a live record or a tombstone.
	HasRecord map[schema.Key]bool
	// IsChangeApplied is true for each change id that this or an earlier push applied.
	IsChangeApplied map[string]bool

	// ChangedRecords and NewChangeIDs are what the push has to store.
	ChangedRecords map[*schema.Entity][]*Record
	NewChangeIDs   []string
}

// NewState returns the state of a business without records.
func NewState() *State {
	return &State{
		Records:         map[schema.Key]*Record{},
		HasRecord:       map[schema.Key]bool{},
		IsChangeApplied: map[string]bool{},
		ChangedRecords:  map[*schema.Entity][]*Record{},
	}
}
