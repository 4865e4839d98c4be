package datetime

import (
	"slices"

	"holadia/backend/internal/assistant/number"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

const maxWeekdayOrdinal = 4

// readRelativeDay reads "tomorrow", "antier" or "last night".
func readRelativeDay(cursor *token.Cursor) fields {
	if days, ok := cursor.ReadValue(vocabulary.RelativeNight); ok {
		return fields{relativeDayField: days, periodField: eveningHour}
	}
	isMorning := cursor.IsAt(vocabulary.DayPeriod) && cursor.PeekPrevious().Has(vocabulary.DateArticle) // la mañana
	if days, ok := cursor.ReadValue(vocabulary.RelativeDay); ok && !isMorning {
		return fields{relativeDayField: days}
	}
	return nil
}

// readWeekday reads "Friday", "last Friday" or "el viernes que viene".
func readWeekday(cursor *token.Cursor) fields {
	if isWeekdayUsedAsName(cursor) {
		return nil
	}
	shift, hasShift := cursor.ReadValue(vocabulary.RelativePrefix)
	weekday, ok := cursor.ReadValue(vocabulary.Weekday)
	if !ok {
		return nil
	}
	if suffixShift, ok := cursor.ReadValue(vocabulary.RelativeSuffix); ok {
		shift, hasShift = suffixShift, true
	}
	if !hasShift {
		return fields{weekdayField: weekday}
	}
	return fields{weekdayField: weekday, weekdayShiftField: shift}
}

// isWeekdayUsedAsName tells "con Domingo" and "Domingo compró" from "el domingo" and "con Ana domingo".
func isWeekdayUsedAsName(cursor *token.Cursor) bool {
	current := cursor.Peek()
	if isIntroduced(cursor) || !current.IsContactWord && !current.Has(vocabulary.Homonym) {
		return false
	}
	if cursor.PeekPrevious().Has(vocabulary.With, vocabulary.Recipient, vocabulary.Honorific) {
		return true
	}
	hasOtherContact := slices.ContainsFunc(cursor.Sentence.Tokens, func(other token.Token) bool {
		return other.IsContactWord && other.Text != current.Text
	})
	return current.IsContactWord && !hasOtherContact
}

// isIntroduced reports whether the previous word marks what follows as a date: "on", "el".
func isIntroduced(cursor *token.Cursor) bool {
	previous := cursor.PeekPrevious()
	return previous.HadTag(vocabulary.DayNumberPrefix) && !previous.EndsClause()
}

// readOrdinalWeekday reads "first Friday of May".
func readOrdinalWeekday(cursor *token.Cursor) fields {
	ordinal, hasOrdinal := number.ReadOrdinal(cursor)
	weekday, hasWeekday := cursor.ReadValue(vocabulary.Weekday)
	if !hasOrdinal || !hasWeekday || ordinal < 1 || ordinal > maxWeekdayOrdinal {
		return nil
	}
	stated := fields{weekdayOrdinalField: ordinal, weekdayField: weekday}
	lookahead := *cursor
	lookahead.Accept(vocabulary.Of, vocabulary.Preposition)
	if month, ok := lookahead.ReadValue(vocabulary.Month); ok {
		stated[monthField], *cursor = month, lookahead
	}
	return stated
}

// readRelativeUnit reads "next week" or "del mes pasado".
func readRelativeUnit(cursor *token.Cursor) fields {
	cursor.Accept(vocabulary.Of)
	shift, hasPrefix := cursor.ReadValue(vocabulary.RelativePrefix)
	unit, ok := cursor.Sentence.GetPhrase(cursor.Index, vocabulary.DayUnit, vocabulary.MonthUnit)
	if !ok {
		return nil
	}
	cursor.Index = unit.End
	if suffixShift, ok := cursor.ReadValue(vocabulary.RelativeSuffix); ok {
		shift = suffixShift
	} else if !hasPrefix {
		return nil
	}
	switch {
	case unit.Tag == vocabulary.MonthUnit:
		return fields{relativeMonthField: shift * unit.Value}
	case unit.Value == daysPerWeek:
		return fields{relativeWeekField: shift}
	default:
		return nil
	}
}

// readMonthEnd reads "end of the month", "end of next month" or "a fin de marzo".
func readMonthEnd(cursor *token.Cursor) fields {
	if !cursor.Accept(vocabulary.MonthEnd) {
		return nil
	}
	cursor.Accept(vocabulary.DateArticle)
	if month, ok := cursor.ReadValue(vocabulary.Month); ok {
		return fields{dayField: lastDay, monthField: month}
	}
	lookahead := *cursor
	if stated := readRelativeUnit(&lookahead); stated.hasAny(relativeMonthField) {
		stated[dayField], *cursor = lastDay, lookahead
		return stated
	}
	if months, ok := cursor.ReadValue(vocabulary.MonthUnit); ok && months == 1 {
		return fields{dayField: lastDay}
	}
	return nil
}
