package schema

import (
	"encoding/json"
	"fmt"
	"strings"
)

const (
	maxJSONObjectBytes = 32 << 10
	// PostgreSQL parses JSON recursively and fails when it runs out of stack.
	maxJSONObjectDepth = 32
)

// jsonObjectType holds an object that the server stores for the app without interpreting it.
var jsonObjectType = newType("json", parseJSONObject)

func parseJSONObject(value any) (Values, error) {
	object, isObject := value.(Values)
	if !isObject {
		return nil, newMismatchError("an object", value)
	}
	if err := checkStorable(object, 0); err != nil {
		return nil, err
	}
	encodedObject, err := json.Marshal(object)
	if err != nil {
		return nil, fmt.Errorf("must be encodable as JSON: %w", err)
	}
	if len(encodedObject) > maxJSONObjectBytes {
		return nil, fmt.Errorf("must be at most %d bytes of JSON, got %d", maxJSONObjectBytes, len(encodedObject))
	}
	return object, nil
}

// checkStorable checks that PostgreSQL can parse value, which is nested depth levels deep.
func checkStorable(value any, depth int) error {
	if depth > maxJSONObjectDepth {
		return fmt.Errorf("must be nested at most %d levels deep", maxJSONObjectDepth)
	}
	var children []any
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) {
			return errNULCharacter
		}
	case []any:
		children = value
	case Values:
		for name, child := range value {
			children = append(children, name, child)
		}
	}
	for _, child := range children {
		if err := checkStorable(child, depth+1); err != nil {
			return err
		}
	}
	return nil
}
