// Package token splits a message into tokens and tags them with the vocabulary.
package token

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"holadia/backend/internal/assistant/vocabulary"
)

// Role is the part that a stage has assigned to a token. Later stages skip assigned tokens.
type Role int

// The roles of tokens.
const (
	Unassigned Role = iota
	PersonRole
	ProductRole
	DateTimeRole
	PriceRole
)

// Span is the half-open range of token indexes [Start, End).
type Span struct {
	Start, End int
}

// Len returns the number of tokens in the span.
func (span Span) Len() int {
	return span.End - span.Start
}

// Overlaps reports whether the spans share a token.
func (span Span) Overlaps(other Span) bool {
	return span.Start < other.End && other.Start < span.End
}

// Phrase is an occurrence of a vocabulary phrase in a sentence.
type Phrase struct {
	vocabulary.Meaning
	Span
}

// Token is a word, a number or a symbol.
type Token struct {
	// Text is in lower case, without accents, apostrophes or a possessive ending.
	Text string
	// Source is the token as it was typed.
	Source string
	// Separator is the white space and punctuation between this token and the next.
	Separator    string
	IsPossessive bool
	// IsContactWord and IsProductWord report that the token is part of a name in the catalog.
	IsContactWord bool
	IsProductWord bool
	Role          Role

	phrases []Phrase
}

// Has reports whether the token is unassigned and part of a phrase with one of tags.
func (token Token) Has(tags ...vocabulary.Tag) bool {
	return token.Role == Unassigned && token.HadTag(tags...)
}

// HadTag is like Has, but also holds after a stage has assigned the token.
func (token Token) HadTag(tags ...vocabulary.Tag) bool {
	return slices.ContainsFunc(token.phrases, func(phrase Phrase) bool { return slices.Contains(tags, phrase.Tag) })
}

// IsWord reports whether the token consists of letters.
func (token Token) IsWord() bool {
	return unicode.IsLetter(getFirstRune(token.Text))
}

// IsNumeric reports whether the token consists of digits, with or without separators.
func (token Token) IsNumeric() bool {
	return isDigit(getFirstRune(token.Text))
}

// IsNumber reports whether the token is a number in digits or in words.
func (token Token) IsNumber() bool {
	return token.IsNumeric() || token.Has(vocabulary.Cardinal)
}

// IsSymbol reports whether the token is a sign such as "$" or "-".
func (token Token) IsSymbol() bool {
	return strings.ContainsRune(symbols, getFirstRune(token.Text))
}

// IsUnknownWord reports whether the token is a word outside the vocabulary.
func (token Token) IsUnknownWord() bool {
	return token.IsWord() && len(token.phrases) == 0
}

// IsFunctionWord reports whether the token is an article, pronoun, preposition or conjunction.
func (token Token) IsFunctionWord() bool {
	return token.Has(vocabulary.Determiner, vocabulary.Pronoun, vocabulary.Preposition,
		vocabulary.Conjunction, vocabulary.Of, vocabulary.With, vocabulary.Recipient,
		vocabulary.Beneficiary, vocabulary.Topic)
}

// IsCourtesy reports whether the token is a greeting, a filler or another conversational word.
func (token Token) IsCourtesy() bool {
	return token.Has(vocabulary.Greeting, vocabulary.Thanks, vocabulary.Filler, vocabulary.Wish, vocabulary.PoliteRequest)
}

// IsCapitalized reports whether the token starts with a capital and is not all capitals.
func (token Token) IsCapitalized() bool {
	return unicode.IsUpper(getFirstRune(token.Source)) && token.Source != strings.ToUpper(token.Source)
}

// EndsClause reports whether punctuation or a line break follows the token.
func (token Token) EndsClause() bool {
	return strings.ContainsAny(token.Separator, ".,;:!?¿¡\n—") && !token.Has(vocabulary.Honorific)
}

// Capitalize returns text with its first letter in upper case.
func Capitalize(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	if !unicode.IsLower(first) {
		return text
	}
	return string(unicode.ToUpper(first)) + text[size:]
}

func getFirstRune(text string) rune {
	first, _ := utf8.DecodeRuneInString(text)
	return first
}

func isDigit(character rune) bool {
	return character >= '0' && character <= '9'
}
