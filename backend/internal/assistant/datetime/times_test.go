package datetime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/assistant/datetime"
)

func TestResolveReadsABareHourAsDaytime(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"at 7":         "19:00",
		"at 8":         "08:00",
		"a las 12":     "12:00",
		"07:00":        "07:00",
		"cena a las 9": "09:00",
	} {
		assert.Equal(t, expected, resolveMoment(text, datetime.Future).Time, text)
	}
}

func TestResolveReadsSpokenMinutes(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"half past four":         "16:30",
		"quarter to 1":           "12:45",
		"at ten thirty":          "10:30",
		"a las 4 y media":        "16:30",
		"a las cinco menos diez": "16:50",
		"al cuarto para las 5":   "16:45",
	} {
		assert.Equal(t, expected, resolveMoment(text, datetime.Future).Time, text)
	}
}

func TestResolveGivesEachDayPeriodADefaultHour(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"tomorrow morning": "09:00",
		"al mediodía":      "12:00",
		"en la tarde":      "15:00",
		"tonight":          "19:00",
	} {
		assert.Equal(t, expected, resolveMoment(text, datetime.Future).Time, text)
	}
}

func TestResolveTakesTheMeridiemFromTheDayPeriod(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"tonight at 8":   "20:00",
		"7 de la mañana": "07:00",
		"12am":           "00:00",
	} {
		assert.Equal(t, expected, resolveMoment(text, datetime.Future).Time, text)
	}
}

func TestResolveTakesTheStartOfARange(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"11-1pm":        "11:00",
		"8-9pm":         "20:00",
		"de 4 a 6":      "16:00",
		"from 10 to 11": "10:00",
	} {
		assert.Equal(t, expected, resolveMoment(text, datetime.Future).Time, text)
	}
}

func TestResolveFindsNoTimeInOtherNumbers(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"at 18 each",
		"for 3 people",
		"at 20 dollars",
		"at 555-1234",
	} {
		assert.Empty(t, resolveMoment(text, datetime.Future).Time, text)
	}
}

func TestResolveMovesTheEarlyHoursOfTonightToTheNextDay(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "2027-03-11", resolveMoment("tonight at 1", datetime.Future).Date)
}

func TestResolveCountsElapsedHoursAcrossADaylightSavingChange(t *testing.T) {
	t.Parallel()
	madrid, err := time.LoadLocation("Europe/Madrid")
	require.NoError(t, err)
	now := time.Date(2027, time.March, 27, 23, 30, 0, 0, madrid)

	moment := datetime.Recognize(tokenizeText("en 3 horas"), false).Resolve(now, datetime.Future)

	assert.Equal(t, "2027-03-28", moment.Date)
	assert.Equal(t, "03:30", moment.Time)
}
