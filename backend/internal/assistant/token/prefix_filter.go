package token

import (
	"iter"
	"unicode"
)

// letterBucketCount gives each of a to z its own bucket. Other letters share them.
const letterBucketCount = 32

// wordPrefix is the buckets of the first three letters of a word, padded with 0.
type wordPrefix [3]rune

// PrefixFilter rejects most texts that share no similar word with a message, without tokenizing them.
// It holds ordered pairs of letters, because a typo, an ending or a joined word leaves two of a word's
// first three letters in order.
type PrefixFilter [letterBucketCount][letterBucketCount]bool

// NewPrefixFilter returns the filter for the words of message.
func NewPrefixFilter(message string) *PrefixFilter {
	filter := &PrefixFilter{}
	for prefix := range scanPrefixes(message) {
		filter[prefix[0]][prefix[1]] = true
		filter[prefix[0]][prefix[2]] = true
		filter[prefix[1]][prefix[2]] = true
	}
	return filter
}

// MayMatch returns false only when no word of text resembles a word of the message.
func (filter *PrefixFilter) MayMatch(text string) bool {
	for prefix := range scanPrefixes(text) {
		if filter[prefix[0]][prefix[1]] || filter[prefix[0]][prefix[2]] || filter[prefix[1]][prefix[2]] {
			return true
		}
	}
	return false
}

func scanPrefixes(text string) iter.Seq[wordPrefix] {
	return func(yield func(wordPrefix) bool) {
		prefix, letterCount := wordPrefix{}, 0
		for _, character := range text {
			switch folded := getFoldedRune(character); {
			case unicode.IsLetter(folded):
				if letterCount < len(prefix) {
					prefix[letterCount] = folded % letterBucketCount
				}
				letterCount++
			case folded != droppedRune && letterCount > 0:
				if !yield(prefix) {
					return
				}
				prefix, letterCount = wordPrefix{}, 0
			}
		}
		if letterCount > 0 {
			yield(prefix)
		}
	}
}
