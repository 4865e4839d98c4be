// Package datasynctest builds changes and runs the client side of sync, for tests and benchmarks.
package datasynctest

import (
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/server/servertest"
)

// MaxPushSize is the largest number of changes that one push accepts.
const MaxPushSize = 500

// Device is a signed-in client of the sync routes.
type Device struct {
	*servertest.Client
}

// Result is the outcome of one pushed change. Error is zero when the change was applied.
type Result struct {
	ID     string
	Status string
	Error  struct{ Code, Message, Field string }
}

// PulledChange is one item of a Page.
type PulledChange struct {
	Entity   string
	Op       string
	Payload  Payload
	EditedBy string
	EditedAt string
}

// Page is the response to a pull.
type Page struct {
	Changes    []PulledChange
	Cursor     string
	HasMore    bool
	ServerTime string
}

// SendPush sends changes in one request.
func (d Device) SendPush(t testing.TB, changes ...Change) servertest.Response {
	t.Helper()
	return d.Post(t, "/sync/push", Payload{"changes": changes})
}

// Push sends changes in as many requests as they need, and requires that all are applied.
func (d Device) Push(t testing.TB, changes ...Change) {
	t.Helper()
	for batch := range slices.Chunk(changes, MaxPushSize) {
		d.SendPush(t, batch...).RequireStatus(t, http.StatusOK)
	}
}

// PushRejected sends change, requires that it is rejected, and returns its result.
func (d Device) PushRejected(t testing.TB, change Change) Result {
	t.Helper()
	response := d.SendPush(t, change)
	response.RequireStatus(t, http.StatusUnprocessableEntity)
	return DecodeResults(t, response)[0]
}

// Create pushes the change that BuildCreate returns, and returns the id of its record.
func (d Device) Create(t testing.TB, entity string, fields Payload) string {
	t.Helper()
	change := BuildCreate(entity, fields)
	d.Push(t, change)
	return change.RecordID()
}

// SendPull requests the page after cursor, which is empty for a first pull.
func (d Device) SendPull(t testing.TB, cursor string) servertest.Response {
	t.Helper()
	if cursor == "" {
		return d.Get(t, "/sync/pull")
	}
	return d.Get(t, "/sync/pull?since="+url.QueryEscape(cursor))
}

// PullPage returns the page after cursor.
func (d Device) PullPage(t testing.TB, cursor string) Page {
	t.Helper()
	response := d.SendPull(t, cursor)
	response.RequireStatus(t, http.StatusOK)
	var page Page
	response.Decode(t, &page)
	return page
}

// PullAll returns all the pages after cursor as one.
func (d Device) PullAll(t testing.TB, cursor string) Page {
	t.Helper()
	page := Page{Cursor: cursor, HasMore: true}
	var changes []PulledChange
	for page.HasMore {
		page = d.PullPage(t, page.Cursor)
		changes = append(changes, page.Changes...)
	}
	page.Changes = changes
	return page
}

// PullRecord returns what a new device receives for the record with the given id.
func (d Device) PullRecord(t testing.TB, recordID string) PulledChange {
	t.Helper()
	changes := d.PullAll(t, "").Changes
	index := slices.IndexFunc(changes, func(change PulledChange) bool { return change.Payload["id"] == recordID })
	require.GreaterOrEqual(t, index, 0, "no pulled change has the id %s", recordID)
	return changes[index]
}

// ListRecordIDs returns the ids of the page's records of entity, in order.
func (p Page) ListRecordIDs(entity string) []string {
	var recordIDs []string
	for _, change := range p.Changes {
		if change.Entity == entity {
			recordIDs = append(recordIDs, change.Payload["id"].(string))
		}
	}
	return recordIDs
}

// DecodeResults returns the results in the response to a push.
func DecodeResults(t testing.TB, response servertest.Response) []Result {
	t.Helper()
	var body struct{ Results []Result }
	response.Decode(t, &body)
	return body.Results
}
