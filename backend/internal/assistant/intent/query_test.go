package intent_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/intent"
)

// classifyQuery returns an empty string when text is not a query.
func classifyQuery(text string, facts intent.Facts) string {
	queryType, ok := intent.ClassifyQuery(tokenizeText(text), facts)
	if !ok {
		return ""
	}
	return string(queryType)
}

func TestClassifyQueryRecognizesEachSubject(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"who owes me":       "balances",
		"qué caduca pronto": "expiring",
		"who should I call": "myDay",
		"mis puntos":        "monthTotals",
		"show my schedule":  "agenda",
	} {
		assert.Equal(t, expected, classifyQuery(text, intent.Facts{}), text)
	}
}

func TestAQuestionAboutAProductIsAStockQuery(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "stock", classifyQuery("how many teas do I have", intent.Facts{HasKnownProduct: true}))
}

func TestAQuestionAboutABuyerIsALastPurchaseQuery(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "lastPurchase", classifyQuery("qué compró Ana", intent.Facts{HasPerson: true}))
}

func TestOtherSentencesAreNoQuery(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"sales are slow",
		"what is the capital of Peru",
		"can you cancel my appointments?",
	} {
		assert.Empty(t, classifyQuery(text, intent.Facts{}), text)
	}
}
