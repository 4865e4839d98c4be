package realtime

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/database"
)

func dispatchChange(t *testing.T, hub *Hub, businessID uuid.UUID) {
	t.Helper()
	notification := &pgconn.Notification{Channel: database.BusinessChangesChannel, Payload: businessID.String() + ":7"}
	require.NoError(t, hub.dispatchNotification(notification))
}

func TestNotificationSkipsOtherBusinesses(t *testing.T) {
	t.Parallel()
	hub := NewHub()
	subscription := hub.addSubscription(uuid.New())

	dispatchChange(t, hub, uuid.New())

	require.Empty(t, subscription.dataChanged)
}

func TestUnreadNotificationsMergeIntoOneSignal(t *testing.T) {
	t.Parallel()
	hub := NewHub()
	subscription := hub.addSubscription(uuid.New())

	for range 3 {
		dispatchChange(t, hub, subscription.businessID)
	}

	require.Len(t, subscription.dataChanged, 1)
}

func TestNotificationSkipsRemovedSubscription(t *testing.T) {
	t.Parallel()
	hub, businessID := NewHub(), uuid.New()
	removed, remaining := hub.addSubscription(businessID), hub.addSubscription(businessID)
	hub.removeSubscription(removed)

	dispatchChange(t, hub, businessID)

	require.Empty(t, removed.dataChanged)
	require.Len(t, remaining.dataChanged, 1)
}
