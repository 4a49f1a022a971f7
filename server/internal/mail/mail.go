// Package mail sends plain-text email. Call it from jobs, so that a failed delivery is retried.
package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// Message never holds client data.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Send delivers one message.
type Send func(ctx context.Context, message Message) error

// NewSender returns a sender for smtpURL: smtps:// for implicit TLS, smtp:// for required STARTTLS,
// and smtp+plain:// for a relay on the same host. Without smtpURL, messages are dropped and logged.
func NewSender(smtpURL, from string, logger *slog.Logger) (Send, error) {
	if smtpURL == "" {
		return func(ctx context.Context, _ Message) error {
			logger.WarnContext(ctx, "email not sent because SMTP_URL is not set")
			return nil
		}, nil
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an email address when SMTP_URL is set: %w", err)
	}
	client, err := createClient(smtpURL)
	if err != nil {
		return nil, err
	}
	return func(ctx context.Context, message Message) error {
		email := gomail.NewMsg()
		if email.From(from) != nil || email.To(message.To) != nil {
			return errors.New("recipient is not an email address")
		}
		email.Subject(message.Subject)
		email.SetBodyString(gomail.TypeTextPlain, message.Body)
		return hideRecipient(client.DialAndSendWithContext(ctx, email))
	}, nil
}

// hideRecipient keeps the address in a delivery error out of logs and job records.
func hideRecipient(err error) error {
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}

func createClient(smtpURL string) (*gomail.Client, error) {
	address, err := url.Parse(smtpURL)
	if err != nil {
		return nil, errors.New("SMTP_URL is not a URL")
	}
	port, err := strconv.Atoi(address.Port())
	if err != nil {
		return nil, errors.New("SMTP_URL must name a port")
	}
	options := []gomail.Option{gomail.WithPort(port)}
	switch address.Scheme {
	case "smtps":
		options = append(options, gomail.WithSSL())
	case "smtp":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "smtp+plain":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_URL has scheme %q; expected smtps, smtp or smtp+plain", address.Scheme)
	}
	if password, hasPassword := address.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	return gomail.NewClient(address.Hostname(), options...)
}
