package catalog_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

var testCatalog = catalog.Catalog{
	Contacts: []catalog.Entry{
		{Name: "Ana"}, {Name: "Ana Robles"}, {Name: "María González"}, {Name: "María Fernanda Ibarra"},
		{Name: "Sofía de la Cruz"}, {Name: "Marcus Green"}, {Name: "Sara Hale"}, {Name: "Sarah Nguyen"},
		{Name: "Christina Vogel"}, {Name: "Yolanda Soto"},
	},
	Products: []catalog.Entry{
		{Name: "Green Tea", SKU: "GT-201"}, {Name: "Green Tea Extract"}, {Name: "Omega 3", SKU: "A-150"},
		{Name: "Sleep Gummies"}, {Name: "Crema de Manos", SKU: "4410"}, {Name: "Lip Gloss"}, {Name: "7 Day Cleanse"},
	},
}

func findMatches(text string) catalog.Matches {
	matcher := catalog.NewMatcher(testCatalog, text)
	return matcher.FindMatches(token.Tokenize(text, vocabulary.English, matcher.IsName))
}

func joinNames(matches []catalog.Match) string {
	var names []string
	for _, match := range matches {
		for _, entry := range match.Entries {
			names = append(names, entry.Name)
		}
	}
	return strings.Join(names, ", ")
}

func TestAPartialNameMatchesEveryContactWithIt(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"maria": "María González, María Fernanda Ibarra",
		"ana":   "Ana, Ana Robles",
	} {
		assert.Equal(t, expected, joinNames(findMatches(text).Contacts), text)
	}
}

func TestALongerNameBeatsAFirstName(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"maria fernanda":   "María Fernanda Ibarra",
		"sofia de la cruz": "Sofía de la Cruz",
	} {
		assert.Equal(t, expected, joinNames(findMatches(text).Contacts), text)
	}
}

func TestATypoMatchesOnlyWhenNothingMatchesExactly(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"marcsu": "Marcus Green",
		"sara":   "Sara Hale",
	} {
		assert.Equal(t, expected, joinNames(findMatches(text).Contacts), text)
	}
}

func TestANameMatchesAnotherSpellingOfOneSound(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"sophia":   "Sofía de la Cruz",
		"kristina": "Christina Vogel",
		"llolanda": "Yolanda Soto",
	} {
		assert.Equal(t, expected, joinNames(findMatches(text).Contacts), text)
	}
}

func TestASimilarNameIsNotATypo(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"mario": "",
		"cara":  "",
	} {
		assert.Equal(t, expected, joinNames(findMatches(text).Contacts), text)
	}
}

func TestAProductMatchesItsInflections(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"gummy":       "Sleep Gummies",
		"cremitas":    "Crema de Manos",
		"lip glosses": "Lip Gloss",
	} {
		assert.Equal(t, expected, joinNames(findMatches(text).Products), text)
	}
}

func TestAProductMatchesJoinedOrReordered(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"lipgloss":      "Lip Gloss",
		"gummies sleep": "Sleep Gummies",
	} {
		assert.Equal(t, expected, joinNames(findMatches(text).Products), text)
	}
}

func TestACompleteProductNameBeatsALongerOne(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"green tea": "Green Tea",
		"tea":       "Green Tea, Green Tea Extract",
	} {
		assert.Equal(t, expected, joinNames(findMatches(text).Products), text)
	}
}

func TestASKUMatchesWithAnyPunctuation(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"gt201":  "Green Tea",
		"GT 201": "Green Tea",
		"a-150":  "Omega 3",
		"#4410":  "Crema de Manos",
	} {
		assert.Equal(t, expected, joinNames(findMatches(text).Products), text)
	}
}

func TestNumbersAndUnitsAloneMatchNoProduct(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"in 7 days",
		"vendí a 150",
		"for $4410",
		"44.10",
		"3",
	} {
		assert.Empty(t, findMatches(text).Products, text)
	}
}

func TestADigitBelongsToANameOnlyInItsOwnPosition(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]token.Span{
		"omega 3":     {Start: 0, End: 2},
		"omega three": {Start: 0, End: 2},
		"3 omega":     {Start: 1, End: 2},
	} {
		assert.Equal(t, expected, findMatches(text).Products[0].Span, text)
	}
}

func TestAProductKeepsAWordThatItSharesWithAContact(t *testing.T) {
	t.Parallel()
	matches := findMatches("sold marcus green tea")

	assert.Equal(t, "Marcus Green", joinNames(matches.Contacts))
	assert.Equal(t, "Green Tea", joinNames(matches.Products))
}
