package datetime

import (
	"holadia/backend/internal/assistant/number"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

const (
	maxDay  = 31
	minYear = 1900
	maxYear = 2999
)

// readMonthAndDay reads "April 6" or "dec the 29th, 2027".
func readMonthAndDay(cursor *token.Cursor) fields {
	mayBeName := !isIntroduced(cursor) && (cursor.Peek().IsContactWord || cursor.Peek().Has(vocabulary.Homonym))
	month, ok := cursor.ReadValue(vocabulary.Month)
	if !ok {
		return nil
	}
	hasArticle := cursor.Accept(vocabulary.DateArticle)
	cursor.Accept(vocabulary.DateSeparator)
	day, isOrdinal := readDay(cursor)
	if day == 0 {
		return nil
	}
	// The month is a person in "sold May 3 shakes" and in "llamar a Abril el 3".
	isName := mayBeName && (hasArticle || number.IsBeforeProduct(cursor) || cursor.Peek().IsUnknownWord() && !cursor.Peek().IsContactWord)
	if !isOrdinal && (isName || isBeforeUnit(cursor)) {
		return nil
	}
	return appendYear(cursor, fields{monthField: month, dayField: day})
}

// readDayAndMonth reads "5 de mayo", "the 2nd of June" or "28-Nov-2027".
func readDayAndMonth(cursor *token.Cursor) fields {
	day, _ := readDay(cursor)
	cursor.Accept(vocabulary.Of, vocabulary.DateSeparator)
	month, ok := cursor.ReadValue(vocabulary.Month)
	if day == 0 || !ok {
		return nil
	}
	return appendYear(cursor, fields{monthField: month, dayField: day})
}

// readHoliday reads "Christmas Eve".
func readHoliday(cursor *token.Cursor) fields {
	if monthAndDay, ok := cursor.ReadValue(vocabulary.Holiday); ok {
		return fields{monthField: monthAndDay / 100, dayField: monthAndDay % 100}
	}
	return nil
}

// readDayNumber reads the day in "the 27th", "el 15" or "viernes 12".
func readDayNumber(cursor *token.Cursor) fields {
	isNumeric, hasPrefix := cursor.Peek().IsNumeric(), isIntroduced(cursor)
	hasArticle := cursor.PeekPrevious().Has(vocabulary.DateArticle)
	followsWeekday := cursor.PeekPrevious().HadTag(vocabulary.Weekday)
	day, isOrdinal := readDay(cursor)
	isHour := followsWeekday && !isOrdinal && cursor.IsAt(vocabulary.Of) && isBeforeDayPeriod(*cursor) // lunes 7 de la tarde
	if day == 0 || isHour || isBeforeUnit(cursor) {
		return nil
	}

	var isDay bool
	switch {
	case isNumeric && isOrdinal:
		isDay = hasPrefix || followsWeekday || !isBeforeNoun(cursor)
	case isNumeric && (hasPrefix || followsWeekday && day > noon):
		isDay = !number.IsBeforeProduct(cursor)
	default: // Before a noun, the number is an adjective or an article: "the first order", "una cita".
		isDay = (hasPrefix || hasArticle) && !isBeforeNoun(cursor) && (isOrdinal || day > 1)
	}
	if !isDay {
		return nil
	}
	return fields{dayField: day}
}

// readDay returns 0 when no day of the month is at the cursor.
func readDay(cursor *token.Cursor) (day int, isOrdinal bool) {
	day, isOrdinal = number.ReadOrdinal(cursor)
	if !isOrdinal {
		day, _ = number.ReadInteger(cursor, 1, maxDay)
	}
	if day > maxDay {
		return 0, false
	}
	return day, isOrdinal
}

func appendYear(cursor *token.Cursor, stated fields) fields {
	lookahead := *cursor
	lookahead.Accept(vocabulary.Of, vocabulary.DateSeparator)
	if year, ok := number.ReadInteger(&lookahead, minYear, maxYear); ok && !isBeforeUnit(&lookahead) {
		stated[yearField], *cursor = year, lookahead
	}
	return stated
}

// isBeforeUnit reports whether the number that ends at the cursor is an amount, a duration or an hour.
func isBeforeUnit(cursor *token.Cursor) bool {
	return !cursor.PeekPrevious().EndsClause() && cursor.IsAt(
		vocabulary.Currency, vocabulary.UnitPriceSuffix, vocabulary.TotalSuffix, vocabulary.Multiplier,
		vocabulary.MeasureUnit, vocabulary.MinuteUnit, vocabulary.DayUnit, vocabulary.MonthUnit,
		vocabulary.Meridiem, vocabulary.HourSuffix, vocabulary.Collective)
}

// isBeforeNoun reports whether the number that ends at the cursor may describe the next word.
func isBeforeNoun(cursor *token.Cursor) bool {
	next := cursor.Peek()
	isNoun := next.IsUnknownWord() && !next.IsContactWord || next.IsProductWord || next.Has(
		vocabulary.CommonWord, vocabulary.AppointmentNoun, vocabulary.ActivityNoun, vocabulary.ReminderNoun,
		vocabulary.PurchaseSubject, vocabulary.Relation, vocabulary.Packaging, vocabulary.NonSaleNoun)
	return isNoun && !cursor.PeekPrevious().EndsClause()
}
