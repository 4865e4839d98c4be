package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"

	"holadia/backend/internal/api"
	"holadia/backend/internal/identity"
)

const (
	clientTimeout = 10 * time.Second
	// Shorter than the 60-second idle timeout of common proxies.
	pingInterval = 30 * time.Second
)

var errClientFailure = errors.New("client disconnected, timed out or sent an invalid message")

// serveSocket authenticates the client and streams its business's events.
// It returns nil when the client closes the socket or the server shuts down.
func (h *Handler) serveSocket(ctx context.Context, socket *websocket.Conn) error {
	var authentication api.SyncAuthentication
	err := runWithClientTimeout(ctx, func(ctx context.Context) error { return wsjson.Read(ctx, socket, &authentication) })
	if err != nil {
		return err
	}
	caller, err := h.authenticator.AuthenticateToken(ctx, authentication.Token)
	if err != nil {
		return err
	}
	if !caller.IsMember() {
		return identity.ErrNotAMember
	}

	subscription := h.hub.addSubscription(caller.BusinessID)
	defer h.hub.removeSubscription(subscription)
	// This sends the first cursor, and covers the commits between authenticating and subscribing.
	subscription.raiseSignals()
	return h.handleSignals(ctx, socket, subscription, authentication.Token)
}

func (h *Handler) handleSignals(ctx context.Context, socket *websocket.Conn, subscription *subscription, token string) error {
	socketClosed := socket.CloseRead(ctx).Done()
	pingTicks := time.Tick(pingInterval)
	for {
		var err error
		select {
		case <-subscription.dataChanged:
			err = h.sendCursor(ctx, socket, subscription.businessID)
		case <-subscription.accessChanged:
			err = h.checkAccess(ctx, token, subscription.businessID)
		case <-pingTicks:
			// A token expires without a notification.
			subscription.accessChanged.raise()
			err = runWithClientTimeout(ctx, socket.Ping)
		case <-socketClosed:
			return nil
		case <-h.shutdown:
			return nil
		}
		if err != nil {
			return err
		}
	}
}

func (h *Handler) sendCursor(ctx context.Context, socket *websocket.Conn, businessID uuid.UUID) error {
	cursor, err := h.cursors.GetCursor(ctx, businessID)
	if err != nil {
		return err
	}
	return runWithClientTimeout(ctx, func(ctx context.Context) error {
		return wsjson.Write(ctx, socket, api.SyncEvent{Cursor: cursor})
	})
}

func (h *Handler) checkAccess(ctx context.Context, token string, businessID uuid.UUID) error {
	caller, err := h.authenticator.AuthenticateToken(ctx, token)
	if err != nil {
		return err
	}
	if caller.BusinessID != businessID {
		return identity.ErrNotAMember
	}
	return nil
}

// runWithClientTimeout runs one socket operation and attributes its failure to the client.
func runWithClientTimeout(ctx context.Context, operation func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, clientTimeout)
	defer cancel()
	if err := operation(ctx); err != nil {
		return errors.Join(errClientFailure, err)
	}
	return nil
}
