// Package schema declares the synced entities: their fields, limits and tables.
// Validation and SQL statements are both derived from these declarations.
package schema

import (
	"fmt"
	"slices"
)

// Values holds decoded JSON values by field name. A nil value is a cleared field.
type Values = map[string]any

// Field is one property of a record.
type Field struct {
	// Name is the JSON name.
	Name string
	// Column is empty for a sale's lines, which have a table of their own.
	Column string
	Type   Type
	// IsOptional lets a change omit the field or set it to null. The field then takes Default.
	IsOptional bool
	Default    any
	// IsReadOnly marks a field that the server sets, whatever a change contains.
	IsReadOnly bool
}

// Fields lists the properties of a record or of a sale line.
type Fields []Field

// Entity is a kind of synced record.
type Entity struct {
	Name   string
	Table  string
	Fields Fields
	// ForbiddenOps lists the operations that a push may not apply to the entity.
	ForbiddenOps []Op
	// CreatorField names the field, if any, that the server sets to the id of the creating user.
	CreatorField string
	// IsPrivate restricts reads and writes to the user in CreatorField.
	IsPrivate bool
	// checkAcrossFields, if set, checks a rule that involves several fields of a complete record.
	checkAcrossFields func(Values) *FieldError
}

// Op is the operation of a pushed change.
type Op string

// The operations that a push accepts.
const (
	OpCreate Op = "create"
	OpUpdate Op = "update"
	OpDelete Op = "delete"
)

// Key identifies a record within a business.
type Key struct {
	EntityName string
	ID         string
}

// Reference is a link from the top-level field FieldName to the record Target.
type Reference struct {
	FieldName string
	Target    Key
}

// FieldError describes an invalid value of the top-level field FieldName.
type FieldError struct {
	FieldName string
	Message   string
}

func newFieldError(fieldName, format string, args ...any) *FieldError {
	return &FieldError{FieldName: fieldName, Message: fieldName + " " + fmt.Sprintf(format, args...)}
}

// serverFieldNames lists the fields that only the server sets. A payload may echo them, to no effect.
var serverFieldNames = []string{"businessId", "userId", "createdBy", "createdAt", "editedBy", "editedAt"}

// Find returns the field with the given JSON name.
func (fields Fields) Find(name string) (Field, bool) {
	for _, field := range fields {
		if field.Name == name {
			return field, true
		}
	}
	return Field{}, false
}

// Parse validates the fields that payload contains and returns their canonical values.
// An unknown field is an error, because dropping it would silently lose an edit.
func (fields Fields) Parse(payload Values) (Values, *FieldError) {
	for name := range payload {
		if _, isKnown := fields.Find(name); !isKnown && !slices.Contains(serverFieldNames, name) {
			return nil, newFieldError(name, "is not a known field")
		}
	}
	values := make(Values, len(fields))
	for _, field := range fields {
		value, isPresent := payload[field.Name]
		if !isPresent || field.IsReadOnly {
			continue
		}
		if value == nil && field.IsOptional {
			values[field.Name] = field.Default
			continue
		}
		canonicalValue, err := field.Type.parse(value)
		if err != nil {
			return nil, newFieldError(field.Name, "%v", err)
		}
		values[field.Name] = canonicalValue
	}
	return values, nil
}

// ListReferences returns the links from values to other records, those in sale lines included.
func (fields Fields) ListReferences(values Values) []Reference {
	var references []Reference
	for _, field := range fields {
		if field.Type.listTargets == nil || values[field.Name] == nil {
			continue
		}
		for _, target := range field.Type.listTargets(values[field.Name]) {
			references = append(references, Reference{FieldName: field.Name, Target: target})
		}
	}
	return references
}

func (fields Fields) checkRequired(values Values) *FieldError {
	for _, field := range fields {
		if !field.IsOptional && values[field.Name] == nil {
			return newFieldError(field.Name, "is required")
		}
	}
	return nil
}

// CheckRecord checks that values, each of which is valid on its own, form a complete and consistent record.
func (e *Entity) CheckRecord(values Values) *FieldError {
	if fieldError := e.Fields.checkRequired(values); fieldError != nil {
		return fieldError
	}
	if e.checkAcrossFields == nil {
		return nil
	}
	return e.checkAcrossFields(values)
}
