package catalog

import (
	"slices"
	"strings"

	"holadia/backend/internal/assistant/token"
)

const (
	minCompoundPartLength = 3
	// wildcardPattern replaces a word of a name that no token of the message can pair with.
	wildcardPattern = "? "
)

// nameField is a space-delimited part of a name: "María", "Ruiz-Alcalá".
type nameField struct {
	// pattern is the folded words, each followed by a space.
	pattern string
	// typedWords are the words of the message that resemble one in the field.
	typedWords []string
}

// unrelatedField is shared, because nearly every field of a large business is unrelated to the message.
var unrelatedField = &nameField{pattern: wildcardPattern}

// fieldAnalyzer compares each distinct field with one message, once.
type fieldAnalyzer struct {
	rules          matchRules
	messageWords   []string
	prefixFilter   *token.PrefixFilter
	compactMessage string
	fieldsByText   map[string]*nameField
	exactWords     map[string]bool
}

func newFieldAnalyzer(message []token.Token, rules matchRules) *fieldAnalyzer {
	messageWords := listDistinctWords(message)
	spellings := slices.Concat(messageWords, listInitialVariants(messageWords))
	return &fieldAnalyzer{
		rules:          rules,
		messageWords:   messageWords,
		prefixFilter:   token.NewPrefixFilter(strings.Join(spellings, " ")),
		compactMessage: joinTokens(message),
		fieldsByText:   map[string]*nameField{},
		exactWords:     map[string]bool{},
	}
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

// resemblesMessage reports whether some word of name is similar to one of the message.
func (analyzer *fieldAnalyzer) resemblesMessage(name string) bool {
	for text := range strings.SplitSeq(name, " ") {
		if analyzer.prefixFilter.MayMatch(text) && len(analyzer.getField(text).typedWords) > 0 {
			return true
		}
	}
	return false
}

func (analyzer *fieldAnalyzer) getField(text string) *nameField {
	field, ok := analyzer.fieldsByText[text]
	if !ok {
		field = analyzer.analyzeField(text)
		analyzer.fieldsByText[text] = field
	}
	return field
}

func (analyzer *fieldAnalyzer) analyzeField(text string) *nameField {
	var pattern []byte
	var typedWords []string
	for word := range token.Scan(text) {
		similarWords, best := analyzer.compareWithMessage(word.Text)
		typedWords = append(typedWords, similarWords...)
		if best > different || analyzer.mayContinueName(word) {
			pattern = append(pattern, word.Text+" "...)
		} else {
			pattern = append(pattern, wildcardPattern...)
		}
	}
	if string(pattern) == wildcardPattern {
		return unrelatedField
	}
	return &nameField{pattern: string(pattern), typedWords: typedWords}
}

// compareWithMessage returns the words of the message that can select a name with word, and the best
// similarity of any. It records the exact matches.
func (analyzer *fieldAnalyzer) compareWithMessage(word string) (similarWords []string, best similarity) {
	for _, typed := range analyzer.messageWords {
		if !hasSimilarStart(typed, word) && !startsWithSameSound(typed, word) && !startsWithSameSound(word, typed) {
			continue
		}
		current := analyzer.rules.compareWords(typed, word)
		best = max(best, current)
		if current == identical {
			analyzer.exactWords[typed] = true
		}
		if current >= probableTypo || startsCompound(typed, word) || startsCompound(word, typed) {
			similarWords = append(similarWords, typed)
		}
	}
	return similarWords, best
}

// mayContinueName reports whether word can be part of a match without resembling a typed word: a
// number, a connector, or the "gloss" of "lipgloss".
func (analyzer *fieldAnalyzer) mayContinueName(word token.Token) bool {
	prefix := word.Text[:min(len(word.Text), minCompoundPartLength)]
	return !word.IsWord() || strings.Contains(analyzer.compactMessage, prefix) || isConnector(word.Text)
}

// hasSimilarStart is a fast precondition: a one-letter typo, an ending or a joined word leaves
// one of the first two letters among the first two.
func hasSimilarStart(a, b string) bool {
	return a[0] == b[0] || len(a) > 1 && len(b) > 1 && (a[1] == b[1] || a[0] == b[1] || a[1] == b[0])
}

// startsCompound reports whether compound could be part joined to another word: "lip", "lipstick".
func startsCompound(part, compound string) bool {
	return len(part) >= minCompoundPartLength && len(compound)-len(part) >= minCompoundPartLength &&
		strings.HasPrefix(compound, part)
}
