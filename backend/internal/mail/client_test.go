package mail_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/mail"
	"holadia/backend/internal/mail/mailtest"
)

var (
	credentials = []string{"SMTP_USERNAME=" + mailtest.Username, "SMTP_PASSWORD=" + mailtest.Password}
	plainOnly   = []string{"PLAIN"}
)

func createAuthenticatingSender(t *testing.T, mailbox *mailtest.Mailbox, variables ...string) *mail.Sender {
	t.Helper()
	return createSender(t, mailbox, slices.Concat(credentials, variables)...)
}

// forEachTLSPolicy runs check with each SMTP_TLS_POLICY that encrypts, and the options of a matching mailbox.
func forEachTLSPolicy(t *testing.T, check func(t *testing.T, policyVariable string, options mailtest.Options)) {
	t.Helper()
	for policy, hasImplicitTLS := range map[string]bool{"mandatory": false, "implicit": true} {
		t.Run(policy, func(t *testing.T) {
			t.Parallel()
			options := mailtest.Options{Certificate: trustedCertificate, HasImplicitTLS: hasImplicitTLS, AuthMechanisms: plainOnly}
			check(t, "SMTP_TLS_POLICY="+policy, options)
		})
	}
}

func TestSendMessageAuthenticatesOverTLS(t *testing.T) {
	t.Parallel()
	forEachTLSPolicy(t, func(t *testing.T, policyVariable string, options mailtest.Options) {
		mailbox := mailtest.StartMailbox(t, options)
		sender := createAuthenticatingSender(t, mailbox, policyVariable)

		require.NoError(t, sender.SendMessage(t.Context(), recipient, testMessage))

		require.Equal(t, 1, mailbox.CountUnread(recipient))
	})
}

func TestSendMessageReportsWrongPasswordWithoutQuotingIt(t *testing.T) {
	t.Parallel()
	forEachTLSPolicy(t, func(t *testing.T, policyVariable string, options mailtest.Options) {
		mailbox := mailtest.StartMailbox(t, options)
		sender := createAuthenticatingSender(t, mailbox, policyVariable, "SMTP_PASSWORD=wrong-password")

		err := sender.SendMessage(t.Context(), recipient, testMessage)

		require.ErrorContains(t, err, "SMTP AUTH failed: 535")
		require.NotContains(t, err.Error(), "wrong-password")
	})
}

func TestSendMessageSendsNoCredentialsToUntrustedCertificate(t *testing.T) {
	t.Parallel()
	forEachTLSPolicy(t, func(t *testing.T, policyVariable string, options mailtest.Options) {
		options.Certificate = untrustedCertificate
		mailbox := mailtest.StartMailbox(t, options)

		err := createAuthenticatingSender(t, mailbox, policyVariable).SendMessage(t.Context(), recipient, testMessage)

		require.ErrorContains(t, err, "certificate signed by unknown authority")
		require.Zero(t, mailbox.CountAuthCommands())
	})
}

func TestSendMessageSendsNoCredentialsToCertificateOfOtherHost(t *testing.T) {
	t.Parallel()
	forEachTLSPolicy(t, func(t *testing.T, policyVariable string, options mailtest.Options) {
		options.Certificate = otherHostCertificate
		mailbox := mailtest.StartMailbox(t, options)

		err := createAuthenticatingSender(t, mailbox, policyVariable).SendMessage(t.Context(), recipient, testMessage)

		require.ErrorContains(t, err, "certificate is valid for 192.0.2.1, not 127.0.0.1")
		require.Zero(t, mailbox.CountAuthCommands())
	})
}

func TestSendMessageSendsNoCredentialsInClearTextByDefault(t *testing.T) {
	t.Parallel()
	mailbox := mailtest.StartMailbox(t, mailtest.Options{AuthMechanisms: plainOnly})

	err := createAuthenticatingSender(t, mailbox).SendMessage(t.Context(), recipient, testMessage)

	require.ErrorContains(t, err, "does not support STARTTLS")
	require.Zero(t, mailbox.CountAuthCommands())
}

func TestSendMessageSendsNoMessageInClearTextByDefault(t *testing.T) {
	t.Parallel()
	mailbox := mailtest.StartMailbox(t, mailtest.Options{})

	err := createSender(t, mailbox).SendMessage(t.Context(), recipient, testMessage)

	require.ErrorContains(t, err, "does not support STARTTLS")
	require.Zero(t, mailbox.CountUnread(recipient))
}

func TestSendMessageUsesSTARTTLSWithoutCredentials(t *testing.T) {
	t.Parallel()
	mailbox := mailtest.StartMailbox(t, mailtest.Options{Certificate: trustedCertificate})

	require.NoError(t, createSender(t, mailbox).SendMessage(t.Context(), recipient, testMessage))

	require.Equal(t, 1, mailbox.CountUnread(recipient))
}

func TestSendMessageUsesLOGINWhenServerLacksPLAIN(t *testing.T) {
	t.Parallel()
	mailbox := mailtest.StartMailbox(t, mailtest.Options{Certificate: trustedCertificate, AuthMechanisms: []string{"LOGIN", "XOAUTH2"}})

	require.NoError(t, createAuthenticatingSender(t, mailbox).SendMessage(t.Context(), recipient, testMessage))

	require.Equal(t, 1, mailbox.CountUnread(recipient))
}

func TestSendMessagePrefersPLAINToChallengeMechanisms(t *testing.T) {
	t.Parallel()
	mailbox := mailtest.StartMailbox(t, mailtest.Options{Certificate: trustedCertificate, AuthMechanisms: []string{"NTLM", "CRAM-MD5", "PLAIN"}})

	require.NoError(t, createAuthenticatingSender(t, mailbox).SendMessage(t.Context(), recipient, testMessage))

	require.Equal(t, 1, mailbox.CountUnread(recipient))
}
