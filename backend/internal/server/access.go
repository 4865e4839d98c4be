package server

import (
	"net/http"
	"strings"

	"holadia/backend/internal/api"
	"holadia/backend/internal/apperror"
	"holadia/backend/internal/auth"
	"holadia/backend/internal/httpjson"
	"holadia/backend/internal/identity"
)

type accessLevel int

const (
	// memberAccess is the zero value, so a new route is closed until accessByRoute opens it.
	memberAccess accessLevel = iota
	ownerAccess
	userAccess
	publicAccess
)

const eventsRoute = "GET /sync/events"

var accessByRoute = map[string]accessLevel{
	"GET /healthz":            publicAccess,
	"POST /auth/request-code": publicAccess,
	"POST /auth/verify":       publicAccess,
	eventsRoute:               publicAccess, // Authenticated by its first message.
	"GET /auth/session":       userAccess,
	"POST /auth/sign-out":     userAccess,
	"POST /business":          userAccess,
	"DELETE /user":            userAccess,
	"DELETE /business":        ownerAccess,
	"POST /members/invite":    ownerAccess,
	"DELETE /members/{id}":    ownerAccess,
}

// requireAccess enforces accessByRoute and puts the caller in the request's context.
func requireAccess(authService *auth.Service) api.MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			level := accessByRoute[r.Pattern]
			if level == publicAccess {
				next.ServeHTTP(w, r)
				return
			}
			caller, err := authService.AuthenticateToken(r.Context(), getBearerToken(r))
			if err != nil {
				httpjson.WriteError(w, r, err)
				return
			}
			if err := authorizeCaller(caller, level); err != nil {
				httpjson.WriteError(w, r, err)
				return
			}
			next.ServeHTTP(w, r.WithContext(identity.NewContext(r.Context(), caller)))
		})
	}
}

func authorizeCaller(caller identity.Caller, level accessLevel) error {
	switch {
	case level == userAccess:
		return nil
	case !caller.IsMember():
		return identity.ErrNotAMember
	case level == ownerAccess && caller.Role != identity.RoleOwner:
		return apperror.New(apperror.CodeForbidden, "role must be %q, got %q", identity.RoleOwner, caller.Role)
	default:
		return nil
	}
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
