package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/database"
	"fallbuch/server/internal/mail"
)

// codeLength base32 characters hold 50 bits, against at most maxAttemptCount guesses per attemptWindow.
const codeLength = 10

type mailPurpose string

const (
	purposeInvitation mailPurpose = "invitation"
	purposeReset      mailPurpose = "reset"
)

var codeLifetimes = map[mailPurpose]time.Duration{purposeInvitation: 7 * 24 * time.Hour, purposeReset: 30 * time.Minute}

type mailTemplate struct {
	subject string
	// body takes the display name, the organisation's name and code, the username and the code.
	body string
}

const (
	stepsDe = "Öffnen Sie die Fallbuch-App und wählen Sie „Passwort vergessen?“, dann „Ich habe schon einen Code“.\n\n" +
		"Trägerkennung: %[3]s\nBenutzername: %[4]s\nCode: %[5]s\n\n"
	stepsEn = "Open the Fallbuch app and choose “Forgot password?”, then “I already have a code”.\n\n" +
		"Organisation code: %[3]s\nUsername: %[4]s\nCode: %[5]s\n\n"
)

var templatesByLanguage = map[string]map[mailPurpose]mailTemplate{
	"de": {
		purposeInvitation: {"Ihr Zugang zu Fallbuch", "Guten Tag %[1]s,\n\n%[2]s hat ein Fallbuch-Konto für Sie angelegt. " +
			"Legen Sie jetzt Ihr Passwort fest.\n\n" + stepsDe + "Der Code gilt 7 Tage und nur einmal.\n"},
		purposeReset: {"Ihr Code für ein neues Passwort", "Guten Tag %[1]s,\n\nfür Ihr Konto bei %[2]s wurde ein neues " +
			"Passwort angefordert.\n\n" + stepsDe + "Der Code gilt 30 Minuten und nur einmal. " +
			"Wenn Sie ihn nicht angefordert haben, bleibt Ihr Passwort unverändert.\n"},
	},
	"en": {
		purposeInvitation: {"Your access to Fallbuch", "Hello %[1]s,\n\n%[2]s has created a Fallbuch account for you. " +
			"Set your password now.\n\n" + stepsEn + "The code works once, within 7 days.\n"},
		purposeReset: {"Your code for a new password", "Hello %[1]s,\n\nA new password was requested for your account " +
			"at %[2]s.\n\n" + stepsEn + "The code works once, within 30 minutes. " +
			"If you did not request it, your password stays as it is.\n"},
	},
}

type passwordMailArgs struct {
	UserID  uuid.UUID   `json:"userId"`
	Purpose mailPurpose `json:"purpose"`
}

func (passwordMailArgs) Kind() string { return "send_password_mail" }

// EnqueueInvitation mails the user a code that sets their first password.
func EnqueueInvitation(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return tx.Enqueue(ctx, passwordMailArgs{UserID: userID, Purpose: purposeInvitation})
}

// sendPasswordMail creates the code itself, so that no job record holds it.
func sendPasswordMail(ctx context.Context, store *database.Store, sendMail mail.Send, args passwordMailArgs) error {
	account, err := store.Queries.GetAccountByID(ctx, args.UserID)
	if err != nil && !database.IsNoRows(err) {
		return fmt.Errorf("get account of user %s: %w", args.UserID, err)
	}
	user := account.User
	if !user.Active || user.Email == nil {
		return nil
	}
	code := rand.Text()[:codeLength]
	if err := store.Queries.UpsertPasswordCode(ctx, user.ID, hashCode(code), store.Now().Add(codeLifetimes[args.Purpose])); err != nil {
		return fmt.Errorf("store password code of user %s: %w", user.ID, err)
	}
	template := templatesByLanguage[user.Language][args.Purpose]
	readableCode := code[:codeLength/2] + "-" + code[codeLength/2:]
	return sendMail(ctx, mail.Message{
		To:      *user.Email,
		Subject: template.subject,
		Body:    fmt.Sprintf(template.body, user.DisplayName, account.OrganisationName, account.OrganisationCode, user.Username, readableCode),
	})
}

// Base32 has no 0 or 1, so someone who types them has misread O or I.
var codeNormaliser = strings.NewReplacer("-", "", " ", "", "0", "O", "1", "I")

func hashCode(code string) []byte {
	return HashSecret(codeNormaliser.Replace(strings.ToUpper(strings.TrimSpace(code))))
}
