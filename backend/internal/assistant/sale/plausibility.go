package sale

import (
	"strings"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// isPlausible requires evidence for an unknown product, and for a product word that is also a
// common word: a count before it, or its position in the list of what was sold.
func isPlausible(sentence *token.Sentence, candidate item) bool {
	first := sentence.At(candidate.name.Start)
	isKnown := len(candidate.products) > 0
	if isKnown && (candidate.name.Len() > 1 || first.IsUnknownWord() || first.IsNumeric()) {
		return true
	}

	previousIndex := findIntroducer(sentence, candidate)
	previous := sentence.At(previousIndex)
	switch {
	case sentence.At(candidate.Start).Has(vocabulary.TransferVerb, vocabulary.SaleNoun): // placed an order
		return false
	case previous.Has(vocabulary.SaleVerbs...), continuesList(sentence, previousIndex, candidate):
		return true
	case previous.Has(vocabulary.Preposition, vocabulary.Recipient, vocabulary.Beneficiary, vocabulary.Topic):
		return isKnown && candidate.count != nil
	case candidate.count != nil:
		return isKnown || sentence.At(candidate.Start).IsNumber() || previous.Role != token.Unassigned ||
			sentence.GetClause(candidate.Start).Start == candidate.Start
	default: // "sold Ana the lipstick" has an object, and "Ana la enfermera" does not.
		determiner := sentence.At(candidate.Start - 1)
		isObject := determiner.Has(vocabulary.Determiner) && !determiner.Has(vocabulary.Of, vocabulary.NameArticle)
		return previous.Role == token.PersonRole && (isKnown || isObject)
	}
}

// findIntroducer returns the index of the word before an item and its determiner.
func findIntroducer(sentence *token.Sentence, current item) int {
	if sentence.At(current.Start - 1).Has(vocabulary.Determiner) {
		return current.Start - 2
	}
	return current.Start - 1
}

// continuesList reports whether a comma or an "and" joins candidate to the previous item. The
// "adored" of "2 shakes and adored them" starts a clause instead.
func continuesList(sentence *token.Sentence, previousIndex int, candidate item) bool {
	hasConjunction := sentence.At(previousIndex).Has(vocabulary.Conjunction)
	if hasConjunction {
		previousIndex--
	}
	previous, next := sentence.At(previousIndex), sentence.At(candidate.End)
	followsItem := previous.Role == token.ProductRole || previous.Role == token.PriceRole
	endsListEntry := sentence.At(candidate.End-1).EndsClause() || isItemBoundary(next)
	return followsItem && (hasConjunction || strings.ContainsAny(previous.Separator, ",\n")) &&
		(candidate.count != nil || endsListEntry)
}

// isItemBoundary reports whether next is what usually follows an item: its buyer, price or date,
// another item, or the end of the sentence.
func isItemBoundary(next token.Token) bool {
	return !next.IsWord() || next.Role != token.Unassigned ||
		next.Has(vocabulary.Recipient, vocabulary.Beneficiary, vocabulary.Conjunction)
}
