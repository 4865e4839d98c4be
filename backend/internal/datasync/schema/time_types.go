package schema

import (
	"fmt"
	"regexp"
	"strings"
	"time"
)

const (
	minYear = 1900
	maxYear = 2999
)

var (
	yearRangeText    = fmt.Sprintf(" in the years %d to %d", minYear, maxYear)
	timeOfDayPattern = regexp.MustCompile(`^([01]\d|2[0-3]):[0-5]\d$`)
)

var (
	dateType      = newCalendarType("date", "a YYYY-MM-DD date", time.DateOnly)
	monthType     = newCalendarType("text", "a YYYY-MM month", "2006-01")
	timeOfDayType = newStringType("text", "an HH:mm time", timeOfDayPattern.MatchString)
	dateTimeType  = newType("timestamptz", normalizeDateTime)
)

func newCalendarType(sqlName, expected, layout string) Type {
	return newStringType(sqlName, expected+yearRangeText, func(text string) bool {
		date, err := time.Parse(layout, text)
		return err == nil && isInYearRange(date)
	})
}

// ParseDateTime parses an RFC 3339 string and truncates it to milliseconds, the precision of the app's clock.
func ParseDateTime(value any) (time.Time, error) {
	text, isString := value.(string)
	// RFC 3339 allows a lowercase "t" and "z", and time.Parse does not.
	instant, err := time.Parse(time.RFC3339, strings.ToUpper(text))
	if !isString || err != nil || !isInYearRange(instant.UTC()) {
		return time.Time{}, newMismatchError("an RFC 3339 datetime"+yearRangeText, value)
	}
	return instant.UTC().Truncate(time.Millisecond), nil
}

func normalizeDateTime(value any) (string, error) {
	instant, err := ParseDateTime(value)
	return FormatDateTime(instant), err
}

// FormatDateTime matches JavaScript's toISOString, so that the app can compare datetimes as strings.
func FormatDateTime(instant time.Time) string {
	return instant.UTC().Format("2006-01-02T15:04:05.000Z")
}

func isInYearRange(instant time.Time) bool {
	return instant.Year() >= minYear && instant.Year() <= maxYear
}
