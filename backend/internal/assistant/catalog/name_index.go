package catalog

import (
	"strings"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

const minCompoundPartLength = 3

// name is an entry's name, split into the words that identify it and the optional ones between.
type name struct {
	entry      Entry
	words      []string
	connectors []string
}

// nameIndex holds the contacts or the products that one message could refer to.
type nameIndex struct {
	rules        matchRules
	names        []name
	entriesBySKU map[string][]Entry
	// exactWords are the words of the message that occur in some name.
	exactWords map[string]bool
}

// buildNameIndex visits every entry of the business, so it compares each distinct word only once.
func buildNameIndex(entries []Entry, message []token.Token, rules matchRules) nameIndex {
	index := nameIndex{rules: rules, entriesBySKU: indexSKUs(entries, message), exactWords: map[string]bool{}}
	relevanceByField := map[string]bool{}
	for _, entry := range entries {
		isEntryRelevant := false
		for field := range strings.FieldsSeq(entry.Name) {
			isRelevant, isCached := relevanceByField[field]
			if !isCached {
				isRelevant = index.compareField(field, message)
				relevanceByField[field] = isRelevant
			}
			isEntryRelevant = isEntryRelevant || isRelevant
		}
		if isEntryRelevant {
			index.names = append(index.names, splitName(entry))
		}
	}
	return index
}

// compareField records the words of message that occur in field, a space-delimited part of a name,
// and reports whether any word of message resembles it.
func (index nameIndex) compareField(field string, message []token.Token) bool {
	isRelevant := false
	for word := range token.Scan(field) {
		if !word.IsWord() || isConnector(word) {
			continue
		}
		for _, typed := range message {
			similarity := index.rules.compareWords(typed.Text, word.Text)
			if similarity == identical {
				index.exactWords[typed.Text] = true
			}
			isRelevant = isRelevant || similarity >= probableTypo ||
				startsCompound(typed.Text, word.Text) || startsCompound(word.Text, typed.Text)
		}
	}
	return isRelevant
}

// startsCompound reports whether compound could be part joined to another word: "lip", "lipstick".
func startsCompound(part, compound string) bool {
	return len(part) >= minCompoundPartLength && len(compound)-len(part) >= minCompoundPartLength &&
		strings.HasPrefix(compound, part)
}

func splitName(entry Entry) name {
	result := name{entry: entry}
	for word := range token.Scan(entry.Name) {
		if isConnector(word) {
			result.connectors = append(result.connectors, word.Text)
		} else {
			result.words = append(result.words, word.Text)
		}
	}
	return result
}

func isConnector(word token.Token) bool {
	return word.IsSymbol() || vocabulary.HasTag(word.Text, vocabulary.NameConnector)
}
