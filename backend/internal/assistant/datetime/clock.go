package datetime

import (
	"regexp"
	"strings"

	"holadia/backend/internal/assistant/number"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

const (
	maxHour   = 23
	maxMinute = 59
	// spokenMinuteStep tells the minutes in "four thirty" from another number after an hour.
	spokenMinuteStep = 5
)

var (
	clockPattern = regexp.MustCompile(`^(\d{1,2})(?:[:.]?([0-5]\d)(?::[0-5]\d)?)?$`)
	phonePattern = regexp.MustCompile(`^(\d{3}-){1,2}\d{4}$`)
)

// readClock reads any form of a time of day, without its preposition.
func readClock(cursor *token.Cursor) fields {
	lookahead := *cursor
	if stated := readMinutesAndHour(&lookahead); stated != nil {
		*cursor = lookahead
		return stated
	}
	return readHourAndMinutes(cursor)
}

// readMinutesAndHour reads "half past four", "ten to 3" or "al cuarto para las 5".
func readMinutesAndHour(cursor *token.Cursor) fields {
	cursor.Accept(vocabulary.PeriodPrefix)
	isNumeric := cursor.Peek().IsNumeric()
	minutes, ok := readMinutes(cursor)
	isRange := isNumeric && minutes <= noon && cursor.PeekPrevious().IsNumeric() && // 10 to 11
		cursor.IsAt(vocabulary.RangeSeparator)
	if !ok || isRange {
		return nil
	}
	if cursor.Accept(vocabulary.MinutesTo) {
		minutes = -minutes
	} else if !cursor.Accept(vocabulary.MinutesPast) {
		return nil
	}
	stated := readHour(cursor)
	if stated == nil {
		stated = readNamedHour(cursor)
	}
	if stated == nil || stated.hasAny(minuteField) {
		return nil
	}
	stated[minuteField] = minutes
	readHourSuffixes(cursor, stated)
	return stated
}

// readHourAndMinutes reads "4", "16:30", "four thirty pm" or "cinco menos cuarto".
func readHourAndMinutes(cursor *token.Cursor) fields {
	hasColon := strings.Contains(cursor.Peek().Text, ":")
	stated := readHour(cursor)
	if stated == nil {
		return nil
	}
	if !stated.hasAny(minuteField) {
		stated[minuteField] = readTrailingMinutes(cursor)
	}
	if hasSuffix := readHourSuffixes(cursor, stated); !hasSuffix && !hasColon {
		stated[bareHourField] = 1
	}
	return stated
}

// readHour reads "four", "4", "4:30", "4.30" or "430".
func readHour(cursor *token.Cursor) fields {
	current := cursor.Peek()
	if hour, ok := cursor.ReadValue(vocabulary.Cardinal); ok && hour <= maxHour {
		return fields{hourField: hour}
	}
	parts := captureIntegers(clockPattern, current.Text)
	if parts == nil || parts[0] > maxHour || current.Role != token.Unassigned || isPhoneNumber(*cursor) {
		return nil
	}
	cursor.Index++
	stated := fields{hourField: parts[0]}
	if len(parts) > 1 {
		stated[minuteField] = parts[1]
	}
	if strings.HasPrefix(current.Text, "0") { // "07:00" is on the 24-hour clock.
		stated[meridiemField] = 0
	}
	return stated
}

// isPhoneNumber tells "555-1234" from the range "930-1030am".
func isPhoneNumber(lookahead token.Cursor) bool {
	return phonePattern.MatchString(readJoinedNumbers(&lookahead)) && !lookahead.IsAt(vocabulary.Meridiem)
}

// readTrailingMinutes reads what follows the hour in "four thirty", "4 y media" or "5 menos 10".
func readTrailingMinutes(cursor *token.Cursor) int {
	if cursor.PeekPrevious().EndsClause() {
		return 0
	}
	lookahead := *cursor
	sign := 1
	if lookahead.Accept(vocabulary.MinusMinutes) {
		sign = -1
	}
	lookahead.Accept(vocabulary.PlusMinutes)
	minutes, ok := readMinutes(&lookahead)
	if !ok || number.IsBeforeProduct(&lookahead) && lookahead.PeekPrevious().IsNumber() ||
		lookahead.IsAt(vocabulary.DateSeparator, vocabulary.Month, vocabulary.OrdinalSuffix) {
		return 0
	}
	*cursor = lookahead
	return sign * minutes
}

func readMinutes(cursor *token.Cursor) (int, bool) {
	if minutes, ok := cursor.ReadValue(vocabulary.MinuteWord); ok {
		return minutes, true
	}
	minutes, ok := number.ReadInteger(cursor, 1, maxMinute)
	minutesPerUnit, hasUnit := cursor.ReadValue(vocabulary.MinuteUnit)
	return minutes, ok && (minutesPerUnit == 1 || !hasUnit && minutes%spokenMinuteStep == 0)
}

// readHourSuffixes reads "o'clock", "hrs" and "pm" into stated, and reports whether there was any.
func readHourSuffixes(cursor *token.Cursor, stated fields) bool {
	start := cursor.Index
	cursor.Accept(vocabulary.HourSuffix)
	if meridiem, ok := cursor.ReadValue(vocabulary.Meridiem, vocabulary.NamedHour); ok {
		stated[meridiemField] = meridiem
	}
	cursor.Accept(vocabulary.HourSuffix)
	return cursor.Index > start
}
