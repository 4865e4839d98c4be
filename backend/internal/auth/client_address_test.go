package auth

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestGetClientAddress(t *testing.T) {
	t.Parallel()
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	tests := []struct {
		name          string
		remoteAddress string
		forwardedFor  []string
		expected      string
	}{
		{"direct client", "203.0.113.7:5000", nil, "203.0.113.7"},
		{"header from an untrusted peer", "203.0.113.7:5000", []string{"198.51.100.1"}, "203.0.113.7"},
		{"trusted proxy", "10.0.0.1:5000", []string{"203.0.113.7"}, "203.0.113.7"},
		{"two trusted proxies", "10.0.0.1:5000", []string{"203.0.113.7, 10.0.0.2"}, "203.0.113.7"},
		{"entry sent by the client", "10.0.0.1:5000", []string{"198.51.100.1, 203.0.113.7"}, "203.0.113.7"},
		{"repeated header", "10.0.0.1:5000", []string{"198.51.100.1", "203.0.113.7"}, "203.0.113.7"},
		{"entry with a port", "10.0.0.1:5000", []string{"203.0.113.7:443"}, "203.0.113.7"},
		{"malformed entry", "10.0.0.1:5000", []string{"198.51.100.1, unknown"}, "10.0.0.1"},
		{"IPv4-mapped proxy", "[::ffff:10.0.0.1]:5000", []string{"203.0.113.7"}, "203.0.113.7"},
		{"IPv6 client", "[2001:db8:1:2:3:4:5:6]:5000", nil, "2001:db8:1:2::/64"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			t.Parallel()
			request := &http.Request{RemoteAddr: test.remoteAddress, Header: http.Header{"X-Forwarded-For": test.forwardedFor}}

			require.Equal(t, test.expected, getClientAddress(request, trustedProxies))
		})
	}
}
