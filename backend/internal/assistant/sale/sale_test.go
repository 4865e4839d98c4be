package sale_test

import (
	"cmp"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/sale"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

var products = []catalog.Entry{
	{Name: "Vanilla Shake", ListPrice: 42}, {Name: "Green Tea", ListPrice: 20}, {Name: "Starter Pack"},
	{Name: "Batido de Fresa"}, {Name: "Batido de Coco"}, {Name: "Galletas de Coco"}, {Name: "Hair Do"},
}

func readSale(text string) sale.Reading {
	matcher := catalog.NewMatcher(catalog.Catalog{Products: products}, text)
	sentence := token.Tokenize(text, vocabulary.English, matcher.IsName)
	return sale.Read(sentence, matcher.FindMatches(sentence).Products, nil)
}

// formatLines writes each line as "qty product unitPrice", with an unknown product in brackets.
func formatLines(reading sale.Reading) string {
	var lines []string
	for _, line := range reading.Lines {
		var names []string
		for _, product := range line.Products {
			names = append(names, product.Name)
		}
		name := cmp.Or(strings.Join(names, " or "), "["+line.Name+"]")
		lines = append(lines, strings.TrimSpace(fmt.Sprintf("%d %s %s", line.Qty, name, line.UnitPrice)))
	}
	return strings.Join(lines, ", ")
}

func TestReadFindsTheQuantityOnEitherSide(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"sold tea":                   "1 Green Tea",
		"three packs of tea":         "3 Green Tea",
		"tea x3":                     "3 Green Tea",
		"shake 2 tea 3":              "2 Vanilla Shake, 3 Green Tea",
		"shake 2 tea":                "1 Vanilla Shake, 2 Green Tea",
		"tried the tea and bought 2": "2 Green Tea",
	} {
		assert.Equal(t, expected, formatLines(readSale(text)), text)
	}
}

func TestReadKeepsAUnitPrice(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"2 teas at 18":                     "2 Green Tea 18.00",
		"2 teas for $18.5 each":            "2 Green Tea 18.50",
		"2 galletas a cinco con cincuenta": "2 Galletas de Coco 5.50",
	} {
		assert.Equal(t, expected, formatLines(readSale(text)), text)
	}
}

func TestReadDividesALineTotal(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"2 teas for 50":             "2 Green Tea 25.00",
		"paid 50 for 3 teas":        "3 Green Tea 16.6667",
		"a shake and 2 teas for 36": "1 Vanilla Shake, 2 Green Tea 18.00",
	} {
		assert.Equal(t, expected, formatLines(readSale(text)), text)
	}
}

func TestReadReportsTheTotalOfSeveralLinesAsIgnored(t *testing.T) {
	t.Parallel()
	reading := readSale("a shake and 2 teas for 80")

	assert.Equal(t, "1 Vanilla Shake, 2 Green Tea", formatLines(reading))
	assert.Equal(t, []string{"80"}, reading.IgnoredNumbers)
}

func TestReadTakesNoPriceFromOtherAmounts(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"2 teas, $5 off",
		"2 teas, paid 20 and owes the rest",
		"2 teas, owes me $10",
	} {
		assert.Equal(t, "2 Green Tea", formatLines(readSale(text)), text)
	}
}

func TestReadKeepsAnUnknownProduct(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"sold 2 candles and a tea":       "2 [candles], 1 Green Tea",
		"sold a night serum":             "1 [night serum]",
		"sold day cream and 2 baby oils": "1 [day cream], 2 [baby oils]",
		"sold tea, soap, and a shake":    "1 Green Tea, 1 [soap], 1 Vanilla Shake",
	} {
		assert.Equal(t, expected, formatLines(readSale(text)), text)
	}
}

func TestReadDoesNotSubstituteAnotherVariant(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"2 chocolate shakes": "2 [chocolate shakes]",
		"a night tea":        "1 [night tea]",
		"un batido de mango": "1 [batido de mango]",
	} {
		assert.Equal(t, expected, formatLines(readSale(text)), text)
	}
}

func TestReadEndsANameAtAVerbThatAnotherNameContains(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "1 Green Tea", formatLines(readSale("how many teas do I have")))
}

func TestReadSkipsAProductThatIsOnlyMentioned(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"bought a shake but not the tea",
		"loved the tea and bought a shake",
		"bought a shake and wants a tea",
	} {
		assert.Equal(t, "1 Vanilla Shake", formatLines(readSale(text)), text)
	}
}

func TestReadSuppliesAnOmittedNoun(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"2 batidos de fresa y 1 de coco",
		"3 batidos: 2 de fresa y 1 de coco",
	} {
		assert.Equal(t, "2 Batido de Fresa, 1 Batido de Coco", formatLines(readSale(text)), text)
	}
}

func TestReadReportsAnAmountOutOfRange(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"0 teas",
		"2.5 teas",
		"1000000 teas",
		"1 tea at 9999999999999",
	} {
		assert.True(t, readSale(text).HasInvalidAmount, text)
	}
}
