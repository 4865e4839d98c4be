package vocabulary

import (
	"maps"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestExpandPatternCombinesAlternatives(t *testing.T) {
	t.Parallel()
	phrases := expandPattern("pick|picked up")

	assert.Equal(t, [][]string{{"pick", "up"}, {"picked", "up"}}, phrases)
}

// A phrase with a capital, an accent or an apostrophe could never match a token.
func TestEveryPhraseIsWrittenLikeTokens(t *testing.T) {
	t.Parallel()
	wordPattern := regexp.MustCompile(`^([a-zº]+|[\d:]+|[$€£@/&+%×*=°-])$`)
	for _, language := range ListLanguages() {
		for word := range language.words {
			assert.Regexp(t, wordPattern, word)
		}
	}
}

func TestEveryPhraseHasBetweenOneAndMaxPhraseLengthWords(t *testing.T) {
	t.Parallel()
	for _, language := range ListLanguages() {
		for phrase := range language.meanings {
			assert.NotEmpty(t, phrase)
			assert.LessOrEqual(t, len(strings.Fields(phrase)), MaxPhraseLength, phrase)
		}
	}
}

func TestEveryCorrectionLeadsToAKnownWord(t *testing.T) {
	t.Parallel()
	for _, language := range ListLanguages() {
		for _, word := range slices.AppendSeq(slices.Clone(language.Keywords), maps.Values(language.Abbreviations)) {
			assert.True(t, language.HasWord(word), word)
		}
	}
}

func TestRankLanguagesPrefersTheLanguageOfTheWords(t *testing.T) {
	t.Parallel()
	languages := RankLanguages([]string{"cita", "con", "ana"}, English)

	assert.Same(t, Spanish, languages[0])
}

func TestRankLanguagesBreaksATieWithThePreferredLanguage(t *testing.T) {
	t.Parallel()
	languages := RankLanguages([]string{"ana"}, Spanish)

	assert.Same(t, Spanish, languages[0])
}
