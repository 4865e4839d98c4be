package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"holadia/backend/internal/database"
)

const reconnectDelay = time.Second

// ForwardNotifications passes PostgreSQL notifications to the hub's WebSockets until ctx is done.
// It uses a connection of its own, and reconnects when that fails.
func (h *Hub) ForwardNotifications(ctx context.Context, connectionConfig *pgx.ConnConfig) {
	for {
		err := h.listenUntilError(ctx, connectionConfig)
		if ctx.Err() != nil {
			return
		}
		slog.WarnContext(ctx, "notification listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) listenUntilError(ctx context.Context, connectionConfig *pgx.ConnConfig) (err error) {
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	for _, channel := range []string{database.BusinessChangesChannel, database.AccessChangesChannel} {
		if _, err := connection.Exec(ctx, "LISTEN "+channel); err != nil {
			return fmt.Errorf("listen on channel %s: %w", channel, err)
		}
	}

	// PostgreSQL does not replay the notifications sent while this instance was not listening.
	h.raiseAllSignals()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		if err := h.dispatchNotification(notification); err != nil {
			return err
		}
	}
}

func (h *Hub) dispatchNotification(notification *pgconn.Notification) error {
	idText, _, _ := strings.Cut(notification.Payload, ":")
	businessID, err := uuid.Parse(idText)
	if err != nil {
		return fmt.Errorf("parse payload %q on channel %s: %w", notification.Payload, notification.Channel, err)
	}
	for _, subscription := range h.listSubscriptions(businessID) {
		switch notification.Channel {
		case database.BusinessChangesChannel:
			subscription.dataChanged.raise()
		case database.AccessChangesChannel:
			subscription.accessChanged.raise()
		}
	}
	return nil
}
