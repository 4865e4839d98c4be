package servertest

import (
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/api"
)

// PostCodeRequest posts to /auth/request-code without waiting for the email.
func (s *Server) PostCodeRequest(t testing.TB, email string) Response {
	t.Helper()
	return s.NewClient("").Post(t, "/auth/request-code", api.CodeRequest{Email: email})
}

// RequestCode requests a sign-in code and returns the one in the resulting email.
func (s *Server) RequestCode(t testing.TB, email string) string {
	t.Helper()
	s.PostCodeRequest(t, email).RequireStatus(t, http.StatusNoContent)
	return s.Mailbox.ReceiveCode(t, email)
}

// VerifyCode posts to /auth/verify.
func (s *Server) VerifyCode(t testing.TB, email, code string) Response {
	t.Helper()
	return s.NewClient("").Post(t, "/auth/verify", api.VerifyRequest{Email: email, Code: code})
}

// SignIn returns a Client with a new session for email.
func (s *Server) SignIn(t testing.TB, email string) *Client {
	t.Helper()
	response := s.VerifyCode(t, email, s.RequestCode(t, email))
	response.RequireStatus(t, http.StatusOK)
	var session api.VerifyResponse
	response.Decode(t, &session)

	client := &Client{Token: session.Token, Email: email, UserID: session.User.ID, server: s}
	if session.Business != nil {
		client.BusinessID = session.Business.ID
	}
	return client
}

// SignUpOwner signs email in and creates its business, named "Wellness Club".
func (s *Server) SignUpOwner(t testing.TB, email string) *Client {
	t.Helper()
	owner := s.SignIn(t, email)
	response := owner.Post(t, "/business", api.CreateBusinessRequest{Name: "Wellness Club", Currency: "USD", PointsGoal: 500})
	response.RequireStatus(t, http.StatusCreated)
	var business api.Business
	response.Decode(t, &business)
	owner.BusinessID = business.ID
	return owner
}

// AddCoowner invites email to the owner's business and signs it in.
func (s *Server) AddCoowner(t testing.TB, owner *Client, email string) *Client {
	t.Helper()
	owner.InviteMember(t, email)
	s.Mailbox.ReceiveEmail(t, email)
	return s.SignIn(t, email)
}

// InviteMember invites email without waiting for the invitation to be sent.
func (c *Client) InviteMember(t testing.TB, email string) api.Member {
	t.Helper()
	response := c.Post(t, "/members/invite", api.InviteRequest{Email: email})
	response.RequireStatus(t, http.StatusCreated)
	var member api.Member
	response.Decode(t, &member)
	return member
}

// RemoveMember removes member from the client's business.
func (c *Client) RemoveMember(t testing.TB, member *Client) {
	t.Helper()
	c.Delete(t, "/members/"+member.GetMemberID(t).String()).RequireStatus(t, http.StatusNoContent)
}

// GetMemberID returns the id of the client's active membership.
func (c *Client) GetMemberID(t testing.TB) uuid.UUID {
	t.Helper()
	var memberID uuid.UUID
	require.NoError(t, c.server.Pool.QueryRow(t.Context(), "SELECT id FROM members WHERE user_id = $1", c.UserID).Scan(&memberID))
	return memberID
}

// GetSession returns the response of /auth/session.
func (c *Client) GetSession(t testing.TB) api.Session {
	t.Helper()
	response := c.Get(t, "/auth/session")
	response.RequireStatus(t, http.StatusOK)
	var session api.Session
	response.Decode(t, &session)
	return session
}

// ForgeToken returns a token with the claims of the client's own, signed with another method or key.
func (c *Client) ForgeToken(t testing.TB, method jwt.SigningMethod, key any) string {
	t.Helper()
	original, _, err := jwt.NewParser().ParseUnverified(c.Token, jwt.MapClaims{})
	require.NoError(t, err)
	token, err := jwt.NewWithClaims(method, original.Claims).SignedString(key)
	require.NoError(t, err)
	return token
}
