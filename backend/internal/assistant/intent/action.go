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
	IsListOnly      bool
	HasDate         bool
	HasTime         bool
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
	return classifyWithoutVerb(sentence, facts)
}

// classifyWithoutVerb recognizes "2 shakes to Ana" and "Ana tomorrow at 3".
func classifyWithoutVerb(sentence *token.Sentence, facts Facts) Action {
	if isQuestioned(sentence, 0) {
		return NoAction
	}
	hasCommand := sentence.Contains(vocabulary.CreateVerb)
	isSale := facts.IsListOnly && facts.HasQuantity && !facts.IsFuture &&
		(facts.HasContact || facts.HasKnownProduct && facts.HasPerson)
	isAppointment := facts.HasPerson && facts.HasTime && (facts.HasDate || hasCommand) && !facts.IsPast &&
		hasOnlyFunctionWords(sentence)
	switch {
	case isSale:
		return Sale
	case isAppointment:
		return Appointment
	default:
		return NoAction
	}
}

func hasOnlyFunctionWords(sentence *token.Sentence) bool {
	for _, current := range sentence.Tokens {
		isContentWord := current.Role == token.Unassigned && current.IsWord() && !current.IsFunctionWord()
		if isContentWord && !current.IsCourtesy() && !current.Has(vocabulary.CreateVerb, vocabulary.Honorific) {
			return false
		}
	}
	return true
}
