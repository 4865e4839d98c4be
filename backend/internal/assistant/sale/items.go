package sale

import (
	"math/big"
	"slices"

	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/number"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// item is a phrase such as "three bottles of omega 3".
type item struct {
	token.Span
	name     token.Span
	products []catalog.Entry
	// count and unitPrice are nil when they are not stated.
	count     *big.Rat
	unitPrice *big.Rat
}

func (current item) getCount() *big.Rat {
	if current.count == nil {
		return big.NewRat(1, 1)
	}
	return current.count
}

// itemReader reads items, given where the catalog's products occur.
type itemReader struct {
	sentence       *token.Sentence
	matchesByStart map[int]catalog.Match
	// hasTrailingCounts reports a list in the style of "shakes 2 teas 3".
	hasTrailingCounts bool
}

// readItems returns the items of sentence in order and assigns their tokens.
func readItems(sentence *token.Sentence, matches []catalog.Match) []item {
	matches = slices.DeleteFunc(slices.Clone(matches), func(match catalog.Match) bool {
		role := sentence.At(match.Start).Role
		return role != token.Unassigned && role != token.ProductRole
	})
	reader := itemReader{sentence: sentence, matchesByStart: map[int]catalog.Match{}}
	for _, match := range matches {
		reader.matchesByStart[match.Start] = match
	}
	if len(matches) > 0 {
		afterLastProduct := sentence.At(matches[len(matches)-1].End)
		reader.hasTrailingCounts = afterLastProduct.IsNumber() && afterLastProduct.Role == token.Unassigned
	}

	var items []item
	for start := 0; start < len(sentence.Tokens); start++ {
		if current, ok := reader.readItem(start); ok {
			sentence.AssignRole(current.Span, token.ProductRole)
			items = append(items, current)
			start = current.End - 1
		}
	}
	return items
}

func (reader itemReader) readItem(start int) (item, bool) {
	cursor := reader.sentence.NewCursor(start)
	count, hasCount := reader.readLeadingCount(cursor)
	if hasCount {
		if cursor.PeekPrevious().EndsClause() {
			return item{}, false
		}
		reader.skipPackaging(cursor)
	}
	name, products := reader.readName(cursor, hasCount)
	result := item{Span: token.Span{Start: start, End: name.End}, name: name, products: products, count: count}
	if name.Len() == 0 || !isPlausible(reader.sentence, result) {
		return item{}, false
	}
	if reader.isCountedInPairs(result) {
		result.count.Quo(count, big.NewRat(2, 1))
	}
	if !hasCount {
		if count, ok := reader.readTrailingCount(cursor); ok {
			result.count, result.End = count, cursor.Index
		}
	}
	return result, true
}

// isCountedInPairs matches "a pair of earrings", but not "a pair of teas".
func (reader itemReader) isCountedInPairs(current item) bool {
	countTokens := reader.sentence.Tokens[current.Start:current.name.Start]
	nameTokens := reader.sentence.Tokens[current.name.Start:current.name.End]
	return current.count != nil &&
		slices.ContainsFunc(countTokens, func(word token.Token) bool { return word.Has(vocabulary.Pair) }) &&
		slices.ContainsFunc(nameTokens, func(word token.Token) bool { return vocabulary.IsSoldInPairs(word.Text) })
}

// readLeadingCount also reads a number that dictation wrote as a word that sounds the same:
// "sold to shakes".
func (reader itemReader) readLeadingCount(cursor *token.Cursor) (*big.Rat, bool) {
	if reader.isProductAt(cursor.Index) {
		return nil, false
	}
	if cursor.PeekPrevious().Has(vocabulary.SellVerb, vocabulary.BuyVerb) && reader.isProductAt(cursor.Index+1) {
		if count, ok := cursor.ReadValue(vocabulary.NumberHomophone); ok {
			return big.NewRat(int64(count), 1), true
		}
	}
	return number.ReadCount(cursor)
}

// skipPackaging advances past the "more bottles of the" between a count and its product.
func (reader itemReader) skipPackaging(cursor *token.Cursor) {
	for !reader.isProductAt(cursor.Index) {
		if !cursor.Accept(vocabulary.Packaging, vocabulary.Times, vocabulary.Of, vocabulary.Determiner,
			vocabulary.Adverb, vocabulary.DateSeparator, vocabulary.Distributive) {
			return
		}
	}
}

// isProductAt reports whether a product's name begins at index. The "packs" of "packs of tea" is
// not one, even when the catalog has a Starter Pack.
func (reader itemReader) isProductAt(index int) bool {
	match, ok := reader.matchesByStart[index]
	cursor := reader.sentence.NewCursor(index)
	isPackaging := match.Len() == 1 && cursor.Accept(vocabulary.Packaging) && cursor.Accept(vocabulary.Of)
	return ok && !isPackaging
}

// readTrailingCount reads the count of "gummies x3", "tea (2)" or "shakes 2, teas 3".
func (reader itemReader) readTrailingCount(cursor *token.Cursor) (*big.Rat, bool) {
	hasMarker := cursor.Accept(vocabulary.Times)
	cursor.Accept(vocabulary.DateSeparator)
	if !cursor.Peek().IsNumber() {
		return nil, false
	}
	count, ok := number.ReadCount(cursor)
	lookahead := *cursor
	reader.skipPackaging(&lookahead)
	switch next := lookahead.Peek(); {
	case !ok, hasMarker, cursor.PeekPrevious().EndsClause():
		return count, ok
	case reader.isProductAt(lookahead.Index):
		return count, reader.hasTrailingCounts
	default:
		countsUnknownProduct := next.IsUnknownWord() && next.Role == token.Unassigned
		return count, !countsUnknownProduct
	}
}
