// Package number reads numbers written in digits or in words.
//
// Each function advances the cursor past the number, and leaves it unchanged when there is none.
package number

import (
	"math/big"
	"regexp"
	"strconv"
	"strings"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// decimalPattern captures the integer and fraction digits. A separator before exactly three digits
// groups thousands in every locale, because prices are not written with three decimals.
var decimalPattern = regexp.MustCompile(`^([1-9]\d{0,2}(?:[.,]\d{3})+|\d+)(?:[.,](\d+))?$`)

var separatorRemover = strings.NewReplacer(".", "", ",", "")

// ReadDigits reads an integer written in digits, without separators.
func ReadDigits(cursor *token.Cursor) (int, bool) {
	current := cursor.Peek()
	if !current.IsNumeric() || current.Role != token.Unassigned {
		return 0, false
	}
	value, err := strconv.ParseInt(current.Text, 10, 32)
	if err != nil {
		return 0, false
	}
	cursor.Index++
	return int(value), true
}

// ReadInteger reads "25", "twenty-five" or "veinticinco" when its value is in [minimum, maximum].
func ReadInteger(cursor *token.Cursor, minimum, maximum int) (int, bool) {
	lookahead := *cursor
	value, ok := ReadDigits(&lookahead)
	if !ok {
		value, ok = readWords(&lookahead)
	}
	if !ok || value < minimum || value > maximum {
		return 0, false
	}
	*cursor = lookahead
	return value, true
}

// ReadOrdinal reads "4th", "twenty-first" or "primero".
func ReadOrdinal(cursor *token.Cursor) (int, bool) {
	lookahead := *cursor
	if value, ok := ReadDigits(&lookahead); ok && lookahead.Accept(vocabulary.OrdinalSuffix) {
		*cursor = lookahead
		return value, true
	}
	lookahead = *cursor
	tens, _ := lookahead.ReadValue(vocabulary.Cardinal, vocabulary.Ordinal)
	skipJoiner(&lookahead)
	if units, ok := lookahead.ReadValue(vocabulary.Ordinal); ok && canAppend(tens, units) {
		*cursor = lookahead
		return tens + units, true
	}
	return cursor.ReadValue(vocabulary.Ordinal)
}

// ReadDecimal reads "18.50", "18,50", "1.250", "35 mil" or "forty two".
func ReadDecimal(cursor *token.Cursor) (*big.Rat, bool) {
	if value, ok := readWords(cursor); ok {
		return big.NewRat(int64(value), 1), true
	}
	groups := decimalPattern.FindStringSubmatch(cursor.Peek().Text)
	if groups == nil || cursor.Peek().Role != token.Unassigned {
		return nil, false
	}
	value, ok := new(big.Rat).SetString(separatorRemover.Replace(groups[1]) + "." + groups[2] + "0")
	if !ok {
		return nil, false
	}
	cursor.Index++
	if multiplier, ok := cursor.ReadValue(vocabulary.Multiplier); ok {
		value.Mul(value, big.NewRat(int64(multiplier), 1))
	}
	return value, true
}

// ReadCount reads how many there are of something: "3", "a", "a couple of", "half a dozen" or
// "docena y media". The result can be a fraction.
func ReadCount(cursor *token.Cursor) (*big.Rat, bool) {
	count, hasCount := readFactor(cursor)
	size, isCollective := cursor.ReadValue(vocabulary.Collective)
	if !hasCount && !isCollective {
		return nil, false
	}
	if cursor.Accept(vocabulary.AndHalf) {
		count.Add(count, big.NewRat(1, 2))
	}
	if isCollective {
		cursor.Accept(vocabulary.Of)
		count.Mul(count, big.NewRat(int64(size), 1))
	}
	return count, true
}

// readFactor returns 1 and false when no number is at the cursor.
func readFactor(cursor *token.Cursor) (*big.Rat, bool) {
	if cursor.Accept(vocabulary.Half) {
		return big.NewRat(1, 2), true
	}
	if value, ok := ReadDecimal(cursor); ok {
		return value, true
	}
	return big.NewRat(1, 1), cursor.Accept(vocabulary.IndefiniteArticle)
}

// IsCountAt reports whether a count begins at index.
func IsCountAt(sentence *token.Sentence, index int) bool {
	_, ok := ReadCount(sentence.NewCursor(index))
	return ok
}

// IsBeforeProduct reports whether the number that ends at the cursor counts a product.
func IsBeforeProduct(cursor *token.Cursor) bool {
	next := cursor.Peek()
	isProduct := next.IsProductWord && next.Role != token.PersonRole && next.Role != token.DateTimeRole
	return !cursor.PeekPrevious().EndsClause() && (isProduct || cursor.IsAt(vocabulary.Packaging, vocabulary.Collective))
}
