package token_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

func tokenizeText(text string, names ...string) *token.Sentence {
	return token.Tokenize(text, vocabulary.English, func(word string) bool { return slices.Contains(names, word) })
}

func TestTokenizeTagsEveryWordOfAPhrase(t *testing.T) {
	t.Parallel()
	sentence := tokenizeText("picked up")

	assert.True(t, sentence.At(1).Has(vocabulary.TransferVerb))
}

func TestTokenizeReadsASharedWordInTheLanguageOfTheSentence(t *testing.T) {
	t.Parallel()
	assert.True(t, tokenizeText("once cajas de jabón").At(0).IsNumber())
	assert.False(t, tokenizeText("once she pays").At(0).IsNumber())
}

func TestTokenizeExpandsAnAbbreviation(t *testing.T) {
	t.Parallel()
	assert.True(t, tokenizeText("tmrw").At(0).Has(vocabulary.RelativeDay))
}

func TestTokenizeDoesNotReadAWordAsAnAbbreviationOfTheOtherLanguage(t *testing.T) {
	t.Parallel()
	for text, abbreviationTag := range map[string]vocabulary.Tag{
		"ella se tomó uno":       vocabulary.RelativeDay,
		"bought her boy a shake": vocabulary.Future,
	} {
		assert.False(t, tokenizeText(text).Contains(abbreviationTag), text)
	}
}

func TestTokenizeCorrectsATypoInAKeyword(t *testing.T) {
	t.Parallel()
	assert.True(t, tokenizeText("bendi").At(0).Has(vocabulary.SellVerb))
}

func TestTokenizeDoesNotCorrectAName(t *testing.T) {
	t.Parallel()
	assert.True(t, tokenizeText("wendi", "wendi").At(0).IsUnknownWord())
}

func TestTokenizeHidesTheWordsInsideAFixedExpression(t *testing.T) {
	t.Parallel()
	assert.False(t, tokenizeText("sold out").Contains(vocabulary.SellVerb))
}

func TestTokenizeTagsAnUnlistedVerbByItsEnding(t *testing.T) {
	t.Parallel()
	assert.True(t, tokenizeText("ella renunció").At(1).Has(vocabulary.PastForm))
}

func TestGetClauseStopsAtPunctuationAndConjunctions(t *testing.T) {
	t.Parallel()
	sentence := tokenizeText("no luck, she called but left")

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
