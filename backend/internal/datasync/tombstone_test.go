package datasync_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/datasync/datasynctest"
)

func TestNewDevicePullsOnlyTombstoneOfDeletedSale(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, coowner := fixture.owner, fixture.addCoowner(t)
	createReferenceTargets(t, owner)
	sale := buildCreate("sale", nil)
	owner.Push(t, sale)

	coowner.Push(t, buildDelete("sale", sale.RecordID()).WithDelay(time.Minute))

	expected := datasynctest.PulledChange{
		Entity:   "sale",
		Op:       "delete",
		Payload:  payload{"id": sale.RecordID()},
		EditedBy: coownerEmail,
		EditedAt: "2025-03-10T12:01:00.000Z",
	}
	require.Equal(t, expected, owner.PullRecord(t, sale.RecordID()))
}

func TestLaterChangesDoNotRestoreDeletedRecord(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	owner.Push(t, buildDelete("contact", contactID))

	owner.Push(t,
		buildUpdate("contact", contactID, payload{"notes": "later"}).WithDelay(time.Minute),
		buildCreate("contact", payload{"id": contactID}).WithDelay(time.Minute))

	require.Equal(t, "delete", owner.PullRecord(t, contactID).Op)
}

func TestDeleteWinsAgainstLaterEditThatArrivedFirst(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	owner.Push(t, buildUpdate("contact", contactID, payload{"notes": "later"}).WithDelay(2*time.Minute))

	owner.Push(t, buildDelete("contact", contactID).WithDelay(time.Minute))

	require.Equal(t, "delete", owner.PullRecord(t, contactID).Op)
}

func TestCreateAndDeleteInOnePushLeaveTombstone(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	sale := buildCreate("sale", nil)

	owner.Push(t, sale, buildDelete("sale", sale.RecordID()))

	require.Equal(t, "delete", owner.PullRecord(t, sale.RecordID()).Op)
}

func TestSaleForDeletedContactIsAccepted(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	owner.Push(t, buildDelete("contact", contactID))
	sale := buildCreate("sale", payload{"contactId": contactID})

	owner.Push(t, sale)

	require.Equal(t, "upsert", owner.PullRecord(t, sale.RecordID()).Op)
}

func TestDeletingContactKeepsItsSales(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	sale := buildCreate("sale", payload{"contactId": contactID})
	owner.Push(t, sale)

	owner.Push(t, buildDelete("contact", contactID))

	require.Equal(t, "upsert", owner.PullRecord(t, sale.RecordID()).Op)
}
