package validation_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holadia/backend/internal/validation"
)

func assertResults(t *testing.T, isValid func(string) bool, expectedByInput map[string]bool) {
	t.Helper()
	for input, expected := range expectedByInput {
		assert.Equal(t, expected, isValid(input), "input: %q", input)
	}
}

func TestNormalizeEmailTrimsAndLowersCase(t *testing.T) {
	t.Parallel()

	email, err := validation.NormalizeEmail(" Ana.Ruiz+Shop@Example.COM\n")

	require.NoError(t, err)
	require.Equal(t, "ana.ruiz+shop@example.com", email)
}

func TestNormalizeEmailRejectsInvalidAddresses(t *testing.T) {
	t.Parallel()
	for _, email := range []string{
		"",
		"ana",
		"ana@example",
		"ana@example.com.",
		"ana ruiz@example.com",
		"ana\x00@example.com",
		`"ana"@example.com`,
		"Ana <ana@example.com>",
		"ana@example.com, eva@example.com",
		"ana@example.com\r\nBcc: eva@example.com",
		strings.Repeat("a", 243) + "@example.com",
	} {
		_, err := validation.NormalizeEmail(email)

		require.ErrorContains(t, err, "invalid_email", "email: %q", email)
	}
}

func TestIsName(t *testing.T) {
	t.Parallel()
	assertResults(t, validation.IsName, map[string]bool{
		"A":                     true,
		strings.Repeat("🌿", 80): true,
		strings.Repeat("a", 81): false,
		"":                      false,
		"\t\n":                  false,
		"Ana\x00":               false,
	})
}

func TestIsCurrency(t *testing.T) {
	t.Parallel()
	assertResults(t, validation.IsCurrency, map[string]bool{"MXN": true, "VES": true, "mxn": false, "ABC": false, "": false})
}

func TestIsTimeZone(t *testing.T) {
	t.Parallel()
	assertResults(t, validation.IsTimeZone, map[string]bool{
		"America/Mexico_City": true, "UTC": true, "America/Unknown": false, "Local": false, "": false,
		"GMT+01:00": true, "GMT+25": false, "GMT+01:60": false,
	})
}

func TestParseTimeZoneReadsOffsetsThatPhonesReport(t *testing.T) {
	t.Parallel()
	noon := time.Date(2027, time.March, 10, 12, 0, 0, 0, time.UTC)
	for name, expected := range map[string]string{"GMT+1": "13:00", "GMT+0530": "17:30", "GMT-03:30": "08:30"} {
		location, err := validation.ParseTimeZone(name)

		require.NoError(t, err)
		require.Equal(t, expected, noon.In(location).Format("15:04"), name)
	}
}

func TestIsCountryCode(t *testing.T) {
	t.Parallel()
	assertResults(t, validation.IsCountryCode, map[string]bool{
		"MX": true, "AC": true, "IC": true, "TA": true, "XK": true, "mx": false, "MEX": false, "419": false, "ZZ": false, "": false,
	})
}
