// This setting makes the pool given to x509.SetFallbackRoots replace the system's roots on every platform.
//
//go:debug x509usefallbackroots=1
package mail_test

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"crypto/x509/pkix"
	"net"
	"testing"
	"time"
)

var (
	trustedCertificate   = generateCertificate("127.0.0.1")
	otherHostCertificate = generateCertificate("192.0.2.1")
	untrustedCertificate = generateCertificate("127.0.0.1")
)

func TestMain(m *testing.M) {
	roots := x509.NewCertPool()
	roots.AddCert(trustedCertificate.Leaf)
	roots.AddCert(otherHostCertificate.Leaf)
	x509.SetFallbackRoots(roots)
	m.Run()
}

// generateCertificate returns a self-signed certificate for ipAddress.
func generateCertificate(ipAddress string) *tls.Certificate {
	publicKey, privateKey, err := ed25519.GenerateKey(nil)
	if err != nil {
		panic(err)
	}
	template := &x509.Certificate{
		Subject:     pkix.Name{CommonName: rand.Text()},
		IPAddresses: []net.IP{net.ParseIP(ipAddress)},
		NotAfter:    time.Now().Add(24 * time.Hour),
	}
	encodedCertificate, err := x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey)
	if err != nil {
		panic(err)
	}
	leaf, err := x509.ParseCertificate(encodedCertificate)
	if err != nil {
		panic(err)
	}
	return &tls.Certificate{Certificate: [][]byte{encodedCertificate}, PrivateKey: privateKey, Leaf: leaf}
}
