package number_test

import (
	"math/big"
	"testing"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/number"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

func createCursor(text string) *token.Cursor {
	return token.Tokenize(text, vocabulary.English, func(string) bool { return false }).NewCursor(0)
}

// formatValue returns an empty string when no number was read.
func formatValue(value *big.Rat, ok bool) string {
	if !ok {
		return ""
	}
	decimals, _ := value.FloatPrec()
	return value.FloatString(decimals)
}

func TestReadDecimalReadsEitherDecimalSeparator(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"18.75": "18.75",
		"18,75": "18.75",
		"0.125": "0.125",
	} {
		assert.Equal(t, expected, formatValue(number.ReadDecimal(createCursor(text))), text)
	}
}

func TestReadDecimalReadsGroupsOfThousands(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"32.990":   "32990",
		"1,250.50": "1250.5",
		"1.250,50": "1250.5",
		"35 mil":   "35000",
	} {
		assert.Equal(t, expected, formatValue(number.ReadDecimal(createCursor(text))), text)
	}
}

func TestReadDecimalReadsNumberWords(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"twenty-four":               "24",
		"a hundred and five":        "105",
		"treinta y dos":             "32",
		"dos mil quinientos veinte": "2520",
	} {
		assert.Equal(t, expected, formatValue(number.ReadDecimal(createCursor(text))), text)
	}
}

func TestReadDecimalStopsWhereASecondNumberBegins(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"four twenty": "4",
		"twenty, two": "20",
		"diez y dos":  "10",
	} {
		assert.Equal(t, expected, formatValue(number.ReadDecimal(createCursor(text))), text)
	}
}

func TestReadCountReadsArticlesAndCollectives(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"an aloe":        "1",
		"un par de":      "2",
		"half a dozen":   "6",
		"two dozen":      "24",
		"docena y media": "18",
		"some":           "",
	} {
		assert.Equal(t, expected, formatValue(number.ReadCount(createCursor(text))), text)
	}
}

func TestReadOrdinalReadsDigitsAndWords(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]int{"4th": 4, "twenty-first": 21, "1ro": 1, "vigésimo segundo": 22} {
		actual, _ := number.ReadOrdinal(createCursor(text))

		assert.Equal(t, expected, actual, text)
	}
}

func TestReadIntegerLeavesTheCursorWhenOutOfRange(t *testing.T) {
	t.Parallel()
	cursor := createCursor("forty")

	_, ok := number.ReadInteger(cursor, 1, 31)

	assert.False(t, ok)
	assert.Zero(t, cursor.Index)
}
