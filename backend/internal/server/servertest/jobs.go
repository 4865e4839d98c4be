package servertest

import (
	"testing"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/server"
)

// RunPurgeJob runs the periodic purge now and waits for it.
func (s *Server) RunPurgeJob(t testing.TB) {
	t.Helper()
	jobs, err := river.NewClient(riverpgxv5.New(s.Pool), &river.Config{})
	require.NoError(t, err)
	_, err = jobs.Insert(t.Context(), server.PurgeArgs{}, nil)
	require.NoError(t, err)
	s.WaitForJobs(t)
}

// WaitForJobs waits until every queued job has succeeded.
func (s *Server) WaitForJobs(t testing.TB) {
	t.Helper()
	s.WaitForCondition(t, "NOT EXISTS (SELECT FROM river_job WHERE state <> 'completed')")
}

// WaitForJobFailure waits until an attempt at any job has failed.
func (s *Server) WaitForJobFailure(t testing.TB) {
	t.Helper()
	s.WaitForCondition(t, "EXISTS (SELECT FROM river_job WHERE cardinality(errors) > 0)")
}

// WaitForCondition waits until the SQL expression condition is true.
func (s *Server) WaitForCondition(t testing.TB, condition string) {
	t.Helper()
	WaitUntil(t, condition, func() bool {
		var isTrue bool
		require.NoError(t, s.Pool.QueryRow(t.Context(), "SELECT "+condition).Scan(&isTrue))
		return isTrue
	})
}
