package datasync_test

import (
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/datasync/datasynctest"
)

const writerCount = 8

// pullUntilDone follows the cursor while writers run, and returns every change that it received.
func pullUntilDone(t *testing.T, reader datasynctest.Device, writers *sync.WaitGroup) datasynctest.Page {
	t.Helper()
	var areWritersDone atomic.Bool
	go func() {
		writers.Wait()
		areWritersDone.Store(true)
	}()
	var received datasynctest.Page
	for isLastPull := false; !isLastPull; {
		isLastPull = areWritersDone.Load()
		page := reader.PullAll(t, received.Cursor)
		received.Changes = append(received.Changes, page.Changes...)
		received.Cursor = page.Cursor
	}
	return received
}

func TestPagingReaderSkipsNoChangeOfConcurrentWriters(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	var expectedIDs []string
	var writers sync.WaitGroup
	for range writerCount {
		contacts, recordIDs := buildCreates(750, "contact", nil)
		expectedIDs = append(expectedIDs, recordIDs...)
		writers.Go(func() {
			for batch := range slices.Chunk(contacts, 25) {
				owner.Push(t, batch...)
			}
		})
	}

	actualIDs := pullUntilDone(t, owner, &writers).ListRecordIDs("contact")

	slices.Sort(expectedIDs)
	slices.Sort(actualIDs)
	require.Equal(t, expectedIDs, actualIDs)
}

func TestConcurrentEditsOfDifferentFieldsAllSurvive(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	fields := payload{
		"name": "Ana", "type": "partner", "followUpDays": 14.0, "phone": "+12025550111",
		"notes": "Prefers mornings", "snoozedUntil": "2027-03-11", "rank": "Gold", "photoId": unknownID,
	}

	var writers sync.WaitGroup
	for name, value := range fields {
		writers.Go(func() { owner.Push(t, buildUpdate("contact", contactID, payload{name: value})) })
	}
	writers.Wait()

	require.Subset(t, owner.PullRecord(t, contactID).Payload, fields)
}

func TestConcurrentDuplicatesOfOnePushApplyOnce(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	createReferenceTargets(t, fixture.owner)
	initialRevision := queryValue[int](t, fixture, "SELECT last_revision FROM businesses")
	sale := buildCreate("sale", nil)

	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() { fixture.owner.Push(t, sale) })
	}
	writers.Wait()

	require.Equal(t, initialRevision+1, queryValue[int](t, fixture, "SELECT last_revision FROM businesses"))
}
