package servicerecord

import (
	"time"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/yearmonth"
)

// listPeriods returns the unused periods of a quota that touches month. A week or month that the
// quota covers only in part has the full minutes.
func listPeriods(quota queries.ReadableServiceQuota, month yearmonth.Month) []api.ServiceRecordPeriod {
	newPeriod := func(from, until time.Time) api.ServiceRecordPeriod {
		return api.ServiceRecordPeriod{
			From:             api.ToDate(getLater(from, quota.ValidFrom)),
			Until:            api.ToDate(getEarlier(until, quota.ValidUntil)),
			RemainingMinutes: quota.QuotaMinutes,
		}
	}
	switch api.QuotaPeriod(quota.QuotaPeriod) {
	case api.QuotaPeriodMonth:
		return []api.ServiceRecordPeriod{newPeriod(month.FirstDay, month.LastDay)}
	case api.QuotaPeriodWeek:
		var periods []api.ServiceRecordPeriod
		lastDay := getEarlier(month.LastDay, quota.ValidUntil)
		for monday := getMonday(getLater(month.FirstDay, quota.ValidFrom)); !monday.After(lastDay); monday = monday.AddDate(0, 0, 7) {
			periods = append(periods, newPeriod(monday, monday.AddDate(0, 0, 6)))
		}
		return periods
	default:
		return []api.ServiceRecordPeriod{newPeriod(quota.ValidFrom, quota.ValidUntil)}
	}
}

func getMonday(day time.Time) time.Time {
	daysSinceMonday := (int(day.Weekday()) + 6) % 7
	return day.AddDate(0, 0, -daysSinceMonday)
}

func containsDay(from, until api.Date, day time.Time) bool {
	return !day.Before(from.Time) && !day.After(until.Time)
}

func getEarlier(first, second time.Time) time.Time {
	if first.Before(second) {
		return first
	}
	return second
}

func getLater(first, second time.Time) time.Time {
	if first.After(second) {
		return first
	}
	return second
}
