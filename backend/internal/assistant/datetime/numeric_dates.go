package datetime

import (
	"regexp"
	"strconv"
	"strings"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

const (
	monthsPerYear  = 12
	currentCentury = 2000
)

var (
	yearFirstDatePattern = regexp.MustCompile(`^(\d{4})[./-](\d{1,2})[./-](\d{1,2})$`)
	yearLastDatePattern  = regexp.MustCompile(`^(\d{1,2})[./-](\d{1,2})(?:[./-](\d{4}|\d{2}))?$`)
)

// readNumericDate reads "3/4", "3-4-27", "12.05.2027" or "2027-03-04".
func readNumericDate(cursor *token.Cursor, isMonthFirst bool) fields {
	hasPrefix := isIntroduced(cursor) && cursor.PeekPrevious().Role == token.Unassigned
	text := readJoinedNumbers(cursor)
	if isBeforeUnit(cursor) {
		return nil
	}
	if parts := captureIntegers(yearFirstDatePattern, text); parts != nil {
		return fields{yearField: parts[0], monthField: parts[1], dayField: parts[2]}
	}

	parts := captureIntegers(yearLastDatePattern, text)
	// Without a prefix, "3-4" is a time range and "3.50" is a price.
	if parts == nil || len(parts) == 2 && !hasPrefix && !strings.Contains(text, "/") {
		return nil
	}
	day, month := parts[0], parts[1]
	if month > monthsPerYear || isMonthFirst && day <= monthsPerYear {
		day, month = month, day
	}
	stated := fields{monthField: month, dayField: day}
	if len(parts) == 3 {
		stated[yearField] = parts[2]
		if parts[2] < 100 {
			stated[yearField] += currentCentury
		}
	}
	return stated
}

// readJoinedNumbers returns the numbers at the cursor with the separators that join them.
func readJoinedNumbers(cursor *token.Cursor) string {
	start := cursor.Index
	for cursor.Peek().IsNumeric() && cursor.Peek().Role == token.Unassigned {
		cursor.Index++
		isJoined := cursor.Peek().Separator == "" && cursor.Sentence.At(cursor.Index+1).IsNumeric()
		if !isJoined || !cursor.Accept(vocabulary.DateSeparator) {
			break
		}
	}
	return cursor.Sentence.GetSource(token.Span{Start: start, End: cursor.Index})
}

// captureIntegers returns the groups that pattern captures in text, or nil when it does not match.
func captureIntegers(pattern *regexp.Regexp, text string) []int {
	groups := pattern.FindStringSubmatch(text)
	if groups == nil {
		return nil
	}
	var values []int
	for _, group := range groups[1:] {
		if value, err := strconv.Atoi(group); err == nil {
			values = append(values, value)
		}
	}
	return values
}
