// Package vocabulary holds the words of each supported language as data.
//
// A table lists comma-separated phrases in lower case, without accents or apostrophes. A vertical
// bar separates the alternatives for one word: "pick|picked up" is two phrases.
package vocabulary

import (
	"slices"
	"strings"
)

// MaxPhraseLength is the word count of the longest phrase in any table.
const MaxPhraseLength = 8

// Meaning is one reading of a phrase. Value is 0 for tags that carry no value.
type Meaning struct {
	Tag   Tag
	Value int
}

// Inflection replaces the ending Base of a word with Inflected: "y" with "ies".
type Inflection struct {
	Base, Inflected string
}

// Language is the indexed vocabulary of one language.
type Language struct {
	// Abbreviations maps chat shorthand and frequent misspellings to the standard word.
	Abbreviations map[string]string
	// Keywords are the words that are recognized despite a one-letter typo.
	Keywords []string
	// Inflections are the endings of plurals and diminutives.
	Inflections []Inflection
	// VerbEndings tag a word that no table lists by how it ends, accents included.
	VerbEndings map[string]Tag
	// InfinitiveEndings tell a verb from a noun. English has none.
	InfinitiveEndings []string
	// TaskOpenings maps the first words of a task, as they follow a command, to their standalone form.
	TaskOpenings map[string]string

	meanings map[string][]Meaning
	words    map[string]bool
}

type (
	phraseTable map[Tag]string
	valueTable  map[Tag]map[int]string
)

// GetMeanings returns every reading of phrase, whose words are separated by single spaces.
func (language *Language) GetMeanings(phrase string) []Meaning {
	return language.meanings[phrase]
}

// HasWord reports whether word occurs in any phrase of the language.
func (language *Language) HasWord(word string) bool {
	return language.words[word]
}

// IsInfinitive reports whether word has the ending of an infinitive.
func (language *Language) IsInfinitive(word string) bool {
	return slices.ContainsFunc(language.InfinitiveEndings, func(ending string) bool { return strings.HasSuffix(word, ending) })
}

// HasTag reports whether phrase has tag, which carries no value, in any language.
func HasTag(phrase string, tag Tag) bool {
	for _, language := range ListLanguages() {
		if slices.Contains(language.meanings[phrase], Meaning{Tag: tag}) {
			return true
		}
	}
	return false
}

// ListLanguages returns the supported languages.
func ListLanguages() []*Language {
	return []*Language{English, Spanish}
}

// RankLanguages orders the supported languages by how many of words each one knows.
// A tie goes to preferred.
func RankLanguages(words []string, preferred *Language) []*Language {
	others := slices.DeleteFunc(ListLanguages(), func(language *Language) bool { return language == preferred })
	languages := append([]*Language{preferred}, others...)
	wordCounts := map[*Language]int{}
	for _, language := range languages {
		for _, word := range words {
			isOnlyAName := slices.Equal(language.meanings[word], []Meaning{{Tag: Homonym}})
			if language.HasWord(word) && !isOnlyAName {
				wordCounts[language]++
			}
		}
	}
	slices.SortStableFunc(languages, func(a, b *Language) int { return wordCounts[b] - wordCounts[a] })
	return languages
}

func indexLanguage(language Language, phraseTables []phraseTable, valueTables []valueTable) *Language {
	language.meanings = map[string][]Meaning{}
	language.words = map[string]bool{}
	for _, table := range phraseTables {
		for tag, patterns := range table {
			language.addPatterns(patterns, Meaning{Tag: tag})
		}
	}
	for _, table := range valueTables {
		for tag, patternsByValue := range table {
			for value, patterns := range patternsByValue {
				language.addPatterns(patterns, Meaning{Tag: tag, Value: value})
			}
		}
	}
	return &language
}

func (language *Language) addPatterns(patterns string, meaning Meaning) {
	for pattern := range strings.SplitSeq(patterns, ",") {
		for _, words := range expandPattern(pattern) {
			phrase := strings.Join(words, " ")
			language.meanings[phrase] = append(language.meanings[phrase], meaning)
			for _, word := range words {
				language.words[word] = true
			}
		}
	}
}

// expandPattern returns the words of every phrase that the alternatives in pattern allow.
func expandPattern(pattern string) [][]string {
	phrases := [][]string{nil}
	for alternatives := range strings.FieldsSeq(pattern) {
		var extended [][]string
		for _, prefix := range phrases {
			for word := range strings.SplitSeq(alternatives, "|") {
				extended = append(extended, append(slices.Clone(prefix), word))
			}
		}
		phrases = extended
	}
	return phrases
}
