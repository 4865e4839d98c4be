package server

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"holadia/backend/internal/auth"
	"holadia/backend/internal/business"
	"holadia/backend/internal/config"
	"holadia/backend/internal/mail"
	"holadia/backend/internal/photo"
	"holadia/backend/internal/ratelimit"
)

const (
	maxConcurrentJobCount = 10
	purgeInterval         = time.Hour
	// Running jobs are canceled, and later retried, if they delay a shutdown by this long.
	jobStopTimeout = 5 * time.Second
	// River sends one wake-up per cooldown, and a job that misses it waits for the next poll.
	jobFetchCooldown = 5 * time.Millisecond
	// A job interrupted by a crash is retried after this long, while its sign-in code is still valid.
	jobRescueDelay = 2 * time.Minute
)

// PurgeArgs is the periodic job that deletes expired codes, sessions, rate limit counters and photos.
type PurgeArgs struct{}

// Kind implements river.JobArgs.
func (PurgeArgs) Kind() string { return "purge_expired_data" }

func newJobClient(settings config.Config, pool *pgxpool.Pool, photoStorage *photo.Storage, getTime func() time.Time) (*river.Client[pgx.Tx], error) {
	sender := mail.NewSender(settings)
	workers := river.NewWorkers()
	river.AddWorker(workers, auth.NewCodeEmailWorker(pool, sender, []byte(settings.JWTSecret), getTime))
	river.AddWorker(workers, business.NewInvitationEmailWorker(pool, sender))
	river.AddWorker(workers, photo.NewFileRemovalWorker(photoStorage))
	river.AddWorker(workers, newPurgeWorker(pool, photoStorage, getTime))

	purgeJob := river.NewPeriodicJob(
		river.PeriodicInterval(purgeInterval),
		func() (river.JobArgs, *river.InsertOpts) { return PurgeArgs{}, &river.InsertOpts{MaxAttempts: 1} },
		&river.PeriodicJobOpts{RunOnStart: true},
	)
	return river.NewClient(riverpgxv5.New(pool), &river.Config{
		FetchCooldown:        jobFetchCooldown,
		Logger:               slog.Default(),
		PeriodicJobs:         []*river.PeriodicJob{purgeJob},
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxConcurrentJobCount}},
		RescueStuckJobsAfter: jobRescueDelay,
		SoftStopTimeout:      jobStopTimeout,
		Workers:              workers,
	})
}

func newPurgeWorker(pool *pgxpool.Pool, photoStorage *photo.Storage, getTime func() time.Time) river.Worker[PurgeArgs] {
	return river.WorkFunc(func(ctx context.Context, _ *river.Job[PurgeArgs]) error {
		now := getTime()
		return errors.Join(
			auth.PurgeExpired(ctx, pool, now),
			ratelimit.PurgeExpired(ctx, pool, now),
			photo.PurgeExpired(ctx, pool, photoStorage, now),
		)
	})
}
