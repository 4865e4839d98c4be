package intent

import (
	"slices"

	"holadia/backend/internal/api"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

var subjectTags = []vocabulary.Tag{
	vocabulary.DebtSubject, vocabulary.ExpirySubject, vocabulary.PurchaseSubject, vocabulary.StockSubject,
	vocabulary.MyDaySubject, vocabulary.TotalsSubject, vocabulary.AgendaSubject,
}

// ClassifyQuery returns the question that sentence asks, or false when it is not one that the app
// can answer. The subjects are tried from the most specific to the least.
func ClassifyQuery(sentence *token.Sentence, facts Facts) (api.AssistantQueryType, bool) {
	isStatement := facts.HasPerson && facts.HasQuantity // Ana sold 10 shakes
	isQuery := isQuestion(sentence) || isSearchPhrase(sentence) && !isStatement
	if !isQuery || sentence.Contains(vocabulary.Cancellation) {
		return "", false
	}
	switch {
	case sentence.Contains(vocabulary.DebtSubject):
		return api.AssistantQueryTypeBalances, true
	case sentence.Contains(vocabulary.ExpirySubject):
		return api.AssistantQueryTypeExpiring, true
	case sentence.Contains(vocabulary.PurchaseSubject) && facts.HasPerson:
		return api.AssistantQueryTypeLastPurchase, true
	case sentence.Contains(vocabulary.StockSubject, vocabulary.HaveVerb) && facts.HasKnownProduct &&
		!sentence.Contains(vocabulary.TotalsSubject):
		return api.AssistantQueryTypeStock, true
	case sentence.Contains(vocabulary.MyDaySubject) && !facts.HasPerson:
		return api.AssistantQueryTypeMyDay, true
	case sentence.Contains(vocabulary.TotalsSubject) && !facts.HasContact:
		return api.AssistantQueryTypeMonthTotals, true
	case sentence.Contains(vocabulary.AgendaSubject), sentence.Contains(vocabulary.HaveVerb) && facts.HasDate:
		// The day of a meeting with someone is what the user is asking, so no day's agenda answers it.
		return api.AssistantQueryTypeAgenda, facts.HasDate || !facts.HasPerson
	case sentence.Contains(vocabulary.StockSubject):
		return api.AssistantQueryTypeStock, true
	default:
		return "", false
	}
}

// isQuestion reports whether any clause of sentence asks something.
func isQuestion(sentence *token.Sentence) bool {
	for _, opener := range sentence.ListPhrases(vocabulary.QuestionWord, vocabulary.LookupVerb) {
		if isAtOpening(sentence, opener.Start) || sentence.At(opener.Start-1).Has(vocabulary.Obligation) {
			return true
		}
	}
	return len(sentence.Tokens) > 0 && hasQuestionMark(sentence, len(sentence.Tokens)-1)
}

// isSearchPhrase matches a subject typed like a search: "points this month", "Ana's last purchase".
func isSearchPhrase(sentence *token.Sentence) bool {
	return !slices.ContainsFunc(sentence.Tokens, func(current token.Token) bool {
		isSearchTerm := current.Role != token.Unassigned || current.IsProductWord || current.Has(subjectTags...) ||
			current.Has(vocabulary.Month, vocabulary.MonthUnit, vocabulary.DayUnit, vocabulary.SearchModifier)
		return current.IsWord() && !isSearchTerm && !current.IsFunctionWord() && !current.IsCourtesy()
	})
}
