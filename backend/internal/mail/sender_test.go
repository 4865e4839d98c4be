package mail_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/config"
	"holadia/backend/internal/mail"
	"holadia/backend/internal/mail/mailtest"
)

const recipient = "ana@example.com"

var testMessage = mail.Message{Subject: "Hi"}

// createSender parses the settings as the server does, so that omitted variables have their production defaults.
func createSender(t *testing.T, mailbox *mailtest.Mailbox, variables ...string) *mail.Sender {
	t.Helper()
	settings, err := config.Parse(append([]string{
		"DATABASE_URL=postgres://localhost/holadia",
		"JWT_SECRET=0123456789abcdef0123456789abcdef",
		"MAIL_FROM=HolaDía <hello@example.com>",
		fmt.Sprint("SMTP_HOST=", mailbox.Address.Addr()),
		fmt.Sprint("SMTP_PORT=", mailbox.Address.Port()),
	}, variables...))
	require.NoError(t, err)
	return mail.NewSender(settings)
}

func startRelay(t *testing.T, options mailtest.Options) (*mail.Sender, *mailtest.Mailbox) {
	t.Helper()
	mailbox := mailtest.StartMailbox(t, options)
	return createSender(t, mailbox, "SMTP_TLS_POLICY=none"), mailbox
}

func TestSendMessageEscapesMarkupInHTMLPartOnly(t *testing.T) {
	t.Parallel()
	sender, mailbox := startRelay(t, mailtest.Options{})

	require.NoError(t, sender.SendMessage(t.Context(), recipient, mail.Message{Subject: "Hi", Heading: "<b>Té & Co</b>"}))

	email := mailbox.ReceiveEmail(t, recipient)
	require.Contains(t, email.HTML, "&lt;b&gt;Té &amp; Co&lt;/b&gt;")
	require.Contains(t, email.Text, "<b>Té & Co</b>")
}

func TestSendMessageKeepsLineBreakInsideSubject(t *testing.T) {
	t.Parallel()
	sender, mailbox := startRelay(t, mailtest.Options{})
	const subject = "Club\r\nBcc: eva@example.com"

	require.NoError(t, sender.SendMessage(t.Context(), recipient, mail.Message{Subject: subject}))

	require.Equal(t, subject, mailbox.ReceiveEmail(t, recipient).Subject)
}

func TestSendMessageErrorOmitsRecipient(t *testing.T) {
	t.Parallel()
	sender, mailbox := startRelay(t, mailtest.Options{})
	mailbox.SetAvailable(false)

	err := sender.SendMessage(t.Context(), recipient, testMessage)

	require.ErrorContains(t, err, "cannot deliver to [recipient]")
	require.NotContains(t, err.Error(), recipient)
}

func TestSendMessageSucceedsWhenServerDisconnectsAfterAcceptingMessage(t *testing.T) {
	t.Parallel()
	sender, mailbox := startRelay(t, mailtest.Options{ShouldDisconnectAfterData: true})

	require.NoError(t, sender.SendMessage(t.Context(), recipient, testMessage))

	require.Equal(t, 1, mailbox.CountUnread(recipient))
}
