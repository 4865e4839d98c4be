// Package httpjson reads JSON requests and writes JSON responses and errors.
package httpjson

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"math"
	"net/http"
	"strconv"

	"holadia/backend/internal/apperror"
)

const contentType = "application/json"

var statusByCode = map[apperror.Code]int{
	apperror.CodeInvalidRequest:     http.StatusBadRequest,
	apperror.CodeInvalidEmail:       http.StatusBadRequest,
	apperror.CodeInvalidImage:       http.StatusBadRequest,
	apperror.CodeInvalidCode:        http.StatusUnauthorized,
	apperror.CodeExpiredCode:        http.StatusUnauthorized,
	apperror.CodeUnauthorized:       http.StatusUnauthorized,
	apperror.CodeForbidden:          http.StatusForbidden,
	apperror.CodeNotAMember:         http.StatusForbidden,
	apperror.CodeNotFound:           http.StatusNotFound,
	apperror.CodeAlreadyMember:      http.StatusConflict,
	apperror.CodeAlreadyHasBusiness: http.StatusConflict,
	apperror.CodeStaleCursor:        http.StatusConflict,
	apperror.CodePayloadTooLarge:    http.StatusRequestEntityTooLarge,
	apperror.CodeRateLimited:        http.StatusTooManyRequests,
	apperror.CodeInternal:           http.StatusInternalServerError,
}

type errorBody struct {
	Code    apperror.Code `json:"code"`
	Message string        `json:"message"`
	Field   string        `json:"field,omitempty"`
}

// Write sends body as JSON with the given status.
func Write(w http.ResponseWriter, r *http.Request, status int, body any) {
	w.Header().Set("Content-Type", contentType)
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		logWriteFailure(r, err)
	}
}

func logWriteFailure(r *http.Request, err error) {
	slog.WarnContext(r.Context(), "response write failed", "route", r.Pattern, "error", err)
}

// WriteError sends the *apperror.Error in err's chain. Any other error is logged and sent as "internal".
func WriteError(w http.ResponseWriter, r *http.Request, err error) {
	appError, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		// An error caused by the client disconnecting is not a server fault.
		if !errors.Is(r.Context().Err(), context.Canceled) {
			slog.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
		}
		appError = apperror.New(apperror.CodeInternal, "internal server error")
	}
	if appError.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	Write(w, r, statusByCode[appError.Code], errorBody{Code: appError.Code, Message: appError.Message, Field: appError.Field})
}
