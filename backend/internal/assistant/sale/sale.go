// Package sale reads the products, quantities and prices of a sentence as the lines of a sale.
package sale

import (
	"math/big"
	"slices"

	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// Limits of the Sale schema in openapi.yaml.
const (
	maxQty       = 999_999
	maxLineCount = 100
	maxUnitPrice = 999_999_999_999
)

// listTags are those of the words that can accompany a sale without a verb: "ok, 2 teas to Mrs. Hale, cash".
var listTags = []vocabulary.Tag{
	vocabulary.Greeting, vocabulary.Thanks, vocabulary.Filler, vocabulary.PoliteRequest, vocabulary.ListWord,
	vocabulary.Recipient, vocabulary.Beneficiary, vocabulary.Conjunction, vocabulary.Determiner,
	vocabulary.Honorific, vocabulary.Relation, vocabulary.CreateVerb, vocabulary.PaymentMethod,
	vocabulary.PaymentVerb, vocabulary.TotalPrefix, vocabulary.Adverb, vocabulary.Packaging, vocabulary.Clitic,
}

// Line is one product of a sale.
type Line struct {
	// Products are the products that the user may mean. It is empty when Name matches none.
	Products []catalog.Entry
	// Name is the product as typed.
	Name string
	Qty  int
	// UnitPrice is a decimal, or empty when the sentence states no price.
	UnitPrice string
}

// Reading is what a sentence says if it is a sale.
type Reading struct {
	Lines []Line
	// IgnoredNumbers are the numbers that became neither a quantity nor a price, as typed.
	IgnoredNumbers []string
	// HasInvalidAmount reports a quantity, a price or a line count that a sale cannot have.
	HasInvalidAmount bool
	HasQuantity      bool
	HasKnownProduct  bool
	// IsListOnly reports that the sentence has no words beyond the parts of a sale: "2 teas to Ana".
	IsListOnly bool
}

// Read returns the sale that sentence describes, and leaves sentence unchanged. possiblePrices are
// the times that are prices in a sale.
func Read(sentence *token.Sentence, matches []catalog.Match, possiblePrices []token.Span) Reading {
	sentence = sentence.Clone()
	for _, span := range possiblePrices {
		sentence.AssignRole(span, token.Unassigned)
	}
	prices := readPrices(sentence, vocabulary.UnitPricePrefix, vocabulary.TotalPrefix)
	items := selectSoldItems(sentence, readItems(sentence, matches))
	// An "x" that gave no item its quantity is short for "por": "3 geles x 24".
	prices = append(prices, readPrices(sentence, vocabulary.Times)...)
	assignPrices(sentence, items, prices)

	reading := Reading{
		IgnoredNumbers:   listIgnoredNumbers(sentence),
		HasInvalidAmount: len(items) > maxLineCount,
		IsListOnly:       !slices.ContainsFunc(sentence.Tokens, isProseWord),
	}
	for _, current := range items {
		line, ok := buildLine(sentence, current)
		reading.Lines = append(reading.Lines, line)
		reading.HasInvalidAmount = reading.HasInvalidAmount || !ok
		reading.HasQuantity = reading.HasQuantity || current.count != nil
		reading.HasKnownProduct = reading.HasKnownProduct || len(current.products) > 0
	}
	return reading
}

// buildLine returns false when the quantity or the price is out of range.
func buildLine(sentence *token.Sentence, sold item) (Line, bool) {
	line := Line{Products: sold.products, Name: sentence.GetSource(sold.name)}
	count := sold.getCount()
	if !count.IsInt() || count.Sign() <= 0 || count.Cmp(big.NewRat(maxQty, 1)) > 0 {
		return line, false
	}
	line.Qty = int(count.Num().Int64())
	if sold.unitPrice == nil {
		return line, true
	}
	line.UnitPrice = formatPrice(sold.unitPrice)
	return line, sold.unitPrice.Cmp(big.NewRat(maxUnitPrice, 1)) <= 0
}

func listIgnoredNumbers(sentence *token.Sentence) []string {
	var numbers []string
	for _, current := range sentence.Tokens {
		if current.IsNumeric() && current.Role == token.Unassigned {
			numbers = append(numbers, current.Source)
		}
	}
	return numbers
}

// isProseWord reports whether current is an unassigned word that a bare list of items would not have.
func isProseWord(current token.Token) bool {
	return current.Role == token.Unassigned && current.IsWord() && !current.Has(listTags...)
}
