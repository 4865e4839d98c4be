// Package business manages businesses, their members and invitations, and account deletion.
package business

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"holadia/backend/internal/business/businessdb"
	"holadia/backend/internal/database"
	"holadia/backend/internal/identity"
)

// FileRemover removes a business's uploaded files after tx commits.
type FileRemover interface {
	EnqueueFileRemoval(ctx context.Context, tx pgx.Tx, businessID uuid.UUID) error
}

// Service manages businesses and memberships. The router has already checked the caller's role.
type Service struct {
	pool    *pgxpool.Pool
	queries *businessdb.Queries
	jobs    *river.Client[pgx.Tx]
	files   FileRemover
	getTime func() time.Time
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, jobs *river.Client[pgx.Tx], files FileRemover, getTime func() time.Time) *Service {
	return &Service{pool: pool, queries: businessdb.New(pool), jobs: jobs, files: files, getTime: getTime}
}

// allocateRevision locks the business, returns the revision for one changed member row,
// and notifies the business's devices when tx commits.
func (s *Service) allocateRevision(ctx context.Context, tx pgx.Tx, businessID uuid.UUID) (int64, error) {
	revision, err := s.queries.WithTx(tx).AllocateRevision(ctx, businessID)
	if errors.Is(err, pgx.ErrNoRows) {
		return 0, identity.ErrNotAMember
	}
	if err != nil {
		return 0, fmt.Errorf("allocate revision: %w", err)
	}
	return revision, database.NotifyBusinessChange(ctx, tx, businessID, revision)
}

// isDuplicateMembership reports whether err was caused by giving a user a second business.
func isDuplicateMembership(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == "members_user_id_key"
}
