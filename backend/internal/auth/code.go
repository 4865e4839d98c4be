package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/jackc/pgx/v5"

	"holadia/backend/internal/apperror"
	"holadia/backend/internal/auth/authdb"
	"holadia/backend/internal/mail"
	"holadia/backend/internal/ratelimit"
)

const (
	codeLifetime          = 10 * time.Minute
	maxFailedAttemptCount = 5
)

var (
	addressRequestLimit = ratelimit.Limit{Name: "code_requests_per_address", MaxCount: 120, Window: 15 * time.Minute}
	emailRequestLimit   = ratelimit.Limit{Name: "code_requests_per_email", MaxCount: 5, Window: 15 * time.Minute}
	wrongCodeLimit      = ratelimit.Limit{Name: "wrong_codes_per_email", MaxCount: 20, Window: 24 * time.Hour}

	errInvalidCode = apperror.New(apperror.CodeInvalidCode, "code does not match the last one sent to email")
	errExpiredCode = apperror.New(apperror.CodeExpiredCode, "email has no active code; request a new one")
)

// RequestCode invalidates the earlier codes of email and queues an email with a new one.
func (s *Service) RequestCode(ctx context.Context, email string, language mail.Language, clientAddress string) error {
	now := s.getTime()
	if err := addressRequestLimit.RecordEvent(ctx, s.pool, clientAddress, now); err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// The counter's row lock also serializes concurrent requests, so email has at most one code.
		if err := emailRequestLimit.RecordEvent(ctx, tx, email, now); err != nil {
			return err
		}
		queries := s.queries.WithTx(tx)
		if err := queries.DeleteCodes(ctx, email); err != nil {
			return fmt.Errorf("delete earlier codes: %w", err)
		}
		codeID, err := queries.CreateCode(ctx, authdb.CreateCodeParams{
			Email:     email,
			Locale:    string(language),
			ExpiresAt: now.Add(codeLifetime),
		})
		if err != nil {
			return fmt.Errorf("create code: %w", err)
		}
		if _, err := s.jobs.InsertTx(ctx, tx, CodeEmailArgs{CodeID: codeID}, nil); err != nil {
			return fmt.Errorf("enqueue code email: %w", err)
		}
		return nil
	})
}

// RedeemCode returns nil, once, if code is the active code of email.
func (s *Service) RedeemCode(ctx context.Context, email, code string) error {
	// A mismatch is not returned from the transaction, because the failed attempt must be committed.
	var isMatch bool
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		activeCode, err := s.lockActiveCode(ctx, tx, email)
		if err != nil {
			return err
		}
		isMatch = hmac.Equal(activeCode.CodeHash, hashCode(s.secret, activeCode.ID, code))
		if !isMatch {
			return s.recordFailedAttempt(ctx, tx, activeCode)
		}
		return s.queries.WithTx(tx).DeleteCodes(ctx, email)
	})
	if err != nil {
		return fmt.Errorf("redeem code: %w", err)
	}
	if !isMatch {
		return errInvalidCode
	}
	return nil
}

// lockActiveCode checks the attempt limits under the code's row lock, so concurrent guesses cannot exceed them.
func (s *Service) lockActiveCode(ctx context.Context, tx pgx.Tx, email string) (authdb.SignInCode, error) {
	now := s.getTime()
	latestCode, err := s.queries.WithTx(tx).LockLatestCode(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return authdb.SignInCode{}, errExpiredCode
	}
	if err != nil {
		return authdb.SignInCode{}, fmt.Errorf("lock code: %w", err)
	}
	if err := wrongCodeLimit.CheckCapacity(ctx, tx, email, now); err != nil {
		return authdb.SignInCode{}, err
	}
	if !now.Before(latestCode.ExpiresAt) || latestCode.FailedAttemptCount >= maxFailedAttemptCount {
		return authdb.SignInCode{}, errExpiredCode
	}
	return latestCode, nil
}

func (s *Service) recordFailedAttempt(ctx context.Context, tx pgx.Tx, activeCode authdb.SignInCode) error {
	if err := s.queries.WithTx(tx).IncrementFailedAttemptCount(ctx, activeCode.ID); err != nil {
		return fmt.Errorf("record failed attempt: %w", err)
	}
	return wrongCodeLimit.RecordEvent(ctx, tx, activeCode.Email, s.getTime())
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// hashCode is keyed, because a plain hash of six digits can be reversed by trying them all.
func hashCode(secret []byte, codeID int64, code string) []byte {
	hash := hmac.New(sha256.New, secret)
	hash.Write(fmt.Appendf(nil, "sign-in-code:%d:%s", codeID, code))
	return hash.Sum(nil)
}
