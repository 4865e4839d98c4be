package server

import (
	"net/http"

	"holadia/backend/internal/api"
	"holadia/backend/internal/apperror"
	"holadia/backend/internal/assistant"
	"holadia/backend/internal/auth"
	"holadia/backend/internal/business"
	"holadia/backend/internal/datasync"
	"holadia/backend/internal/httpjson"
	"holadia/backend/internal/photo"
	"holadia/backend/internal/realtime"
)

// The aliases give the embedded fields of apiHandlers distinct names.
type (
	assistantHandler = assistant.Handler
	authHandler      = auth.Handler
	businessHandler  = business.Handler
	photoHandler     = photo.Handler
	realtimeHandler  = realtime.Handler
	syncHandler      = datasync.Handler
)

// apiHandlers implements api.ServerInterface with the methods of the feature handlers.
type apiHandlers struct {
	*assistantHandler
	*authHandler
	*businessHandler
	*healthHandler
	*photoHandler
	*realtimeHandler
	*syncHandler
}

func newRouter(handlers api.ServerInterface, authService *auth.Service, allowedOrigins []string) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("/", handleUnknownRoute)
	router := api.HandlerWithOptions(handlers, api.StdHTTPServerOptions{
		BaseRouter: mux,
		// The last middleware runs first.
		Middlewares:      []api.MiddlewareFunc{requireAccess(authService), limitDuration},
		ErrorHandlerFunc: handleInvalidParameter,
	})
	return logRequests(allowOrigins(allowedOrigins, setDefaultHeaders(router)))
}

func handleUnknownRoute(w http.ResponseWriter, r *http.Request) {
	httpjson.WriteError(w, r, apperror.New(apperror.CodeNotFound, "no route matches %s %s", r.Method, r.URL.Path))
}

func handleInvalidParameter(w http.ResponseWriter, r *http.Request, err error) {
	httpjson.WriteError(w, r, apperror.New(apperror.CodeInvalidRequest, "%v", err))
}
