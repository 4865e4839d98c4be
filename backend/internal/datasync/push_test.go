package datasync_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/datasync/datasynctest"
)

func TestValidChangesCommitBesideRejectedOnes(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	invalidContact := buildCreate("contact", payload{"id": contactID, "name": ""})
	dependentPayment := buildCreate("payment", payload{"contactId": contactID})
	validContact := buildCreate("contact", nil)

	response := owner.SendPush(t, invalidContact, dependentPayment, validContact)

	results := datasynctest.DecodeResults(t, response)
	require.Equal(t, http.StatusUnprocessableEntity, response.StatusCode)
	require.Equal(t, "invalid_field", results[0].Error.Code)
	require.Equal(t, "missing_reference", results[1].Error.Code)
	require.Equal(t, datasynctest.Result{ID: validContact.ID, Status: "applied"}, results[2])
	require.Equal(t, []string{validContact.RecordID()}, owner.PullAll(t, "").ListRecordIDs("contact"))
}

func TestRejectedUpdateWritesNoField(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)

	owner.SendPush(t,
		buildUpdate("contact", contactID, payload{"notes": "rejected", "sponsorId": unknownID}),
		buildUpdate("contact", contactID, payload{"rank": "Gold"}))

	contact := owner.PullRecord(t, contactID).Payload
	require.Equal(t, "Gold", contact["rank"])
	require.Nil(t, contact["notes"])
}

func TestRejectionCodes(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	businessID := owner.BusinessID.String()
	testCases := map[string]struct {
		change       datasynctest.Change
		expectedCode string
	}{
		"unknown entity":             {buildCreate("invoice", nil), "invalid_change"},
		"update of a missing record": {buildUpdate("contact", unknownID, payload{"rank": "Gold"}), "not_found"},
		"delete of a missing record": {buildDelete("contact", unknownID), "not_found"},
		"delete of a product":        {buildDelete("product", productID), "forbidden"},
		"create of a business":       {buildCreate("business", nil), "forbidden"},
		"delete of the business":     {buildDelete("business", businessID), "forbidden"},
		"create of a member":         {buildCreate("member", payload{"email": coownerEmail}), "forbidden"},
		"update of a member":         {buildUpdate("member", unknownID, payload{"role": "owner"}), "forbidden"},
		"delete of a member":         {buildDelete("member", unknownID), "forbidden"},
		"missing sponsor":            {buildCreate("contact", payload{"sponsorId": unknownID}), "missing_reference"},
		"missing lot":                {buildCreate("stockAdjustment", payload{"lotId": unknownID}), "missing_reference"},
		"id of another entity":       {buildCreate("payment", payload{"contactId": productID}), "missing_reference"},
		"missing product of a line": {
			buildCreate("sale", payload{"lines": []payload{buildLine(payload{"productId": unknownID})}}), "missing_reference",
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expectedCode, owner.PushRejected(t, testCase.change).Error.Code)
		})
	}
}

func TestMalformedChangeIsRejectedAlone(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner

	for _, malformedChange := range []string{`42`, `{"op": "create", "op": "delete"}`, `{"id": "\ud83d"}`} {
		changes := []any{json.RawMessage(malformedChange), buildCreate("contact", nil)}

		response := owner.Post(t, "/sync/push", payload{"changes": changes})

		response.RequireStatus(t, http.StatusUnprocessableEntity)
		results := datasynctest.DecodeResults(t, response)
		require.Equal(t, "invalid_change", results[0].Error.Code)
		require.Equal(t, "applied", results[1].Status)
	}
}

func TestPushStatusOfWholeRequests(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	contacts, _ := buildCreates(501, "contact", nil)
	contactsWithLongNotes, _ := buildCreates(450, "contact", payload{"notes": strings.Repeat("ñ", 5000)})
	testCases := map[string]struct {
		body           any
		expectedStatus int
	}{
		"no changes":              {payload{"changes": []any{}}, http.StatusOK},
		"500 changes":             {payload{"changes": contacts[:500]}, http.StatusOK},
		"501 changes":             {payload{"changes": contacts}, http.StatusRequestEntityTooLarge},
		"more than 4 MB":          {payload{"changes": contactsWithLongNotes}, http.StatusRequestEntityTooLarge},
		"changes is missing":      {payload{}, http.StatusBadRequest},
		"changes is not an array": {payload{"changes": "none"}, http.StatusBadRequest},
		"body is not an object":   {[]any{}, http.StatusBadRequest},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expectedStatus, owner.Post(t, "/sync/push", testCase.body).StatusCode)
		})
	}
}

func TestPushThatFailsInDatabaseCanBeRetried(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	createReferenceTargets(t, fixture.owner)
	sale := buildCreate("sale", nil)
	fixture.executeSQL(t, "ALTER TABLE sale_lines ADD CONSTRAINT injected_failure CHECK (false)")
	require.Equal(t, http.StatusInternalServerError, fixture.owner.SendPush(t, sale).StatusCode)
	fixture.executeSQL(t, "ALTER TABLE sale_lines DROP CONSTRAINT injected_failure")

	fixture.owner.Push(t, sale)

	requireEqualJSON(t, sale.Payload["lines"], fixture.owner.PullRecord(t, sale.RecordID()).Payload["lines"])
}
