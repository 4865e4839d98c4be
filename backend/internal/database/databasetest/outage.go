package databasetest

import (
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
)

// StartOutage does to the pool's database what stopping PostgreSQL does: it terminates every
// connection and refuses new ones. Other databases are not affected.
func StartOutage(t testing.TB, pool *pgxpool.Pool) {
	t.Helper()
	name := pool.Config().ConnConfig.Database
	executeOnServer(t, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	executeOnServer(t, "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "+
		"WHERE datname = '"+name+"' AND backend_type = 'client backend'")
}

// EndOutage lets the pool's database accept connections again.
func EndOutage(t testing.TB, pool *pgxpool.Pool) {
	t.Helper()
	executeOnServer(t, "ALTER DATABASE "+pool.Config().ConnConfig.Database+" ALLOW_CONNECTIONS true")
}
