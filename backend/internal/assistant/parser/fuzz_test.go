package parser_test

import (
	"slices"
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
	for _, current := range readCases(f, "testdata/nutrition-bilingual/cases.jsonl") {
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

		require.NotEmpty(t, response.Reply)
		if response.ProposedAction != nil {
			require.Nil(t, response.Query)
			requireSaveableAction(t, *response.ProposedAction)
		}
	})
}

func requireSaveableAction(t *testing.T, action api.ProposedAction) {
	t.Helper()
	switch action := action.(type) {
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
