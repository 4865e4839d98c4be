package intent

import (
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// isReminderCue accepts "remind me to…" and "set a reminder", but not "remind me what she bought"
// or "the reminder was useful".
func isReminderCue(sentence *token.Sentence, cue token.Phrase, facts Facts) bool {
	if cue.Tag == vocabulary.ReminderNoun {
		hasContent := cue.End < len(sentence.Tokens) && !sentence.At(cue.End).Has(vocabulary.Cancellation, vocabulary.LookupVerb)
		isRequested := followsCreateVerb(sentence, cue.Start) || hasContent && isAtOpening(sentence, cue.Start) ||
			sentence.At(cue.Start-1).Has(vocabulary.IndefiniteArticle, vocabulary.Cardinal)
		return isRequested && isAsserted(sentence, cue.Start)
	}
	isRecall := sentence.NewCursor(cue.Start).IsAt(vocabulary.LookupVerb) && !facts.hasMoment()
	// "When I get home remind me" is a command, and "when did you remind me" is a question.
	isQuestion := sentence.At(cue.Start-1).IsFunctionWord() && followsQuestionWord(sentence, cue.Start)
	return !isRecall && !isQuestion && !isCommandNegated(sentence, cue.Start)
}

// isTaskCue accepts something that the user has to do: "call Ana", "tengo que cobrarle a Luz".
func isTaskCue(sentence *token.Sentence, index int, facts Facts) bool {
	cursor := sentence.NewCursor(index)
	startsTask := cursor.IsAt(vocabulary.Obligation, vocabulary.Future, vocabulary.ScheduleVerb, vocabulary.ImpliedTask) ||
		cursor.IsAt(vocabulary.TaskVerbs...)
	if !startsTask || facts.IsPast || !isAsserted(sentence, index) {
		return false
	}
	if schedulesTask(sentence, index) || cursor.IsAt(vocabulary.ImpliedTask) && facts.HasPerson {
		return true
	}
	if cursor.Accept(vocabulary.Obligation) {
		return isObligationTask(cursor, facts)
	}
	cursor.Accept(vocabulary.Future)
	return isAtOpening(sentence, index) && isImperativeTask(cursor, facts)
}

// schedulesTask matches "agenda llamar a Ana", where the object of the command is a task.
func schedulesTask(sentence *token.Sentence, index int) bool {
	cursor := sentence.NewCursor(index)
	return cursor.Accept(vocabulary.ScheduleVerb) && cursor.IsAtTaskInfinitive()
}

// isObligationTask judges what follows "need to".
func isObligationTask(cursor *token.Cursor, facts Facts) bool {
	cursor.Skip(vocabulary.Adverb)
	switch {
	case cursor.IsAt(vocabulary.TaskVerbs...):
		isGoal := cursor.IsAt(vocabulary.TotalsSubject) // need to sell more
		return facts.HasPerson || facts.hasMoment() || !isGoal
	case cursor.IsAt(vocabulary.LookupVerb):
		return false
	case cursor.Peek().Has(vocabulary.ScheduleVerb, vocabulary.CreateVerb):
		return facts.hasMoment() && !cursor.Sentence.Contains(vocabulary.ScheduleVerb, vocabulary.AppointmentNoun,
			vocabulary.CalendarTarget, vocabulary.SaleNoun)
	default:
		return facts.HasPerson || facts.hasMoment()
	}
}

// isImperativeTask judges a clause that opens with a verb.
func isImperativeTask(cursor *token.Cursor, facts Facts) bool {
	verb, ok := cursor.Sentence.GetPhrase(cursor.Index, vocabulary.TaskVerbs...)
	next := cursor.Sentence.At(verb.End)
	isMeeting := cursor.IsAt(vocabulary.AppointmentNoun) || next.Has(vocabulary.MeetVerb) // call with Ana
	isNoun := next.Has(vocabulary.Topic) && !next.Has(vocabulary.Of)                      // text from Ana
	isSubject := next.Has(vocabulary.Copula, vocabulary.ContactActivity)                  // Chase is away
	isSale := facts.IsListOnly && facts.HasQuantity && !facts.HasDate                     // sell 2 shakes to Ana
	isWish := cursor.PeekPrevious().Has(vocabulary.Wish) && (!facts.hasMoment() || facts.HasKnownProduct)
	switch {
	case !ok, isMeeting, isNoun, isSubject, isSale, isWish, cursor.IsAt(vocabulary.Cancellation) && !facts.hasMoment():
		return false
	case cursor.IsAt(vocabulary.LookupVerb) && verb.Tag != vocabulary.ContactVerb: // check the stock on Friday
		return facts.HasDate && !cursor.Sentence.Contains(vocabulary.AgendaSubject, vocabulary.TotalsSubject)
	case next.Has(vocabulary.LookupVerb), next.Has(vocabulary.FirstPerson) && !facts.hasMoment(): // tell me, give me
		return false
	default:
		return facts.HasContact || facts.hasMoment() || facts.HasPerson && verb.Tag == vocabulary.ContactVerb
	}
}
