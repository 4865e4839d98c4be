// Package database connects to PostgreSQL, migrates its schema and sends notifications through it.
package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Connect opens a pool of at most poolSize connections and checks that the database responds.
func Connect(ctx context.Context, databaseURL string, poolSize int32) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	poolConfig.MaxConns = poolSize
	poolConfig.AfterConnect = limitIdleTransactions
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("ping database: %w", err)
	}
	return pool, nil
}

// limitIdleTransactions frees the locks of an instance that loses power or its network during a transaction.
// Otherwise it would block every write to a business until TCP keepalive ends the session, two hours later.
func limitIdleTransactions(ctx context.Context, connection *pgx.Conn) error {
	_, err := connection.Exec(ctx, "SET idle_in_transaction_session_timeout = '30s'")
	return err
}
