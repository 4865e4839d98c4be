package catalog

import (
	"slices"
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
	// typedWords are the words of the message that resemble one of words.
	typedWords []string
}

// nameField is a space-delimited part of a name. Many names share one: "María", "Ruiz-Alcalá".
type nameField struct {
	words      []string
	typedWords []string
}

// nameIndex holds the contacts or the products that one message could refer to.
type nameIndex struct {
	rules        matchRules
	names        []*name
	entriesBySKU map[string][]Entry
	// exactWords are the words of the message that occur in some name.
	exactWords map[string]bool
}

// buildNameIndex visits every entry of the business, so it compares each distinct field only once.
func buildNameIndex(entries []Entry, message []token.Token, rules matchRules) nameIndex {
	index := nameIndex{rules: rules, entriesBySKU: indexSKUs(entries, message), exactWords: map[string]bool{}}
	messageWords := listDistinctWords(message)
	fieldsByText := make(map[string]*nameField, len(entries)/2)
	var fields []*nameField
	for _, entry := range entries {
		fields = fields[:0]
		for text := range strings.SplitSeq(entry.Name, " ") {
			field, isCached := fieldsByText[text]
			if !isCached {
				field = index.analyzeField(text, messageWords)
				fieldsByText[text] = field
			}
			fields = append(fields, field)
		}
		if slices.ContainsFunc(fields, func(field *nameField) bool { return field.typedWords != nil }) {
			index.names = append(index.names, buildName(entry, fields))
		}
	}
	return index
}

func buildName(entry Entry, fields []*nameField) *name {
	result := &name{entry: entry, words: make([]string, 0, len(fields))}
	for _, field := range fields {
		result.typedWords = append(result.typedWords, field.typedWords...)
		for _, word := range field.words {
			if isConnector(word) {
				result.connectors = append(result.connectors, word)
			} else {
				result.words = append(result.words, word)
			}
		}
	}
	return result
}

// listCandidates returns the names that could begin at start. A name can begin with a number or a
// garbled word, so the word that resembles it may come a little later: "7-day", "gren tea".
func (index nameIndex) listCandidates(sentence *token.Sentence, start int) []*name {
	next := start + 1
	if sentence.At(next).IsSymbol() || sentence.At(next).Has(vocabulary.NameConnector) {
		next++
	}
	firstWord, nextWord := sentence.At(start).Text, sentence.At(next).Text

	var candidates []*name
	for _, name := range index.names {
		if slices.Contains(name.typedWords, firstWord) || slices.Contains(name.typedWords, nextWord) {
			candidates = append(candidates, name)
		}
	}
	return candidates
}

func listDistinctWords(message []token.Token) []string {
	var words []string
	for _, typed := range message {
		if typed.IsWord() && !isConnector(typed.Text) && !slices.Contains(words, typed.Text) {
			words = append(words, typed.Text)
		}
	}
	return words
}

// analyzeField compares the words of text with messageWords, and records the exact matches.
func (index nameIndex) analyzeField(text string, messageWords []string) *nameField {
	field := &nameField{}
	for word := range token.Scan(text) {
		field.words = append(field.words, word.Text)
		for _, typed := range messageWords {
			if !hasSimilarStart(typed, word.Text) {
				continue
			}
			similarity := index.rules.compareWords(typed, word.Text)
			if similarity == identical {
				index.exactWords[typed] = true
			}
			if similarity >= probableTypo || startsCompound(typed, word.Text) || startsCompound(word.Text, typed) {
				field.typedWords = append(field.typedWords, typed)
			}
		}
	}
	return field
}

// hasSimilarStart is a fast precondition of every similarity: a typo, an ending or a joined word leaves
// one of the first two letters among the first two.
func hasSimilarStart(a, b string) bool {
	return a[0] == b[0] || len(a) > 1 && len(b) > 1 && (a[1] == b[1] || a[0] == b[1] || a[1] == b[0])
}

// startsCompound reports whether compound could be part joined to another word: "lip", "lipstick".
func startsCompound(part, compound string) bool {
	return len(part) >= minCompoundPartLength && len(compound)-len(part) >= minCompoundPartLength &&
		strings.HasPrefix(compound, part)
}

func isConnector(word string) bool {
	return token.Token{Text: word}.IsSymbol() || vocabulary.HasTag(word, vocabulary.NameConnector)
}
