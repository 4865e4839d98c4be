package intent

import (
	"slices"
	"strings"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

var questionOpeners = []vocabulary.Tag{vocabulary.QuestionWord, vocabulary.LookupVerb, vocabulary.Condition}

// isAsserted reports whether the cue at index is stated or commanded.
func isAsserted(sentence *token.Sentence, index int) bool {
	return !isDenied(sentence, index) && !isQuestioned(sentence, index)
}

// isDenied reports whether a negation, a wish or a cancellation precedes index in its clause.
func isDenied(sentence *token.Sentence, index int) bool {
	for start := sentence.GetClause(index).Start; start < index; start++ {
		phrase, ok := sentence.GetPhrase(start, vocabulary.Negation, vocabulary.Hypothetical, vocabulary.Cancellation)
		// The "could" of "could you" and the "don't" of "don't forget" deny nothing.
		isRequest := sentence.At(phrase.End-1).Has(vocabulary.PoliteRequest, vocabulary.Wish, vocabulary.RemindVerb)
		if ok && !isRequest {
			return true
		}
	}
	return false
}

// isCommandNegated matches "no need to remind me". Unlike isDenied, it ignores the statement before
// a dictated command: "she didn't answer remind me to call again".
func isCommandNegated(sentence *token.Sentence, index int) bool {
	for _, previous := range slices.Backward(sentence.Tokens[sentence.GetClause(index).Start:index]) {
		if previous.Has(vocabulary.Negation) {
			return true
		}
		if !previous.IsFunctionWord() && !previous.IsCourtesy() && !previous.Has(vocabulary.Obligation, vocabulary.Adverb) {
			return false
		}
	}
	return false
}

// isCancelledAfter matches "the demo on Friday is off" and "bought 2 but returned them".
func isCancelledAfter(sentence *token.Sentence, index int) bool {
	return sentence.ContainsBetween(index, len(sentence.Tokens), vocabulary.Cancellation)
}

// isQuestioned reports whether the cue at index is part of a question other than a polite request.
func isQuestioned(sentence *token.Sentence, index int) bool {
	return followsQuestionWord(sentence, index) ||
		hasQuestionMark(sentence, index) && !sentence.Contains(vocabulary.PoliteRequest)
}

func followsQuestionWord(sentence *token.Sentence, index int) bool {
	opening := findOpening(sentence, index)
	return opening < index && sentence.NewCursor(opening).IsAt(questionOpeners...)
}

// hasQuestionMark reports whether the grammatical sentence around index ends in a question mark.
func hasQuestionMark(sentence *token.Sentence, index int) bool {
	for _, current := range sentence.Tokens[index:] {
		if strings.Contains(current.Separator, "?") {
			return true
		}
		if strings.ContainsAny(current.Separator, "!¿\n") || strings.Contains(current.Separator, ". ") && len(current.Text) > 1 {
			return false
		}
	}
	return false
}

func isAtOpening(sentence *token.Sentence, index int) bool {
	return findOpening(sentence, index) == index
}

// findOpening returns the index of the first meaningful word in the clause, looking no further
// than index. Greetings, dates and words such as "please" do not count.
func findOpening(sentence *token.Sentence, index int) int {
	cursor := sentence.NewCursor(sentence.GetClause(index).Start)
	for ; cursor.Index < index; cursor.Index++ {
		current := cursor.Peek()
		isPrefix := current.Has(vocabulary.Conjunction, vocabulary.Adverb, vocabulary.Clitic, vocabulary.Idiom) &&
			!cursor.IsAt(questionOpeners...)
		if !isPrefix && !current.IsCourtesy() && !current.IsSymbol() && current.Role != token.DateTimeRole {
			break
		}
	}
	return cursor.Index
}

func followsCreateVerb(sentence *token.Sentence, index int) bool {
	return sentence.ContainsBetween(sentence.GetClause(index-1).Start, index, vocabulary.CreateVerb, vocabulary.ScheduleVerb)
}
