package token

import "holadia/backend/internal/assistant/vocabulary"

// Cursor reads the unassigned tokens of a sentence from left to right. To look ahead, read from
// a copy and assign it back on success.
type Cursor struct {
	Sentence *Sentence
	Index    int
}

// Peek returns the token at the cursor without advancing.
func (cursor *Cursor) Peek() Token {
	return cursor.Sentence.At(cursor.Index)
}

// PeekPrevious returns the token before the cursor.
func (cursor *Cursor) PeekPrevious() Token {
	return cursor.Sentence.At(cursor.Index - 1)
}

// IsAtEnd reports whether no token is left.
func (cursor *Cursor) IsAtEnd() bool {
	return cursor.Index >= len(cursor.Sentence.Tokens)
}

// IsAt reports whether a phrase with one of tags begins at the cursor.
func (cursor *Cursor) IsAt(tags ...vocabulary.Tag) bool {
	_, ok := cursor.Sentence.GetPhrase(cursor.Index, tags...)
	return ok
}

// IsAtTaskInfinitive reports whether a task verb with an infinitive ending is at the cursor: "llamar".
func (cursor *Cursor) IsAtTaskInfinitive() bool {
	return cursor.IsAt(vocabulary.TaskVerbs...) && cursor.Sentence.Language.IsInfinitive(cursor.Peek().Text)
}

// Accept advances past the longest phrase with one of tags, and reports whether there was one.
func (cursor *Cursor) Accept(tags ...vocabulary.Tag) bool {
	_, ok := cursor.ReadValue(tags...)
	return ok
}

// ReadValue is like Accept, and also returns the value of the phrase.
func (cursor *Cursor) ReadValue(tags ...vocabulary.Tag) (int, bool) {
	phrase, ok := cursor.Sentence.GetPhrase(cursor.Index, tags...)
	if ok {
		cursor.Index = phrase.End
	}
	return phrase.Value, ok
}

// Skip advances past any number of phrases with one of tags.
func (cursor *Cursor) Skip(tags ...vocabulary.Tag) {
	for cursor.IsAt(tags...) {
		cursor.Accept(tags...)
	}
}
