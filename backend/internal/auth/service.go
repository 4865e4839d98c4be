// Package auth signs users in with one-time email codes and authenticates their session tokens.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"holadia/backend/internal/auth/authdb"
)

// Service manages sign-in codes and sessions.
type Service struct {
	pool    *pgxpool.Pool
	queries *authdb.Queries
	jobs    *river.Client[pgx.Tx]
	secret  []byte
	getTime func() time.Time
}

// NewService returns a Service that signs tokens and hashes codes with secret.
func NewService(pool *pgxpool.Pool, jobs *river.Client[pgx.Tx], secret []byte, getTime func() time.Time) *Service {
	return &Service{pool: pool, queries: authdb.New(pool), jobs: jobs, secret: secret, getTime: getTime}
}

// PurgeExpired deletes the expired codes and sessions.
func PurgeExpired(ctx context.Context, db authdb.DBTX, now time.Time) error {
	queries := authdb.New(db)
	if err := queries.DeleteExpiredCodes(ctx, now); err != nil {
		return fmt.Errorf("delete expired codes: %w", err)
	}
	if err := queries.DeleteExpiredSessions(ctx, now); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}
