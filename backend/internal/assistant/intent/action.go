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

// classifyWithoutCue recognizes a request by its parts alone: "2 shakes to Ana", "Ana tomorrow at 3",
// "yoga with Ana tomorrow" and "surprise Ana tomorrow".
func classifyWithoutCue(sentence *token.Sentence, facts Facts) Action {
	if !facts.HasPerson || isQuestioned(sentence, len(sentence.Tokens)-1) {
		return NoAction
	}
	if facts.IsListOnly && facts.HasQuantity && !facts.IsFuture && (facts.HasContact || facts.HasKnownProduct) {
		return Sale
	}
	if facts.IsPast || sentence.Contains(vocabulary.SaleVerbs...) || sentence.Contains(vocabulary.Negation,
		vocabulary.Hypothetical, vocabulary.Condition, vocabulary.Cancellation, vocabulary.Past) {
		return NoAction
	}

	isUpcoming := facts.IsFuture && !facts.HasVagueDate
	switch {
	case !isUpcoming && sentence.Contains(vocabulary.PastForm):
		return NoAction
	case facts.HasClockTime && (facts.HasDate || sentence.Contains(vocabulary.CreateVerb)),
		(isUpcoming || facts.HasDate && facts.HasTime) && sentence.Contains(vocabulary.With):
		return Appointment
	case isUpcoming && facts.HasContact && opensWithUnknownVerb(sentence):
		return Reminder
	default:
		return NoAction
	}
}

func opensWithUnknownVerb(sentence *token.Sentence) bool {
	opening := sentence.At(findOpening(sentence, sentence.GetClause(0).End-1))
	return opening.Role == token.Unassigned && opening.IsUnknownWord() && !opening.IsProductWord
}
