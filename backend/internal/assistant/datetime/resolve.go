package datetime

import (
	"cmp"
	"slices"
	"time"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// Direction says where to look for a date that is only partly stated, such as "Friday".
type Direction int

// The directions are the signs of a step through the calendar.
const (
	Past   Direction = -1
	Future Direction = 1
)

const (
	timeLayout  = "15:04"
	monthLayout = "2006-01"

	noon        = 12
	eveningHour = 19
	// Without other evidence, an hour before firstMorningHour is in the afternoon.
	firstMorningHour = 8
	// At night, an hour before firstNightHour is after midnight.
	firstNightHour = 4
)

// Moment is a local date and time.
type Moment struct {
	// Date is YYYY-MM-DD, or empty when no existing date is stated.
	Date string
	// Time is HH:mm, or empty when no time is stated.
	Time string
	// HasHour reports that Time is a stated hour, not the default for a part of the day.
	HasHour bool
	// HasUnusualMealHour reports a bare hour that puts a meal in the wrong half of the day: "dinner at 8".
	HasUnusualMealHour bool
	// HasInvalidDate reports a date that does not exist, such as February 30.
	HasInvalidDate bool
	// HasVagueDate reports a week or a month without a day, such as "last week".
	HasVagueDate bool
	// IsRecurring reports that the moment is the first of a series: "every Monday".
	IsRecurring bool
	// DaySign is -1 before today, 1 after today, and 0 for today or no date.
	DaySign int
	// Spans are the tokens that state the moment.
	Spans []token.Span
}

// Resolve returns the moment that the sentence refers to. now is in the user's time zone.
func (found Expressions) Resolve(now time.Time, direction Direction) Moment {
	stated, spans := found.selectFields(direction)
	isRecurring := slices.ContainsFunc(spans, func(span token.Span) bool {
		return found.snapshot.ContainsBetween(span.Start, span.End, vocabulary.Recurrence)
	})
	moment := Moment{Spans: spans, HasHour: stated.hasAny(hourField), IsRecurring: isRecurring}
	today := truncateToDate(now)
	if minutes, ok := stated[addedMinutesField]; ok {
		now = now.Add(time.Duration(minutes) * time.Minute)
		moment.Time = now.Format(timeLayout)
	}
	if stated.hasAny(hourField, periodField) {
		hour := resolveHour(stated)
		moment.HasUnusualMealHour = !stated.hasAny(meridiemField, periodField) && found.isUnusualMealHour(hour)
		moment.Time = time.Date(0, 1, 1, hour, stated[minuteField], 0, 0, time.UTC).Format(timeLayout)
		if days, ok := stated[relativeDayField]; ok && days == 0 && direction == Future && isAfterMidnight(stated, hour) {
			stated[relativeDayField] = 1
		}
	}

	if !stated.hasAny(dateFields...) {
		moment.HasVagueDate = stated.hasAny(relativeWeekField, relativeMonthField)
		moment.DaySign = cmp.Compare(stated[relativeWeekField]+stated[relativeMonthField], 0)
		return moment
	}
	date, ok := resolveDate(stated, truncateToDate(now), direction)
	if ok && date.Year() >= minYear && date.Year() <= maxYear {
		moment.Date, moment.DaySign = date.Format(time.DateOnly), date.Compare(today)
	} else {
		moment.HasInvalidDate = true
	}
	return moment
}

// ResolveMonth returns the month that the sentence refers to as YYYY-MM, by default that of now.
func (found Expressions) ResolveMonth(now time.Time) string {
	stated, _ := found.selectFields(Past)
	if months := found.snapshot.ListPhrases(vocabulary.Month); len(months) > 0 {
		stated = appendYear(found.snapshot.NewCursor(months[0].End), fields{monthField: months[0].Value})
	}
	stated[dayField] = 1
	if date, ok := resolveDayOfMonth(stated, truncateToDate(now), Past); ok {
		return date.Format(monthLayout)
	}
	return now.Format(monthLayout)
}

// resolveHour returns the hour on the 24-hour clock.
func resolveHour(stated fields) int {
	hour, hasHour := stated[hourField]
	if !hasHour {
		return stated[periodField]
	}
	if hour > noon {
		return hour
	}
	hour %= noon
	if meridiem, ok := stated[meridiemField]; ok {
		return hour + meridiem
	}

	period, hasPeriod := stated[periodField]
	isAfternoon := hour < firstMorningHour
	switch {
	case hasPeriod && period >= eveningHour:
		isAfternoon = hour >= firstNightHour
	case hasPeriod:
		isAfternoon = period > noon || hour == 0
	}
	if isAfternoon {
		return hour + noon
	}
	return hour
}

func (found Expressions) isUnusualMealHour(hour int) bool {
	meals := found.sentence.ListPhrases(vocabulary.Meal)
	return len(meals) > 0 && (meals[0].Value < noon) != (hour < noon)
}

// isAfterMidnight reports whether "today" or "tonight" with hour falls on the next calendar day.
func isAfterMidnight(stated fields, hour int) bool {
	return stated[minuteField] >= 0 && (hour == 0 || hour < firstNightHour && stated[periodField] == eveningHour)
}
