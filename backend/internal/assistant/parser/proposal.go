package parser

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"

	"holadia/backend/internal/api"
	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/reply"
	"holadia/backend/internal/assistant/vocabulary"
)

func buildProposal(replyText string, action api.ProposedAction) api.AssistantResponse {
	return api.AssistantResponse{Reply: replyText, ProposedAction: &action}
}

// composeReply follows introduction with the notes, or with a prompt to confirm when there are none.
func (message analysis) composeReply(introduction string, notes reply.Builder) string {
	if message.sentence.Contains(vocabulary.Correction) {
		notes.Add(message.messages.CheckCorrection)
	}
	return introduction + " " + cmp.Or(notes.String(), message.messages.ConfirmPrompt)
}

// chooseIntroduction names the contact in namedFormat when exactly one matches.
func (message analysis) chooseIntroduction(namedFormat, anonymous string) string {
	if len(message.person.Contacts) != 1 {
		return anonymous
	}
	return fmt.Sprintf(namedFormat, message.person.Contacts[0].Name)
}

func (message analysis) addPersonNote(notes *reply.Builder, severalPeopleNote string) {
	switch subject := message.person; {
	case subject.HasOtherPeople:
		notes.Add(severalPeopleNote)
	case len(subject.Contacts) > 1:
		notes.Addf(message.messages.PickContact, subject.Name)
	case len(subject.Contacts) == 0 && subject.Name != "":
		notes.Addf(message.messages.UnknownContact, subject.Name)
	}
}

// listIDs never returns nil, because the API has no null lists.
func listIDs(entries []catalog.Entry) []uuid.UUID {
	ids := make([]uuid.UUID, len(entries))
	for index, entry := range entries {
		ids[index] = entry.ID
	}
	return ids
}

func getUnmatchedName(name string, matches []catalog.Entry) *string {
	if len(matches) > 0 {
		return nil
	}
	return omitEmpty(name)
}

func omitEmpty(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
