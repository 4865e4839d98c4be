package mail

import "strings"

// Language is a language that emails are written in.
type Language string

// The supported languages.
const (
	English Language = "en"
	Spanish Language = "es"
)

// MatchLanguage returns Spanish for a Spanish BCP 47 tag, and English for any other locale.
func MatchLanguage(locale string) Language {
	languageCode, _, _ := strings.Cut(locale, "-")
	if strings.EqualFold(languageCode, string(Spanish)) {
		return Spanish
	}
	return English
}

// Message is the content of an email. Every field is plain text; the HTML layout escapes it.
type Message struct {
	Language     Language
	Subject      string
	Heading      string
	Introduction string
	// Code, if set, is shown in large type after the Introduction.
	Code       string
	Paragraphs []string
	Footer     string
}
