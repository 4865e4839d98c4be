// Package catalog finds the names of a business's contacts and products in a sentence.
package catalog

import (
	"slices"

	"github.com/google/uuid"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// Entry is a contact or a product. Only products have a SKU and a ListPrice.
type Entry struct {
	ID   uuid.UUID
	Name string
	SKU  string
	// ListPrice is approximate. It tells a line's total from a sale's total and is never proposed.
	ListPrice float64
}

// Catalog is everything that a message can name.
type Catalog struct {
	Contacts []Entry
	Products []Entry
}

// Match is a run of tokens and every entry that it names equally well.
type Match struct {
	token.Span
	Entries []Entry
	// IsComplete reports that the tokens are a whole name or a SKU.
	IsComplete bool
	HasTypo    bool
	// HasFirstWord reports that the tokens include the first word of some entry's name.
	HasFirstWord bool
}

// Matches lists the matches of a sentence in order.
type Matches struct {
	Contacts []Match
	Products []Match
}

// Matcher holds the part of a catalog that one message could refer to.
type Matcher struct {
	contacts nameIndex
	products nameIndex
}

// NewMatcher selects the entries of catalog that have a word similar to one in text.
func NewMatcher(catalog Catalog, text string) *Matcher {
	tokens := slices.Collect(token.Scan(text))
	return &Matcher{
		contacts: buildNameIndex(catalog.Contacts, tokens, contactRules),
		products: buildNameIndex(catalog.Products, tokens, productRules),
	}
}

// IsName reports whether a word of the message occurs, without a typo, in some name.
func (matcher *Matcher) IsName(word string) bool {
	return matcher.contacts.exactWords[word] || matcher.products.exactWords[word]
}

// FindMatches assigns roles to the names of several words. A single word may be something else
// ("April", "night"), so it is only flagged, and later stages decide by its context.
func (matcher *Matcher) FindMatches(sentence *token.Sentence) Matches {
	products := matcher.listMatches(sentence, matcher.products, 2)
	for _, match := range products {
		sentence.AssignRole(match.Span, token.ProductRole)
	}
	contacts := matcher.listMatches(sentence, matcher.contacts, 1)
	for _, match := range contacts {
		sentence.Tokens[match.Start].IsContactWord = !match.HasTypo
		if match.Len() > 1 {
			sentence.AssignRole(match.Span, token.PersonRole)
		}
	}
	products = append(products, matcher.listMatches(sentence, matcher.products, 1)...)
	for _, match := range products {
		sentence.Tokens[match.Start].IsProductWord = true
		if match.IsComplete && isCountedInSale(sentence, match.Start) {
			sentence.AssignRole(match.Span, token.ProductRole)
		}
	}
	slices.SortFunc(products, func(a, b Match) int { return a.Start - b.Start })
	return Matches{Contacts: contacts, Products: products}
}

// isCountedInSale matches the last word of "bought 2 Clear", which has no other meaning there.
func isCountedInSale(sentence *token.Sentence, index int) bool {
	previous := sentence.At(index - 1)
	followsCount := previous.IsNumber() || previous.Has(vocabulary.IndefiniteArticle)
	return followsCount && sentence.ContainsEarlierInClause(index, vocabulary.SaleVerbs...)
}

// listMatches returns the non-overlapping matches of at least minLength unassigned tokens.
func (matcher *Matcher) listMatches(sentence *token.Sentence, index nameIndex, minLength int) []Match {
	var matches []Match
	for start := 0; start < len(sentence.Tokens); start++ {
		match := matcher.matchName(sentence, start, index)
		if skuMatch := matchSKU(sentence, start, index); skuMatch.Len() > match.Len() {
			match = skuMatch
		}
		if match.Len() >= minLength {
			matches = append(matches, match)
			start = match.End - 1
		}
	}
	return matches
}

// matchName returns the entries that align best with the tokens from start, or the zero Match.
func (matcher *Matcher) matchName(sentence *token.Sentence, start int, index nameIndex) Match {
	var match Match
	best := alignment{name: &nameGroup{}}
	for _, group := range index.listCandidates(sentence, start) {
		candidate := alignment{name: group, rules: index.rules, isName: matcher.IsName}
		if !candidate.alignTokens(sentence, start) {
			continue
		}
		hasFirstWord := slices.Contains(candidate.wordIndexes, 0)
		switch order := compareAlignments(candidate, best); {
		case order > 0:
			best = candidate
			match = Match{
				Span:         candidate.span,
				Entries:      slices.Clip(group.entries), // An append must not write to the group's array.
				IsComplete:   candidate.isComplete(),
				HasTypo:      candidate.typoCount > 0,
				HasFirstWord: hasFirstWord,
			}
		case order == 0:
			match.Entries = append(match.Entries, group.entries...)
			match.HasFirstWord = match.HasFirstWord || hasFirstWord
		}
	}
	return match
}

// FilterProducts returns the products whose name has word, in the singular or the plural.
func FilterProducts(products []Entry, word string) []Entry {
	return slices.DeleteFunc(slices.Clone(products), func(product Entry) bool {
		return !slices.ContainsFunc(slices.Collect(token.Scan(product.Name)), func(nameWord token.Token) bool {
			return compareProductWords(word, nameWord.Text) == identical
		})
	})
}

// MergeEntries returns entries followed by those of additions that it lacks.
func MergeEntries(entries, additions []Entry) []Entry {
	isListed := make(map[uuid.UUID]bool, len(entries))
	return slices.DeleteFunc(slices.Concat(entries, additions), func(entry Entry) bool {
		isDuplicate := isListed[entry.ID]
		isListed[entry.ID] = true
		return isDuplicate
	})
}
