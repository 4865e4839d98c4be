// Package intent decides what a sentence asks for: an action, the answer to a question, or nothing.
package intent

import (
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// Action is the kind of record that a sentence asks to create.
type Action int

// The actions.
const (
	NoAction Action = iota
	Sale
	Appointment
	Reminder
)

// Facts are the findings of the earlier stages.
type Facts struct {
	HasPerson bool
	// HasContact reports that the person matches at least one contact.
	HasContact bool
	// IsAboutRelative reports that the person only identifies someone else: "Ana's kids".
	IsAboutRelative bool
	// HasItem reports something that could have been sold, in the catalog or not.
	HasItem         bool
	HasKnownProduct bool
	HasQuantity     bool
	HasSeveralUnits bool
	IsListOnly      bool
	HasDate         bool
	// HasVagueDate reports a week or a month without a day.
	HasVagueDate bool
	HasTime      bool
	// HasClockTime reports an hour, as opposed to a part of the day.
	HasClockTime bool
	// IsPast and IsFuture are both false for a date that can be either, such as "Friday".
	IsPast   bool
	IsFuture bool
}

func (facts Facts) hasMoment() bool {
	return facts.HasDate || facts.HasTime
}

func (facts Facts) isFutureDay() bool {
	return facts.IsFuture && !facts.HasVagueDate
}

// ClassifyAction returns the action that sentence requests. A reminder phrase takes precedence
// over the words inside it. Otherwise the first cue that is not negated, questioned or cancelled
// decides.
func ClassifyAction(sentence *token.Sentence, facts Facts) Action {
	for _, cue := range sentence.ListPhrases(vocabulary.RemindVerb, vocabulary.ReminderNoun) {
		if isReminderCue(sentence, cue, facts) {
			return Reminder
		}
	}
	if sentence.Contains(vocabulary.CalendarSource) {
		return NoAction
	}
	for index := range sentence.Tokens {
		switch {
		case isSaleCue(sentence, index, facts):
			return Sale
		case isAppointmentCue(sentence, index, facts):
			return Appointment
		case isTaskCue(sentence, index, facts):
			return Reminder
		}
	}
	return classifyWithoutCue(sentence, facts)
}
