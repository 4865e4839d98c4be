package business

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"holadia/backend/internal/api"
	"holadia/backend/internal/apperror"
	"holadia/backend/internal/business/businessdb"
	"holadia/backend/internal/identity"
	"holadia/backend/internal/mail"
	"holadia/backend/internal/ratelimit"
	"holadia/backend/internal/validation"
)

var invitationLimit = ratelimit.Limit{Name: "invitations_per_business", MaxCount: 20, Window: 24 * time.Hour}

// InviteMember invites a co-owner to the owner's business and queues the email.
// Repeating a pending invitation sends the email again and makes it the recipient's latest.
func (s *Service) InviteMember(ctx context.Context, owner identity.Caller, request api.InviteRequest) (api.Member, error) {
	email, err := validation.NormalizeEmail(request.Email)
	if err != nil {
		return api.Member{}, err
	}
	var memberID uuid.UUID
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		if err := invitationLimit.RecordEvent(ctx, tx, owner.BusinessID.String(), s.getTime()); err != nil {
			return err
		}
		memberID, err = s.upsertInvitation(ctx, tx, owner, email)
		if err != nil {
			return err
		}
		args := InvitationEmailArgs{BusinessID: owner.BusinessID, MemberID: memberID, Language: mail.MatchLanguage(request.Locale)}
		_, err = s.jobs.InsertTx(ctx, tx, args, nil)
		return err
	})
	if err != nil {
		return api.Member{}, fmt.Errorf("invite member: %w", err)
	}
	return api.Member{ID: memberID, Email: email, Role: api.RoleCoowner, Status: api.MemberStatusInvited}, nil
}

func (s *Service) upsertInvitation(ctx context.Context, tx pgx.Tx, owner identity.Caller, email string) (uuid.UUID, error) {
	revision, err := s.allocateRevision(ctx, tx, owner.BusinessID)
	if err != nil {
		return uuid.Nil, err
	}
	memberID, err := s.queries.WithTx(tx).UpsertInvitation(ctx, businessdb.UpsertInvitationParams{
		BusinessID: owner.BusinessID,
		Email:      email,
		Revision:   revision,
		EditedAt:   s.getTime(),
		EditedBy:   owner.Email,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, apperror.New(apperror.CodeAlreadyMember, "email belongs to an active member of the business")
	}
	return memberID, err
}

func (s *Service) acceptLatestInvitation(ctx context.Context, user api.User) error {
	invitation, err := s.queries.GetLatestInvitation(ctx, user.Email)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get latest invitation: %w", err)
	}
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		revision, err := s.allocateRevision(ctx, tx, invitation.BusinessID)
		if err != nil {
			return err
		}
		return s.queries.WithTx(tx).AcceptInvitation(ctx, businessdb.AcceptInvitationParams{
			BusinessID: invitation.BusinessID,
			ID:         invitation.ID,
			UserID:     user.ID,
			Revision:   revision,
			EditedAt:   s.getTime(),
		})
	})
	// A concurrent request deleted the business or gave the user another one.
	isObsolete := errors.Is(err, identity.ErrNotAMember) || isDuplicateMembership(err)
	if err != nil && !isObsolete {
		return fmt.Errorf("accept invitation: %w", err)
	}
	return nil
}
