package merge_test

import (
	"encoding/json"
	"maps"
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/api"
	"holadia/backend/internal/datasync/merge"
	"holadia/backend/internal/datasync/schema"
)

const validID = "00000000-0000-4000-8000-000000000001"

func encodeChange(t *testing.T, overrides schema.Values) []byte {
	t.Helper()
	change := schema.Values{
		"id": validID, "entity": "contact", "op": "update", "payload": schema.Values{"id": validID},
		"editedAt": "2027-03-10T12:00:00Z",
	}
	maps.Copy(change, overrides)
	encodedChange, err := json.Marshal(change)
	require.NoError(t, err)
	return encodedChange
}

func TestDecodeChangeRejectsMalformedEnvelope(t *testing.T) {
	t.Parallel()
	testCases := map[string]schema.Values{
		"id is not a UUID":         {"id": "1"},
		"id is a number":           {"id": 1},
		"entity is unknown":        {"entity": "invoice"},
		"op is unknown":            {"op": "upsert"},
		"payload is null":          {"payload": nil},
		"payload is an array":      {"payload": []any{}},
		"payload has no id":        {"payload": schema.Values{"name": "Ana"}},
		"number overflows float64": {"payload": schema.Values{"id": validID, "followUpDays": json.Number("1e999")}},
		"editedAt is null":         {"editedAt": nil},
		"editedAt has no offset":   {"editedAt": "2027-03-10T12:00:00"},
	}
	for name, overrides := range testCases {
		t.Run(name, func(t *testing.T) {
			_, _, rejection := merge.DecodeChange(encodeChange(t, overrides))

			require.NotNil(t, rejection)
			require.Equal(t, api.ChangeErrorCodeInvalidChange, rejection.Code)
		})
	}
}

func TestDecodeChangeReturnsIDOfMalformedChange(t *testing.T) {
	t.Parallel()

	sentID, _, _ := merge.DecodeChange([]byte(`{"payload": 1, "id": "Change-1"}`))

	require.Equal(t, "Change-1", sentID)
}

func TestDecodeChangeNamesInvalidField(t *testing.T) {
	t.Parallel()
	encodedChange := encodeChange(t, schema.Values{"payload": schema.Values{"id": validID, "followUpDays": 0}})

	_, _, rejection := merge.DecodeChange(encodedChange)

	expected := &merge.Rejection{
		Code:    api.ChangeErrorCodeInvalidField,
		Message: "followUpDays must be an integer from 1 to 3650, got 0",
		Field:   new("followUpDays"),
	}
	require.Equal(t, expected, rejection)
}

func TestDecodeChangeIgnoresFieldsOfDelete(t *testing.T) {
	t.Parallel()
	encodedChange := encodeChange(t, schema.Values{"op": "delete", "payload": schema.Values{"id": validID, "name": ""}})

	_, _, rejection := merge.DecodeChange(encodedChange)

	require.Nil(t, rejection)
}

func TestDecodeChangeReplacesUnpairedSurrogate(t *testing.T) {
	t.Parallel()
	encodedChange := encodeChange(t, schema.Values{"payload": schema.Values{"id": validID, "notes": json.RawMessage(`"tea \ud83c"`)}})

	_, change, rejection := merge.DecodeChange(encodedChange)

	require.Nil(t, rejection)
	require.Equal(t, "tea \ufffd", change.Values["notes"])
}
