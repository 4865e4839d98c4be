package person

import (
	"slices"

	"holadia/backend/internal/assistant/number"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// contextStrength is how strongly the words around a span suggest that it is a person.
type contextStrength int

const (
	noContext contextStrength = iota
	// weakContext also fits a thing: "for X", "send X".
	weakContext
	// strongContext nearly always holds a person: "with X", "X bought", "call X".
	strongContext
)

func rateContext(sentence *token.Sentence, span token.Span) contextStrength {
	markerIndex := span.Start - 1
	// Some dialects put an article before a first name: "con la Carmen".
	if sentence.At(markerIndex).Has(vocabulary.NameArticle) && sentence.IsProperNoun(span.Start) {
		markerIndex--
	}
	marker := sentence.At(markerIndex)
	startsClause := span.Start == 0 || marker.EndsClause() || marker.Role == token.DateTimeRole
	next := sentence.At(span.End)

	switch {
	case marker.Has(vocabulary.With, vocabulary.Honorific, vocabulary.Relation, vocabulary.ContactVerb,
		vocabulary.MeetVerb, vocabulary.ScheduleVerb, vocabulary.SaleNoun),
		isBuyerSubject(sentence, span), isIndirectObject(sentence, span), marksPerson(sentence, markerIndex):
		return strongContext
	case marker.Has(vocabulary.MotionVerb, vocabulary.Obligation, vocabulary.Future):
		return noContext
	case marker.Has(vocabulary.ObjectMarker, vocabulary.Beneficiary, vocabulary.Topic, vocabulary.Conjunction,
		vocabulary.DeliveryVerb, vocabulary.SellVerb, vocabulary.CreateVerb, vocabulary.RemindVerb,
		vocabulary.AppointmentNoun, vocabulary.ActivityNoun, vocabulary.ReminderNoun, vocabulary.QuestionWord,
		vocabulary.PurchaseSubject, vocabulary.DebtSubject),
		sentence.At(span.End - 1).IsPossessive, next.Has(vocabulary.DebtSubject, vocabulary.MeetVerb),
		startsClause && (number.IsCountAt(sentence, span.End) || next.IsSymbol()),
		startsClause && isDistantBuyer(sentence, span):
		return weakContext
	default:
		return noContext
	}
}

// isBuyerSubject matches the X of "X just bought" and of "X me compró".
func isBuyerSubject(sentence *token.Sentence, span token.Span) bool {
	cursor := sentence.NewCursor(span.End)
	for !cursor.IsAt(vocabulary.BuyVerb, vocabulary.TransferVerb) {
		if !cursor.Accept(vocabulary.Clitic, vocabulary.Adverb) {
			return false
		}
	}
	return true
}

// isDistantBuyer matches the X of "X came by and bought".
func isDistantBuyer(sentence *token.Sentence, span token.Span) bool {
	for index := span.End + 1; index < len(sentence.Tokens); index++ {
		if sentence.At(index).Has(vocabulary.Conjunction) {
			return isBuyerSubject(sentence, token.Span{Start: index, End: index + 1})
		}
	}
	return false
}

// isIndirectObject matches the X of "sold X 2 shakes", "send X the catalog" and "me compró X un té".
func isIndirectObject(sentence *token.Sentence, span token.Span) bool {
	previous := sentence.At(span.Start - 1)
	followsVerb := previous.Has(vocabulary.SaleVerbs...) || previous.Has(vocabulary.DeliveryVerb)
	next := sentence.At(span.End)
	startsObject := number.IsCountAt(sentence, span.End) ||
		next.Has(vocabulary.Determiner) && !next.Has(vocabulary.Of, vocabulary.ObjectMarker)
	return followsVerb && startsObject
}

// marksPerson reports whether the preposition at index introduces a person. "To" does after
// "sold" or "send", but not in "remind me to".
func marksPerson(sentence *token.Sentence, index int) bool {
	marker, previous := sentence.At(index), sentence.At(index-1)
	if marker.Has(vocabulary.Beneficiary, vocabulary.Recipient) && previous.Has(vocabulary.SaleNoun) {
		return true
	}
	if !marker.Has(vocabulary.Recipient) || marker.Has(vocabulary.MotionVerb, vocabulary.Obligation, vocabulary.Future) {
		return false
	}
	if marker.Has(vocabulary.ObjectMarker) {
		return sentence.Contains(vocabulary.SaleVerbs...) || hasProductBefore(sentence, index) ||
			sentence.Contains(vocabulary.SaleNoun, vocabulary.ContactVerb, vocabulary.DeliveryVerb,
				vocabulary.MeetVerb, vocabulary.ScheduleVerb, vocabulary.AppointmentNoun)
	}
	hasTransfer := sentence.ContainsBetween(0, index, vocabulary.SaleVerbs...) ||
		sentence.ContainsBetween(0, index, vocabulary.SaleNoun, vocabulary.DeliveryVerb)
	return (hasTransfer || hasProductBefore(sentence, index)) && !previous.Has(vocabulary.RemindVerb)
}

func hasProductBefore(sentence *token.Sentence, index int) bool {
	return slices.ContainsFunc(sentence.Tokens[:index], func(current token.Token) bool { return current.IsProductWord })
}
