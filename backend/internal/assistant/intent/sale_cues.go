package intent

import (
	"holadia/backend/internal/assistant/number"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// ReportsFutureSale matches "sold Ana 2 shakes tomorrow", which only its date keeps from being a Sale.
func ReportsFutureSale(sentence *token.Sentence, facts Facts) bool {
	factsWithoutFuture := facts
	factsWithoutFuture.IsFuture = false
	return facts.IsFuture && ClassifyAction(sentence, factsWithoutFuture) == Sale
}

func isSaleCue(sentence *token.Sentence, index int, facts Facts) bool {
	cue, ok := sentence.GetPhrase(index, vocabulary.SellVerb, vocabulary.BuyVerb, vocabulary.TransferVerb,
		vocabulary.ReceiptVerb, vocabulary.InstallmentVerb, vocabulary.SaleNoun)
	if !ok || !isAsserted(sentence, index) || !isNewSale(sentence, cue, facts) {
		return false
	}
	switch cue.Tag {
	case vocabulary.SellVerb:
		return (facts.HasItem || facts.HasPerson) && !isSoldByContact(sentence, index)
	case vocabulary.BuyVerb:
		return facts.HasContact || facts.HasKnownProduct || facts.HasPerson && facts.HasQuantity
	case vocabulary.TransferVerb:
		hasBuyer := facts.HasPerson || facts.HasQuantity && sentence.At(index-1).Has(vocabulary.Pronoun, vocabulary.Relation)
		return hasBuyer && (facts.HasKnownProduct || facts.HasContact && facts.HasSeveralUnits)
	case vocabulary.ReceiptVerb:
		return facts.HasPerson && facts.HasKnownProduct && sentence.Contains(vocabulary.SaleSource)
	case vocabulary.InstallmentVerb:
		return facts.HasPerson && isAtCountedProduct(sentence.NewCursor(cue.End))
	default:
		return followsCreateVerb(sentence, index) || facts.HasKnownProduct && facts.HasQuantity ||
			isAtOpening(sentence, index) && (facts.HasPerson || facts.HasKnownProduct)
	}
}

// isAtCountedProduct matches "2 batidos", but not "200 del batido".
func isAtCountedProduct(cursor *token.Cursor) bool {
	_, hasCount := number.ReadCount(cursor)
	return hasCount && number.IsBeforeProduct(cursor)
}

// isNewSale rules out a future or cancelled sale, a summary ("sold 30 this month") and a purchase
// that was not from the user.
func isNewSale(sentence *token.Sentence, cue token.Phrase, facts Facts) bool {
	clause := sentence.GetClause(cue.Start)
	isSummary := facts.HasVagueDate && !facts.HasPerson
	return !facts.IsFuture && !isSummary && !isCancelledAfter(sentence, cue.Start) && hasSaleableObject(sentence, cue) &&
		!sentence.ContainsBetween(clause.Start, clause.End, vocabulary.OtherPurchase) &&
		!sentence.ContainsEarlierInClause(cue.Start, vocabulary.Deferral)
}

// hasSaleableObject rules out "sold Ana nothing", "bought a new car" and "took a tea sample".
func hasSaleableObject(sentence *token.Sentence, cue token.Phrase) bool {
	cursor := sentence.NewCursor(cue.End)
	for ; !cursor.IsAt(vocabulary.Negation, vocabulary.NonSaleNoun); cursor.Index++ {
		current := cursor.Peek()
		continuesObject := current.Role == token.PersonRole || current.Role == token.ProductRole || current.IsProductWord ||
			current.IsNumber() || current.Has(vocabulary.Determiner, vocabulary.Pronoun, vocabulary.CreateVerb)
		if !continuesObject || current.EndsClause() {
			return true
		}
	}
	previous := cursor.PeekPrevious()
	followsObject := previous.IsProductWord || previous.Role == token.ProductRole || previous.Has(vocabulary.Pronoun)
	negatesNextClause := cursor.IsAt(vocabulary.Negation) && followsObject // bought 2 teas didn't pay
	return cursor.Peek().IsProductWord || negatesNextClause
}

// isSoldByContact matches a partner's own sale: "Keisha sold 10 shakes".
func isSoldByContact(sentence *token.Sentence, index int) bool {
	previous := sentence.At(index - 1)
	return previous.Role == token.PersonRole && !previous.EndsClause() &&
		!sentence.ContainsBetween(0, index, vocabulary.Recipient, vocabulary.With, vocabulary.Past)
}
