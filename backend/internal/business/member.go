package business

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"holadia/backend/internal/api"
	"holadia/backend/internal/apperror"
	"holadia/backend/internal/business/businessdb"
	"holadia/backend/internal/database"
	"holadia/backend/internal/identity"
)

// ResolveMembership returns user with their business and role. A user without a business first
// joins the one that invited them last, if any.
func (s *Service) ResolveMembership(ctx context.Context, user api.User) (api.Session, error) {
	session, err := s.getMembership(ctx, user)
	if err != nil || session.Business != nil {
		return session, err
	}
	if err := s.acceptLatestInvitation(ctx, user); err != nil {
		return api.Session{}, err
	}
	return s.getMembership(ctx, user)
}

// RemoveMember ends a co-owner's membership, or cancels an invitation, in the caller's business.
func (s *Service) RemoveMember(ctx context.Context, caller identity.Caller, memberID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		return s.removeCoowner(ctx, tx, caller, memberID)
	})
}

// DeleteUser deletes the caller's user, sessions and chat history. A co-owner leaves their business first.
func (s *Service) DeleteUser(ctx context.Context, caller identity.Caller) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if caller.IsMember() {
			if err := s.removeCoowner(ctx, tx, caller, caller.MemberID); err != nil {
				return err
			}
		}
		if err := s.queries.WithTx(tx).DeleteUser(ctx, caller.UserID); err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		return nil
	})
}

func (s *Service) getMembership(ctx context.Context, user api.User) (api.Session, error) {
	membership, err := s.queries.GetMembership(ctx, user.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Session{User: user}, nil
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("get membership: %w", err)
	}
	return api.Session{User: user, Business: new(convertBusiness(membership.Business)), Role: new(api.Role(membership.Role))}, nil
}

func (s *Service) addOwner(ctx context.Context, tx pgx.Tx, business businessdb.Business, owner identity.Caller) error {
	revision, err := s.allocateRevision(ctx, tx, business.ID)
	if err != nil {
		return err
	}
	return s.queries.WithTx(tx).CreateOwner(ctx, businessdb.CreateOwnerParams{
		BusinessID: business.ID,
		UserID:     owner.UserID,
		Email:      owner.Email,
		Revision:   revision,
		CreatedAt:  business.CreatedAt,
	})
}

func (s *Service) removeCoowner(ctx context.Context, tx pgx.Tx, caller identity.Caller, memberID uuid.UUID) error {
	if caller.Role == identity.RoleOwner && memberID == caller.MemberID {
		return apperror.New(apperror.CodeForbidden, "the owner cannot leave the business; use DELETE /business")
	}
	revision, err := s.allocateRevision(ctx, tx, caller.BusinessID)
	if err != nil {
		return err
	}
	rowCount, err := s.queries.WithTx(tx).RemoveCoowner(ctx, businessdb.RemoveCoownerParams{
		BusinessID: caller.BusinessID,
		ID:         memberID,
		Revision:   revision,
		EditedAt:   s.getTime(),
		EditedBy:   caller.Email,
	})
	if err != nil {
		return fmt.Errorf("remove member: %w", err)
	}
	if rowCount == 0 {
		return apperror.New(apperror.CodeNotFound, "the business has no member with id %s", memberID)
	}
	return database.NotifyAccessChange(ctx, tx, caller.BusinessID)
}
