package server

import (
	"context"
	"log/slog"
	"net/http"
	"slices"

	"github.com/felixge/httpsnoop"
	"github.com/rs/cors"
)

const preflightMaxAgeSeconds = 3600

// logRequests logs the route pattern and never the URL, headers or body, which can hold user data.
func logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		metrics := httpsnoop.CaptureMetrics(next, w, r)
		slog.InfoContext(r.Context(), "request",
			"route", r.Pattern,
			"status", metrics.Code,
			"duration_ms", metrics.Duration.Milliseconds(),
			"response_bytes", metrics.Written,
		)
	})
}

func allowOrigins(allowedOrigins []string, next http.Handler) http.Handler {
	return cors.New(cors.Options{
		// An empty AllowedOrigins option would allow every origin.
		AllowOriginFunc: func(origin string) bool { return slices.Contains(allowedOrigins, origin) },
		AllowedMethods:  []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders:  []string{"Authorization", "Content-Type"},
		ExposedHeaders:  []string{"Retry-After"},
		MaxAge:          preflightMaxAgeSeconds,
	}).Handler(next)
}

func setDefaultHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}

// limitDuration cancels a request's queries after requestTimeout. http.Server's timeouts only limit I/O.
func limitDuration(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.Pattern == eventsRoute {
			next.ServeHTTP(w, r)
			return
		}
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}
