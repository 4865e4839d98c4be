// Package mailtest runs an SMTP server on the loopback interface for a test.
package mailtest

import (
	"crypto/tls"
	"mime"
	"net"
	"net/netip"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
	"golang.org/x/sync/errgroup"
)

// The timeout only ends a test that would otherwise hang.
const (
	receiveTimeout = time.Minute
	pollInterval   = 5 * time.Millisecond
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Options configures a Mailbox. The zero value is a relay without TLS or authentication.
type Options struct {
	// Certificate, if set, enables STARTTLS, or implicit TLS when HasImplicitTLS is true.
	Certificate    *tls.Certificate
	HasImplicitTLS bool
	// AuthMechanisms, if set, are advertised with or without TLS, and make authentication required.
	// Only PLAIN and LOGIN can succeed.
	AuthMechanisms []string
	// ShouldDisconnectAfterData closes each connection as soon as its message is accepted.
	ShouldDisconnectAfterData bool
}

// Mailbox is an SMTP server that keeps the messages it receives.
type Mailbox struct {
	Address netip.AddrPort

	options          Options
	isUnavailable    atomic.Bool
	authCommandCount atomic.Int64

	mutex             sync.Mutex
	unreadByRecipient map[string][]*gomail.Msg
}

// Email is a decoded message.
type Email struct {
	Subject string
	Text    string
	HTML    string
}

// StartMailbox starts a Mailbox that stops when the test ends.
func StartMailbox(t testing.TB, options Options) *Mailbox {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	mailbox := &Mailbox{
		Address:           netip.MustParseAddrPort(listener.Addr().String()),
		options:           options,
		unreadByRecipient: map[string][]*gomail.Msg{},
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &session{mailbox: mailbox, connection: connection.Conn()}, nil
	}))
	smtpServer.AllowInsecureAuth = true
	if options.Certificate != nil {
		smtpServer.TLSConfig = &tls.Config{Certificates: []tls.Certificate{*options.Certificate}}
	}
	if options.HasImplicitTLS {
		listener = tls.NewListener(listener, smtpServer.TLSConfig)
	}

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

// CountAuthCommands returns the number of AUTH commands received, successful or not.
func (m *Mailbox) CountAuthCommands() int64 {
	return m.authCommandCount.Load()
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
	hasEmail := func() bool { return m.CountUnread(recipient) > 0 }
	require.Eventually(t, hasEmail, receiveTimeout, pollInterval, "%s received no email", recipient)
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

func (m *Mailbox) addMessage(recipient string, message *gomail.Msg) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.unreadByRecipient[recipient] = append(m.unreadByRecipient[recipient], message)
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
