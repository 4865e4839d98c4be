// Package datetime recognizes the dates and times in a sentence and resolves them against a clock.
package datetime

import (
	"slices"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// field is one fact that an expression can state.
type field int

const (
	yearField field = iota
	monthField
	dayField            // 1 to 31, or lastDay
	weekdayField        // days from Monday
	weekdayShiftField   // last, this or next, as -1, 0 or 1
	weekdayOrdinalField // the "first" of the first Friday of May
	relativeDayField
	relativeWeekField
	relativeMonthField
	addedMinutesField
	addedDaysField
	addedMonthsField
	hourField
	minuteField   // negative in "quarter to three"
	meridiemField // 0 or 12
	periodField   // the default hour of the part of the day
	bareHourField // present when only a preposition marks the number as a time: "at 9"
)

const lastDay = -1

// fields holds what one or more expressions state.
type fields map[field]int

func (stated fields) hasAny(keys ...field) bool {
	for _, key := range keys {
		if _, ok := stated[key]; ok {
			return true
		}
	}
	return false
}

// expression is a run of tokens that states part of a date or time: "next Friday", "at 3".
type expression struct {
	token.Span
	fields fields
}

// A rule reads one form of expression. It returns nil when the tokens have another form, and the
// cursor is then discarded.
type rule func(cursor *token.Cursor) fields

// Expressions are the dates and times found in one sentence.
type Expressions struct {
	sentence *token.Sentence
	// snapshot is the sentence before the expressions were assigned, so their phrases are still readable.
	snapshot    *token.Sentence
	expressions []expression
}

// Recognize finds the date and time expressions of sentence and assigns their tokens.
// isMonthFirst selects how "3/4" is read.
func Recognize(sentence *token.Sentence, isMonthFirst bool) Expressions {
	result := Expressions{sentence: sentence, snapshot: sentence.Clone()}
	rules := []rule{
		readRelativeDay, readWeekday, readOrdinalWeekday, readRelativeUnit, readMonthEnd,
		readMonthAndDay, readDayAndMonth, readDayNumber, readHoliday, readOffset,
		func(cursor *token.Cursor) fields { return readNumericDate(cursor, isMonthFirst) },
		readTime, readTimeRange, readNamedHour, readDayPeriod,
	}
	for start := 0; start < len(sentence.Tokens); start++ {
		longest := readLongest(sentence, start, rules)
		if longest.fields != nil && !slices.ContainsFunc(sentence.Tokens[start:longest.End], isNumberInNoun) {
			sentence.AssignRole(longest.Span, token.DateTimeRole)
			result.expressions = append(result.expressions, longest)
			start = longest.End - 1
		}
	}
	return result
}

// isNumberInNoun matches the numbers of "1 on 1", which state neither a day nor an hour.
func isNumberInNoun(current token.Token) bool {
	return current.IsNumber() && current.Has(vocabulary.AppointmentNoun)
}

// readLongest tries every rule at start, and again after a preposition and an article there.
// Of two readings with the same length, the earlier rule wins.
func readLongest(sentence *token.Sentence, start int, rules []rule) expression {
	cursor := sentence.NewCursor(start)
	ruleStarts := []int{start}
	if cursor.Accept(vocabulary.DatePreposition, vocabulary.Recurrence) {
		ruleStarts = append(ruleStarts, cursor.Index)
	}
	for cursor.Accept(vocabulary.DateArticle) {
		ruleStarts = append(ruleStarts, cursor.Index)
	}

	var longest expression
	for _, read := range rules {
		for _, ruleStart := range ruleStarts {
			cursor.Index = ruleStart
			if stated := read(cursor); stated != nil && cursor.Index > longest.End {
				longest = expression{Span: token.Span{Start: start, End: cursor.Index}, fields: stated}
			}
		}
	}
	return longest
}

// ListPossiblePrices returns the times that are prices if the sentence is a sale: "at 18", "for 9".
// A whole hour stays a time in "yesterday at 5" and in "at 5 in the afternoon".
func (found Expressions) ListPossiblePrices() []token.Span {
	var spans []token.Span
	for index, current := range found.expressions {
		cursor := found.snapshot.NewCursor(current.Start)
		isTotal := cursor.IsAt(vocabulary.TotalPrefix)
		hasPricePrefix := cursor.Accept(vocabulary.UnitPricePrefix, vocabulary.TotalPrefix) && cursor.Peek().IsNumber()
		followsDate := index > 0 && found.expressions[index-1].End == current.Start
		isClockHour := current.fields[hourField] <= noon && current.fields[minuteField] == 0
		if hasPricePrefix && current.fields.hasAny(bareHourField) && (isTotal || !followsDate || !isClockHour) {
			spans = append(spans, current.Span)
		}
	}
	return spans
}
