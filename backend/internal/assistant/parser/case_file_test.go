package parser_test

import (
	"bytes"
	"encoding/json"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"

	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/parser"
)

// labelledCase is one line of a case file. docs/assistant.md describes the format.
type labelledCase struct {
	ID       string
	Locale   string
	SentAt   time.Time
	TimeZone string
	Text     string
	Tags     []string
	Expected outcome
}

// business is a business.json file, whose entries have keys in place of ids.
type business struct {
	catalog  catalog.Catalog
	keysByID map[uuid.UUID]string
}

type businessEntry struct {
	Key, Name, SKU string
	Price          float64 `json:",string"`
}

func readCases(t testing.TB, path string) []labelledCase {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var cases []labelledCase
	for decoder := json.NewDecoder(bytes.NewReader(content)); decoder.More(); {
		var current labelledCase
		require.NoError(t, decoder.Decode(&current), "case %d of %s", len(cases)+1, path)
		cases = append(cases, current)
	}
	require.NotEmpty(t, cases, "%s has no cases", path)
	return cases
}

func readBusiness(t testing.TB, path string) business {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var file struct{ Contacts, Products []businessEntry }
	require.NoError(t, json.Unmarshal(content, &file))

	result := business{keysByID: map[uuid.UUID]string{}}
	result.catalog = catalog.Catalog{Contacts: result.assignIDs(file.Contacts), Products: result.assignIDs(file.Products)}
	return result
}

func (b business) assignIDs(fileEntries []businessEntry) []catalog.Entry {
	var entries []catalog.Entry
	for _, entry := range fileEntries {
		id := uuid.New()
		b.keysByID[id] = entry.Key
		entries = append(entries, catalog.Entry{ID: id, Name: entry.Name, SKU: entry.SKU, ListPrice: entry.Price})
	}
	return entries
}

func (b business) listKeys(ids []uuid.UUID) []string {
	var keys []string
	for _, id := range ids {
		keys = append(keys, b.keysByID[id])
	}
	return keys
}

func (c labelledCase) buildRequest(t testing.TB, entries catalog.Catalog) parser.Request {
	t.Helper()
	location, err := time.LoadLocation(c.TimeZone)
	require.NoError(t, err)
	return parser.Request{Text: c.Text, Locale: language.Make(c.Locale), SentAt: c.SentAt.In(location), Catalog: entries}
}

func (c labelledCase) hasAnyTag(tags []string) bool {
	return slices.ContainsFunc(c.Tags, func(tag string) bool { return slices.Contains(tags, tag) })
}
