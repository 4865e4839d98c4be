package token

import (
	"slices"
	"strings"

	"holadia/backend/internal/assistant/vocabulary"
)

// A shorter stem is too often that of a name: Fred, Aaron, José.
const minVerbStemLength = 4

var fixedExpressionTags = []vocabulary.Tag{vocabulary.Idiom, vocabulary.Greeting, vocabulary.Thanks, vocabulary.Correction}

// Tokenize splits text into tokens and tags them with the phrases of every language. A phrase that
// exists in two languages ("a", "once") takes the meaning of the language that text is written in.
// A word for which isName returns true is never treated as a typo of a keyword.
func Tokenize(text string, preferred *vocabulary.Language, isName func(word string) bool) *Sentence {
	tokens := slices.Collect(Scan(text))
	words := make([]string, len(tokens))
	for index, token := range tokens {
		words[index] = token.Text
		if token.IsPossessive && vocabulary.HasTag(token.Text+"s", vocabulary.PoliteRequest) { // let's
			words[index] += "s"
		}
	}
	languages := vocabulary.RankLanguages(slices.DeleteFunc(slices.Clone(words), isName), preferred)
	sentence := &Sentence{Tokens: tokens, Language: languages[0]}

	standardWords := slices.Clone(words)
	for index, word := range words {
		switch {
		case len(word) > 1 && !isName(word):
			standardWords[index] = standardizeWord(word, languages)
		case len(word) == 1 && !sentence.At(index+1).IsNumeric(): // The "d" of "D3" is not short for "de".
			standardWords[index] = standardizeWord(word, languages[:1])
		}
	}

	for start := 0; start < len(tokens); {
		start = sentence.addPhrases(start, findPhrases(start, words, standardWords, languages))
	}
	for index, token := range tokens {
		if token.IsUnknownWord() && !token.IsCapitalized() && !isName(token.Text) && !vocabulary.IsSurname(token.Text) {
			sentence.tagVerbForm(index)
		}
	}
	return sentence
}

// tagVerbForm tags the word at index if it has the ending of a verb.
func (sentence *Sentence) tagVerbForm(index int) {
	for ending, tag := range sentence.Language.VerbEndings {
		if stem, ok := strings.CutSuffix(sentence.Tokens[index].Source, ending); ok && len(stem) >= minVerbStemLength {
			span := Span{Start: index, End: index + 1}
			sentence.Tokens[index].phrases = []Phrase{{Meaning: vocabulary.Meaning{Tag: tag}, Span: span}}
		}
	}
}

// findPhrases returns the phrases that begin at index start, longest first.
func findPhrases(start int, words, standardWords []string, languages []*vocabulary.Language) []Phrase {
	maxEnd := min(start+vocabulary.MaxPhraseLength, len(words))
	if offset := slices.IndexFunc(standardWords[start:maxEnd], isOutsideVocabulary); offset >= 0 {
		maxEnd = start + offset
	}
	var phrases []Phrase
	for end := maxEnd; end > start; end-- {
		meanings := findMeanings(standardWords[start:end], languages)
		if meanings == nil {
			meanings = findMeanings(words[start:end], languages)
		}
		for _, meaning := range meanings {
			phrases = append(phrases, Phrase{Meaning: meaning, Span: Span{Start: start, End: end}})
		}
	}
	return phrases
}

func isOutsideVocabulary(word string) bool {
	return !slices.ContainsFunc(vocabulary.ListLanguages(), func(language *vocabulary.Language) bool { return language.HasWord(word) })
}

func findMeanings(words []string, languages []*vocabulary.Language) []vocabulary.Meaning {
	phrase := strings.Join(words, " ")
	for _, language := range languages {
		if meanings := language.GetMeanings(phrase); meanings != nil {
			return meanings
		}
	}
	return nil
}

// addPhrases attaches phrases to their tokens and returns the index at which tagging continues.
// A fixed expression hides the phrases inside it, so that "good morning" states no time.
func (sentence *Sentence) addPhrases(start int, phrases []Phrase) int {
	next := start + 1
	if index := slices.IndexFunc(phrases, isFixedExpression); index >= 0 {
		next = phrases[index].End
		phrases = slices.DeleteFunc(phrases, func(phrase Phrase) bool { return phrase.End < next })
	}
	for _, phrase := range phrases {
		for index := phrase.Start; index < phrase.End; index++ {
			sentence.Tokens[index].phrases = append(sentence.Tokens[index].phrases, phrase)
		}
	}
	return next
}

func isFixedExpression(phrase Phrase) bool {
	return slices.Contains(fixedExpressionTags, phrase.Tag)
}
