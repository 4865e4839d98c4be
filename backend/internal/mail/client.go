package mail

import (
	gomail "github.com/wneessen/go-mail"

	"holadia/backend/internal/config"
)

// newClient returns a client for the SMTP server in settings. TLS certificates are verified against the system's roots.
func newClient(settings config.Config) (*gomail.Client, error) {
	options := []gomail.Option{gomail.WithPort(int(settings.SMTPPort)), getTLSOption(settings.SMTPTLSPolicy)}
	if settings.SMTPUsername != "" {
		options = append(options,
			// Discovery alone prefers NTLM and CRAM-MD5, which fail on a server that advertises them but stores password hashes.
			gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin),
			gomail.WithUsername(settings.SMTPUsername),
			gomail.WithPassword(settings.SMTPPassword),
		)
	}
	return gomail.NewClient(settings.SMTPHost, options...)
}

func getTLSOption(policy string) gomail.Option {
	switch policy {
	case config.TLSPolicyNone:
		return gomail.WithTLSPolicy(gomail.NoTLS)
	case config.TLSPolicyImplicit:
		return gomail.WithSSL()
	default:
		return gomail.WithTLSPolicy(gomail.TLSMandatory)
	}
}
