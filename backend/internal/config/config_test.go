package config_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"holadia/backend/internal/config"
)

func buildEnvironment(overrides ...string) []string {
	return append([]string{
		"DATABASE_URL=postgres://localhost/holadia",
		"JWT_SECRET=0123456789abcdef0123456789abcdef",
		"SMTP_HOST=smtp.example.com",
		"MAIL_FROM=HolaDía <hello@example.com>",
	}, overrides...)
}

func TestParseAppliesDefaults(t *testing.T) {
	t.Parallel()

	settings, err := config.Parse(buildEnvironment())

	require.NoError(t, err)
	require.Equal(t, config.Config{
		DatabaseURL:      "postgres://localhost/holadia",
		DatabasePoolSize: 20,
		JWTSecret:        "0123456789abcdef0123456789abcdef",
		HTTPAddress:      ":8080",
		SMTPHost:         "smtp.example.com",
		SMTPPort:         587,
		SMTPTLSPolicy:    "mandatory",
		MailFrom:         "HolaDía <hello@example.com>",
		UploadDirectory:  "uploads",
	}, settings)
}

func TestParseSplitsLists(t *testing.T) {
	t.Parallel()

	settings, err := config.Parse(buildEnvironment(
		"ALLOWED_ORIGINS=https://example.com,http://localhost:8081",
		"TRUSTED_PROXIES=10.0.0.0/8,::1/128",
	))

	require.NoError(t, err)
	require.Equal(t, []string{"https://example.com", "http://localhost:8081"}, settings.AllowedOrigins)
	require.Equal(t, []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128")}, settings.TrustedProxies)
}

func TestParseErrorNamesVariable(t *testing.T) {
	t.Parallel()
	tests := []struct{ variable, value string }{
		{"DATABASE_URL", ""},
		{"DATABASE_POOL_SIZE", "0"},
		{"JWT_SECRET", ""},
		{"JWT_SECRET", "short"},
		{"HTTP_ADDRESS", "8080"},
		{"ALLOWED_ORIGINS", "example.com"},
		{"ALLOWED_ORIGINS", "https://example.com/"},
		{"TRUSTED_PROXIES", "proxy"},
		{"SMTP_HOST", ""},
		{"SMTP_PORT", "0"},
		{"SMTP_PORT", "70000"},
		{"SMTP_TLS_POLICY", "opportunistic"},
		{"SMTP_USERNAME", "user-without-password"},
		{"SMTP_PASSWORD", "password-without-user"},
		{"MAIL_FROM", "HolaDía"},
		{"LOG_LEVEL", "verbose"},
	}
	for _, test := range tests {
		assignment := test.variable + "=" + test.value
		t.Run(assignment, func(t *testing.T) {
			t.Parallel()

			_, err := config.Parse(buildEnvironment(assignment))

			require.ErrorContains(t, err, test.variable)
		})
	}
}

func TestParseRefusesSMTPCredentialsWithoutTLS(t *testing.T) {
	t.Parallel()

	_, err := config.Parse(buildEnvironment("SMTP_TLS_POLICY=none", "SMTP_USERNAME=holadia", "SMTP_PASSWORD=test-password"))

	require.ErrorContains(t, err, "credentials require TLS")
}

func TestParseRefusesSTARTTLSOnImplicitTLSPort(t *testing.T) {
	t.Parallel()

	_, err := config.Parse(buildEnvironment("SMTP_PORT=465"))

	require.EqualError(t, err, `SMTP_TLS_POLICY must be "implicit" when SMTP_PORT is 465, got "mandatory"`)
}
