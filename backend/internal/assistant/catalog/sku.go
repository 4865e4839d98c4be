package catalog

import (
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
	compactMessage := joinTokens(message)
	entriesBySKU := map[string][]Entry{}
	for _, entry := range entries {
		if entry.SKU == "" {
			continue
		}
		if sku := token.CompactText(entry.SKU); strings.Contains(compactMessage, sku) {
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
		entries := index.entriesBySKU[joinTokens(sentence.Tokens[start:end])]
		if entries != nil && sentence.HasRole(span, token.Unassigned) && canBeSKU(sentence, span, entries[0].SKU) {
			return Match{Span: span, Entries: entries, IsComplete: true}
		}
	}
	return Match{}
}

// canBeSKU rejects tokens that spell a SKU by accident, such as the price in "a 150" for "A-150".
func canBeSKU(sentence *token.Sentence, span token.Span, sku string) bool {
	first := sentence.At(span.Start)
	if first.IsSymbol() || sentence.At(span.End-1).IsSymbol() || first.IsFunctionWord() && first.Separator != "" {
		return false
	}
	if span.Len() > 1 {
		return true
	}
	hasSeparator := token.CompactText(first.Text) != first.Text // "10:30" is not the SKU 1030.
	if hasSeparator && first.Source != sku {
		return false
	}
	isPrice := sentence.At(span.End).Has(vocabulary.Currency, vocabulary.UnitPriceSuffix, vocabulary.TotalSuffix) ||
		sentence.At(span.Start-1).Has(vocabulary.Currency, vocabulary.UnitPricePrefix, vocabulary.TotalPrefix)
	return len(first.Text) >= minSingleTokenSKULength && (first.IsWord() || !isPrice)
}

func joinTokens(tokens []token.Token) string {
	var joined strings.Builder
	for _, current := range tokens {
		joined.WriteString(token.CompactText(current.Text))
	}
	return joined.String()
}
