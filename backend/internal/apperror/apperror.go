// Package apperror defines the errors that the API reports to its clients.
// Any other error is internal: it is logged, and the client sees only the code "internal".
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Code identifies a kind of error. The app translates it into the user's language.
type Code string

// The codes of the Error schema in openapi.yaml.
const (
	CodeInvalidRequest     Code = "invalid_request"
	CodeInvalidEmail       Code = "invalid_email"
	CodeInvalidImage       Code = "invalid_image"
	CodeInvalidCode        Code = "invalid_code"
	CodeExpiredCode        Code = "expired_code"
	CodeUnauthorized       Code = "unauthorized"
	CodeForbidden          Code = "forbidden"
	CodeNotAMember         Code = "not_a_member"
	CodeNotFound           Code = "not_found"
	CodeAlreadyMember      Code = "already_member"
	CodeAlreadyHasBusiness Code = "already_has_business"
	CodeStaleCursor        Code = "stale_cursor"
	CodePayloadTooLarge    Code = "payload_too_large"
	CodeRateLimited        Code = "rate_limited"
	CodeInternal           Code = "internal"
)

// Error is an error whose message is safe to send to the client.
type Error struct {
	Code    Code
	Message string
	// Field is the JSON name of the invalid field, if there is one.
	Field string
	// RetryAfter is set when Code is CodeRateLimited.
	RetryAfter time.Duration
}

// New returns an Error whose message is formatted as by fmt.Sprintf.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidField returns a CodeInvalidRequest error for the request field named field.
func NewInvalidField(field, format string, args ...any) *Error {
	return &Error{Code: CodeInvalidRequest, Message: fmt.Sprintf(format, args...), Field: field}
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// HasCode reports whether err's chain has an Error with the given code.
func HasCode(err error, code Code) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}
