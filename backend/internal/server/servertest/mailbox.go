package servertest

import (
	"io"
	"mime"
	"net"
	"net/netip"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
	"golang.org/x/sync/errgroup"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mailbox is an SMTP server that keeps the messages it receives.
type Mailbox struct {
	address       netip.AddrPort
	isUnavailable atomic.Bool

	mutex             sync.Mutex
	unreadByRecipient map[string][]*gomail.Msg
}

// Email is a decoded message.
type Email struct {
	Subject string
	Text    string
	HTML    string
}

func startMailbox(t testing.TB) *Mailbox {
	t.Helper()
	listener := listenOnLoopback(t)
	mailbox := &Mailbox{address: netip.MustParseAddrPort(listener.Addr().String()), unreadByRecipient: map[string][]*gomail.Msg{}}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mailbox: mailbox}, nil
	}))
	var group errgroup.Group
	group.Go(func() error { return smtpServer.Serve(listener) })
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		require.ErrorIs(t, group.Wait(), net.ErrClosed)
	})
	return mailbox
}

// SetAvailable starts or ends an outage, during which every message gets a temporary failure.
func (m *Mailbox) SetAvailable(isAvailable bool) {
	m.isUnavailable.Store(!isAvailable)
}

// CountUnread returns the number of messages to recipient that ReceiveEmail has not returned.
func (m *Mailbox) CountUnread(recipient string) int {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return len(m.unreadByRecipient[recipient])
}

// ReceiveEmail waits for and returns the oldest unread message to recipient.
func (m *Mailbox) ReceiveEmail(t testing.TB, recipient string) Email {
	t.Helper()
	WaitUntil(t, recipient+" has an email", func() bool { return m.CountUnread(recipient) > 0 })
	m.mutex.Lock()
	defer m.mutex.Unlock()
	unread := m.unreadByRecipient[recipient]
	m.unreadByRecipient[recipient] = unread[1:]
	return decodeEmail(t, unread[0])
}

// ReceiveCode reads messages to recipient until one has a sign-in code, and returns the code.
func (m *Mailbox) ReceiveCode(t testing.TB, recipient string) string {
	t.Helper()
	for {
		if code := codePattern.FindString(m.ReceiveEmail(t, recipient).Text); code != "" {
			return code
		}
	}
}

func decodeEmail(t testing.TB, message *gomail.Msg) Email {
	t.Helper()
	subject, err := new(mime.WordDecoder).DecodeHeader(message.GetGenHeader(gomail.HeaderSubject)[0])
	require.NoError(t, err)
	contentByType := map[gomail.ContentType]string{}
	for _, part := range message.GetParts() {
		content, err := part.GetContent()
		require.NoError(t, err)
		contentByType[part.GetContentType()] = string(content)
	}
	return Email{Subject: subject, Text: contentByType[gomail.TypeTextPlain], HTML: contentByType[gomail.TypeTextHTML]}
}

// smtpSession implements smtp.Session.
type smtpSession struct {
	mailbox   *Mailbox
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.mailbox.isUnavailable.Load() {
		return &smtp.SMTPError{Code: 451, Message: "cannot deliver to " + recipient + ", try again later"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := gomail.EMLToMsgFromReader(content)
	if err != nil {
		return err
	}
	s.mailbox.mutex.Lock()
	defer s.mailbox.mutex.Unlock()
	s.mailbox.unreadByRecipient[s.recipient] = append(s.mailbox.unreadByRecipient[s.recipient], message)
	return nil
}
