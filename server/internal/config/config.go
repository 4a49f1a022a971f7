// Package config reads the server's settings from environment variables.
package config

import (
	"crypto/rand"
	"fmt"

	"filippo.io/age"
	"github.com/caarlos0/env/v11"
)

const minTokenKeyLength = 32

// Config has no default secret.
type Config struct {
	DatabaseURL       string  `env:"DATABASE_URL,required,notEmpty"`
	ListenAddress     string  `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	FileDirectory     string  `env:"FILE_DIRECTORY,required,notEmpty"`
	SMTPURL           string  `env:"SMTP_URL"`
	MailFrom          string  `env:"MAIL_FROM"`
	TokenSigningKey   string  `env:"TOKEN_SIGNING_KEY,required,notEmpty"`
	FileEncryptionKey FileKey `env:"FILE_ENCRYPTION_KEY,required,notEmpty"`
}

// FileKey encrypts uploaded files at rest.
type FileKey struct {
	Identity *age.X25519Identity
}

// UnmarshalText parses an age secret key.
func (k *FileKey) UnmarshalText(text []byte) (err error) {
	k.Identity, err = age.ParseX25519Identity(string(text))
	return err
}

// Load reads and checks the environment.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, fmt.Errorf("read settings (`fallbuch generate-keys` prints the keys): %w", err)
	}
	if len(config.TokenSigningKey) < minTokenKeyLength {
		return Config{}, fmt.Errorf("TOKEN_SIGNING_KEY must have at least %d characters", minTokenKeyLength)
	}
	return config, nil
}

// GenerateKeys returns new secrets as NAME=value lines.
func GenerateKeys() (string, error) {
	identity, err := age.GenerateX25519Identity()
	if err != nil {
		return "", fmt.Errorf("generate FILE_ENCRYPTION_KEY: %w", err)
	}
	return fmt.Sprintf("TOKEN_SIGNING_KEY=%s%s\nFILE_ENCRYPTION_KEY=%s\n", rand.Text(), rand.Text(), identity), nil
}
