package intent

import (
	"slices"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

func isAppointmentCue(sentence *token.Sentence, index int, facts Facts) bool {
	cue, ok := sentence.GetPhrase(index, vocabulary.ScheduleVerb, vocabulary.CalendarTarget,
		vocabulary.AppointmentNoun, vocabulary.ActivityNoun, vocabulary.MeetVerb)
	if !ok || !isAsserted(sentence, index) || isCancelledAfter(sentence, index) {
		return false
	}
	cursor := sentence.NewCursor(index)
	hasCommand := followsCreateVerb(sentence, cue.End)
	switch {
	case cursor.IsAt(vocabulary.ScheduleVerb):
		hasDetail := facts.HasPerson || facts.hasMoment() || sentence.Contains(vocabulary.AppointmentNoun, vocabulary.ActivityNoun)
		return hasDetail && !isAgendaNoun(sentence, cue, facts) && !schedulesTask(sentence, index)
	case cursor.IsAt(vocabulary.CalendarTarget):
		return hasCommand
	case hasCommand && cursor.IsAt(vocabulary.AppointmentNoun):
		return true
	case isPastMeeting(sentence, index, facts), !hasCommand && reportsContactActivity(sentence, sentence.GetClause(index)):
		return false
	case cursor.IsAt(vocabulary.AppointmentNoun):
		return facts.HasTime || (facts.HasPerson || facts.HasDate) && isAnnounced(sentence, index)
	case cursor.IsAt(vocabulary.ActivityNoun):
		return isPlannedActivity(facts, hasCommand)
	default:
		return facts.hasMoment() && (facts.HasPerson || sentence.At(cue.End).Has(vocabulary.With)) &&
			(facts.HasClockTime || !sentence.ContainsBetween(0, index, vocabulary.Wish))
	}
}

// isPlannedActivity reports whether a meal or a party is an appointment. In "2 cafés a Ana hoy", it
// is a product.
func isPlannedActivity(facts Facts, hasCommand bool) bool {
	switch {
	case facts.IsListOnly && facts.HasQuantity:
		return false
	case facts.HasPerson:
		return hasCommand || facts.hasMoment()
	default:
		return hasCommand && facts.hasMoment() || facts.HasDate && facts.HasClockTime
	}
}

// isAgendaNoun tells the noun in "my schedule" and "agenda de hoy" from the verb in "agenda a Ana".
func isAgendaNoun(sentence *token.Sentence, cue token.Phrase, facts Facts) bool {
	previous := sentence.At(cue.Start - 1)
	if previous.IsPossessive || previous.Has(vocabulary.Determiner) && !previous.Has(vocabulary.Clitic) {
		return true
	}
	hasObject := facts.HasPerson || facts.HasTime || sentence.Contains(vocabulary.AppointmentNoun, vocabulary.ActivityNoun) ||
		sentence.At(cue.End).IsUnknownWord() || sentence.At(cue.End).Has(vocabulary.Determiner, vocabulary.CommonWord)
	return !hasObject
}

// reportsContactActivity reports whether span tells of a plan without the user: "Ana works tomorrow at 8".
func reportsContactActivity(sentence *token.Sentence, span token.Span) bool {
	return slices.ContainsFunc(sentence.ListPhrases(vocabulary.ContactActivity), func(activity token.Phrase) bool {
		previous := sentence.At(activity.Start - 1)
		followsSubject := previous.Role == token.PersonRole || previous.Has(vocabulary.Pronoun, vocabulary.Copula)
		return followsSubject && activity.Overlaps(span)
	})
}

// isPastMeeting reports whether the meeting at index already happened: "had coffee with Ana", or
// "demo with Ana today, she bought 2 shakes".
func isPastMeeting(sentence *token.Sentence, index int, facts Facts) bool {
	clause := sentence.GetClause(index)
	endedInSale := facts.HasKnownProduct && !facts.HasTime && sentence.Contains(vocabulary.SaleVerbs...)
	return facts.IsPast ||
		!facts.IsFuture && (endedInSale || sentence.ContainsBetween(clause.Start, clause.End, vocabulary.Past))
}

// isAnnounced reports whether the noun at index is the subject of its clause or follows "I have".
// It is not in "she is in a meeting" or "nervous about the demo".
func isAnnounced(sentence *token.Sentence, index int) bool {
	opening := findOpening(sentence, index)
	return sentence.At(index-1).Has(vocabulary.Copula) || // they are meeting
		sentence.ContainsBetween(opening, index, vocabulary.HaveVerb, vocabulary.Future) ||
		!sentence.ContainsBetween(opening, index, vocabulary.Preposition, vocabulary.Topic, vocabulary.Copula,
			vocabulary.Beneficiary, vocabulary.Pronoun)
}
