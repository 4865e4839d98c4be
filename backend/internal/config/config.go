// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

// The values of SMTP_TLS_POLICY.
const (
	TLSPolicyMandatory = "mandatory" // STARTTLS is required.
	TLSPolicyImplicit  = "implicit"  // The connection starts with the TLS handshake.
	TLSPolicyNone      = "none"
)

const (
	minSecretBytes  = 32
	implicitTLSPort = 465
)

// Config holds the settings that docs/server.md describes.
type Config struct {
	DatabaseURL      string         `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int32          `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	JWTSecret        string         `env:"JWT_SECRET,notEmpty"`
	HTTPAddress      string         `env:"HTTP_ADDRESS" envDefault:":8080"`
	AllowedOrigins   []string       `env:"ALLOWED_ORIGINS"`
	TrustedProxies   []netip.Prefix `env:"TRUSTED_PROXIES"`
	SMTPHost         string         `env:"SMTP_HOST,notEmpty"`
	SMTPPort         uint16         `env:"SMTP_PORT" envDefault:"587"`
	SMTPTLSPolicy    string         `env:"SMTP_TLS_POLICY" envDefault:"mandatory"`
	SMTPUsername     string         `env:"SMTP_USERNAME"`
	SMTPPassword     string         `env:"SMTP_PASSWORD"`
	MailFrom         string         `env:"MAIL_FROM,notEmpty"`
	UploadDirectory  string         `env:"UPLOAD_DIRECTORY" envDefault:"uploads"`
	LogLevel         slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
}

// Parse reads environment, in the format of os.Environ. Its error names the missing or invalid variable.
func Parse(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		return Config{}, fmt.Errorf("%s is invalid: %w", getVariableName(parseError.Name), parseError.Err)
	}
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

func getVariableName(fieldName string) string {
	field, _ := reflect.TypeFor[Config]().FieldByName(fieldName)
	name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
	return name
}

func (c Config) validate() error {
	if c.DatabasePoolSize < 1 {
		return fmt.Errorf("DATABASE_POOL_SIZE must be at least 1, got %d", c.DatabasePoolSize)
	}
	if len(c.JWTSecret) < minSecretBytes {
		return fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minSecretBytes, len(c.JWTSecret))
	}
	if _, _, err := net.SplitHostPort(c.HTTPAddress); err != nil {
		return fmt.Errorf("HTTP_ADDRESS is invalid: %w", err)
	}
	for _, origin := range c.AllowedOrigins {
		if !isOrigin(origin) {
			return fmt.Errorf("ALLOWED_ORIGINS must list origins such as https://example.com, got %q", origin)
		}
	}
	if _, err := mail.ParseAddress(c.MailFrom); err != nil {
		return fmt.Errorf("MAIL_FROM is invalid: %w", err)
	}
	return c.validateSMTP()
}

func (c Config) validateSMTP() error {
	policies := []string{TLSPolicyMandatory, TLSPolicyImplicit, TLSPolicyNone}
	switch {
	case c.SMTPPort == 0:
		return errors.New("SMTP_PORT must be at least 1, got 0")
	case !slices.Contains(policies, c.SMTPTLSPolicy):
		return fmt.Errorf("SMTP_TLS_POLICY must be one of %q, got %q", policies, c.SMTPTLSPolicy)
	case c.SMTPPort == implicitTLSPort && c.SMTPTLSPolicy != TLSPolicyImplicit:
		return fmt.Errorf("SMTP_TLS_POLICY must be %q when SMTP_PORT is %d, got %q", TLSPolicyImplicit, c.SMTPPort, c.SMTPTLSPolicy)
	case (c.SMTPUsername == "") != (c.SMTPPassword == ""):
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must both be set or both be empty")
	case c.SMTPUsername != "" && c.SMTPTLSPolicy == TLSPolicyNone:
		return fmt.Errorf("SMTP_USERNAME must be empty when SMTP_TLS_POLICY is %q, because credentials require TLS", TLSPolicyNone)
	default:
		return nil
	}
}

func isOrigin(origin string) bool {
	originURL, err := url.Parse(origin)
	return err == nil && originURL.Host != "" && origin == originURL.Scheme+"://"+originURL.Host
}
