package reply_test

import (
	"reflect"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"

	"holadia/backend/internal/assistant/reply"
)

func TestEveryMessageHasTheSameArgumentsInBothLanguages(t *testing.T) {
	t.Parallel()
	argumentPattern := regexp.MustCompile(`%(\[\d])?s`)
	english, spanish := reflect.ValueOf(*reply.English), reflect.ValueOf(*reply.Spanish)
	for field := range english.Type().Fields() {
		englishText, spanishText := english.FieldByName(field.Name).String(), spanish.FieldByName(field.Name).String()

		assert.NotContains(t, []string{englishText, spanishText}, "", field.Name)
		assert.Equal(t, argumentPattern.FindAllString(englishText, -1), argumentPattern.FindAllString(spanishText, -1), field.Name)
	}
}
