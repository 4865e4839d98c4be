package datasync_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestEditsOfDifferentFieldsBothSurvive(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, coowner := fixture.owner, fixture.addCoowner(t)
	createReferenceTargets(t, owner)

	owner.Push(t, buildUpdate("contact", contactID, payload{"snoozedUntil": "2027-03-11"}).WithDelay(2*time.Minute))
	coowner.Push(t, buildUpdate("contact", contactID, payload{"phone": "+12025550111"}).WithDelay(time.Minute))

	contact := owner.PullRecord(t, contactID).Payload
	require.Equal(t, "2027-03-11", contact["snoozedUntil"])
	require.Equal(t, "+12025550111", contact["phone"])
}

func TestEarlierEditLosesWhenItArrivesLast(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	owner.Push(t, buildUpdate("contact", contactID, payload{"notes": "later"}).WithDelay(2*time.Minute))

	owner.Push(t, buildUpdate("contact", contactID, payload{"notes": "earlier"}).WithDelay(time.Minute))

	require.Equal(t, "later", owner.PullRecord(t, contactID).Payload["notes"])
}

func TestChangeCanWinOneFieldAndLoseAnother(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	owner.Push(t, buildUpdate("contact", contactID, payload{"notes": "later"}).WithDelay(2*time.Minute))
	cursor := owner.PullAll(t, "").Cursor

	owner.Push(t, buildUpdate("contact", contactID, payload{"notes": "earlier", "rank": "Gold"}).WithDelay(time.Minute))

	contact := owner.PullPage(t, cursor).Changes[0].Payload
	require.Equal(t, "later", contact["notes"])
	require.Equal(t, "Gold", contact["rank"])
}

func TestTieGoesToLaterArrival(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	owner.Push(t, buildUpdate("contact", contactID, payload{"notes": "first"}).WithDelay(time.Minute))

	owner.Push(t, buildUpdate("contact", contactID, payload{"notes": "second"}).WithDelay(time.Minute))

	require.Equal(t, "second", owner.PullRecord(t, contactID).Payload["notes"])
}

func TestRecordShowsLatestEditNotLastArrival(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, coowner := fixture.owner, fixture.addCoowner(t)
	createReferenceTargets(t, owner)
	coowner.Push(t, buildUpdate("contact", contactID, payload{"notes": "later"}).WithDelay(2*time.Minute))

	owner.Push(t, buildUpdate("contact", contactID, payload{"rank": "Gold"}).WithDelay(time.Minute))

	contact := owner.PullRecord(t, contactID)
	require.Equal(t, coownerEmail, contact.EditedBy)
	require.Equal(t, "2025-03-10T12:02:00.000Z", contact.EditedAt)
}

func TestNullClearsField(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	recordID := owner.Create(t, "contact", payload{"phone": "+12025550111"})

	owner.Push(t, buildUpdate("contact", recordID, payload{"phone": nil}))

	require.Nil(t, owner.PullRecord(t, recordID).Payload["phone"])
}

func TestEarlierEditDoesNotRestoreClearedField(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	owner.Push(t, buildUpdate("contact", contactID, payload{"phone": nil}).WithDelay(2*time.Minute))

	owner.Push(t, buildUpdate("contact", contactID, payload{"phone": "+12025550111"}).WithDelay(time.Minute))

	require.Nil(t, owner.PullRecord(t, contactID).Payload["phone"])
}

func TestCreateOfExistingRecordMergesLikeUpdate(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	recordID := owner.Create(t, "contact", payload{"name": "Ana", "phone": "+12025550111"})

	owner.Push(t, buildCreate("contact", payload{"id": recordID, "name": "Ana Silva"}).WithDelay(time.Minute))

	contact := owner.PullRecord(t, recordID).Payload
	require.Equal(t, "Ana Silva", contact["name"])
	require.Equal(t, "+12025550111", contact["phone"])
	require.Equal(t, "2025-03-10T12:00:00.000Z", contact["createdAt"])
}

func TestChangesInOnePushApplyInOrder(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner

	owner.Push(t,
		buildCreate("contact", payload{"id": contactID, "notes": "first"}),
		buildUpdate("contact", contactID, payload{"notes": "second"}),
		buildUpdate("contact", contactID, payload{"notes": "third"}))

	require.Equal(t, "third", owner.PullRecord(t, contactID).Payload["notes"])
}

func TestLaterEditReplacesAllSaleLines(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	sale := buildCreate("sale", payload{"lines": buildLines(3)})
	laterLines := buildLines(1)
	owner.Push(t, sale)

	owner.Push(t, buildUpdate("sale", sale.RecordID(), payload{"lines": laterLines}).WithDelay(2*time.Minute))
	owner.Push(t, buildUpdate("sale", sale.RecordID(), payload{"lines": buildLines(2)}).WithDelay(time.Minute))

	requireEqualJSON(t, laterLines, owner.PullRecord(t, sale.RecordID()).Payload["lines"])
}

func TestSaleUpdateWithoutLinesKeepsLines(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	lines := buildLines(3)
	sale := buildCreate("sale", payload{"lines": lines})
	owner.Push(t, sale)

	owner.Push(t, buildUpdate("sale", sale.RecordID(), payload{"date": "2027-03-09"}))

	requireEqualJSON(t, lines, owner.PullRecord(t, sale.RecordID()).Payload["lines"])
}

func TestMergeThatBreaksCrossFieldRuleIsRejected(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, coowner := fixture.owner, fixture.addCoowner(t)
	createReferenceTargets(t, owner)
	owner.Push(t, buildUpdate("stockLot", lotID, payload{"expiresOn": "2027-04-01"}))

	result := coowner.PushRejected(t, buildUpdate("stockLot", lotID, payload{"receivedOn": "2027-05-01"}))

	require.Equal(t, "expiresOn must be on or after receivedOn 2027-05-01, got 2027-04-01", result.Error.Message)
}

func TestBusinessSettingsMergePerField(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, coowner := fixture.owner, fixture.addCoowner(t)
	businessID, serverTime := owner.BusinessID.String(), fixture.server.Clock.Now()

	owner.Push(t, buildUpdate("business", businessID, payload{"notifyTime": "07:30"}).WithEditTime(serverTime))
	coowner.Push(t, buildUpdate("business", businessID, payload{"assistantName": "Sol"}).WithEditTime(serverTime))

	business := owner.PullRecord(t, businessID)
	require.Equal(t, "07:30", business.Payload["notifyTime"])
	require.Equal(t, "Sol", business.Payload["assistantName"])
	require.Equal(t, coownerEmail, business.EditedBy)
}
