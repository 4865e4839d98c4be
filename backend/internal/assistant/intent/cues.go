package intent

import (
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

var taskVerbs = []vocabulary.Tag{vocabulary.ContactVerb, vocabulary.DeliveryVerb, vocabulary.TaskVerb}

// isReminderCue accepts "remind me to…" and "set a reminder", but not "remind me what she bought"
// or "the reminder was useful".
func isReminderCue(sentence *token.Sentence, cue token.Phrase, facts Facts) bool {
	if cue.Tag == vocabulary.ReminderNoun {
		hasContent := cue.End < len(sentence.Tokens) && !sentence.At(cue.End).Has(vocabulary.Cancellation, vocabulary.LookupVerb)
		isRequested := followsCreateVerb(sentence, cue.Start) || hasContent && isAtOpening(sentence, cue.Start) ||
			sentence.At(cue.Start-1).Has(vocabulary.IndefiniteArticle, vocabulary.Cardinal)
		return isRequested && !isDenied(sentence, cue.Start) && !isQuestioned(sentence, cue.Start)
	}
	isRecall := sentence.NewCursor(cue.Start).IsAt(vocabulary.LookupVerb) && !facts.hasMoment()
	// "When I get home remind me" is a command, and "when did you remind me" is a question.
	isQuestion := sentence.At(cue.Start-1).IsFunctionWord() && followsQuestionWord(sentence, cue.Start)
	return !isRecall && !isQuestion && !isDenied(sentence, cue.Start)
}

func isSaleCue(sentence *token.Sentence, index int, facts Facts) bool {
	cue, ok := sentence.GetPhrase(index, vocabulary.SellVerb, vocabulary.BuyVerb, vocabulary.TransferVerb, vocabulary.SaleNoun)
	if !ok || facts.IsFuture || !isAsserted(sentence, index) || isCancelledAfter(sentence, index) {
		return false
	}
	clause := sentence.GetClause(index)
	if sentence.ContainsBetween(clause.Start, clause.End, vocabulary.OwnPurchase) {
		return false
	}
	switch cue.Tag {
	case vocabulary.SellVerb:
		return (facts.HasItem || facts.HasPerson) && !isSoldByContact(sentence, index)
	case vocabulary.BuyVerb:
		return facts.HasContact || facts.HasKnownProduct || facts.HasPerson && facts.HasQuantity
	case vocabulary.TransferVerb:
		isGiveaway := sentence.ContainsBetween(cue.End, findNextProduct(sentence, cue.End)+2, vocabulary.NonSaleNoun)
		return !isGiveaway && facts.HasKnownProduct && (facts.HasPerson || facts.HasQuantity)
	default:
		return followsCreateVerb(sentence, index) || facts.HasKnownProduct && facts.HasQuantity ||
			isAtOpening(sentence, index) && (facts.HasPerson || facts.HasKnownProduct)
	}
}

// isSoldByContact matches a partner's own sale: "Keisha sold 10 shakes".
func isSoldByContact(sentence *token.Sentence, index int) bool {
	previous := sentence.At(index - 1)
	return previous.Role == token.PersonRole && !previous.EndsClause() &&
		!sentence.ContainsBetween(0, index, vocabulary.Recipient, vocabulary.With, vocabulary.Past)
}

// findNextProduct returns the index of the first product word from start, or start when there is none.
func findNextProduct(sentence *token.Sentence, start int) int {
	for index := start; index < len(sentence.Tokens); index++ {
		if sentence.At(index).IsProductWord {
			return index
		}
	}
	return start
}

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
		return !isAgendaNoun(sentence, cue, facts) && (facts.HasPerson || facts.hasMoment() ||
			sentence.Contains(vocabulary.AppointmentNoun, vocabulary.ActivityNoun))
	case cursor.IsAt(vocabulary.CalendarTarget):
		return hasCommand
	case hasCommand && cursor.IsAt(vocabulary.AppointmentNoun):
		return true
	case isOver(sentence, index, facts):
		return false
	case cursor.IsAt(vocabulary.AppointmentNoun):
		return facts.hasMoment() || facts.HasPerson && isAnnounced(sentence, index)
	case cursor.IsAt(vocabulary.ActivityNoun):
		isPlanned := hasCommand || facts.HasDate && facts.HasTime
		return !facts.IsListOnly && (facts.HasPerson && (hasCommand || facts.hasMoment()) || isPlanned && facts.hasMoment())
	default:
		return facts.hasMoment() && (facts.HasPerson || sentence.At(cue.End).Has(vocabulary.With))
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

// isOver reports whether the meeting at index already happened: "had coffee with Ana", or
// "demo with Ana today, she bought 2 shakes".
func isOver(sentence *token.Sentence, index int, facts Facts) bool {
	clause := sentence.GetClause(index)
	endedInSale := facts.HasKnownProduct && !facts.HasTime && sentence.Contains(vocabulary.SaleVerbs...)
	return facts.IsPast ||
		!facts.IsFuture && (endedInSale || sentence.ContainsBetween(clause.Start, clause.End, vocabulary.Past))
}

// isAnnounced reports whether the noun at index opens its clause or follows "I have".
func isAnnounced(sentence *token.Sentence, index int) bool {
	return isAtOpening(sentence, index) ||
		sentence.ContainsBetween(sentence.GetClause(index).Start, index, vocabulary.HaveVerb)
}

// isTaskCue accepts something that the user has to do: "call Ana", "tengo que cobrarle a Luz".
func isTaskCue(sentence *token.Sentence, index int, facts Facts) bool {
	cursor := sentence.NewCursor(index)
	isObligation := cursor.Accept(vocabulary.Obligation)
	if !isObligation {
		cursor.Accept(vocabulary.Future)
	}
	cursor.Skip(vocabulary.Adverb)
	hasTaskVerb := cursor.IsAt(taskVerbs...)
	if !isObligation && !hasTaskVerb {
		return false
	}
	isOwnTask := isAtOpening(sentence, index) || isObligation && sentence.At(index-1).Role != token.PersonRole
	if !isOwnTask || facts.IsPast || !isAsserted(sentence, index) {
		return false
	}

	switch {
	case cursor.IsAt(vocabulary.ScheduleVerb, vocabulary.CreateVerb) && !hasTaskVerb:
		return facts.hasMoment() && !sentence.Contains(vocabulary.ScheduleVerb, vocabulary.AppointmentNoun, vocabulary.CalendarTarget)
	case cursor.IsAt(vocabulary.LookupVerb) && !isObligation && !cursor.IsAt(vocabulary.ContactVerb):
		return facts.HasDate && !sentence.Contains(vocabulary.AgendaSubject)
	case cursor.IsAt(vocabulary.LookupVerb) && sentence.At(cursor.Index+1).Has(vocabulary.Pronoun, vocabulary.QuestionWord):
		return false
	case isObligation:
		return facts.HasPerson || facts.hasMoment() || hasTaskVerb
	default:
		return facts.HasContact || facts.hasMoment() || facts.HasPerson && cursor.IsAt(vocabulary.ContactVerb)
	}
}

func followsCreateVerb(sentence *token.Sentence, index int) bool {
	return sentence.ContainsBetween(sentence.GetClause(index-1).Start, index, vocabulary.CreateVerb, vocabulary.ScheduleVerb)
}
