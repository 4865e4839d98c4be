package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/database/databasetest"
)

func TestConnectLimitsIdleTransactions(t *testing.T) {
	t.Parallel()
	pool := databasetest.New(t)

	var timeout string
	err := pool.QueryRow(t.Context(), "SHOW idle_in_transaction_session_timeout").Scan(&timeout)

	require.NoError(t, err)
	require.Equal(t, "30s", timeout)
}
