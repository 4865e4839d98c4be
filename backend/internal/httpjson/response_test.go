package httpjson_test

import (
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/apperror"
	"holadia/backend/internal/httpjson"
)

func TestWriteErrorSendsWrappedAppError(t *testing.T) {
	t.Parallel()
	recorder := httptest.NewRecorder()

	httpjson.WriteError(recorder, buildRequest(""), fmt.Errorf("save: %w", apperror.NewInvalidField("name", "name is blank")))

	require.Equal(t, http.StatusBadRequest, recorder.Code)
	require.JSONEq(t, `{"code": "invalid_request", "message": "name is blank", "field": "name"}`, recorder.Body.String())
}

func TestWriteErrorHidesInternalError(t *testing.T) {
	t.Parallel()
	recorder := httptest.NewRecorder()

	httpjson.WriteError(recorder, buildRequest(""), errors.New("connection refused"))

	require.Equal(t, http.StatusInternalServerError, recorder.Code)
	require.JSONEq(t, `{"code": "internal", "message": "internal server error"}`, recorder.Body.String())
}
