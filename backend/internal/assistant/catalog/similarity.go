package catalog

import (
	"strings"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// similarity grades how well a typed word matches a word of a name.
type similarity int

const (
	different similarity = iota
	// possibleTypo counts only next to another word of the same name: "green tae".
	possibleTypo
	probableTypo
	identical
)

const (
	minTypoLength         = 3
	minProductTypoLength  = 4
	minContactTypoLength  = 5
	masculineFinalLetters = "lnrs"
)

// matchRules are the differences between matching contacts and matching products.
type matchRules struct {
	compareWords func(typed, word string) similarity
	// minDecisiveWordCount is how many words a complete name needs to beat longer names that
	// contain it. "Aloe" beats "Aloe Gel", but "Ana" does not beat "Ana Robles".
	minDecisiveWordCount int
}

var (
	contactRules = matchRules{compareWords: compareContactWords, minDecisiveWordCount: 2}
	productRules = matchRules{compareWords: compareProductWords, minDecisiveWordCount: 1}

	homophoneReplacer = strings.NewReplacer(
		"v", "b", "z", "s", "y", "i", "k", "c", "h", "",
		"bb", "b", "gg", "g", "ll", "l", "mm", "m", "nn", "n", "ss", "s", "tt", "t",
	)
)

func compareContactWords(typed, word string) similarity {
	switch {
	case typed == word:
		return identical
	case min(len(typed), len(word)) < minTypoLength || !isMisspelling(typed, word):
		return different
	case isFeminineForm(typed, word) || isFeminineForm(word, typed):
		return different
	case max(len(typed), len(word)) >= minContactTypoLength, typed == word+"s", hasSameLetters(typed, word),
		homophoneReplacer.Replace(typed) == homophoneReplacer.Replace(word):
		return probableTypo
	default:
		return possibleTypo
	}
}

func isMisspelling(typed, word string) bool {
	return token.IsOneEditApart(typed, word) || isDigraphVariant(typed, word)
}

// isFeminineForm reports whether the names belong to two people: Maria and Mario, Luisa and Luis.
func isFeminineForm(feminine, masculine string) bool {
	stem, ok := strings.CutSuffix(feminine, "a")
	return ok && (masculine == stem+"o" || masculine == stem && strings.ContainsAny(stem[len(stem)-1:], masculineFinalLetters))
}

// hasSameLetters reports whether the words differ only in the order or the doubling of letters.
func hasSameLetters(a, b string) bool {
	return !strings.ContainsFunc(a+b, func(letter rune) bool {
		return !strings.ContainsRune(a, letter) || !strings.ContainsRune(b, letter)
	})
}

func compareProductWords(typed, word string) similarity {
	if typed == word || isInflection(typed, word) || isInflection(word, typed) {
		return identical
	}
	typedSingular, wordSingular := strings.TrimSuffix(typed, "s"), strings.TrimSuffix(word, "s")
	isTypo := isMisspelling(typed, word) || isMisspelling(typedSingular, wordSingular) ||
		isMisspelling(strings.TrimSuffix(typed, "es"), word)
	switch {
	case !isTypo || min(len(typed), len(word)) < minTypoLength:
		return different
	case max(len(typedSingular), len(wordSingular)) >= minProductTypoLength:
		return probableTypo
	default:
		return possibleTypo
	}
}

// isInflection reports whether inflected is a plural or a diminutive of base: "gummies", "cremita".
func isInflection(inflected, base string) bool {
	if len(base) < 2 || len(inflected) <= len(base) || inflected[:2] != base[:2] {
		return false
	}
	for _, language := range vocabulary.ListLanguages() {
		for _, ending := range language.Inflections {
			if stem, ok := strings.CutSuffix(base, ending.Base); ok && inflected == stem+ending.Inflected {
				return true
			}
		}
	}
	return false
}
