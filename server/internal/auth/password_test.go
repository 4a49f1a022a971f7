package auth_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

const newPassword = "another password 2027"

var codePattern = regexp.MustCompile(`\nCode: (\S+)`)

func readMailedCode(org apitest.Organisation) string {
	messages := org.RunQueuedJobs()
	require.NotEmpty(org.T, messages)
	return codePattern.FindStringSubmatch(messages[len(messages)-1].Body)[1]
}

func postResetRequest(org apitest.Organisation, username string) apitest.Response {
	return org.Anonymous().Post("/auth/password-reset", api.PasswordResetInput{OrganisationCode: org.Code, Username: username})
}

func requestResetCode(org apitest.Organisation, user apitest.Caller) string {
	org.UpdateUser(user, func(input *api.UserInput) { input.Email = new("jana@lindenhof.example") })
	postResetRequest(org, user.Username).RequireSuccess()
	return readMailedCode(org)
}

func postResetConfirmation(org apitest.Organisation, username, code string) apitest.Response {
	return org.Anonymous().Post("/auth/password-reset/confirm", api.PasswordResetConfirmation{
		OrganisationCode: org.Code, Username: username, Code: code, NewPassword: newPassword,
	})
}

func inviteUser(org apitest.Organisation, id uuid.UUID, language api.Language) {
	org.Platform.Put("/admin/users/"+id.String(), api.UserInput{
		Username: "a.demir", DisplayName: "Aylin Demir", Role: api.RoleCaseworker, Active: true,
		Email: new("aylin@lindenhof.example"), Language: &language,
	}).RequireSuccess()
}

func TestInvitation_SetsFirstPassword(t *testing.T) {
	org, _ := setUpUser(t)
	inviteUser(org, uuid.New(), api.LanguageDe)

	postResetConfirmation(org, "a.demir", strings.ToLower(readMailedCode(org))).RequireSuccess()

	postLogin(org, "a.demir", newPassword).RequireSuccess()
}

func TestInvitation_IsSentOnceInTheUsersLanguage(t *testing.T) {
	org, _ := setUpUser(t)
	id := uuid.New()

	inviteUser(org, id, api.LanguageEn)
	inviteUser(org, id, api.LanguageEn)

	messages := org.RunQueuedJobs()
	require.Len(t, messages, 1)
	assert.Equal(t, "Your access to Fallbuch", messages[0].Subject)
}

func TestPasswordReset_EndsSessionsAsPasswordChanged(t *testing.T) {
	org, user := setUpUser(t)

	postResetConfirmation(org, user.Username, requestResetCode(org, user)).RequireSuccess()

	postRefresh(org, user.RefreshToken).RequireProblem(http.StatusUnauthorized, "password_changed")
}

func TestPasswordReset_CodeWorksOnce(t *testing.T) {
	org, user := setUpUser(t)
	code := requestResetCode(org, user)
	postResetConfirmation(org, user.Username, code).RequireSuccess()

	postResetConfirmation(org, user.Username, code).RequireProblem(http.StatusUnprocessableEntity, "invalid_code")
}

func TestPasswordReset_CodeExpires(t *testing.T) {
	org, user := setUpUser(t)
	code := requestResetCode(org, user)

	org.SetNow(apitest.DefaultNow.Add(30 * time.Minute))

	postResetConfirmation(org, user.Username, code).RequireProblem(http.StatusUnprocessableEntity, "invalid_code")
}

func TestPasswordReset_CodeEndsWithItsAddress(t *testing.T) {
	org, user := setUpUser(t)
	code := requestResetCode(org, user)

	org.UpdateUser(user, func(input *api.UserInput) { input.Email = new("weber@lindenhof.example") })

	postResetConfirmation(org, user.Username, code).RequireProblem(http.StatusUnprocessableEntity, "invalid_code")
}

func TestPasswordReset_AcceptsUnknownAccountAndSendsNothing(t *testing.T) {
	org, _ := setUpUser(t)

	postResetRequest(org, "unknown").RequireSuccess()

	assert.Empty(t, org.RunQueuedJobs())
}

func TestChangePassword_KeepsOnlyTheCallersSession(t *testing.T) {
	org, user := setUpUser(t)
	otherPhone := org.SignIn(user.Username, apitest.Password)

	user.Post("/auth/password", api.PasswordChange{CurrentPassword: apitest.Password, NewPassword: newPassword}).RequireSuccess()

	postRefresh(org, user.RefreshToken).RequireSuccess()
	postRefresh(org, otherPhone.RefreshToken).RequireProblem(http.StatusUnauthorized, "password_changed")
}

func TestChangePassword_RequiresCurrentPassword(t *testing.T) {
	_, user := setUpUser(t)

	response := user.Post("/auth/password", api.PasswordChange{CurrentPassword: wrongPassword, NewPassword: newPassword})

	response.RequireProblem(http.StatusForbidden, "wrong_password")
}

func TestChangePassword_RejectsShortPassword(t *testing.T) {
	_, user := setUpUser(t)

	response := user.Post("/auth/password", api.PasswordChange{CurrentPassword: apitest.Password, NewPassword: "elf Zeichen"})

	response.RequireProblem(http.StatusUnprocessableEntity, "password_too_short")
}
