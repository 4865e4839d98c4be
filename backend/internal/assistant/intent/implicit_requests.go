package intent

import (
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

var nonRequestTags = []vocabulary.Tag{
	vocabulary.Negation, vocabulary.Hypothetical, vocabulary.Condition, vocabulary.Cancellation, vocabulary.Past,
}

// classifyWithoutCue recognizes a request by its parts alone: "2 shakes to Ana", "Ana tomorrow at 3".
func classifyWithoutCue(sentence *token.Sentence, facts Facts) Action {
	if !facts.HasPerson && !facts.HasDate || isQuestioned(sentence, len(sentence.Tokens)-1) {
		return NoAction
	}
	switch {
	case facts.HasPerson && isImplicitSale(facts):
		return Sale
	case facts.IsPast, sentence.Contains(vocabulary.SaleVerbs...), sentence.Contains(nonRequestTags...),
		!facts.isFutureDay() && sentence.Contains(vocabulary.PastForm):
		return NoAction
	case facts.HasPerson && isImplicitAppointment(sentence, facts):
		return Appointment
	case isImplicitTask(sentence, facts):
		return Reminder
	default:
		return NoAction
	}
}

func isImplicitSale(facts Facts) bool {
	return facts.IsListOnly && facts.HasQuantity && !facts.IsFuture && (facts.HasContact || facts.HasKnownProduct)
}

// isImplicitAppointment matches "Ana tomorrow at 3" and "yoga with Ana tomorrow".
func isImplicitAppointment(sentence *token.Sentence, facts Facts) bool {
	isTimeSlot := !facts.IsAboutRelative && facts.HasClockTime && (facts.HasDate || sentence.Contains(vocabulary.CreateVerb))
	isJointPlan := sentence.Contains(vocabulary.With) && (facts.isFutureDay() || facts.HasDate && facts.HasTime)
	return (isTimeSlot || isJointPlan) && !reportsContactActivity(sentence, sentence.GetClause(0))
}

// isImplicitTask matches a task whose verb no table lists: "surprise Ana tomorrow", "ir al banco el lunes".
func isImplicitTask(sentence *token.Sentence, facts Facts) bool {
	opening := sentence.At(findOpening(sentence, sentence.GetClause(0).End-1))
	if opening.Role != token.Unassigned || opening.IsProductWord {
		return false
	}
	mayBeVerb := opening.IsUnknownWord() || opening.Has(vocabulary.CommonWord)
	if mayBeVerb && sentence.Language.IsInfinitive(opening.Text) {
		isQuery := sentence.Contains(vocabulary.AgendaSubject, vocabulary.TotalsSubject) // consultar agenda de mañana
		return facts.HasDate && !facts.HasVagueDate && !isQuery
	}
	return opening.IsUnknownWord() && facts.isFutureDay() && facts.HasContact
}
