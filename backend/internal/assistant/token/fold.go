package token

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// droppedRune makes strings.Map omit a character.
const droppedRune = -1

// foldedLatin1 caches foldRune, because every request folds the names of a whole business.
var foldedLatin1 = func() (table [unicode.MaxLatin1 + 1]rune) {
	for character := range rune(len(table)) {
		table[character] = foldRune(character)
	}
	return table
}()

// foldText returns text in lower case, without accents or apostrophes.
func foldText(text string) string {
	return strings.Map(getFoldedRune, text)
}

// CompactText returns only the letters and digits of text, in lower case and without accents.
func CompactText(text string) string {
	return strings.Map(func(character rune) rune {
		if !unicode.IsLetter(character) && !isDigit(character) {
			return droppedRune
		}
		return getFoldedRune(character)
	}, text)
}

func getFoldedRune(character rune) rune {
	if character <= unicode.MaxLatin1 {
		return foldedLatin1[character]
	}
	return foldRune(character)
}

func foldRune(character rune) rune {
	switch {
	case isAccent(character) || isApostrophe(character):
		return droppedRune
	case character == '–':
		return '-'
	case unicode.Is(unicode.Latin, character):
		return unicode.ToLower(getFirstRune(norm.NFD.String(string(character))))
	default:
		return unicode.ToLower(character)
	}
}
