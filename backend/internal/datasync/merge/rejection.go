package merge

import (
	"fmt"

	"holadia/backend/internal/api"
	"holadia/backend/internal/datasync/schema"
)

// Rejection is the reason why one change was not applied. The other changes of its push are unaffected.
type Rejection = api.ChangeError

func newRejection(code api.ChangeErrorCode, format string, args ...any) *Rejection {
	return &Rejection{Code: code, Message: fmt.Sprintf(format, args...)}
}

func newMalformedRejection(format string, args ...any) *Rejection {
	return newRejection(api.ChangeErrorCodeInvalidChange, format, args...)
}

func newFieldRejection(fieldError *schema.FieldError) *Rejection {
	return &Rejection{Code: api.ChangeErrorCodeInvalidField, Message: fieldError.Message, Field: &fieldError.FieldName}
}

func newReferenceRejection(reference schema.Reference) *Rejection {
	target := reference.Target
	message := fmt.Sprintf("%s refers to %s %s, which does not exist", reference.FieldName, target.EntityName, target.ID)
	return &Rejection{Code: api.ChangeErrorCodeMissingReference, Message: message, Field: &reference.FieldName}
}
