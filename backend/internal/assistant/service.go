// Package assistant answers chat messages with rules over a business's own contacts and products.
// It stores nothing. docs/assistant.md describes the stages in its sub-packages.
package assistant

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/text/language"

	"holadia/backend/internal/api"
	"holadia/backend/internal/apperror"
	"holadia/backend/internal/assistant/assistantdb"
	"holadia/backend/internal/assistant/parser"
	"holadia/backend/internal/validation"
)

const maxTextLength = 1000

// Service answers messages.
type Service struct {
	queries *assistantdb.Queries
	getTime func() time.Time
}

// NewService returns a Service. getTime dates the messages that have no sentAt.
func NewService(pool *pgxpool.Pool, getTime func() time.Time) *Service {
	return &Service{queries: assistantdb.New(pool), getTime: getTime}
}

// AnswerMessage parses request against the live contacts and unarchived products of the business.
func (s *Service) AnswerMessage(ctx context.Context, businessID uuid.UUID, request api.AssistantRequest) (api.AssistantResponse, error) {
	if err := validateRequest(request); err != nil {
		return api.AssistantResponse{}, err
	}
	sentAt, err := s.resolveSentAt(ctx, businessID, request)
	if err != nil {
		return api.AssistantResponse{}, err
	}
	entries, err := s.loadCatalog(ctx, businessID)
	if err != nil {
		return api.AssistantResponse{}, err
	}
	return parser.Parse(parser.Request{
		Text:    request.Text,
		Locale:  language.Make(request.Locale),
		SentAt:  sentAt,
		Catalog: entries,
	}), nil
}

func validateRequest(request api.AssistantRequest) error {
	if strings.TrimSpace(request.Text) == "" {
		return apperror.NewInvalidField("text", "text must not be blank")
	}
	if length := utf8.RuneCountInString(request.Text); length > maxTextLength {
		return apperror.NewInvalidField("text", "text must have at most %d characters, got %d", maxTextLength, length)
	}
	if request.TimeZone != nil && !validation.IsTimeZone(*request.TimeZone) {
		return apperror.NewInvalidField("timeZone", "timeZone must be an IANA name or a GMT offset, got %q", *request.TimeZone)
	}
	return nil
}

// resolveSentAt returns the time of the message in the user's time zone, by default the business's.
func (s *Service) resolveSentAt(ctx context.Context, businessID uuid.UUID, request api.AssistantRequest) (time.Time, error) {
	if request.TimeZone == nil {
		timeZone, err := s.queries.GetTimeZone(ctx, businessID)
		if err != nil {
			return time.Time{}, fmt.Errorf("get time zone of business %s: %w", businessID, err)
		}
		request.TimeZone = &timeZone
	}
	location, err := validation.ParseTimeZone(*request.TimeZone)
	if err != nil {
		return time.Time{}, fmt.Errorf("load time zone %q: %w", *request.TimeZone, err)
	}
	if request.SentAt == nil {
		return s.getTime().In(location), nil
	}
	return request.SentAt.In(location), nil
}
