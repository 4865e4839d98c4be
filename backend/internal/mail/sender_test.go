package mail_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/config"
	"holadia/backend/internal/mail"
	"holadia/backend/internal/server/servertest"
)

const recipient = "ana@example.com"

func createSender(t *testing.T, options ...servertest.Option) (*mail.Sender, *servertest.Mailbox) {
	t.Helper()
	server := servertest.New(t, options...)
	sender, err := mail.NewSender(server.Settings)
	require.NoError(t, err)
	return sender, server.Mailbox
}

func TestSendMessageEscapesMarkupInHTMLPartOnly(t *testing.T) {
	t.Parallel()
	sender, mailbox := createSender(t)

	require.NoError(t, sender.SendMessage(t.Context(), recipient, mail.Message{Subject: "Hi", Heading: "<b>Té & Co</b>"}))

	email := mailbox.ReceiveEmail(t, recipient)
	require.Contains(t, email.HTML, "&lt;b&gt;Té &amp; Co&lt;/b&gt;")
	require.Contains(t, email.Text, "<b>Té & Co</b>")
}

func TestSendMessageKeepsLineBreakInsideSubject(t *testing.T) {
	t.Parallel()
	sender, mailbox := createSender(t)
	const subject = "Club\r\nBcc: eva@example.com"

	require.NoError(t, sender.SendMessage(t.Context(), recipient, mail.Message{Subject: subject}))

	require.Equal(t, subject, mailbox.ReceiveEmail(t, recipient).Subject)
}

func TestSendMessageRefusesServerWithoutTLSWhenMandatory(t *testing.T) {
	t.Parallel()
	sender, _ := createSender(t, func(settings *config.Config) { settings.SMTPTLSPolicy = config.TLSPolicyMandatory })

	err := sender.SendMessage(t.Context(), recipient, mail.Message{Subject: "Hi"})

	require.ErrorContains(t, err, "STARTTLS")
}

func TestSendMessageErrorOmitsRecipient(t *testing.T) {
	t.Parallel()
	sender, mailbox := createSender(t)
	mailbox.SetAvailable(false)

	err := sender.SendMessage(t.Context(), recipient, mail.Message{Subject: "Hi"})

	require.ErrorContains(t, err, "cannot deliver to [recipient]")
	require.NotContains(t, err.Error(), recipient)
}
