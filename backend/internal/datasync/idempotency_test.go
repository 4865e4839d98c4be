package datasync_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestRepeatedChangeDoesNotRevertLaterEdit(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	firstEdit := buildUpdate("contact", contactID, payload{"notes": "first"})
	owner.Push(t, firstEdit)
	owner.Push(t, buildUpdate("contact", contactID, payload{"notes": "second"}))

	owner.Push(t, firstEdit)

	require.Equal(t, "second", owner.PullRecord(t, contactID).Payload["notes"])
}

func TestChangeRepeatedWithinOnePushAppliesOnce(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	firstEdit := buildUpdate("contact", contactID, payload{"notes": "first"})

	owner.Push(t, firstEdit, buildUpdate("contact", contactID, payload{"notes": "second"}), firstEdit)

	require.Equal(t, "second", owner.PullRecord(t, contactID).Payload["notes"])
}

func TestRepeatedPushGivesNothingToPull(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	sale := buildCreate("sale", nil)
	owner.Push(t, sale)
	cursor := owner.PullAll(t, "").Cursor

	owner.Push(t, sale)

	require.Empty(t, owner.PullPage(t, cursor).Changes)
}

func TestRejectedChangeAppliesWhenRetriedAfterItsDependency(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	payment := buildCreate("payment", nil)
	owner.PushRejected(t, payment)
	createReferenceTargets(t, owner)

	owner.Push(t, payment)

	require.Equal(t, []string{payment.RecordID()}, owner.PullAll(t, "").ListRecordIDs("payment"))
}
