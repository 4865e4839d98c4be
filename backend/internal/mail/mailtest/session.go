package mailtest

import (
	"io"
	"net"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"
)

// The credentials that a Mailbox accepts.
const (
	Username = "holadia"
	Password = "test-password"
)

// session implements smtp.AuthSession.
type session struct {
	mailbox         *Mailbox
	connection      net.Conn
	isAuthenticated bool
	recipient       string
	hasMessage      bool
}

func (s *session) AuthMechanisms() []string {
	return s.mailbox.options.AuthMechanisms
}

func (s *session) Auth(mechanism string) (sasl.Server, error) {
	s.mailbox.authCommandCount.Add(1)
	switch mechanism {
	case sasl.Plain:
		return sasl.NewPlainServer(func(_, username, password string) error { return s.authenticateUser(username, password) }), nil
	case sasl.Login:
		return &loginServer{session: s}, nil
	default:
		return nil, smtp.ErrAuthFailed
	}
}

func (s *session) authenticateUser(username, password string) error {
	if username != Username || password != Password {
		return smtp.ErrAuthFailed
	}
	s.isAuthenticated = true
	return nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if len(s.AuthMechanisms()) > 0 && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.mailbox.isUnavailable.Load() {
		return &smtp.SMTPError{Code: 451, Message: "cannot deliver to " + recipient + ", try again later"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := gomail.EMLToMsgFromReader(content)
	if err != nil {
		return err
	}
	s.mailbox.addMessage(s.recipient, message)
	s.hasMessage = true
	return nil
}

// Reset also runs after the reply to DATA is sent.
func (s *session) Reset() {
	if s.hasMessage && s.mailbox.options.ShouldDisconnectAfterData {
		s.connection.Close() //nolint:errcheck,gosec // Reset cannot return an error.
	}
}

func (*session) Logout() error {
	return nil
}

// loginServer implements sasl.Server for LOGIN, of which go-sasl has only the client.
type loginServer struct {
	session  *session
	username string
}

func (l *loginServer) Next(response []byte) (challenge []byte, isDone bool, err error) {
	switch {
	case response == nil:
		return []byte("Username:"), false, nil
	case l.username == "":
		l.username = string(response)
		return []byte("Password:"), false, nil
	default:
		return nil, true, l.session.authenticateUser(l.username, string(response))
	}
}
