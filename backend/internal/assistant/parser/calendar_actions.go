package parser

import (
	"holadia/backend/internal/api"
	"holadia/backend/internal/assistant/reply"
	"holadia/backend/internal/assistant/title"
	"holadia/backend/internal/assistant/vocabulary"
)

func (message analysis) proposeAppointment() api.AssistantResponse {
	introduction := message.chooseIntroduction(message.messages.AppointmentWith, message.messages.Appointment)
	// A title is the user's own text, so it stays in the language of the message.
	titleMessages := messagesByLanguage[message.sentence.Language]
	return buildProposal(message.composeReply(introduction, message.collectCalendarNotes()), api.AppointmentAction{
		Type:        api.AppointmentActionTypeAppointment,
		ContactIds:  listIDs(message.person.Contacts),
		ContactName: getUnmatchedName(message.person.Name, message.person.Contacts),
		Date:        omitEmpty(message.futureMoment.Date),
		Time:        omitEmpty(message.futureMoment.Time),
		Title:       title.BuildAppointmentTitle(message.sentence, message.futureMoment.Spans, titleMessages),
	})
}

func (message analysis) proposeReminder() api.AssistantResponse {
	notes := message.collectCalendarNotes()
	if message.reportsSaleBeforeReminder() {
		notes.Add(message.messages.SkippedSale)
	}
	return buildProposal(message.composeReply(message.messages.Reminder, notes), api.ReminderAction{
		Type:        api.ReminderActionTypeReminder,
		ContactIds:  listIDs(message.person.Contacts),
		ContactName: getUnmatchedName(message.person.Name, message.person.Contacts),
		Date:        omitEmpty(message.futureMoment.Date),
		Time:        omitEmpty(message.futureMoment.Time),
		Text:        title.BuildReminderText(message.sentence, message.futureMoment.Spans, message.messages),
	})
}

func (message analysis) collectCalendarNotes() reply.Builder {
	messages, moment := message.messages, message.futureMoment
	var notes reply.Builder
	message.addPersonNote(&notes, messages.SeveralPeople)
	if moment.HasInvalidDate {
		notes.Add(messages.InvalidDate)
	}
	if moment.IsRecurring {
		notes.Add(messages.NoRecurrence)
	}
	if moment.HasUnusualMealHour {
		notes.Add(messages.UnusualMealHour)
	}
	switch {
	case moment.Date == "" && moment.Time == "":
		notes.Add(messages.MissingDateTime)
	case moment.Date == "":
		notes.Add(messages.MissingDate)
	case moment.Time == "":
		notes.Add(messages.MissingTime)
	}
	return notes
}

// reportsSaleBeforeReminder matches "sold Ana 2 shakes, remind me to call her in a month".
func (message analysis) reportsSaleBeforeReminder() bool {
	cues := message.sentence.ListPhrases(vocabulary.RemindVerb, vocabulary.ReminderNoun)
	return len(cues) > 0 && message.sale.HasKnownProduct &&
		message.sentence.ContainsBetween(0, cues[0].Start, vocabulary.SaleVerbs...)
}
