// Package ratelimit counts events in PostgreSQL, so that a limit holds across server instances.
package ratelimit

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"holadia/backend/internal/apperror"
	"holadia/backend/internal/ratelimit/ratelimitdb"
)

// Limit allows each subject MaxCount events in a Window that starts at its first event.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// RecordEvent counts one event for subject, and returns a CodeRateLimited error if it exceeds the limit.
func (l Limit) RecordEvent(ctx context.Context, db ratelimitdb.DBTX, subject string, now time.Time) error {
	counter, err := ratelimitdb.New(db).IncrementCounter(ctx, ratelimitdb.IncrementCounterParams{
		Name:      l.Name,
		Subject:   subject,
		ExpiresAt: now.Add(l.Window),
		Now:       now,
	})
	if err != nil {
		return fmt.Errorf("increment counter %s: %w", l.Name, err)
	}
	if counter.EventCount > l.MaxCount {
		return l.buildError(counter.ExpiresAt.Sub(now))
	}
	return nil
}

// CheckCapacity returns a CodeRateLimited error if subject has no events left. It counts nothing.
func (l Limit) CheckCapacity(ctx context.Context, db ratelimitdb.DBTX, subject string, now time.Time) error {
	counter, err := ratelimitdb.New(db).GetCounter(ctx, ratelimitdb.GetCounterParams{Name: l.Name, Subject: subject, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get counter %s: %w", l.Name, err)
	}
	if counter.EventCount >= l.MaxCount {
		return l.buildError(counter.ExpiresAt.Sub(now))
	}
	return nil
}

func (l Limit) buildError(retryAfter time.Duration) error {
	return &apperror.Error{
		Code:       apperror.CodeRateLimited,
		Message:    fmt.Sprintf("%s is limited to %d in %s", l.Name, l.MaxCount, l.Window),
		RetryAfter: retryAfter,
	}
}

// PurgeExpired deletes the counters whose window has ended.
func PurgeExpired(ctx context.Context, db ratelimitdb.DBTX, now time.Time) error {
	if err := ratelimitdb.New(db).DeleteExpiredCounters(ctx, now); err != nil {
		return fmt.Errorf("delete expired counters: %w", err)
	}
	return nil
}
