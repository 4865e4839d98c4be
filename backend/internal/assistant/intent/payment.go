package intent

import (
	"slices"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// ReportsPayment matches "Ana paid me 20", but not "has Ana paid?" or "Ana hasn't paid".
func ReportsPayment(sentence *token.Sentence, facts Facts) bool {
	cues := sentence.ListPhrases(vocabulary.PaymentVerb, vocabulary.InstallmentVerb)
	return facts.HasContact && slices.ContainsFunc(cues, func(cue token.Phrase) bool {
		return isAsserted(sentence, cue.Start)
	})
}
