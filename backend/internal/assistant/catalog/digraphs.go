package catalog

import (
	"slices"
	"strings"

	"holadia/backend/internal/assistant/vocabulary"
)

// isDigraphVariant reports whether the words differ only in the spelling of one sound: "rayador"
// and "rallador", "sofia" and "sophia".
func isDigraphVariant(a, b string) bool {
	if len(a) > len(b) {
		a, b = b, a
	}
	if len(b)-len(a) != 1 {
		return false
	}
	for a != "" && a[0] == b[0] {
		a, b = a[1:], b[1:]
	}
	return startsWithSameSound(a, b) && a[1:] == b[2:]
}

// startsWithSameSound reports whether letterWord begins with the Letter of a digraph, and pairWord
// with its Pair.
func startsWithSameSound(letterWord, pairWord string) bool {
	if letterWord == "" || len(pairWord) < 2 {
		return false
	}
	return slices.ContainsFunc(vocabulary.Digraphs, func(digraph vocabulary.Digraph) bool {
		return letterWord[0] == digraph.Letter && pairWord[:2] == digraph.Pair
	})
}

// listInitialVariants returns the other spelling of each word that begins with the sound of a digraph.
func listInitialVariants(words []string) []string {
	var variants []string
	for _, word := range words {
		for _, digraph := range vocabulary.Digraphs {
			if rest, ok := strings.CutPrefix(word, digraph.Pair); ok {
				variants = append(variants, string(digraph.Letter)+rest)
			} else if rest, ok := strings.CutPrefix(word, string(digraph.Letter)); ok {
				variants = append(variants, digraph.Pair+rest)
			}
		}
	}
	return variants
}
