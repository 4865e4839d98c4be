package parser_test

import (
	"flag"
	"fmt"
	"maps"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	casePattern  = flag.String("cases", "testdata/*/*.jsonl", "glob of the case files to score; business.json is read from each file's directory")
	excludedTags = flag.String("exclude-tags", "unsupported", "comma-separated tags of the cases to leave out")
	minPercent   = flag.Float64("min-percent", 100, "lowest passing percentage of exact matches, per file and language")
)

func TestCaseFilesMatchTheirLabels(t *testing.T) {
	t.Parallel()
	paths, err := filepath.Glob(*casePattern)
	require.NoError(t, err)
	require.NotEmpty(t, paths, "no file matches %s", *casePattern)

	for _, path := range paths {
		t.Run(path, func(t *testing.T) {
			scores := scoreCaseFile(t, path)

			for _, language := range slices.Sorted(maps.Keys(scores)) {
				score := scores[language]
				t.Logf("%s: exact %s; date and time %s; non-requests with a card %s",
					language, score.exactMatches, score.momentMatches, score.falseCards)
				assert.GreaterOrEqual(t, score.exactMatches.computePercent(), *minPercent, language)
			}
		})
	}
}

// scoreCaseFile logs every mismatch and returns the scores by the language of the locale.
func scoreCaseFile(t *testing.T, path string) map[string]score {
	t.Helper()
	business := readBusiness(t, filepath.Join(filepath.Dir(path), "business.json"))
	scores := map[string]score{}
	for _, current := range readCases(t, path) {
		if current.hasAnyTag(strings.Split(*excludedTags, ",")) {
			continue
		}
		expected, actual := evaluateCase(t, current, business)
		expectedJSON, actualJSON := encodeJSON(t, expected), encodeJSON(t, actual)
		if expectedJSON != actualJSON {
			t.Logf("%s: %s\nexpected %s\nactual   %s", current.ID, current.Text, expectedJSON, actualJSON)
		}

		language, _, _ := strings.Cut(current.Locale, "-")
		score := scores[language]
		score.exactMatches.addSample(expectedJSON == actualJSON)
		if expected.Type == noActionType {
			score.falseCards.addSample(actual.Type != noActionType)
		} else if current.Expected.Types == nil {
			score.momentMatches.addSample(actual.Type != noActionType && actual.Date == expected.Date && actual.Time == expected.Time)
		}
		scores[language] = score
	}
	return scores
}

type score struct {
	exactMatches, momentMatches, falseCards ratio
}

type ratio struct {
	positiveCount, sampleCount int
}

func (r *ratio) addSample(isPositive bool) {
	r.sampleCount++
	if isPositive {
		r.positiveCount++
	}
}

func (r ratio) computePercent() float64 {
	return 100 * float64(r.positiveCount) / float64(max(r.sampleCount, 1))
}

func (r ratio) String() string {
	return fmt.Sprintf("%d/%d (%.1f%%)", r.positiveCount, r.sampleCount, r.computePercent())
}
