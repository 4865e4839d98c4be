package schema

import (
	"errors"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"holadia/backend/internal/validation"
)

const (
	uuidLength         = 36
	maxShortTextLength = 80
	maxLongTextLength  = 5000
	maxQuantity        = 999_999
)

// Type is the set of values that a field accepts.
type Type struct {
	// SQLName is the PostgreSQL type that holds the values.
	SQLName string
	// parse returns the canonical form of a decoded JSON value. Its error continues a sentence
	// that starts with the field's name.
	parse func(value any) (any, error)
	// listTargets, if set, returns the records that a canonical value refers to.
	listTargets func(value any) []Key
}

var decimalPattern = regexp.MustCompile(`^\d{1,12}(\.\d{1,4})?$`)

var (
	idType              = newType("uuid", ParseID)
	booleanType         = newType("boolean", parseBoolean)
	nameType            = newStringType("text", fmt.Sprintf("a non-blank name of at most %d characters", validation.MaxNameLength), validation.IsName)
	shortTextType       = newTextType(0, maxShortTextLength)
	longTextType        = newTextType(0, maxLongTextLength)
	nonEmptyTextType    = newTextType(1, maxLongTextLength)
	quantityType        = newIntegerType(1, maxQuantity)
	decimalType         = newStringType("numeric", "a decimal string matching "+decimalPattern.String(), decimalPattern.MatchString)
	positiveDecimalType = newStringType("numeric", "a decimal string > 0 matching "+decimalPattern.String(), isPositiveDecimal)
)

func newType[T any](sqlName string, parse func(value any) (T, error)) Type {
	return Type{SQLName: sqlName, parse: func(value any) (any, error) { return parse(value) }}
}

// newStringType returns the type of the strings that satisfy isValid.
func newStringType(sqlName, expected string, isValid func(string) bool) Type {
	return newType(sqlName, func(value any) (string, error) {
		text, isString := value.(string)
		if !isString || !isValid(text) {
			return "", newMismatchError(expected, value)
		}
		return text, nil
	})
}

func newEnumType(members ...string) Type {
	return newStringType("text", "one of "+strings.Join(members, ", "), func(text string) bool {
		return slices.Contains(members, text)
	})
}

func newTextType(minLength, maxLength int) Type {
	return newType("text", func(value any) (string, error) { return parseText(value, minLength, maxLength) })
}

func newIntegerType(minimum, maximum float64) Type {
	return newType("integer", func(value any) (float64, error) {
		number, isNumber := value.(float64)
		if !isNumber || number != math.Trunc(number) || number < minimum || number > maximum {
			return 0, newMismatchError(fmt.Sprintf("an integer from %.0f to %.0f", minimum, maximum), value)
		}
		return number, nil
	})
}

// newReferenceType takes the entity's name, so that an entity can refer to itself.
func newReferenceType(entityName string) Type {
	referenceType := idType
	referenceType.listTargets = func(id any) []Key { return []Key{{EntityName: entityName, ID: id.(string)}} }
	return referenceType
}

// ParseID returns the lowercase form of a hyphenated UUID.
func ParseID(value any) (string, error) {
	text, isString := value.(string)
	if !isString || len(text) != uuidLength || uuid.Validate(text) != nil {
		return "", newMismatchError("a UUID", value)
	}
	return strings.ToLower(text), nil
}

func parseBoolean(value any) (bool, error) {
	boolean, isBoolean := value.(bool)
	if !isBoolean {
		return false, newMismatchError("a boolean", value)
	}
	return boolean, nil
}

// errNULCharacter reports the one character that PostgreSQL cannot store in text.
var errNULCharacter = errors.New("must not contain U+0000")

func parseText(value any, minLength, maxLength int) (string, error) {
	text, isString := value.(string)
	if !isString {
		return "", newMismatchError("a string", value)
	}
	if length := utf8.RuneCountInString(text); length < minLength || length > maxLength {
		return "", fmt.Errorf("must have %d to %d characters, got %d", minLength, maxLength, length)
	}
	if strings.ContainsRune(text, 0) {
		return "", errNULCharacter
	}
	return text, nil
}

func isPositiveDecimal(text string) bool {
	return decimalPattern.MatchString(text) && strings.ContainsAny(text, "123456789")
}

// newMismatchError describes actual briefly, whatever its size.
func newMismatchError(expected string, actual any) error {
	switch actual.(type) {
	case nil:
		return fmt.Errorf("must be %s, got null", expected)
	case string:
		return fmt.Errorf("must be %s, got %.40q", expected, actual)
	case []any:
		return fmt.Errorf("must be %s, got an array", expected)
	case Values:
		return fmt.Errorf("must be %s, got an object", expected)
	default:
		return fmt.Errorf("must be %s, got %v", expected, actual)
	}
}
