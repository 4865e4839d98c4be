package server

import (
	"fmt"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"

	"holadia/backend/internal/httpjson"
)

type healthHandler struct {
	pool *pgxpool.Pool
}

// CheckHealth serves GET /healthz.
func (h *healthHandler) CheckHealth(w http.ResponseWriter, r *http.Request) {
	if err := h.pool.Ping(r.Context()); err != nil {
		httpjson.WriteError(w, r, fmt.Errorf("ping database: %w", err))
		return
	}
	w.WriteHeader(http.StatusNoContent)
}
