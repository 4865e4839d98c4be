package auth

import (
	"context"
	"net/http"
	"net/netip"

	"holadia/backend/internal/api"
	"holadia/backend/internal/httpjson"
	"holadia/backend/internal/identity"
	"holadia/backend/internal/mail"
	"holadia/backend/internal/validation"
)

// MembershipResolver finds a user's business, accepting their latest invitation if they have none.
type MembershipResolver interface {
	ResolveMembership(ctx context.Context, user api.User) (api.Session, error)
}

// Handler serves the /auth routes.
type Handler struct {
	service        *Service
	memberships    MembershipResolver
	trustedProxies []netip.Prefix
}

// NewHandler returns a Handler that reads X-Forwarded-For only from trustedProxies.
func NewHandler(service *Service, memberships MembershipResolver, trustedProxies []netip.Prefix) *Handler {
	return &Handler{service: service, memberships: memberships, trustedProxies: trustedProxies}
}

// RequestCode serves POST /auth/request-code.
func (h *Handler) RequestCode(w http.ResponseWriter, r *http.Request) {
	var request api.CodeRequest
	if err := httpjson.Decode(w, r, &request); err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	email, err := validation.NormalizeEmail(request.Email)
	if err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	clientAddress := getClientAddress(r, h.trustedProxies)
	if err := h.service.RequestCode(r.Context(), email, mail.MatchLanguage(request.Locale), clientAddress); err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

// VerifyCode serves POST /auth/verify.
func (h *Handler) VerifyCode(w http.ResponseWriter, r *http.Request) {
	var request api.VerifyRequest
	if err := httpjson.Decode(w, r, &request); err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	response, err := h.signIn(r.Context(), request)
	if err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	httpjson.Write(w, r, http.StatusOK, response)
}

func (h *Handler) signIn(ctx context.Context, request api.VerifyRequest) (api.VerifyResponse, error) {
	email, err := validation.NormalizeEmail(request.Email)
	if err != nil {
		return api.VerifyResponse{}, err
	}
	if err := h.service.RedeemCode(ctx, email, request.Code); err != nil {
		return api.VerifyResponse{}, err
	}
	user, token, err := h.service.CreateSession(ctx, email)
	if err != nil {
		return api.VerifyResponse{}, err
	}
	session, err := h.memberships.ResolveMembership(ctx, user)
	if err != nil {
		return api.VerifyResponse{}, err
	}
	return api.VerifyResponse{Token: token, User: user, Business: session.Business, Role: session.Role}, nil
}

// GetSession serves GET /auth/session.
func (h *Handler) GetSession(w http.ResponseWriter, r *http.Request) {
	caller := identity.FromContext(r.Context())
	session, err := h.memberships.ResolveMembership(r.Context(), api.User{ID: caller.UserID, Email: caller.Email})
	if err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	httpjson.Write(w, r, http.StatusOK, session)
}

// SignOut serves POST /auth/sign-out.
func (h *Handler) SignOut(w http.ResponseWriter, r *http.Request) {
	if err := h.service.RevokeSession(r.Context(), identity.FromContext(r.Context())); err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}
