package catalog

import (
	"iter"
	"slices"
	"strings"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

const (
	maxSKUTokenCount = 9
	// A shorter SKU of one token ("12", "AD") is too likely to be a quantity or a word.
	minSingleTokenSKULength = 3
)

// indexSKUs returns the entries whose SKU occurs in message, keyed by the SKU without punctuation.
func indexSKUs(entries []Entry, message []token.Token) map[string][]Entry {
	compactMessage := joinTokens(slices.Values(message))
	entriesBySKU := map[string][]Entry{}
	for _, entry := range entries {
		if entry.SKU == "" {
			continue
		}
		if sku := joinTokens(token.Scan(entry.SKU)); strings.Contains(compactMessage, sku) {
			entriesBySKU[sku] = append(entriesBySKU[sku], entry)
		}
	}
	return entriesBySKU
}

// matchSKU returns the longest SKU that begins at start, or the zero Match.
func matchSKU(sentence *token.Sentence, start int, index nameIndex) Match {
	if len(index.entriesBySKU) == 0 {
		return Match{}
	}
	for end := min(start+maxSKUTokenCount, len(sentence.Tokens)); end > start; end-- {
		span := token.Span{Start: start, End: end}
		entries := index.entriesBySKU[joinTokens(slices.Values(sentence.Tokens[start:end]))]
		if entries != nil && sentence.HasRole(span, token.Unassigned) && canBeSKU(sentence, span) {
			return Match{Span: span, Entries: entries, IsComplete: true}
		}
	}
	return Match{}
}

// canBeSKU rejects tokens that spell a SKU by accident, such as the price in "a 150" for "A-150".
func canBeSKU(sentence *token.Sentence, span token.Span) bool {
	first := sentence.At(span.Start)
	if first.IsSymbol() || sentence.At(span.End-1).IsSymbol() || first.IsFunctionWord() && first.Separator != "" {
		return false
	}
	if span.Len() > 1 {
		return true
	}
	isPrice := sentence.At(span.End).Has(vocabulary.Currency, vocabulary.UnitPriceSuffix, vocabulary.TotalSuffix) ||
		sentence.At(span.Start-1).Has(vocabulary.Currency, vocabulary.UnitPricePrefix, vocabulary.TotalPrefix)
	return len(first.Text) >= minSingleTokenSKULength && (first.IsWord() || !isPrice)
}

func joinTokens(tokens iter.Seq[token.Token]) string {
	var joined strings.Builder
	for current := range tokens {
		if !current.IsSymbol() {
			joined.WriteString(current.Text)
		}
	}
	return joined.String()
}
