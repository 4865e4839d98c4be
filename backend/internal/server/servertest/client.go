package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/api"
)

// Client sends requests to one Server with one session token.
type Client struct {
	Token      string
	Email      string
	UserID     uuid.UUID
	BusinessID uuid.UUID

	server *Server
}

// Response is a fully read HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// NewClient returns a Client that sends token, or no Authorization header if token is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, c.NewRequest(t, http.MethodGet, path, nil))
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, c.NewRequest(t, http.MethodDelete, path, nil))
}

// Post sends a POST request with body encoded as JSON.
func (c *Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	encodedBody, err := json.Marshal(body)
	require.NoError(t, err)
	request := c.NewRequest(t, http.MethodPost, path, bytes.NewReader(encodedBody))
	request.Header.Set("Content-Type", "application/json")
	return c.Send(t, request)
}

// NewRequest returns a request that carries the client's token.
func (c *Client) NewRequest(t testing.TB, method, path string, body io.Reader) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Send sends request and reads its response.
func (c *Client) Send(t testing.TB, request *http.Request) Response {
	t.Helper()
	response, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: body}
}

// Decode decodes the JSON body into target.
func (r Response) Decode(t testing.TB, target any) {
	t.Helper()
	require.NoError(t, json.Unmarshal(r.Body, target), "body: %s", r.Body)
}

// ErrorCode returns the code of an error response.
func (r Response) ErrorCode(t testing.TB) string {
	t.Helper()
	var body api.Error
	r.Decode(t, &body)
	return string(body.Code)
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(t testing.TB, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, r.StatusCode, "body: %s", r.Body)
}

// RequireError fails the test unless the response is an error with expectedStatus and expectedCode.
func (r Response) RequireError(t testing.TB, expectedStatus int, expectedCode string) {
	t.Helper()
	r.RequireStatus(t, expectedStatus)
	require.Equal(t, expectedCode, r.ErrorCode(t))
}

// SendConcurrently calls sendRequest requestCount times at once, and counts the responses by status.
func SendConcurrently(requestCount int, sendRequest func() Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = sendRequest().StatusCode })
	}
	requests.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
