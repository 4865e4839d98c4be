package token_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/token"
)

func TestPrefixFilterAcceptsEverySimilarWord(t *testing.T) {
	t.Parallel()
	for message, name := range map[string]string{
		"call ines": "Inés Peña",
		"alcala":    "Gabriela Ruiz-Alcalá",
		"obrien":    "Tom O'Brien",
		"karmen":    "Carmen",
		"acrmen":    "Carmen",
		"crmen":     "Carmen",
		"xcarmen":   "Carmen",
		"2 tes":     "Té",
		"lip":       "Lipstick",
		"ольга":     "Ольга",
	} {
		assert.True(t, token.NewPrefixFilter(message).MayMatch(name), message)
	}
}

func TestPrefixFilterRejectsAnUnrelatedName(t *testing.T) {
	t.Parallel()
	assert.False(t, token.NewPrefixFilter("call ines").MayMatch("Greg Tanaka"))
}
