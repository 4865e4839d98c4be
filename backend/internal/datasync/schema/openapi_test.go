package schema_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/datasync/schema"
)

// commonProbes holds a value of each JSON type, and values on both sides of each pattern and format.
var commonProbes = []any{
	true, 1.0, 1.5, []any{}, schema.Values{}, "", "text",
	"00000000-0000-4000-8000-000000000001", "00000000000040008000000000000001",
	"0.01", "999999999999.9999", "1000000000000", "0.00001", "-1", "1.", "1,5", "1e3",
	"2027-03-10", "2027-13-10", "2027-03", "2027-13", "2027-03-10T12:00:00-06:00", "2027-03-10T12:00:00",
	"23:59", "24:00", "8:00", "MXN", "mxn", "MX", "mx",
}

var uuidFormat = openapi3.WithStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(openapi3.FormatOfStringForUUIDOfRFC9562))

func loadComponents(t *testing.T) openapi3.Schemas {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromFile("../../../openapi.yaml")
	require.NoError(t, err)
	return document.Components.Schemas
}

// forEachComponent runs check on the fields of each entity and of a sale line, with their OpenAPI schema.
func forEachComponent(t *testing.T, check func(t *testing.T, fields schema.Fields, component *openapi3.Schema)) {
	t.Helper()
	components := loadComponents(t)
	fieldsByName := map[string]schema.Fields{"SaleLine": schema.SaleLineFields}
	for _, entity := range schema.Entities {
		fieldsByName[strings.ToUpper(entity.Name[:1])+entity.Name[1:]] = entity.Fields
	}
	for name, fields := range fieldsByName {
		t.Run(name, func(t *testing.T) { check(t, fields, components[name].Value) })
	}
}

// listProbes returns values on both sides of each limit of property.
func listProbes(property *openapi3.Schema) []any {
	probes := slices.Concat(commonProbes, property.Enum)
	if property.Nullable {
		probes = append(probes, nil)
	}
	if property.Min != nil {
		probes = append(probes, *property.Min, *property.Min-1, *property.Max, *property.Max+1)
	}
	if property.MaxLength != nil {
		longestText := strings.Repeat("ñ", int(*property.MaxLength))
		probes = append(probes, longestText, longestText+"ñ")
	}
	return probes
}

func TestEntityNamesMatchOpenAPI(t *testing.T) {
	t.Parallel()
	var names []any
	for _, entity := range schema.Entities {
		names = append(names, entity.Name)
	}

	require.ElementsMatch(t, loadComponents(t)["Entity"].Value.Enum, names)
}

func TestFieldNamesMatchOpenAPI(t *testing.T) {
	t.Parallel()
	forEachComponent(t, func(t *testing.T, fields schema.Fields, component *openapi3.Schema) {
		var names []string
		for _, field := range fields {
			names = append(names, field.Name)
		}
		delete(component.Properties, "createdAt")

		require.ElementsMatch(t, slices.Collect(maps.Keys(component.Properties)), names)
	})
}

func TestOptionalFieldsMatchOpenAPI(t *testing.T) {
	t.Parallel()
	forEachComponent(t, func(t *testing.T, fields schema.Fields, component *openapi3.Schema) {
		for _, field := range fields {
			property := component.Properties[field.Name].Value
			isRequired := property.ReadOnly || slices.Contains(component.Required, field.Name)

			require.Equal(t, property.Nullable || !isRequired, field.IsOptional, field.Name)
		}
	})
}

func TestFieldLimitsMatchOpenAPI(t *testing.T) {
	t.Parallel()
	forEachComponent(t, func(t *testing.T, fields schema.Fields, component *openapi3.Schema) {
		// A push ignores read-only properties, and OpenAPI has no format for time zone names.
		maps.DeleteFunc(component.Properties, func(name string, property *openapi3.SchemaRef) bool {
			return property.Value.ReadOnly || name == "timeZone"
		})
		for name, property := range component.Properties {
			for _, probe := range listProbes(property.Value) {
				isValid := property.Value.VisitJSON(probe, uuidFormat) == nil

				_, fieldError := fields.Parse(schema.Values{name: probe})

				require.Equal(t, isValid, fieldError == nil, "%s = %#.40v", name, probe)
			}
		}
	})
}
