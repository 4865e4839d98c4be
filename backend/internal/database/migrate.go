package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"holadia/backend/migrations"
)

// Migrate applies the pending application migrations, then River's.
// Instances that start together migrate one at a time.
func Migrate(ctx context.Context, pool *pgxpool.Pool) (err error) {
	// River's migrator takes no lock of its own. Closing the connection releases this one.
	lockConnection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for the migration lock: %w", err)
	}
	defer func() { err = errors.Join(err, lockConnection.Close(ctx)) }()
	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock(hashtext('holadia.migrate'))"); err != nil {
		return fmt.Errorf("acquire the migration lock: %w", err)
	}

	if err := migrateApplication(pool); err != nil {
		return fmt.Errorf("apply application migrations: %w", err)
	}
	if err := migrateRiver(ctx, pool); err != nil {
		return fmt.Errorf("apply River migrations: %w", err)
	}
	return nil
}

func migrateApplication(pool *pgxpool.Pool) (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

func migrateRiver(ctx context.Context, pool *pgxpool.Pool) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(pool), &rivermigrate.Config{Logger: slog.Default()})
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}
