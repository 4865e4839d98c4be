package number

import (
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// readWords reads the longest run of number words that forms one number. "twenty four" is one
// number; "four twenty" is two.
func readWords(cursor *token.Cursor) (int, bool) {
	total, ok := cursor.ReadValue(vocabulary.Cardinal, vocabulary.Multiplier)
	if !ok {
		return 0, false
	}
	for !cursor.PeekPrevious().EndsClause() {
		lookahead := *cursor
		extended, ok := extendNumber(&lookahead, total)
		if !ok {
			break
		}
		total, *cursor = extended, lookahead
	}
	return total, true
}

// extendNumber combines total with the next number word.
func extendNumber(cursor *token.Cursor, total int) (int, bool) {
	if multiplier, ok := cursor.ReadValue(vocabulary.Multiplier); ok {
		factor := total % multiplier
		return total - factor + factor*multiplier, factor > 0
	}
	skipJoiner(cursor)
	addend, ok := cursor.ReadValue(vocabulary.Cardinal)
	return total + addend, ok && canAppend(total, addend)
}

// canAppend reports whether addend fills only digits that are still zero in total.
func canAppend(total, addend int) bool {
	switch {
	case total < 20 || addend == 0:
		return false
	case addend < 10:
		return total%10 == 0 && total%100 != 10
	case addend < 100:
		return total%100 == 0
	default:
		return total%1000 == 0
	}
}

func skipJoiner(cursor *token.Cursor) {
	if cursor.Peek().Text == "-" {
		cursor.Index++
		return
	}
	cursor.Accept(vocabulary.Conjunction)
}
