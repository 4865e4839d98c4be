package token

import (
	"iter"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	symbols          = "$€£@/-–&+%×*=°"
	apostrophes      = "'’‘´`"
	numberSeparators = ".,:"
)

// numberPluralPattern matches the ending of "omega 3s".
var numberPluralPattern = regexp.MustCompile(`^['’]?s\b`)

// Scan yields the tokens of text. Letters and digits never share a token, so "B12", "b-12" and
// "b 12" have the same words. A number keeps its inner separators: "1,250.50", "10:30".
func Scan(text string) iter.Seq[Token] {
	return func(yield func(Token) bool) {
		remaining := text[measureSeparator(text):]
		for remaining != "" {
			sourceEnd := measureToken(remaining)
			separatorEnd := sourceEnd + measureSeparator(remaining[sourceEnd:])
			if !yield(buildToken(remaining[:sourceEnd], remaining[sourceEnd:separatorEnd])) {
				return
			}
			remaining = remaining[separatorEnd:]
		}
	}
}

func buildToken(source, separator string) Token {
	stem := TrimPossessive(source)
	token := Token{Text: foldText(stem), Source: source, Separator: separator, IsPossessive: stem != source}
	if token.IsNumeric() {
		token.Text = strings.TrimSuffix(token.Text, "s")
	}
	return token
}

// TrimPossessive returns text without a final "'s".
func TrimPossessive(text string) string {
	if !strings.HasSuffix(text, "s") && !strings.HasSuffix(text, "S") {
		return text
	}
	stem := text[:len(text)-1]
	if last, size := utf8.DecodeLastRuneInString(stem); isApostrophe(last) {
		return stem[:len(stem)-size]
	}
	return text
}

// measureSeparator returns the number of bytes before the first token of text.
func measureSeparator(text string) int {
	for offset, character := range text {
		if unicode.IsLetter(character) || isDigit(character) || strings.ContainsRune(symbols, character) {
			return offset
		}
	}
	return len(text)
}

// measureToken returns the number of bytes in the token that starts text.
func measureToken(text string) int {
	first, size := utf8.DecodeRuneInString(text)
	switch {
	case isDigit(first):
		length := measureRun(text, isDigit, numberSeparators)
		return length + len(numberPluralPattern.FindString(text[length:]))
	case unicode.IsLetter(first):
		return measureRun(text, isLetterOrAccent, apostrophes)
	default:
		return size
	}
}

// measureRun returns the byte length of the leading members of text, including any of joiners
// that stands between two members.
func measureRun(text string, isMember func(rune) bool, joiners string) int {
	for offset, character := range text {
		if isMember(character) {
			continue
		}
		isJoiner := strings.ContainsRune(joiners, character)
		if !isJoiner || !isMember(getFirstRune(text[offset+utf8.RuneLen(character):])) {
			return offset
		}
	}
	return len(text)
}

func isLetterOrAccent(character rune) bool {
	return unicode.IsLetter(character) || isAccent(character)
}

func isAccent(character rune) bool {
	return character > unicode.MaxLatin1 && unicode.Is(unicode.Mn, character)
}

func isApostrophe(character rune) bool {
	return strings.ContainsRune(apostrophes, character)
}
