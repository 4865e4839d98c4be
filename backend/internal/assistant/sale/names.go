package sale

import (
	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

const maxUnknownNameLength = 6

// modifierTags are those of the vocabulary words that can begin a product's name: "night serum", "baby oil".
var modifierTags = []vocabulary.Tag{
	vocabulary.DayPeriod, vocabulary.DayUnit, vocabulary.Relatives, vocabulary.Meal,
}

// readName reads the name of one product and returns the products that it matches. A partial match
// with a word of its own is a different product: "chocolate shake" is not the Vanilla Shake.
func (reader itemReader) readName(cursor *token.Cursor, hasCount bool) (token.Span, []catalog.Entry) {
	name := token.Span{Start: cursor.Index, End: cursor.Index}
	var matches []catalog.Match
	for name.Len() < maxUnknownNameLength {
		lookahead := *cursor
		if name.Len() > 0 && !reader.skipToNextWord(&lookahead, matches) {
			break
		}
		end := lookahead.Index + 1
		if reader.isProductAt(lookahead.Index) {
			match := reader.matchesByStart[lookahead.Index]
			matches, end = append(matches, match), match.End
		} else if !canBeProductWord(lookahead.Peek(), hasCount && name.Len() == 0) && !reader.isModifierAt(lookahead.Index) {
			break
		}
		cursor.Index, name.End = end, end
	}

	if len(matches) != 1 {
		return name, nil
	}
	match := matches[0]
	followsModifier := reader.sentence.At(match.Start-1).IsUnknownWord() || reader.isModifierAt(match.Start-1)
	hasOwnWord := match.End < name.End || match.Start > name.Start && followsModifier
	if hasOwnWord && !match.IsComplete {
		return name, nil
	}
	return match.Span, match.Entries
}

// skipToNextWord advances to the word that continues a name, and reports whether there can be one.
// matches are those already in the name.
func (reader itemReader) skipToNextWord(cursor *token.Cursor, matches []catalog.Match) bool {
	if cursor.PeekPrevious().EndsClause() || len(matches) > 0 && matches[len(matches)-1].IsComplete {
		return false
	}
	hasConnector := cursor.Accept(vocabulary.Of)
	if len(matches) == 0 || hasConnector {
		return true
	}
	if reader.isProductAt(cursor.Index) {
		// The "do" of "how many teas do I have" continues the sentence, even when the catalog has a Hair Do.
		continuesSentence := cursor.IsAt(vocabulary.QuestionWord, vocabulary.HaveVerb, vocabulary.Copula,
			vocabulary.StockSubject, vocabulary.Negation, vocabulary.ClauseBreak)
		return !reader.matchesByStart[cursor.Index].IsComplete && !continuesSentence
	}
	// An unknown word after a product describes it only when the item ends there: "crema corporal a Ana".
	return cursor.Peek().EndsClause() || isItemBoundary(cursor.Sentence.At(cursor.Index+1))
}

// isModifierAt reports whether the vocabulary word at index describes a product word after it.
func (reader itemReader) isModifierAt(index int) bool {
	current, next := reader.sentence.At(index), reader.sentence.At(index+1)
	precedesNoun := next.Role == token.Unassigned && next.IsUnknownWord() && !current.EndsClause()
	return precedesNoun && current.Has(modifierTags...) && !current.IsFunctionWord()
}

// canBeProductWord reports whether current can name a product that is not in the catalog. A word
// of the vocabulary can, directly after a count: "2 catalogs".
func canBeProductWord(current token.Token, followsCount bool) bool {
	return current.Role == token.Unassigned && current.IsUnknownWord() ||
		followsCount && current.Has(vocabulary.Homonym, vocabulary.CommonWord, vocabulary.ActivityNoun, vocabulary.ScheduleVerb)
}
