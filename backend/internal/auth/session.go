package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"holadia/backend/internal/api"
	"holadia/backend/internal/apperror"
	"holadia/backend/internal/database"
	"holadia/backend/internal/identity"
)

const sessionLifetime = 90 * 24 * time.Hour

var (
	signingMethod = jwt.SigningMethodHS256

	errUnauthorized = apperror.New(apperror.CodeUnauthorized, "token is missing, invalid, expired or revoked")
)

// CreateSession returns the user with the given email, created on first use, and a new session token.
func (s *Service) CreateSession(ctx context.Context, email string) (api.User, string, error) {
	userID, err := s.queries.UpsertUser(ctx, email)
	if err != nil {
		return api.User{}, "", fmt.Errorf("upsert user: %w", err)
	}
	expiresAt := s.getTime().Add(sessionLifetime)
	sessionID, err := s.queries.CreateSession(ctx, userID, expiresAt)
	if err != nil {
		return api.User{}, "", fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: userID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	token, err := jwt.NewWithClaims(signingMethod, claims).SignedString(s.secret)
	if err != nil {
		return api.User{}, "", fmt.Errorf("sign token: %w", err)
	}
	return api.User{ID: userID, Email: email}, token, nil
}

// AuthenticateToken returns the caller of token's session, with their current membership, in one query.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (identity.Caller, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return identity.Caller{}, errUnauthorized
	}
	row, err := s.queries.GetCaller(ctx, sessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return identity.Caller{}, errUnauthorized
	}
	if err != nil {
		return identity.Caller{}, fmt.Errorf("get caller: %w", err)
	}
	return identity.Caller{
		SessionID:  sessionID,
		UserID:     row.UserID,
		Email:      row.Email,
		BusinessID: row.BusinessID.UUID,
		MemberID:   row.MemberID.UUID,
		Role:       identity.Role(row.Role),
	}, nil
}

// RevokeSession ends the caller's session and closes its WebSockets.
func (s *Service) RevokeSession(ctx context.Context, caller identity.Caller) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := s.queries.WithTx(tx).DeleteSession(ctx, caller.SessionID); err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		return database.NotifyAccessChange(ctx, tx, caller.BusinessID)
	})
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.secret, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{signingMethod.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.getTime),
	)
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
