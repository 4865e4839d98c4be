package person

import (
	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

const maxNameWordCount = 4

// readUnknownName returns the run of words from start that could be the name of a new person.
func readUnknownName(sentence *token.Sentence, start int) token.Span {
	span := token.Span{Start: start, End: start}
	if !canBeNameWord(sentence, start) {
		return span
	}
	span.End++
	for range maxNameWordCount - 1 {
		next, ok := findNextNameWord(sentence, span)
		if !ok {
			break
		}
		span.End = next + 1
	}
	return span
}

// findNextNameWord returns the index of the word that continues the name in span. A name typed
// with a capital continues only with capitals, and only such a name has particles: "Eva de la Mora".
func findNextNameWord(sentence *token.Sentence, span token.Span) (int, bool) {
	last := sentence.At(span.End - 1)
	if last.EndsClause() || last.IsPossessive {
		return 0, false
	}
	cursor := sentence.NewCursor(span.End)
	if last.Separator == "" && cursor.Peek().Text == "-" {
		cursor.Index++
	}
	if !sentence.IsProperNoun(span.Start) {
		return cursor.Index, canBeNameWord(sentence, cursor.Index)
	}
	if cursor.Accept(vocabulary.Of) {
		cursor.Accept(vocabulary.Determiner)
	}
	return cursor.Index, canBeNameWord(sentence, cursor.Index) && cursor.Peek().IsCapitalized()
}

func canBeNameWord(sentence *token.Sentence, index int) bool {
	current := sentence.At(index)
	if current.Role != token.Unassigned || current.IsProductWord && !sentence.IsProperNoun(index) {
		return false
	}
	isModalVerb := current.Has(vocabulary.QuestionWord, vocabulary.Hypothetical) && !current.IsCapitalized()
	isHomonymName := current.Has(vocabulary.Homonym) && !isModalVerb && !isTitle(sentence, index)
	return current.IsUnknownWord() && len(current.Text) > 1 || isHomonymName
}

// isTitle matches "Mrs." and "neighbor". A title that is also a first name, such as "Don", is one only
// after a determiner or before a name.
func isTitle(sentence *token.Sentence, index int) bool {
	current, next := sentence.At(index), sentence.At(index+1)
	if !current.Has(vocabulary.Honorific, vocabulary.Relation) {
		return false
	}
	precedesName := next.Role != token.DateTimeRole && (next.IsContactWord || next.IsUnknownWord() && !next.IsProductWord)
	return !current.Has(vocabulary.Homonym) || precedesName || sentence.At(index-1).Has(vocabulary.Determiner)
}

// rateUnknownName trusts a word outside the vocabulary by its context and its capital.
func rateUnknownName(sentence *token.Sentence, span token.Span) confidence {
	first := sentence.At(span.Start)
	context := rateContext(sentence, span)
	switch {
	case context == strongContext && (sentence.IsProperNoun(span.Start) || isBuyerSubject(sentence, span) && first.IsCapitalized()):
		return certain
	case context == strongContext, context == weakContext && first.IsCapitalized() && !first.IsProductWord:
		return possible
	default:
		return rejected
	}
}

// extendName widens a partial match to the unmatched name words next to it. "Ana Torres" is a new
// person, even when Ana Robles is a contact.
func extendName(sentence *token.Sentence, match catalog.Match) token.Span {
	span := match.Span
	if match.IsComplete || sentence.At(span.Start).Role == token.DateTimeRole {
		return span
	}
	if previous := span.Start - 1; isAdjacentNameWord(sentence, previous, previous) && sentence.IsProperNoun(span.Start) {
		span.Start--
	}
	for span.Len() < maxNameWordCount && isAdjacentNameWord(sentence, span.End, span.End-1) {
		span.End++
	}
	return span
}

// isAdjacentNameWord reports whether the word at index is evidently a name, and only a space
// follows the token at boundaryIndex.
func isAdjacentNameWord(sentence *token.Sentence, index, boundaryIndex int) bool {
	current, boundary := sentence.At(index), sentence.At(boundaryIndex)
	isEvident := sentence.IsProperNoun(index) || vocabulary.IsSurname(current.Text) || current.IsContactWord && current.IsUnknownWord()
	isModalOrTitle := !sentence.IsProperNoun(boundaryIndex) &&
		boundary.Has(vocabulary.QuestionWord, vocabulary.Hypothetical, vocabulary.Honorific, vocabulary.Relation)
	isSeparate := boundary.Separator != " " || boundary.IsPossessive || isModalOrTitle
	return isEvident && !isSeparate && !current.IsProductWord && canBeNameWord(sentence, index)
}
