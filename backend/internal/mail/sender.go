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
	settings config.Config
}

// NewSender returns a Sender for the SMTP server in settings.
func NewSender(settings config.Config) *Sender {
	return &Sender{settings: settings}
}

// SendMessage returns nil once the SMTP server has accepted message for recipient.
func (s *Sender) SendMessage(ctx context.Context, recipient string, message Message) error {
	email, err := s.buildEmail(recipient, message)
	if err != nil {
		return fmt.Errorf("build email: %s", redactRecipient(err, recipient))
	}
	// A client is not shared, because it can change its own settings while it authenticates.
	client, err := newClient(s.settings)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	// RSET or QUIT can fail after delivery. A retry would then replace the sign-in code that the user just received.
	if err := client.DialAndSendWithContext(ctx, email); err != nil && !email.IsDelivered() {
		return fmt.Errorf("send email: %s", redactRecipient(err, recipient))
	}
	return nil
}

func (s *Sender) buildEmail(recipient string, message Message) (*gomail.Msg, error) {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	email.Subject(message.Subject)
	if err := email.From(s.settings.MailFrom); err != nil {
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
