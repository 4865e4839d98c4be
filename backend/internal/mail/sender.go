// Package mail sends emails over SMTP, as text and HTML in one shared layout.
package mail

import (
	"context"
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"

	"holadia/backend/internal/config"
)

var (
	//go:embed *.tmpl
	layoutFiles embed.FS
	textLayout  = texttemplate.Must(texttemplate.ParseFS(layoutFiles, "layout.txt.tmpl"))
	htmlLayout  = htmltemplate.Must(htmltemplate.ParseFS(layoutFiles, "layout.html.tmpl"))
)

// Sender sends each message over a new SMTP connection. It is safe for concurrent use.
type Sender struct {
	client      *gomail.Client
	fromAddress string
}

// NewSender returns a Sender for the SMTP server in settings.
func NewSender(settings config.Config) (*Sender, error) {
	options := []gomail.Option{gomail.WithPort(int(settings.SMTPPort))}
	if settings.SMTPTLSPolicy == config.TLSPolicyNone {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if settings.SMTPUsername != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.SMTPUsername),
			gomail.WithPassword(settings.SMTPPassword),
		)
	}
	client, err := gomail.NewClient(settings.SMTPHost, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, fromAddress: settings.MailFrom}, nil
}

// SendMessage delivers message to recipient.
func (s *Sender) SendMessage(ctx context.Context, recipient string, message Message) error {
	email, err := s.buildEmail(recipient, message)
	if err != nil {
		return fmt.Errorf("build email: %s", redactRecipient(err, recipient))
	}
	if err := s.client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send email: %s", redactRecipient(err, recipient))
	}
	return nil
}

func (s *Sender) buildEmail(recipient string, message Message) (*gomail.Msg, error) {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	email.Subject(message.Subject)
	if err := email.From(s.fromAddress); err != nil {
		return nil, err
	}
	if err := email.To(recipient); err != nil {
		return nil, err
	}
	if err := email.SetBodyTextTemplate(textLayout, message); err != nil {
		return nil, err
	}
	if err := email.AddAlternativeHTMLTemplate(htmlLayout, message); err != nil {
		return nil, err
	}
	return email, nil
}

// redactRecipient keeps the address out of the logs: SMTP errors often quote it.
func redactRecipient(err error, recipient string) string {
	return strings.ReplaceAll(err.Error(), recipient, "[recipient]")
}
