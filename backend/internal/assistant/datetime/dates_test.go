package datetime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/datetime"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// wednesday is 2027-03-10 at 09:30.
var wednesday = time.Date(2027, time.March, 10, 9, 30, 0, 0, time.UTC)

func tokenizeText(text string) *token.Sentence {
	return token.Tokenize(text, vocabulary.English, func(string) bool { return false })
}

func resolveMoment(text string, direction datetime.Direction) datetime.Moment {
	return datetime.Recognize(tokenizeText(text), true).Resolve(wednesday, direction)
}

func TestResolveFindsTheNextOccurrenceOfAPartialDate(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"friday":    "2027-03-12",
		"wednesday": "2027-03-17",
		"el 3":      "2027-04-03",
		"jan 5":     "2028-01-05",
		"feb 29":    "2028-02-29",
	} {
		assert.Equal(t, expected, resolveMoment(text, datetime.Future).Date, text)
	}
}

func TestResolveFindsTheLastOccurrenceOfAPartialDate(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"friday":          "2027-03-05",
		"wednesday":       "2027-03-10",
		"on the 30th":     "2027-01-30",
		"28 de diciembre": "2026-12-28",
	} {
		assert.Equal(t, expected, resolveMoment(text, datetime.Past).Date, text)
	}
}

func TestResolveReadsRelativeDates(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"pasado mañana":                     "2027-03-12",
		"this wednesday":                    "2027-03-10",
		"last monday":                       "2027-03-08",
		"el viernes de la semana que viene": "2027-03-19",
		"a week from friday":                "2027-03-19",
		"hace 3 días":                       "2027-03-07",
		"end of next month":                 "2027-04-30",
		"first friday of may":               "2027-05-07",
		"friday the 13th":                   "2027-08-13",
	} {
		assert.Equal(t, expected, resolveMoment(text, datetime.Future).Date, text)
	}
}

func TestResolveReadsDatesWithAYear(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"2028-02-29":    "2028-02-29",
		"4/2/28":        "2028-04-02",
		"25.12.2027":    "2027-12-25",
		"March 3, 2029": "2029-03-03",
	} {
		assert.Equal(t, expected, resolveMoment(text, datetime.Future).Date, text)
	}
}

func TestResolveReadsTheDayFirstWhenTheLocaleDoes(t *testing.T) {
	t.Parallel()
	moment := datetime.Recognize(tokenizeText("4/5"), false).Resolve(wednesday, datetime.Future)

	assert.Equal(t, "2027-05-04", moment.Date)
}

func TestResolveClampsAMonthOffsetToTheLengthOfTheMonth(t *testing.T) {
	t.Parallel()
	now := time.Date(2027, time.January, 31, 9, 0, 0, 0, time.UTC)

	moment := datetime.Recognize(tokenizeText("in a month"), true).Resolve(now, datetime.Future)

	assert.Equal(t, "2027-02-28", moment.Date)
}

func TestResolveReportsADateThatDoesNotExist(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"feb 30",
		"31/4",
		"2027-13-01",
		"feb 29 2027",
	} {
		assert.True(t, resolveMoment(text, datetime.Future).HasInvalidDate, text)
	}
}

func TestResolveFindsNoDateInOtherNumbers(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"the first order",
		"3.50",
		"1/2 dozen",
		"por la mañana",
		"next week",
	} {
		assert.Empty(t, resolveMoment(text, datetime.Future).Date, text)
	}
}

func TestResolveChoosesTheDateOfTheRequest(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"about friday's demo, remind me tomorrow": "2027-03-11",
		"no answer today remind me monday":        "2027-03-15",
	} {
		assert.Equal(t, expected, resolveMoment(text, datetime.Future).Date, text)
	}
}

func TestResolveIgnoresTheDateOfALaterPayment(t *testing.T) {
	t.Parallel()
	assert.Empty(t, resolveMoment("sold 2, she will pay friday", datetime.Past).Date)
}

func TestResolveMonthFindsTheLatestMatchingMonth(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"points":        "2027-03",
		"el mes pasado": "2027-02",
		"in december":   "2026-12",
		"mayo de 2025":  "2025-05",
	} {
		assert.Equal(t, expected, datetime.Recognize(tokenizeText(text), true).ResolveMonth(wednesday), text)
	}
}
