// Command server runs the HolaDía API. docs/server.md lists its environment variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"holadia/backend/internal/config"
	"holadia/backend/internal/database"
	"holadia/backend/internal/server"
)

func main() {
	if err := run(); err != nil {
		slog.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Parse(os.Environ())
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))

	pool, err := database.Connect(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}

	instance, err := server.New(settings, pool, time.Now)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	slog.InfoContext(ctx, "server listening", "address", listener.Addr().String())
	return instance.Serve(ctx, listener)
}
