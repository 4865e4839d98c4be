package datetime

import (
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// readTime reads a clock time that its form or its context marks as one: "3pm", "a las 4",
// "7 de la mañana", or the 3 of "tomorrow 3".
func readTime(cursor *token.Cursor) fields {
	followsDate := cursor.PeekPrevious().Role == token.DateTimeRole
	// These prepositions also introduce counts: "for 3 people", "de las 2 cremas".
	mayIntroduceCount := cursor.Peek().Has(vocabulary.Beneficiary, vocabulary.Of)
	hasPreposition := cursor.Accept(vocabulary.TimePreposition)
	cursor.Accept(vocabulary.Approximation)

	stated := readClock(cursor)
	if !stated.hasAny(bareHourField) {
		return stated
	}
	if isBeforeUnit(cursor) || cursor.IsAt(vocabulary.OrdinalSuffix) || mayIntroduceCount && isBeforeNoun(cursor) {
		return nil
	}
	if isBeforeDayPeriod(*cursor) {
		delete(stated, bareHourField)
		return stated
	}
	endsRequest := cursor.IsAtEnd() || cursor.IsAt(vocabulary.With)
	if hasPreposition || followsDate && endsRequest {
		return stated
	}
	return nil
}

// readTimeRange reads "from 3 to 4", "de 4 a 5" or "11-1pm", and returns the start.
func readTimeRange(cursor *token.Cursor) fields {
	followsDate := cursor.PeekPrevious().Role == token.DateTimeRole
	hasPrefix := cursor.Accept(vocabulary.RangePrefix, vocabulary.TimePreposition)
	start := readHourAndMinutes(cursor)
	if start == nil || !cursor.Accept(vocabulary.RangeSeparator) {
		return nil
	}
	// In "viernes 12 a las 5", the first number is a day.
	endsWithPreposition := cursor.PeekPrevious().Has(vocabulary.TimePreposition)
	end := readHourAndMinutes(cursor)
	if end == nil || endsWithPreposition && !hasPrefix {
		return nil
	}
	isBare := start.hasAny(bareHourField) && end.hasAny(bareHourField)
	if isBare && (!hasPrefix && !followsDate || cursor.Peek().IsProductWord || isBeforeUnit(cursor)) {
		return nil
	}

	if meridiem, ok := end[meridiemField]; ok && !start.hasAny(meridiemField) {
		start[meridiemField] = meridiem
		if start[hourField]%noon > end[hourField]%noon {
			start[meridiemField] = noon - meridiem
		}
	}
	return start
}

// readNamedHour reads "at noon" or "al mediodía".
func readNamedHour(cursor *token.Cursor) fields {
	cursor.Accept(vocabulary.TimePreposition, vocabulary.PeriodPrefix)
	if hour, ok := cursor.ReadValue(vocabulary.NamedHour); ok {
		return fields{hourField: noon, meridiemField: hour}
	}
	return nil
}

// readDayPeriod reads "in the morning", "esta tarde", or the "night" of "Friday night".
func readDayPeriod(cursor *token.Cursor) fields {
	followsDate := cursor.PeekPrevious().Role == token.DateTimeRole
	shift, isRelative := cursor.ReadValue(vocabulary.RelativePrefix)
	hasPrefix := cursor.Accept(vocabulary.PeriodPrefix)
	period, ok := cursor.Sentence.GetPhrase(cursor.Index, vocabulary.DayPeriod)
	if !ok {
		return nil
	}
	cursor.Index = period.End
	switch {
	case isRelative:
		return fields{relativeDayField: shift, periodField: period.Value}
	case hasPrefix || followsDate || period.Len() > 1:
		return fields{periodField: period.Value}
	default:
		return nil
	}
}

func isBeforeDayPeriod(lookahead token.Cursor) bool {
	return lookahead.IsAt(vocabulary.RelativeNight) || readDayPeriod(&lookahead) != nil
}
