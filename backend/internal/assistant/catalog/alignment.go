package catalog

import (
	"cmp"
	"slices"
	"strconv"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// minSizeDigitCount is the length from which a number is a size ("500") rather than a quantity.
const minSizeDigitCount = 3

var unitTags = []vocabulary.Tag{
	vocabulary.MeasureUnit, vocabulary.MinuteUnit, vocabulary.DayUnit, vocabulary.MonthUnit,
}

// alignment pairs consecutive tokens with the words of one name, in any order.
type alignment struct {
	name   *nameGroup
	rules  matchRules
	isName func(word string) bool

	span        token.Span
	wordIndexes []int
	typoCount   int
	// isDistinctive reports that some token is more than a number, a unit or a function word.
	isDistinctive bool
}

// alignTokens pairs as many tokens from start as possible, and reports whether they name the entry.
func (alignment *alignment) alignTokens(sentence *token.Sentence, start int) bool {
	cursor := token.Cursor{Sentence: sentence, Index: start}
	for !cursor.IsAtEnd() && cursor.Peek().Role == token.Unassigned {
		if alignment.pairWord(&cursor) || alignment.pairCompound(&cursor) {
			alignment.span = token.Span{Start: start, End: cursor.Index}
		} else if cursor.Index == start || !alignment.skipConnector(&cursor) {
			break
		}
		if cursor.PeekPrevious().EndsClause() {
			break
		}
	}
	return alignment.isDistinctive || alignment.span.Len() > 1 && alignment.isComplete()
}

// pairWord pairs the token at the cursor with the most similar unpaired word.
func (alignment *alignment) pairWord(cursor *token.Cursor) bool {
	bestIndex, best := 0, different
	for wordIndex, word := range alignment.name.words {
		similarity := alignment.compareToken(cursor, word)
		if similarity > best && alignment.canPair(cursor, wordIndex) {
			bestIndex, best = wordIndex, similarity
		}
	}
	if best == different {
		return false
	}
	if best != identical {
		alignment.typoCount++
	}
	alignment.isDistinctive = alignment.isDistinctive || best >= probableTypo && alignment.isDistinctiveToken(cursor)
	alignment.wordIndexes = append(alignment.wordIndexes, bestIndex)
	cursor.Index++
	return true
}

func (alignment *alignment) compareToken(cursor *token.Cursor, word string) similarity {
	typed := cursor.Peek()
	if number, ok := cursor.Sentence.GetPhrase(cursor.Index, vocabulary.Cardinal); ok && strconv.Itoa(number.Value) == word {
		return identical
	}
	similarity := alignment.rules.compareWords(typed.Text, word)
	if similarity == different || similarity == identical || typed.IsUnknownWord() && !alignment.isName(typed.Text) {
		return similarity
	}
	return different
}

// canPair keeps quantities and prepositions out of names. A number or a single letter counts only
// in its own position: "omega 3" is a name, and "3 omega" is a quantity and a name.
func (alignment *alignment) canPair(cursor *token.Cursor, wordIndex int) bool {
	if slices.Contains(alignment.wordIndexes, wordIndex) {
		return false
	}
	typed, next := cursor.Peek(), cursor.Sentence.At(cursor.Index+1)
	if len(typed.Text) > 1 && !typed.IsNumber() {
		return true
	}
	if len(alignment.wordIndexes) == 0 {
		return wordIndex == 0 || next.Has(unitTags...) || typed.IsWord() && !typed.IsNumber() && !typed.IsFunctionWord()
	}
	if alignment.startsRecipient(cursor) || alignment.startsDuration(cursor) {
		return false
	}
	followsPreviousWord := alignment.wordIndexes[len(alignment.wordIndexes)-1] == wordIndex-1
	return followsPreviousWord || next.Has(unitTags...) || len(typed.Text) >= minSizeDigitCount && typed.IsNumeric()
}

// startsRecipient reports whether the "a" at the cursor leads to a person. It does in "vitamina a Rosa",
// but not in "olla a presión".
func (alignment *alignment) startsRecipient(cursor *token.Cursor) bool {
	next := cursor.Sentence.At(cursor.Index + 1)
	mayBePerson := next.IsUnknownWord() || next.Has(vocabulary.Homonym)
	return cursor.Peek().Has(vocabulary.Recipient) && mayBePerson && !alignment.hasNameWord(next.Text)
}

// startsDuration reports whether a time unit that the name lacks follows the number at the cursor.
// The 10 of "a probiotic 10 days ago" is not part of Probiotic 10.
func (alignment *alignment) startsDuration(cursor *token.Cursor) bool {
	unit := cursor.Sentence.At(cursor.Index + 1)
	isTimeUnit := unit.Has(vocabulary.MinuteUnit, vocabulary.DayUnit, vocabulary.MonthUnit) &&
		!unit.Has(vocabulary.RelativeDay, vocabulary.DayNumberPrefix)
	return isTimeUnit && !alignment.hasNameWord(unit.Text)
}

func (alignment *alignment) hasNameWord(typed string) bool {
	return slices.ContainsFunc(alignment.name.words, func(word string) bool {
		return alignment.rules.compareWords(typed, word) == identical
	})
}

func (alignment *alignment) isDistinctiveToken(cursor *token.Cursor) bool {
	typed := cursor.Peek()
	if typed.IsNumber() {
		isCodeSuffix := len(alignment.wordIndexes) > 0 && cursor.PeekPrevious().IsWord() // B12
		return isCodeSuffix
	}
	return len(typed.Text) > 1 && !typed.IsFunctionWord() && !typed.Has(unitTags...)
}

// pairCompound pairs "lip stick" with "Lipstick", and "lipgloss" with "Lip Gloss".
func (alignment *alignment) pairCompound(cursor *token.Cursor) bool {
	typed, next := cursor.Peek(), cursor.Sentence.At(cursor.Index+1)
	words := alignment.name.words
	for wordIndex, word := range words {
		switch {
		case slices.Contains(alignment.wordIndexes, wordIndex):
			continue
		case next.Role == token.Unassigned && alignment.isCompound(typed.Text, next.Text, word):
			alignment.wordIndexes = append(alignment.wordIndexes, wordIndex)
			cursor.Index += 2
		case wordIndex+1 < len(words) && alignment.isCompound(word, words[wordIndex+1], typed.Text):
			alignment.wordIndexes = append(alignment.wordIndexes, wordIndex, wordIndex+1)
			cursor.Index++
		default:
			continue
		}
		alignment.isDistinctive = true
		return true
	}
	return false
}

func (alignment *alignment) isCompound(first, second, compound string) bool {
	return startsCompound(first, compound) && alignment.rules.compareWords(first+second, compound) == identical
}

// skipConnector advances past a token that may stand between two words of the name.
func (alignment *alignment) skipConnector(cursor *token.Cursor) bool {
	typed := cursor.Peek()
	isInName := slices.ContainsFunc(alignment.name.connectors, func(connector string) bool {
		return connector == typed.Text ||
			typed.Has(vocabulary.Conjunction) && vocabulary.HasTag(connector, vocabulary.Conjunction)
	})
	isHyphen := typed.Text == "-" && typed.Separator == ""
	if !isInName && !isHyphen && !typed.Has(vocabulary.Of, vocabulary.Packaging) {
		return false
	}
	cursor.Index++
	return true
}

func (alignment *alignment) isComplete() bool {
	return len(alignment.wordIndexes) == len(alignment.name.words)
}

// rankForm prefers a complete name, and then words typed in the name's own order.
func (alignment *alignment) rankForm() int {
	rank := 0
	if alignment.isComplete() && len(alignment.wordIndexes) >= alignment.rules.minDecisiveWordCount {
		rank += 2
	}
	if slices.IsSorted(alignment.wordIndexes) {
		rank++
	}
	return rank
}

// compareAlignments returns a positive number when a is the better match.
func compareAlignments(a, b alignment) int {
	return cmp.Or(
		a.span.Len()-b.span.Len(),
		b.typoCount-a.typoCount,
		a.rankForm()-b.rankForm(),
	)
}
