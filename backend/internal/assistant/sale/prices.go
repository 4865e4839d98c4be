package sale

import (
	"math/big"
	"slices"

	"holadia/backend/internal/assistant/number"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

const (
	centsPerUnit   = 100
	minSpokenCents = 10
)

// price is a phrase such as "at 18 each" or "por $50".
type price struct {
	token.Span
	amount    *big.Rat
	isPerUnit bool
}

// readPrices returns the prices of sentence in order and assigns their tokens.
func readPrices(sentence *token.Sentence, prefixTags ...vocabulary.Tag) []price {
	var prices []price
	for start := 0; start < len(sentence.Tokens); start++ {
		if current, ok := readPrice(sentence, start, prefixTags); ok {
			sentence.AssignRole(current.Span, token.PriceRole)
			prices = append(prices, current)
			start = current.End - 1
		}
	}
	return prices
}

func readPrice(sentence *token.Sentence, start int, prefixTags []vocabulary.Tag) (price, bool) {
	cursor := sentence.NewCursor(start)
	prefix, hasPrefix := sentence.GetPhrase(start, prefixTags...)
	if hasPrefix {
		cursor.Index = prefix.End
	}
	followsPayment := findPreviousWord(sentence, cursor.Index).Has(vocabulary.PaymentVerb)
	if isOtherAmount(cursor) {
		return price{}, false
	}

	isArticle := cursor.Peek().Has(vocabulary.Determiner) // a una clienta
	amount, hasCurrency := readAmount(cursor)
	if amount == nil || isBeforeAdjustment(cursor) || !hasCurrency && !hasPrefix && cursor.IsAt(vocabulary.Distributive) {
		return price{}, false
	}
	isCount := isArticle || isBeforeItem(cursor) // paid for 2 shakes
	suffix, hasSuffix := sentence.GetPhrase(cursor.Index, vocabulary.UnitPriceSuffix, vocabulary.TotalSuffix)
	suffixCountsProduct := suffix.Tag == vocabulary.TotalSuffix && sentence.At(suffix.End).IsProductWord // 50 por los dos tés
	if hasSuffix && !suffixCountsProduct {
		cursor.Index = suffix.End
	}
	isIntroduced := (hasPrefix || followsPayment) && !isCount
	if !hasCurrency && !hasSuffix && !isIntroduced {
		return price{}, false
	}
	isPerUnit := suffix.Tag == vocabulary.UnitPriceSuffix || !hasSuffix && prefix.Tag == vocabulary.UnitPricePrefix
	return price{Span: token.Span{Start: start, End: cursor.Index}, amount: amount, isPerUnit: isPerUnit}, true
}

// isOtherAmount reports whether the words before the cursor introduce money that is not a price:
// a discount, a debt, or a payment that leaves a debt.
func isOtherAmount(cursor *token.Cursor) bool {
	previous := findPreviousWord(cursor.Sentence, cursor.Index)
	return previous.Has(vocabulary.Adjustment) && !previous.Has(vocabulary.Preposition) ||
		previous.Has(vocabulary.PaymentVerb) && cursor.Sentence.Contains(vocabulary.DebtSubject)
}

// isBeforeAdjustment matches the end of the 5 in "$5 off", but not in "paid $5 owes the rest".
func isBeforeAdjustment(cursor *token.Cursor) bool {
	return cursor.IsAt(vocabulary.Adjustment) && !cursor.IsAt(vocabulary.DebtSubject) && !cursor.PeekPrevious().EndsClause()
}

// findPreviousWord returns the "charged" of "charged Ana $56", given the index of the number.
func findPreviousWord(sentence *token.Sentence, index int) token.Token {
	for _, previous := range slices.Backward(sentence.Tokens[:index]) {
		if previous.Role != token.PersonRole && !previous.Has(vocabulary.Currency) {
			return previous
		}
	}
	return token.Token{}
}

func isBeforeItem(cursor *token.Cursor) bool {
	lookahead := *cursor
	lookahead.Accept(vocabulary.Of)
	next := lookahead.Peek()
	isUnknownProduct := next.IsUnknownWord() && next.Role == token.Unassigned && !cursor.PeekPrevious().EndsClause()
	return isUnknownProduct || number.IsBeforeProduct(&lookahead) ||
		cursor.IsAt(vocabulary.DayUnit, vocabulary.MonthUnit, vocabulary.OrdinalSuffix)
}

// readAmount reads "$18.50", "50 pesos" or "18 con 50". It returns nil when no number is at the cursor.
func readAmount(cursor *token.Cursor) (amount *big.Rat, hasCurrency bool) {
	hasCurrency = cursor.Accept(vocabulary.Currency)
	amount, ok := number.ReadDecimal(cursor)
	if !ok {
		return nil, false
	}
	// In "tea x2 $40", the sign belongs to the next number.
	startsNextAmount := cursor.Peek().IsSymbol() && cursor.Peek().Separator == "" && cursor.Sentence.At(cursor.Index+1).IsNumeric()
	if !startsNextAmount && cursor.Accept(vocabulary.Currency) {
		hasCurrency = true
	}
	return amount.Add(amount, big.NewRat(int64(readCents(cursor)), centsPerUnit)), hasCurrency
}

// readCents reads the end of "eighteen fifty", "18 con 50" or "18 dollars and 5 cents".
func readCents(cursor *token.Cursor) int {
	if cursor.PeekPrevious().EndsClause() {
		return 0
	}
	lookahead := *cursor
	isSpoken := lookahead.Accept(vocabulary.CentsPrefix) || lookahead.Peek().IsWord()
	cents, ok := number.ReadInteger(&lookahead, 1, centsPerUnit-1)
	isImplicit := isSpoken && cents >= minSpokenCents && !isBeforeItem(&lookahead)
	isExplicit := lookahead.Accept(vocabulary.Cents)
	if !ok || !isExplicit && !isImplicit {
		return 0
	}
	*cursor = lookahead
	return cents
}
