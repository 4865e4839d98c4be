package token_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

func tokenize(text string, names ...string) *token.Sentence {
	return token.Tokenize(text, vocabulary.English, func(word string) bool { return slices.Contains(names, word) })
}

func TestTokenizeTagsEveryWordOfAPhrase(t *testing.T) {
	t.Parallel()
	sentence := tokenize("picked up")

	assert.True(t, sentence.At(1).Has(vocabulary.TransferVerb))
}

func TestTokenizeReadsASharedWordInTheLanguageOfTheSentence(t *testing.T) {
	t.Parallel()
	assert.True(t, tokenize("once cajas de jabón").At(0).IsNumber())
	assert.False(t, tokenize("once she pays").At(0).IsNumber())
}

func TestTokenizeExpandsAnAbbreviation(t *testing.T) {
	t.Parallel()
	assert.True(t, tokenize("tmrw").At(0).Has(vocabulary.RelativeDay))
}

func TestTokenizeDoesNotReadAWordAsAnAbbreviationOfTheOtherLanguage(t *testing.T) {
	t.Parallel()
	for text, abbreviationTag := range map[string]vocabulary.Tag{
		"ella se tomó uno":       vocabulary.RelativeDay,
		"bought her boy a shake": vocabulary.Future,
	} {
		assert.False(t, tokenize(text).Contains(abbreviationTag), text)
	}
}

func TestTokenizeCorrectsATypoInAKeyword(t *testing.T) {
	t.Parallel()
	assert.True(t, tokenize("bendi").At(0).Has(vocabulary.SellVerb))
}

func TestTokenizeDoesNotCorrectAName(t *testing.T) {
	t.Parallel()
	assert.True(t, tokenize("wendi", "wendi").At(0).IsUnknownWord())
}

func TestTokenizeHidesTheWordsInsideAFixedExpression(t *testing.T) {
	t.Parallel()
	assert.False(t, tokenize("sold out").Contains(vocabulary.SellVerb))
}

func TestTokenizeTagsAnUnlistedVerbByItsEnding(t *testing.T) {
	t.Parallel()
	assert.True(t, tokenize("ella renunció").At(1).Has(vocabulary.PastForm))
}

func TestGetClauseStopsAtPunctuationAndConjunctions(t *testing.T) {
	t.Parallel()
	sentence := tokenize("no luck, she called but left")

	assert.Equal(t, "she called but", sentence.GetSource(sentence.GetClause(3)))
}

func TestIsOneEditApartAcceptsExactlyOneEdit(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]bool{
		"shke":   true,
		"shakee": true,
		"shike":  true,
		"shkae":  true,
		"shake":  false,
		"snack":  false,
		"":       false,
	} {
		assert.Equal(t, expected, token.IsOneEditApart(text, "shake"), text)
	}
}
