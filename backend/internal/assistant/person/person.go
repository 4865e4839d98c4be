// Package person decides whom a sentence is about: a contact, one of several, or someone new.
package person

import (
	"slices"

	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// Person is the subject of a request. The zero value means that the sentence names nobody.
type Person struct {
	// Name is the name as typed, with capitals and the accents of the matching contact.
	Name string
	// Contacts are the contacts that the user may mean. It is empty for a new person.
	Contacts []catalog.Entry
	// HasOtherPeople reports that the sentence names more people in the same position.
	HasOtherPeople bool
	// IsIndirect reports that the name only identifies someone else: "Ana's sister".
	IsIndirect bool
}

// confidence ranks how likely a mention is to be the subject.
type confidence int

const (
	rejected confidence = iota
	possible
	probable
	certain
)

type mention struct {
	token.Span
	contacts   []catalog.Entry
	confidence confidence
}

// Resolve chooses among the contact matches and the unknown names of sentence. It assigns the
// tokens of every accepted name and corrects their spelling.
func Resolve(sentence *token.Sentence, matches []catalog.Match) Person {
	mentions := listMentions(sentence, matches)
	if len(mentions) == 0 {
		return Person{}
	}
	subject := slices.MaxFunc(mentions, func(a, b mention) int { return int(a.confidence - b.confidence) })

	result := Person{Contacts: subject.contacts, IsIndirect: identifiesRelative(sentence, subject.Span)}
	for _, current := range mentions {
		isCoordinated := current.Span != subject.Span && areCoordinated(sentence, subject, current)
		if isCoordinated {
			result.HasOtherPeople = true
			result.Contacts = catalog.MergeEntries(result.Contacts, current.contacts)
		}
		if isCoordinated || current.Span == subject.Span || current.confidence > possible {
			sentence.AssignRole(current.Span, token.PersonRole)
			correctSpelling(sentence, current)
		}
	}
	result.Name = token.TrimPossessive(sentence.GetSource(subject.Span))
	return result
}

// listMentions returns the plausible names in sentence order.
func listMentions(sentence *token.Sentence, matches []catalog.Match) []mention {
	var mentions []mention
	addMention := func(candidate mention) {
		isOverlapping := slices.ContainsFunc(mentions, func(other mention) bool { return other.Overlaps(candidate.Span) })
		if candidate.confidence != rejected && !isOverlapping {
			mentions = append(mentions, candidate)
		}
	}
	for _, match := range matches {
		if isVerbBeforeName(sentence, match, matches) {
			continue
		}
		if span := extendName(sentence, match); span != match.Span {
			addMention(mention{Span: span, confidence: max(rateUnknownName(sentence, span), possible)})
		} else {
			addMention(mention{Span: span, contacts: match.Entries, confidence: rateMatch(sentence, match)})
		}
	}
	for start := range sentence.Tokens {
		if span := readUnknownName(sentence, start); span.Len() > 0 {
			addMention(mention{Span: span, confidence: rateUnknownName(sentence, span)})
		}
	}
	slices.SortFunc(mentions, func(a, b mention) int { return a.Start - b.Start })
	return mentions
}

// isVerbBeforeName matches the first word of "chase Nigel" and "bill Ana", even when it names a contact.
func isVerbBeforeName(sentence *token.Sentence, match catalog.Match, matches []catalog.Match) bool {
	word := sentence.At(match.Start)
	if !word.Has(vocabulary.TaskVerbs...) || word.EndsClause() || rateContext(sentence, match.Span) == strongContext {
		return false
	}
	return slices.ContainsFunc(matches, func(next catalog.Match) bool {
		return next.Start == match.End && next.HasFirstWord && sentence.At(next.Start).Role != token.DateTimeRole
	})
}

// rateMatch accepts a full name or an exact first name anywhere. A surname, a typo or a name that
// is also a word needs support from its context.
func rateMatch(sentence *token.Sentence, match catalog.Match) confidence {
	first := sentence.At(match.Start)
	isOnlyTitle := match.Len() == 1 && isTitle(sentence, match.Start) &&
		(!match.IsComplete || sentence.At(match.End).IsContactWord)
	if first.Role == token.DateTimeRole || isOnlyTitle {
		return rejected
	}

	context := rateContext(sentence, match.Span)
	isOnlyAName := first.IsUnknownWord() && !first.IsProductWord
	isFirstName := isOnlyAName && match.HasFirstWord
	isCapitalizedName := sentence.IsProperNoun(match.Start) && !first.IsProductWord
	isEvident := match.Len() > 1 || !match.HasTypo && (isFirstName || isCapitalizedName)
	switch {
	case isEvident && (sentence.At(match.Start-1).Has(vocabulary.Topic) || identifiesRelative(sentence, match.Span)):
		return probable
	case isEvident, context == strongContext && !match.HasTypo:
		return certain
	case context == strongContext:
		return probable
	case context == weakContext && (match.HasFirstWord || isOnlyAName), isOnlyAName && sentence.IsProperNoun(match.Start):
		return possible
	default:
		return rejected
	}
}

// areCoordinated reports whether other shares the subject's position: "Ana and Rosa", or
// "2 shakes to Ana and 1 tea to Rosa".
func areCoordinated(sentence *token.Sentence, subject, other mention) bool {
	first, second := subject, other
	if other.Start < subject.Start {
		first, second = other, subject
	}
	cursor := sentence.NewCursor(first.End)
	hasConjunction := cursor.Accept(vocabulary.Conjunction)
	cursor.Accept(vocabulary.Recipient, vocabulary.With)
	if hasConjunction && cursor.Index == second.Start {
		return true
	}
	isSecondBuyer := sentence.At(other.Start-1).Has(vocabulary.Recipient) || isBuyerSubject(sentence, other.Span)
	isSamePerson := len(subject.contacts) > 0 && slices.Contains(other.contacts, subject.contacts[0])
	return other.confidence == certain && isSecondBuyer && !isSamePerson &&
		sentence.ContainsBetween(0, second.Start, vocabulary.SaleVerbs...)
}

// correctSpelling gives each word of a name its stored spelling, or else an initial capital.
func correctSpelling(sentence *token.Sentence, name mention) {
	storedWords := map[string]string{}
	if len(name.contacts) > 0 {
		for word := range token.Scan(name.contacts[0].Name) {
			storedWords[word.Text] = word.Source
		}
	}
	for index := name.Start; index < name.End; index++ {
		current := &sentence.Tokens[index]
		if stored, ok := storedWords[current.Text]; ok && !current.IsPossessive {
			current.Source = stored
		} else if !vocabulary.HasTag(current.Text, vocabulary.NameConnector) {
			current.Source = token.Capitalize(current.Source)
		}
	}
}
