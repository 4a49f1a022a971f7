package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

const wrongPassword = "not the password"

func postLogin(org apitest.Organisation, username, password string) apitest.Response {
	return org.Anonymous().Post("/auth/login", api.LoginInput{OrganisationCode: org.Code, Username: username, Password: password})
}

func postRefresh(org apitest.Organisation, refreshToken string) apitest.Response {
	return org.Anonymous().Post("/auth/refresh", api.RefreshInput{RefreshToken: refreshToken})
}

func setUpUser(t *testing.T) (apitest.Organisation, apitest.Caller) {
	t.Helper()
	t.Parallel()
	org := apitest.NewOrganisation(t)
	return org, org.CreateUser(api.RoleCaseworker)
}

func TestLogin_IgnoresCaseAndSurroundingSpaces(t *testing.T) {
	org, user := setUpUser(t)
	org.Code = " " + strings.ToUpper(org.Code)

	result := apitest.Decode[api.LoginResult](postLogin(org, strings.ToUpper(user.Username)+" ", apitest.Password))

	assert.Equal(t, user.ID, result.User.ID)
}

func TestLogin_AnswersAlikeForUnknownAccountAndWrongPassword(t *testing.T) {
	org, user := setUpUser(t)
	unknownOrg := org
	unknownOrg.Code = "unknown"

	expected := postLogin(org, user.Username, wrongPassword)

	expected.RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, expected.Body, postLogin(org, "unknown", apitest.Password).Body)
	assert.Equal(t, expected.Body, postLogin(unknownOrg, user.Username, apitest.Password).Body)
}

func TestLogin_RevealsDeactivationOnlyAfterCorrectPassword(t *testing.T) {
	org, user := setUpUser(t)
	org.UpdateUser(user, func(input *api.UserInput) { input.Active = false })

	postLogin(org, user.Username, wrongPassword).RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	postLogin(org, user.Username, apitest.Password).RequireProblem(http.StatusForbidden, "user_deactivated")
}

func TestLogin_RejectsBytesThatBcryptIgnores(t *testing.T) {
	org, user := setUpUser(t)
	password := strings.Repeat("a", 72)
	org.UpdateUser(user, func(input *api.UserInput) { input.Password = &password })

	postLogin(org, user.Username, password+"b").RequireProblem(http.StatusUnprocessableEntity, "password_too_long")
}

func failLogins(org apitest.Organisation, username string) {
	for range 10 {
		postLogin(org, username, wrongPassword).RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	}
}

func TestLogin_LimitsFailuresAcrossInstances(t *testing.T) {
	org, user := setUpUser(t)
	failLogins(org, user.Username)

	org.Server = org.StartSecondInstance()

	postLogin(org, user.Username, apitest.Password).RequireProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestLogin_LiftsLimitAfter15Minutes(t *testing.T) {
	org, user := setUpUser(t)
	failLogins(org, user.Username)

	org.SetNow(apitest.DefaultNow.Add(15 * time.Minute))

	postLogin(org, user.Username, apitest.Password).RequireSuccess()
}

func TestRefresh_SurvivesLostResponse(t *testing.T) {
	org, user := setUpUser(t)
	postRefresh(org, user.RefreshToken).RequireSuccess()

	postRefresh(org, user.RefreshToken).RequireSuccess()
}

func TestRefresh_RejectsTokenOnceItsSuccessorIsUsed(t *testing.T) {
	org, user := setUpUser(t)
	successor := apitest.Decode[api.TokenPair](postRefresh(org, user.RefreshToken))
	postRefresh(org, successor.RefreshToken).RequireSuccess()

	postRefresh(org, user.RefreshToken).RequireProblem(http.StatusUnauthorized, "session_expired")
}

func TestRefresh_ExpiresAfter30IdleDays(t *testing.T) {
	org, user := setUpUser(t)

	org.SetNow(apitest.DefaultNow.AddDate(0, 0, 31))

	postRefresh(org, user.RefreshToken).RequireProblem(http.StatusUnauthorized, "session_expired")
}

func TestRefresh_ReportsDeactivation(t *testing.T) {
	org, user := setUpUser(t)

	org.UpdateUser(user, func(input *api.UserInput) { input.Active = false })

	postRefresh(org, user.RefreshToken).RequireProblem(http.StatusForbidden, "user_deactivated")
}

func TestAccessToken_Expires(t *testing.T) {
	org, user := setUpUser(t)
	token := apitest.Decode[api.TokenPair](postRefresh(org, user.RefreshToken)).AccessToken

	org.SetNow(apitest.DefaultNow.Add(16 * time.Minute))

	org.Anonymous().WithHeader("Authorization", "Bearer "+token).Get("/clients").RequireProblem(http.StatusUnauthorized, "unauthorized")
}

func TestSocketToken_OpensNoOperation(t *testing.T) {
	org, user := setUpUser(t)

	token := apitest.Decode[api.SocketToken](user.Post("/auth/ws-token", nil)).Token

	org.Anonymous().WithHeader("Authorization", "Bearer "+token).Get("/clients").RequireProblem(http.StatusUnauthorized, "unauthorized")
}

func TestRevokeSession_EndsTheOtherDevice(t *testing.T) {
	org, user := setUpUser(t)
	lostPhone := org.SignIn(user.Username, apitest.Password)
	sessions := apitest.Decode[api.SessionList](user.Get("/auth/sessions")).Items
	require.Len(t, sessions, 2)

	for _, session := range sessions {
		if !session.Current {
			user.Post("/auth/sessions/"+session.ID.String()+"/revoke", nil).RequireSuccess()
		}
	}

	postRefresh(org, lostPhone.RefreshToken).RequireProblem(http.StatusUnauthorized, "session_revoked")
	postRefresh(org, user.RefreshToken).RequireSuccess()
}
