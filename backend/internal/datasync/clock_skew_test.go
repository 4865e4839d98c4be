package datasync_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestFutureEditTimeIsClampedToServerTime(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, clock := fixture.owner, fixture.server.Clock
	createReferenceTargets(t, owner)

	owner.Push(t, buildUpdate("contact", contactID, payload{"notes": "first"}).WithEditTime(clock.Now().Add(24*time.Hour)))

	require.Equal(t, owner.PullPage(t, "").ServerTime, owner.PullRecord(t, contactID).EditedAt)
}

func TestLaterEditWinsAgainstDeviceWhoseClockIsAhead(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, clock := fixture.owner, fixture.server.Clock
	createReferenceTargets(t, owner)
	coowner := fixture.addCoowner(t)
	owner.Push(t, buildUpdate("contact", contactID, payload{"notes": "first"}).WithEditTime(clock.Now().Add(2*time.Hour)))
	clock.Advance(time.Minute)

	coowner.Push(t, buildUpdate("contact", contactID, payload{"notes": "second"}).WithEditTime(clock.Now()))

	contact := owner.PullRecord(t, contactID)
	require.Equal(t, "second", contact.Payload["notes"])
	require.Equal(t, coownerEmail, contact.EditedBy)
}

func TestLaterEditWinsOnServerWhoseClockIsBehind(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, clock := fixture.owner, fixture.server.Clock
	createReferenceTargets(t, owner)
	firstEditTime := clock.Now()
	owner.Push(t, buildUpdate("contact", contactID, payload{"notes": "first"}).WithEditTime(firstEditTime))
	clock.Advance(-time.Second)

	owner.Push(t, buildUpdate("contact", contactID, payload{"notes": "second"}).WithEditTime(firstEditTime.Add(time.Millisecond)))

	require.Equal(t, "second", owner.PullRecord(t, contactID).Payload["notes"])
}
