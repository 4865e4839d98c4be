// Package validation holds the input rules that more than one feature applies.
package validation

import (
	"strings"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"golang.org/x/text/language"

	"holadia/backend/internal/apperror"
)

// Limits of the Name and PointsGoal schemas in openapi.yaml.
const (
	MaxNameLength = 80
	MaxPointsGoal = 999_999_999
)

var validate = validator.New()

// NormalizeEmail returns email trimmed and in lower case, or a CodeInvalidEmail error.
func NormalizeEmail(email string) (string, error) {
	normalizedEmail := strings.ToLower(strings.TrimSpace(email))
	if validate.Var(normalizedEmail, `max=254,email,excludes="`) != nil {
		return "", &apperror.Error{Code: apperror.CodeInvalidEmail, Message: "email must be an email address", Field: "email"}
	}
	return normalizedEmail, nil
}

// IsName reports whether name is not blank, has at most MaxNameLength code points and has no NUL,
// which PostgreSQL cannot store.
func IsName(name string) bool {
	return strings.TrimSpace(name) != "" && utf8.RuneCountInString(name) <= MaxNameLength && !strings.ContainsRune(name, 0)
}

// IsCurrency reports whether code is an upper-case ISO 4217 code.
func IsCurrency(code string) bool {
	return validate.Var(code, "iso4217") == nil
}

// IsCountryCode reports whether code is an upper-case, two-letter region code. It accepts the
// territories that phones report and ISO 3166 only reserves, such as IC for the Canary Islands.
func IsCountryCode(code string) bool {
	region, err := language.ParseRegion(code)
	return err == nil && region.IsCountry() && region.String() == code
}
