package business

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"holadia/backend/internal/business/businessdb"
	"holadia/backend/internal/mail"
)

// InvitationEmailArgs identifies the invitation to send.
type InvitationEmailArgs struct {
	BusinessID uuid.UUID     `json:"businessId"`
	MemberID   uuid.UUID     `json:"memberId"`
	Language   mail.Language `json:"language"`
}

// Kind implements river.JobArgs.
func (InvitationEmailArgs) Kind() string { return "send_invitation_email" }

// InvitationEmailWorker emails an invitation.
type InvitationEmailWorker struct {
	river.WorkerDefaults[InvitationEmailArgs]

	queries *businessdb.Queries
	sender  *mail.Sender
}

// NewInvitationEmailWorker returns an InvitationEmailWorker.
func NewInvitationEmailWorker(pool *pgxpool.Pool, sender *mail.Sender) *InvitationEmailWorker {
	return &InvitationEmailWorker{queries: businessdb.New(pool), sender: sender}
}

// Work sends nothing if the invitation has been accepted or canceled.
func (w *InvitationEmailWorker) Work(ctx context.Context, job *river.Job[InvitationEmailArgs]) error {
	invitation, err := w.queries.GetInvitation(ctx, job.Args.BusinessID, job.Args.MemberID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get invitation: %w", err)
	}
	return w.sender.SendMessage(ctx, invitation.Email, buildInvitationMessage(job.Args.Language, invitation))
}

func buildInvitationMessage(language mail.Language, invitation businessdb.GetInvitationRow) mail.Message {
	if language == mail.Spanish {
		return mail.Message{
			Language: language,
			Subject:  "Te invitaron a " + invitation.BusinessName + " en HolaDía",
			Heading:  "Únete a " + invitation.BusinessName,
			Introduction: invitation.InviterEmail + " te invitó a llevar su negocio en equipo en HolaDía. " +
				"Tendrás los mismos contactos, ventas, inventario y agenda en tu propio teléfono.",
			Paragraphs: []string{
				"Para unirte, abre la app HolaDía e inicia sesión con " + invitation.Email + ". No necesitas contraseña.",
				"¿Ya tienes un negocio en HolaDía? Primero sal de él o elimínalo en Ajustes. Sus datos no se pasan al nuevo.",
			},
			Footer: "¿No esperabas esta invitación? Puedes ignorar este correo.",
		}
	}
	return mail.Message{
		Language: language,
		Subject:  "You're invited to " + invitation.BusinessName + " on HolaDía",
		Heading:  "Join " + invitation.BusinessName,
		Introduction: invitation.InviterEmail + " invited you to run their business together on HolaDía. " +
			"You'll have the same contacts, sales, stock and calendar on your own phone.",
		Paragraphs: []string{
			"To join, open the HolaDía app and sign in with " + invitation.Email + ". You don't need a password.",
			"Already have a business on HolaDía? Leave or delete it in Settings first. Its data won't move to the new one.",
		},
		Footer: "Not expecting this invitation? You can ignore this email.",
	}
}
