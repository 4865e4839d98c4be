// Package databasetest gives each test a PostgreSQL database of its own.
//
// It connects to TEST_DATABASE_URL, else DATABASE_URL, else localhost, and only creates and drops
// databases whose names start with "holadia_test_".
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/database"
	"holadia/backend/migrations"
)

const (
	defaultServerURL = "postgres://localhost:5432/postgres?sslmode=disable"
	namePrefix       = "holadia_test_"
)

// New returns a pool connected to a migrated database that is dropped when the test ends.
func New(t testing.TB) *pgxpool.Pool {
	t.Helper()
	return Connect(t, CreateDatabase(t))
}

// Connect returns a pool that is closed when the test ends.
func Connect(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Connect(t.Context(), databaseURL, poolSize)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// CreateDatabase returns the URL of a migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	acquireTestSlot(t)
	return buildURL(t, cloneDatabase(t, ensureTemplate(t)))
}

// CreateEmptyDatabase is like CreateDatabase, but applies no migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	acquireTestSlot(t)
	return buildURL(t, cloneDatabase(t, "template0"))
}

func cloneDatabase(t testing.TB, templateName string) string {
	t.Helper()
	name := namePrefix + strings.ToLower(rand.Text())
	executeOnServer(t, "CREATE DATABASE "+name+" TEMPLATE "+templateName+" ENCODING 'UTF8'")
	t.Cleanup(func() { executeOnServer(t, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)") })
	return name
}

// ensureTemplate returns the name of a migrated database to clone. The name includes a hash of
// the migrations, so test processes share the template until a migration changes.
func ensureTemplate(t testing.TB) string {
	t.Helper()
	templateName := namePrefix + "template_" + hashMigrations(t)
	connection := connectToServer(t)
	defer closeConnection(t, connection)
	_, err := connection.Exec(t.Context(), "SELECT pg_advisory_lock(hashtext($1))", templateName)
	require.NoError(t, err)

	var hasTemplate bool
	row := connection.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", templateName)
	require.NoError(t, row.Scan(&hasTemplate))
	if hasTemplate {
		return templateName
	}

	// Renaming last means that a failed migration leaves no template behind.
	draftName := cloneDatabase(t, "template0")
	pool := Connect(t, buildURL(t, draftName))
	require.NoError(t, database.Migrate(t.Context(), pool))
	pool.Close()
	executeOnServer(t, "ALTER DATABASE "+draftName+" RENAME TO "+templateName)
	return templateName
}

func hashMigrations(t testing.TB) string {
	t.Helper()
	entries, err := migrations.Files.ReadDir(".")
	require.NoError(t, err)
	hash := sha256.New()
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		require.NoError(t, err)
		hash.Write(content)
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil))
}

func getServerURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), os.Getenv("DATABASE_URL"), defaultServerURL)
}

func buildURL(t testing.TB, databaseName string) string {
	t.Helper()
	databaseURL, err := url.Parse(getServerURL())
	require.NoError(t, err)
	databaseURL.Path = "/" + databaseName
	return databaseURL.String()
}

// The functions below also run during cleanup, when t.Context is already canceled.

func executeOnServer(t testing.TB, statement string) {
	t.Helper()
	connection := connectToServer(t)
	defer closeConnection(t, connection)
	_, err := connection.Exec(context.Background(), statement)
	require.NoError(t, err)
}

func connectToServer(t testing.TB) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(context.Background(), getServerURL())
	require.NoError(t, err, "start PostgreSQL, or set TEST_DATABASE_URL to its address")
	return connection
}

func closeConnection(t testing.TB, connection *pgx.Conn) {
	t.Helper()
	require.NoError(t, connection.Close(context.Background()))
}
