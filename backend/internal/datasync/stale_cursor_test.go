package datasync_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// backupTables lists the tables that these tests write, parents first.
var backupTables = []string{"businesses", "members", "contacts", "applied_changes", "revision_epochs"}

func createBackup(t *testing.T, fixture fixture) {
	t.Helper()
	for _, table := range backupTables {
		fixture.executeSQL(t, fmt.Sprintf("CREATE TABLE %[1]s_backup AS TABLE %[1]s", table))
	}
}

// restoreBackup restores in place, without a restart, so only the data can reveal the restore.
func restoreBackup(t *testing.T, fixture fixture) {
	t.Helper()
	for _, table := range backupTables {
		fixture.executeSQL(t, fmt.Sprintf("DELETE FROM %[1]s; INSERT INTO %[1]s TABLE %[1]s_backup", table))
	}
}

func TestCursorAheadOfRestoredDatabaseIsStale(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner := fixture.owner
	owner.Create(t, "contact", nil)
	createBackup(t, fixture)
	owner.Create(t, "contact", nil)
	cursor := owner.PullAll(t, "").Cursor
	restoreBackup(t, fixture)

	response := owner.SendPull(t, cursor)

	response.RequireError(t, http.StatusConflict, "stale_cursor")
}

func TestCursorStaysStaleAfterNewWritesPassItsRevision(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner := fixture.owner
	owner.Create(t, "contact", nil)
	createBackup(t, fixture)
	owner.Create(t, "contact", nil)
	cursor := owner.PullAll(t, "").Cursor
	restoreBackup(t, fixture)

	owner.Create(t, "contact", nil)
	owner.Create(t, "contact", nil)

	require.Equal(t, "stale_cursor", owner.SendPull(t, cursor).ErrorCode(t))
}

func TestCursorOlderThanBackupStaysValid(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner := fixture.owner
	owner.Create(t, "contact", nil)
	cursor := owner.PullAll(t, "").Cursor
	createBackup(t, fixture)
	owner.Create(t, "contact", nil)
	restoreBackup(t, fixture)

	recordID := owner.Create(t, "contact", nil)

	require.Equal(t, []string{recordID}, owner.PullPage(t, cursor).ListRecordIDs("contact"))
}

func TestCursorThatBusinessNeverIssuedIsStale(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	cursors := map[string]string{
		"from another business": fixture.addOtherBusiness(t).PullAll(t, "").Cursor,
		"without a revision":    "abc",
		"without an epoch":      "2",
		"negative revision":     "-" + fixture.owner.PullAll(t, "").Cursor,
		"revision beyond int64": "99999999999999999999." + unknownID,
		"NUL in the epoch":      "2.\x00",
	}
	for name, cursor := range cursors {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, "stale_cursor", fixture.owner.SendPull(t, cursor).ErrorCode(t))
		})
	}
}
