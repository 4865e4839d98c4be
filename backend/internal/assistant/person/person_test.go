package person_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/person"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

var (
	ana  = catalog.Entry{ID: uuid.New(), Name: "Ana Robles"}
	ines = catalog.Entry{ID: uuid.New(), Name: "Inés Flores"}
	luz  = catalog.Entry{ID: uuid.New(), Name: "Luz Carranza"}
	will = catalog.Entry{ID: uuid.New(), Name: "Will Dorsey"}
)

func resolvePerson(text string) person.Person {
	matcher := catalog.NewMatcher(catalog.Catalog{Contacts: []catalog.Entry{ana, ines, luz, will}}, text)
	sentence := token.Tokenize(text, vocabulary.English, matcher.IsName)
	return person.Resolve(sentence, matcher.FindMatches(sentence).Contacts)
}

func TestResolveAcceptsAWordInThePositionOfAPerson(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string][]catalog.Entry{
		"i will meet will":          {will},
		"luz me compró":             {luz},
		"llamar a la señora flores": {ines},
	} {
		assert.Equal(t, expected, resolvePerson(text).Contacts, text)
	}
}

func TestResolveRejectsANameUsedAsAWord(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"i will order more",
		"pagar la luz",
		"comprar flores",
	} {
		assert.Zero(t, resolvePerson(text), text)
	}
}

func TestResolveReadsTheNameOfANewPerson(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"sold it to walter finch": "Walter Finch",
		"cita con Eva de la Mora": "Eva de la Mora",
		"about Harriet's order":   "Harriet",
	} {
		assert.Equal(t, expected, resolvePerson(text).Name, text)
	}
}

func TestResolveFindsNobodyInOrdinaryWords(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"call the dentist",
		"remind me to stretch",
		"ir a Costco",
		"call mom",
	} {
		assert.Zero(t, resolvePerson(text), text)
	}
}

func TestResolveTreatsAnotherSurnameAsANewPerson(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"call Ana Lopez",
		"call ana lopez",
	} {
		assert.Equal(t, person.Person{Name: "Ana Lopez"}, resolvePerson(text), text)
	}
}

func TestResolvePrefersTheObjectToTheTopic(t *testing.T) {
	t.Parallel()
	assert.Equal(t, person.Person{Name: "Nora"}, resolvePerson("call Nora about Ana"))
}

func TestResolveListsEveryCoordinatedPerson(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"lunch with ana and ines",
		"sold 2 to ana and 1 to ines",
	} {
		assert.Equal(t, []catalog.Entry{ana, ines}, resolvePerson(text).Contacts, text)
	}
}

func TestResolveFlagsTheRelativeOfAContact(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"sold to Ana's sister",
		"la hermana de ana compró",
	} {
		assert.True(t, resolvePerson(text).IsIndirect, text)
	}
}

func TestResolveRestoresTheStoredSpelling(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Inés", resolvePerson("call ines").Name)
}
