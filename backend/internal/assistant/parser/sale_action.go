package parser

import (
	"cmp"
	"slices"
	"strings"

	"holadia/backend/internal/api"
	"holadia/backend/internal/assistant/person"
	"holadia/backend/internal/assistant/reply"
	"holadia/backend/internal/assistant/vocabulary"
)

// maxProductNoteCount keeps a reply within the length of a chat message. The card shows every line.
const maxProductNoteCount = 3

func (message analysis) proposeSale() api.AssistantResponse {
	if message.sale.HasInvalidAmount {
		return api.AssistantResponse{Reply: message.messages.InvalidAmount}
	}
	if message.pastMoment.HasInvalidDate {
		return api.AssistantResponse{Reply: message.messages.InvalidDate}
	}
	if message.person.IsIndirect {
		message.person = person.Person{}
	}

	lines := make([]api.SaleActionLine, len(message.sale.Lines))
	for index, line := range message.sale.Lines {
		lines[index] = api.SaleActionLine{
			ProductIds:  listIDs(line.Products),
			ProductName: getUnmatchedName(line.Name, line.Products),
			Qty:         line.Qty,
			UnitPrice:   omitEmpty(line.UnitPrice),
		}
	}
	return buildProposal(message.describeSale(), api.SaleAction{
		Type:        api.SaleActionTypeSale,
		ContactIds:  listIDs(message.person.Contacts),
		ContactName: getUnmatchedName(message.person.Name, message.person.Contacts),
		Date:        cmp.Or(message.pastMoment.Date, message.getToday()),
		Lines:       lines,
	})
}

// describeSale names everything on the card that the user has to complete or check.
func (message analysis) describeSale() string {
	messages := message.messages
	var notes reply.Builder
	if message.person.Name == "" {
		notes.Add(messages.MissingClient)
	}
	message.addPersonNote(&notes, messages.SeveralClients)
	message.addProductNotes(&notes)
	if message.sentence.Contains(vocabulary.DebtSubject) {
		notes.Add(messages.UnpaidHint)
	} else if len(message.sale.IgnoredNumbers) > 0 {
		notes.Addf(messages.IgnoredNumbers, strings.Join(message.sale.IgnoredNumbers, ", "))
	}
	if message.pastMoment.HasVagueDate {
		notes.Add(messages.VagueSaleDate)
	}
	return message.composeReply(message.chooseIntroduction(messages.SaleFor, messages.Sale), notes)
}

// addProductNotes mentions the first few distinct names that match no product or several.
func (message analysis) addProductNotes(notes *reply.Builder) {
	if len(message.sale.Lines) == 0 {
		notes.Add(message.messages.MissingProduct)
	}
	var mentionedNames []string
	for _, line := range message.sale.Lines {
		if len(line.Products) == 1 || len(mentionedNames) == maxProductNoteCount || slices.Contains(mentionedNames, line.Name) {
			continue
		}
		mentionedNames = append(mentionedNames, line.Name)
		if len(line.Products) == 0 {
			notes.Addf(message.messages.UnknownProduct, line.Name)
		} else {
			notes.Addf(message.messages.PickProduct, line.Name)
		}
	}
}
