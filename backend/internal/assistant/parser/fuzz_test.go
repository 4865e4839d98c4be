package parser_test

import (
	"math/rand/v2"
	"reflect"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"

	"holadia/backend/internal/api"
	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/parser"
)

func FuzzParse(f *testing.F) {
	entries := readBusiness(f, businessPath).catalog
	for _, current := range readCases(f, casesPath) {
		f.Add(current.Text, current.Locale, "Día & Noche 2 en 1")
	}

	f.Fuzz(func(t *testing.T, text, locale, extraName string) {
		extra := []catalog.Entry{{Name: extraName, SKU: extraName}}
		response := parser.Parse(parser.Request{
			Text:    text,
			Locale:  language.Make(locale),
			SentAt:  sentAt,
			Catalog: catalog.Catalog{Contacts: slices.Concat(entries.Contacts, extra), Products: slices.Concat(entries.Products, extra)},
		})

		requireValidResponse(t, response)
	})
}

func TestShuffledAndTruncatedSentencesGetAValidResponse(t *testing.T) {
	t.Parallel()
	entries := readBusiness(t, businessPath).catalog
	random := rand.New(rand.NewPCG(1, 2))
	for _, current := range readCases(t, casesPath) {
		words := strings.Fields(current.Text)
		for wordCount := range len(words) + 1 {
			random.Shuffle(len(words), reflect.Swapper(words))
			request := parser.Request{Text: strings.Join(words[:wordCount], " "), SentAt: sentAt, Catalog: entries}

			requireValidResponse(t, parser.Parse(request))
		}
	}
}

func requireValidResponse(t *testing.T, response api.AssistantResponse) {
	t.Helper()
	require.NotEmpty(t, response.Reply)
	if response.ProposedAction == nil {
		return
	}
	require.Nil(t, response.Query)
	switch action := (*response.ProposedAction).(type) {
	case api.SaleAction:
		require.LessOrEqual(t, action.Date, sentAt.Format(time.DateOnly))
		for _, line := range action.Lines {
			require.Positive(t, line.Qty)
			require.Equal(t, len(line.ProductIds) == 0, line.ProductName != nil)
			if line.UnitPrice != nil {
				require.Regexp(t, `^\d{1,12}\.\d{2,4}$`, *line.UnitPrice)
			}
		}
	case api.AppointmentAction:
		require.NotEmpty(t, action.Title)
	case api.ReminderAction:
		require.NotEmpty(t, action.Text)
	}
}
