package sale

import (
	"math/big"
	"slices"

	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/number"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// selectSoldItems drops the items that the sentence only mentions, and completes the others from
// their neighbors.
func selectSoldItems(sentence *token.Sentence, items []item) []item {
	verbs := sentence.ListPhrases(vocabulary.SaleVerbs...)
	sold := slices.DeleteFunc(slices.Clone(items), func(current item) bool { return isOnlyMentioned(sentence, verbs, current) })
	if len(sold) == 0 {
		sold = slices.DeleteFunc(items, func(current item) bool { return len(current.products) == 0 })
	}
	if len(sold) == 1 && sold[0].count == nil {
		sold[0].count = readDetachedCount(sentence, sold[0].End)
	}
	for index := 1; index < len(sold); index++ {
		sold[index].products = narrowVariants(sentence, sold[:index], sold[index])
		if sold[index].count == nil && sentence.At(sold[0].Start+1).HadTag(vocabulary.Distributive) {
			sold[index].count = sold[0].count
		}
	}
	if isBreakdown(sold) {
		return sold[1:]
	}
	return sold
}

// isOnlyMentioned matches the tea of "bought a shake but not the tea", "asked about the tea",
// "at the tea party" and "loved the tea and bought 2 shakes".
func isOnlyMentioned(sentence *token.Sentence, verbs []token.Phrase, current item) bool {
	start := sentence.GetClause(current.Start).Start
	for _, verb := range verbs {
		if verb.End <= current.Start {
			start = max(start, verb.End)
		}
	}
	if sentence.ContainsBetween(start, current.Start, vocabulary.Negation, vocabulary.Hypothetical,
		vocabulary.Future, vocabulary.Deferral, vocabulary.NonSaleNoun) {
		return true
	}
	if current.count != nil {
		return false
	}
	previous := sentence.At(findIntroducer(sentence, current))
	precedesVerb := len(verbs) > 0 && current.Start < verbs[0].Start
	return precedesVerb || previous.Has(vocabulary.Preposition) && !previous.Has(vocabulary.SaleVerbs...)
}

// readDetachedCount returns the 2 of "tried the tea and bought 2" or "sold tea to Ana, 2 boxes",
// or nil.
func readDetachedCount(sentence *token.Sentence, start int) *big.Rat {
	for index := start; index < len(sentence.Tokens); index++ {
		cursor := sentence.NewCursor(index)
		followsVerb := cursor.PeekPrevious().Has(vocabulary.SaleVerbs...) || cursor.PeekPrevious().Has(vocabulary.Times)
		count, ok := number.ReadCount(cursor)
		if ok && (followsVerb || cursor.IsAt(vocabulary.Packaging, vocabulary.Of)) && !cursor.IsAt(vocabulary.Adjustment) {
			sentence.AssignRole(token.Span{Start: index, End: cursor.Index}, token.ProductRole)
			return count
		}
	}
	return nil
}

// narrowVariants supplies the omitted noun in "2 batidos de fresa y 1 de vainilla".
func narrowVariants(sentence *token.Sentence, earlier []item, current item) []catalog.Entry {
	omitsNoun := func(candidate item) bool {
		return candidate.name.Start-candidate.Start == 2 && sentence.At(candidate.Start+1).HadTag(vocabulary.Of)
	}
	if !omitsNoun(current) {
		return current.products
	}
	for _, previous := range slices.Backward(earlier) {
		if omitsNoun(previous) {
			continue
		}
		if variants := catalog.FilterProducts(current.products, sentence.At(previous.name.Start).Text); len(variants) > 0 {
			return variants
		}
		break
	}
	return current.products
}

// isBreakdown reports whether the first item is the sum of the others: "3 teas, 2 green and 1 hibiscus".
func isBreakdown(items []item) bool {
	if len(items) < 3 {
		return false
	}
	total := new(big.Rat)
	for _, part := range items[1:] {
		if len(part.products) == 0 || len(part.products) >= len(items[0].products) ||
			!slices.Contains(items[0].products, part.products[0]) {
			return false
		}
		total.Add(total, part.getCount())
	}
	return total.Cmp(items[0].getCount()) == 0
}
