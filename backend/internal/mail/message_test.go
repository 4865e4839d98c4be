package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/mail"
)

func TestMatchLanguage(t *testing.T) {
	t.Parallel()
	expectedByLocale := map[string]mail.Language{
		"es":     mail.Spanish,
		"ES-419": mail.Spanish,
		"en-ES":  mail.English,
		"est":    mail.English,
		"":       mail.English,
	}
	for locale, expected := range expectedByLocale {
		assert.Equal(t, expected, mail.MatchLanguage(locale), "locale: %q", locale)
	}
}
