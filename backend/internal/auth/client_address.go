package auth

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// An IPv6 subscriber controls at least a /64, so its addresses share one rate limit.
const ipv6SubnetBits = 64

// getClientAddress returns the rate limit subject of r: the nearest hop that is not a trusted proxy.
// X-Forwarded-For entries to the left of that hop come from the client and are ignored.
func getClientAddress(r *http.Request, trustedProxies []netip.Prefix) string {
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	hops = append(hops, r.RemoteAddr)

	var clientAddress netip.Addr
	for _, hop := range slices.Backward(hops) {
		address, err := parseHop(strings.TrimSpace(hop))
		if err != nil {
			break
		}
		clientAddress = address.Unmap()
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(clientAddress) })
		if !isTrusted {
			break
		}
	}
	if clientAddress.Is6() {
		return netip.PrefixFrom(clientAddress, ipv6SubnetBits).Masked().String()
	}
	return clientAddress.String()
}

// parseHop parses an IP address that may have a port.
func parseHop(hop string) (netip.Addr, error) {
	if addressWithPort, err := netip.ParseAddrPort(hop); err == nil {
		return addressWithPort.Addr(), nil
	}
	return netip.ParseAddr(hop)
}
