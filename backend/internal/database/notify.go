package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// The LISTEN/NOTIFY channels that reach every server instance.
const (
	// BusinessChangesChannel carries "<business id>:<revision>" after synced rows change.
	BusinessChangesChannel = "business_changes"
	// AccessChangesChannel carries a business id after one of its sessions or memberships ends.
	AccessChangesChannel = "access_changes"
)

const notifyStatement = "SELECT pg_notify($1, $2)"

// NotifyBusinessChange sends a notification on BusinessChangesChannel when tx commits.
func NotifyBusinessChange(ctx context.Context, tx pgx.Tx, businessID uuid.UUID, revision int64) error {
	return sendNotification(ctx, tx, BusinessChangesChannel, formatBusinessChange(businessID, revision))
}

// QueueBusinessChange adds a notification on BusinessChangesChannel to batch.
func QueueBusinessChange(batch *pgx.Batch, businessID uuid.UUID, revision int64) {
	batch.Queue(notifyStatement, BusinessChangesChannel, formatBusinessChange(businessID, revision))
}

// NotifyAccessChange sends a notification on AccessChangesChannel when tx commits.
func NotifyAccessChange(ctx context.Context, tx pgx.Tx, businessID uuid.UUID) error {
	return sendNotification(ctx, tx, AccessChangesChannel, businessID.String())
}

func sendNotification(ctx context.Context, tx pgx.Tx, channel, payload string) error {
	if _, err := tx.Exec(ctx, notifyStatement, channel, payload); err != nil {
		return fmt.Errorf("notify channel %s: %w", channel, err)
	}
	return nil
}

func formatBusinessChange(businessID uuid.UUID, revision int64) string {
	return fmt.Sprintf("%s:%d", businessID, revision)
}
