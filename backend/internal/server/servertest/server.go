// Package servertest runs the whole server for a test, with its own database, SMTP server and clock.
package servertest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"holadia/backend/internal/config"
	"holadia/backend/internal/database"
	"holadia/backend/internal/database/databasetest"
	"holadia/backend/internal/mail/mailtest"
	"holadia/backend/internal/server"
)

// The timeout only ends a test that would otherwise hang.
const (
	waitTimeout  = time.Minute
	pollInterval = 5 * time.Millisecond
)

// Server is a running server instance.
type Server struct {
	URL      string
	Settings config.Config
	Pool     *pgxpool.Pool
	Clock    *Clock
	Mailbox  *mailtest.Mailbox

	httpClient *http.Client
	stop       func() error
}

// Option changes the settings of a Server before it starts.
type Option func(*config.Config)

// New starts a server that stops when the test ends.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	mailbox := mailtest.StartMailbox(t, mailtest.Options{})
	settings := config.Config{
		DatabaseURL:      databasetest.CreateDatabase(t),
		DatabasePoolSize: databasetest.PoolSize,
		JWTSecret:        rand.Text() + rand.Text(),
		SMTPHost:         mailbox.Address.Addr().String(),
		SMTPPort:         mailbox.Address.Port(),
		SMTPTLSPolicy:    config.TLSPolicyNone,
		MailFrom:         "HolaDía <hello@example.com>",
		UploadDirectory:  t.TempDir(),
	}
	for _, applyOption := range options {
		applyOption(&settings)
	}
	return startServer(t, settings, newClock(), mailbox)
}

// StartInstance starts another instance with the same database, files, mailbox and clock.
func (s *Server) StartInstance(t testing.TB) *Server {
	t.Helper()
	return startServer(t, s.Settings, s.Clock, s.Mailbox)
}

// Stop shuts the instance down as SIGTERM does, and returns when it has stopped.
func (s *Server) Stop() error {
	return s.stop()
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(t testing.TB, table string) int {
	t.Helper()
	var rowCount int
	require.NoError(t, s.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

func startServer(t testing.TB, settings config.Config, clock *Clock, mailbox *mailtest.Mailbox) *Server {
	t.Helper()
	pool, err := database.Connect(t.Context(), settings.DatabaseURL, settings.DatabasePoolSize)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	instance, err := server.New(settings, pool, clock.Now)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	httpClient := &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}, Timeout: waitTimeout}

	ctx, cancel := context.WithCancel(context.Background())
	var group errgroup.Group
	group.Go(func() error { return instance.Serve(ctx, listener) })
	stop := sync.OnceValue(func() error {
		httpClient.CloseIdleConnections()
		cancel()
		return group.Wait()
	})
	t.Cleanup(func() { require.NoError(t, stop()) })

	return &Server{
		URL:        "http://" + listener.Addr().String(),
		Settings:   settings,
		Pool:       pool,
		Clock:      clock,
		Mailbox:    mailbox,
		httpClient: httpClient,
		stop:       stop,
	}
}

// WaitUntil polls isDone on the test's goroutine, and fails the test if it stays false.
func WaitUntil(t testing.TB, description string, isDone func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !isDone() {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(pollInterval)
	}
}
