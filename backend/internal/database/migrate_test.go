package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"holadia/backend/internal/database"
	"holadia/backend/internal/database/databasetest"
)

func TestMigrateAcceptsMigratedDatabase(t *testing.T) {
	t.Parallel()
	pool := databasetest.New(t)

	err := database.Migrate(t.Context(), pool)

	require.NoError(t, err)
}

func TestMigrateAllowsInstancesToStartTogether(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.CreateEmptyDatabase(t)

	var instances errgroup.Group
	for range 3 {
		pool := databasetest.Connect(t, databaseURL)
		instances.Go(func() error { return database.Migrate(t.Context(), pool) })
	}

	require.NoError(t, instances.Wait())
}
