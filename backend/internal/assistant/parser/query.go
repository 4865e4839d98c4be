package parser

import (
	"cmp"
	"fmt"

	"holadia/backend/internal/api"
	"holadia/backend/internal/assistant/catalog"
)

// answerQuery names the query and its parameters. The app computes the answer from its own records.
func (message analysis) answerQuery(queryType api.AssistantQueryType) api.AssistantResponse {
	messages, contacts := message.messages, message.person.Contacts
	query := api.AssistantQuery{Type: queryType}
	var replyText string
	switch queryType {
	case api.AssistantQueryTypeMyDay:
		replyText = messages.MyDay
	case api.AssistantQueryTypeExpiring:
		replyText = messages.Expiring
	case api.AssistantQueryTypeMonthTotals:
		replyText, query.Month = messages.MonthTotals, new(message.expressions.ResolveMonth(message.SentAt))
	case api.AssistantQueryTypeAgenda:
		if message.futureMoment.HasInvalidDate {
			return api.AssistantResponse{Reply: messages.InvalidDate}
		}
		if message.futureMoment.HasVagueDate {
			return api.AssistantResponse{Reply: messages.WhichDay}
		}
		replyText, query.Date = messages.Agenda, new(cmp.Or(message.futureMoment.Date, message.getToday()))
	case api.AssistantQueryTypeStock:
		if !message.sale.HasKnownProduct {
			return api.AssistantResponse{Reply: fmt.Sprintf(messages.WhichProduct, message.getExampleProduct())}
		}
		replyText, query.ProductIds = messages.Stock, new(listIDs(message.listNamedProducts()))
	case api.AssistantQueryTypeLastPurchase:
		if len(contacts) == 0 {
			return api.AssistantResponse{Reply: fmt.Sprintf(messages.ContactNotFound, message.person.Name)}
		}
		replyText, query.ContactIds = messages.LastPurchase, new(listIDs(contacts))
	case api.AssistantQueryTypeBalances:
		replyText = messages.Balances
		if len(contacts) > 0 {
			query.ContactIds = new(listIDs(contacts))
		}
	}
	return api.AssistantResponse{Reply: replyText, Query: &query}
}

func (message analysis) listNamedProducts() []catalog.Entry {
	var products []catalog.Entry
	for _, line := range message.sale.Lines {
		products = catalog.MergeEntries(products, line.Products)
	}
	return products
}
