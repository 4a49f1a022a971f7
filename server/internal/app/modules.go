package app

import (
	"fallbuch/server/internal/absence"
	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/assignment"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/calendar"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/contact"
	"fallbuch/server/internal/docentry"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/file"
	"fallbuch/server/internal/fleet"
	"fallbuch/server/internal/message"
	"fallbuch/server/internal/notice"
	"fallbuch/server/internal/organisation"
	"fallbuch/server/internal/quota"
	"fallbuch/server/internal/statement"
	"fallbuch/server/internal/task"
	"fallbuch/server/internal/timeentry"
	"fallbuch/server/internal/user"
)

var modules = []feature.Module{
	absence.Module,
	alert.Module,
	assignment.Module,
	auth.Module,
	calendar.Module,
	client.Module,
	contact.Module,
	docentry.Module,
	file.Module,
	fleet.Module,
	message.Module,
	notice.Module,
	organisation.Module,
	quota.Module,
	statement.Module,
	task.Module,
	timeentry.Module,
	user.Module,
}
