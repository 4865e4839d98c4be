package token_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/token"
)

func scanTexts(text string) string {
	var texts []string
	for current := range token.Scan(text) {
		texts = append(texts, current.Text)
	}
	return strings.Join(texts, " ")
}

func TestScanFoldsCaseAndAccents(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"MAÑANA Inés": "manana ines",
		"Ine\u0301s":  "ines",
	} {
		assert.Equal(t, expected, scanTexts(text), text)
	}
}

func TestScanSeparatesLettersFromDigits(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"B12":    "b 12",
		"x3":     "x 3",
		"10am":   "10 am",
		"GT-201": "gt - 201",
	} {
		assert.Equal(t, expected, scanTexts(text), text)
	}
}

func TestScanKeepsSeparatorsInsideANumber(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"$1,250.50.": "$ 1,250.50",
		"10:30, 2":   "10:30 2",
	} {
		assert.Equal(t, expected, scanTexts(text), text)
	}
}

func TestScanDropsApostrophesAndPossessives(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"O'Brien's": "obrien",
		"don’t":     "dont",
	} {
		assert.Equal(t, expected, scanTexts(text), text)
	}
}

func TestScanDropsThePluralOfANumber(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"omega 3s": "omega 3",
		"1st":      "1 st",
	} {
		assert.Equal(t, expected, scanTexts(text), text)
	}
}

func TestScanSkipsPunctuationAndEmoji(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"¡Hola! 🎉 ¿qué tal?": "hola que tal",
		"?!":                 "",
	} {
		assert.Equal(t, expected, scanTexts(text), text)
	}
}
