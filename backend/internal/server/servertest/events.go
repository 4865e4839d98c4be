package servertest

import (
	"context"
	"errors"
	"net"
	"sync/atomic"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/api"
)

// EventStream is a client of /sync/events.
type EventStream struct {
	socket *websocket.Conn
}

// DialEventStream connects to the instance at serverURL and sends token. The socket closes when the test ends.
func DialEventStream(t testing.TB, serverURL, token string) *EventStream {
	t.Helper()
	socket, _, err := websocket.Dial(t.Context(), serverURL+"/sync/events", nil)
	require.NoError(t, err)
	t.Cleanup(func() {
		if err := socket.CloseNow(); !errors.Is(err, net.ErrClosed) {
			require.NoError(t, err)
		}
	})
	require.NoError(t, wsjson.Write(t.Context(), socket, api.SyncAuthentication{Token: token}))
	return &EventStream{socket: socket}
}

// SubscribeToEvents returns the client's stream after its first event, when the server is known to have subscribed it.
func (c *Client) SubscribeToEvents(t testing.TB) *EventStream {
	t.Helper()
	stream := DialEventStream(t, c.server.URL, c.Token)
	stream.ReadCursor(t)
	return stream
}

// ReadCursor returns the cursor of the next event.
func (s *EventStream) ReadCursor(t testing.TB) string {
	t.Helper()
	event, err := s.readEvent(t.Context())
	require.NoError(t, err)
	return event.Cursor
}

// RequireCursor fails the test unless an event with expectedCursor arrives. Earlier events are skipped.
func (s *EventStream) RequireCursor(t testing.TB, expectedCursor string) {
	t.Helper()
	WaitUntil(t, "the cursor is "+expectedCursor, func() bool { return s.ReadCursor(t) == expectedCursor })
}

// ReadCloseStatus skips the remaining events and returns the status that the server closes the socket with.
func (s *EventStream) ReadCloseStatus(t testing.TB) websocket.StatusCode {
	t.Helper()
	for {
		if _, err := s.readEvent(t.Context()); err != nil {
			return websocket.CloseStatus(err)
		}
	}
}

func (s *EventStream) readEvent(ctx context.Context) (api.SyncEvent, error) {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	var event api.SyncEvent
	err := wsjson.Read(ctx, s.socket, &event)
	return event, err
}

// EventCounter holds the totals of CountEvents.
type EventCounter struct {
	EventCount atomic.Int64
	ErrorCount atomic.Int64
}

// CountEvents reads streams in the background until the test ends, which also answers the server's pings.
func CountEvents(t testing.TB, streams []*EventStream) *EventCounter {
	t.Helper()
	var counter EventCounter
	ctx := t.Context()
	for _, stream := range streams {
		go func() {
			for wsjson.Read(ctx, stream.socket, &api.SyncEvent{}) == nil {
				counter.EventCount.Add(1)
			}
			counter.ErrorCount.Add(1)
		}()
	}
	return &counter
}
