package datasync_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/datasync/datasynctest"
)

// buildBoundaryCreates returns creates of every entity, with each field at its lower and upper limits.
func buildBoundaryCreates() []datasynctest.Change {
	const maxDecimal = "999999999999.9999"
	shortText, longText := strings.Repeat("🍋", 80), strings.Repeat("🍋", 5000)
	largestObject := payload{"text": strings.Repeat("a", 32<<10-len(`{"text":""}`))}
	return []datasynctest.Change{
		buildCreate("contact", payload{"name": "A", "followUpDays": 1, "phone": "", "notes": nil, "snoozedUntil": "1900-01-01"}),
		buildCreate("contact", payload{
			"name": shortText, "type": "partner", "followUpDays": 3650, "phone": shortText, "notes": longText,
			"sponsorId": contactID, "snoozedUntil": "2999-12-31", "rank": shortText, "photoId": unknownID,
		}),
		buildCreate("contact", payload{"name": "'); DROP TABLE contacts; --", "notes": "\"a\"\n\t<b>&\\u0000 \u2028 %s $1"}),
		buildCreate("product", payload{"price": "0", "cost": "0.0000", "points": "0.5", "daysPerUnit": 0}),
		buildCreate("product", payload{
			"name": shortText, "price": maxDecimal, "cost": maxDecimal, "points": maxDecimal, "daysPerUnit": 3650,
			"sku": shortText, "archivedAt": "2999-12-31T23:59:59.999Z", "photoId": unknownID,
		}),
		buildCreate("stockLot", payload{"quantity": 1, "receivedOn": "2020-01-01", "expiresOn": "2020-01-01"}),
		buildCreate("stockLot", payload{"quantity": 999_999, "expiresOn": nil}),
		buildCreate("stockAdjustment", payload{"reason": "count", "qty": 0}),
		buildCreate("stockAdjustment", payload{"reason": "damaged", "qty": 999_999}),
		buildCreate("consumption", payload{"qty": 999_999, "date": "2028-02-29"}),
		buildCreate("sale", payload{"lines": []payload{buildLine(payload{"qty": 999_999, "unitPrice": "0", "points": maxDecimal})}}),
		buildCreate("sale", payload{"source": "assistant", "lines": buildLines(100), "deductsStock": false, "unpaidAmount": maxDecimal}),
		buildCreate("payment", payload{"amount": "0.0001"}),
		buildCreate("interaction", payload{"kind": "note", "at": "1900-01-01T00:00:00.000Z", "text": longText}),
		buildCreate("appointment", payload{"title": "A", "contactId": nil}),
		buildCreate("appointment", payload{"title": longText, "status": "cancelled", "contactId": contactID}),
		buildCreate("reminder", payload{"text": "A", "contactId": nil}),
		buildCreate("reminder", payload{"text": longText, "status": "done", "contactId": contactID}),
		buildCreate("partnerPoints", payload{"month": "2999-12", "points": maxDecimal}),
		buildCreate("messageTemplate", payload{"reason": "unpaidBalance", "text": longText}),
		buildCreate("chatMessage", payload{
			"role": "assistant", "text": longText, "actionStatus": "confirmed", "query": largestObject,
			"proposedAction": payload{"time": nil, "lines": []payload{{"qty": 2, "productIds": []string{productID}}}},
		}),
	}
}

func TestBoundaryValuesAreStoredAndPulledUnchanged(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	for index, change := range buildBoundaryCreates() {
		t.Run(fmt.Sprintf("%d %s", index, change.Entity), func(t *testing.T) {
			owner.Push(t, change)

			actual := owner.PullRecord(t, change.RecordID()).Payload
			for name, expected := range change.Payload {
				requireEqualJSON(t, payload{name: expected}, payload{name: actual[name]})
			}
		})
	}
}

func TestTablesAcceptEveryEnumMemberOfOpenAPI(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	document, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	var changes []datasynctest.Change
	for _, create := range buildBoundaryCreates() {
		component := document.Components.Schemas[strings.ToUpper(create.Entity[:1])+create.Entity[1:]]
		for name, property := range component.Value.Properties {
			for _, member := range property.Value.Enum {
				changes = append(changes, buildCreate(create.Entity, payload{name: member}))
			}
		}
	}

	response := owner.SendPush(t, changes...)

	require.NotEmpty(t, changes)
	response.RequireStatus(t, http.StatusOK)
}

func TestSaleTakesDefaults(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	sale := buildCreate("sale", payload{"unpaidAmount": nil})

	owner.Push(t, sale)

	require.Subset(t, owner.PullRecord(t, sale.RecordID()).Payload, payload{"deductsStock": true, "unpaidAmount": "0"})
}

func TestServerSetsCreatorAndCreationTime(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, coowner := fixture.owner, fixture.addCoowner(t)
	createReferenceTargets(t, owner)
	forgedFields := payload{"createdBy": unknownID, "createdAt": "2001-01-01T00:00:00.000Z"}
	sale := buildCreate("sale", forgedFields)

	coowner.Push(t, sale)
	owner.Push(t, buildUpdate("sale", sale.RecordID(), forgedFields))

	expected := payload{"createdBy": coowner.UserID.String(), "createdAt": "2025-03-10T12:00:00.000Z"}
	require.Subset(t, owner.PullRecord(t, sale.RecordID()).Payload, expected)
}

func TestDateTimeIsPulledInUTCWithMilliseconds(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner

	recordID := owner.Create(t, "reminder", payload{"dueAt": "2028-02-29T21:30:00.123999-05:00"})

	require.Equal(t, "2028-03-01T02:30:00.123Z", owner.PullRecord(t, recordID).Payload["dueAt"])
}

func TestUppercaseIDAddressesSameRecord(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	recordID := owner.Create(t, "contact", payload{"id": "abcdef00-0000-4000-8000-000000000000"})

	owner.Push(t, buildUpdate("contact", strings.ToUpper(recordID), payload{"rank": "Gold"}))

	require.Equal(t, "Gold", owner.PullRecord(t, recordID).Payload["rank"])
}

func TestDeletingBusinessRemovesAllItsRows(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	createReferenceTargets(t, fixture.owner)
	fixture.owner.Push(t, buildBoundaryCreates()...)

	fixture.executeSQL(t, "DELETE FROM businesses")

	tables := queryValue[[]string](t, fixture,
		"SELECT array_agg(table_name::text) FROM information_schema.columns WHERE column_name = 'business_id'")
	require.Contains(t, tables, "sale_lines")
	for _, table := range tables {
		require.Zero(t, fixture.server.CountRows(t, table), table)
	}
}
