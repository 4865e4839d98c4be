package databasetest

import (
	"crypto/sha256"
	"fmt"
	"testing"

	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/database"
	"holadia/backend/migrations"
)

// ensureTemplate returns the name of a migrated database to clone. It is kept for later test runs.
func ensureTemplate(t testing.TB) string {
	t.Helper()
	connection := connectToServer(t)
	defer closeConnection(t, connection)
	templateName := buildTemplateName(t, connection.Config().User)
	_, err := connection.Exec(t.Context(), "SELECT pg_advisory_lock(hashtext($1))", templateName)
	require.NoError(t, err)

	var hasTemplate bool
	row := connection.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", templateName)
	require.NoError(t, row.Scan(&hasTemplate))
	if hasTemplate {
		return templateName
	}

	// Renaming last means that a failed migration leaves no template behind.
	temporaryName := cloneDatabase(t, "template0")
	pool := Connect(t, buildURL(t, temporaryName))
	require.NoError(t, database.Migrate(t.Context(), pool))
	pool.Close()
	executeOnServer(t, "ALTER DATABASE "+temporaryName+" RENAME TO "+templateName)
	return templateName
}

// buildTemplateName hashes every migration, and role because only a database's owner can clone it.
func buildTemplateName(t testing.TB, role string) string {
	t.Helper()
	hash := sha256.New()
	hash.Write([]byte(role))

	entries, err := migrations.Files.ReadDir(".")
	require.NoError(t, err)
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		require.NoError(t, err)
		hash.Write(content)
	}

	riverMigrator, err := rivermigrate.New(riverpgxv5.New(nil), nil)
	require.NoError(t, err)
	for _, migration := range riverMigrator.AllVersions() {
		hash.Write([]byte(migration.SQLUp))
	}
	return fmt.Sprintf("%stemplate_%.8x", namePrefix, hash.Sum(nil))
}
