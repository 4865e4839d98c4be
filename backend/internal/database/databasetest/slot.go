package databasetest

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// These limits keep a test run under PostgreSQL's default of 100 connections on any number of CPUs.
const (
	PoolSize         = 4
	testSlotCount    = 6
	slotPollInterval = 20 * time.Millisecond
)

// slotMutex makes the waiting tests of one process use a single connection between them.
var slotMutex sync.Mutex

// acquireTestSlot blocks until fewer than testSlotCount tests, across all processes, have a database.
func acquireTestSlot(t testing.TB) {
	t.Helper()
	slotMutex.Lock()
	defer slotMutex.Unlock()
	connection := connectToServer(t)
	t.Cleanup(func() { closeConnection(t, connection) })

	const lockFreeSlot = `SELECT EXISTS (
		SELECT FROM generate_series(1, $1::integer) AS slot WHERE pg_try_advisory_lock(hashtext($2), slot))`
	for {
		var hasSlot bool
		require.NoError(t, connection.QueryRow(t.Context(), lockFreeSlot, testSlotCount, namePrefix).Scan(&hasSlot))
		if hasSlot {
			return
		}
		time.Sleep(slotPollInterval)
	}
}
