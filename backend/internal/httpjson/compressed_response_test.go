package httpjson_test

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/httpjson"
)

var longJSONString = `"` + strings.Repeat("a", 1<<20) + `"`

func newGzipRequest(t *testing.T) *http.Request {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil)
	request.Header.Set("Accept-Encoding", "gzip")
	return request
}

func TestWriteCompressedReplacesPartialBodyWithError(t *testing.T) {
	t.Parallel()
	recorder := httptest.NewRecorder()

	httpjson.WriteCompressed(recorder, newGzipRequest(t), func(body io.Writer) error {
		_, err := io.WriteString(body, longJSONString)
		return errors.Join(err, errors.New("connection lost"))
	})

	require.Equal(t, http.StatusInternalServerError, recorder.Code)
	require.Empty(t, recorder.Header().Get("Content-Encoding"))
	require.JSONEq(t, `{"code": "internal", "message": "internal server error"}`, recorder.Body.String())
}

func TestWriteCompressedKeepsExistingHeaders(t *testing.T) {
	t.Parallel()
	recorder := httptest.NewRecorder()
	recorder.Header().Set("Vary", "Origin")

	httpjson.WriteCompressed(recorder, newGzipRequest(t), func(body io.Writer) error {
		_, err := io.WriteString(body, longJSONString)
		return err
	})

	require.Equal(t, []string{"Origin", "Accept-Encoding"}, recorder.Header().Values("Vary"))
}
