package datetime

import (
	"maps"
	"slices"

	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

// dateFields are the fields that identify a day by themselves.
var dateFields = []field{
	dayField, weekdayField, relativeDayField, addedMinutesField, addedDaysField, addedMonthsField,
}

// selectFields merges the expressions that say when the request happens. In "remind me tomorrow
// about Friday's 5pm demo", those are only "tomorrow".
func (found Expressions) selectFields(direction Direction) (fields, []token.Span) {
	groups := groupAdjacent(found.expressions)
	if direction == Past {
		groups = slices.DeleteFunc(groups, found.isDeferred)
		groups = slices.DeleteFunc(groups, found.isPurpose)
	}
	slices.SortStableFunc(groups, func(a, b expression) int { return found.rankGroup(a) - found.rankGroup(b) })

	selected := fields{}
	var spans []token.Span
	for _, group := range groups {
		isSecondDate := selected.hasAny(dateFields...) && group.fields.hasAny(dateFields...)
		if !isSecondDate && !sharesField(selected, group.fields) {
			maps.Copy(selected, group.fields)
			spans = append(spans, group.Span)
		}
	}
	return selected, spans
}

// groupAdjacent merges neighboring expressions that complement each other: "Friday", "the 12th", "at 3".
func groupAdjacent(expressions []expression) []expression {
	var groups []expression
	for _, current := range expressions {
		last := len(groups) - 1
		if last >= 0 && groups[last].End == current.Start && !hasConflict(groups[last].fields, current.fields) {
			maps.Copy(groups[last].fields, current.fields)
			groups[last].End = current.End
		} else {
			groups = append(groups, expression{Span: current.Span, fields: maps.Clone(current.fields)})
		}
	}
	return groups
}

// rankGroup sorts two kinds of date last: one that describes a noun ("Friday's demo", "el pedido del
// lunes"), and one in the statement before a command ("she was out today, remind me tomorrow").
func (found Expressions) rankGroup(group expression) int {
	tokens := found.snapshot.Tokens[group.Start:group.End]
	describesNoun := tokens[0].Has(vocabulary.Of) || found.sentence.At(group.Start-1).Has(vocabulary.Topic) ||
		slices.ContainsFunc(tokens, func(current token.Token) bool { return current.IsPossessive })
	commands := found.sentence.ListPhrases(vocabulary.RemindVerb, vocabulary.ReminderNoun,
		vocabulary.ScheduleVerb, vocabulary.Obligation, vocabulary.ContactVerb)
	precedesCommand := len(commands) > 0 && group.End <= commands[0].Start &&
		(group.End < commands[0].Start || found.sentence.GetClause(group.Start).Start < group.Start)
	if describesNoun || precedesCommand {
		return 1
	}
	return 0
}

// isDeferred reports whether group dates something after a sale: "she will pay on Friday".
func (found Expressions) isDeferred(group expression) bool {
	return found.sentence.ContainsBetween(0, group.Start, vocabulary.SaleVerbs...) &&
		found.sentence.ContainsEarlierInClause(group.Start,
			vocabulary.Deferral, vocabulary.Future, vocabulary.Obligation, vocabulary.Hypothetical)
}

// isPurpose reports whether group is the day that a purchase is for: "ordered 2 for Friday".
func (found Expressions) isPurpose(group expression) bool {
	isPast := group.fields[relativeDayField] < 0 || group.fields[weekdayShiftField] < 0 || group.fields[addedDaysField] < 0
	hasMarker := found.snapshot.At(group.Start).Has(vocabulary.Beneficiary) ||
		found.snapshot.At(group.Start-1).Has(vocabulary.Occasion)
	return hasMarker && !isPast && found.sentence.ContainsEarlierInClause(group.Start, vocabulary.SaleVerbs...)
}

func hasConflict(a, b fields) bool {
	for key, value := range a {
		if other, ok := b[key]; ok && other != value {
			return true
		}
	}
	return false
}

func sharesField(a, b fields) bool {
	return a.hasAny(slices.Collect(maps.Keys(b))...)
}
