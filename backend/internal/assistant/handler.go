package assistant

import (
	"net/http"

	"holadia/backend/internal/api"
	"holadia/backend/internal/httpjson"
	"holadia/backend/internal/identity"
)

// Handler serves the /assistant routes.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// SendAssistantMessage serves POST /assistant/message.
func (h *Handler) SendAssistantMessage(w http.ResponseWriter, r *http.Request) {
	var request api.AssistantRequest
	if err := httpjson.Decode(w, r, &request); err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	response, err := h.service.AnswerMessage(r.Context(), identity.FromContext(r.Context()).BusinessID, request)
	if err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	httpjson.Write(w, r, http.StatusOK, response)
}
