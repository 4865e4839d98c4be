package catalog

import (
	"slices"
	"strings"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// nameGroup is the entries whose names differ only in words that the message lacks. For "call ana",
// Ana Robles and Ana Ruiz both have the pattern "ana ?", so they are aligned with the message once.
type nameGroup struct {
	entries []Entry
	// words identify the name, and connectors are the optional words between them.
	words      []string
	connectors []string
	// typedWords are the words of the message that resemble one of words.
	typedWords []string
}

// nameIndex holds the contacts or the products that one message could refer to.
type nameIndex struct {
	rules        matchRules
	groups       []*nameGroup
	entriesBySKU map[string][]Entry
	// exactWords are the words of the message that occur in some name.
	exactWords map[string]bool
}

// buildNameIndex visits every entry of the business, so its loop reuses the buffers.
func buildNameIndex(entries []Entry, message []token.Token, rules matchRules) nameIndex {
	analyzer := newFieldAnalyzer(message, rules)
	index := nameIndex{rules: rules, entriesBySKU: indexSKUs(entries, message), exactWords: analyzer.exactWords}
	groupsByPattern := map[string]*nameGroup{}
	var pattern []byte
	var typedWords []string
	for _, entry := range entries {
		if !analyzer.resemblesMessage(entry.Name) {
			continue
		}
		pattern, typedWords = pattern[:0], typedWords[:0]
		for text := range strings.SplitSeq(entry.Name, " ") {
			field := analyzer.getField(text)
			pattern, typedWords = append(pattern, field.pattern...), append(typedWords, field.typedWords...)
		}
		group, ok := groupsByPattern[string(pattern)]
		if !ok {
			group = buildNameGroup(string(pattern), typedWords)
			groupsByPattern[string(pattern)] = group
			index.groups = append(index.groups, group)
		}
		group.entries = append(group.entries, entry)
	}
	return index
}

func buildNameGroup(pattern string, typedWords []string) *nameGroup {
	group := &nameGroup{typedWords: slices.Clone(typedWords)}
	for word := range strings.FieldsSeq(pattern) {
		if isConnector(word) {
			group.connectors = append(group.connectors, word)
		} else {
			group.words = append(group.words, word)
		}
	}
	return group
}

// listCandidates returns the names that could begin at start. A name can begin with a number or a
// misspelled word, so the word that resembles it may be the next one: "7-day", "gren tea".
func (index nameIndex) listCandidates(sentence *token.Sentence, start int) []*nameGroup {
	next := start + 1
	if sentence.At(next).IsSymbol() || sentence.At(next).Has(vocabulary.NameConnector) {
		next++
	}
	firstWord, nextWord := sentence.At(start).Text, sentence.At(next).Text

	var candidates []*nameGroup
	for _, group := range index.groups {
		if slices.Contains(group.typedWords, firstWord) || slices.Contains(group.typedWords, nextWord) {
			candidates = append(candidates, group)
		}
	}
	return candidates
}

func isConnector(word string) bool {
	return token.Token{Text: word}.IsSymbol() || vocabulary.HasTag(word, vocabulary.NameConnector)
}
