package datasync_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/datasync"
	"holadia/backend/internal/identity"
)

// Longer seeds only slow the fuzzer down.
const maxSeedBytes = 1000

// FuzzEncodedChange pushes arbitrary bytes as a change. An error from the service would be a 500.
func FuzzEncodedChange(f *testing.F) {
	fixture := newFixture(f)
	createReferenceTargets(f, fixture.owner)
	service := datasync.NewService(fixture.server.Pool, fixture.server.Clock.Now)
	caller := identity.Caller{UserID: fixture.owner.UserID, Email: ownerEmail, BusinessID: fixture.owner.BusinessID}
	seeds := append(buildBoundaryCreates(),
		buildUpdate("stockLot", lotID, payload{"expiresOn": nil}),
		buildDelete("stockLot", lotID))
	for _, seed := range seeds {
		if encodedChange := encodeJSON(f, seed); len(encodedChange) <= maxSeedBytes {
			f.Add([]byte(encodedChange))
		}
	}

	f.Fuzz(func(t *testing.T, encodedChange []byte) {
		// Otherwise every mutation of an applied seed would be skipped as a repeat.
		fixture.executeSQL(t, "DELETE FROM applied_changes")

		results, err := service.ApplyChanges(t.Context(), caller, []json.RawMessage{encodedChange})

		require.NoError(t, err)
		require.Len(t, results, 1)
	})
}

// FuzzFieldValue keeps the rest of the change valid, so that far more inputs reach PostgreSQL.
func FuzzFieldValue(f *testing.F) {
	fixture := newFixture(f)
	owner := fixture.owner
	createReferenceTargets(f, owner)
	business := owner.PullRecord(f, owner.BusinessID.String())
	for _, seed := range append(buildBoundaryCreates(), buildCreate("business", business.Payload)) {
		for _, field := range slices.Sorted(maps.Keys(seed.Payload)) {
			if encodedValue := encodeJSON(f, seed.Payload[field]); len(encodedValue) <= maxSeedBytes {
				f.Add(seed.Entity, field, encodedValue)
			}
		}
	}
	cursor := ""

	f.Fuzz(func(t *testing.T, entity, field, encodedValue string) {
		var value any = encodedValue
		if json.Valid([]byte(encodedValue)) {
			value = json.RawMessage(encodedValue)
		}
		recordID := uuid.NewString()
		if entity == "business" {
			recordID = owner.BusinessID.String()
		}

		response := owner.SendPush(t,
			buildCreate(entity, payload{field: value}),
			buildCreate(entity, payload{"id": recordID}),
			buildUpdate(entity, recordID, payload{field: value}).WithEditTime(fixture.server.Clock.Now()))

		require.Contains(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, response.StatusCode)
		cursor = owner.PullAll(t, cursor).Cursor
	})
}
