package datasync_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// The limits that openapi.yaml can express are tested against it in package schema.
func TestInvalidValueIsRejectedWithItsField(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	line := buildLine(nil)
	deepArray := json.RawMessage(strings.Repeat("[", 5000) + strings.Repeat("]", 5000))
	testCases := map[string]struct {
		entity, field string
		value         any
	}{
		"unknown field":              {"contact", "nickname", "Ani"},
		"null in a required field":   {"contact", "name", nil},
		"blank name":                 {"contact", "name", " \t\u00a0"},
		"NUL in a name":              {"contact", "name", "An\x00a"},
		"NUL in notes":               {"contact", "notes", "\x00"},
		"5,001 characters of notes":  {"contact", "notes", strings.Repeat("a", 5001)},
		"integer beyond 32 bits":     {"contact", "followUpDays", 1 << 40},
		"decimal with a line break":  {"product", "price", "1\n"},
		"NaN":                        {"product", "price", "NaN"},
		"zero payment":               {"payment", "amount", "0.00"},
		"day that does not exist":    {"payment", "date", "2027-02-29"},
		"date before 1900":           {"payment", "date", "1899-12-31"},
		"date after 2999":            {"payment", "date", "3000-01-01"},
		"month before 1900":          {"partnerPoints", "month", "0000-01"},
		"datetime after 2999 in UTC": {"reminder", "dueAt", "2999-12-31T23:00:00-06:00"},
		"expiry before receipt":      {"stockLot", "expiresOn", "2027-02-28"},
		"gift of zero units":         {"stockAdjustment", "qty", 0},
		"101 lines":                  {"sale", "lines", buildLines(101)},
		"line is null":               {"sale", "lines", []any{nil}},
		"line of zero units":         {"sale", "lines", []payload{buildLine(payload{"qty": 0})}},
		"line lacks fields":          {"sale", "lines", []payload{{"id": unknownID}}},
		"repeated line id":           {"sale", "lines", []payload{line, line}},
		"object over 32 kB":          {"chatMessage", "query", payload{"text": strings.Repeat("a", 32<<10)}},
		"NUL in a nested string":     {"chatMessage", "query", payload{"names": []string{"\x00"}}},
		"NUL in an object key":       {"chatMessage", "proposedAction", payload{"\x00": 1}},
		"deeply nested object":       {"chatMessage", "proposedAction", payload{"lines": deepArray}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			result := owner.PushRejected(t, buildCreate(testCase.entity, payload{testCase.field: testCase.value}))

			require.Equal(t, "invalid_field", result.Error.Code)
			require.Equal(t, testCase.field, result.Error.Field)
		})
	}
}

func TestUnknownCodeInBusinessSettingsIsRejected(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	for field, value := range map[string]string{"currency": "ABC", "timeZone": "Mars/Olympus", "countryCode": "ZZ"} {
		t.Run(field, func(t *testing.T) {
			result := owner.PushRejected(t, buildUpdate("business", owner.BusinessID.String(), payload{field: value}))

			require.Equal(t, field, result.Error.Field)
		})
	}
}

func TestCreateWithoutRequiredFieldIsRejected(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	change := buildCreate("contact", nil)
	delete(change.Payload, "followUpDays")

	result := owner.PushRejected(t, change)

	require.Equal(t, "followUpDays is required", result.Error.Message)
}

func TestContactCannotSponsorItself(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	recordID := owner.Create(t, "contact", nil)

	result := owner.PushRejected(t, buildUpdate("contact", recordID, payload{"sponsorId": recordID}))

	require.Equal(t, "sponsorId must differ from id", result.Error.Message)
}

func TestSponsorCycleOfTwoContactsIsAccepted(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	firstID := owner.Create(t, "contact", nil)
	secondID := owner.Create(t, "contact", payload{"sponsorId": firstID})

	owner.Push(t, buildUpdate("contact", firstID, payload{"sponsorId": secondID}))

	require.Equal(t, secondID, owner.PullRecord(t, firstID).Payload["sponsorId"])
}
