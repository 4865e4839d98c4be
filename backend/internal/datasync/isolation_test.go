package datasync_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/datasync/datasynctest"
)

func TestPullOmitsRecordsOfOtherBusiness(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, otherOwner := fixture.owner, fixture.addOtherBusiness(t)
	createReferenceTargets(t, owner)

	page := otherOwner.PullAll(t, "")

	require.Len(t, page.Changes, 2)
	require.Equal(t, []string{otherOwner.BusinessID.String()}, page.ListRecordIDs("business"))
	require.Equal(t, "other@example.com", page.Changes[1].Payload["email"])
}

func TestPushCannotAddressRecordsOfOtherBusiness(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, otherOwner := fixture.owner, fixture.addOtherBusiness(t)
	createReferenceTargets(t, owner)
	testCases := map[string]struct {
		change       datasynctest.Change
		expectedCode string
	}{
		"update":          {buildUpdate("contact", contactID, payload{"name": "Eve"}), "not_found"},
		"delete":          {buildDelete("contact", contactID), "not_found"},
		"reference":       {buildCreate("payment", payload{"contactId": contactID}), "missing_reference"},
		"business update": {buildUpdate("business", owner.BusinessID.String(), payload{"name": "Eve"}), "not_found"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expectedCode, otherOwner.PushRejected(t, testCase.change).Error.Code)
		})
	}
}

func TestEqualIDsInTwoBusinessesAreIndependent(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, otherOwner := fixture.owner, fixture.addOtherBusiness(t)
	createReferenceTargets(t, owner)
	createReferenceTargets(t, otherOwner)
	sale := buildCreate("sale", nil)
	otherSale := buildCreate("sale", payload{"id": sale.RecordID()})
	otherSale.ID = sale.ID
	owner.Push(t, sale)

	otherOwner.Push(t, otherSale)
	otherOwner.Push(t, buildUpdate("sale", sale.RecordID(), payload{"date": "2027-03-09"}))

	requireEqualJSON(t, sale.Payload["lines"], owner.PullRecord(t, sale.RecordID()).Payload["lines"])
	requireEqualJSON(t, otherSale.Payload["lines"], otherOwner.PullRecord(t, sale.RecordID()).Payload["lines"])
}

func TestBusinessIDInPayloadIsIgnored(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, otherOwner := fixture.owner, fixture.addOtherBusiness(t)

	recordID := otherOwner.Create(t, "contact", payload{"businessId": owner.BusinessID})

	require.Empty(t, owner.PullAll(t, "").ListRecordIDs("contact"))
	require.Equal(t, []string{recordID}, otherOwner.PullAll(t, "").ListRecordIDs("contact"))
}

func TestPushForUnexpectedBusinessAppliesNothing(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner

	response := owner.Post(t, "/sync/push?businessId="+unknownID, payload{"changes": []any{buildCreate("contact", nil)}})

	require.Equal(t, "not_a_member", response.ErrorCode(t))
	require.Empty(t, owner.PullAll(t, "").ListRecordIDs("contact"))
}

func TestPullAcceptsExpectedBusiness(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner

	response := owner.Get(t, "/sync/pull?businessId="+owner.BusinessID.String())

	response.RequireStatus(t, http.StatusOK)
}

func TestPullRefusesUnexpectedBusiness(t *testing.T) {
	t.Parallel()
	owner := newFixture(t).owner

	response := owner.Get(t, "/sync/pull?businessId="+unknownID)

	response.RequireError(t, http.StatusForbidden, "not_a_member")
}

func TestEachUserPullsOnlyOwnChatMessages(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, coowner := fixture.owner, fixture.addCoowner(t)

	ownerMessageID := owner.Create(t, "chatMessage", nil)
	coownerMessageID := coowner.Create(t, "chatMessage", nil)

	require.Equal(t, []string{ownerMessageID}, owner.PullAll(t, "").ListRecordIDs("chatMessage"))
	require.Equal(t, []string{coownerMessageID}, coowner.PullAll(t, "").ListRecordIDs("chatMessage"))
}

func TestUserCannotWriteChatMessageOfOtherUser(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, coowner := fixture.owner, fixture.addCoowner(t)
	messageID := owner.Create(t, "chatMessage", nil)
	changes := []datasynctest.Change{
		buildCreate("chatMessage", payload{"id": messageID}),
		buildUpdate("chatMessage", messageID, payload{"text": "edited"}),
		buildDelete("chatMessage", messageID),
	}
	for _, change := range changes {
		t.Run(change.Op, func(t *testing.T) {
			require.Equal(t, "forbidden", coowner.PushRejected(t, change).Error.Code)
		})
	}
}

func TestUserCannotCreateChatMessageForOtherUser(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	owner, coowner := fixture.owner, fixture.addCoowner(t)

	coowner.Create(t, "chatMessage", payload{"userId": owner.UserID})

	require.Empty(t, owner.PullAll(t, "").ListRecordIDs("chatMessage"))
}
