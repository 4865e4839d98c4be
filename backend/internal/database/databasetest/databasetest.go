// Package databasetest gives each test a PostgreSQL database of its own.
//
// It connects to TEST_DATABASE_URL, else DATABASE_URL, else localhost, and only creates and drops
// databases whose names start with "holadia_test_".
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/database"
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
	pool, err := database.Connect(t.Context(), databaseURL, PoolSize)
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
	t.Cleanup(func() { executeOnServer(t, "DROP DATABASE IF EXISTS "+name) })
	return name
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
