package intent_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/intent"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

var (
	saleFacts     = intent.Facts{HasPerson: true, HasContact: true, HasItem: true, HasKnownProduct: true, HasQuantity: true}
	calendarFacts = intent.Facts{HasPerson: true, HasContact: true, HasDate: true}
)

func tokenizeText(text string) *token.Sentence {
	return token.Tokenize(text, vocabulary.English, func(string) bool { return false })
}

func TestACompletedPurchaseIsASale(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"sold 2 teas to Ana",
		"Ana se llevó 2 tés",
		"can you log that Ana bought 2 teas?",
	} {
		assert.Equal(t, intent.Sale, intent.ClassifyAction(tokenizeText(text), saleFacts), text)
	}
}

func TestASaleThatDidNotHappenIsNoAction(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"Ana never picked up 2 teas",
		"if Ana bought 2 teas",
		"Ana bought 2 teas?",
		"Ana compró 2 tés pero los devolvió",
		"I bought 2 teas for Ana",
	} {
		assert.Equal(t, intent.NoAction, intent.ClassifyAction(tokenizeText(text), saleFacts), text)
	}
}

func TestAPlannedMeetingIsAnAppointment(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"book Ana",
		"lunch with Ana",
		"voy a ver a Ana",
		"need to schedule a demo with Ana",
	} {
		assert.Equal(t, intent.Appointment, intent.ClassifyAction(tokenizeText(text), calendarFacts), text)
	}
}

func TestAMeetingThatIsNotPlannedIsNoAction(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"had lunch with Ana",
		"cancela la cita con Ana",
		"the demo with Ana is off",
		"when is my meeting with Ana",
	} {
		assert.Equal(t, intent.NoAction, intent.ClassifyAction(tokenizeText(text), calendarFacts), text)
	}
}

func TestATaskIsAReminder(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"call Ana",
		"tengo que cobrarle a Ana",
		"no answer, text Ana",
	} {
		assert.Equal(t, intent.Reminder, intent.ClassifyAction(tokenizeText(text), calendarFacts), text)
	}
}

func TestAReminderPhraseOverridesTheWordsAroundIt(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"remind me to cancel the meeting",
		"recuérdame que Ana compró",
		"she didn't answer remind me to call",
	} {
		assert.Equal(t, intent.Reminder, intent.ClassifyAction(tokenizeText(text), calendarFacts), text)
	}
}

func TestANegatedOrQuestionedReminderIsNoAction(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"don't remind me to call Ana",
		"did I set a reminder",
		"delete the reminder to call Ana",
	} {
		assert.Equal(t, intent.NoAction, intent.ClassifyAction(tokenizeText(text), calendarFacts), text)
	}
}

func TestASaleDatedInTheFutureIsNoAction(t *testing.T) {
	t.Parallel()
	facts := saleFacts
	facts.IsFuture = true

	assert.Equal(t, intent.NoAction, intent.ClassifyAction(tokenizeText("sale to Ana of 2 teas"), facts))
}

func TestAListOfItemsForAContactIsASale(t *testing.T) {
	t.Parallel()
	facts := saleFacts
	facts.IsListOnly = true

	assert.Equal(t, intent.Sale, intent.ClassifyAction(tokenizeText("2 teas to Ana"), facts))
}
