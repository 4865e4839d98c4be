package httpjson

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"holadia/backend/internal/apperror"
)

const maxJSONBodyBytes = 16 << 10

// Decode reads a JSON request body of at most 16 KiB into target.
func Decode(w http.ResponseWriter, r *http.Request, target any) error {
	body, err := ReadBody(w, r, maxJSONBodyBytes)
	if err != nil {
		return err
	}
	err = json.Unmarshal(body, target)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return apperror.NewInvalidField(typeError.Field, "%s must be of type %s, got %s", typeError.Field, typeError.Type, typeError.Value)
	}
	if err != nil {
		return ConvertBodyError(err)
	}
	return nil
}

// ReadBody reads a request body of at most maxBytes.
func ReadBody(w http.ResponseWriter, r *http.Request, maxBytes int64) ([]byte, error) {
	if err := LimitBody(w, r, maxBytes); err != nil {
		return nil, err
	}
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return nil, ConvertBodyError(err)
	}
	return body, nil
}

// LimitBody makes reads of r.Body fail after maxBytes, and refuses a larger Content-Length without reading.
func LimitBody(w http.ResponseWriter, r *http.Request, maxBytes int64) error {
	if r.ContentLength > maxBytes {
		return ConvertBodyError(&http.MaxBytesError{Limit: maxBytes})
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxBytes)
	return nil
}

// ConvertBodyError converts a failure to read or parse a request body into an error for the client.
func ConvertBodyError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.CodePayloadTooLarge, "request body must be at most %d bytes", sizeError.Limit)
	}
	return apperror.New(apperror.CodeInvalidRequest, "invalid request body: %v", err)
}
