package parser_test

import (
	"encoding/json"
	"math/big"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/assistant/parser"
	"holadia/backend/internal/assistant/token"
)

const noActionType = "none"

// outcome is the scored part of a proposed action or a query. A case file fills in the keys, and
// a response fills in the ids.
type outcome struct {
	Type string `json:"type"`
	// Types replaces every other field in a case that scores only the intent.
	Types       []string    `json:"types,omitempty"`
	ContactIDs  []uuid.UUID `json:"contactIds,omitempty"`
	ContactKeys []string    `json:"contactKeys,omitempty"`
	ContactName string      `json:"contactName,omitempty"`
	Date        string      `json:"date,omitempty"`
	Time        string      `json:"time,omitempty"`
	Month       string      `json:"month,omitempty"`
	Lines       []line      `json:"lines,omitempty"`
	Query       *outcome    `json:"query,omitempty"`
	productChoice
}

type line struct {
	productChoice
	Qty       int    `json:"qty"`
	UnitPrice string `json:"unitPrice,omitempty"`
}

type productChoice struct {
	ProductIDs  []uuid.UUID `json:"productIds,omitempty"`
	ProductKeys []string    `json:"productKeys,omitempty"`
}

// evaluateCase parses the text of a case and returns both outcomes in a comparable form.
func evaluateCase(t testing.TB, current labelledCase, business business) (expected, actual outcome) {
	t.Helper()
	var response struct{ ProposedAction, Query outcome }
	response.ProposedAction.Type = noActionType
	body := encodeJSON(t, parser.Parse(current.buildRequest(t, business.catalog)))
	require.NoError(t, json.Unmarshal([]byte(body), &response))

	action := response.ProposedAction
	if slices.Contains(current.Expected.Types, action.Type) {
		return outcome{Type: action.Type}, outcome{Type: action.Type}
	}
	if len(current.Expected.Types) > 0 {
		return outcome{Type: current.Expected.Types[0]}, outcome{Type: action.Type}
	}
	if current.Expected.Query != nil {
		action.Query = &response.Query
	}
	return normalizeOutcome(current.Expected, business), normalizeOutcome(action, business)
}

// normalizeOutcome replaces ids with sorted keys, folds the name and rounds prices to cents.
func normalizeOutcome(source outcome, business business) outcome {
	source.ContactKeys, source.ContactIDs = mergeKeys(source.ContactKeys, business.listKeys(source.ContactIDs)), nil
	source.ContactName = foldName(source.ContactName)
	source.productChoice = normalizeProducts(source.productChoice, business)
	source.Lines = slices.Clone(source.Lines)
	for index, current := range source.Lines {
		source.Lines[index].productChoice = normalizeProducts(current.productChoice, business)
		if price, ok := new(big.Rat).SetString(current.UnitPrice); ok {
			source.Lines[index].UnitPrice = price.FloatString(2)
		}
	}
	if source.Query != nil {
		source.Query = new(normalizeOutcome(*source.Query, business))
	}
	return source
}

func normalizeProducts(source productChoice, business business) productChoice {
	return productChoice{ProductKeys: mergeKeys(source.ProductKeys, business.listKeys(source.ProductIDs))}
}

func mergeKeys(a, b []string) []string {
	return slices.Sorted(slices.Values(slices.Concat(a, b)))
}

func foldName(name string) string {
	var words []string
	for word := range token.Scan(name) {
		words = append(words, word.Text)
	}
	return strings.Join(words, " ")
}

func encodeJSON(t testing.TB, value any) string {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}
