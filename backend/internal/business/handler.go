package business

import (
	"net/http"

	"github.com/google/uuid"

	"holadia/backend/internal/api"
	"holadia/backend/internal/httpjson"
	"holadia/backend/internal/identity"
)

// Handler serves the /business, /members and /user routes.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// CreateBusiness serves POST /business.
func (h *Handler) CreateBusiness(w http.ResponseWriter, r *http.Request) {
	var request api.CreateBusinessRequest
	if err := httpjson.Decode(w, r, &request); err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	business, err := h.service.CreateBusiness(r.Context(), identity.FromContext(r.Context()), request)
	if err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	httpjson.Write(w, r, http.StatusCreated, business)
}

// DeleteBusiness serves DELETE /business.
func (h *Handler) DeleteBusiness(w http.ResponseWriter, r *http.Request) {
	if err := h.service.DeleteBusiness(r.Context(), identity.FromContext(r.Context())); err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

// LeaveBusiness serves POST /business/leave.
func (h *Handler) LeaveBusiness(w http.ResponseWriter, r *http.Request) {
	h.RemoveMember(w, r, identity.FromContext(r.Context()).MemberID)
}

// InviteMember serves POST /members/invite.
func (h *Handler) InviteMember(w http.ResponseWriter, r *http.Request) {
	var request api.InviteRequest
	if err := httpjson.Decode(w, r, &request); err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	member, err := h.service.InviteMember(r.Context(), identity.FromContext(r.Context()), request)
	if err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	httpjson.Write(w, r, http.StatusCreated, member)
}

// RemoveMember serves DELETE /members/{id}.
func (h *Handler) RemoveMember(w http.ResponseWriter, r *http.Request, memberID uuid.UUID) {
	if err := h.service.RemoveMember(r.Context(), identity.FromContext(r.Context()), memberID); err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

// DeleteUser serves DELETE /user.
func (h *Handler) DeleteUser(w http.ResponseWriter, r *http.Request) {
	if err := h.service.DeleteUser(r.Context(), identity.FromContext(r.Context())); err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}
