package parser_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"golang.org/x/text/language"

	"holadia/backend/internal/api"
	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/parser"
)

const (
	businessPath = "testdata/nutrition-bilingual/business.json"
	casesPath    = "testdata/nutrition-bilingual/cases.jsonl"
)

var sentAt = time.Date(2027, time.March, 10, 9, 30, 0, 0, time.UTC)

func parseText(t *testing.T, locale, text string) api.AssistantResponse {
	t.Helper()
	entries := readBusiness(t, businessPath).catalog
	return parser.Parse(parser.Request{Text: text, Locale: language.Make(locale), SentAt: sentAt, Catalog: entries})
}

func TestTheLocaleDecidesTheLanguageOfTheReply(t *testing.T) {
	t.Parallel()
	for locale, expected := range map[string]string{
		"es-AR": "Aquí está la venta a Ana Robles. Confirma para guardar.",
		"en-GB": "Here’s the sale to Ana Robles. Confirm it and I’ll save it.",
		"pt-BR": "Here’s the sale to Ana Robles. Confirm it and I’ll save it.",
		"":      "Here’s the sale to Ana Robles. Confirm it and I’ll save it.",
	} {
		assert.Equal(t, expected, parseText(t, locale, "sold 2 shakes to Ana").Reply, locale)
	}
}

func TestTheRegionDecidesTheOrderOfNumericDates(t *testing.T) {
	t.Parallel()
	for locale, expected := range map[string]string{
		"en-US": "2027-04-05", "es-US": "2027-04-05", "en": "2027-04-05",
		"en-GB": "2027-05-04", "es-MX": "2027-05-04", "es": "2027-05-04",
	} {
		assert.Contains(t, encodeJSON(t, parseText(t, locale, "call Ana 4/5").ProposedAction), expected, locale)
	}
}

func TestAnUnknownProductKeepsItsName(t *testing.T) {
	t.Parallel()
	response := parseText(t, "en-US", "sold 2 candles to Harriet")

	assert.JSONEq(t, `{
		"type": "sale", "contactIds": [], "contactName": "Harriet", "date": "2027-03-10",
		"lines": [{"productIds": [], "productName": "candles", "qty": 2}]
	}`, encodeJSON(t, response.ProposedAction))
}

func TestAPartialPaymentIsNotASale(t *testing.T) {
	t.Parallel()
	assert.Nil(t, parseText(t, "es-MX", "ana me abonó 200 del batido").ProposedAction)
}

func TestAQuestionOrDenialIsNotAReportedPayment(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"has ana paid?", "ana hasn't paid", "ana no me pagó"} {
		assert.NotContains(t, parseText(t, "en-US", text).Reply, "Record payment", text)
	}
}

func TestConsumingAProductIsNotASale(t *testing.T) {
	t.Parallel()
	assert.Nil(t, parseText(t, "en-US", "ana had 2 shakes yesterday").ProposedAction)
}

func TestAStatementAboutANameThatIsAlsoAVerbIsNotATask(t *testing.T) {
	t.Parallel()
	assert.Nil(t, parseText(t, "en-US", "chase works tomorrow").ProposedAction)
}

func TestAStatementWithAQuantityIsNotAQuery(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"ana sold 10 shakes", "I bought 2 shakes for ana"} {
		assert.Nil(t, parseText(t, "en-US", text).Query, text)
	}
}

func TestTheReplyMentionsARepeatedProductOnce(t *testing.T) {
	t.Parallel()
	response := parseText(t, "en-US", "sold ana 2 candles at 5 and 3 candles at 4")

	assert.Equal(t, "Here’s the sale to Ana Robles. I couldn’t find “candles” in your products, so pick it on the card.", response.Reply)
}

func TestTheReplyMentionsAtMostThreeProducts(t *testing.T) {
	t.Parallel()
	response := parseText(t, "en-US", "sold ana 2 candles, 2 soaps, 2 scarves and 2 mugs")

	assert.Equal(t, 3, strings.Count(response.Reply, "I couldn’t find"))
}

func TestACardThatIsTooLargeToSyncBecomesARequestForTheFullName(t *testing.T) {
	t.Parallel()
	contacts := make([]catalog.Entry, 1000)
	for index := range contacts {
		contacts[index] = catalog.Entry{ID: uuid.New(), Name: "María Soto"}
	}
	expected := api.AssistantResponse{Reply: "That matches too many contacts or products. Try again with the full name."}

	for _, text := range []string{"sold 2 shakes to Maria", "remind me to call Maria", "what did Maria buy"} {
		request := parser.Request{Text: text, SentAt: sentAt, Catalog: catalog.Catalog{Contacts: contacts}}
		assert.Equal(t, expected, parser.Parse(request), text)
	}
}

func TestTheReplyNamesWhatTheUserMustCheck(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"sold a shake to maria":                    "More than one contact matches “María”",
		"sold a tea to ana":                        "More than one product matches “tea”",
		"sold a shake to Harriet":                  "Harriet isn’t in your contacts",
		"sold a candle to ana":                     "I couldn’t find “candle”",
		"sold a shake":                             "Pick who bought it on the card",
		"sold a shake to ana and a tea to rosa":    "A sale has one client",
		"sold 2 shakes to ana 80":                  "I didn’t use 80",
		"sold a shake to ana, she owes me":         "tap Edit to note what’s owed",
		"sold a shake to ana last week":            "I dated it today",
		"sold ana a shake, remind me to call her":  "To record the sale too",
		"meeting with ana":                         "Choose the day and time on the card",
		"dinner with ana friday at 8":              "You didn’t say a.m. or p.m.",
		"call ana every monday":                    "I can’t make it repeat",
		"sold a shake to ana i mean rosa":          "I may have missed your correction",
		"sold a shake to Harriet and a tea to ana": "A sale has one client",
		"call ana on feb 30":                       "That date isn’t on the calendar",
	} {
		assert.Contains(t, parseText(t, "en-US", text).Reply, expected, text)
	}
}

func TestAMessageWithoutACardGetsAnExplanation(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"purple monkey":                 "Try “Sold 1 Vanilla Shake to Ana Robles”",
		"good morning":                  "Tell me what you sold",
		"thanks!":                       "Anytime",
		"help":                          "I can record sales",
		"cancel my meeting with ana":    "I can’t change or cancel records",
		"ana might buy a shake":         "nothing to record",
		"ana paid me 20":                "Open Ana in Contacts and tap Record payment",
		"ana me abonó 200":              "Open Ana in Contacts and tap Record payment",
		"received 6 shakes":             "Add stock in More → Products",
		"I opened a shake for myself":   "log your own use",
		"sold 2.5 shakes to ana":        "Quantities are whole numbers",
		"sold a shake to ana on feb 30": "That date isn’t on the calendar",
		"sold a shake to ana tomorrow":  "I can’t record a sale with a future date",
		"what did Harriet buy":          "I couldn’t find Harriet",
		"how many candles are left":     "I didn’t recognize a product",
		"my agenda next week":           "one day at a time",
	} {
		response := parseText(t, "en-US", text)

		assert.Contains(t, response.Reply, expected, text)
		assert.Equal(t, api.AssistantResponse{Reply: response.Reply}, response, text)
	}
}
