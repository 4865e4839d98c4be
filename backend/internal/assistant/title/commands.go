package title

import (
	"holadia/backend/internal/assistant/token"
	"holadia/backend/internal/assistant/vocabulary"
)

var prefixTags = []vocabulary.Tag{
	vocabulary.Greeting, vocabulary.Filler, vocabulary.PoliteRequest, vocabulary.Obligation, vocabulary.Future,
	vocabulary.Complementizer, vocabulary.Conjunction, vocabulary.Adverb, vocabulary.ClauseBreak,
}

// removeCommand removes command and the "can you set a" before it.
func (words *selection) removeCommand(command token.Span) {
	for {
		previous := words.sentence.At(command.Start - 1)
		isPrefix := previous.IsCourtesy() ||
			previous.Has(vocabulary.CreateVerb, vocabulary.ScheduleVerb, vocabulary.Determiner, vocabulary.Pronoun)
		if !isPrefix || previous.EndsClause() {
			break
		}
		command.Start--
	}
	cursor := words.sentence.NewCursor(command.End)
	cursor.Skip(vocabulary.Complementizer)
	words.removeSpan(token.Span{Start: command.Start, End: cursor.Index})
}

// removeParticles removes the "in" of "pencil Ana in for Friday".
func (words *selection) removeParticles() {
	for _, particle := range words.sentence.ListPhrases(vocabulary.Particle) {
		next := words.sentence.At(particle.End)
		hasObject := next.IsWord() && next.Role != token.DateTimeRole && !next.Has(vocabulary.Beneficiary)
		if words.sentence.At(particle.Start-1).Role == token.PersonRole && !hasObject {
			words.removeSpan(particle.Span)
		}
	}
}

// trimStart removes the words before the content, and any with one of extraTags: "ok so I need to".
func (words *selection) trimStart(extraTags ...vocabulary.Tag) {
	for len(words.indexes) > 0 {
		cursor := *words.sentence.NewCursor(words.indexes[0])
		isPrefix := cursor.Peek().Has(prefixTags...) || cursor.Peek().Has(extraTags...) || introducesTask(cursor)
		if !isPrefix || introducesLocation(cursor) {
			return
		}
		words.indexes = words.indexes[1:]
	}
}

// introducesTask matches the first word of "anota que tengo que", "le voy a" and "agenda llamar".
func introducesTask(cursor token.Cursor) bool {
	if !cursor.Accept(vocabulary.CreateVerb, vocabulary.ScheduleVerb, vocabulary.RemindVerb, vocabulary.Clitic) {
		return false
	}
	cursor.Skip(vocabulary.Complementizer)
	return cursor.IsAt(vocabulary.Obligation, vocabulary.Future) || cursor.IsAtTaskInfinitive()
}

// introducesLocation tells "ir a correos" from "ir a recoger el pedido".
func introducesLocation(cursor token.Cursor) bool {
	if !cursor.Accept(vocabulary.MotionVerb) {
		return false
	}
	isAtVerb := cursor.IsAt(vocabulary.TaskVerbs...) || cursor.IsAt(vocabulary.MeetVerb, vocabulary.HaveVerb) ||
		cursor.Sentence.Language.IsInfinitive(cursor.Peek().Text)
	return !isAtVerb
}

// trimEnd removes a closing "please", and a connector whose complement was removed.
func (words *selection) trimEnd() {
	for len(words.indexes) > 0 {
		lastIndex := words.indexes[len(words.indexes)-1]
		last := words.sentence.At(lastIndex)
		isDangling := lastIndex < len(words.sentence.Tokens)-1 && last.Has(vocabulary.Conjunction,
			vocabulary.ClauseBreak, vocabulary.Complementizer, vocabulary.Copula, vocabulary.Approximation)
		// The thanks in "tell Ana thanks" are the task, not a closing.
		isQuoted := words.sentence.ContainsEarlierInClause(lastIndex, vocabulary.SpeechVerb)
		isClosing := last.Has(vocabulary.PoliteRequest) || last.IsCourtesy() && !isQuoted
		if !isDangling && !isClosing {
			return
		}
		words.indexes = words.indexes[:len(words.indexes)-1]
	}
}
