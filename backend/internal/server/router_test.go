package server_test

import (
	"net/http"
	"testing"

	"holadia/backend/internal/server/servertest"
)

func TestHealthCheckNeedsNoToken(t *testing.T) {
	t.Parallel()

	response := servertest.New(t).NewClient("").Get(t, "/healthz")

	response.RequireStatus(t, http.StatusNoContent)
}

func TestUnknownRouteGetsJSONError(t *testing.T) {
	t.Parallel()

	response := servertest.New(t).NewClient("").Get(t, "/unknown")

	response.RequireError(t, http.StatusNotFound, "not_found")
}

func TestMalformedPathIDIsRejected(t *testing.T) {
	t.Parallel()
	owner := servertest.New(t).SignUpOwner(t, ownerEmail)

	response := owner.Get(t, "/photos/..%2Fother")

	response.RequireError(t, http.StatusBadRequest, "invalid_request")
}
