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

var weakMarkers = []vocabulary.Tag{
	vocabulary.ObjectMarker, vocabulary.Beneficiary, vocabulary.Topic, vocabulary.Conjunction,
	vocabulary.DeliveryVerb, vocabulary.SellVerb, vocabulary.CreateVerb, vocabulary.RemindVerb,
	vocabulary.AppointmentNoun, vocabulary.ActivityNoun, vocabulary.ReminderNoun,
	vocabulary.QuestionWord, vocabulary.DebtSubject,
}

func rateContext(sentence *token.Sentence, span token.Span) contextStrength {
	markerIndex := span.Start - 1
	// Some dialects put an article before a first name: "con la Carmen".
	if sentence.At(markerIndex).Has(vocabulary.NameArticle) && sentence.IsProperNoun(span.Start) {
		markerIndex--
	}
	marker := sentence.At(markerIndex)
	isCommonNoun := marker.Has(vocabulary.ObjectMarker) && marker.Has(vocabulary.Determiner) && // al sol
		!sentence.IsProperNoun(span.Start)

	switch {
	case introducesPerson(sentence, markerIndex), isBuyerSubject(sentence, span), isIndirectObject(sentence, span):
		return strongContext
	case isVerbParticle(marker), isCommonNoun:
		return noContext
	case marker.Has(weakMarkers...), marker.Has(vocabulary.Recipient) && sentence.IsProperNoun(span.Start),
		sentence.At(span.End - 1).IsPossessive, isSubject(sentence, span):
		return weakContext
	default:
		return noContext
	}
}

// introducesPerson reports whether a person follows the word at index: "with", "doña", "call".
func introducesPerson(sentence *token.Sentence, index int) bool {
	marker, previous := sentence.At(index), sentence.At(index-1)
	switch {
	case marker.Has(vocabulary.With, vocabulary.Honorific, vocabulary.Relation, vocabulary.SaleNoun, vocabulary.PersonMarker):
		return true
	case marker.Has(vocabulary.ContactVerb, vocabulary.MeetVerb, vocabulary.ScheduleVerb):
		isNoun := previous.Has(vocabulary.Determiner) && !previous.Has(vocabulary.Clitic) // the phone bill
		return !isNoun
	case marker.Has(vocabulary.Beneficiary):
		return previous.Has(vocabulary.SaleNoun, vocabulary.AppointmentNoun)
	default:
		return marker.Has(vocabulary.Recipient) && !isVerbParticle(marker) && isRecipientExpected(sentence, index)
	}
}

// isVerbParticle matches the "to" of "go to" and "need to".
func isVerbParticle(marker token.Token) bool {
	return marker.Has(vocabulary.MotionVerb, vocabulary.Obligation, vocabulary.Future)
}

// isSubject matches the X of "X owes me", "mañana llega X" and "X: 2 shakes", but not of "hope you
// are well".
func isSubject(sentence *token.Sentence, span token.Span) bool {
	previous, next := sentence.At(span.Start-1), sentence.At(span.End)
	hasPersonalVerb := previous.Has(vocabulary.PersonalVerb) ||
		next.Has(vocabulary.PersonalVerb) && !previous.Has(vocabulary.Determiner) // la luz vuelve
	if next.Has(vocabulary.DebtSubject, vocabulary.MeetVerb) || hasPersonalVerb && sentence.At(span.Start).IsContactWord {
		return true
	}
	opensClause := sentence.GetClause(span.Start).Start == span.Start || previous.Role == token.DateTimeRole ||
		previous.Has(vocabulary.Complementizer)
	if !opensClause || previous.Has(vocabulary.Recipient) {
		return false
	}
	if sentence.At(span.Start).IsContactWord {
		takesObject := next.Has(vocabulary.Pronoun, vocabulary.Determiner) || next.IsContactWord
		return !takesObject || next.Has(vocabulary.Clitic) || next.IsNumber()
	}
	return next.IsNumber() || next.IsSymbol() || isDistantBuyer(sentence, span) ||
		next.Has(vocabulary.Negation, vocabulary.Hypothetical, vocabulary.Copula, vocabulary.Conjunction,
			vocabulary.Clitic, vocabulary.Obligation)
}

// identifiesRelative matches the X of "X's sister" and of "la hermana de X".
func identifiesRelative(sentence *token.Sentence, span token.Span) bool {
	return sentence.At(span.End-1).IsPossessive && sentence.At(span.End).Has(vocabulary.Relation, vocabulary.Relatives) ||
		sentence.At(span.Start-1).Has(vocabulary.Of) && sentence.At(span.Start-2).Has(vocabulary.Relation, vocabulary.Relatives)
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

// isRecipientExpected reports whether the "to" or "a" at index leads to a person. It does after
// "sold" or "send", but not in "remind me to".
func isRecipientExpected(sentence *token.Sentence, index int) bool {
	marker, previous := sentence.At(index), sentence.At(index-1)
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
