package parser_test

import (
	"flag"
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
				percent := 100 * float64(score.matchCount) / float64(score.caseCount)
				t.Logf("%s: %d of %d exact (%.1f%%)", language, score.matchCount, score.caseCount, percent)
				assert.GreaterOrEqual(t, percent, *minPercent, language)
			}
		})
	}
}

type score struct {
	matchCount, caseCount int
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
		language, _, _ := strings.Cut(current.Locale, "-")
		score := scores[language]
		score.caseCount++
		if expected, actual := evaluateCase(t, current, business); expected == actual {
			score.matchCount++
		} else {
			t.Logf("%s: %s\nexpected %s\nactual   %s", current.ID, current.Text, expected, actual)
		}
		scores[language] = score
	}
	return scores
}
