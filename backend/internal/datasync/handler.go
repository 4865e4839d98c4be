package datasync

import (
	"io"
	"net/http"
	"slices"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"holadia/backend/internal/api"
	"holadia/backend/internal/apperror"
	"holadia/backend/internal/datasync/schema"
	"holadia/backend/internal/httpjson"
	"holadia/backend/internal/identity"
)

const (
	maxPushChangeCount = 500
	maxPushBytes       = 4 << 20
)

// Handler serves the /sync/push and /sync/pull routes.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// PushChanges serves POST /sync/push.
func (h *Handler) PushChanges(w http.ResponseWriter, r *http.Request, params api.PushChangesParams) {
	caller, err := identity.RequireBusiness(r.Context(), params.BusinessID)
	if err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	encodedChanges, err := readEncodedChanges(w, r)
	if err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	results, err := h.service.ApplyChanges(r.Context(), caller, encodedChanges)
	if err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	status := http.StatusOK
	if slices.ContainsFunc(results, func(result api.ChangeResult) bool { return result.Error != nil }) {
		status = http.StatusUnprocessableEntity
	}
	httpjson.Write(w, r, status, api.PushResponse{Results: results, ServerTime: h.formatServerTime()})
}

// PullChanges serves GET /sync/pull.
func (h *Handler) PullChanges(w http.ResponseWriter, r *http.Request, params api.PullChangesParams) {
	caller, err := identity.RequireBusiness(r.Context(), params.BusinessID)
	if err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	var cursor string
	if params.Since != nil {
		cursor = *params.Since
	}
	httpjson.WriteCompressed(w, r, func(body io.Writer) error {
		return h.encodePullResponse(r.Context(), body, caller, cursor)
	})
}

func (h *Handler) formatServerTime() string {
	return schema.FormatDateTime(h.service.getTime())
}

// readEncodedChanges leaves each change encoded, so that a malformed one is rejected alone.
func readEncodedChanges(w http.ResponseWriter, r *http.Request) ([]api.Change, error) {
	body, err := httpjson.ReadBody(w, r, maxPushBytes)
	if err != nil {
		return nil, err
	}
	var request api.PushRequest
	// merge.DecodeChange handles invalid UTF-8 and duplicate names, one change at a time.
	if err := json.Unmarshal(body, &request, jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true)); err != nil {
		return nil, httpjson.ConvertBodyError(err)
	}
	if request.Changes == nil {
		return nil, apperror.NewInvalidField("changes", "changes is required")
	}
	if changeCount := len(request.Changes); changeCount > maxPushChangeCount {
		return nil, apperror.New(apperror.CodePayloadTooLarge, "changes must have at most %d items, got %d", maxPushChangeCount, changeCount)
	}
	return request.Changes, nil
}
