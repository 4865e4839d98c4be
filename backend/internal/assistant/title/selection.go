package title

import (
	"slices"
	"strings"
	"unicode"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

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

// removeCommand removes command and the "can you set a" that leads up to it.
func (words *selection) removeCommand(command token.Span) {
	for {
		previous := words.sentence.At(command.Start - 1)
		isLeadIn := previous.IsCourtesy() ||
			previous.Has(vocabulary.CreateVerb, vocabulary.ScheduleVerb, vocabulary.Determiner, vocabulary.Pronoun)
		if !isLeadIn || previous.EndsClause() {
			break
		}
		command.Start--
	}
	cursor := words.sentence.NewCursor(command.End)
	cursor.Skip(vocabulary.Complementizer)
	words.removeSpan(token.Span{Start: command.Start, End: cursor.Index})
}

func (words *selection) trimStart(tags []vocabulary.Tag) {
	for words.getFirst().Has(tags...) {
		words.indexes = words.indexes[1:]
	}
}

// trimEnd removes a closing "please", and a word left dangling by the removal of what followed it.
func (words *selection) trimEnd() {
	for len(words.indexes) > 0 {
		lastIndex := words.indexes[len(words.indexes)-1]
		last := words.sentence.At(lastIndex)
		isDangling := lastIndex < len(words.sentence.Tokens)-1 && last.Has(vocabulary.Conjunction,
			vocabulary.ClauseBreak, vocabulary.Complementizer, vocabulary.Copula, vocabulary.Approximation)
		// The thanks in "tell Ana thanks" are the task, not a closing.
		isClosing := last.Has(vocabulary.PoliteRequest) ||
			last.IsCourtesy() && !words.sentence.ContainsBetween(words.sentence.GetClause(lastIndex).Start, lastIndex, vocabulary.SpeechVerb)
		if !isDangling && !isClosing {
			return
		}
		words.indexes = words.indexes[:len(words.indexes)-1]
	}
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
