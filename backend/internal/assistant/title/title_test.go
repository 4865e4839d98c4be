package title_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/datetime"
	"holadia/backend/internal/assistant/person"
	"holadia/backend/internal/assistant/reply"
	"holadia/backend/internal/assistant/title"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

func analyzeText(text string) (*token.Sentence, []token.Span, *reply.Messages) {
	matcher := catalog.NewMatcher(catalog.Catalog{Contacts: []catalog.Entry{{Name: "Inés Peña"}}}, text)
	sentence := token.Tokenize(text, vocabulary.English, matcher.IsName)
	matches := matcher.FindMatches(sentence)
	moment := datetime.Recognize(sentence, true).Resolve(time.Date(2027, time.March, 10, 9, 0, 0, 0, time.UTC), datetime.Future)
	person.Resolve(sentence, matches.Contacts)
	return sentence, moment.Spans, reply.English
}

func TestAppointmentTitleOmitsTheCommandAndTheDate(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"please book a shake demo with ines friday at 3":  "Shake demo with Inés",
		"add lunch with ines to my calendar for the 30th": "Lunch with Inés",
		"el sábado voy a visitar a ines":                  "Visitar a Inés",
		"mañana tengo junta de equipo a las 6":            "Junta de equipo",
	} {
		assert.Equal(t, expected, title.BuildAppointmentTitle(analyzeText(text)), text)
	}
}

func TestAppointmentTitleSuppliesAMissingNoun(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"schedule ines tomorrow":       "Appointment with Inés",
		"pencil ines in for friday":    "Appointment with Inés",
		"ines is coming over at 4":     "Appointment with Inés",
		"schedule something with ines": "Appointment with Inés",
		"book ines in for a demo":      "Appointment with Inés for a demo",
		"book me with ines":            "Appointment with Inés",
		"book friday at 3":             "Appointment",
	} {
		assert.Equal(t, expected, title.BuildAppointmentTitle(analyzeText(text)), text)
	}
}

func TestReminderTextOmitsTheCommandAndTheDate(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"hey, remind me friday at 4 to text ines please":   "Text Inés",
		"set a reminder for the 3rd that ines owes me $40": "Inés owes me $40",
		"email ines first thing tomorrow morning":          "Email Inés",
		"anota que tengo que pagar la renta el 20":         "Pagar la renta",
		"agenda llamar a ines el martes":                   "Llamar a Inés",
		"mañana le tengo que escribir a ines":              "Escribir a Inés",
		"remind me not to order tea":                       "Don't order tea",
		"the party is on May 9, remind me":                 "The party",
		"recuérdame que tengo que llamar a ines mañana":    "Llamar a Inés",
		"avísame en una hora que le marque a ines":         "Marcarle a Inés",
	} {
		assert.Equal(t, expected, title.BuildReminderText(analyzeText(text)), text)
	}
}

func TestReminderTextKeepsTheWordsOfTheTask(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"remind me tomorrow about friday's demo": "Friday's demo",
		"recuérdame ir a correos":                "Ir a correos",
		"let ines know tomorrow":                 "Let Inés know",
		"remind me to tell ines thank you":       "Tell Inés thank you",
		"remind me to say \"hello\"":             "Say \"hello\"",
	} {
		assert.Equal(t, expected, title.BuildReminderText(analyzeText(text)), text)
	}
}

func TestReminderTextIsNeverEmpty(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Reminder", title.BuildReminderText(analyzeText("remind me tomorrow")))
}
