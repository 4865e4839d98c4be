// Package title writes appointment titles and reminder texts: the user's own words, without the
// command and the date.
package title

import (
	"cmp"
	"fmt"
	"strings"

	"holadia/backend/internal/assistant/reply"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// BuildAppointmentTitle turns "book a demo with Ana on Friday" into "Demo with Ana". momentSpans
// are the tokens that state the date and time.
func BuildAppointmentTitle(sentence *token.Sentence, momentSpans []token.Span, messages *reply.Messages) string {
	words := newSelection(sentence, momentSpans)
	for _, phrase := range sentence.ListPhrases(vocabulary.CalendarTarget) {
		words.removeCommand(phrase.Span)
	}
	if commands := sentence.ListPhrases(vocabulary.ScheduleVerb); len(commands) > 0 {
		words.removeCommand(commands[0].Span)
	}
	words.removeParticles()
	words.trimStart(vocabulary.CreateVerb, vocabulary.HaveVerb, vocabulary.Determiner, vocabulary.ObjectMarker)
	if !words.getFirst().Has(vocabulary.AppointmentNoun) {
		words.reduceToPerson()
	}

	text := words.buildText()
	switch {
	case text == "":
		return messages.AppointmentTitle
	case words.isOnlyPerson():
		return fmt.Sprintf(messages.AppointmentTitleOf, text)
	case words.getFirst().Has(vocabulary.With):
		return messages.AppointmentTitle + " " + text
	default:
		return token.Capitalize(text)
	}
}

// BuildReminderText turns "remind me on Friday to call Ana" into "Call Ana".
func BuildReminderText(sentence *token.Sentence, momentSpans []token.Span, messages *reply.Messages) string {
	words := newSelection(sentence, momentSpans)
	commands := sentence.ListPhrases(vocabulary.RemindVerb, vocabulary.ReminderNoun)
	if len(commands) > 0 && !remindsSomeoneElse(sentence, commands[0]) {
		words.removeCommand(commands[0].Span)
	}
	words.trimStart()

	text := words.buildText()
	for opening, standalone := range sentence.Language.TaskOpenings {
		if rest, ok := strings.CutPrefix(text, opening+" "); ok {
			text = standalone + " " + rest
		}
	}
	return cmp.Or(token.Capitalize(text), messages.ReminderText)
}

// remindsSomeoneElse matches "remind Ana to pay", where reminding is the task itself.
func remindsSomeoneElse(sentence *token.Sentence, command token.Phrase) bool {
	cursor := sentence.NewCursor(command.End)
	cursor.Accept(vocabulary.ObjectMarker)
	return command.Tag == vocabulary.RemindVerb && cursor.Peek().Role == token.PersonRole &&
		sentence.At(command.End-1).Has(vocabulary.ContactVerb)
}
