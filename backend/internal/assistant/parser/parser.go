// Package parser turns one message into a reply and a proposed action or a query. It runs the
// stages in the sibling packages, and has no I/O and no clock.
package parser

import (
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"golang.org/x/text/language"

	"holadia/backend/internal/api"
	"holadia/backend/internal/assistant/catalog"
	"holadia/backend/internal/assistant/datetime"
	"holadia/backend/internal/assistant/intent"
	"holadia/backend/internal/assistant/person"
	"holadia/backend/internal/assistant/reply"
	"holadia/backend/internal/assistant/sale"
	"holadia/backend/internal/assistant/token"
)

// maxResponseBytes is about 600 candidate ids. It leaves room for the user's selections in the 32 kB
// that a chat message can sync.
const maxResponseBytes = 24 << 10

// Request is a message with everything needed to understand it.
type Request struct {
	Text string
	// Locale decides the language of the reply and the order of numeric dates.
	Locale language.Tag
	// SentAt is in the user's time zone.
	SentAt  time.Time
	Catalog catalog.Catalog
}

// analysis is what the stages found in a request.
type analysis struct {
	Request
	messages    *reply.Messages
	sentence    *token.Sentence
	person      person.Person
	sale        sale.Reading
	expressions datetime.Expressions
	// A partly stated date, such as "Friday", differs between these two readings.
	pastMoment, futureMoment datetime.Moment
}

// Parse returns the response to request. Every text has one.
func Parse(request Request) api.AssistantResponse {
	message := analyzeRequest(request)
	response := message.buildResponse()
	if encoded, err := json.Marshal(response); err == nil && len(encoded) > maxResponseBytes {
		return api.AssistantResponse{Reply: message.messages.TooManyMatches}
	}
	return response
}

func (message analysis) buildResponse() api.AssistantResponse {
	facts := message.collectFacts()
	switch intent.ClassifyAction(message.sentence, facts) {
	case intent.Sale:
		return message.proposeSale()
	case intent.Appointment:
		return message.proposeAppointment()
	case intent.Reminder:
		return message.proposeReminder()
	default:
		return message.answerWithoutAction(facts)
	}
}

func (message analysis) answerWithoutAction(facts intent.Facts) api.AssistantResponse {
	if intent.ReportsFutureSale(message.sentence, facts) {
		return api.AssistantResponse{Reply: message.messages.FutureSale}
	}
	if intent.ReportsPayment(message.sentence, facts) {
		return api.AssistantResponse{Reply: fmt.Sprintf(message.messages.PaymentHint, message.person.Name)}
	}
	if queryType, ok := intent.ClassifyQuery(message.sentence, facts); ok {
		return message.answerQuery(queryType)
	}
	return api.AssistantResponse{Reply: message.buildFallbackReply()}
}

// analyzeRequest runs the stages in order. Each one skips the tokens that earlier ones assigned.
func analyzeRequest(request Request) analysis {
	locale := resolveLocale(request.Locale)
	matcher := catalog.NewMatcher(request.Catalog, request.Text)
	sentence := token.Tokenize(request.Text, locale.language, matcher.IsName)
	matches := matcher.FindMatches(sentence)
	expressions := datetime.Recognize(sentence, locale.isMonthFirst)
	subject := person.Resolve(sentence, matches.Contacts)
	return analysis{
		Request:      request,
		messages:     locale.messages,
		sentence:     sentence,
		person:       subject,
		sale:         sale.Read(sentence, matches.Products, expressions.ListPossiblePrices()),
		expressions:  expressions,
		pastMoment:   expressions.Resolve(request.SentAt, datetime.Past),
		futureMoment: expressions.Resolve(request.SentAt, datetime.Future),
	}
}

func (message analysis) collectFacts() intent.Facts {
	future := message.futureMoment
	return intent.Facts{
		HasPerson:       message.person.Name != "",
		HasContact:      len(message.person.Contacts) > 0,
		IsAboutRelative: message.person.IsIndirect,
		HasItem:         len(message.sale.Lines) > 0,
		HasKnownProduct: message.sale.HasKnownProduct,
		HasQuantity:     message.sale.HasQuantity,
		HasSeveralUnits: slices.ContainsFunc(message.sale.Lines, func(line sale.Line) bool { return line.Qty > 1 }),
		IsListOnly:      message.sale.IsListOnly,
		HasDate:         future.Date != "" || future.HasVagueDate || future.HasInvalidDate,
		HasVagueDate:    future.HasVagueDate,
		HasTime:         future.Time != "",
		HasClockTime:    future.HasHour,
		IsPast:          future.DaySign < 0,
		IsFuture:        message.pastMoment.DaySign > 0,
	}
}

func (message analysis) getToday() string {
	return message.SentAt.Format(time.DateOnly)
}
