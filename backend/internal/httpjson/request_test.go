package httpjson_test

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/apperror"
	"holadia/backend/internal/httpjson"
)

func decodeRequest(request *http.Request) error {
	var target struct {
		Count int `json:"count"`
	}
	return httpjson.Decode(httptest.NewRecorder(), request, &target)
}

func buildRequest(body string) *http.Request {
	return httptest.NewRequest(http.MethodPost, "/", strings.NewReader(body))
}

func TestDecodeRejectsMalformedBody(t *testing.T) {
	t.Parallel()
	for _, body := range []string{"", "{", "[]", `{"count": 1} {}`} {
		require.ErrorContains(t, decodeRequest(buildRequest(body)), "invalid_request", "body: %q", body)
	}
}

func TestDecodeNamesFieldOfWrongType(t *testing.T) {
	t.Parallel()

	err := decodeRequest(buildRequest(`{"count": "3"}`))

	require.Equal(t, apperror.NewInvalidField("count", "count must be of type int, got string"), err)
}

func TestDecodeRejectsLargeContentLengthWithoutReading(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequest(http.MethodPost, "/", iotest.ErrReader(errors.New("unexpected read")))
	request.ContentLength = 1 << 30

	require.ErrorContains(t, decodeRequest(request), "payload_too_large")
}

func TestDecodeRejectsLargeBodyOfUnknownLength(t *testing.T) {
	t.Parallel()
	request := buildRequest(strings.Repeat(" ", 1<<20))
	request.ContentLength = -1

	require.ErrorContains(t, decodeRequest(request), "payload_too_large")
}
