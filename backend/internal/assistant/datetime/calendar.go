package datetime

import "time"

const (
	daysPerWeek = 7
	// maxSearchMonths reaches the next February 29 from any date.
	maxSearchMonths = 8 * monthsPerYear
)

// resolveDate returns false when the stated date does not exist. Dates are midnights in UTC, so
// that adding days is unaffected by daylight saving time.
func resolveDate(stated fields, today time.Time, direction Direction) (time.Time, bool) {
	date, ok := today, true
	switch {
	case stated.hasAny(dayField, weekdayOrdinalField):
		date, ok = resolveDayOfMonth(stated, today, direction)
	case stated.hasAny(relativeDayField):
		date = today.AddDate(0, 0, stated[relativeDayField])
	case stated.hasAny(weekdayField):
		date = resolveWeekday(stated, today, direction)
	}
	return addMonths(date, stated[addedMonthsField]).AddDate(0, 0, stated[addedDaysField]), ok
}

// resolveDayOfMonth returns the nearest date in direction, today included, that fits stated.
func resolveDayOfMonth(stated fields, today time.Time, direction Direction) (time.Time, bool) {
	monthStart := today.AddDate(0, 0, 1-today.Day()).AddDate(0, stated[relativeMonthField], 0)
	if stated.hasAny(yearField, relativeMonthField) {
		year, hasYear := stated[yearField]
		if !hasYear {
			year = monthStart.Year()
		}
		if month, ok := stated[monthField]; ok {
			monthStart = time.Date(year, time.Month(month), 1, 0, 0, 0, 0, time.UTC)
		}
		return findDayInMonth(stated, monthStart)
	}

	for step := range maxSearchMonths {
		date, ok := findDayInMonth(stated, monthStart.AddDate(0, step*int(direction), 0))
		if ok && date.Compare(today) != -int(direction) && fitsWeekday(stated, date) {
			return date, true
		}
	}
	return time.Time{}, false
}

// fitsWeekday lets the weekday of "Friday the 13th" select the month. A stated month overrules it.
func fitsWeekday(stated fields, date time.Time) bool {
	weekday, ok := stated[weekdayField]
	return !ok || stated.hasAny(monthField, relativeDayField) || weekday == countDaysSinceMonday(date)
}

// findDayInMonth returns false when the month is not the stated one or lacks the stated day.
func findDayInMonth(stated fields, monthStart time.Time) (time.Time, bool) {
	day := stated[dayField]
	if ordinal, ok := stated[weekdayOrdinalField]; ok {
		day = 1 + countDaysUntil(monthStart, stated[weekdayField]) + (ordinal-1)*daysPerWeek
	} else if day == lastDay {
		day = countDaysInMonth(monthStart)
	}
	date := monthStart.AddDate(0, 0, day-1)
	month, hasMonth := stated[monthField]
	return date, date.Month() == monthStart.Month() && (!hasMonth || month == int(date.Month()))
}

// resolveWeekday reads today's own weekday as today in a sale or after "this", and otherwise as
// a week away.
func resolveWeekday(stated fields, today time.Time, direction Direction) time.Time {
	weekday := stated[weekdayField]
	if weeks, ok := stated[relativeWeekField]; ok {
		return today.AddDate(0, 0, weeks*daysPerWeek+weekday-countDaysSinceMonday(today))
	}
	shift, hasShift := stated[weekdayShiftField]
	days := countDaysUntil(today, weekday)
	if days == 0 && shift == 0 && (hasShift || direction == Past) {
		return today
	}
	if shift != 0 {
		direction = Direction(shift)
	}
	if direction == Past || days == 0 {
		days += int(direction) * daysPerWeek
	}
	return today.AddDate(0, 0, days)
}

// addMonths keeps the day of the month, clamped to the length of the resulting month.
func addMonths(date time.Time, months int) time.Time {
	monthStart := date.AddDate(0, 0, 1-date.Day()).AddDate(0, months, 0)
	return monthStart.AddDate(0, 0, min(date.Day(), countDaysInMonth(monthStart))-1)
}

func truncateToDate(instant time.Time) time.Time {
	return time.Date(instant.Year(), instant.Month(), instant.Day(), 0, 0, 0, 0, time.UTC)
}

func countDaysInMonth(monthStart time.Time) int {
	return monthStart.AddDate(0, 1, -1).Day()
}

func countDaysSinceMonday(date time.Time) int {
	return (int(date.Weekday()-time.Monday) + daysPerWeek) % daysPerWeek
}

// countDaysUntil returns 0 when date falls on weekday, which counts days from Monday.
func countDaysUntil(date time.Time, weekday int) int {
	return (weekday - countDaysSinceMonday(date) + daysPerWeek) % daysPerWeek
}
