package parser

import (
	"fmt"
	"slices"

	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// buildFallbackReply answers a message that is neither a request nor a question about the business.
func (message analysis) buildFallbackReply() string {
	messages, sentence := message.messages, message.sentence
	isOnlyCourtesy := len(sentence.Tokens) > 0 && !slices.ContainsFunc(sentence.Tokens, func(current token.Token) bool {
		return !current.IsCourtesy()
	})
	isAboutBusiness := message.person.Name != "" || message.sale.HasKnownProduct ||
		sentence.Contains(vocabulary.TotalsSubject, vocabulary.RemindVerb, vocabulary.AgendaSubject, vocabulary.AppointmentNoun)
	switch {
	case sentence.Contains(vocabulary.Cancellation) && (isAboutBusiness || sentence.Contains(vocabulary.SaleNoun)):
		return messages.CannotChange
	case sentence.Contains(vocabulary.Negation, vocabulary.Hypothetical) && isAboutBusiness:
		return messages.NothingToRecord
	case sentence.Contains(vocabulary.Thanks):
		return messages.Thanks
	case sentence.Contains(vocabulary.Help):
		return messages.Help + " " + message.buildExamples()
	case isOnlyCourtesy && sentence.Contains(vocabulary.Greeting):
		return messages.Greeting
	case isOnlyCourtesy:
		return messages.Thanks
	case message.sale.HasKnownProduct && message.person.Name == "":
		return messages.ProductHint
	default:
		return messages.NotUnderstood + " " + message.buildExamples()
	}
}

func (message analysis) buildExamples() string {
	contactName := pickExampleName(message.Catalog.Contacts, message.messages.ExampleContact)
	return fmt.Sprintf(message.messages.Examples, message.getExampleProduct(), contactName)
}

func (message analysis) getExampleProduct() string {
	return pickExampleName(message.Catalog.Products, message.messages.ExampleProduct)
}

func pickExampleName(entries []catalog.Entry, fallback string) string {
	if len(entries) == 0 {
		return fallback
	}
	return entries[0].Name
}
