package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"sync"

	"github.com/coder/websocket"
	"github.com/google/uuid"

	"holadia/backend/internal/apperror"
	"holadia/backend/internal/identity"
)

// The close statuses that openapi.yaml documents.
const (
	statusUnauthorized websocket.StatusCode = 4401
	statusNotAMember   websocket.StatusCode = 4403
)

const maxMessageBytes = 4 << 10

// Authenticator resolves a session token to its caller.
type Authenticator interface {
	AuthenticateToken(ctx context.Context, token string) (identity.Caller, error)
}

// CursorSource returns a business's latest pull cursor.
type CursorSource interface {
	GetCursor(ctx context.Context, businessID uuid.UUID) (string, error)
}

// Handler serves the /sync/events route.
type Handler struct {
	hub            *Hub
	authenticator  Authenticator
	cursors        CursorSource
	allowedOrigins []string
	shutdown       chan struct{}
	openSockets    sync.WaitGroup
}

// NewHandler returns a Handler that accepts allowedOrigins and the server's own origin,
// which is the one that React Native sends.
func NewHandler(hub *Hub, authenticator Authenticator, cursors CursorSource, allowedOrigins []string) *Handler {
	return &Handler{
		hub:            hub,
		authenticator:  authenticator,
		cursors:        cursors,
		allowedOrigins: allowedOrigins,
		shutdown:       make(chan struct{}),
	}
}

// StreamEvents serves GET /sync/events.
func (h *Handler) StreamEvents(w http.ResponseWriter, r *http.Request) {
	h.openSockets.Add(1)
	defer h.openSockets.Done()
	ctx := r.Context()
	socket, err := websocket.Accept(w, r, &websocket.AcceptOptions{OriginPatterns: h.allowedOrigins})
	if err != nil {
		slog.DebugContext(ctx, "WebSocket handshake refused", "error", err)
		return
	}
	socket.SetReadLimit(maxMessageBytes)

	err = h.serveSocket(ctx, socket)
	status := getCloseStatus(err)
	if status == websocket.StatusInternalError {
		slog.ErrorContext(ctx, "event stream failed", "error", err)
	}
	if err := socket.Close(status, ""); err != nil {
		slog.DebugContext(ctx, "WebSocket close handshake failed", "error", err)
	}
}

// CloseSockets closes every WebSocket and waits for its handler to return.
// Call it after http.Server.Shutdown, which ignores hijacked connections.
func (h *Handler) CloseSockets() {
	close(h.shutdown)
	h.openSockets.Wait()
}

func getCloseStatus(err error) websocket.StatusCode {
	switch {
	case err == nil:
		return websocket.StatusGoingAway
	case errors.Is(err, errClientFailure):
		return websocket.StatusPolicyViolation
	case apperror.HasCode(err, apperror.CodeUnauthorized):
		return statusUnauthorized
	case apperror.HasCode(err, apperror.CodeNotAMember):
		return statusNotAMember
	default:
		return websocket.StatusInternalError
	}
}
