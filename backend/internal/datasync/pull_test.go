package datasync_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/datasync"
	"holadia/backend/internal/datasync/datasynctest"
)

func TestPullReturnsOnlyChangesAfterCursor(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	createReferenceTargets(t, owner)
	cursor := owner.PullAll(t, "").Cursor
	recordID := owner.Create(t, "contact", nil)

	page := owner.PullPage(t, cursor)

	require.Len(t, page.Changes, 1)
	require.Equal(t, recordID, page.Changes[0].Payload["id"])
}

func TestPullWithoutNewChangesKeepsCursor(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	firstPage := owner.PullPage(t, "")

	response := owner.SendPull(t, firstPage.Cursor)

	expected := payload{"changes": []any{}, "cursor": firstPage.Cursor, "hasMore": false, "serverTime": firstPage.ServerTime}
	requireEqualJSON(t, expected, json.RawMessage(response.Body))
}

func TestPageHoldsAtMost5000Records(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	contacts, recordIDs := buildCreates(5100, "contact", nil)
	owner.Push(t, contacts...)

	firstPage := owner.PullPage(t, "")
	secondPage := owner.PullPage(t, firstPage.Cursor)

	require.Len(t, firstPage.Changes, 5000)
	require.True(t, firstPage.HasMore)
	require.False(t, secondPage.HasMore)
	require.Equal(t, recordIDs, slices.Concat(firstPage.ListRecordIDs("contact"), secondPage.ListRecordIDs("contact")))
}

func TestPageOfLongTextsEndsEarlyAndSkipsNothing(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	contacts, recordIDs := buildCreates(1000, "contact", payload{"notes": strings.Repeat("a", 5000)})
	owner.Push(t, contacts...)

	firstPage := owner.PullPage(t, "")
	secondPage := owner.PullPage(t, firstPage.Cursor)

	require.True(t, firstPage.HasMore)
	require.Equal(t, recordIDs, slices.Concat(firstPage.ListRecordIDs("contact"), secondPage.ListRecordIDs("contact")))
}

func TestCursorAdvancesPastChatMessagesOfOtherUser(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, coowner := fixture.owner, fixture.addCoowner(t)
	cursor := owner.PullAll(t, "").Cursor
	coowner.Create(t, "chatMessage", nil)

	page := owner.PullPage(t, cursor)

	require.Equal(t, []datasynctest.PulledChange{}, page.Changes)
	require.Equal(t, coowner.PullAll(t, "").Cursor, page.Cursor)
}

func TestPullIncludesNewMember(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	cursor := fixture.owner.PullAll(t, "").Cursor

	coowner := fixture.addCoowner(t)

	expected := payload{"userId": coowner.UserID.String(), "email": coownerEmail, "role": "coowner", "status": "active"}
	require.Subset(t, fixture.owner.PullPage(t, cursor).Changes[0].Payload, expected)
}

func TestGetCursorEqualsCursorOfCompletePull(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	createReferenceTargets(t, fixture.owner)
	service := datasync.NewService(fixture.server.Pool, fixture.server.Clock.Now)

	cursor, err := service.GetCursor(t.Context(), fixture.owner.BusinessID)

	require.NoError(t, err)
	require.Equal(t, fixture.owner.PullAll(t, "").Cursor, cursor)
}

func TestPullIsGzippedOnlyWhenAccepted(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner
	owner.Create(t, "contact", payload{"notes": strings.Repeat("a", 5000)})
	for acceptedEncoding, expectedEncoding := range map[string]string{"gzip": "gzip", "gzip;q=0": "", "identity": ""} {
		t.Run(acceptedEncoding, func(t *testing.T) {
			request := owner.NewRequest(t, http.MethodGet, "/sync/pull", nil)
			request.Header.Set("Accept-Encoding", acceptedEncoding)

			response := owner.Send(t, request)

			require.Equal(t, expectedEncoding, response.Header.Get("Content-Encoding"))
		})
	}
}
