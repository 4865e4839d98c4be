package datetime

import (
	"math/big"

	"holadia/backend/internal/assistant/number"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

const (
	maxDurationCount = 1000
	// approximateDaysPerMonth converts the half in "a month and a half".
	approximateDaysPerMonth = 30
)

var fieldsByUnit = map[vocabulary.Tag]field{
	vocabulary.MinuteUnit: addedMinutesField,
	vocabulary.DayUnit:    addedDaysField,
	vocabulary.MonthUnit:  addedMonthsField,
}

// readOffset reads "in 2 hours", "hace 3 días", or the "a week from" of "a week from Friday".
func readOffset(cursor *token.Cursor) fields {
	followsPerson := cursor.PeekPrevious().IsContactWord || cursor.PeekPrevious().Role == token.PersonRole
	sign, hasPrefix := cursor.ReadValue(vocabulary.OffsetPrefix)
	cursor.Accept(vocabulary.Approximation)
	duration := fields{}
	if !addDuration(cursor, duration) {
		return nil
	}
	lookahead := *cursor
	lookahead.Accept(vocabulary.Conjunction)
	if addDuration(&lookahead, duration) {
		*cursor = lookahead
	}
	switch suffixSign, hasSuffix := readOffsetSuffix(cursor); {
	case hasSuffix:
		sign = suffixSign
	case !hasPrefix && followsPerson && cursor.IsAtEnd(): // call Ana 2 weeks
		sign = 1
	case !hasPrefix:
		return nil
	}
	for key := range duration {
		duration[key] *= sign
	}
	return duration
}

// addDuration adds "2 weeks", "half an hour" or "hora y media" to duration.
func addDuration(cursor *token.Cursor, duration fields) bool {
	count, hasCount := number.ReadCount(cursor)
	if !hasCount {
		count = big.NewRat(1, 1)
	}
	unit, ok := cursor.Sentence.GetPhrase(cursor.Index, vocabulary.MinuteUnit, vocabulary.DayUnit, vocabulary.MonthUnit)
	if !ok || count.Cmp(big.NewRat(maxDurationCount, 1)) > 0 {
		return false
	}
	cursor.Index = unit.End
	if cursor.Accept(vocabulary.AndHalf) {
		count.Add(count, big.NewRat(1, 2))
	} else if !hasCount {
		return false
	}

	unitCount, _ := count.Float64()
	amount := unitCount * float64(unit.Value)
	wholeAmount := int(amount)
	duration[fieldsByUnit[unit.Tag]] += wholeAmount
	if unit.Tag == vocabulary.MonthUnit {
		duration[addedDaysField] += int((amount - float64(wholeAmount)) * approximateDaysPerMonth)
	}
	return true
}

// readOffsetSuffix returns the sign of "ago" or "later", or of a "from" that a date follows.
func readOffsetSuffix(cursor *token.Cursor) (int, bool) {
	if sign, ok := cursor.ReadValue(vocabulary.OffsetSuffix); ok {
		return sign, true
	}
	lookahead := *cursor
	sign, ok := lookahead.ReadValue(vocabulary.OffsetAnchor)
	anchorRules := []rule{readRelativeDay, readWeekday, readMonthAndDay, readDayAndMonth, readDayNumber}
	if !ok || readLongest(cursor.Sentence, lookahead.Index, anchorRules).fields == nil {
		return 0, false
	}
	*cursor = lookahead
	return sign, true
}
