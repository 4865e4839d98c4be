package token

import "holadia/backend/internal/assistant/vocabulary"

const minCorrectableLength = 4

// standardizeWord expands an abbreviation or corrects a one-letter typo of a keyword.
func standardizeWord(word string, languages []*vocabulary.Language) string {
	for _, language := range languages {
		if expansion, ok := language.Abbreviations[word]; ok {
			return expansion
		}
		if language.HasWord(word) {
			return word
		}
	}
	if len(word) < minCorrectableLength {
		return word
	}
	for _, language := range languages {
		for _, keyword := range language.Keywords {
			if IsOneEditApart(word, keyword) {
				return keyword
			}
		}
	}
	return word
}

// IsOneEditApart reports whether one insertion, deletion, substitution or transposition of adjacent
// bytes turns a into b.
func IsOneEditApart(a, b string) bool {
	if len(a) > len(b) {
		a, b = b, a
	}
	if len(b)-len(a) > 1 || a == b {
		return false
	}
	for a != "" && a[0] == b[0] {
		a, b = a[1:], b[1:]
	}
	if len(a) < len(b) {
		return a == b[1:]
	}
	isTransposition := len(a) > 1 && a[0] == b[1] && a[1] == b[0] && a[2:] == b[2:]
	return isTransposition || a[1:] == b[1:]
}
