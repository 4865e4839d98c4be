package parser

import (
	"slices"

	"golang.org/x/text/language"

	"holadia/backend/internal/assistant/reply"
	"holadia/backend/internal/assistant/vocabulary"
)

// monthFirstRegions write March 4 as 3/4, whatever the language.
var monthFirstRegions = []string{"US", "PR", "PH"}

var messagesByLanguage = map[*vocabulary.Language]*reply.Messages{
	vocabulary.English: reply.English,
	vocabulary.Spanish: reply.Spanish,
}

type locale struct {
	language     *vocabulary.Language
	messages     *reply.Messages
	isMonthFirst bool
}

// resolveLocale falls back to English. A tag without a region gets its most likely one, so "en"
// reads dates like en-US and "es" like es-ES.
func resolveLocale(tag language.Tag) locale {
	preferred := vocabulary.English
	if base, _ := tag.Base(); base.String() == "es" {
		preferred = vocabulary.Spanish
	}
	region, _ := tag.Region()
	return locale{
		language:     preferred,
		messages:     messagesByLanguage[preferred],
		isMonthFirst: slices.Contains(monthFirstRegions, region.String()),
	}
}
