package title

import (
	"slices"
	"strings"
	"unicode"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// meetingTags are those of the words that can state a meeting without describing it.
var meetingTags = []vocabulary.Tag{
	vocabulary.MeetVerb, vocabulary.Pronoun, vocabulary.Copula, vocabulary.Conjunction, vocabulary.With,
	vocabulary.ObjectMarker, vocabulary.Particle,
}

// selection is the tokens of a sentence that remain in a title.
type selection struct {
	sentence *token.Sentence
	indexes  []int
}

func newSelection(sentence *token.Sentence, removedSpans []token.Span) *selection {
	words := &selection{sentence: sentence}
	for index := range sentence.Tokens {
		words.indexes = append(words.indexes, index)
	}
	for _, span := range removedSpans {
		words.removeSpan(span)
	}
	return words
}

func (words *selection) removeSpan(span token.Span) {
	words.indexes = slices.DeleteFunc(words.indexes, func(index int) bool { return index >= span.Start && index < span.End })
}

// getFirst returns the zero Token when nothing remains.
func (words *selection) getFirst() token.Token {
	if len(words.indexes) == 0 {
		return token.Token{}
	}
	return words.sentence.At(words.indexes[0])
}

// isOnlyPerson reports whether no noun or verb describes the meeting: "Ana", "Ana for a makeover".
func (words *selection) isOnlyPerson() bool {
	index := slices.IndexFunc(words.indexes, func(index int) bool {
		current := words.sentence.At(index)
		return current.Role != token.PersonRole && !current.Has(vocabulary.Honorific, vocabulary.Conjunction)
	})
	return index < 0 || index > 0 && words.sentence.At(words.indexes[index]).Has(vocabulary.Beneficiary, vocabulary.Preposition)
}

// reduceToPerson keeps only the name when the other words say no more than that the user meets
// someone: "Ana is coming over", "me veo con Ana".
func (words *selection) reduceToPerson() {
	isPerson := func(index int) bool { return words.sentence.At(index).Role == token.PersonRole }
	hasDetail := slices.ContainsFunc(words.indexes, func(index int) bool {
		current := words.sentence.At(index)
		return !isPerson(index) && (current.Has(vocabulary.MeetingDetail) || !current.Has(meetingTags...))
	})
	start := slices.IndexFunc(words.indexes, isPerson)
	if hasDetail || start < 0 {
		return
	}
	words.indexes = words.indexes[start:]
	for !isPerson(words.indexes[len(words.indexes)-1]) {
		words.indexes = words.indexes[:len(words.indexes)-1]
	}
}

// buildText joins the remaining tokens with the punctuation that was typed between them.
func (words *selection) buildText() string {
	words.trimEnd()
	var text strings.Builder
	for position, index := range words.indexes {
		current := words.sentence.At(index)
		separator := current.Separator
		if position+1 < len(words.indexes) && words.indexes[position+1] > index+1 && !current.EndsClause() {
			separator = words.sentence.At(words.indexes[position+1]-1).Separator + " "
		}
		text.WriteString(current.Source + separator)
	}
	isBlank := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.TrimRight(strings.Join(strings.FieldsFunc(text.String(), isBlank), " "), " .,;:!?¿¡(")
}
