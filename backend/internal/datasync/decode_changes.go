package datasync

import (
	"encoding/json"
	"sync"

	"holadia/backend/internal/datasync/merge"
)

const changesPerGoroutine = 50

// decodedChange holds the results of merge.DecodeChange.
type decodedChange struct {
	sentID    string
	change    merge.Change
	rejection *merge.Rejection
}

// decodeChanges decodes the changes in parallel and returns them in their original order.
func decodeChanges(encodedChanges []json.RawMessage) []decodedChange {
	decodedChanges := make([]decodedChange, len(encodedChanges))
	var decoders sync.WaitGroup
	for startIndex := 0; startIndex < len(encodedChanges); startIndex += changesPerGoroutine {
		endIndex := min(startIndex+changesPerGoroutine, len(encodedChanges))
		decoders.Go(func() {
			for index := startIndex; index < endIndex; index++ {
				decoded := &decodedChanges[index]
				decoded.sentID, decoded.change, decoded.rejection = merge.DecodeChange(encodedChanges[index])
			}
		})
	}
	decoders.Wait()
	return decodedChanges
}
