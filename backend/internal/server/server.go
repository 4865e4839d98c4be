// Package server wires the features together and runs their routes and background jobs.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"golang.org/x/sync/errgroup"

	"holadia/backend/internal/assistant"
	"holadia/backend/internal/auth"
	"holadia/backend/internal/business"
	"holadia/backend/internal/config"
	"holadia/backend/internal/datasync"
	"holadia/backend/internal/photo"
	"holadia/backend/internal/realtime"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Long enough to upload a photo over a slow mobile connection.
	requestTimeout  = 2 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
)

// Server is one instance of the API.
type Server struct {
	pool       *pgxpool.Pool
	jobs       *river.Client[pgx.Tx]
	hub        *realtime.Hub
	events     *realtime.Handler
	httpServer *http.Server
}

// New returns a Server on a migrated database. getTime is the clock for expiry, rate limits and edit times.
func New(settings config.Config, pool *pgxpool.Pool, getTime func() time.Time) (*Server, error) {
	photoStorage, err := photo.NewStorage(settings.UploadDirectory)
	if err != nil {
		return nil, fmt.Errorf("create UPLOAD_DIRECTORY: %w", err)
	}
	jobs, err := newJobClient(settings, pool, photoStorage, getTime)
	if err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}

	authService := auth.NewService(pool, jobs, []byte(settings.JWTSecret), getTime)
	photoService := photo.NewService(pool, jobs, photoStorage, getTime)
	businessService := business.NewService(pool, jobs, photoService, getTime)
	syncService := datasync.NewService(pool, getTime)
	hub := realtime.NewHub()
	handlers := apiHandlers{
		assistantHandler: assistant.NewHandler(assistant.NewService(pool, getTime)),
		authHandler:      auth.NewHandler(authService, businessService, settings.TrustedProxies),
		businessHandler:  business.NewHandler(businessService),
		healthHandler:    &healthHandler{pool: pool},
		photoHandler:     photo.NewHandler(photoService),
		realtimeHandler:  realtime.NewHandler(hub, authService, syncService, settings.AllowedOrigins),
		syncHandler:      datasync.NewHandler(syncService),
	}

	httpServer := &http.Server{
		Handler:           newRouter(handlers, authService, settings.AllowedOrigins),
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(slog.Default().Handler(), slog.LevelError),
	}
	return &Server{pool: pool, jobs: jobs, hub: hub, events: handlers.realtimeHandler, httpServer: httpServer}, nil
}

// Serve handles requests and jobs until ctx is done, then lets those in progress finish.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	// The job client is stopped by shutDown, after the requests that may still enqueue jobs.
	if err := s.jobs.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start job client: %w", err)
	}
	group.Go(func() error {
		s.hub.ForwardNotifications(ctx, s.pool.Config().ConnConfig)
		return nil
	})
	group.Go(func() error {
		if err := s.httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		return s.shutDown(context.WithoutCancel(ctx))
	})
	return group.Wait()
}

func (s *Server) shutDown(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, shutdownTimeout)
	defer cancel()
	// Close interrupts the requests that outlast the timeout.
	httpError := errors.Join(s.httpServer.Shutdown(ctx), s.httpServer.Close())
	s.events.CloseSockets()
	if err := errors.Join(httpError, s.jobs.Stop(ctx)); err != nil {
		return fmt.Errorf("shut down: %w", err)
	}
	return nil
}
