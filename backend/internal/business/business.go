package business

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"holadia/backend/internal/api"
	"holadia/backend/internal/apperror"
	"holadia/backend/internal/business/businessdb"
	"holadia/backend/internal/database"
	"holadia/backend/internal/identity"
	"holadia/backend/internal/validation"
)

const defaultTimeZone = "UTC"

// CreateBusiness creates a business whose owner is caller.
func (s *Service) CreateBusiness(ctx context.Context, caller identity.Caller, request api.CreateBusinessRequest) (api.Business, error) {
	params := businessdb.CreateBusinessParams{
		Name:        strings.TrimSpace(request.Name),
		Currency:    request.Currency,
		PointsGoal:  request.PointsGoal,
		TimeZone:    defaultTimeZone,
		CountryCode: request.CountryCode,
		CreatedAt:   s.getTime(),
		EditedBy:    caller.Email,
	}
	if request.TimeZone != nil {
		params.TimeZone = *request.TimeZone
	}
	if err := validateBusiness(params); err != nil {
		return api.Business{}, err
	}

	var business businessdb.Business
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		business, err = s.queries.WithTx(tx).CreateBusiness(ctx, params)
		if err != nil {
			return err
		}
		return s.addOwner(ctx, tx, business, caller)
	})
	if isDuplicateMembership(err) {
		return api.Business{}, apperror.New(apperror.CodeAlreadyHasBusiness, "the user already belongs to a business")
	}
	if err != nil {
		return api.Business{}, fmt.Errorf("create business: %w", err)
	}
	return convertBusiness(business), nil
}

// DeleteBusiness erases the owner's business, its records, its files and the owner's user.
func (s *Service) DeleteBusiness(ctx context.Context, owner identity.Caller) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		queries := s.queries.WithTx(tx)
		if err := queries.DeleteBusiness(ctx, owner.BusinessID); err != nil {
			return fmt.Errorf("delete business: %w", err)
		}
		if err := queries.DeleteUser(ctx, owner.UserID); err != nil {
			return fmt.Errorf("delete owner: %w", err)
		}
		if err := s.files.EnqueueFileRemoval(ctx, tx, owner.BusinessID); err != nil {
			return err
		}
		return database.NotifyAccessChange(ctx, tx, owner.BusinessID)
	})
}

func validateBusiness(params businessdb.CreateBusinessParams) error {
	switch {
	case !validation.IsName(params.Name):
		return apperror.NewInvalidField("name", "name must have 1 to %d characters", validation.MaxNameLength)
	case !validation.IsCurrency(params.Currency):
		return apperror.NewInvalidField("currency", "currency must be an ISO 4217 code, got %q", params.Currency)
	case params.PointsGoal < 0 || params.PointsGoal > validation.MaxPointsGoal:
		return apperror.NewInvalidField("pointsGoal", "pointsGoal must be 0 to %d, got %d", validation.MaxPointsGoal, params.PointsGoal)
	case !validation.IsTimeZone(params.TimeZone):
		return apperror.NewInvalidField("timeZone", "timeZone must be an IANA name or a GMT offset, got %q", params.TimeZone)
	case params.CountryCode != nil && !validation.IsCountryCode(*params.CountryCode):
		return apperror.NewInvalidField("countryCode", "countryCode must be an ISO 3166 code, got %q", *params.CountryCode)
	default:
		return nil
	}
}

func convertBusiness(row businessdb.Business) api.Business {
	return api.Business{
		ID:              row.ID,
		Name:            row.Name,
		Currency:        row.Currency,
		PointsGoal:      row.PointsGoal,
		NotifyTime:      row.NotifyTime,
		RestockLeadDays: row.RestockLeadDays,
		TimeZone:        row.TimeZone,
		CountryCode:     row.CountryCode,
		AssistantName:   row.AssistantName,
		CreatedAt:       new(row.CreatedAt.UTC()),
	}
}
