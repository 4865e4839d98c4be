// Package identity carries the authenticated caller of a request.
package identity

import (
	"context"

	"github.com/google/uuid"

	"holadia/backend/internal/apperror"
)

// Role is a member's role in a business.
type Role string

// The roles stored in members.role.
const (
	RoleOwner   Role = "owner"
	RoleCoowner Role = "coowner"
)

// Caller is a signed-in user.
type Caller struct {
	SessionID uuid.UUID
	UserID    uuid.UUID
	Email     string
	// BusinessID, MemberID and Role are zero when the user belongs to no business.
	BusinessID uuid.UUID
	MemberID   uuid.UUID
	Role       Role
}

// ErrNotAMember reports that the caller belongs to no business, or has just been removed from it.
var ErrNotAMember = apperror.New(apperror.CodeNotAMember, "the user is not a member of a business")

// IsMember reports whether the caller belongs to a business.
func (c Caller) IsMember() bool {
	return c.BusinessID != uuid.Nil
}

type contextKey struct{}

// NewContext returns a copy of ctx that carries caller.
func NewContext(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, contextKey{}, caller)
}

// FromContext returns the caller in ctx. It panics on a route that requires no authentication.
func FromContext(ctx context.Context) Caller {
	caller, ok := ctx.Value(contextKey{}).(Caller)
	if !ok {
		panic("identity: ctx has no caller")
	}
	return caller
}

// RequireBusiness returns the caller in ctx, or ErrNotAMember if expectedBusinessID is set and is not theirs.
// A token outlives a membership, so its user may have changed business on a different device.
func RequireBusiness(ctx context.Context, expectedBusinessID *uuid.UUID) (Caller, error) {
	caller := FromContext(ctx)
	if expectedBusinessID != nil && *expectedBusinessID != caller.BusinessID {
		return Caller{}, ErrNotAMember
	}
	return caller, nil
}
