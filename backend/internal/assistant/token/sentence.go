package token

import (
	"slices"
	"strings"

	"holadia/backend/internal/assistant/vocabulary"
)

// Sentence is a tokenized message. The stages share one and record their findings as token roles.
type Sentence struct {
	Tokens []Token
	// Language is the language that most of the words belong to.
	Language *vocabulary.Language
}

// At returns the token at index, or the zero Token when index is out of range.
func (sentence *Sentence) At(index int) Token {
	if index < 0 || index >= len(sentence.Tokens) {
		return Token{}
	}
	return sentence.Tokens[index]
}

// Clone returns a copy whose roles can change without affecting sentence.
func (sentence *Sentence) Clone() *Sentence {
	return &Sentence{Tokens: slices.Clone(sentence.Tokens), Language: sentence.Language}
}

// NewCursor returns a cursor at index.
func (sentence *Sentence) NewCursor(index int) *Cursor {
	return &Cursor{Sentence: sentence, Index: index}
}

// AssignRole sets the role of every token in span.
func (sentence *Sentence) AssignRole(span Span, role Role) {
	for index := span.Start; index < span.End; index++ {
		sentence.Tokens[index].Role = role
	}
}

// HasRole reports whether every token in span has role.
func (sentence *Sentence) HasRole(span Span, role Role) bool {
	return !slices.ContainsFunc(sentence.Tokens[span.Start:span.End], func(token Token) bool {
		return token.Role != role
	})
}

// GetPhrase returns the longest unassigned phrase that begins at index and has one of tags.
func (sentence *Sentence) GetPhrase(index int, tags ...vocabulary.Tag) (Phrase, bool) {
	for _, phrase := range sentence.At(index).phrases {
		if phrase.Start == index && slices.Contains(tags, phrase.Tag) && sentence.HasRole(phrase.Span, Unassigned) {
			return phrase, true
		}
	}
	return Phrase{}, false
}

// ListPhrases returns the unassigned phrases that have one of tags, in sentence order.
func (sentence *Sentence) ListPhrases(tags ...vocabulary.Tag) []Phrase {
	var phrases []Phrase
	for index := range sentence.Tokens {
		if phrase, ok := sentence.GetPhrase(index, tags...); ok {
			phrases = append(phrases, phrase)
		}
	}
	return phrases
}

// Contains reports whether the sentence has an unassigned phrase with one of tags.
func (sentence *Sentence) Contains(tags ...vocabulary.Tag) bool {
	return sentence.ContainsBetween(0, len(sentence.Tokens), tags...)
}

// ContainsBetween is like Contains for the phrases that begin in [start, end).
func (sentence *Sentence) ContainsBetween(start, end int, tags ...vocabulary.Tag) bool {
	for index := start; index < end; index++ {
		if _, ok := sentence.GetPhrase(index, tags...); ok {
			return true
		}
	}
	return false
}

// ContainsEarlierInClause is like Contains for the phrases that begin before index in its clause.
func (sentence *Sentence) ContainsEarlierInClause(index int, tags ...vocabulary.Tag) bool {
	return sentence.ContainsBetween(sentence.GetClause(index).Start, index, tags...)
}

// GetClause returns the clause around index. Punctuation and words such as "but" end a clause.
func (sentence *Sentence) GetClause(index int) Span {
	isLast := func(token Token) bool { return token.EndsClause() || token.Has(vocabulary.ClauseBreak) }
	clause := Span{Start: index, End: index + 1}
	for clause.Start > 0 && !isLast(sentence.At(clause.Start-1)) {
		clause.Start--
	}
	for clause.End < len(sentence.Tokens) && !isLast(sentence.At(clause.End-1)) {
		clause.End++
	}
	return clause
}

// IsProperNoun reports whether the token at index has a capital that its position does not explain.
func (sentence *Sentence) IsProperNoun(index int) bool {
	previous := sentence.At(index - 1)
	startsSentence := index == 0 || previous.EndsClause() && strings.ContainsAny(previous.Separator, ".!?\n")
	return sentence.At(index).IsCapitalized() && !startsSentence
}

// GetSource returns the tokens in span as they were typed.
func (sentence *Sentence) GetSource(span Span) string {
	var source strings.Builder
	for index := span.Start; index < span.End; index++ {
		source.WriteString(sentence.Tokens[index].Source)
		if index < span.End-1 {
			source.WriteString(sentence.Tokens[index].Separator)
		}
	}
	return source.String()
}
